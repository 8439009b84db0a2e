import { createSelector } from '@reduxjs/toolkit';

import { selectYearStartDate } from '../accounts/accountSelectors';
import { createCollectionSelector } from '../journal/journalSelectors';

/** This school year's comments, newest first. */
export const selectNotes = createSelector(
  [createCollectionSelector('notes'), selectYearStartDate],
  (notes, startDate) => notes.filter(({ date }) => date >= startDate).reverse(),
);

/** Newest first. One that was published in the holidays is included if it lasts into this year. */
export const selectAnnouncements = createSelector(
  [createCollectionSelector('announcements'), selectYearStartDate],
  (announcements, startDate) =>
    announcements.filter(({ date, endDate }) => (endDate ?? date) >= startDate).reverse(),
);
