import { createSelector } from '@reduxjs/toolkit';

import {
  calculateAttendanceTotals,
  findUnexcusedAbsences,
  groupAttendanceByDate,
  summarizeAttendanceBySubject,
  type SubjectAttendance,
} from '../../domain/attendance/attendanceSummary';
import { filterByPeriod, type Period } from '../../domain/period';
import { selectProfile, selectSchoolYear } from '../accounts/accountSelectors';
import { createCollectionSelector, selectIsResourceAvailable } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const selectAttendanceEntries = createSelector(
  [
    createCollectionSelector('attendance'),
    selectSchoolYear,
    (_state: RootState, _profileId: string, period: Period) => period,
  ],
  (entries, schoolYear, period) => (schoolYear ? filterByPeriod(entries, schoolYear, period) : []),
);

export const selectAttendanceTotals = createSelector(
  [selectAttendanceEntries],
  calculateAttendanceTotals,
);

export const selectAttendanceDays = createSelector(
  [selectAttendanceEntries],
  groupAttendanceByDate,
);

export const selectAttendanceBySubject = createSelector(
  [selectAttendanceEntries],
  summarizeAttendanceBySubject,
);

export const selectUnexcusedAbsences = createSelector(
  [selectAttendanceEntries],
  findUnexcusedAbsences,
);

/** This school year's attendance from 0 to 100, unrounded; null when no entry counts. */
export function selectAttendancePercentage(state: RootState, profileId: string): number | null {
  return selectAttendanceTotals(state, profileId, 'year').percentage;
}

export function selectSubjectAttendance(
  state: RootState,
  profileId: string,
  period: Period,
  subject: string,
): SubjectAttendance | undefined {
  return selectAttendanceBySubject(state, profileId, period).find(
    (summary) => summary.subject === subject,
  );
}

/** True for a parent who can send messages. */
export function selectCanRequestExcuse(state: RootState, profileId: string): boolean {
  const profile = selectProfile(state, profileId);
  return (
    profile?.role === 'parent' &&
    profile.isEnrolled &&
    selectIsResourceAvailable(state, profileId, 'inbox') &&
    selectIsResourceAvailable(state, profileId, 'recipients')
  );
}
