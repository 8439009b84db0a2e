import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { difference, union } from 'es-toolkit';

import { profileRemoved } from '../accounts/accountsSlice';

export interface HiddenAuthor {
  uid: string;
  name: string;
}

export interface EventFlags {
  doneEventIds: string[];
  hiddenEventIds: string[];
  hiddenAuthors: HiddenAuthor[];
  areClassSharesHidden: boolean;
}

interface EventFlagsState {
  flagsByProfileId: Record<string, EventFlags>;
}

type ProfileAction<Payload> = PayloadAction<Payload & { profileId: string }>;

export const DEFAULT_EVENT_FLAGS: EventFlags = {
  doneEventIds: [],
  hiddenEventIds: [],
  hiddenAuthors: [],
  areClassSharesHidden: false,
};

const initialState: EventFlagsState = { flagsByProfileId: {} };

function getOrCreateFlags(state: EventFlagsState, profileId: string): EventFlags {
  return (state.flagsByProfileId[profileId] ??= { ...DEFAULT_EVENT_FLAGS });
}

export const eventFlagsSlice = createSlice({
  name: 'eventFlags',
  initialState,
  reducers: {
    eventsDoneChanged(state, { payload }: ProfileAction<{ eventIds: string[]; isDone: boolean }>) {
      const flags = getOrCreateFlags(state, payload.profileId);
      const combineIds = payload.isDone ? union : difference;
      flags.doneEventIds = combineIds(flags.doneEventIds, payload.eventIds);
    },
    eventHiddenChanged(state, { payload }: ProfileAction<{ eventId: string; isHidden: boolean }>) {
      const flags = getOrCreateFlags(state, payload.profileId);
      const combineIds = payload.isHidden ? union : difference;
      flags.hiddenEventIds = combineIds(flags.hiddenEventIds, [payload.eventId]);
    },
    authorHiddenChanged(
      state,
      { payload }: ProfileAction<{ author: HiddenAuthor; isHidden: boolean }>,
    ) {
      const flags = getOrCreateFlags(state, payload.profileId);
      const otherAuthors = flags.hiddenAuthors.filter(({ uid }) => uid !== payload.author.uid);
      flags.hiddenAuthors = payload.isHidden ? [...otherAuthors, payload.author] : otherAuthors;
    },
    classSharesHiddenChanged(state, { payload }: ProfileAction<{ isHidden: boolean }>) {
      getOrCreateFlags(state, payload.profileId).areClassSharesHidden = payload.isHidden;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      delete state.flagsByProfileId[profileId];
    });
  },
});

export const {
  eventsDoneChanged,
  eventHiddenChanged,
  authorHiddenChanged,
  classSharesHiddenChanged,
} = eventFlagsSlice.actions;
