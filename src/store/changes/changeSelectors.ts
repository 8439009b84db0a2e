import { createSelector } from '@reduxjs/toolkit';
import { memoize, uniqBy } from 'es-toolkit';

import { groupByKey } from '../../domain/collections';
import type { ChangeKind, DateString } from '../../domain/model';
import { toSchoolDate, toTimestamp } from '../../domain/schoolTime';
import type { RootState } from '../rootReducer';
import { CHANGE_RETENTION_MS } from './changesSlice';

/** The changes of every profile, oldest first. */
export const selectChanges = (state: RootState) => state.changes.items;

/** The latest unseen change of each record, newest first. */
export const selectUnseenChanges = createSelector(
  [selectChanges, (_state: RootState, profileId: string) => profileId],
  (changes, profileId) =>
    uniqBy(
      changes.filter((change) => change.profileId === profileId && !change.isSeen).reverse(),
      (change) => `${change.summary.kind} ${change.recordId}`,
    ),
);

/** The ids of the records that carry a "New" mark. */
export const selectUnseenRecordIds = createSelector(
  [selectUnseenChanges, (_state: RootState, _profileId: string, kind: ChangeKind) => kind],
  (changes, kind): ReadonlySet<string> =>
    new Set(changes.filter(({ summary }) => summary.kind === kind).map(({ recordId }) => recordId)),
);

/** The last 30 days of every profile, by the day of detection, newest first. Takes today's date. */
export const selectRecentChangesByDate = createSelector(
  [selectChanges, (_state: RootState, today: DateString) => today],
  (changes, today) => {
    const earliestTime = toTimestamp(today, '00:00') - CHANGE_RETENTION_MS;
    // The zone conversion is slow, and the changes of one merge share their time.
    const getDate = memoize(toSchoolDate);
    return groupByKey(
      changes.filter(({ detectedAt }) => detectedAt >= earliestTime).reverse(),
      ({ detectedAt }) => getDate(detectedAt),
    );
  },
);
