import { createSelector } from '@reduxjs/toolkit';
import { daysInWeek } from 'date-fns/constants';

import { getLuckyNumberStatus } from '../../domain/luckyNumber';
import type { DateString, Lesson, Timestamp } from '../../domain/model';
import { addDaysToDate, getWeekStart } from '../../domain/schoolTime';
import {
  createTimetable,
  findDisplayedDay,
  findNextSchoolDay,
  getSchoolDay,
  type SchoolDay,
} from '../../domain/timetable/schoolDay';
import { createWeekGrid } from '../../domain/timetable/weekGrid';
import { selectRegisterNumber } from '../accounts/accountSelectors';
import { createCollectionSelector, selectIsResourceAvailable } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const selectDateArgument = (_state: RootState, _profileId: string, date: DateString) => date;

const selectLessons = createCollectionSelector('lessons');

export const selectBellOffset = (state: RootState) => state.settings.bellOffsetSec;

export const selectTimetable = createSelector(
  [selectLessons, createCollectionSelector('freeDays')],
  createTimetable,
);

export const selectSchoolDay = createSelector([selectTimetable, selectDateArgument], getSchoolDay);

/** The first day after the given date on which a lesson is held. */
export const selectNextSchoolDay = createSelector(
  [selectTimetable, selectDateArgument],
  findNextSchoolDay,
);

/** Takes the Monday of the week. */
export const selectWeekGrid = createSelector([selectTimetable, selectDateArgument], createWeekGrid);

/** Takes today's date and returns it; after the last day of this week's grid, next Monday. */
export const selectDefaultGridDate = createSelector(
  [selectTimetable, selectDateArgument],
  (timetable, today) => {
    const weekStart = getWeekStart(today);
    const hasDaysLeft = createWeekGrid(timetable, weekStart).days.some(({ date }) => date >= today);
    return hasDaysLeft ? today : addDaysToDate(weekStart, daysInWeek);
  },
);

/** Today until its last bell, then the next school day; null when no later lesson is stored. */
export function selectDisplayedDay(
  state: RootState,
  profileId: string,
  now: Timestamp,
): SchoolDay | null {
  const day = findDisplayedDay(selectTimetable(state, profileId), now, selectBellOffset(state));
  return day && selectSchoolDay(state, profileId, day.date);
}

const selectStoredLesson = createSelector(
  [selectLessons, (_state: RootState, _profileId: string, lessonId: string) => lessonId],
  (lessons, lessonId) => lessons.find(({ id }) => id === lessonId),
);

/** The lesson as its day shows it: cancelled in a free part of the day, absent on a free day. */
export function selectLesson(
  state: RootState,
  profileId: string,
  lessonId: string,
): Lesson | undefined {
  const date = selectStoredLesson(state, profileId, lessonId)?.date;
  if (date === undefined) return undefined;
  return selectSchoolDay(state, profileId, date).lessons.find(({ id }) => id === lessonId);
}

/** Takes today's date. Null when the journal has no lucky numbers or has not published one. */
export const selectLuckyNumberStatus = createSelector(
  [
    (state: RootState, profileId: string) =>
      selectIsResourceAvailable(state, profileId, 'luckyNumbers'),
    createCollectionSelector('luckyNumbers'),
    selectDateArgument,
    selectRegisterNumber,
  ],
  (isAvailable, luckyNumbers, today, registerNumber) =>
    isAvailable ? getLuckyNumberStatus(luckyNumbers, today, registerNumber) : null,
);
