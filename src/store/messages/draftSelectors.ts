import { createSelector } from '@reduxjs/toolkit';

import type { Draft } from '../../domain/messages/draft';
import type { RootState } from '../rootReducer';
import { hasAddress, type DraftAddress } from './draftsSlice';

export const selectAllDrafts = (state: RootState) => state.drafts.items;

/** The last edited draft is first. */
export const selectDrafts = createSelector(
  [selectAllDrafts, (_state: RootState, profileId: string) => profileId],
  (drafts, profileId) => drafts.filter((draft) => draft.profileId === profileId),
);

export function selectDraft(state: RootState, address: DraftAddress): Draft | undefined {
  return selectAllDrafts(state).find((draft) => hasAddress(draft, address));
}
