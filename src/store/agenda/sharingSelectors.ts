import { createSelector } from '@reduxjs/toolkit';

import type { OwnEvent, SharedEvent } from '../../domain/model';
import { selectProfile } from '../accounts/accountSelectors';
import { createCollectionSelector } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';
import { DEFAULT_EVENT_FLAGS, type EventFlags } from './eventFlagsSlice';

/** The own events of every profile. */
export const selectAllOwnEvents = (state: RootState) => state.ownEvents.events;

export const selectShareQueue = (state: RootState) => state.ownEvents.shareQueue;

export const selectIsSignInRefused = (state: RootState) => state.sharingStatus.isSignInRefused;

export function selectOwnEvent(state: RootState, eventId: string): OwnEvent | undefined {
  return selectAllOwnEvents(state).find(({ id }) => id === eventId);
}

export function selectEventFlags(state: RootState, profileId: string): EventFlags {
  return state.eventFlags.flagsByProfileId[profileId] ?? DEFAULT_EVENT_FLAGS;
}

/** The class that the profile shares with; null while it is unknown and after the enrolment. */
export function selectSharingClassKey(state: RootState, profileId: string): string | null {
  const profile = selectProfile(state, profileId);
  return profile?.isEnrolled ? profile.classKey : null;
}

/** What the class shared, hidden or not, without the copies of the profile's own events. */
export const selectReceivedEvents = createSelector(
  [
    createCollectionSelector('sharedEvents'),
    (state: RootState, profileId: string) => selectProfile(state, profileId)?.classKey,
    selectAllOwnEvents,
    selectShareQueue,
    (_state: RootState, profileId: string) => profileId,
  ],
  (sharedEvents, classKey, ownEvents, shareQueue, profileId) => {
    const excludedIds = new Set([
      ...ownEvents.filter((event) => event.profileId === profileId).map(({ id }) => id),
      ...shareQueue.filter(({ kind }) => kind === 'delete').map(({ eventId }) => eventId),
    ]);
    return sharedEvents.filter(
      (event) => event.classKey === classKey && !excludedIds.has(event.id),
    );
  },
);

const selectHiddenEventIds = (state: RootState, profileId: string) =>
  selectEventFlags(state, profileId).hiddenEventIds;

const selectHiddenAuthors = (state: RootState, profileId: string) =>
  selectEventFlags(state, profileId).hiddenAuthors;

export const selectAreClassSharesHidden = (state: RootState, profileId: string) =>
  selectEventFlags(state, profileId).areClassSharesHidden;

/** Returns a predicate that accepts the shared events which the profile has not hidden. */
export const selectVisibilityPredicate = createSelector(
  [selectHiddenEventIds, selectHiddenAuthors, selectAreClassSharesHidden],
  (hiddenEventIds, hiddenAuthors, areClassSharesHidden) => {
    const eventIds = new Set(hiddenEventIds);
    const authorUids = new Set(hiddenAuthors.map(({ uid }) => uid));
    return ({ id, authorUid }: SharedEvent) =>
      !areClassSharesHidden && !eventIds.has(id) && !authorUids.has(authorUid);
  },
);

/** The events that the profile hid one by one. */
export const selectHiddenEvents = createSelector(
  [selectReceivedEvents, selectHiddenEventIds],
  (events, hiddenEventIds) => events.filter(({ id }) => hiddenEventIds.includes(id)),
);

export function selectHiddenItemCount(state: RootState, profileId: string): number {
  return selectHiddenEvents(state, profileId).length + selectHiddenAuthors(state, profileId).length;
}
