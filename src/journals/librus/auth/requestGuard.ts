import { millisecondsInHour } from 'date-fns/constants';

import type { ClientResponse } from '../../http/httpClient';
import type { JournalError } from '../../journalError';
import { createStatusError, hasErrorKind } from '../api/responses';

/** Stops an account's requests after a refused login, and while the server asks for a pause. */
export interface RequestGuard {
  send<Body>(sendRequest: () => Promise<ClientResponse<Body>>): Promise<ClientResponse<Body>>;
  /** A refusal of `login` rejects every later request, so the password is not submitted again. */
  trackLogin<T>(login: Promise<T>): Promise<T>;
}

const MAX_RETRY_DELAY_MS = millisecondsInHour;

/** `Retry-After` holds a number of seconds or an HTTP date. */
function getRetryDelayMs(retryAfter = ''): number {
  const delayMs = Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now();
  return Math.min(delayMs || 0, MAX_RETRY_DELAY_MS);
}

export function createRequestGuard(): RequestGuard {
  let refusal: JournalError | null = null;
  let retryAt = 0;

  return {
    async send(sendRequest) {
      if (refusal) throw refusal;
      if (Date.now() < retryAt) throw createStatusError('serverError', 429);
      const response = await sendRequest();
      if (response.status === 429) {
        retryAt = Date.now() + getRetryDelayMs(response.headers['retry-after']);
      }
      return response;
    },

    async trackLogin(login) {
      try {
        return await login;
      } catch (error) {
        if (hasErrorKind(error, 'invalidLogin', 'actionRequired')) refusal = error;
        throw error;
      }
    },
  };
}
