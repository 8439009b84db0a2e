import { sumBy } from 'es-toolkit';

import type { AgendaDay, AgendaSections } from '../../domain/events/agendaSections';
import type { AgendaEvent, DateString } from '../../domain/model';

/** A journal has no done flags, so months of homework can be overdue; today must stay in view. */
const COLLAPSED_OVERDUE_COUNT = 2;

export type CollapsibleSection = 'overdue' | 'earlier';

export type AgendaItem = { key: string } & (
  | { kind: 'overdueHeader'; eventIds: string[] }
  | { kind: 'dayHeader'; date: DateString }
  | { kind: 'event'; event: AgendaEvent; showDate: boolean; isFirst: boolean; isLast: boolean }
  | { kind: 'expander'; section: CollapsibleSection; eventCount: number }
  | { kind: 'nothingPlanned' }
);

function createEventItems(events: AgendaEvent[], showDate: boolean): AgendaItem[] {
  return events.map((event, index) => ({
    kind: 'event',
    key: `event ${event.id}`,
    event,
    showDate,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }));
}

function createDayItems({ date, events }: AgendaDay): AgendaItem[] {
  return [{ kind: 'dayHeader', key: date, date }, ...createEventItems(events, false)];
}

function createExpanderItems(section: CollapsibleSection, eventCount: number): AgendaItem[] {
  return eventCount > 0 ? [{ kind: 'expander', key: section, section, eventCount }] : [];
}

function createOverdueItems(events: AgendaEvent[], isExpanded: boolean): AgendaItem[] {
  if (events.length === 0) return [];
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_OVERDUE_COUNT);
  return [
    { kind: 'overdueHeader', key: 'overdueHeader', eventIds: events.map(({ id }) => id) },
    ...createEventItems(shownEvents, true),
    ...createExpanderItems('overdue', events.length - shownEvents.length),
  ];
}

/** Flattens the sections into the items of one list. */
export function createAgendaItems(
  { overdueEvents, upcomingDays, earlierDays }: AgendaSections,
  expandedSections: readonly CollapsibleSection[],
): AgendaItem[] {
  const items = [
    ...createOverdueItems(overdueEvents, expandedSections.includes('overdue')),
    ...upcomingDays.flatMap(createDayItems),
  ];
  if (expandedSections.includes('earlier')) {
    return [...items, ...earlierDays.flatMap(createDayItems)];
  }

  const earlierCount = sumBy(earlierDays, ({ events }) => events.length);
  if (items.length === 0 && earlierCount > 0) {
    items.push({ kind: 'nothingPlanned', key: 'nothingPlanned' });
  }
  return [...items, ...createExpanderItems('earlier', earlierCount)];
}
