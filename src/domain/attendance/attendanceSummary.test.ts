import { createAttendance } from '../../../test/support/records';
import {
  calculateAttendanceTotals,
  findUnexcusedAbsences,
  summarizeAttendanceBySubject,
} from './attendanceSummary';

const createEntries = (count, overrides) =>
  Array.from({ length: count }, () => createAttendance(overrides));

describe('calculateAttendanceTotals', () => {
  it.each([
    [null, 16, 18],
    ['present', 18, 20],
  ])('with releases that count as %s gives %d of %d', (countsAs, presentCount, lessonCount) => {
    const totals = calculateAttendanceTotals([
      ...createEntries(14, { type: 'present' }),
      ...createEntries(2, { type: 'late' }),
      ...createEntries(1, { type: 'absent' }),
      ...createEntries(1, { type: 'excused' }),
      ...createEntries(2, { type: 'other', countsAs }),
    ]);
    expect(totals).toEqual({
      countsByType: { present: 14, late: 2, absent: 1, excused: 1, other: 2 },
      presentCount,
      absentCount: 2,
      percentage: (presentCount * 100) / lessonCount,
    });
  });

  it('has no percentage without entries', () => {
    expect(calculateAttendanceTotals([]).percentage).toBeNull();
  });
});

describe('summarizeAttendanceBySubject', () => {
  it.each([
    [12, 'belowLimit', 3],
    [15, 'atLimit', 0],
    [16, 'pastLimit', 0],
  ])('reports %d missed and 15 attended lessons as %s', (absentCount, status, lessonCount) => {
    const entries = [...createEntries(15), ...createEntries(absentCount, { type: 'excused' })];
    expect(summarizeAttendanceBySubject(entries)[0].margin).toEqual({ status, lessonCount });
  });

  it('lists the lowest percentage first', () => {
    const entries = [
      { subject: 'Basen', type: 'other' },
      { subject: 'Chemia' },
      { subject: 'Fizyka', type: 'absent' },
    ].map(createAttendance);
    const subjects = summarizeAttendanceBySubject(entries).map(({ subject }) => subject);
    expect(subjects).toEqual(['Fizyka', 'Chemia', 'Basen']);
  });
});

describe('findUnexcusedAbsences', () => {
  it('groups only unexcused absences, newest day first and by slot', () => {
    const entries = [
      { date: '2027-01-11', type: 'absent', slot: 2 },
      { date: '2027-01-11', type: 'absent', slot: 1 },
      { date: '2027-01-12', type: 'excused' },
      { date: '2027-01-13', type: 'absent', slot: 4 },
    ].map(createAttendance);
    expect(findUnexcusedAbsences(entries)).toMatchObject([
      { date: '2027-01-13', entries: [{ slot: 4 }] },
      { date: '2027-01-11', entries: [{ slot: 1 }, { slot: 2 }] },
    ]);
  });
});
