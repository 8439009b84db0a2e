import { createSelector } from '@reduxjs/toolkit';

import type { AverageOptions } from '../../domain/averages';
import { DEFAULT_GRADE_THRESHOLDS } from '../../domain/grades/forecast';
import { DEFAULT_GRADE_MODIFIERS } from '../../domain/gradeValue';
import type { GradeModifiers } from '../../domain/model';
import { selectProfile } from '../accounts/accountSelectors';
import type { RootState } from '../rootReducer';
import type { GradePreferences } from './gradePreferencesSlice';

const NO_PREFERENCES: GradePreferences = {};

export const selectGradePeriod = (state: RootState) => state.gradePreferences.period;

export function selectGradePreferences(state: RootState, profileId: string): GradePreferences {
  return state.gradePreferences.byProfileId[profileId] ?? NO_PREFERENCES;
}

export function selectGradeThresholds(state: RootState, profileId: string): readonly number[] {
  return selectGradePreferences(state, profileId).thresholds ?? DEFAULT_GRADE_THRESHOLDS;
}

function selectPublishedModifiers(state: RootState, profileId: string): GradeModifiers {
  return selectProfile(state, profileId)?.schoolGradeModifiers ?? DEFAULT_GRADE_MODIFIERS;
}

/** Null unless they differ from the defaults. The inputs are numbers, which a sync leaves equal. */
export const selectSchoolModifiers = createSelector(
  [
    (state: RootState, profileId: string) => selectPublishedModifiers(state, profileId).plus,
    (state: RootState, profileId: string) => selectPublishedModifiers(state, profileId).minus,
  ],
  (plus, minus): GradeModifiers | null =>
    plus === DEFAULT_GRADE_MODIFIERS.plus && minus === DEFAULT_GRADE_MODIFIERS.minus
      ? null
      : { plus, minus },
);

/** Every average of the profile is calculated with these options. */
export const selectAverageOptions = createSelector(
  [
    (state: RootState, profileId: string) =>
      selectGradePreferences(state, profileId).usesSchoolModifiers
        ? selectSchoolModifiers(state, profileId)
        : null,
    (state: RootState, profileId: string) =>
      selectGradePreferences(state, profileId).isUnweighted ?? false,
  ],
  (modifiers, isUnweighted): AverageOptions => ({ modifiers, isUnweighted }),
);
