import type { Reducer } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import PQueue from 'p-queue';
import { getStoredState, persistReducer, type PersistedState, type Storage } from 'redux-persist';

import type { KeyValueStorage } from '../../platform/storage/keyValueStorage';
import type { PersistSlice } from '../rootReducer';
import { STORAGE_FORMAT_VERSION } from './storageFormat';

const KEY_PREFIX = 'slice:';

interface SliceStorage {
  persistSlice: PersistSlice;
  /** Writes the values that are pending or failed earlier; rejects when that fails. */
  writePendingValues(): Promise<void>;
}

/**
 * Reads every slice before redux-persist starts, and rejects when one is unreadable. By itself,
 * redux-persist would overwrite that slice with its initial state, and would hide a failed write.
 */
export async function openSliceStorage(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  onWriteSettled: (hasFailed: boolean) => void,
): Promise<SliceStorage> {
  const sliceKeys = allKeys.filter((key) => key.startsWith(KEY_PREFIX));
  const latestValues = new Map(await storage.multiGet(sliceKeys));
  const pendingValues = new Map<string, string>();
  const writeQueue = new PQueue({ concurrency: 1 });

  function writePendingValues(): Promise<void> {
    return writeQueue.add(async () => {
      const entries = [...pendingValues];
      if (entries.length === 0) return;
      await storage.multiSet(entries).catch((error: unknown) => {
        onWriteSettled(true);
        throw error;
      });
      onWriteSettled(false);
      for (const [key, value] of entries) {
        if (pendingValues.get(key) === value) pendingValues.delete(key);
      }
    });
  }

  const engine: Storage = {
    getItem: async (key: string) => latestValues.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (latestValues.get(key) === value) return;
      latestValues.set(key, value);
      pendingValues.set(key, value);
      // Lets the other slices of the same flush join this write, which Android makes atomic.
      await Promise.resolve();
      await writePendingValues().catch(noop);
    },
    removeItem: (key: string) => storage.multiRemove([key]),
  };

  const createConfig = (key: string) => ({
    key,
    keyPrefix: KEY_PREFIX,
    storage: engine,
    version: STORAGE_FORMAT_VERSION,
    timeout: 0,
  });

  for (const key of sliceKeys) {
    const state = (await getStoredState(
      createConfig(key.slice(KEY_PREFIX.length)),
    )) as PersistedState;
    const version = state?._persist?.version;
    if (version !== STORAGE_FORMAT_VERSION) {
      throw new Error(`${key} has format version ${version}; expected ${STORAGE_FORMAT_VERSION}`);
    }
  }

  return {
    // The cast hides `_persist`, which only redux-persist reads.
    persistSlice: <State>({ name, reducer }: { name: string; reducer: Reducer<State> }) =>
      persistReducer(createConfig(name), reducer) as unknown as Reducer<State>,
    writePendingValues,
  };
}
