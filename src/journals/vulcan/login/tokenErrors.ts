import { z } from 'zod';

import type { LocalizedText } from '../../../domain/model';
import { JournalError } from '../../journalError';
import { createStatusError, STATUS_CODES, type ApiResponse } from '../api/response';

const retriesSchema = z.object({ AvailableRetries: z.number().int().nonnegative() });

const WRONG_TOKEN_MESSAGE: LocalizedText = {
  pl: 'E-dziennik nie rozpoznał tokenu. Sprawdź token i symbol.',
  en: 'The e-journal did not recognise the token. Check the token and the symbol.',
};

const MESSAGES_BY_CODE: Record<number, LocalizedText> = {
  // The server reports an unknown symbol as an exception.
  [STATUS_CODES.serverException]: {
    pl: 'E-dziennik nie przyjął tych danych. Sprawdź symbol, a jeśli jest poprawny, spróbuj później.',
    en: 'The e-journal did not accept these details. Check the symbol, and if it is correct, try again later.',
  },
  [STATUS_CODES.entityNotFound]: WRONG_TOKEN_MESSAGE,
  [STATUS_CODES.tokenInvalid]: WRONG_TOKEN_MESSAGE,
  [STATUS_CODES.tokenUsed]: {
    pl: 'Ten token został już użyty. Wygeneruj nowy na stronie e-dziennika.',
    en: 'This token has already been used. Generate a new one on the e-journal’s website.',
  },
  [STATUS_CODES.tokenExpired]: {
    pl: 'Ten token stracił ważność. Wygeneruj nowy na stronie e-dziennika.',
    en: 'This token has expired. Generate a new one on the e-journal’s website.',
  },
};

function formatPolishAttempts(attemptCount: number): string {
  switch (new Intl.PluralRules('pl').select(attemptCount)) {
    case 'one':
      return 'Pozostała 1 próba';
    case 'few':
      return `Pozostały ${attemptCount} próby`;
    default:
      return `Pozostało ${attemptCount} prób`;
  }
}

function createPinMessage(payload: unknown): LocalizedText {
  const attemptCount = retriesSchema.safeParse(payload).data?.AvailableRetries;
  if (attemptCount === undefined) return { pl: 'Nieprawidłowy PIN.', en: 'Wrong PIN.' };
  if (attemptCount === 0) {
    return {
      pl: 'Nieprawidłowy PIN. To była ostatnia próba, więc wygeneruj nowy token.',
      en: 'Wrong PIN. That was the last attempt, so generate a new token.',
    };
  }
  return {
    pl: `Nieprawidłowy PIN. ${formatPolishAttempts(attemptCount)}.`,
    en: `Wrong PIN. ${attemptCount} ${attemptCount === 1 ? 'attempt' : 'attempts'} left.`,
  };
}

export function createTokenError({ Status, Envelope }: ApiResponse): JournalError {
  const statusCode = Status.Code;
  if (statusCode === STATUS_CODES.entityNotFound && Status.Message?.includes('Class')) {
    return new JournalError('unsupportedAccount', 'The pupil has no class', {
      statusCode,
      userMessage: {
        pl: 'Uczeń nie jest przypisany do żadnej klasy. Skontaktuj się ze szkołą.',
        en: 'The student is not assigned to a class. Please contact the school.',
      },
    });
  }
  const userMessage =
    statusCode === STATUS_CODES.pinInvalid
      ? createPinMessage(Envelope)
      : MESSAGES_BY_CODE[statusCode];
  if (!userMessage) return createStatusError(Status, false);
  return new JournalError('invalidLogin', `Status.Code is ${statusCode}`, {
    statusCode,
    userMessage,
  });
}
