import { createProfile } from '../../../test/support/records';
import { createAuthorName } from './authorName';

const createName = (overrides) => createAuthorName(createProfile(overrides), 'rodzic');

describe('createAuthorName', () => {
  it.each([
    [{ studentName: ' Zofia  Maria Żak-Nowak ' }, 'Zofia Ż.'],
    [{ studentName: 'Zofia' }, 'Zofia'],
    [{ role: 'parent', accountHolderName: 'Anna Kowalska' }, 'Anna K. (rodzic)'],
    [{ role: 'parent', accountHolderName: null }, 'Zofia K. (rodzic)'],
  ])('names %j as "%s"', (overrides, expected) => {
    expect(createName(overrides)).toBe(expected);
  });

  it('keeps the parent label within 40 characters', () => {
    const authorName = createName({ role: 'parent', accountHolderName: `${'A'.repeat(60)} Lis` });
    expect(authorName).toBe(`${'A'.repeat(27)}… L. (rodzic)`);
  });
});
