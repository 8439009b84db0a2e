import { isEqual } from 'es-toolkit';

import type {
  Attendance,
  ChangeKind,
  ChangeSummary,
  DateString,
  DetectedChange,
  EventContent,
  Lesson,
} from '../model';
import { truncateText } from '../text';
import type { CollectionName, CollectionRecords } from './collections';
import type { RecordUpdate } from './mergeRecords';

interface DetectionContext<Item> {
  today: DateString;
  /** The collection before the merge. */
  storedRecords: readonly Item[];
}

interface ChangeRule<Item> {
  kind: ChangeKind;
  /** Null for a record that the user is never told about. */
  summarize: (record: Item) => ChangeSummary | null;
  isRelevant?: (update: RecordUpdate<Item>, context: DetectionContext<Item>) => boolean;
}

const MAX_SUMMARY_TEXT_LENGTH = 200;

const EVENT_RULE: ChangeRule<EventContent> = {
  kind: 'event',
  summarize: ({ type, date, subject, topic }) => ({
    kind: 'event',
    type,
    date,
    subject,
    topic: truncateText(topic, MAX_SUMMARY_TEXT_LENGTH),
  }),
  isRelevant: ({ record }, { today }) => record.date >= today,
};

function isLessonChangeRelevant(
  { record, previousRecord }: RecordUpdate<Lesson>,
  { today, storedRecords }: DetectionContext<Lesson>,
): boolean {
  if (record.date < today) return false;
  if (record.state === 'normal') {
    return previousRecord !== null && previousRecord.state !== 'normal';
  }

  // A move is two records. The one at the old position reports it, when that day is still ahead.
  const originDate = previousRecord?.movedFrom ? undefined : record.movedFrom?.date;
  if (originDate === undefined || originDate < today) return true;
  return !storedRecords.some((lesson) => lesson.date === originDate);
}

function summarizeAbsence({ type, date, slot, subject }: Attendance): ChangeSummary | null {
  if (type === 'present' || type === 'other') return null;
  return { kind: 'absence', type, date, slot, subject };
}

const CHANGE_RULES: { [Name in CollectionName]?: ChangeRule<CollectionRecords[Name]> } = {
  grades: {
    kind: 'grade',
    summarize: ({ subject, value, kind }) => ({
      kind: 'grade',
      subject,
      value: truncateText(value, MAX_SUMMARY_TEXT_LENGTH),
      gradeKind: kind,
    }),
  },
  inbox: {
    kind: 'message',
    summarize: ({ senderName, subject }) => ({
      kind: 'message',
      senderName,
      subject: truncateText(subject, MAX_SUMMARY_TEXT_LENGTH),
    }),
    // A message older than every stored one comes from an older page; it did not just arrive.
    isRelevant: ({ record, previousRecord }, { storedRecords }) =>
      previousRecord === null &&
      !record.isRead &&
      record.sentAt >= (storedRecords[0]?.sentAt ?? ''),
  },
  tests: EVENT_RULE,
  homework: EVENT_RULE,
  sharedEvents: EVENT_RULE,
  notes: {
    kind: 'note',
    summarize: ({ category, teacher, text }) => ({
      kind: 'note',
      category,
      teacher,
      text: truncateText(text, MAX_SUMMARY_TEXT_LENGTH),
    }),
  },
  lessons: {
    kind: 'lesson',
    summarize: ({ state, date, slot, subject, teacher, room, movedTo }) => ({
      kind: 'lesson',
      state,
      date,
      slot,
      subject,
      teacher,
      room,
      movedTo,
    }),
    isRelevant: isLessonChangeRelevant,
  },
  attendance: { kind: 'absence', summarize: summarizeAbsence },
};

/** Null for a collection whose changes are not reported. */
export function getChangeKind(name: CollectionName): ChangeKind | null {
  return CHANGE_RULES[name]?.kind ?? null;
}

/** Returns the updates of a merge that the user should be told about. */
export function detectChanges<Name extends CollectionName>(
  name: Name,
  updates: RecordUpdate<CollectionRecords[Name]>[],
  context: DetectionContext<CollectionRecords[Name]>,
): DetectedChange[] {
  const rule: ChangeRule<CollectionRecords[Name]> | undefined = CHANGE_RULES[name];
  if (!rule) return [];

  return updates.flatMap((update) => {
    const summary = rule.summarize(update.record);
    const previousSummary = update.previousRecord && rule.summarize(update.previousRecord);
    if (summary === null || isEqual(summary, previousSummary)) return [];
    if (rule.isRelevant && !rule.isRelevant(update, context)) return [];
    return [{ recordId: update.record.id, isUpdate: previousSummary !== null, summary }];
  });
}
