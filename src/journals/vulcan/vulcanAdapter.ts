import type { Cryptography } from '../../platform/crypto/cryptography';
import type { HttpClientFactory } from '../http/httpClient';
import type { JournalAdapter } from '../journalAdapter';
import { PORTAL_ORIGIN, SYSTEM_TYPE } from './api/hosts';
import { EDU_VULCAN_LOGIN_METHOD, signInWithPortal } from './login/eduVulcanLogin';
import { signInWithToken, TOKEN_LOGIN_METHOD } from './login/tokenLogin';
import { createVulcanSession } from './vulcanSession';

/** The server's own limit is not known. This one allows a message to all teachers of a class. */
const MAX_RECIPIENT_COUNT = 50;

export function createVulcanAdapter(
  createHttpClient: HttpClientFactory,
  cryptography: Cryptography,
): JournalAdapter {
  const dependencies = { createHttpClient, cryptography };
  return {
    systemType: SYSTEM_TYPE,
    loginMethods: [EDU_VULCAN_LOGIN_METHOD, TOKEN_LOGIN_METHOD],
    identityRefresh: 'routine',
    maxRecipientCount: MAX_RECIPIENT_COUNT,
    paidTier: {
      notice: {
        pl: 'W aplikacjach mobilnych VULCAN udostępnia tę funkcję tylko w płatnej usłudze rozszerzonej. Możesz z niej skorzystać na stronie eduVULCAN.',
        en: 'In apps, VULCAN keeps this feature for its paid tier. You can use it on the eduVULCAN website.',
      },
      url: `${PORTAL_ORIGIN}/dostep-do-dziennika/`,
    },
    signIn: (loginMethodId, values) =>
      loginMethodId === TOKEN_LOGIN_METHOD.id
        ? signInWithToken(dependencies, values)
        : signInWithPortal(dependencies, values),
    openSession: ({ secrets }) => createVulcanSession(dependencies, secrets),
  };
}
