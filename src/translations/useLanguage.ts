import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/model';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'pl' ? 'pl' : 'en';
}
