import { createStubContext } from '../../../../../test/journals/librusStubs';
import { loadBehaviourEntries, loadBehaviourGrades } from './behaviourGrades';

const ROW = { Id: 1, Semester: 1, AddDate: '2026-10-05 14:02:11' };

function createContext(path, fields) {
  return createStubContext({
    [path]: { Grades: [{ ...ROW, ...fields }] },
    'BehaviourGrades/Types': { Types: [{ Id: '1', Name: 'wzorowe' }] },
  });
}

it.each([
  [1, '1', 'semesterProposed'],
  [1, '0', 'semester'],
  [2, true, 'proposed'],
  [2, 0, 'final'],
])('maps term %i with IsProposal %j to the kind %s', async (Semester, IsProposal, kind) => {
  const context = createContext('BehaviourGrades', { Semester, IsProposal, GradeType: { Id: 1 } });
  expect((await loadBehaviourGrades(context)).records).toMatchObject([
    { kind, value: 'wzorowe', numeric: null, scale: 'behaviour' },
  ]);
});

it.each([
  [{ Value: 5 }, '+5', { earned: 5, maximum: null }],
  [{ Value: '-10.00' }, '-10', { earned: -10, maximum: null }],
  [{ BehaviourGrade: { Id: 1 } }, 'wzorowe', null],
])('displays the entry %j as %s', async (fields, value, points) => {
  const { records } = await loadBehaviourEntries(createContext('BehaviourGrades/Points', fields));
  expect(records).toMatchObject([{ value, points }]);
});
