import type { ChangeKind } from '../../domain/model';

export type NotificationType = ChangeKind | 'luckyNumber' | 'account';

/** `undetermined` means that the system can still show its permission dialog. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationOptions {
  /** A notification replaces a displayed one with the same identifier. */
  identifier: string;
  /** The `kajet://` URL that a tap opens. */
  deepLinkUrl: string;
}

/** Shown in Android's notification settings. */
export interface NotificationChannelNames {
  audible: string;
  silent: string;
}

export interface NotificationGateway {
  /** Shows a local notification at once. */
  schedule(
    type: NotificationType,
    title: string,
    body: string,
    silent: boolean,
    options: NotificationOptions,
  ): Promise<void>;
  /** Creates or renames the Android channels. Call it before `requestPermission` and `schedule`. */
  registerDevice(channelNames: NotificationChannelNames): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the `deepLinkUrl` of the tap that started the app, and null on every later call. */
  consumeInitialTapUrl(): Promise<string | null>;
  /** Reports taps while the app runs. Returns a function that removes the listener. */
  subscribeToTaps(listener: (deepLinkUrl: string) => void): () => void;
}
