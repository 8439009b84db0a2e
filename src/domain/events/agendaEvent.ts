import type {
  AgendaEvent,
  EventContent,
  JournalEvent,
  OwnEvent,
  SharedEvent,
  ShareStatus,
} from '../model';
import { compareStrings } from '../text';

const NO_JOURNAL_FIELDS = { startTime: null, teacher: null, assignedDate: null, attachments: [] };

export function getEventContent(event: EventContent): EventContent {
  const { type, date, slot, subject, topic, notes } = event;
  return { type, date, slot, subject, topic, notes };
}

function getShareStatus({ share, refusedOperation }: OwnEvent, isQueued: boolean): ShareStatus {
  if (share) return isQueued ? 'queued' : 'published';
  if (refusedOperation === 'publish') return 'shareRefused';
  if (refusedOperation === 'delete') return 'unshareRefused';
  return isQueued ? 'unshareQueued' : 'private';
}

export function fromJournalEvent(event: JournalEvent, isDone: boolean): AgendaEvent {
  return { ...event, source: 'journal', isDone, authorName: null, shareStatus: null };
}

export function fromOwnEvent(event: OwnEvent, isDone: boolean, isQueued: boolean): AgendaEvent {
  return {
    ...getEventContent(event),
    ...NO_JOURNAL_FIELDS,
    id: event.id,
    source: 'own',
    isDone,
    authorName: null,
    shareStatus: getShareStatus(event, isQueued),
  };
}

export function fromSharedEvent(event: SharedEvent, isDone: boolean): AgendaEvent {
  return {
    ...getEventContent(event),
    ...NO_JOURNAL_FIELDS,
    id: event.id,
    source: 'shared',
    isDone,
    authorName: event.authorName,
    shareStatus: null,
  };
}

const SLOT_AFTER_LESSONS = Number.MAX_SAFE_INTEGER;

/** By date, then by lesson; events without a lesson end their day. */
export function compareAgendaEvents(left: AgendaEvent, right: AgendaEvent): number {
  return (
    compareStrings(left.date, right.date) ||
    (left.slot ?? SLOT_AFTER_LESSONS) - (right.slot ?? SLOT_AFTER_LESSONS) ||
    compareStrings(left.startTime ?? '', right.startTime ?? '')
  );
}
