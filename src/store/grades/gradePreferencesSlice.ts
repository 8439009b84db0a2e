import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Period } from '../../domain/period';
import { profileRemoved } from '../accounts/accountsSlice';

/** A flag is absent until the user answers the offer to switch it on. */
export interface GradePreferences {
  usesSchoolModifiers?: boolean;
  isUnweighted?: boolean;
  thresholds?: number[];
}

interface GradePreferencesState {
  period: Period;
  byProfileId: Record<string, GradePreferences>;
}

const initialState: GradePreferencesState = { period: 'year', byProfileId: {} };

export const gradePreferencesSlice = createSlice({
  name: 'gradePreferences',
  initialState,
  reducers: {
    gradePeriodSelected(state, { payload: period }: PayloadAction<Period>) {
      state.period = period;
    },
    gradePreferencesChanged(
      state,
      { payload }: PayloadAction<{ profileId: string; preferences: GradePreferences }>,
    ) {
      const { profileId, preferences } = payload;
      state.byProfileId[profileId] = { ...state.byProfileId[profileId], ...preferences };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(profileRemoved, (state, { payload: profileId }) => {
      delete state.byProfileId[profileId];
    });
  },
});

export const { gradePeriodSelected, gradePreferencesChanged } = gradePreferencesSlice.actions;
