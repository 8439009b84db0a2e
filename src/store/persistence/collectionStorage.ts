import { attempt, groupBy } from 'es-toolkit';

import {
  COLLECTION_ORDERS,
  type CollectionName,
  type CollectionRecords,
} from '../../domain/sync/collections';
import type { KeyValueStorage } from '../../platform/storage/keyValueStorage';
import { STORAGE_FORMAT_VERSION } from './storageFormat';

export const JOURNAL_KEY_PREFIX = `journal.v${STORAGE_FORMAT_VERSION}:`;

export function getProfileKeyPrefix(profileId: string): string {
  return `${JOURNAL_KEY_PREFIX}${profileId}:`;
}

function getCollectionKeyPrefix(profileId: string, name: CollectionName): string {
  return `${getProfileKeyPrefix(profileId)}${name}:`;
}

interface LoadedCollection<Item> {
  records: Item[];
  /** False when some stored records could not be read. */
  isComplete: boolean;
  /** The keys whose values were read, but are not lists of records. */
  corruptKeys: string[];
}

function isRecordList(value: unknown): value is { id: string }[] {
  return Array.isArray(value) && value.every((record) => typeof record?.id === 'string');
}

export async function loadCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  profileKeys: readonly string[],
  profileId: string,
  name: Name,
): Promise<LoadedCollection<CollectionRecords[Name]>> {
  const keyPrefix = getCollectionKeyPrefix(profileId, name);
  const keys = profileKeys.filter((key) => key.startsWith(keyPrefix)).sort();
  const entries = keys.length === 0 ? [] : await storage.multiGet(keys).catch(() => null);
  if (entries === null) return { records: [], isComplete: false, corruptKeys: [] };

  const partitions: CollectionRecords[Name][][] = [];
  const corruptKeys: string[] = [];
  for (const [key, text] of entries) {
    const [, value] = attempt((): unknown => JSON.parse(text ?? ''));
    if (isRecordList(value)) partitions.push(value as CollectionRecords[Name][]);
    else corruptKeys.push(key);
  }
  return { records: partitions.flat(), isComplete: corruptKeys.length === 0, corruptKeys };
}

function haveSameItems<Item>(items: Item[], otherItems: Item[] | undefined): boolean {
  return (
    items.length === otherItems?.length && items.every((item, index) => item === otherItems[index])
  );
}

/** Writes only the partitions of `records` that differ from those of `savedRecords`. */
export async function saveCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  profileId: string,
  name: Name,
  records: readonly CollectionRecords[Name][],
  savedRecords: readonly CollectionRecords[Name][],
): Promise<void> {
  const { getSortKey, partitionLength } = COLLECTION_ORDERS[name];
  const keyPrefix = getCollectionKeyPrefix(profileId, name);
  const getKey = (record: CollectionRecords[Name]) =>
    keyPrefix + getSortKey(record).slice(0, partitionLength);
  const partitions = groupBy(records, getKey);
  const savedPartitions = groupBy(savedRecords, getKey);

  const changedEntries = Object.entries(partitions)
    .filter(([key, partition]) => !haveSameItems(partition, savedPartitions[key]))
    .map(([key, partition]): [string, string] => [key, JSON.stringify(partition)]);
  const emptiedKeys = Object.keys(savedPartitions).filter((key) => !(key in partitions));

  if (changedEntries.length > 0) await storage.multiSet(changedEntries);
  if (emptiedKeys.length > 0) await storage.multiRemove(emptiedKeys);
}
