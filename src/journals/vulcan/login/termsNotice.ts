import type { LocalizedText } from '../../../domain/model';

export const TERMS_NOTICE: LocalizedText = {
  pl: 'Regulamin firmy VULCAN nie zezwala na korzystanie z nieoficjalnych aplikacji, takich jak Kajet, więc logujesz się na własną odpowiedzialność.',
  en: 'VULCAN’s terms do not allow third-party apps such as Kajet, so you sign in at your own risk.',
};
