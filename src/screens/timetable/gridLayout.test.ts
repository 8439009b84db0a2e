import { calculateColumnWidth, fitSubjectName } from './gridLayout';

it.each([
  [320, 1, 5],
  [390, 1, 6],
  [390, 1.3, 5],
])('has a grid at width %d, font scale %d and %d days', (width, fontScale, dayCount) => {
  expect(calculateColumnWidth({ width, fontScale }, dayCount)).toBeGreaterThanOrEqual(44);
});

it.each([
  [320, 1, 6],
  [430, 2, 5],
])('has no grid at width %d, font scale %d and %d days', (width, fontScale, dayCount) => {
  expect(calculateColumnWidth({ width, fontScale }, dayCount)).toBeNull();
});

it('abbreviates a subject only when it does not fit', () => {
  expect(fitSubjectName('Angielski', 55, 12)).toBe('Angielski');
  expect(fitSubjectName('Angielski', 24, 11)).toBe('Ang');
});
