import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DateString, Timestamp } from '../../domain/model';
import type { BrowserLink } from '../../platform/cloud/cloudBackend';
import { accountSaved, profileRemoved } from '../accounts/accountsSlice';
import { sharedDataDeleted } from '../agenda/ownEventsSlice';

/** What has been notified for a profile, apart from its changes. */
export interface ProfileLog {
  isReloginNotified?: boolean;
  /** The time of the last sync, as of the "not synced" notification. */
  staleSyncAt?: Timestamp | null;
  /** The day of the last handled lucky number. Absent before the first load of the resource. */
  luckyNumberDate?: DateString | null;
}

interface NotificationLogState {
  isPromptAnswered: boolean;
  profileLogs: Record<string, ProfileLog>;
  /** The links as the server last reported them, oldest first. */
  browserLinks: BrowserLink[];
  /** True until the server confirms that it ended every link. */
  isUnlinkPending: boolean;
}

const initialState: NotificationLogState = {
  isPromptAnswered: false,
  profileLogs: {},
  browserLinks: [],
  isUnlinkPending: false,
};

export const notificationLogSlice = createSlice({
  name: 'notificationLog',
  initialState,
  reducers: {
    promptAnswered(state) {
      state.isPromptAnswered = true;
    },
    profileLogsUpdated(
      state,
      { payload }: PayloadAction<{ profileIds: string[]; fields: ProfileLog }>,
    ) {
      for (const profileId of payload.profileIds) {
        state.profileLogs[profileId] = { ...state.profileLogs[profileId], ...payload.fields };
      }
    },
    browserLinksReplaced(state, { payload: links }: PayloadAction<BrowserLink[]>) {
      state.browserLinks = links;
    },
    unlinkAllRequested(state) {
      state.browserLinks = [];
      state.isUnlinkPending = true;
    },
    unlinkAllConfirmed(state) {
      state.isUnlinkPending = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(accountSaved, (state, { payload }) => {
        for (const { id } of payload.profiles) delete state.profileLogs[id]?.isReloginNotified;
      })
      .addCase(profileRemoved, (state, { payload: profileId }) => {
        delete state.profileLogs[profileId];
      })
      .addCase(sharedDataDeleted, (state) => {
        state.browserLinks = [];
        state.isUnlinkPending = false;
      });
  },
});

export const {
  promptAnswered,
  profileLogsUpdated,
  browserLinksReplaced,
  unlinkAllRequested,
  unlinkAllConfirmed,
} = notificationLogSlice.actions;
