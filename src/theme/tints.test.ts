import { getGradeTint, getNameTint, getProfileTint } from './tints';

describe('getGradeTint', () => {
  it.each([
    [0.75, 'red'],
    [3.5, 'amber'],
    [4.5, 'sky'],
    [4.75, 'green'],
    [6.5, 'purple'],
    [null, 'gray'],
  ])('shows %s in %s', (numeric, expectedTint) => {
    expect(getGradeTint(numeric)).toBe(expectedTint);
  });
});

describe('getNameTint', () => {
  it('ignores letter case and surrounding spaces', () => {
    expect(getNameTint(' ANNA NOWAK ')).toBe(getNameTint('Anna Nowak'));
  });
});

it('gives each of eight profiles its own tint', () => {
  const tints = Array.from({ length: 8 }, (_, index) => getProfileTint(index));
  expect(new Set(tints).size).toBe(8);
});
