export interface AppEnvironment {
  version: string;
  /** The phone's preferred languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  hideSplashScreen(): void;
}
