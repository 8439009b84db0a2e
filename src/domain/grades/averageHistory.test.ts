import fc from 'fast-check';

import { createGrade } from '../../../test/support/records';
import {
  calculateGradeEffect,
  calculateOverallHistory,
  calculateSubjectHistory,
  calculateTrend,
} from './averageHistory';
import { summarizeGrades } from './gradeSummary';

describe('calculateSubjectHistory', () => {
  it('has one point for each date with a countable grade', () => {
    const grades = [
      ['2026-10-02', '3'],
      ['2026-10-01', '5'],
      ['2026-10-02', '4'],
      ['2026-10-03', 'np'],
    ].map(([date, value]) => createGrade({ date, value }));
    expect(calculateSubjectHistory(grades)).toEqual([
      { date: '2026-10-01', average: 5 },
      { date: '2026-10-02', average: 4 },
    ]);
  });
});

describe('calculateOverallHistory', () => {
  it('switches a subject to its final grade on the date of that grade', () => {
    const grades = [
      createGrade({ date: '2026-10-01', value: '4' }),
      createGrade({ date: '2026-10-02', value: '2', subject: 'Fizyka' }),
      createGrade({ date: '2027-06-20', value: '5', kind: 'final' }),
    ];
    const history = calculateOverallHistory(summarizeGrades(grades, 2026, 'year'));
    expect(history.map((point) => point.average)).toEqual([4, 3, 3.5]);
  });

  it('ends at the overall average', () => {
    const gradeArbitrary = fc.record({
      subject: fc.constantFrom('Fizyka', 'Chemia', 'Muzyka'),
      value: fc.constantFrom('1', '3+', '5-', '6', 'np'),
      weight: fc.nat(3),
      kind: fc.constantFrom('normal', 'normal', 'final', 'semester'),
      date: fc.constantFrom('2026-10-01', '2026-11-01', '2026-12-01'),
    });
    fc.assert(
      fc.property(fc.array(gradeArbitrary), (overrides) => {
        const summary = summarizeGrades(overrides.map(createGrade), 2026, 'year');
        const lastPoint = calculateOverallHistory(summary).at(-1);
        expect(lastPoint?.average ?? null).toBe(summary.overallAverage);
      }),
    );
  });
});

describe('calculateTrend', () => {
  const history = [
    { date: '2026-11-01', average: 3 },
    { date: '2026-12-14', average: 4.52 },
    { date: '2026-12-15', average: 4.62 },
  ];

  it('compares with the average of 30 days ago', () => {
    expect(calculateTrend(history, '2027-01-13')).toBe(0.1);
  });

  it('returns null for a history shorter than 30 days', () => {
    expect(calculateTrend(history, '2026-11-20')).toBeNull();
  });
});

describe('calculateGradeEffect', () => {
  const five = createGrade({ value: '5', weight: 2 });

  it('compares the averages with and without the grade', () => {
    const three = createGrade({ value: '3' });
    expect(calculateGradeEffect(three, [five, three])).toEqual({
      averageWithout: 5,
      averageWith: 13 / 3,
      change: -0.67,
    });
  });

  it('has no change for the only grade', () => {
    expect(calculateGradeEffect(five, [five]).change).toBeNull();
  });

  it('returns null for a grade that does not count', () => {
    const unweighted = createGrade({ weight: 0 });
    expect(calculateGradeEffect(unweighted, [five, unweighted])).toBeNull();
  });
});
