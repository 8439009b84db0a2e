import { createSelector } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';

import { comparePolishText } from '../../domain/text';
import { selectSchoolYear } from '../accounts/accountSelectors';
import { selectCollection } from '../journal/journalSelectors';
import type { RootState } from '../rootReducer';

/** This school year's subjects. Grades name them too, for a school that publishes no timetable. */
export const selectSubjectNames = createSelector(
  [
    (state: RootState, profileId: string) => selectCollection(state, profileId, 'lessons'),
    (state: RootState, profileId: string) => selectCollection(state, profileId, 'grades'),
    (state: RootState, profileId: string) => selectSchoolYear(state, profileId)?.startDate ?? '',
  ],
  (lessons, grades, startDate) => {
    const records = [...lessons, ...grades.filter(({ kind }) => kind === 'normal')];
    const names = records.filter(({ date }) => date >= startDate).map(({ subject }) => subject);
    return uniq(names).sort(comparePolishText);
  },
);
