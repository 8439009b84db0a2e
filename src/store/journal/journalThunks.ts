import { getToday } from '../../domain/schoolTime';
import type { CollectionName, CollectionRecords } from '../../domain/sync/collections';
import { detectChanges, getChangeKind } from '../../domain/sync/detectChanges';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import { changesDetected, changesSeen } from '../changes/changesSlice';
import type { AppThunk } from '../openStore';
import { selectCollection, selectIsJournalLoaded } from './journalSelectors';
import { collectionsReplaced } from './journalSlice';

interface MergeOptions<Item> {
  /** Accepts the stored records to delete when `records` omits them. By default, none. */
  isRemovable?: (storedRecord: Item) => boolean;
  /** Accepts the new and changed records to report to the user. By default, none. */
  isReportable?: (record: Item) => boolean;
}

/** The one way to change a profile's cache. It ignores a profile that has been removed. */
export function mergeCollection<Name extends CollectionName>(
  profileId: string,
  name: Name,
  records: readonly CollectionRecords[Name][],
  { isRemovable = () => false, isReportable }: MergeOptions<CollectionRecords[Name]> = {},
): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsJournalLoaded(getState(), profileId)) return;
    const storedRecords: readonly CollectionRecords[Name][] = selectCollection(
      getState(),
      profileId,
      name,
    );
    const merge = mergeRecords(name, storedRecords, records, isRemovable);
    if (merge.records === storedRecords) return;
    dispatch(collectionsReplaced({ profileId, collections: { [name]: merge.records } }));

    const kind = getChangeKind(name);
    if (kind === null) return;
    if (merge.removedIds.length > 0) {
      dispatch(changesSeen({ profileId, kind, recordIds: merge.removedIds }));
    }
    const updates = merge.updates.filter(({ record }) => isReportable?.(record));
    const changes = detectChanges(name, updates, { today: getToday(), storedRecords });
    if (changes.length > 0) dispatch(changesDetected(profileId, changes));
  };
}
