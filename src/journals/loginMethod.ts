import type { LocalizedText } from '../domain/model';

export type LoginValues = Record<string, string>;

export interface LoginField {
  name: string;
  label: LocalizedText;
  hint?: LocalizedText;
  /** Selects the keyboard, the autofill hint and whether the text is masked. */
  inputKind: 'username' | 'email' | 'password' | 'code' | 'text' | 'pin';
  /** Returns the message to display beside the field, or null when the non-empty `value` is valid. */
  validate?: (value: string) => LocalizedText | null;
}

interface LoginMethodBase {
  /** Unique across all systems. */
  id: string;
  name: string;
  description: LocalizedText;
  instructions: LocalizedText;
  /** A warning that the user must see before signing in. */
  notice?: LocalizedText;
  isExperimental: boolean;
}

export interface FormLoginMethod extends LoginMethodBase {
  kind: 'form';
  fields: LoginField[];
}

/** The user signs in on the provider's page. Its message reaches `signIn` as `values.pageMessage`. */
export interface WebLoginMethod extends LoginMethodBase {
  kind: 'web';
  startUrl: string;
  /** A message from any other origin must be ignored. */
  trustedOrigin: string;
  /** Runs after each page load and calls `window.ReactNativeWebView.postMessage` on success. */
  injectedScript: string;
}

export type LoginMethod = FormLoginMethod | WebLoginMethod;
