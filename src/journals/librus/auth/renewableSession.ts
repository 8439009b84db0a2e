import type { SessionStorage } from '../../journalAdapter';
import type { TextResponse } from '../api/responses';

interface RenewableSessionOptions {
  storage: SessionStorage;
  /** Prefixes the name of the secret that holds the time of the last renewal. */
  name: string;
  /** An older session is renewed before a request, which saves the round trip of a refusal. */
  maxAgeMs: number;
  renew: (isFirstRenewal: boolean) => Promise<void>;
}

export interface RenewableSession {
  /**
   * Sends a request that is safe to repeat. It causes at most one renewal, shared with concurrent
   * requests, and returns an expired response when a new session was refused too.
   */
  send(
    sendRequest: () => Promise<TextResponse>,
    isExpired: (response: TextResponse) => boolean,
  ): Promise<TextResponse>;
}

export function createRenewableSession({
  storage,
  name,
  maxAgeMs,
  renew,
}: RenewableSessionOptions): RenewableSession {
  const secretName = `${name}RenewedAt`;
  let renewedAt = Number(storage.secrets[secretName]) || null;
  let latestRenewal = Promise.resolve();
  let isRenewing = false;

  async function performRenewal() {
    isRenewing = true;
    try {
      await renew(renewedAt === null);
      renewedAt = Date.now();
      await storage.saveSecret(secretName, String(renewedAt));
    } finally {
      isRenewing = false;
    }
  }

  function startOrJoinRenewal() {
    if (!isRenewing) latestRenewal = performRenewal();
    return latestRenewal;
  }

  return {
    async send(sendRequest, isExpired) {
      let hasNewSession = isRenewing || renewedAt === null || Date.now() - renewedAt > maxAgeMs;
      if (hasNewSession) await startOrJoinRenewal();

      for (;;) {
        const renewalBeforeRequest = latestRenewal;
        const response = await sendRequest();
        if (!isExpired(response)) return response;

        const isRenewedByAnotherRequest = latestRenewal !== renewalBeforeRequest;
        if (hasNewSession && !isRenewedByAnotherRequest) return response;
        await (isRenewedByAnotherRequest ? latestRenewal : startOrJoinRenewal());
        hasNewSession = true;
      }
    },
  };
}
