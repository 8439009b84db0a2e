import type { SharedEvent, Timestamp } from '../../domain/model';
import type { CloudError } from './cloudError';

/**
 * The server sets the author's uid and the update time. `id` is a UUID. Limits: `slot` 0 to 30,
 * `subject` 200, `topic` 200, `notes` 2,000 and `authorName` 60 characters.
 */
export type EventPublication = Omit<SharedEvent, 'authorUid' | 'updatedAt'>;

export interface ClassListener {
  /** Receives all valid events of the class, the user's own included, as the server has them. */
  onEvents(events: SharedEvent[]): void;
  /** Ends the subscription. Losing the connection after sign-in only pauses it. */
  onError(error: CloudError): void;
}

export interface BrowserLink {
  id: string;
  /** Such as `Firefox, Windows`; null for an unrecognised browser. */
  browserName: string | null;
  linkedAt: Timestamp;
  /** False: the link ends when its tab closes, or after eight hours. */
  isOwnComputer: boolean;
}

export interface RelayedNotification {
  title: string;
  body: string;
  isSilent: boolean;
}

/**
 * Class sharing and computer notifications. Every method signs in when needed, settles within a
 * timeout, and rejects only with a `CloudError`.
 *
 * Writes are idempotent, are sent in call order, and are never stored or retried here. After
 * `unreachable` the outcome is unknown: an event whose `publishEvent` was attempted needs a
 * `deleteEvent`, even if no attempt succeeded.
 */
export interface CloudBackend {
  /** The page that a computer opens to get a link code. */
  readonly browserPageUrl: string;
  /** Returns the uid of the anonymous user, which persists across restarts. */
  signIn(): Promise<string>;

  publishEvent(event: EventPublication): Promise<void>;
  /** Succeeds when the event does not exist. */
  deleteEvent(classKey: string, eventId: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToClass(classKey: string, listener: ClassListener): () => void;
  fetchClassEvents(classKey: string): Promise<SharedEvent[]>;
  /** Deletes the user's events in all classes and unlinks their browsers. Returns the event count. */
  deleteMySharedData(): Promise<number>;

  /** Letter case, spaces and hyphens in `code` do not matter. */
  linkBrowser(code: string): Promise<BrowserLink>;
  /** Oldest first. */
  listBrowserLinks(): Promise<BrowserLink[]>;
  setOwnComputer(linkId: string, isOwnComputer: boolean): Promise<void>;
  /** Succeeds when the link has already ended. */
  unlinkBrowser(linkId: string): Promise<void>;
  unlinkAllBrowsers(): Promise<void>;
  /** Sends to every linked browser and returns their count; 0 means that no link remains. */
  relayNotifications(notifications: RelayedNotification[]): Promise<number>;
}
