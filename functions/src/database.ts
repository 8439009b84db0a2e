import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';

const DELETION_BATCH_SIZE = 400;

/** `linkCodes/{code}`: a browser that waits to be linked. */
interface LinkCode {
  browserUid: string;
  browserName: string | null;
  publicKey: string;
  expiresAt: Timestamp;
}

/** `linkAttempts/{phoneUid}`: the wrong codes that a phone sent in the current window. */
interface LinkAttempts {
  failureCount: number;
  expiresAt: Timestamp;
}

/** `links/{browserUid}`. */
interface Link {
  phoneUid: string;
  browserName: string | null;
  publicKey: string;
  linkedAt: Timestamp;
  /** Null for the user's own computer. */
  expiresAt: Timestamp | null;
}

export const database = getFirestore(initializeApp());

export const linkCodes = database.collection('linkCodes') as CollectionReference<LinkCode>;
export const linkAttempts = database.collection(
  'linkAttempts',
) as CollectionReference<LinkAttempts>;
export const links = database.collection('links') as CollectionReference<Link>;
export const allEvents = database.collectionGroup('events');
export const allRelayedItems = database.collectionGroup('relayedItems');

export function getRelayedItems(linkId: string): CollectionReference {
  return links.doc(linkId).collection('relayedItems');
}

export function getFutureTimestamp(durationMs: number): Timestamp {
  return Timestamp.fromMillis(Date.now() + durationMs);
}

export function isUnexpired(data: { expiresAt: Timestamp | null }): boolean {
  return data.expiresAt === null || data.expiresAt.toMillis() > Date.now();
}

/** Deletes every document that `query` matches, and returns their count. */
export async function deleteMatches(query: Query): Promise<number> {
  let deletedCount = 0;
  for (;;) {
    const { docs } = await query.limit(DELETION_BATCH_SIZE).get();
    if (docs.length === 0) return deletedCount;
    const batch = database.batch();
    docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
    deletedCount += docs.length;
  }
}
