import { createSelector } from '@reduxjs/toolkit';

import { selectSchoolYear } from '../accounts/accountSelectors';
import { selectCollection } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

const selectYearStartDate = (state: RootState, profileId: string) =>
  selectSchoolYear(state, profileId)?.startDate ?? '';

/** This school year's comments, newest first. */
export const selectNotes = createSelector(
  [
    (state: RootState, profileId: string) => selectCollection(state, profileId, 'notes'),
    selectYearStartDate,
  ],
  (notes, startDate) => notes.filter(({ date }) => date >= startDate).reverse(),
);

/** Newest first. One that was published in the holidays is included if it lasts into this year. */
export const selectAnnouncements = createSelector(
  [
    (state: RootState, profileId: string) => selectCollection(state, profileId, 'announcements'),
    selectYearStartDate,
  ],
  (announcements, startDate) =>
    announcements.filter(({ date, endDate }) => (endDate ?? date) >= startDate).reverse(),
);
