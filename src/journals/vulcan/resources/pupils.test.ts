import { pupilSchema, toStudent } from './pupils';

const createPeriod = (Id, Level, StartAt, EndAt, fields = {}) => ({
  Id,
  Level,
  StartAt,
  EndAt,
  ...fields,
});
const PERIODS = [
  createPeriod(1, 5, '2025-09-01', '2026-01-31'),
  createPeriod(2, 5, '2026-02-01', '2026-08-31', { Last: true }),
  createPeriod(3, 5, '2026-09-01', '2027-01-31'),
  createPeriod(4, 5, '2027-02-01', '2027-08-31', { Last: true }),
];
const ROW = {
  TopLevelPartition: 'miasto',
  Pupil: { Id: 7, FirstName: 'Jan', Surname: 'Bąk' },
  Unit: { Id: 1, Symbol: '000123', RestURL: 'https://lekcjaplus.vulcan.net.pl/miasto/000123/' },
  ConstituentUnit: { Id: 2, Name: 'SP 2' },
  Periods: PERIODS,
};
const SOURCE = {
  tenantUrl: 'https://a/miasto/api',
  accountHolderName: 'Jan Bąk',
  today: '2026-11-02',
};

const mapStudent = (fields, source = {}) =>
  toStudent(pupilSchema.parse({ ...ROW, ...fields }), { ...SOURCE, ...source });

it('selects the periods of this year by date, also when the pupil repeats a level', () => {
  const { schoolYear, journalReference } = mapStudent({});
  expect(schoolYear).toMatchObject({ startYear: 2026, terms: [{ number: 1 }, { number: 2 }] });
  expect(journalReference.periods).toMatchObject([{ id: 3, isCurrent: true }, { id: 4 }]);
});

it("prefers the server's Current flag to the date", () => {
  const Periods = PERIODS.map((period) => ({ ...period, Current: period.Id === 2 }));
  expect(mapStudent({ Periods }).schoolYear.startYear).toBe(2025);
});

it('puts a third period into the second term', () => {
  const Periods = [
    PERIODS[2],
    createPeriod(4, 5, '2027-02-01', '2027-04-30'),
    createPeriod(5, 5, '2027-05-01', '2027-08-31'),
  ];
  expect(mapStudent({ Periods }).schoolYear.terms[1]).toEqual({
    number: 2,
    startDate: '2027-02-01',
    endDate: '2027-08-31',
  });
});

it.each([
  [{ Login: { LoginRole: 'Opiekun' } }, 'parent'],
  [{ Capabilities: ['ROLE_CARETAKER'] }, 'parent'],
  [{ CaretakerId: 5 }, 'parent'],
  [{ MessageBox: { GlobalKey: 'k', Name: 'Bąk Jan - O - Jan Bąk - (SP2)' } }, 'parent'],
  [{ MessageBox: { GlobalKey: 'k', Name: 'Bąk Jan - U - (SP2)' } }, 'student'],
  [{}, 'student'],
])('with %j has the role %s', (fields, expectedRole) => {
  expect(mapStudent(fields).role).toBe(expectedRole);
});

it('has the same studentKey on another host', () => {
  const student = mapStudent({}, { tenantUrl: 'https://b/miasto/api' });
  expect(student.studentKey).toBe(mapStudent({}).studentKey);
});

it('offers messages but no grades to a child without periods', () => {
  const student = mapStudent({ Periods: null, MessageBox: { GlobalKey: 'k', Name: 'Bąk Anna' } });
  expect(student.isEnrolled).toBe(true);
  expect(student.features).toContain('inbox');
  expect(student.features).not.toContain('grades');
});
