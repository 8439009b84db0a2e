export interface Links {
  /** Opens an https URL in the system browser. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The `kajet://` URL that started the app. */
  getInitialUrl(): Promise<string | null>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (url: string) => void): () => void;
}
