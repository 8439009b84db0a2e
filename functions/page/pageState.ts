export interface ReceivedNotification {
  id: string;
  title: string;
  body: string;
  isSilent: boolean;
  receivedAt: number;
}

export type LinkState =
  | { status: 'connecting' | 'failed' | 'codeExpired' | 'unlinked' }
  | { status: 'waiting'; code: string; expiresAt: number }
  /** `expiresAt` is null on the user's own computer. */
  | { status: 'linked'; expiresAt: number | null };

export interface SessionListener {
  onStateChange(state: LinkState): void;
  /** Receives the whole list, newest first. */
  onNotificationsChange(notifications: ReceivedNotification[]): void;
  onConnectionChange(isConnected: boolean): void;
}
