import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, SendAttempt } from '../../domain/messages/draft';
import { profileRemoved } from '../accounts/accountsSlice';

export type DraftAddress = Pick<Draft, 'profileId' | 'key'>;

export function hasAddress(draft: Draft, { profileId, key }: DraftAddress): boolean {
  return draft.profileId === profileId && draft.key === key;
}

/** The drafts of every profile, the last edited first. */
const initialState: { items: Draft[] } = { items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload: draft }: PayloadAction<Draft>) {
      state.items = [draft, ...state.items.filter((item) => !hasAddress(item, draft))];
    },
    draftRemoved(state, { payload: address }: PayloadAction<DraftAddress>) {
      state.items = state.items.filter((item) => !hasAddress(item, address));
    },
    sendAttemptChanged(
      state,
      { payload }: PayloadAction<DraftAddress & { attempt: SendAttempt | null }>,
    ) {
      const draft = state.items.find((item) => hasAddress(item, payload));
      if (draft) draft.unconfirmedAttempt = payload.attempt;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      state.items = state.items.filter((item) => item.profileId !== profileId);
    });
  },
});

export const { draftSaved, draftRemoved, sendAttemptChanged } = draftsSlice.actions;
