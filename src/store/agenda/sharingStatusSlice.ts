import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Not persisted, so that each start tries to sign in again. */
export const sharingStatusSlice = createSlice({
  name: 'sharingStatus',
  initialState: { isSignInRefused: false },
  reducers: {
    cloudSignInSettled(state, { payload }: PayloadAction<{ isRefused: boolean }>) {
      state.isSignInRefused = payload.isRefused;
    },
  },
});

export const { cloudSignInSettled } = sharingStatusSlice.actions;
