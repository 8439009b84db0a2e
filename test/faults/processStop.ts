import type { FakeDevice } from '../fakes/fakeDevice';

/**
 * Wraps `device` for a process that is killed just before its write number `writeIndex`. Each key
 * counts as one write, since iOS does not store a batch atomically. From then on, nothing that the
 * process starts has an effect or settles.
 */
export function stopAtWrite(device: FakeDevice, writeIndex: number) {
  const { keyValueStorage, secureStorage, notifications } = device;
  const neverSettled = new Promise<never>(() => undefined);
  let remainingWriteCount = writeIndex;
  let isStopped = false;
  let reportStop: () => void;
  const stopped = new Promise<void>((resolve) => (reportStop = resolve));

  function runWrite(write: () => Promise<void>): Promise<void> {
    if (remainingWriteCount === 0) {
      isStopped = true;
      reportStop();
      return neverSettled;
    }
    remainingWriteCount -= 1;
    return write();
  }

  const stoppingDevice: FakeDevice = {
    ...device,
    sendRequest: (...args) => (isStopped ? neverSettled : device.sendRequest(...args)),
    notifications: {
      ...notifications,
      schedule: (...args) => (isStopped ? neverSettled : notifications.schedule(...args)),
    },
    keyValueStorage: {
      ...keyValueStorage,
      async multiSet(entries) {
        for (const entry of entries) await runWrite(() => keyValueStorage.multiSet([entry]));
      },
      async multiRemove(keys) {
        for (const key of keys) await runWrite(() => keyValueStorage.multiRemove([key]));
      },
    },
    secureStorage: {
      ...secureStorage,
      setItem: (key, value) => runWrite(() => secureStorage.setItem(key, value)),
      removeItem: (key) => runWrite(() => secureStorage.removeItem(key)),
    },
  };

  return { stoppingDevice, stopped, isStopped: () => isStopped };
}
