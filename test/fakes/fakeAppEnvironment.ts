import type { AppEnvironment } from '../../src/platform/system/appEnvironment';

export interface FakeAppEnvironment extends AppEnvironment {
  languageCodes: string[];
  isSplashScreenVisible: boolean;
}

export function createFakeAppEnvironment(languageCodes: string[]): FakeAppEnvironment {
  const environment: FakeAppEnvironment = {
    version: '1.0.0',
    languageCodes,
    isSplashScreenVisible: true,
    getLanguageCodes: () => environment.languageCodes,
    hideSplashScreen() {
      environment.isSplashScreenVisible = false;
    },
  };
  return environment;
}
