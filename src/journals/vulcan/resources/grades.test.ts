import { gradeSchema, toGrade } from './grades';
import { readSummaries } from './summaries';

const PERIOD = { id: 4, term: 1, endDate: '2027-01-31', isLast: false };
const SCOPE = { period: PERIOD, schoolYear: 2026, idPrefix: 'prefix:' };
const ROW = {
  Id: 9,
  Content: '4+',
  CreatedAt: '2026-10-01 09:00:00',
  ModifiedAt: '2026-10-08 09:00:00',
  Creator: { Name: 'Ewa', Surname: 'Lis' },
  Column: {
    Name: 'Ułamki',
    Weight: 2,
    Subject: { Name: 'Matematyka' },
    Category: { Name: 'Test' },
  },
};
const DESCRIPTION = 'Czyta płynnie i ze zrozumieniem.';

const mapGrade = (fields) => toGrade(gradeSchema.parse({ ...ROW, ...fields }), SCOPE);

describe('a grade', () => {
  it('takes its subject, weight and category from the column', () => {
    expect(mapGrade({ Comment: 'Poprawa' })).toMatchObject({
      id: 'prefix:9',
      subject: 'Matematyka',
      weight: 2,
      category: 'Test',
      comment: 'Ułamki\nPoprawa',
      date: '2026-10-08',
      teacher: 'Ewa Lis',
    });
  });

  it.each([
    [{ Content: '4+', Value: 4 }, '4+', 4.5],
    [{ Content: '+4', Value: 4.33 }, '+4', 4.5],
    [{ Content: 'np', Value: 0 }, 'np', null],
    [{ Content: '+', Value: 0.5 }, '+', null],
    [{ Content: '5/6', Value: null }, '5/6', null],
    [{ Content: '5/6', Value: 5.5 }, '5/6', 5.5],
    [{ Content: '60', Value: 60 }, '60', null],
    [{ Content: '5%', Value: 5 }, '5%', null],
    [{ Content: '5', ContentRaw: '5 (%)', Value: 5 }, '5%', null],
    [{ Content: '1', ContentRaw: '1 (23%)', Value: 1 }, '1', 1],
    [{ Content: '5', Numerator: 18, Denominator: 20 }, '5', 5],
  ])('with %j is the mark %s, worth %s', (fields, value, numeric) => {
    expect(mapGrade(fields)).toMatchObject({ value, numeric, scale: 'mark' });
  });

  it.each([0, 4, 18])('of %d points is never averaged with marks', (earned) => {
    const fields = { Content: String(earned), Value: earned, Numerator: earned, Denominator: 20 };
    expect(mapGrade(fields)).toMatchObject({
      scale: 'points',
      numeric: null,
      weight: 0,
      points: { earned, maximum: 20 },
    });
  });

  it.each([{ Content: DESCRIPTION }, { Content: '', Comment: DESCRIPTION }])(
    'with %j is descriptive',
    (fields) => {
      expect(mapGrade(fields)).toMatchObject({
        scale: 'descriptive',
        value: DESCRIPTION,
        comment: 'Ułamki',
      });
    },
  );

  it('is unreadable without content', () => {
    expect(gradeSchema.safeParse({ ...ROW, Content: null }).success).toBe(false);
  });
});

describe('a summary', () => {
  const SUMMARY = { Subject: { Id: 3, Name: 'Historia' }, Entry_1: '4', Entry_2: 'bardzo dobry' };
  const readSummary = (fields, period = PERIOD) =>
    readSummaries({ rawRows: [{ ...SUMMARY, ...fields }], isComplete: true }, { ...SCOPE, period });

  it('holds the term grades in the first period', () => {
    expect(readSummary({}).grades).toMatchObject([
      { kind: 'semesterProposed', numeric: 4 },
      { kind: 'semester', numeric: 5 },
    ]);
  });

  it('holds the annual grades in the last period', () => {
    const { grades } = readSummary({}, { ...PERIOD, term: 2, isLast: true });
    expect(grades.map(({ kind }) => kind)).toEqual(['proposed', 'final']);
  });

  it('gives no grade for a blank entry', () => {
    expect(readSummary({ Entry_1: '', Entry_2: null }).grades).toEqual([]);
  });

  it('never gives behaviour a value', () => {
    const { grades } = readSummary({ Subject: { Id: 1, Name: 'Zachowanie' } });
    expect(grades[0]).toMatchObject({ scale: 'behaviour', numeric: null });
  });

  it('reports both of its grades when it is unreadable', () => {
    const { unreadableRecords } = readSummary({ Entry_1: 4 }).list;
    expect(unreadableRecords.map(({ id }) => id)).toEqual(
      readSummary({}).grades.map(({ id }) => id),
    );
  });
});
