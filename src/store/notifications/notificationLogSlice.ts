import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateString, Timestamp } from '../../domain/model';
import type { BrowserLink } from '../../platform/cloud/cloudBackend';
import { profileRemoved } from '../accounts/accountsSlice';
import { sharedDataDeleted } from '../agenda/ownEventsSlice';

export interface ProfileNotificationLog {
  /** The `lastSyncAt` that the "not synced" notification was sent for. */
  staleSyncAt?: Timestamp;
  /** The day of the latest lucky number that was notified. */
  luckyNumberDate?: DateString;
}

export interface NotificationLogState {
  isPromptAnswered: boolean;
  /** The accounts that need a login and have been notified. */
  reloginAccountIds: string[];
  profiles: Record<string, ProfileNotificationLog>;
  /** The links as the server last reported them, oldest first. */
  browserLinks: BrowserLink[];
}

const initialState: NotificationLogState = {
  isPromptAnswered: false,
  reloginAccountIds: [],
  profiles: {},
  browserLinks: [],
};

export const notificationLogSlice = createSlice({
  name: 'notificationLog',
  initialState,
  reducers: {
    promptAnswered(state) {
      state.isPromptAnswered = true;
    },
    reloginNotified(state, { payload: accountId }: PayloadAction<string>) {
      state.reloginAccountIds.push(accountId);
    },
    profilesNotified(
      state,
      { payload }: PayloadAction<{ profileIds: string[]; entry: ProfileNotificationLog }>,
    ) {
      for (const profileId of payload.profileIds) {
        state.profiles[profileId] = { ...state.profiles[profileId], ...payload.entry };
      }
    },
    browserLinksReplaced(state, { payload: links }: PayloadAction<BrowserLink[]>) {
      state.browserLinks = links;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(profileRemoved, (state, { payload: profileId }) => {
        delete state.profiles[profileId];
      })
      .addCase(sharedDataDeleted, (state) => {
        state.browserLinks = [];
      });
  },
});

export const { promptAnswered, reloginNotified, profilesNotified, browserLinksReplaced } =
  notificationLogSlice.actions;
