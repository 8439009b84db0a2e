import { createGrade } from '../../../test/support/records';
import { createForecast } from './forecast';
import { summarizeGrades } from './gradeSummary';
import { evaluateHonours } from './honours';

/** Twelve final grades, each 4 or 5, that sum to `total`. */
function createFinals(total) {
  return Array.from({ length: 12 }, (_, index) =>
    createGrade({
      subject: `Przedmiot ${index}`,
      kind: 'final',
      value: index < total - 48 ? '5' : '4',
    }),
  );
}

const createBehaviour = (value, kind = 'final') => createGrade({ value, kind, scale: 'behaviour' });
const evaluateGrades = (grades, classLevel = 4, schoolName = 'SP nr 12') =>
  evaluateHonours(createForecast(summarizeGrades(grades, 2026, 'year')), {
    classLevel,
    schoolName,
  });

describe('evaluateHonours', () => {
  it('qualifies twelve subjects that sum to 57', () => {
    expect(evaluateGrades([...createFinals(57), createBehaviour('Bardzo dobre')])).toMatchObject({
      average: 4.75,
      isQualified: true,
      isEstimate: false,
    });
  });

  it.each(['Religia', 'etyka'])('excludes %s from the mean', (subject) => {
    const excluded = createGrade({ subject, kind: 'final', value: '6' });
    expect(
      evaluateGrades([...createFinals(56), excluded, createBehaviour('wzorowe')]),
    ).toMatchObject({
      average: 56 / 12,
      missingGradeCount: 1,
      isQualified: false,
    });
  });

  it('requires very good behaviour', () => {
    expect(evaluateGrades([...createFinals(60), createBehaviour('dobre')])).toMatchObject({
      behaviour: 'insufficient',
      isQualified: false,
    });
  });

  it('estimates from the term behaviour grade', () => {
    expect(evaluateGrades([...createFinals(60), createBehaviour('wz', 'semester')])).toMatchObject({
      isQualified: true,
      isEstimate: true,
    });
  });

  it('reports missing behaviour as unknown', () => {
    expect(evaluateGrades(createFinals(60)).behaviour).toBe('unknown');
  });

  it('does not apply before year 4', () => {
    expect(evaluateGrades(createFinals(60), 3)).toBeNull();
  });

  it.each(['IV Liceum Ogólnokształcące', 'XIV LO', 'Technikum nr 2', 'Branżowa Szkoła I Stopnia'])(
    'applies in the first class of %s',
    (schoolName) => {
      expect(evaluateGrades(createFinals(60), 1, schoolName)).toMatchObject({ average: 5 });
    },
  );
});
