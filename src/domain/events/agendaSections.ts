import { partition } from 'es-toolkit';

import { groupByKey } from '../collections';
import type { AgendaEvent, DateString } from '../model';

export const AGENDA_FILTERS = ['all', 'undone', 'done'] as const;

export type AgendaFilter = (typeof AGENDA_FILTERS)[number];

export interface AgendaDay {
  date: DateString;
  events: AgendaEvent[];
}

export interface AgendaSections {
  /** Newest first. */
  overdueEvents: AgendaEvent[];
  /** From today on. */
  upcomingDays: AgendaDay[];
  /** The remaining past events, newest day first. */
  earlierDays: AgendaDay[];
}

interface AgendaDates {
  today: DateString;
  schoolYearStartDate: DateString;
}

/** A past test needs no action, and neither does anything from an earlier school year. */
export function isOverdue(
  { type, date, isDone }: AgendaEvent,
  { today, schoolYearStartDate }: AgendaDates,
): boolean {
  const isAssignment = type === 'homework' || type === 'task';
  return isAssignment && !isDone && date < today && date >= schoolYearStartDate;
}

function groupByDay(events: AgendaEvent[]): AgendaDay[] {
  return [...groupByKey(events, ({ date }) => date)].map(([date, dayEvents]) => ({
    date,
    events: dayEvents,
  }));
}

/** `events` must be sorted by date. */
export function createAgendaSections(
  events: readonly AgendaEvent[],
  filter: AgendaFilter,
  dates: AgendaDates,
): AgendaSections {
  const matches = events.filter(({ isDone }) => filter === 'all' || isDone === (filter === 'done'));
  const [pastEvents, upcomingEvents] = partition(matches, ({ date }) => date < dates.today);
  const [overdueEvents, earlierEvents] = partition(pastEvents, (event) => isOverdue(event, dates));
  return {
    overdueEvents: overdueEvents.reverse(),
    upcomingDays: groupByDay(upcomingEvents),
    earlierDays: groupByDay(earlierEvents).reverse(),
  };
}
