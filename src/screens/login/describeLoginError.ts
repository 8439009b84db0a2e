import type { TFunction } from 'i18next';

import type { JournalErrorKind, Language } from '../../domain/model';
import { JournalError } from '../../journals/journalError';
import { StorageWriteError } from '../../store/persistence/storageFormat';

interface LoginErrorDescription {
  title: string;
  advice: string;
  helpUrl?: string;
}

function describeKind(kind: JournalErrorKind, t: TFunction): LoginErrorDescription {
  switch (kind) {
    case 'invalidLogin':
    case 'unreachable':
      return { title: t(`accounts.errors.${kind}`), advice: t(`accounts.errors.${kind}Advice`) };
    case 'unsupportedAccount':
    case 'actionRequired':
      return { title: t(`accounts.errors.${kind}`), advice: t(`sync.failures.${kind}`) };
    case 'maintenance':
    case 'serverError':
      return { title: t('accounts.errors.unreachable'), advice: t(`sync.failures.${kind}`) };
    default:
      return { title: t('accounts.errors.other'), advice: t(`sync.failures.${kind}`) };
  }
}

export function describeLoginError(
  error: Error,
  t: TFunction,
  language: Language,
): LoginErrorDescription {
  if (error instanceof StorageWriteError) {
    return { title: t('accounts.errors.storage'), advice: t('accounts.errors.storageAdvice') };
  }
  if (!(error instanceof JournalError)) {
    return { title: t('accounts.errors.other'), advice: t('accounts.errors.unexpectedAdvice') };
  }
  const { title, advice } = describeKind(error.kind, t);
  const { userMessage, helpUrl } = error.details;
  return { title, advice: userMessage?.[language] ?? advice, helpUrl };
}
