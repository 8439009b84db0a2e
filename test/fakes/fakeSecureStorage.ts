import type { SecureStorage } from '../../src/platform/storage/secureStorage';

const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

export interface FakeSecureStorage extends SecureStorage {
  values: Map<string, string>;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
}

function assertValidKey(key: string) {
  if (!KEY_PATTERN.test(key)) throw new Error(`The key "${key}" does not match ${KEY_PATTERN}`);
}

export function createFakeSecureStorage(
  initialEntries: Iterable<[string, string]> = [],
): FakeSecureStorage {
  function assertWritable(key: string) {
    assertValidKey(key);
    if (storage.shouldFailWrites) throw new Error('The secure storage write failed');
  }

  const storage: FakeSecureStorage = {
    values: new Map(initialEntries),
    shouldFailReads: false,
    shouldFailWrites: false,
    async getItem(key) {
      assertValidKey(key);
      if (storage.shouldFailReads) throw new Error('The secure storage read failed');
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      }
      storage.values.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      storage.values.delete(key);
    },
  };
  return storage;
}
