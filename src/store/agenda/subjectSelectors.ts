import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';

import { comparePolishText } from '../../domain/text';
import { selectYearStartDate } from '../accounts/accountSelectors';
import { createCollectionSelector } from '../journal/journalSelectors';

/** This school year's subjects. Grades name them too, for a school that publishes no timetable. */
export const selectSubjectNames = createSelector(
  [createCollectionSelector('lessons'), createCollectionSelector('grades'), selectYearStartDate],
  (lessons, grades, startDate) => {
    const records = [...lessons, ...grades.filter(({ kind }) => kind === 'normal')];
    const names = records.filter(({ date }) => date >= startDate).map(({ subject }) => subject);
    return uniq(names).sort(comparePolishText);
  },
);
