import { FieldValue, type Query } from 'firebase-admin/firestore';

import { createRefusalError } from './callable';
import { deleteMatches, getRelayedItems, getFutureTimestamp, isUnexpired, links } from './database';
import { TEMPORARY_LINK_LIFETIME_MS } from './lifetimes';
import { deleteLinkCodes } from './linkCodes';

async function isActiveLinkOfPhone(phoneUid: string, linkId: string): Promise<boolean> {
  const link = (await links.doc(linkId).get()).data();
  return link?.phoneUid === phoneUid && isUnexpired(link);
}

async function deleteLink(linkId: string): Promise<void> {
  await links.doc(linkId).delete();
  await deleteMatches(getRelayedItems(linkId));
}

/** Deletes the links that `query` matches with their relayed items, and returns the link count. */
export async function deleteLinks(query: Query): Promise<number> {
  const { docs } = await query.get();
  for (const { id } of docs) await deleteLink(id);
  return docs.length;
}

export async function deletePhoneLinks(phoneUid: string): Promise<void> {
  await deleteLinks(links.where('phoneUid', '==', phoneUid));
}

/** `uid` is the link's browser or its phone. For anyone else, the link counts as missing. */
export async function endLink(uid: string, linkId: string): Promise<void> {
  const isBrowser = uid === linkId;
  if (isBrowser) await deleteLinkCodes(uid);
  if (isBrowser || (await isActiveLinkOfPhone(uid, linkId))) await deleteLink(linkId);
}

export async function setLinkLifetime(
  phoneUid: string,
  linkId: string,
  isOwnComputer: boolean,
): Promise<void> {
  if (!(await isActiveLinkOfPhone(phoneUid, linkId))) {
    throw createRefusalError('linkNotFound', `The user has no active link ${linkId}`);
  }
  const expiresAt = isOwnComputer ? null : getFutureTimestamp(TEMPORARY_LINK_LIFETIME_MS);
  await links.doc(linkId).update({ expiresAt });
}

/** Drops the item when the link has ended, which the phone may not know yet. */
export async function storeRelayedItem(
  phoneUid: string,
  { linkId, ciphertext }: { linkId: string; ciphertext: string },
): Promise<void> {
  if (!(await isActiveLinkOfPhone(phoneUid, linkId))) return;
  await getRelayedItems(linkId).add({ ciphertext, createdAt: FieldValue.serverTimestamp() });
}
