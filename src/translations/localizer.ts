import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Language } from '../domain/model';
import { getFormatters, type Formatters } from './formatters';
import { createI18n } from './i18n';

export interface Localizer extends Formatters {
  t: TFunction;
}

/** The texts and formatters of `language`, for code that also runs without React. */
export const getLocalizer = memoize((language: Language): Localizer => ({
  t: createI18n(language).t,
  ...getFormatters(language),
}));
