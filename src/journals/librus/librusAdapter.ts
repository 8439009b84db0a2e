import { hashParts } from '../../domain/hash';
import type { HttpClientFactory } from '../http/httpClient';
import type { JournalAdapter, Secrets, SessionStorage } from '../journalAdapter';
import { createPortalAccount } from './auth/portalAccount';
import { createRequestGuard } from './auth/requestGuard';
import { createSynergiaAccount } from './auth/synergiaAccount';
import { createLibrusSession } from './librusSession';
import { PORTAL_LOGIN_METHOD, SYNERGIA_LOGIN_METHOD } from './loginMethods';
import { SYSTEM_TYPE } from './resources/student';

const PAID_TIER = {
  notice: {
    pl: 'Na Koncie LIBRUS prace domowe są dostępne tylko w płatnej usłudze „Mobilne dodatki”.',
    en: 'With a Konto LIBRUS, homework is available only with the paid “Mobilne dodatki” add-on.',
  },
  url: 'https://konto.librus.pl/pomoc/oplaty',
};

export function createLibrusAdapter(createHttpClient: HttpClientFactory): JournalAdapter {
  function openSession(storage: SessionStorage) {
    const dependencies = { createHttpClient, storage, guard: createRequestGuard() };
    const createAccount = 'email' in storage.secrets ? createPortalAccount : createSynergiaAccount;
    return createLibrusSession(createAccount(dependencies));
  }

  return {
    systemType: SYSTEM_TYPE,
    loginMethods: [SYNERGIA_LOGIN_METHOD, PORTAL_LOGIN_METHOD],
    identityRefresh: 'daily',
    maxRecipientCount: 50,
    paidTier: PAID_TIER,
    openSession,

    // The input selects the flow, since each one refuses the other's kind of login.
    async signIn(_loginMethodId, { login, email, password = '' }) {
      const username = (login ?? email ?? '').trim().toLowerCase();
      const isEmail = username.includes('@');
      const loginMethodId = (isEmail ? PORTAL_LOGIN_METHOD : SYNERGIA_LOGIN_METHOD).id;
      const secrets: Secrets = isEmail
        ? { email: username, password }
        : { login: username, password };
      const saveSecret = async (name: string, value: string) => {
        secrets[name] = value;
      };

      const students = await openSession({ secrets, saveSecret }).fetchStudents();
      return { loginMethodId, accountKey: hashParts(loginMethodId, username), students, secrets };
    },
  };
}
