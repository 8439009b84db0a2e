import fc from 'fast-check';

import { createGrade } from '../../test/support/records';
import {
  calculateSubjectAverage,
  calculateWeightedAverage,
  hasOnlyZeroWeights,
  roundAverage,
} from './averages';

const createMark = (numeric, weight, kind = 'normal') => ({ numeric, weight, kind });
const marksArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: 4, max: 24 }), fc.integer({ min: 1, max: 10 }))
    .map(([quarterCount, weight]) => createMark(quarterCount / 4, weight)),
  { minLength: 1 },
);

describe('calculateWeightedAverage', () => {
  it('weights each grade', () => {
    expect(calculateWeightedAverage([createMark(5, 2), createMark(3, 1)])).toBe(13 / 3);
  });

  it('leaves a grade with weight 0 out of the average', () => {
    expect(calculateWeightedAverage([createMark(5, 2), createMark(1, 0)])).toBe(5);
  });

  it('returns null when no grade counts', () => {
    expect(calculateWeightedAverage([createMark(5, 1, 'final'), createMark(null, 1)])).toBeNull();
  });

  it('lies between the lowest and the highest grade', () => {
    fc.assert(
      fc.property(marksArbitrary, (marks) => {
        const values = marks.map((mark) => mark.numeric);
        const average = calculateWeightedAverage(marks);
        return average >= Math.min(...values) && average <= Math.max(...values);
      }),
    );
  });

  it('ignores the order of grades', () => {
    fc.assert(
      fc.property(
        marksArbitrary,
        (marks) =>
          calculateWeightedAverage(marks) === calculateWeightedAverage([...marks].reverse()),
      ),
    );
  });
});

describe('roundAverage', () => {
  it.each([
    [4.875, 4.88],
    [1.005, 1.01],
    [4.7449, 4.74],
    [13 / 3, 4.33],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundAverage(value)).toBe(expected);
  });

  it('rounds every thousandth from 1 to 6 half up', () => {
    for (let thousandths = 1000; thousandths <= 6000; thousandths += 1) {
      expect(roundAverage(thousandths / 1000)).toBe(Math.floor((thousandths + 5) / 10) / 100);
    }
  });
});

describe('calculateSubjectAverage', () => {
  const schoolOptions = { modifiers: { plus: 0.25, minus: 0.5 }, isUnweighted: false };

  it.each([
    [['6', '4-'], 4.88],
    [['4', '+', '-', 'np', 'bz'], 4],
    [['4', '5/6'], 4],
    [['4', '1 (23%)', '63%', '60', 'NB'], 2.5],
  ])('averages %j to %d', (values, expected) => {
    const grades = values.map((value) => createGrade({ value }));
    expect(roundAverage(calculateSubjectAverage(grades))).toBe(expected);
  });

  it("applies the school's modifiers", () => {
    expect(calculateSubjectAverage([createGrade({ value: '4+' })], schoolOptions)).toBe(4.25);
  });

  it("keeps the journal's own value under the school's modifiers", () => {
    const grades = [createGrade({ value: '5/6', numeric: 5.5 })];
    expect(calculateSubjectAverage(grades, schoolOptions)).toBe(5.5);
  });

  it('counts grades with weight 0 in an unweighted average', () => {
    const grades = ['5', '2'].map((value) => createGrade({ value, weight: 0 }));
    expect(calculateSubjectAverage(grades, { modifiers: null, isUnweighted: true })).toBe(3.5);
  });
});

describe('hasOnlyZeroWeights', () => {
  it.each([
    [true, 'every mark has weight 0', [createMark(5, 0), createMark(null, 1)]],
    [false, 'one mark has a weight', [createMark(5, 0), createMark(4, 1)]],
    [false, 'there is no mark', [createMark(5, 0, 'final')]],
  ])('is %s when %s', (expected, _condition, marks) => {
    expect(hasOnlyZeroWeights(marks)).toBe(expected);
  });
});
