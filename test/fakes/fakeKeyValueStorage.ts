import type { KeyValueStorage } from '../../src/platform/storage/keyValueStorage';

/** Android cannot read a row that exceeds its cursor window. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface RecordedWrite {
  key: string;
  byteCount: number;
}

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** One entry per stored key. */
  writes: RecordedWrite[];
  shouldFailReads: boolean;
  getWrittenByteCount(): number;
  /** Rejects every `multiSet` and `multiRemove` after the next `callCount` calls, like a full disk. */
  failWritesAfter(callCount: number): void;
  /** Like `failWritesAfter`, but the later calls never settle, as when the process is killed. */
  stopWritesAfter(callCount: number): void;
  restoreWrites(): void;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createFakeKeyValueStorage(
  initialEntries: Iterable<[string, string]> = [],
): FakeKeyValueStorage {
  let writeFault: { kind: 'fail' | 'stop'; remainingCallCount: number } | null = null;

  function assertReadable() {
    if (storage.shouldFailReads) throw new Error('The storage read failed');
  }

  async function runWrite(applyWrite: () => void): Promise<void> {
    if (writeFault?.remainingCallCount === 0) {
      if (writeFault.kind === 'stop') return new Promise(() => undefined);
      throw new Error('The storage write failed');
    }
    if (writeFault) writeFault.remainingCallCount -= 1;
    applyWrite();
  }

  function readValue(key: string): string | null {
    const value = storage.values.get(key) ?? null;
    if (value !== null && countBytes(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_READABLE_VALUE_BYTES} bytes`);
    }
    return value;
  }

  const storage: FakeKeyValueStorage = {
    values: new Map(initialEntries),
    writes: [],
    shouldFailReads: false,
    getWrittenByteCount: () => storage.writes.reduce((sum, write) => sum + write.byteCount, 0),
    failWritesAfter(callCount) {
      writeFault = { kind: 'fail', remainingCallCount: callCount };
    },
    stopWritesAfter(callCount) {
      writeFault = { kind: 'stop', remainingCallCount: callCount };
    },
    restoreWrites() {
      writeFault = null;
    },
    async getAllKeys() {
      assertReadable();
      return [...storage.values.keys()];
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, readValue(key)]);
    },
    multiSet: (entries) =>
      runWrite(() => {
        for (const [key, value] of entries) {
          storage.values.set(key, value);
          storage.writes.push({ key, byteCount: countBytes(value) });
        }
      }),
    multiRemove: (keys) => runWrite(() => keys.forEach((key) => storage.values.delete(key))),
  };
  return storage;
}
