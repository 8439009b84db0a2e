import * as z from 'zod/mini';

import type { RelayKeyPair } from '../../src/platform/cloud/relayEncryption';

// Only the user's own computer stores its key. Elsewhere the key stays in memory, since "Reopen
// closed tab" would give the next person at the computer even sessionStorage back.
const STORAGE_KEY = 'kajet.keyPair';

const keyPairSchema = z.object({ publicKey: z.string(), secretKey: z.string() });

/** Returns null when no key is stored, or when the browser blocks site data. */
export function loadKeyPair(): RelayKeyPair | null {
  try {
    return keyPairSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'));
  } catch {
    return null;
  }
}

export function saveKeyPair(keyPair: RelayKeyPair): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(keyPair));
}

export function deleteKeyPair(): void {
  localStorage.removeItem(STORAGE_KEY);
}
