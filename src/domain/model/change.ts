import type { EventType } from './event';
import type { GradeKind } from './grade';
import type { LessonPosition, LessonState } from './lesson';
import type { Note } from './school';
import type { DateString, Timestamp } from './time';

export const CHANGE_KINDS = ['grade', 'message', 'event', 'note', 'lesson', 'absence'] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** The values of a record that matter to the user; a record changed when these differ. */
export type ChangeSummary =
  | { kind: 'grade'; subject: string; value: string; gradeKind: GradeKind }
  | { kind: 'message'; senderName: string; subject: string }
  | { kind: 'event'; type: EventType; date: DateString; subject: string | null; topic: string }
  | { kind: 'note'; category: Note['category']; teacher: string | null; text: string }
  | {
      kind: 'lesson';
      state: LessonState;
      date: DateString;
      slot: number | null;
      subject: string;
      teacher: string | null;
      room: string | null;
      movedTo: LessonPosition | null;
    }
  | {
      kind: 'absence';
      type: 'absent' | 'late' | 'excused';
      date: DateString;
      slot: number | null;
      subject: string | null;
    };

export interface DetectedChange {
  recordId: string;
  /** False for a new record. */
  isUpdate: boolean;
  summary: ChangeSummary;
}

/** The source of "New" marks, notifications and the "What's new" screen. */
export interface Change extends DetectedChange {
  id: string;
  profileId: string;
  detectedAt: Timestamp;
  isSeen: boolean;
  isNotified: boolean;
}
