import { createProfile } from '../../test/support/records';
import { filterByPeriod } from './period';

describe('filterByPeriod', () => {
  const { schoolYear } = createProfile();
  const records = ['2026-06-20', '2027-01-31', '2027-02-01'].map((date) => ({ date }));

  it.each([
    [1, ['2027-01-31']],
    [2, ['2027-02-01']],
    ['year', ['2027-01-31', '2027-02-01']],
  ])('keeps only the records of period %s', (period, dates) => {
    expect(filterByPeriod(records, schoolYear, period).map(({ date }) => date)).toEqual(dates);
  });

  it('returns nothing for a term without dates', () => {
    expect(filterByPeriod(records, { ...schoolYear, terms: [] }, 2)).toEqual([]);
  });
});
