import { createSelector } from '@reduxjs/toolkit';
import { range } from 'es-toolkit';

import { groupByKey } from '../../domain/collections';
import {
  EVENT_TYPES,
  type AgendaEvent,
  type DateString,
  type EventType,
  type Lesson,
} from '../../domain/model';
import { addDaysToDate } from '../../domain/schoolTime';
import { getEventsWithoutLesson, getLessonEvents } from '../../domain/timetable/lessonEvents';
import { selectAgendaEvents } from '../agenda/agendaSelectors';
import type { RootState } from '../rootReducer';
import { selectSchoolDay } from './timetableSelectors';

const UPCOMING_DAY_COUNT = 7;

const NO_EVENTS: AgendaEvent[] = [];

const selectEventsByDate = createSelector(
  [(state: RootState, profileId: string) => selectAgendaEvents(state, profileId)],
  (events) => groupByKey(events, (event) => event.date),
);

export function selectDayEvents(state: RootState, profileId: string, date: DateString) {
  return selectEventsByDate(state, profileId).get(date) ?? NO_EVENTS;
}

export const selectEventsWithoutLesson = createSelector(
  [selectSchoolDay, selectDayEvents],
  (day, events) => getEventsWithoutLesson(day, events),
);

export const selectLessonEvents = createSelector(
  [
    (_state: RootState, _profileId: string, lesson: Lesson) => lesson,
    (state: RootState, profileId: string, lesson: Lesson) =>
      selectDayEvents(state, profileId, lesson.date),
  ],
  (lesson, events) => getLessonEvents(lesson, events),
);

/** The distinct types of the lesson's events, tests first. */
export const selectLessonEventTypes = createSelector([selectLessonEvents], (events): EventType[] =>
  EVENT_TYPES.filter((type) => events.some((event) => event.type === type)),
);

/** The events of today and the next six days, by date. */
export const selectUpcomingEvents = createSelector(
  [selectEventsByDate, (_state: RootState, _profileId: string, today: DateString) => today],
  (eventsByDate, today) =>
    range(UPCOMING_DAY_COUNT).flatMap(
      (dayOffset) => eventsByDate.get(addDaysToDate(today, dayOffset)) ?? [],
    ),
);
