import { createStubContext } from '../../../test/journals/librusStubs';
import { loadAttendance } from '../../journals/librus/resources/attendance';
import { attendanceSchema, toAttendanceEntries } from '../../journals/vulcan/resources/attendance';
import { calculateAttendanceTotals } from './attendanceSummary';

/** 14 present, 2 late, 1 absent, 1 excused and 2 released, as each journal's type ids. */
const listTypeIds = ({ present, late, absent, excused, released }) => [
  ...Array(14).fill(present),
  ...[late, late, absent, excused, released, released],
];

it('counts LIBRUS releases as present: 18 of 20', async () => {
  const typeIds = listTypeIds({ present: 100, late: 2, absent: 1, excused: 3, released: 4 });
  const context = createStubContext({
    Attendances: {
      Attendances: typeIds.map((Id, index) => ({
        Id: index + 1,
        Date: '2026-11-16',
        LessonNo: 1,
        Type: { Id },
        Lesson: { Id: 501 },
      })),
    },
    'Attendances/Types': {
      Types: [
        { Id: 1, Name: 'Nieobecność', IsPresenceKind: false },
        { Id: 2, Name: 'Spóźnienie', IsPresenceKind: true },
        { Id: 3, Name: 'Nieobecność uspr.', IsPresenceKind: false },
        { Id: 4, Name: 'Zwolnienie', IsPresenceKind: true },
        { Id: 100, Name: 'Obecność', IsPresenceKind: true },
      ],
    },
  });

  const { records } = await loadAttendance(context);

  expect(calculateAttendanceTotals(records)).toMatchObject({ presentCount: 18, absentCount: 2 });
});

it('leaves VULCAN releases out: 16 of 18', () => {
  const entries = listTypeIds({ present: 1, late: 4, absent: 2, excused: 3, released: 7 })
    .map((CategoryId, index) => ({
      Id: index + 1,
      DayAt: '2026-11-16',
      PresenceType: { CategoryId },
    }))
    .flatMap((row) => toAttendanceEntries(attendanceSchema.parse(row)));

  expect(calculateAttendanceTotals(entries)).toMatchObject({ presentCount: 16, absentCount: 2 });
});
