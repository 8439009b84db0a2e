import fc from 'fast-check';

import { parseGradeValue } from './gradeValue';

describe('parseGradeValue', () => {
  it.each([
    ['1', 1],
    ['6', 6],
    ['4+', 4.5],
    ['+4', 4.5],
    ['6+', 6.5],
    ['4-', 3.75],
    ['-4', 3.75],
    ['4−', 3.75],
    [' 4- ', 3.75],
    ['4,5', 4.5],
    ['1 (23%)', 1],
    ['celujący', 6],
    ['Bardzo  dobry', 5],
    ['dobry', 4],
    ['dostateczny', 3],
    ['dopuszczający', 2],
    ['niedostateczny', 1],
    ['bdb', 5],
    ['bdb.', 5],
    ['celujacy', 6],
    ['dopuszczajacy', 2],
    ['db+', 4.5],
    ['-dst', 2.75],
    ['bardzo dobry -', 4.75],
    ['dobry plus', 4.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseGradeValue(text)).toBe(expected);
  });

  it.each(['', '+', '-', 'np', 'bz', 'NB', 'nł', '0', '7', '60', '63%', '5/6', '+4-', 'dobre'])(
    'gives "%s" no value',
    (text) => {
      expect(parseGradeValue(text)).toBeNull();
    },
  );

  it("applies the school's modifiers", () => {
    const modifiers = { plus: 0.3, minus: 0.5 };
    expect(['4+', '4-'].map((text) => parseGradeValue(text, modifiers))).toEqual([4.3, 3.5]);
  });

  it('returns null or a value from 1- to 6+ for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0167+-,. (%'), maxLength: 4 }), (text) => {
        const value = parseGradeValue(text);
        return value === null || (value >= 0.75 && value <= 6.5);
      }),
    );
  });
});
