import { createStubContext } from '../../../../../test/journals/librusStubs';
import { loadPartialGrades } from './partialGrades';

const ROW = {
  gradeId: 1,
  subjectId: 'LID-SUBJECT-1',
  teacherId: 'LID-USER-201',
  content: 'Czyta płynnie.',
  date: '2026-10-05',
  semester: 1,
};

function loadBody(body) {
  const context = createStubContext({
    'Auth/TokenInfo': { UserIdentifier: 'LID-STUDENT' },
    'Auth/UserInfo/LID-STUDENT': { IdentifierOfStudentAssignedWithUser: '' },
    'Auth/Subjects': { data: [{ identifier: 'LID-SUBJECT-1', name: 'Edukacja polonistyczna' }] },
    'Auth/DescriptiveGradingSystem/PartialGrades/Student/LID-STUDENT': body,
  });
  return loadPartialGrades(context);
}

it('displays the text of a grade without a scale value', async () => {
  expect((await loadBody({ data: [ROW] })).records).toMatchObject([
    { subject: 'Edukacja polonistyczna', value: 'Czyta płynnie.', teacher: 'Anna Nowak' },
  ]);
});

it('moves the text to the comment when there is a scale value', async () => {
  const { records } = await loadBody({ data: [{ ...ROW, scaleValue: { value: 'A' } }] });
  expect(records).toMatchObject([{ value: 'A', comment: 'Czyta płynnie.' }]);
});

it('deletes nothing when the list is truncated', async () => {
  const { isInScope } = await loadBody({ data: [ROW], pagination: { limit: 1, total: 2 } });
  expect(isInScope({ id: 'partial-2', date: ROW.date })).toBe(false);
});
