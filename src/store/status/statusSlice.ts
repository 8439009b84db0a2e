import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The state of the phone itself. It is not persisted. */
export const statusSlice = createSlice({
  name: 'status',
  initialState: { isOnline: true, hasWriteFailure: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    writeStatusChanged(state, { payload }: PayloadAction<{ hasWriteFailure: boolean }>) {
      state.hasWriteFailure = payload.hasWriteFailure;
    },
  },
});

export const { connectivityChanged, writeStatusChanged } = statusSlice.actions;
