import { mapValues, noop, uniqBy } from 'es-toolkit';

import { COLLECTION_NAMES, type Collections } from '../../domain/sync/collections';
import type { KeyValueStorage } from '../../platform/storage/keyValueStorage';
import type { JournalState } from '../journal/journalSlice';
import {
  getProfileKeyPrefix,
  JOURNAL_KEY_PREFIX,
  loadCollection,
  saveCollection,
} from './collectionStorage';

/** An interrupted save can leave a record whose date changed in both its old and new partition. */
function removeDuplicateRecords(journal: Collections): Collections {
  return mapValues(journal, (records: readonly { id: string }[]) => {
    const uniqueRecords = uniqBy(records, (record) => record.id);
    return uniqueRecords.length === records.length ? records : uniqueRecords;
  }) as Collections;
}

/** Keeps the stored cache equal to the `journal` slice. `initialKeys` are those at start-up. */
export function createJournalCache(storage: KeyValueStorage, initialKeys: readonly string[]) {
  const savedJournals = new Map<string, Collections>();

  /** Never rejects: an unreadable collection is left out, and the next sync loads it again. */
  async function loadJournal(profileId: string): Promise<Collections> {
    const profileKeys = initialKeys.filter((key) => key.startsWith(getProfileKeyPrefix(profileId)));
    const results = await Promise.all(
      COLLECTION_NAMES.map(async (name) => ({
        name,
        ...(await loadCollection(storage, profileKeys, profileId, name)),
      })),
    );
    const storedJournal = Object.fromEntries(
      results.map(({ name, records }) => [name, records]),
    ) as unknown as Collections;

    const incompleteNames: string[] = results
      .filter(({ isComplete }) => !isComplete)
      .map(({ name }) => name);
    // Without its scopes, a resource's next load counts as its first, which reports no changes.
    const scopes = storedJournal.scopes.filter(
      ({ resource }) => !incompleteNames.includes(resource),
    );
    const corruptKeys = results.flatMap((result) => result.corruptKeys);
    if (corruptKeys.length > 0) {
      await saveCollection(storage, profileId, 'scopes', scopes, storedJournal.scopes)
        .then(() => storage.multiRemove(corruptKeys))
        // The next start finds the same keys and tries again.
        .catch(noop);
    }

    savedJournals.set(profileId, storedJournal);
    return { ...removeDuplicateRecords(storedJournal), scopes };
  }

  async function saveJournal(profileId: string, journal: Collections): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      const savedJournal = savedJournals.get(profileId);
      if (!savedJournal || savedJournal[name] === journal[name]) continue;
      await saveCollection(storage, profileId, name, journal[name], savedJournal[name]);
      savedJournals.set(profileId, { ...savedJournal, [name]: journal[name] });
    }
  }

  async function saveJournals(journals: JournalState): Promise<void> {
    for (const [profileId, journal] of Object.entries(journals)) {
      await saveJournal(profileId, journal);
    }
  }

  async function deleteJournalsExcept(profileIds: string[]): Promise<void> {
    const keptPrefixes = profileIds.map(getProfileKeyPrefix);
    const obsoleteKeys = (await storage.getAllKeys()).filter(
      (key) =>
        key.startsWith(JOURNAL_KEY_PREFIX) &&
        !keptPrefixes.some((prefix) => key.startsWith(prefix)),
    );
    if (obsoleteKeys.length > 0) await storage.multiRemove(obsoleteKeys);
    for (const profileId of [...savedJournals.keys()]) {
      if (!profileIds.includes(profileId)) savedJournals.delete(profileId);
    }
  }

  return { loadJournal, saveJournals, deleteJournalsExcept };
}
