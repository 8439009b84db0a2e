import type { CloudBackend, RelayedNotification } from '../../src/platform/cloud/cloudBackend';
import { decryptText } from '../../src/platform/cloud/relayEncryption';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { getRelayedItems } from './adminDatabase';
import { createEmulatorBackend, createWaitingBrowser } from './emulators';

interface ContractServer {
  createBackend(): CloudBackend;
  openBrowser(): Promise<{
    code: string;
    getNotifications(): Promise<RelayedNotification[]>;
    unlink(): Promise<unknown>;
  }>;
}

const fakeServer = createFakeCloudServer();

const inMemoryServer: ContractServer = {
  createBackend: fakeServer.createBackend,
  async openBrowser() {
    const { code, notifications, unlink } = fakeServer.openBrowser();
    return { code, getNotifications: async () => notifications, unlink: async () => unlink() };
  },
};

const emulatorServer: ContractServer = {
  createBackend: createEmulatorBackend,
  async openBrowser() {
    const { uid, code, keyPair, callFunction } = await createWaitingBrowser();
    return {
      code,
      async getNotifications() {
        const { docs } = await getRelayedItems(uid).orderBy('createdAt').get();
        return docs.flatMap((item) => JSON.parse(decryptText(item.get('ciphertext'), keyPair)));
      },
      unlink: () => callFunction('unlinkBrowser', { linkId: uid }),
    };
  },
};

/** The implementations that must behave alike, for `describe.each`. */
export const CONTRACT_SERVERS: [string, ContractServer][] = [
  ['the in-memory fake', inMemoryServer],
  ['the emulators', emulatorServer],
];
