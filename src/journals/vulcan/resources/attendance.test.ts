import { attendanceSchema, toAttendanceEntries } from './attendance';

const mapEntries = (PresenceType, fields = {}) =>
  toAttendanceEntries(
    attendanceSchema.parse({ Id: 1, DayAt: '2026-11-02', PresenceType, ...fields }),
  );

it.each([
  [{ CategoryId: 1 }, 'present', 'present'],
  [{ CategoryId: 2 }, 'absent', 'absent'],
  [{ CategoryId: 3 }, 'excused', 'absent'],
  [{ CategoryId: 4 }, 'late', 'present'],
  [{ CategoryId: 5 }, 'late', 'present'],
  [{ CategoryId: 6, Presence: true }, 'other', 'present'],
  [{ CategoryId: 7 }, 'other', null],
  [{ Presence: true }, 'present', 'present'],
  [{ Presence: true, Late: true }, 'late', 'present'],
  [{ Absence: true, AbsenceJustified: true }, 'excused', 'absent'],
  [{ CategoryId: 20, Name: 'obecność' }, 'other', null],
])('classifies %j as %s, counted as %s', (presenceType, type, countsAs) => {
  expect(mapEntries(presenceType)).toMatchObject([{ type, countsAs }]);
});

it.each([null, { CategoryId: 8 }, { Removed: true }])('gives no entry for %j', (presenceType) => {
  expect(mapEntries(presenceType)).toEqual([]);
});

it('leaves an entry out of the percentage when CalculatePresence is false', () => {
  expect(mapEntries({ CategoryId: 2 }, { CalculatePresence: false })).toMatchObject([
    { type: 'absent', countsAs: null },
  ]);
});
