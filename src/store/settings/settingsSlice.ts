import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Settings } from '../../domain/model';
import { profileRemoved } from '../accounts/accountsSlice';

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  notifyTypes: { grade: true, message: true, event: true, note: true, lesson: true, absence: true },
  nightSilence: true,
  silenceFrom: '22:00',
  silenceTo: '07:00',
  luckyPopup: true,
  luckyPopupOnlyOwnNumber: false,
  bellOffsetSec: 0,
  syncMinutes: 60,
  widgetProfileId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      if (state.widgetProfileId === profileId) state.widgetProfileId = null;
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;
