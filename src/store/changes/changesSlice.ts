import { createSlice, nanoid, original, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';

import type { Change, ChangeKind, DetectedChange, Timestamp } from '../../domain/model';
import { profileRemoved } from '../accounts/accountsSlice';

export const CHANGE_RETENTION_MS = 30 * millisecondsInDay;

/** Keeps the stored value far below 1 MB. */
const MAX_CHANGE_COUNT = 800;

interface ChangesState {
  /** Oldest first. */
  items: Change[];
}

interface SeenChanges {
  profileId: string;
  /** Omitted, it means every kind. */
  kind?: ChangeKind;
  /** Omitted, it means every record. */
  recordIds?: readonly string[];
}

const initialState: ChangesState = { items: [] };

export function getRecordKey({ profileId, summary, recordId }: Change): string {
  return `${profileId} ${summary.kind} ${recordId}`;
}

export const changesSlice = createSlice({
  name: 'changes',
  initialState,
  reducers: {
    changesDetected: {
      prepare: (profileId: string, changes: DetectedChange[]) => ({
        payload: {
          now: Date.now(),
          changes: changes.map((change) => ({ ...change, id: nanoid(), profileId })),
        },
      }),
      reducer(
        state,
        {
          payload,
        }: PayloadAction<{
          now: number;
          changes: Omit<Change, 'detectedAt' | 'isSeen' | 'isNotified'>[];
        }>,
      ) {
        const items = original(state.items) ?? [];
        // If the app stops before the cache is saved, the next sync detects the same change again.
        const latestSummaries = new Map(items.map((item) => [getRecordKey(item), item.summary]));
        const newItems = payload.changes
          .map((change) => ({
            ...change,
            detectedAt: payload.now,
            isSeen: false,
            isNotified: false,
          }))
          .filter((item) => !isEqual(latestSummaries.get(getRecordKey(item)), item.summary));
        const retainedItems = items.filter(
          (item) => !item.isSeen || payload.now - item.detectedAt < CHANGE_RETENTION_MS,
        );
        state.items = [...retainedItems, ...newItems].slice(-MAX_CHANGE_COUNT);
      },
    },
    changesSeen(state, { payload }: PayloadAction<SeenChanges>) {
      const recordIds = payload.recordIds && new Set(payload.recordIds);
      for (const item of state.items) {
        const isMatch =
          item.profileId === payload.profileId &&
          (!payload.kind || item.summary.kind === payload.kind) &&
          (!recordIds || recordIds.has(item.recordId));
        if (isMatch) item.isSeen = true;
      }
    },
    eventChangesRemoved(
      state,
      { payload }: PayloadAction<{ profileId: string; eventIds: string[] }>,
    ) {
      const eventIds = new Set(payload.eventIds);
      const isRemoved = ({ profileId, summary, recordId }: Change) =>
        profileId === payload.profileId && summary.kind === 'event' && eventIds.has(recordId);
      if (state.items.some(isRemoved)) state.items = state.items.filter((item) => !isRemoved(item));
    },
    /** Marks the changes of every profile that were detected until the given time. */
    allChangesSeen(state, { payload: seenAt }: PayloadAction<Timestamp>) {
      for (const item of state.items) {
        if (item.detectedAt <= seenAt) item.isSeen = true;
      }
    },
    notifiedFlagsSet(
      state,
      { payload }: PayloadAction<{ changeIds: string[]; isNotified: boolean }>,
    ) {
      const changeIds = new Set(payload.changeIds);
      for (const item of state.items) {
        if (changeIds.has(item.id)) item.isNotified = payload.isNotified;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      state.items = state.items.filter((item) => item.profileId !== profileId);
    });
  },
});

export const {
  changesDetected,
  changesSeen,
  eventChangesRemoved,
  allChangesSeen,
  notifiedFlagsSet,
} = changesSlice.actions;
