import { deburr } from 'es-toolkit';

import { hashParts } from '../../../domain/hash';
import type { LocalizedText } from '../../../domain/model';
import type { SignInResult } from '../../journalAdapter';
import { JournalError } from '../../journalError';
import type { FormLoginMethod, LoginValues } from '../../loginMethod';
import type { ApiDependencies } from '../api/apiClient';
import { createTenantUrl, getTokenHost, SYSTEM_TYPE, TENANT_PATTERN } from '../api/hosts';
import { registerDevice } from './deviceRegistration';
import { TERMS_NOTICE } from './termsNotice';
import { createTokenError } from './tokenErrors';

const LOGIN_METHOD_ID = 'vulcanToken';

const removeSpaces = (value: string) => value.replace(/\s/g, '');
const normalizeToken = (value: string) => removeSpaces(value).toUpperCase();
/** A symbol is usually the name of a place, without spaces and diacritics. */
const normalizeSymbol = (value: string) => deburr(removeSpaces(value)).toLowerCase();

function validateToken(value: string): LocalizedText | null {
  const token = normalizeToken(value);
  if (!/^[A-Z0-9]{5,12}$/.test(token)) {
    return {
      pl: 'Token składa się z 5–12 liter i cyfr.',
      en: 'A token has 5 to 12 letters and digits.',
    };
  }
  if (getTokenHost(token)) return null;
  return {
    pl: 'Kajet nie rozpoznaje tego tokenu. Sprawdź trzy pierwsze znaki.',
    en: 'Kajet does not recognise this token. Check its first three characters.',
  };
}

function validateSymbol(value: string): LocalizedText | null {
  if (TENANT_PATTERN.test(normalizeSymbol(value))) return null;
  return {
    pl: 'Symbol składa się z liter i cyfr, na przykład „warszawa”.',
    en: 'A symbol has letters and digits, for example “warszawa”.',
  };
}

function validatePin(value: string): LocalizedText | null {
  if (/^\d+$/.test(removeSpaces(value))) return null;
  return { pl: 'PIN składa się z samych cyfr.', en: 'A PIN has only digits.' };
}

export const TOKEN_LOGIN_METHOD: FormLoginMethod = {
  kind: 'form',
  id: LOGIN_METHOD_ID,
  name: 'Dziennik VULCAN',
  description: { pl: 'Token, symbol i PIN', en: 'Token, symbol and PIN' },
  instructions: {
    pl: 'Na stronie e-dziennika otwórz moduł Uczeń, potem zakładkę Dostęp mobilny, i wygeneruj kod dostępu. Przepisz tutaj token, symbol i PIN.',
    en: 'On the e-journal’s website, open Uczeń, then Dostęp mobilny, and generate an access code. Enter its token, symbol and PIN here.',
  },
  notice: TERMS_NOTICE,
  isExperimental: true,
  fields: [
    {
      name: 'token',
      label: { pl: 'Token', en: 'Token' },
      inputKind: 'code',
      validate: validateToken,
    },
    {
      name: 'symbol',
      label: { pl: 'Symbol', en: 'Symbol' },
      hint: {
        pl: 'Zwykle nazwa miasta lub powiatu',
        en: 'Usually the name of your city or county',
      },
      inputKind: 'text',
      validate: validateSymbol,
    },
    { name: 'pin', label: { pl: 'PIN', en: 'PIN' }, inputKind: 'pin', validate: validatePin },
  ],
};

export async function signInWithToken(
  dependencies: ApiDependencies,
  { token = '', symbol = '', pin = '' }: LoginValues,
): Promise<SignInResult> {
  const userMessage =
    validateToken(token) ?? validateSymbol(symbol) ?? validatePin(pin) ?? undefined;
  const host = getTokenHost(normalizeToken(token));
  if (userMessage || !host) {
    throw new JournalError('invalidLogin', 'token, symbol or pin is malformed', { userMessage });
  }

  const tenant = normalizeSymbol(symbol);
  const tenantUrl = createTenantUrl(host, tenant);
  const proof = { SecurityToken: normalizeToken(token), PIN: removeSpaces(pin) };
  const { rows, students, secrets } = await registerDevice(dependencies, {
    loginMethodId: LOGIN_METHOD_ID,
    path: 'mobile/register/token',
    tenants: [{ tenantUrl, proof }],
    accountHolderName: null,
    createRefusalError: createTokenError,
  });

  // A token works only once, so the login is identified by the pupil list.
  const loginId = Math.min(
    ...rows.map(({ Login, Pupil }) => Login?.Id ?? Pupil.LoginId ?? Pupil.Id),
  );
  return {
    loginMethodId: LOGIN_METHOD_ID,
    accountKey: hashParts(SYSTEM_TYPE, LOGIN_METHOD_ID, tenantUrl, loginId),
    students,
    secrets: { ...secrets, symbol: tenant },
  };
}
