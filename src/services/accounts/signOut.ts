import { asyncNoop } from 'es-toolkit';

import type { JournalAdapter, Secrets } from '../../journals/journalAdapter';

/** Ends the session of `secrets`, or unregisters their device key. It stores nothing and never rejects. */
export async function signOut(adapter: JournalAdapter, secrets: Secrets | null): Promise<void> {
  if (secrets === null) return;
  try {
    await adapter.openSession({ secrets, saveSecret: asyncNoop }).signOut();
  } catch {
    // The phone no longer has the secrets, so nothing can use the session or the key.
  }
}
