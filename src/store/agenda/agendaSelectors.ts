import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  compareAgendaEvents,
  fromJournalEvent,
  fromOwnEvent,
  fromSharedEvent,
} from '../../domain/events/agendaEvent';
import type { AgendaEvent } from '../../domain/model';
import { selectYearStartDate } from '../accounts/accountSelectors';
import { createCollectionSelector } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';
import {
  selectAllOwnEvents,
  selectEventFlags,
  selectReceivedEvents,
  selectShareQueue,
  selectVisibilityPredicate,
} from './sharingSelectors';

// An unchanged event keeps its object identity, so a done toggle re-renders one row.
const mapJournalEvent = weakMapMemoize(fromJournalEvent);
const mapOwnEvent = weakMapMemoize(fromOwnEvent);
const mapSharedEvent = weakMapMemoize(fromSharedEvent);

const selectJournalEvents = createSelector(
  [createCollectionSelector('tests'), createCollectionSelector('homework'), selectYearStartDate],
  (tests, homework, startDate) => [...tests, ...homework].filter(({ date }) => date >= startDate),
);

/** This school year's journal events, the own events and the visible shared ones, by date. */
export const selectAgendaEvents: (state: RootState, profileId: string) => AgendaEvent[] =
  createSelector(
    [
      selectJournalEvents,
      selectAllOwnEvents,
      selectShareQueue,
      selectReceivedEvents,
      selectVisibilityPredicate,
      (state: RootState, profileId: string) => selectEventFlags(state, profileId).doneEventIds,
      (_state: RootState, profileId: string) => profileId,
    ],
    (journalEvents, ownEvents, shareQueue, receivedEvents, isVisible, doneEventIds, profileId) => {
      const doneIds = new Set(doneEventIds);
      const queuedIds = new Set(shareQueue.map(({ eventId }) => eventId));
      return [
        ...journalEvents.map((event) => mapJournalEvent(event, doneIds.has(event.id))),
        ...ownEvents
          .filter((event) => event.profileId === profileId)
          .map((event) => mapOwnEvent(event, doneIds.has(event.id), queuedIds.has(event.id))),
        ...receivedEvents
          .filter(isVisible)
          .map((event) => mapSharedEvent(event, doneIds.has(event.id))),
      ].sort(compareAgendaEvents);
    },
  );

export function selectAgendaEvent(
  state: RootState,
  profileId: string,
  eventId: string,
): AgendaEvent | undefined {
  return selectAgendaEvents(state, profileId).find(({ id }) => id === eventId);
}
