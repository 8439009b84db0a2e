import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import type { AppEnvironment } from './appEnvironment';

export function createDeviceAppEnvironment(): AppEnvironment {
  void SplashScreen.preventAutoHideAsync();

  return {
    version: Constants.expoConfig?.version ?? '',
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
