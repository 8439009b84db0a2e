import { createStubContext } from '../../../../../test/journals/librusStubs';
import { loadMarks } from './marks';

const MARK = {
  Id: 1,
  Grade: '4+',
  Date: '2026-10-05',
  Semester: 1,
  Subject: { Id: 101 },
  Category: { Id: 601 },
  AddedBy: { Id: 201 },
  IsConstituent: true,
};

const Categories = [
  { Id: 601, Name: 'sprawdzian', CountToTheAverage: true, Weight: '3' },
  { Id: 602, Name: 'aktywność', CountToTheAverage: true },
  { Id: 603, Name: 'diagnoza', CountToTheAverage: false, Weight: 2 },
];

function createContext(...rows) {
  return createStubContext({
    Grades: { Grades: rows.map((fields) => ({ ...MARK, ...fields })) },
    'Grades/Categories': { Categories },
    'Grades/Comments': { Comments: [{ Id: 801, Text: 'Ułamki' }] },
  });
}

const loadRows = (...rows) => loadMarks(createContext(...rows));

it('resolves the references of a mark', async () => {
  expect((await loadRows({ Comments: [{ Id: '801' }] })).records).toMatchObject([
    {
      subject: 'Matematyka',
      numeric: 4.5,
      category: 'sprawdzian',
      comment: 'Ułamki',
      teacher: 'Anna Nowak',
    },
  ]);
});

it.each([
  [601, 3],
  [602, 1],
  [603, 0],
])('gives category %i the weight %i', async (Id, expectedWeight) => {
  expect((await loadRows({ Category: { Id } })).records[0].weight).toBe(expectedWeight);
});

it.each([
  ['IsSemesterProposition', 'semesterProposed'],
  ['IsSemester', 'semester'],
  ['IsFinalProposition', 'proposed'],
  ['IsFinal', 'final'],
])('maps %s to the kind %s, without a weight', async (flagName, kind) => {
  expect((await loadRows({ [flagName]: true })).records[0]).toMatchObject({ kind, weight: 0 });
});

it('links a retake to the earlier mark', async () => {
  const { records } = await loadRows({}, { Id: 2, Improvement: { Id: 1 } });
  expect(records[1].retakeOfId).toBe(records[0].id);
});

it('requests no comments when no mark has one', async () => {
  const context = createContext({});
  await loadMarks(context);
  expect(context.requestedPaths).not.toContain('Grades/Comments');
});

it('reports a mark with an unknown category instead of guessing its weight', async () => {
  expect(await loadRows({ Category: { Id: 699 } })).toMatchObject({
    records: [],
    unreadableRecords: [{ id: 'mark-1', fieldPath: 'Grades[].Category' }],
  });
});

it('reads the other marks beside a malformed one', async () => {
  expect(await loadRows({ Date: 20261005 }, { Id: 2 })).toMatchObject({
    records: [{ id: 'mark-2' }],
    unreadableRecords: [{ id: 'mark-1', fieldPath: 'Grades[].Date' }],
  });
});

it("covers only this year's marks", async () => {
  const { isInScope } = await loadRows();
  const storedGrades = [
    { id: 'mark-5', date: '2026-10-05' },
    { id: 'mark-6', date: '2026-05-05' },
    { id: 'points-5', date: '2026-10-05' },
  ];
  expect(storedGrades.map(isInScope)).toEqual([true, false, false]);
});

it('covers nothing when a row has no id', async () => {
  expect((await loadRows({ Id: null })).isInScope({ id: 'mark-5', date: '2026-10-05' })).toBe(
    false,
  );
});
