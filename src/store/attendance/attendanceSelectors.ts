import { createSelector } from '@reduxjs/toolkit';

import {
  calculateAttendanceTotals,
  findUnexcusedAbsences,
  groupAttendanceByDate,
  summarizeAttendanceBySubject,
} from '../../domain/attendance/attendanceSummary';
import { filterByPeriod, type Period } from '../../domain/period';
import { selectSchoolYear } from '../accounts/accountSelectors';
import { selectCollection } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const selectAttendanceEntries = createSelector(
  [
    (state: RootState, profileId: string) => selectCollection(state, profileId, 'attendance'),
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
