import type { LocalizedText } from '../../../domain/model';
import { JournalError } from '../../journalError';
import { PORTAL_ORIGIN } from '../urls';

export const SYNERGIA_LOGIN_PAGE_URL = `${PORTAL_ORIGIN}/rodzina/synergia/loguj`;
export const PORTAL_LOGIN_PAGE_URL = `${PORTAL_ORIGIN}/konto-librus/login`;

const ACTION_MESSAGES = {
  captcha: {
    pl: 'LIBRUS prosi o potwierdzenie „Nie jestem robotem”. Zaloguj się raz w przeglądarce, a potem spróbuj ponownie.',
    en: 'LIBRUS wants you to confirm that you are not a robot. Sign in once in your browser, then try again.',
  },
  expiredAccount: {
    pl: 'Minął termin ważności konta. Skontaktuj się z administratorem e-dziennika w szkole.',
    en: 'This account has expired. Contact the e-journal administrator at your school.',
  },
  blockedAccount: {
    pl: 'To Konto LIBRUS zostało zablokowane. Szczegóły znajdziesz na stronie LIBRUS.',
    en: 'This Konto LIBRUS has been blocked. The LIBRUS website has the details.',
  },
  brokenLink: {
    pl: 'Powiązanie z kontem Synergia wymaga odnowienia. Zrób to na stronie Konta LIBRUS, a potem spróbuj ponownie.',
    en: 'The link to the Synergia account needs renewing. Renew it on the Konto LIBRUS website, then try again.',
  },
  unfinishedLogin: {
    pl: 'LIBRUS wymaga dodatkowego kroku, np. zmiany hasła lub akceptacji regulaminu. Zaloguj się w przeglądarce, a potem spróbuj ponownie.',
    en: 'LIBRUS needs one more step, such as changing your password or accepting its terms. Sign in on its website, then try again.',
  },
} satisfies Record<string, LocalizedText>;

const UNSUPPORTED_MESSAGES = {
  staffAccount: {
    pl: 'To konto pracownika szkoły. Kajet obsługuje tylko konta uczniów i rodziców.',
    en: 'This is a school staff account. Kajet works only with student and parent accounts.',
  },
  noLinkedAccount: {
    pl: 'Z tym Kontem LIBRUS nie jest powiązany żaden uczeń. Powiąż konto na stronie LIBRUS albo zaloguj się loginem Synergia.',
    en: 'No student is linked to this Konto LIBRUS. Link one on the LIBRUS website, or sign in with a Synergia login.',
  },
  brokenLink: ACTION_MESSAGES.brokenLink,
} satisfies Record<string, LocalizedText>;

export function createInvalidLoginError(): JournalError {
  return new JournalError('invalidLogin', 'The login or the password is missing or was refused');
}

export function createActionError(
  reason: keyof typeof ACTION_MESSAGES,
  helpUrl: string,
): JournalError {
  return new JournalError('actionRequired', `The login requires a user action (${reason})`, {
    userMessage: ACTION_MESSAGES[reason],
    helpUrl,
  });
}

export function createUnsupportedError(reason: keyof typeof UNSUPPORTED_MESSAGES): JournalError {
  return new JournalError('unsupportedAccount', `The account is not supported (${reason})`, {
    userMessage: UNSUPPORTED_MESSAGES[reason],
  });
}
