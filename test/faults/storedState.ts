import type { FakeJournals } from '../../dev/journals/fakeJournals';
import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';

export interface StoredState {
  keyValueEntries: [string, string][];
  secureEntries: [string, string][];
}

export function copyStoredState({ keyValueStorage, secureStorage }: FakeDevice): StoredState {
  return { keyValueEntries: [...keyValueStorage.values], secureEntries: [...secureStorage.values] };
}

/** A new device whose storage holds a copy of `storedState`. Pass it to `openPhone`. */
export function restoreDevice(
  storedState: StoredState,
  journals: FakeJournals,
  cloud: CloudBackend | null = null,
): FakeDevice {
  return {
    ...createFakeDevice({ journals, cloud }),
    keyValueStorage: createFakeKeyValueStorage(storedState.keyValueEntries),
    secureStorage: createFakeSecureStorage(storedState.secureEntries),
  };
}
