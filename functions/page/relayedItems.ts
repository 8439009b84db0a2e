import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Firestore,
  type FirestoreError,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';
import * as z from 'zod/mini';

import { decryptText, type RelayKeyPair } from '../../src/platform/cloud/relayEncryption';
import { showDesktopNotification } from './desktopNotifications';
import type { ReceivedNotification } from './pageState';

/** `firestore.rules` has the same bound. */
const MAX_ITEM_COUNT = 50;

const notificationsSchema = z.array(
  z.object({ title: z.string(), body: z.string(), isSilent: z.boolean() }),
);

interface RelayedItemsOptions {
  firestore: Firestore;
  linkId: string;
  keyPair: RelayKeyPair;
  /** Whether the first snapshot holds items that arrived while the page was closed. */
  hasBacklog: boolean;
  onChange(notifications: ReceivedNotification[]): void;
  onError(error: FirestoreError): void;
}

/** An item that cannot be decrypted is left out, so that it does not hide the others. */
function decryptItem(item: QueryDocumentSnapshot, keyPair: RelayKeyPair): ReceivedNotification[] {
  const { ciphertext, createdAt } = item.data() as { ciphertext: string; createdAt: Timestamp };
  try {
    return notificationsSchema
      .parse(JSON.parse(decryptText(ciphertext, keyPair)))
      .map((notification, index) => ({
        ...notification,
        id: `${item.id}-${index}`,
        receivedAt: createdAt.toMillis(),
      }));
  } catch {
    return [];
  }
}

/** Lists the link's notifications, and shows each new one on the desktop. */
export function subscribeToRelayedItems(options: RelayedItemsOptions): () => void {
  const { firestore, linkId, keyPair, onChange, onError } = options;
  const items = collection(firestore, 'links', linkId, 'relayedItems');
  const notificationsByItemId = new Map<string, ReceivedNotification[]>();
  let isBacklog = options.hasBacklog;

  return onSnapshot(
    query(items, orderBy('createdAt', 'desc'), limit(MAX_ITEM_COUNT)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const newNotifications = docs
        .filter(({ id }) => !notificationsByItemId.has(id))
        .reverse()
        .flatMap((item) => {
          const notifications = decryptItem(item, keyPair);
          notificationsByItemId.set(item.id, notifications);
          return notifications;
        });
      onChange(docs.flatMap(({ id }) => notificationsByItemId.get(id) ?? []));
      if (!isBacklog) newNotifications.forEach(showDesktopNotification);
      isBacklog = false;
    },
    onError,
  );
}
