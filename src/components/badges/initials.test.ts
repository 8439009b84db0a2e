import { getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['Zofia Kowalska', 'ZK'],
    [' łucja Maria Żółkiewska ', 'ŁŻ'],
    ['Sekretariat', 'SE'],
    ['Nowak Anna (Nowak Anna) [Nauczyciel]', 'NA'],
    ['Nowak Anna - P - (SP12)', 'NA'],
    ['', '?'],
  ])('abbreviates "%s" to %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
