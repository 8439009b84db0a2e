import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, JournalErrorKind, Profile, Timestamp } from '../../domain/model';
import { MAX_CONSECUTIVE_FAILURES } from '../../domain/sync/failures';

export interface AccountsState {
  accounts: Account[];
  profiles: Profile[];
  activeProfileId: string | null;
}

const initialState: AccountsState = { accounts: [], profiles: [], activeProfileId: null };

function findById<Item extends { id: string }>(items: Item[], id: string): Item | undefined {
  return items.find((item) => item.id === id);
}

function upsertById<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) items.push(item);
  else items[index] = item;
}

function removeAccountsWithoutProfiles(state: AccountsState): void {
  state.accounts = state.accounts.filter((account) =>
    state.profiles.some((profile) => profile.accountId === account.id),
  );
}

function updateErrorStatus(state: AccountsState, accountId: string): void {
  const account = findById(state.accounts, accountId);
  if (!account || account.status === 'needsRelogin') return;
  const isFailing = state.profiles.some(
    (profile) =>
      profile.accountId === accountId &&
      profile.consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES,
  );
  account.status = isFailing ? 'error' : 'active';
}

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    accountSaved(
      state: AccountsState,
      { payload }: PayloadAction<{ account: Account; profiles: Profile[] }>,
    ) {
      upsertById(state.accounts, payload.account);
      payload.profiles.forEach((profile) => upsertById(state.profiles, profile));
      removeAccountsWithoutProfiles(state);
      state.activeProfileId ??= payload.profiles[0]?.id ?? null;
    },
    loginRefused(state: AccountsState, { payload: accountId }: PayloadAction<string>) {
      const account = findById(state.accounts, accountId);
      if (account) account.status = 'needsRelogin';
    },
    profileActivated(state: AccountsState, { payload: profileId }: PayloadAction<string>) {
      if (findById(state.profiles, profileId)) state.activeProfileId = profileId;
    },
    profileUpdated(
      state: AccountsState,
      { payload }: PayloadAction<{ profileId: string; fields: Partial<Profile> }>,
    ) {
      const profile = findById(state.profiles, payload.profileId);
      if (profile) Object.assign(profile, payload.fields);
    },
    /** Every slice with data per profile handles this action too. */
    profileRemoved(state: AccountsState, { payload: profileId }: PayloadAction<string>) {
      state.profiles = state.profiles.filter(({ id }) => id !== profileId);
      removeAccountsWithoutProfiles(state);
      if (state.activeProfileId === profileId) {
        state.activeProfileId = state.profiles[0]?.id ?? null;
      }
    },
    syncSucceeded(
      state: AccountsState,
      { payload }: PayloadAction<{ profileId: string; finishedAt: Timestamp }>,
    ) {
      const profile = findById(state.profiles, payload.profileId);
      if (!profile) return;
      profile.lastSyncAt = payload.finishedAt;
      profile.consecutiveFailureCount = 0;
      profile.lastFailureKind = null;
      updateErrorStatus(state, profile.accountId);
    },
    syncFailed(
      state: AccountsState,
      { payload }: PayloadAction<{ profileId: string; failureKind: JournalErrorKind }>,
    ) {
      const profile = findById(state.profiles, payload.profileId);
      if (!profile) return;
      profile.consecutiveFailureCount += 1;
      profile.lastFailureKind = payload.failureKind;
      updateErrorStatus(state, profile.accountId);
    },
  },
});

export const {
  accountSaved,
  loginRefused,
  profileActivated,
  profileUpdated,
  profileRemoved,
  syncSucceeded,
  syncFailed,
} = accountsSlice.actions;
