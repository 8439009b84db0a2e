import type {
  Attachment,
  DateString,
  JsonValue,
  LocalizedText,
  Message,
  MessageBody,
  MessageFolder,
  OutgoingMessage,
  Student,
} from '../domain/model';
import type { DownloadProgress } from '../platform/network/sendRequest';
import type { LoginMethod, LoginValues } from './loginMethod';
import type { SyncTask } from './syncTask';

/**
 * Named values for secure storage: password, cookie jar, private key. Names match `/^\w+$/`. A
 * value named like a login field that is not masked prefills that field at re-login.
 */
export type Secrets = Record<string, string>;

export interface SignInResult {
  /** The method that the account uses, which the input can change (an e-mail address as a login). */
  loginMethodId: string;
  /** A hash that is equal for every sign-in with the same login. */
  accountKey: string;
  students: Student[];
  secrets: Secrets;
}

export interface SessionStorage {
  secrets: Secrets;
  /** Stores a renewed secret, such as the cookie jar. It never rejects. */
  saveSecret: (name: string, value: string) => Promise<void>;
}

/** Persistent, non-secret values of one profile, such as lookup tables. A value can be missing. */
interface LookupCache {
  get: (name: string) => JsonValue | undefined;
  set: (name: string, value: JsonValue) => void;
}

export interface StudentContext {
  student: Student;
  today: DateString;
  lookupCache: LookupCache;
  isMessageStored: (messageId: string) => boolean;
}

export type DownloadResult =
  | { kind: 'file'; bytes: Uint8Array; mimeType: string | null }
  /** The link leads to a page, which the system browser must open. */
  | { kind: 'webPage'; url: string };

export interface DownloadOptions {
  maxBytes: number;
  onProgress: (progress: DownloadProgress) => void;
}

/**
 * The connection of one account, shared by its profiles. It renews an expired session by itself,
 * once for all concurrent requests. After a refused login it rejects without another attempt.
 */
export interface JournalSession {
  /** Lists every student of the account. */
  fetchStudents(): Promise<Student[]>;
  /** Reloads one student. `isEnrolled` is false when the account no longer lists them. */
  fetchStudent(context: StudentContext): Promise<Student>;
  /** The tasks of a full sync, those for the first screen first. It sends no request by itself. */
  createSyncTasks(context: StudentContext, weekStarts: DateString[]): SyncTask[];
  createWeekTasks(context: StudentContext, weekStart: DateString): SyncTask[];
  /** Page 1 has the same `scopeKey` as that folder's task in a full sync. */
  createMessagePageTask(
    context: StudentContext,
    folder: MessageFolder,
    pageNumber: number,
  ): SyncTask;
  createRecipientsTask(context: StudentContext): SyncTask;
  /** Marks a received message as read in the journal, and returns its body. */
  openMessage(
    context: StudentContext,
    message: Message,
    storedBody: MessageBody | null,
  ): Promise<MessageBody>;
  /**
   * Submits the message at most once. It rejects with `DeliveryUnknownError` when the journal may
   * have accepted it, and with `JournalError` when it certainly did not.
   */
  sendMessage(context: StudentContext, message: OutgoingMessage): Promise<void>;
  downloadAttachment(
    context: StudentContext,
    attachment: Attachment,
    options: DownloadOptions,
  ): Promise<DownloadResult>;
  /** Ends the session or unregisters the device. */
  signOut(): Promise<void>;
}

export interface JournalAdapter {
  systemType: string;
  loginMethods: LoginMethod[];
  /** How often a sync calls `fetchStudent`. */
  identityRefresh: 'routine' | 'daily';
  maxRecipientCount: number;
  /** What to display for a resource that failed with `paidTier`. */
  paidTier: { notice: LocalizedText; url: string } | null;
  /** Normalises `values` (spaces, letter case) and submits them once. */
  signIn(loginMethodId: string, values: LoginValues): Promise<SignInResult>;
  openSession(storage: SessionStorage): JournalSession;
}
