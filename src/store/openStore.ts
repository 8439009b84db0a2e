import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';
import PQueue from 'p-queue';
import { persistStore, type Persistor } from 'redux-persist';

import type { KeyValueStorage } from '../platform/storage/keyValueStorage';
import { selectActiveProfileId, selectProfile, selectProfiles } from './accounts/accountSelectors';
import { journalLoaded } from './journal/journalSlice';
import { createJournalCache } from './persistence/journalCache';
import { openSliceStorage } from './persistence/sliceStorage';
import { StorageWriteError } from './persistence/storageFormat';
import { createRootReducer, type PersistSlice, type RootState } from './rootReducer';
import { writeStatusChanged } from './status/statusSlice';

function createStore(persistSlice: PersistSlice) {
  return configureStore({
    reducer: createRootReducer(persistSlice),
    // Both checks traverse the whole journal cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export interface Persistence {
  /** Loads the profile's cache into the store, once. */
  loadJournal(profileId: string): Promise<void>;
  /** Resolves when the persisted slices are stored. Rejects with `StorageWriteError`. */
  saveUserData(): Promise<void>;
  /** Stores the slices and then the cache, and returns whether both succeeded. */
  saveAll(): Promise<boolean>;
  /** Deletes the stored cache of every profile that no longer exists. */
  deleteObsoleteJournals(): Promise<void>;
}

/** Opens the store with the active profile's cache. It rejects, writing nothing, on a failed read. */
export async function openStore(
  storage: KeyValueStorage,
): Promise<{ store: AppStore; persistence: Persistence }> {
  const writeFailures = { slices: false, cache: false };
  const allKeys = await storage.getAllKeys();
  const sliceStorage = await openSliceStorage(storage, allKeys, (hasFailed) =>
    reportWriteStatus('slices', hasFailed),
  );
  const journalCache = createJournalCache(storage, allKeys);
  const cacheQueue = new PQueue({ concurrency: 1 });
  const store = createStore(sliceStorage.persistSlice);
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });

  function reportWriteStatus(target: keyof typeof writeFailures, hasFailed: boolean): void {
    if (writeFailures[target] === hasFailed) return;
    writeFailures[target] = hasFailed;
    const hasWriteFailure = writeFailures.slices || writeFailures.cache;
    store.dispatch(writeStatusChanged({ hasWriteFailure }));
  }

  const loadJournal = memoize(async (profileId: string) => {
    const collections = await journalCache.loadJournal(profileId);
    if (selectProfile(store.getState(), profileId)) {
      store.dispatch(journalLoaded({ profileId, collections }));
    }
  });

  async function saveUserData(): Promise<void> {
    await persistor.flush();
    await sliceStorage.writePendingValues().catch((error: unknown) => {
      throw new StorageWriteError(error);
    });
  }

  async function saveSlicesThenCache(): Promise<void> {
    // The detected changes are stored before their records, so that a stop in between loses none.
    const { journal } = store.getState();
    await saveUserData();
    await journalCache.saveJournals(journal);
  }

  async function saveAll(): Promise<boolean> {
    const isSaved = await cacheQueue.add(saveSlicesThenCache).then(
      () => true,
      () => false,
    );
    reportWriteStatus('cache', !isSaved);
    return isSaved;
  }

  function deleteObsoleteJournals(): Promise<void> {
    return cacheQueue.add(() =>
      journalCache.deleteJournalsExcept(selectProfiles(store.getState()).map(({ id }) => id)),
    );
  }

  const activeProfileId = selectActiveProfileId(store.getState());
  if (activeProfileId !== null) await loadJournal(activeProfileId);

  return { store, persistence: { loadJournal, saveUserData, saveAll, deleteObsoleteJournals } };
}
