import type { JournalEvent } from './event';
import type { Grade } from './grade';
import type { FreeDay, Lesson } from './lesson';
import type { Message, Recipient } from './message';
import type { Announcement, Attendance, LuckyNumber, Note } from './school';
import type { DateString, Timestamp } from './time';

/** The record type of each resource that a journal serves. */
export interface ResourceRecords {
  lessons: Lesson;
  freeDays: FreeDay;
  grades: Grade;
  tests: JournalEvent;
  homework: JournalEvent;
  attendance: Attendance;
  notes: Note;
  luckyNumbers: LuckyNumber;
  announcements: Announcement;
  inbox: Message;
  sent: Message;
  recipients: Recipient;
}

export type Resource = keyof ResourceRecords;

export const RESOURCES: readonly Resource[] = [
  'lessons',
  'freeDays',
  'grades',
  'tests',
  'homework',
  'attendance',
  'notes',
  'luckyNumbers',
  'announcements',
  'inbox',
  'sent',
  'recipients',
];

export type JournalErrorKind =
  /** The journal refused the password, token, PIN or device key. */
  | 'invalidLogin'
  /** The user must act on the provider's site: captcha, consent, password change, expired account. */
  | 'actionRequired'
  | 'unsupportedAccount'
  /** Timeout or dropped connection. */
  | 'unreachable'
  | 'maintenance'
  /** The school, the role or the system does not offer the resource. */
  | 'notOffered'
  /** The school has not published the timetable. */
  | 'notPublished'
  /** The provider keeps the resource for its paid tier. */
  | 'paidTier'
  /** The response is not what the protocol describes. */
  | 'malformedResponse'
  | 'responseTooLarge'
  /** The journal definitely did not accept a write, such as a message. */
  | 'rejected'
  | 'serverError';

/** A failure without personal data, safe to store and to paste into a bug report. */
export interface JournalFailure {
  kind: JournalErrorKind;
  /** An HTTP status or the journal's own status code. */
  statusCode: number | null;
  fieldPath: string | null;
}

/** The last outcome of one sync task. A scope is the part of a resource that the task loads. */
export interface ScopeState {
  /** The task's `scopeKey`. */
  id: string;
  resource: Resource | 'identity';
  weekStart: DateString | null;
  isSupplementary: boolean;
  attemptedAt: Timestamp;
  /** Null until the first successful load. */
  loadedAt: Timestamp | null;
  /** Null when the last attempt succeeded. */
  failure: JournalFailure | null;
  unreadableFieldPaths: string[];
  hasMorePages: boolean;
}
