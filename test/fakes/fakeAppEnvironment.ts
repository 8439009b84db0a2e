import type { AppEnvironment } from '../../src/platform/system/appEnvironment';

export interface FakeAppEnvironment extends AppEnvironment {
  languageCodes: string[];
}

export function createFakeAppEnvironment(languageCodes: string[]): FakeAppEnvironment {
  const environment: FakeAppEnvironment = {
    version: '1.0.0',
    languageCodes,
    getLanguageCodes: () => environment.languageCodes,
    hideSplashScreen() {},
  };
  return environment;
}
