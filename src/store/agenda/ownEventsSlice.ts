import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OwnEvent, ShareOperationKind } from '../../domain/model';
import { profileRemoved } from '../accounts/accountsSlice';

/** A publication reads the event when it is sent, so it always carries the latest content. */
export interface ShareOperation {
  /** Tells an operation in flight from the one that replaced it. */
  id: number;
  kind: ShareOperationKind;
  eventId: string;
  classKey: string;
}

/** One slice, so that one write stores an event together with its queued operation. */
export interface OwnEventsState {
  events: OwnEvent[];
  /** Oldest first, with at most one operation per event and class. */
  shareQueue: ShareOperation[];
  lastOperationId: number;
}

const initialState: OwnEventsState = { events: [], shareQueue: [], lastOperationId: 0 };

function findEvent(state: OwnEventsState, eventId: string): OwnEvent | undefined {
  return state.events.find(({ id }) => id === eventId);
}

function enqueueOperation(state: OwnEventsState, operation: Omit<ShareOperation, 'id'>): void {
  state.lastOperationId += 1;
  state.shareQueue = state.shareQueue.filter(
    ({ eventId, classKey }) => eventId !== operation.eventId || classKey !== operation.classKey,
  );
  state.shareQueue.push({ ...operation, id: state.lastOperationId });
}

/** Queues a deletion even if no publication succeeded: one that timed out may have been applied. */
function unshareEvent(state: OwnEventsState, event: OwnEvent): void {
  if (!event.share) return;
  enqueueOperation(state, { kind: 'delete', eventId: event.id, classKey: event.share.classKey });
  event.share = null;
}

function removeOperation(state: OwnEventsState, operationId: number): void {
  state.shareQueue = state.shareQueue.filter(({ id }) => id !== operationId);
}

export const ownEventsSlice = createSlice({
  name: 'ownEvents',
  initialState,
  reducers: {
    ownEventSaved(state, { payload: event }: PayloadAction<OwnEvent>) {
      const storedEvent = findEvent(state, event.id);
      if (storedEvent && !event.share) unshareEvent(state, storedEvent);
      if (storedEvent) Object.assign(storedEvent, event);
      else state.events.push(event);
      if (event.share) {
        const { classKey } = event.share;
        enqueueOperation(state, { kind: 'publish', eventId: event.id, classKey });
      }
    },
    ownEventDeleted(state, { payload: eventId }: PayloadAction<string>) {
      const event = findEvent(state, eventId);
      if (event) unshareEvent(state, event);
      state.events = state.events.filter(({ id }) => id !== eventId);
    },
    /** Returns one event and its operations to what they were in `previousState`. */
    ownEventReverted(
      state,
      { payload }: PayloadAction<{ eventId: string; previousState: OwnEventsState }>,
    ) {
      const { eventId, previousState } = payload;
      state.events = [
        ...state.events.filter(({ id }) => id !== eventId),
        ...previousState.events.filter(({ id }) => id === eventId),
      ];
      state.shareQueue = [
        ...state.shareQueue.filter((operation) => operation.eventId !== eventId),
        ...previousState.shareQueue.filter((operation) => operation.eventId === eventId),
      ].sort((left, right) => left.id - right.id);
    },
    profileEventsUnshared(state, { payload: profileId }: PayloadAction<string>) {
      for (const event of state.events) {
        if (event.profileId === profileId) unshareEvent(state, event);
      }
    },
    shareOperationSucceeded(state, { payload: operation }: PayloadAction<ShareOperation>) {
      removeOperation(state, operation.id);
    },
    shareOperationRefused(state, { payload: operation }: PayloadAction<ShareOperation>) {
      const isCurrent = state.shareQueue.some(({ id }) => id === operation.id);
      removeOperation(state, operation.id);
      const event = findEvent(state, operation.eventId);
      if (!isCurrent || !event) return;
      event.refusedOperation ??= operation.kind;
      // The class may still have an earlier version of an event whose edit was refused.
      if (operation.kind === 'publish') unshareEvent(state, event);
    },
    sharedDataDeleted(state) {
      state.shareQueue = [];
      for (const event of state.events) {
        event.share = null;
        event.refusedOperation = null;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      state.events = state.events.filter((event) => event.profileId !== profileId);
      state.shareQueue = state.shareQueue.filter(
        ({ kind, eventId }) => kind === 'delete' || findEvent(state, eventId),
      );
    });
  },
});

export const {
  ownEventSaved,
  ownEventDeleted,
  ownEventReverted,
  profileEventsUnshared,
  shareOperationSucceeded,
  shareOperationRefused,
  sharedDataDeleted,
} = ownEventsSlice.actions;
