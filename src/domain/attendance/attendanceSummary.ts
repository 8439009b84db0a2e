import { groupByKey } from '../collections';
import type { Attendance, AttendanceType, DateString } from '../model';
import { comparePolishText, compareStrings } from '../text';

export interface AttendanceTotals {
  countsByType: Record<AttendanceType, number>;
  /** The entries that count as present, including late ones. */
  presentCount: number;
  /** The entries that count as absent, including excused ones. */
  absentCount: number;
  /** From 0 to 100, unrounded; null when no entry counts. */
  percentage: number | null;
}

/** A student who misses more than half of a subject's lessons may not be classified. */
export interface AbsenceMargin {
  status: 'belowLimit' | 'atLimit' | 'pastLimit';
  /** How many of the next lessons can be missed without passing the limit. */
  lessonCount: number;
}

export interface SubjectAttendance extends AttendanceTotals {
  /** Null for the entries without a subject. */
  subject: string | null;
  entries: Attendance[];
  margin: AbsenceMargin | null;
}

export interface AttendanceDay {
  date: DateString;
  /** In order of slot. */
  entries: Attendance[];
}

export function calculateAttendanceTotals(entries: readonly Attendance[]): AttendanceTotals {
  const countsByType = { present: 0, absent: 0, late: 0, excused: 0, other: 0 };
  const counts = { present: 0, absent: 0 };
  for (const { type, countsAs } of entries) {
    countsByType[type] += 1;
    if (countsAs) counts[countsAs] += 1;
  }
  const lessonCount = counts.present + counts.absent;
  return {
    countsByType,
    presentCount: counts.present,
    absentCount: counts.absent,
    percentage: lessonCount > 0 ? (counts.present * 100) / lessonCount : null,
  };
}

function calculateAbsenceMargin(totals: AttendanceTotals): AbsenceMargin | null {
  if (totals.percentage === null) return null;
  const lessonCount = totals.presentCount - totals.absentCount;
  if (lessonCount > 0) return { status: 'belowLimit', lessonCount };
  return { status: lessonCount === 0 ? 'atLimit' : 'pastLimit', lessonCount: 0 };
}

/** Lowest percentage first; subjects without a percentage are last. */
export function summarizeAttendanceBySubject(entries: readonly Attendance[]): SubjectAttendance[] {
  return [...groupByKey(entries, (entry) => entry.subject)]
    .map(([subject, subjectEntries]) => {
      const totals = calculateAttendanceTotals(subjectEntries);
      const margin = subject === null ? null : calculateAbsenceMargin(totals);
      return { ...totals, subject, entries: subjectEntries, margin };
    })
    .sort(
      (left, right) =>
        (left.percentage ?? Number.MAX_VALUE) - (right.percentage ?? Number.MAX_VALUE) ||
        comparePolishText(left.subject ?? '', right.subject ?? ''),
    );
}

function compareSlots(left: Attendance, right: Attendance): number {
  return (left.slot ?? Number.MAX_VALUE) - (right.slot ?? Number.MAX_VALUE);
}

/** Newest day first. */
export function groupAttendanceByDate(entries: readonly Attendance[]): AttendanceDay[] {
  return [...groupByKey(entries, (entry) => entry.date)]
    .map(([date, dayEntries]) => ({ date, entries: dayEntries.sort(compareSlots) }))
    .sort((left, right) => compareStrings(right.date, left.date));
}

/** Newest day first. */
export function findUnexcusedAbsences(entries: readonly Attendance[]): AttendanceDay[] {
  return groupAttendanceByDate(entries.filter((entry) => entry.type === 'absent'));
}
