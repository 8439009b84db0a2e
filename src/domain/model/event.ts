import type { Attachment } from './message';
import type { DateString, TimeString, Timestamp } from './time';

export const EVENT_TYPES = ['test', 'quiz', 'homework', 'task', 'other'] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** The fields that every event has, and that the event editor sets. */
export interface EventContent {
  type: EventType;
  /** The due date of homework. */
  date: DateString;
  slot: number | null;
  subject: string | null;
  topic: string;
  notes: string | null;
}

/** A test, meeting or homework assignment from the journal. Ids are unique across those kinds. */
export interface JournalEvent extends EventContent {
  id: string;
  startTime: TimeString | null;
  teacher: string | null;
  assignedDate: DateString | null;
  attachments: Attachment[];
}

/** The local copy of an event that a class member published. `id` is that of its document. */
export interface SharedEvent extends EventContent {
  id: string;
  classKey: string;
  authorUid: string;
  authorName: string;
  updatedAt: Timestamp;
}

/** Where an own event is published. It stays with that class when the profile's class changes. */
export interface EventShare {
  classKey: string;
  className: string;
  authorName: string;
}

export type ShareOperationKind = 'publish' | 'delete';

/** An event that the user created. When shared, its `id` is also the id of the published copy. */
export interface OwnEvent extends EventContent {
  id: string;
  profileId: string;
  share: EventShare | null;
  /** The write that the server refused, until the user saves the event again. */
  refusedOperation: ShareOperationKind | null;
}

export type ShareStatus =
  'private' | 'queued' | 'published' | 'unshareQueued' | 'shareRefused' | 'unshareRefused';

/** An event of any source, as screens display it. */
export interface AgendaEvent extends JournalEvent {
  source: 'journal' | 'own' | 'shared';
  isDone: boolean;
  /** The author of an event whose source is `shared`. */
  authorName: string | null;
  /** Whether an event whose source is `own` is published to the class. */
  shareStatus: ShareStatus | null;
}
