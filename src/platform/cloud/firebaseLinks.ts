import { chunk, sortBy } from 'es-toolkit';
import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import { z } from 'zod';

import type { BrowserLink, RelayedNotification } from './cloudBackend';
import { timestampSchema } from './eventDocument';
import type { FirebaseConnection } from './firebaseConnection';
import { encryptText, type GetRandomBytes } from './relayEncryption';

// Together these keep a ciphertext under the size that the relay function accepts.
const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 1000;
const NOTIFICATIONS_PER_ITEM = 20;

const browserLinkSchema = z.object({
  id: z.string(),
  browserName: z.string().nullable(),
  linkedAt: z.number(),
  isOwnComputer: z.boolean(),
});

const linkDocumentSchema = z.object({
  browserName: z.string().nullable(),
  publicKey: z.string(),
  linkedAt: timestampSchema,
  expiresAt: timestampSchema.nullable(),
});

function serializeNotifications(notifications: RelayedNotification[]): string {
  return JSON.stringify(
    notifications.map(({ title, body, isSilent }) => ({
      title: title.slice(0, MAX_TITLE_LENGTH),
      body: body.slice(0, MAX_BODY_LENGTH),
      isSilent,
    })),
  );
}

export function createFirebaseLinks(
  connection: FirebaseConnection,
  getRandomBytes: GetRandomBytes,
) {
  const { getServices, callFunction, runRequest } = connection;

  async function fetchActiveLinks(uid: string) {
    const linkCollection = collection(getServices().liteFirestore, 'links');
    const { docs } = await getDocs(query(linkCollection, where('phoneUid', '==', uid)));
    return docs
      .map((document) => ({ id: document.id, ...linkDocumentSchema.parse(document.data()) }))
      .filter(({ expiresAt }) => expiresAt === null || expiresAt > Date.now());
  }

  async function runCommand(functionName: string, data?: object): Promise<void> {
    await runRequest(() => callFunction(functionName, data));
  }

  return {
    linkBrowser: (code: string): Promise<BrowserLink> =>
      runRequest(async () => browserLinkSchema.parse(await callFunction('linkBrowser', { code }))),

    async listBrowserLinks(): Promise<BrowserLink[]> {
      const links = await runRequest(fetchActiveLinks);
      return sortBy(links, ['linkedAt']).map(({ id, browserName, linkedAt, expiresAt }) => ({
        id,
        browserName,
        linkedAt,
        isOwnComputer: expiresAt === null,
      }));
    },

    setOwnComputer: (linkId: string, isOwnComputer: boolean) =>
      runCommand('setOwnComputer', { linkId, isOwnComputer }),
    unlinkBrowser: (linkId: string) => runCommand('unlinkBrowser', { linkId }),
    unlinkAllBrowsers: () => runCommand('unlinkAllBrowsers'),

    relayNotifications: (notifications: RelayedNotification[]) =>
      runRequest(async (uid) => {
        const links = await fetchActiveLinks(uid);
        if (links.length === 0) return 0;
        for (const batch of chunk(notifications, NOTIFICATIONS_PER_ITEM)) {
          const text = serializeNotifications(batch);
          const items = links.map(({ id, publicKey }) => ({
            linkId: id,
            ciphertext: encryptText(text, publicKey, getRandomBytes),
          }));
          await callFunction('relayNotifications', { items });
        }
        return links.length;
      }),
  };
}
