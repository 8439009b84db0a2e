// Hermes has no Intl.PluralRules, which the Polish plural forms need.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import type { Language, Settings } from '../domain/model';
import { en } from './en';
import { pl } from './pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, pl: { translation: pl } },
    initAsync: false,
    // Native text has no markup to escape; `skipOnVariables` keeps `$t()` in a value literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

/** `languageCodes` are the phone's languages, most preferred first. */
export function resolveLanguage(
  setting: Settings['language'],
  languageCodes: readonly (string | null)[],
): Language {
  if (setting !== 'system') return setting;
  const supportedCode = languageCodes
    .map((code) => code?.toLowerCase().split('-')[0])
    .find((code) => code === 'pl' || code === 'en');
  return supportedCode ?? 'en';
}
