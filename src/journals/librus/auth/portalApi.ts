import { z } from 'zod';

import { parseJson, parseValue } from '../../parseResponse';
import { idSchema } from '../api/fields';
import { PRIORITY } from '../api/priority';
import { assertSuccess, createStatusError, isLoginRedirect, isSuccess } from '../api/responses';
import { PORTAL_ORIGIN } from '../urls';
import { createCookieClient } from './cookieClient';
import type { AccountDependencies } from './librusAccount';
import { createActionError, PORTAL_LOGIN_PAGE_URL } from './loginErrors';
import { logInToPortal } from './portalLogin';
import { createRenewableSession } from './renewableSession';

const UNUSABLE_STATES = ['requiring_an_action', 'need-activation'];
const BROKEN_LINK_PATTERN = /requires_an_action|Account not found/;

const linkedAccountSchema = z
  .object({
    id: idSchema,
    login: z.string(),
    state: z.string().nullish(),
    accessToken: z.string().nullish(),
  })
  .transform(({ id, login, state, accessToken }) => ({
    id,
    login,
    accessToken: UNUSABLE_STATES.includes(state ?? '') ? null : accessToken || null,
  }));

const linkedAccountsSchema = z.object({ accounts: z.array(linkedAccountSchema) });

/** A Synergia login in a Konto LIBRUS. `accessToken` is null while the link is broken. */
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export function createPortalApi(dependencies: AccountDependencies) {
  const { storage, guard } = dependencies;
  const client = createCookieClient(dependencies, 'cookies');
  const session = createRenewableSession({
    storage,
    name: 'portal',
    // A renewal submits the password, so it waits for a refusal.
    maxAgeMs: Infinity,
    renew: () =>
      guard.trackLogin(logInToPortal(client, storage.secrets.email, storage.secrets.password)),
  });

  /** Resolves to null when the portal reports a broken link. */
  async function fetchValue<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    const response = await session.send(
      () =>
        client.requestText({
          url: `${PORTAL_ORIGIN}/api/v3/${path}`,
          headers: { accept: 'application/json' },
          priority: PRIORITY.session,
        }),
      (candidate) =>
        (candidate.status === 401 || isLoginRedirect(candidate)) &&
        !BROKEN_LINK_PATTERN.test(candidate.body),
    );
    if (!isSuccess(response)) {
      if (BROKEN_LINK_PATTERN.test(response.body)) return null;
      if (response.body.includes('ApiDisabled')) {
        throw createStatusError('maintenance', response.status);
      }
    }
    assertSuccess(response);
    return parseValue(schema, parseJson(response.body, response.status), 'SynergiaAccounts');
  }

  return {
    async fetchLinkedAccounts(): Promise<LinkedAccount[]> {
      const list = await fetchValue('SynergiaAccounts', linkedAccountsSchema);
      // An empty list would end the enrolment of every child.
      if (list === null) throw createActionError('brokenLink', PORTAL_LOGIN_PAGE_URL);
      return list.accounts;
    },

    /** Resolves to null when the link is broken. */
    async fetchFreshToken(login: string): Promise<string | null> {
      const path = `SynergiaAccounts/fresh/${encodeURIComponent(login)}`;
      return (await fetchValue(path, linkedAccountSchema))?.accessToken ?? null;
    },
  };
}
