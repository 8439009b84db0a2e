import { difference } from 'es-toolkit';

import type { SharedEvent } from '../../domain/model';
import { eventChangesRemoved } from '../changes/changesSlice';
import { selectCollection } from '../journal/journalSelectors';
import { mergeCollection } from '../journal/journalThunks';
import type { AppThunk } from '../openStore';
import type { RootState } from '../rootReducer';
import { selectSharingClassKey, selectVisibilityPredicate } from './sharingSelectors';

const LOAD_MARKER_ID = 'sharedEventsLoad';

const getIds = (events: readonly SharedEvent[]) => events.map(({ id }) => id);

/** The count makes the marker invalid when an unreadable part of the cache has been dropped. */
function createLoadMarker(state: RootState, profileId: string) {
  const eventCount = selectCollection(state, profileId, 'sharedEvents').length;
  return { id: LOAD_MARKER_ID, value: `${selectSharingClassKey(state, profileId)} ${eventCount}` };
}

/** Whether the cache holds a complete snapshot of the profile's current class. */
function selectIsClassLoaded(state: RootState, profileId: string): boolean {
  const marker = selectCollection(state, profileId, 'lookups').find(
    ({ id }) => id === LOAD_MARKER_ID,
  );
  return marker?.value === createLoadMarker(state, profileId).value;
}

function markClassLoaded(profileId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(mergeCollection(profileId, 'lookups', [createLoadMarker(getState(), profileId)]));
}

/** Stores a complete snapshot of the profile's class. `ownUid` is this phone's cloud user. */
export function replaceClassEvents(
  profileId: string,
  events: SharedEvent[],
  ownUid: string,
): AppThunk {
  return (dispatch, getState) => {
    const isClassLoaded = selectIsClassLoaded(getState(), profileId);
    const isVisible = selectVisibilityPredicate(getState(), profileId);
    const storedEvents = selectCollection(getState(), profileId, 'sharedEvents');
    const eventIds = difference(getIds(storedEvents), getIds(events));
    // The topic of an event that its author withdrew must not stay in "What's new".
    if (eventIds.length > 0) dispatch(eventChangesRemoved({ profileId, eventIds }));
    dispatch(
      mergeCollection(profileId, 'sharedEvents', events, {
        isRemovable: () => true,
        isReportable: (event) => isClassLoaded && event.authorUid !== ownUid && isVisible(event),
      }),
    );
    dispatch(markClassLoaded(profileId));
  };
}

/** Drops the copies of events that this phone has deleted, ahead of the next snapshot. */
export function removeClassEvents(isDeleted: (event: SharedEvent) => boolean): AppThunk {
  return (dispatch, getState) => {
    for (const profileId of Object.keys(getState().journal)) {
      const isClassLoaded = selectIsClassLoaded(getState(), profileId);
      dispatch(mergeCollection(profileId, 'sharedEvents', [], { isRemovable: isDeleted }));
      if (isClassLoaded) dispatch(markClassLoaded(profileId));
    }
  };
}
