import fc from 'fast-check';

import { calculateWeightedAverage, roundAverage } from '../averages';
import { findRequiredGrade, listGradeOptions, MAX_TOP_GRADE_COUNT } from './requiredGrade';

const createMark = (numeric, weight) => ({ numeric, weight, kind: 'normal' });

describe('findRequiredGrade', () => {
  it('finds the lowest sufficient grade', () => {
    expect(findRequiredGrade([createMark(5, 3)], 5.25, 3)).toEqual({
      status: 'singleGrade',
      grade: { symbol: '5+', value: 5.5 },
    });
  });

  it('counts top grades when one is not enough', () => {
    expect(findRequiredGrade([createMark(3, 2)], 5, 1)).toEqual({
      status: 'topGrades',
      gradeCount: 4,
    });
  });

  it('names the lowest grade that keeps a reached target', () => {
    expect(findRequiredGrade([createMark(5, 1)], 4, 1)).toMatchObject({
      status: 'alreadyReached',
      grade: { symbol: '3' },
    });
  });

  it.each([
    ['a target of 6 after a lower grade', 6, 1],
    ['weight 0', 5.5, 0],
  ])('reports %s as unreachable', (_title, target, weight) => {
    expect(findRequiredGrade([createMark(5, 1)], target, weight).status).toBe('unreachable');
  });

  it('prefers a plain mark when a minus is worth 0', () => {
    expect(findRequiredGrade([], 4, 1, { plus: 0, minus: 0 }).grade.symbol).toBe('4');
  });

  it('suggests the least that reaches the target', () => {
    const weightArbitrary = fc.integer({ min: 1, max: 5 });
    const marksArbitrary = fc.array(
      fc.tuple(fc.integer({ min: 1, max: 6 }), weightArbitrary).map((pair) => createMark(...pair)),
      { minLength: 1 },
    );
    const targetArbitrary = fc.integer({ min: 100, max: 600 }).map((value) => value / 100);
    fc.assert(
      fc.property(marksArbitrary, targetArbitrary, weightArbitrary, (marks, target, weight) => {
        const reachesTarget = (value, count) => {
          const addedMarks = Array(count).fill(createMark(value, weight));
          return roundAverage(calculateWeightedAverage([...marks, ...addedMarks])) >= target;
        };
        const { status, grade, gradeCount } = findRequiredGrade(marks, target, weight);
        if (status === 'alreadyReached') return reachesTarget(6, 0);
        if (status === 'unreachable') return !reachesTarget(6, MAX_TOP_GRADE_COUNT);
        if (status === 'topGrades') {
          return reachesTarget(6, gradeCount) && !reachesTarget(6, gradeCount - 1);
        }
        return listGradeOptions().every(
          ({ value }) => reachesTarget(value, 1) === value >= grade.value,
        );
      }),
      { numRuns: 300 },
    );
  });
});
