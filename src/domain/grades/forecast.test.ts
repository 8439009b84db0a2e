import { createGrade } from '../../../test/support/records';
import { createForecast, estimateGrade, findNextThreshold, parseThresholdInputs } from './forecast';
import { summarizeGrades } from './gradeSummary';

const forecastSubjects = (...overrides) =>
  createForecast(summarizeGrades(overrides.map(createGrade), 2026, 'year')).subjects;

describe('estimateGrade', () => {
  it.each([
    [1.74, 1],
    [1.75, 2],
    [4.74, 4],
    [4.746, 5],
    [5.5, 6],
  ])('maps the average %d to %d', (average, expected) => {
    expect(estimateGrade(average)).toBe(expected);
  });

  it('applies edited thresholds', () => {
    expect(estimateGrade(4.6, [1.6, 2.6, 3.6, 4.6, 5.3])).toBe(5);
  });
});

describe('createForecast', () => {
  it.each([
    [
      'final',
      6,
      [
        { value: '6', kind: 'final' },
        { value: '5', kind: 'proposed' },
      ],
    ],
    ['final', null, [{ value: 'zw', kind: 'final' }]],
    ['proposed', 4, [{ value: '4+', kind: 'proposed' }]],
    ['estimate', 3, [{ value: '4/5', kind: 'proposed' }]],
    ['estimate', 3, []],
  ])('takes the %s value %s from a 3 and %j', (source, value, grades) => {
    expect(forecastSubjects({ value: '3' }, ...grades)).toMatchObject([{ source, value }]);
  });

  it('omits a subject without a countable grade', () => {
    expect(forecastSubjects({ value: 'np' })).toEqual([]);
  });
});

describe('parseThresholdInputs', () => {
  it('reads decimal commas', () => {
    const { thresholds } = parseThresholdInputs(['1,6', '2,6', '3.6', '4,6', '5,3']);
    expect(thresholds).toEqual([1.6, 2.6, 3.6, 4.6, 5.3]);
  });

  it('reports the error of each field', () => {
    expect(parseThresholdInputs(['', '3', '3', 'x', '7'])).toEqual({
      thresholds: null,
      errors: ['required', null, 'notAscending', 'invalidFormat', 'outOfRange'],
    });
  });
});

describe('findNextThreshold', () => {
  it.each([
    [4.33, 4.75],
    [4.746, 5.5],
    [5.9, 5.5],
  ])('follows the average %d with %d', (average, expected) => {
    expect(findNextThreshold(average)).toBe(expected);
  });
});
