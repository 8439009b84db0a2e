import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadAttendance } from './attendance';

async function loadEntry(type) {
  const row = {
    Id: 't41',
    Date: '2026-11-16',
    LessonNo: 1,
    Type: { Id: type.Id },
    Lesson: { Id: 501 },
  };
  const context = createStubContext({
    Attendances: { Attendances: [row] },
    'Attendances/Types': { Types: [{ Name: 'Rodzaj', ...type }] },
  });
  return (await loadAttendance(context)).records[0];
}

it.each([
  [{ Id: 1, IsPresenceKind: false }, 'absent', 'absent'],
  [{ Id: 2, IsPresenceKind: true }, 'late', 'present'],
  [{ Id: 3, IsPresenceKind: false }, 'excused', 'absent'],
  [{ Id: 4, IsPresenceKind: true }, 'other', 'present'],
  [{ Id: 100, IsPresenceKind: true }, 'present', 'present'],
  [{ Id: 700, StandardType: { Id: 3 } }, 'excused', 'absent'],
  [{ Id: 701, IsPresenceKind: '0' }, 'other', 'absent'],
  [{ Id: 702 }, 'other', null],
])('maps the type %j to %s, counted as %s', async (type, expectedType, countsAs) => {
  expect(await loadEntry(type)).toMatchObject({ type: expectedType, countsAs });
});

it('finds the subject through the course', async () => {
  expect(await loadEntry({ Id: 100 })).toMatchObject({
    id: 'attendance-t41',
    subject: 'Matematyka',
  });
});
