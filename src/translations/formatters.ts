import { memoize } from 'es-toolkit';

import type { Language } from '../domain/model';
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';

export const getFormatters = memoize((language: Language) => ({
  ...createNumberFormatters(language),
  ...createDateFormatters(language),
}));

export type Formatters = ReturnType<typeof getFormatters>;
