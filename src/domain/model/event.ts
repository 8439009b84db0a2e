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

/** The local copy of an event that a class member published. `id` is the spec's `sharedId`. */
export interface SharedEvent extends EventContent {
  id: string;
  classKey: string;
  authorUid: string;
  authorName: string;
  updatedAt: Timestamp;
}

/** An event of any source, as screens display it. */
export interface AgendaEvent extends JournalEvent {
  source: 'journal' | 'own' | 'shared';
  isDone: boolean;
  /** The author of an event whose source is `shared`. */
  authorName: string | null;
  /** Whether an event whose source is `own` is published to the class. */
  shareStatus: 'private' | 'queued' | 'published' | null;
}
