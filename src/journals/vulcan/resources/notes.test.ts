import { noteSchema, toNote } from './notes';

it.each([
  [{ Positive: true }, 'positive'],
  [{ Positive: false }, 'negative'],
  [{ Positive: false, Category: { Type: 'negatywna' } }, 'negative'],
  [{ Positive: false, Category: { Type: null }, Points: -5 }, 'negative'],
  [{ Positive: false, Category: { Type: null } }, 'neutral'],
])('classifies a note with %j as %s', (fields, expectedCategory) => {
  const row = noteSchema.parse({ Id: 1, Content: 'Treść', ValidAt: '2026-11-02', ...fields });
  expect(toNote(row).category).toBe(expectedCategory);
});
