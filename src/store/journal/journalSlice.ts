import type { Reducer } from '@reduxjs/toolkit';
import { createAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';

import type { Collections } from '../../domain/sync/collections';
import { profileRemoved } from '../accounts/accountsSlice';

/** The cache of each profile that has been loaded from storage, by profile id. */
export type JournalState = Record<string, Collections>;

export const journalLoaded = createAction<{ profileId: string; collections: Collections }>(
  'journal/journalLoaded',
);

export const collectionsReplaced = createAction<{
  profileId: string;
  collections: Partial<Collections>;
}>('journal/collectionsReplaced');

/** Not a `createSlice` reducer, because Immer would traverse and freeze thousands of records. */
export const journalReducer: Reducer<JournalState> = (state = {}, action) => {
  if (journalLoaded.match(action)) {
    return { ...state, [action.payload.profileId]: action.payload.collections };
  }
  if (collectionsReplaced.match(action)) {
    const { profileId, collections } = action.payload;
    const storedCollections = state[profileId];
    if (!storedCollections) return state;
    return { ...state, [profileId]: { ...storedCollections, ...collections } };
  }
  return profileRemoved.match(action) ? omit(state, [action.payload]) : state;
};
