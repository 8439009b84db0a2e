import { memoize } from 'es-toolkit';

import { SYNERGIA_ORIGIN } from '../urls';
import type { AccountDependencies, Connection, LibrusAccount } from './librusAccount';
import { createLinkedConnection } from './linkedConnection';
import { createActionError, createUnsupportedError, PORTAL_LOGIN_PAGE_URL } from './loginErrors';
import { createPortalApi, type LinkedAccount } from './portalApi';

/** A Konto LIBRUS: an e-mail login to the portal, which issues a token for each linked child. */
export function createPortalAccount(dependencies: AccountDependencies): LibrusAccount {
  const portalApi = createPortalApi(dependencies);
  const openConnections = new Map<string, Connection>();
  let knownAccounts: LinkedAccount[] = [];

  async function fetchLinkedAccounts(): Promise<LinkedAccount[]> {
    knownAccounts = await portalApi.fetchLinkedAccounts();
    return knownAccounts;
  }

  async function fetchUsableAccounts(): Promise<LinkedAccount[]> {
    const accounts = await fetchLinkedAccounts();
    if (accounts.length === 0) throw createUnsupportedError('noLinkedAccount');
    const usableAccounts = accounts.filter(({ accessToken }) => accessToken !== null);
    if (usableAccounts.length === 0) throw createActionError('brokenLink', PORTAL_LOGIN_PAGE_URL);
    return usableAccounts;
  }

  async function fetchToken(linkedAccountId: string, isFirstToken: boolean): Promise<string> {
    const isRequested = ({ id }: LinkedAccount) => id === linkedAccountId;
    const account =
      knownAccounts.find(isRequested) ?? (await fetchLinkedAccounts()).find(isRequested);
    if (isFirstToken && account?.accessToken) return account.accessToken;

    const accessToken = account && (await portalApi.fetchFreshToken(account.login));
    if (accessToken) return accessToken;

    // A broken link stops the whole account only when no sibling's link works.
    await dependencies.guard.trackLogin(fetchUsableAccounts());
    throw createUnsupportedError('brokenLink');
  }

  const openConnection = memoize(
    (linkedAccountId: string) =>
      createLinkedConnection(dependencies, linkedAccountId, (isFirstToken) =>
        fetchToken(linkedAccountId, isFirstToken),
      ),
    { cache: openConnections },
  );

  return {
    fetchConnections: async () => (await fetchUsableAccounts()).map(({ id }) => openConnection(id)),
    isStillLinked: async (linkedAccountId) =>
      (await fetchLinkedAccounts()).some(({ id }) => id === linkedAccountId),
    getConnection: (linkedAccountId) => openConnection(linkedAccountId ?? ''),
    // The portal has no known logout request, so only the children's web sessions end.
    async signOut() {
      await Promise.all(
        [...openConnections.values()].map(({ client }) =>
          client.requestText({ url: `${SYNERGIA_ORIGIN}/wyloguj` }),
        ),
      );
    },
  };
}
