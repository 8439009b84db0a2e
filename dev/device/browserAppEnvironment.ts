import appConfig from '../../app.json';
import type { AppEnvironment } from '../../src/platform/system/appEnvironment';

export const browserAppEnvironment: AppEnvironment = {
  version: appConfig.expo.version,
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  // Screenshots and browser tests wait for this attribute.
  hideSplashScreen: () => document.body.setAttribute('data-app-ready', ''),
};
