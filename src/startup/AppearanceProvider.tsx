import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Settings } from '../domain/model';
import type { AppEnvironment } from '../platform/system/appEnvironment';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createI18n, resolveLanguage } from '../translations/i18n';

interface AppearanceProviderProps extends Pick<Settings, 'theme' | 'language'> {
  environment: AppEnvironment;
}

/** Everything visible renders inside this, so the splash screen is hidden when it mounts. */
export function AppearanceProvider({
  environment,
  theme,
  language,
  children,
}: PropsWithChildren<AppearanceProviderProps>) {
  const resolvedLanguage = resolveLanguage(language, environment.getLanguageCodes());
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  useEffect(() => environment.hideSplashScreen(), [environment]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
