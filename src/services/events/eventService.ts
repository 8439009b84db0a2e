import type { UnknownAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import { getEventContent } from '../../domain/events/agendaEvent';
import type { EventContent, EventShare, OwnEvent } from '../../domain/model';
import { selectProfile } from '../../store/accounts/accountSelectors';
import {
  authorHiddenChanged,
  classSharesHiddenChanged,
  eventHiddenChanged,
  eventsDoneChanged,
  type HiddenAuthor,
} from '../../store/agenda/eventFlagsSlice';
import {
  ownEventDeleted,
  ownEventReverted,
  ownEventSaved,
} from '../../store/agenda/ownEventsSlice';
import {
  selectOwnEvent,
  selectReceivedEvents,
  selectVisibilityPredicate,
} from '../../store/agenda/sharingSelectors';
import { eventChangesRemoved } from '../../store/changes/changesSlice';
import type { ServiceContext } from '../serviceContext';
import type { SharingService } from '../sharing/sharingService';
import { assertWithinEventLimit } from './eventLimit';

export interface EventInput extends EventContent {
  /** Saving the same id again replaces the event. */
  id: string;
  profileId: string;
  /** Null keeps the event private, or unshares it. A shared event keeps its first `share`. */
  share: EventShare | null;
}

/** Every method resolves once the change is stored, and rejects with `StorageWriteError`. */
export function createEventService(
  { store, persistence }: ServiceContext,
  sharing: SharingService,
) {
  /** A change that cannot be stored is undone, so that it is never published. */
  async function changeOwnEvent(eventId: string, action: UnknownAction): Promise<void> {
    const previousState = store.getState().ownEvents;
    store.dispatch(action);
    try {
      await persistence.saveUserData();
    } catch (error) {
      store.dispatch(ownEventReverted({ eventId, previousState }));
      throw error;
    }
    void sharing.sendQueue();
  }

  /** Also rejects with `EventLimitError`. It does not wait for the publication. */
  async function saveEvent(input: EventInput): Promise<void> {
    const state = store.getState();
    if (!selectProfile(state, input.profileId)) return;
    const storedEvent = selectOwnEvent(state, input.id);
    const event: OwnEvent = {
      ...getEventContent(input),
      id: input.id,
      profileId: input.profileId,
      share: input.share && (storedEvent?.share ?? input.share),
      refusedOperation: null,
    };
    if (isEqual(event, storedEvent)) return;
    assertWithinEventLimit(state.ownEvents, event);
    await changeOwnEvent(event.id, ownEventSaved(event));
  }

  function changeFlags(action: UnknownAction): Promise<void> {
    store.dispatch(action);
    return persistence.saveUserData();
  }

  /** A hidden event also leaves the "What's new" list. */
  function changeVisibility(profileId: string, action: UnknownAction): Promise<void> {
    store.dispatch(action);
    const isVisible = selectVisibilityPredicate(store.getState(), profileId);
    const eventIds = selectReceivedEvents(store.getState(), profileId)
      .filter((event) => !isVisible(event))
      .map(({ id }) => id);
    return changeFlags(eventChangesRemoved({ profileId, eventIds }));
  }

  return {
    saveEvent,
    deleteEvent: (eventId: string) => changeOwnEvent(eventId, ownEventDeleted(eventId)),
    setEventsDone: (profileId: string, eventIds: string[], isDone: boolean) =>
      changeFlags(eventsDoneChanged({ profileId, eventIds, isDone })),
    setEventHidden: (profileId: string, eventId: string, isHidden: boolean) =>
      changeVisibility(profileId, eventHiddenChanged({ profileId, eventId, isHidden })),
    setAuthorHidden: (profileId: string, author: HiddenAuthor, isHidden: boolean) =>
      changeVisibility(profileId, authorHiddenChanged({ profileId, author, isHidden })),
    setClassSharesHidden: (profileId: string, isHidden: boolean) =>
      changeVisibility(profileId, classSharesHiddenChanged({ profileId, isHidden })),
  };
}
