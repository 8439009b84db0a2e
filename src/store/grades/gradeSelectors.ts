import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';

import { hasOnlyZeroWeights } from '../../domain/averages';
import { calculateOverallHistory } from '../../domain/grades/averageHistory';
import { createForecast } from '../../domain/grades/forecast';
import { isInPeriod, summarizeGrades, type SubjectSummary } from '../../domain/grades/gradeSummary';
import type { Grade } from '../../domain/model';
import type { Period } from '../../domain/period';
import { selectSchoolYear } from '../accounts/accountSelectors';
import { selectUnseenRecordIds } from '../changes/changeSelectors';
import { createCollectionSelector } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';
import {
  selectAverageOptions,
  selectGradePeriod,
  selectGradeThresholds,
} from './gradePreferenceSelectors';

const RECENT_GRADE_COUNT = 5;

/** The start year of a profile that has been removed; no grade has it. */
const NO_START_YEAR = 0;

const selectStoredGrades = createCollectionSelector('grades');

export function selectCurrentStartYear(state: RootState, profileId: string): number {
  return selectSchoolYear(state, profileId)?.startYear ?? NO_START_YEAR;
}

const selectCurrentGrades = createSelector(
  [selectStoredGrades, selectCurrentStartYear],
  (grades, startYear) => grades.filter((grade) => grade.schoolYear === startYear),
);

/** Newest first. */
export const selectRecentGrades = createSelector([selectCurrentGrades], (grades) =>
  grades.slice(-RECENT_GRADE_COUNT).reverse(),
);

export const selectHasOnlyZeroWeights = createSelector([selectCurrentGrades], hasOnlyZeroWeights);

/** The current school year and those with stored grades, newest first. */
export const selectGradeStartYears = createSelector(
  [selectStoredGrades, selectCurrentStartYear],
  (grades, startYear) =>
    uniq([startYear, ...grades.map((grade) => grade.schoolYear)]).sort(
      (left, right) => right - left,
    ),
);

export function selectGrade(
  state: RootState,
  profileId: string,
  gradeId: string,
): Grade | undefined {
  return selectStoredGrades(state, profileId).find(({ id }) => id === gradeId);
}

/** `startYear` defaults to the current school year. */
export const selectGradeSummary = createSelector(
  [
    selectStoredGrades,
    (state: RootState, profileId: string, _period: Period, startYear?: number) =>
      startYear ?? selectCurrentStartYear(state, profileId),
    (_state: RootState, _profileId: string, period: Period) => period,
    selectAverageOptions,
  ],
  summarizeGrades,
);

export const selectOverallHistory = createSelector([selectGradeSummary], calculateOverallHistory);

export function selectSubjectSummary(
  state: RootState,
  profileId: string,
  subject: string,
  period: Period,
  startYear?: number,
): SubjectSummary | undefined {
  const { subjects } = selectGradeSummary(state, profileId, period, startYear);
  return subjects.find((summary) => summary.subject === subject);
}

/** True when the selected term leaves out a grade that has a "New" mark. */
export const selectHasHiddenNewGrades = createSelector(
  [
    selectCurrentGrades,
    (state: RootState, profileId: string) => selectUnseenRecordIds(state, profileId, 'grade'),
    selectGradePeriod,
  ],
  (grades, unseenIds, period) =>
    grades.some((grade) => unseenIds.has(grade.id) && !isInPeriod(grade, period)),
);

export const selectForecast = createSelector(
  [
    (state: RootState, profileId: string) => selectGradeSummary(state, profileId, 'year'),
    selectGradeThresholds,
  ],
  createForecast,
);
