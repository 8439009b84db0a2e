import type { Cryptography } from '../platform/crypto/cryptography';
import type { SendRequest } from '../platform/network/sendRequest';
import { createHttpClientFactory } from './http/createHttpClientFactory';
import type { JournalAdapter } from './journalAdapter';
import { createLibrusAdapter } from './librus/librusAdapter';
import { createVulcanAdapter } from './vulcan/vulcanAdapter';

/** Returns an adapter for each supported system, in the order of the Add account screen. */
export function createJournalAdapters(
  sendRequest: SendRequest,
  cryptography: Cryptography,
): JournalAdapter[] {
  const createHttpClient = createHttpClientFactory(sendRequest);
  return [
    createLibrusAdapter(createHttpClient),
    createVulcanAdapter(createHttpClient, cryptography),
  ];
}
