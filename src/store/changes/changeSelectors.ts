import { createSelector } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';

import type { ChangeKind } from '../../domain/model';
import type { RootState } from '../rootReducer';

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
