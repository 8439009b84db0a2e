import fc from 'fast-check';

import { createGrade } from '../../../test/support/records';
import { roundAverage } from '../averages';
import { joinRetakes } from './gradeRows';
import { summarizeGrades } from './gradeSummary';

const summarizeOverrides = (overrides, period = 'year') =>
  summarizeGrades(overrides.map(createGrade), 2026, period);

describe('summarizeGrades', () => {
  it('lists marks without a value', () => {
    const { subjects } = summarizeOverrides(
      ['4', '+', '-', 'np', 'bz'].map((value) => ({ value })),
    );
    expect(subjects[0].rows).toHaveLength(5);
  });

  it('reports points apart from the average', () => {
    const points = { value: '18', scale: 'points', points: { earned: 18, maximum: 20 } };
    expect(summarizeOverrides([{ value: '5' }, { value: '3' }, points]).subjects[0]).toMatchObject({
      average: 4,
      points: { earned: 18, maximum: 20, percentage: 90 },
    });
  });

  it('averages the numeric term grades in a term', () => {
    const grades = ['5', '4', 'nł'].map((value) => ({ value, subject: value, kind: 'semester' }));
    expect(summarizeOverrides(grades, 1).overallAverage).toBe(4.5);
  });

  it('prefers verbal final grades to subject averages', () => {
    const summary = summarizeOverrides([
      { subject: 'Fizyka', numeric: 4.6 },
      { subject: 'Fizyka', value: 'bardzo dobry', kind: 'final' },
      { subject: 'Chemia', numeric: 3.9 },
      { subject: 'Chemia', value: 'dobry', kind: 'final' },
    ]);
    expect(summary.overallAverage).toBe(4.5);
  });

  it('uses the unrounded average of a subject without a final grade', () => {
    const summary = summarizeOverrides([
      { subject: 'Fizyka', value: '5', weight: 2 },
      { subject: 'Fizyka', value: '3' },
      { subject: 'Fizyka', value: '6', kind: 'proposed' },
      { subject: 'Fizyka', value: '6', kind: 'semester' },
      { subject: 'Chemia', value: '4', kind: 'final' },
    ]);
    expect(summary.overallAverage).toBe((13 / 3 + 4) / 2);
  });

  it("takes only a term's own grades", () => {
    const grades = [
      { value: '2' },
      { value: '4', term: 2 },
      { value: '6', term: 2, kind: 'final' },
    ];
    expect(summarizeOverrides(grades, 2).subjects[0]).toMatchObject({ average: 4, final: null });
  });

  it('ignores another school year', () => {
    expect(summarizeOverrides([{ schoolYear: 2025 }])).toMatchObject({
      isEmpty: true,
      subjects: [],
    });
  });

  it('takes the latest proposed grade', () => {
    const { subjects } = summarizeOverrides([
      { value: '5', kind: 'proposed', date: '2027-06-01' },
      { value: '4', kind: 'proposed', date: '2027-05-01' },
    ]);
    expect(subjects[0].proposed.value).toBe('5');
  });

  it('keeps behaviour out of the subjects and the average', () => {
    expect(
      summarizeOverrides([{ value: 'wzorowe', scale: 'behaviour', kind: 'final' }]),
    ).toMatchObject({
      subjects: [],
      overallAverage: null,
      behaviour: { final: { value: 'wzorowe' } },
    });
  });

  it('lists descriptive grades without an average', () => {
    expect(summarizeOverrides([{ value: 'Czyta płynnie.', scale: 'descriptive' }])).toMatchObject({
      isEmpty: false,
      subjects: [{ average: null, rows: [], descriptiveGrades: [{ value: 'Czyta płynnie.' }] }],
    });
  });

  it('sorts subjects in Polish alphabetical order', () => {
    const { subjects } = summarizeOverrides(
      ['Muzyka', 'Łacina', 'logika'].map((subject) => ({ subject })),
    );
    expect(subjects.map(({ subject }) => subject)).toEqual(['logika', 'Łacina', 'Muzyka']);
  });

  it('joins a retake with its earlier attempt and counts both', () => {
    const [subject] = summarizeOverrides([
      { id: 'first', value: '2' },
      { value: '5-', retakeOfId: 'first' },
    ]).subjects;
    expect(subject.rows).toMatchObject([
      { grade: { value: '5-' }, earlierAttempts: [{ value: '2' }] },
    ]);
    expect(roundAverage(subject.average)).toBe(3.38);
  });

  it('counts only the retake when the journal omits the earlier attempt', () => {
    expect(summarizeOverrides([{ value: '5-', retakeOfId: 'missing' }]).overallAverage).toBe(4.75);
  });
});

describe('joinRetakes', () => {
  it('puts each grade in exactly one row for any links', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.nat(8).map(String)), { maxLength: 8 }), (links) => {
        const grades = links.map((retakeOfId, index) =>
          createGrade({ id: `${index}`, retakeOfId }),
        );
        const rowGrades = joinRetakes(grades).flatMap((row) => [row.grade, ...row.earlierAttempts]);
        expect(rowGrades.map(({ id }) => id).sort()).toEqual(grades.map(({ id }) => id));
      }),
    );
  });
});
