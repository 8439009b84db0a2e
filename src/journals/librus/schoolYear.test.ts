import { createStubContext } from '../../../test/journals/librusStubs';
import { getScopeStartDate, getStartYear } from './schoolYear';

it('counts August to the school year that is ending', () => {
  expect(['2027-08-31', '2027-09-01'].map(getStartYear)).toEqual([2026, 2027]);
});

it.each([
  ['2027-06-25', '2026-09-01'],
  ['2027-06-26', '2027-09-01'],
  ['2027-08-26', '2027-09-01'],
  ['2027-09-02', '2027-09-01'],
])('on %s lets a response delete records from %s', (today, expectedDate) => {
  expect(getScopeStartDate(createStubContext({}, { today }))).toBe(expectedDate);
});
