import Bowser from 'bowser';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import type { BrowserLink } from '../../src/platform/cloud/cloudBackend';
import { createRefusalError } from './callable';
import {
  database,
  deleteMatches,
  getFutureTimestamp,
  isUnexpired,
  linkAttempts,
  linkCodes,
  links,
} from './database';
import { ATTEMPT_WINDOW_MS, CODE_LIFETIME_MS, TEMPORARY_LINK_LIFETIME_MS } from './lifetimes';

/** Without 0, 1, I, L and O, which are easy to misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const MAX_FAILURE_COUNT = 5;
const MAX_BROWSER_NAME_LENGTH = 60;

export const MAX_LINK_COUNT = 5;

function getBrowserName(userAgent: string | undefined): string | null {
  if (!userAgent) return null;
  const { browser, os } = Bowser.parse(userAgent);
  const name = [browser.name, os.name].filter(Boolean).join(', ');
  return name.slice(0, MAX_BROWSER_NAME_LENGTH) || null;
}

export async function deleteLinkCodes(browserUid: string): Promise<void> {
  await deleteMatches(linkCodes.where('browserUid', '==', browserUid));
}

/** Replaces the browser's earlier code. */
export async function issueLinkCode(
  browserUid: string,
  publicKey: string,
  userAgent: string | undefined,
): Promise<string> {
  await deleteLinkCodes(browserUid);
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  await linkCodes.doc(code).create({
    browserUid,
    browserName: getBrowserName(userAgent),
    publicKey,
    expiresAt: getFutureTimestamp(CODE_LIFETIME_MS),
  });
  return code;
}

export async function redeemLinkCode(phoneUid: string, typedCode: string): Promise<BrowserLink> {
  const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
  const attemptsReference = linkAttempts.doc(phoneUid);

  const link = await database.runTransaction(async (transaction) => {
    const storedAttempts = (await transaction.get(attemptsReference)).data();
    const attempts =
      storedAttempts && isUnexpired(storedAttempts)
        ? storedAttempts
        : { failureCount: 0, expiresAt: getFutureTimestamp(ATTEMPT_WINDOW_MS) };
    if (attempts.failureCount >= MAX_FAILURE_COUNT) {
      throw createRefusalError(
        'tooManyAttempts',
        `The user sent ${MAX_FAILURE_COUNT} invalid codes`,
      );
    }

    const { docs } = await transaction.get(links.where('phoneUid', '==', phoneUid));
    if (docs.filter((document) => isUnexpired(document.data())).length >= MAX_LINK_COUNT) {
      throw createRefusalError('tooManyLinks', `The user already has ${MAX_LINK_COUNT} links`);
    }

    const linkCode = CODE_PATTERN.test(code) && (await transaction.get(linkCodes.doc(code))).data();
    if (!linkCode || !isUnexpired(linkCode)) {
      // Throwing here would roll the count back.
      transaction.set(attemptsReference, { ...attempts, failureCount: attempts.failureCount + 1 });
      return null;
    }

    const { browserUid, browserName, publicKey } = linkCode;
    const linkedAt = Timestamp.now();
    const expiresAt = getFutureTimestamp(TEMPORARY_LINK_LIFETIME_MS);
    transaction.delete(linkCodes.doc(code));
    transaction.set(links.doc(browserUid), {
      phoneUid,
      browserName,
      publicKey,
      linkedAt,
      expiresAt,
    });
    return { id: browserUid, browserName, linkedAt: linkedAt.toMillis(), isOwnComputer: false };
  });

  if (!link) {
    throw createRefusalError('invalidCode', 'The code is unknown, expired or already used');
  }
  return link;
}
