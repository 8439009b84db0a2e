import { attempt, groupBy } from 'es-toolkit';
import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

import { hashParts } from '../../../domain/hash';
import type { SignInResult } from '../../journalAdapter';
import { JournalError } from '../../journalError';
import type { LoginValues, WebLoginMethod } from '../../loginMethod';
import { parseJson, parseValue } from '../../parseResponse';
import { joinNames } from '../../personName';
import type { ApiDependencies } from '../api/apiClient';
import {
  createTenantUrl,
  MAIN_API_HOST,
  PORTAL_ORIGIN,
  SYSTEM_TYPE,
  TENANT_PATTERN,
} from '../api/hosts';
import { createStatusError, STATUS_CODES, type ApiResponse } from '../api/response';
import { createListSchema, optionalTextSchema } from '../schemas/fields';
import { createNoStudentError, registerDevice } from './deviceRegistration';
import { ACCESS_PATH, CONSENT_PATH, PORTAL_SCRIPT } from './portalScript';
import { TERMS_NOTICE } from './termsNotice';

const LOGIN_METHOD_ID = 'eduVulcan';

/** The codes with which the server refuses a token, such as an expired one. */
const REFUSAL_CODES: number[] = [
  STATUS_CODES.forbidden,
  STATUS_CODES.entityNotFound,
  STATUS_CODES.tokenUsed,
  STATUS_CODES.tokenInvalid,
  STATUS_CODES.tokenExpired,
];

export const EDU_VULCAN_LOGIN_METHOD: WebLoginMethod = {
  kind: 'web',
  id: LOGIN_METHOD_ID,
  name: 'eduVULCAN',
  description: {
    pl: 'Konto w serwisie eduvulcan.pl',
    en: 'An account on eduvulcan.pl',
  },
  instructions: {
    pl: 'Zalogujesz się na stronie eduVULCAN, a Kajet nie zapisze Twojego hasła. Ten telefon pojawi się na liście urządzeń jako „Kajet”.',
    en: 'You sign in on the eduVULCAN website, and Kajet does not store your password. This phone will appear in your list of devices as “Kajet”.',
  },
  notice: TERMS_NOTICE,
  isExperimental: false,
  startUrl: PORTAL_ORIGIN + ACCESS_PATH,
  trustedOrigin: PORTAL_ORIGIN,
  injectedScript: PORTAL_SCRIPT,
};

const accessSchema = z.object({
  Success: z.boolean(),
  ErrorMessage: optionalTextSchema,
  /** One JWT per pupil and school. */
  Tokens: createListSchema(z.string()),
  IsConsentAccepted: z.boolean().nullish(),
  Alias: optionalTextSchema,
  Email: optionalTextSchema,
  GivenName: optionalTextSchema,
  Surname: optionalTextSchema,
});

const claimsSchema = z.object({ tenant: z.string().toLowerCase().regex(TENANT_PATTERN) });

function getTenantUrl(token: string): string {
  const [, claims] = attempt(() => jwtDecode(token));
  return createTenantUrl(MAIN_API_HOST, parseValue(claimsSchema, claims, 'Token').tenant);
}

function assertAccessGranted(access: z.infer<typeof accessSchema>): void {
  if (access.IsConsentAccepted === false) {
    throw new JournalError('actionRequired', 'IsConsentAccepted is false', {
      userMessage: {
        pl: 'eduVULCAN czeka na Twoją decyzję w sprawie zgód. Przejrzyj je na swoim koncie i zaloguj się ponownie.',
        en: 'eduVULCAN needs your decision on its consents. Review them in your account, then sign in again.',
      },
      helpUrl: PORTAL_ORIGIN + CONSENT_PATH,
    });
  }
  if (!access.Success) {
    const message = access.ErrorMessage;
    throw new JournalError('actionRequired', 'Success is false', {
      userMessage: message ? { pl: message, en: message } : undefined,
      helpUrl: PORTAL_ORIGIN,
    });
  }
  if (access.Tokens.length === 0) throw createNoStudentError();
}

function createRefusalError({ Status }: ApiResponse): JournalError {
  if (!REFUSAL_CODES.includes(Status.Code)) return createStatusError(Status, false);
  return new JournalError('invalidLogin', `Status.Code is ${Status.Code}`, {
    statusCode: Status.Code,
    userMessage: {
      pl: 'eduVULCAN nie potwierdził logowania. Zaloguj się jeszcze raz.',
      en: 'eduVULCAN did not confirm the sign-in. Please sign in again.',
    },
  });
}

export async function signInWithPortal(
  dependencies: ApiDependencies,
  { pageMessage = '' }: LoginValues,
): Promise<SignInResult> {
  const access = parseValue(accessSchema, parseJson(pageMessage, 200), 'Access');
  assertAccessGranted(access);
  const login = parseValue(z.string(), access.Alias ?? access.Email, 'Access.Alias');

  // A pupil whose token is left out of the tenant's one call is missing from the pupil list.
  const tokensByTenantUrl = Object.entries(groupBy(access.Tokens, getTenantUrl));
  const { students, secrets } = await registerDevice(dependencies, {
    loginMethodId: LOGIN_METHOD_ID,
    path: 'mobile/register/jwt',
    tenants: tokensByTenantUrl.map(([tenantUrl, Tokens]) => ({ tenantUrl, proof: { Tokens } })),
    accountHolderName: joinNames(access.GivenName, access.Surname),
    createRefusalError,
  });
  const accountKey = hashParts(SYSTEM_TYPE, LOGIN_METHOD_ID, login.toLowerCase());
  return { loginMethodId: LOGIN_METHOD_ID, accountKey, students, secrets };
}
