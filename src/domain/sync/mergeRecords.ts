import { isEqual } from 'es-toolkit';

import { COLLECTION_ORDERS, type CollectionName, type CollectionRecords } from './collections';

export interface RecordUpdate<Item> {
  record: Item;
  /** Null for a new record. */
  previousRecord: Item | null;
}

interface MergeResult<Item> {
  /** The stored array itself when nothing changed. */
  records: readonly Item[];
  updates: RecordUpdate<Item>[];
  removedIds: string[];
}

function sortRecords<Item>(records: Item[], getSortKey: (record: Item) => string): Item[] {
  return records
    .map((record) => ({ record, sortKey: getSortKey(record) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
    .map(({ record }) => record);
}

/**
 * Upserts `incomingRecords` by id, and removes each stored record that they omit and that
 * `isRemovable` accepts. An unchanged record keeps its object identity.
 */
export function mergeRecords<Name extends CollectionName>(
  name: Name,
  storedRecords: readonly CollectionRecords[Name][],
  incomingRecords: readonly CollectionRecords[Name][],
  isRemovable: (storedRecord: CollectionRecords[Name]) => boolean,
): MergeResult<CollectionRecords[Name]> {
  const unmatchedRecords = new Map(incomingRecords.map((record) => [record.id, record]));
  const records: CollectionRecords[Name][] = [];
  const updates: RecordUpdate<CollectionRecords[Name]>[] = [];
  const removedIds: string[] = [];

  for (const storedRecord of storedRecords) {
    const incomingRecord = unmatchedRecords.get(storedRecord.id);
    unmatchedRecords.delete(storedRecord.id);
    if (incomingRecord && !isEqual(incomingRecord, storedRecord)) {
      records.push(incomingRecord);
      updates.push({ record: incomingRecord, previousRecord: storedRecord });
    } else if (!incomingRecord && isRemovable(storedRecord)) {
      removedIds.push(storedRecord.id);
    } else {
      records.push(storedRecord);
    }
  }
  for (const newRecord of unmatchedRecords.values()) {
    records.push(newRecord);
    updates.push({ record: newRecord, previousRecord: null });
  }

  const isUnchanged = updates.length === 0 && removedIds.length === 0;
  return {
    records: isUnchanged ? storedRecords : sortRecords(records, COLLECTION_ORDERS[name].getSortKey),
    updates,
    removedIds,
  };
}
