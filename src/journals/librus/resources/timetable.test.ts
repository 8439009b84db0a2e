import { createStubContext } from '../../../../test/journals/librusStubs';
import { loadLessons } from './timetable';

const MONDAY = '2026-11-16';
const LESSON = {
  Lesson: { Id: '501' },
  Subject: { Id: '101', Name: 'Matematyka' },
  Teacher: { Id: '201', FirstName: 'Anna', LastName: 'Nowak' },
  Classroom: { Id: '301' },
  LessonNo: '1',
  HourFrom: '08:00',
  HourTo: '08:45',
  IsCanceled: false,
  IsSubstitutionClass: false,
};

function loadSlot(...rows) {
  const Timetable = { [MONDAY]: [[], rows], '2026-11-17': [[], []] };
  return loadLessons(createStubContext({ Timetables: { Timetable } }), MONDAY);
}

it('gives parallel groups of one course different ids', async () => {
  const { records } = await loadSlot(
    { ...LESSON, VirtualClassName: 'gr. 1' },
    { ...LESSON, VirtualClassName: 'gr. 2' },
  );
  expect(records.map(({ groupName }) => groupName)).toEqual(['gr. 1', 'gr. 2']);
  expect(records[0].id).not.toBe(records[1].id);
});

it('names the replaced subject and teacher of a substitution', async () => {
  const originalFields = {
    OrgDate: MONDAY,
    OrgLessonNo: '1',
    OrgSubject: { Id: '102' },
    OrgTeacher: { Id: '202' },
  };
  const { records } = await loadSlot({ ...LESSON, IsSubstitutionClass: true, ...originalFields });
  expect(records[0]).toMatchObject({
    state: 'substitute',
    original: { subject: 'Chemia', teacher: 'Sekretariat' },
  });
});

it('keeps the planned room when a substitution names none', async () => {
  const row = {
    ...LESSON,
    IsSubstitutionClass: true,
    Classroom: undefined,
    OrgClassroom: { Id: '301' },
  };
  expect((await loadSlot(row)).records[0].room).toBe('12');
});

it('treats a cancelled substitution without a destination as cancelled', async () => {
  const { records } = await loadSlot({ ...LESSON, IsCanceled: 'true', IsSubstitutionClass: 1 });
  expect(records[0]).toMatchObject({ state: 'cancelled', movedTo: null, original: null });
});

it('protects the stored lessons of only the day with an unreadable one', async () => {
  const { isInScope, unreadableRecords } = await loadSlot({ ...LESSON, HourFrom: null });
  expect(unreadableRecords).toEqual([{ id: null, fieldPath: 'Timetables[].HourFrom' }]);
  expect([MONDAY, '2026-11-17'].map((date) => isInScope({ date }))).toEqual([false, true]);
});

it('does not cover another week', async () => {
  expect((await loadSlot(LESSON)).isInScope({ date: '2026-11-23' })).toBe(false);
});
