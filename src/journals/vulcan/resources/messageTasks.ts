import type { DateString, DateTimeString, Message, MessageFolder } from '../../../domain/model';
import { addDaysToDate } from '../../../domain/schoolTime';
import type { SyncTask } from '../../syncTask';
import { PRIORITIES } from '../api/apiClient';
import type { PupilClient } from '../api/pupilClient';
import { isSchoolYearOver } from './dateRanges';
import { createMessageId, fetchMessageRows, toMessage } from './messages';

const RECENT_DAY_COUNT = 14;
const WINDOW_DAY_COUNT = 120;
const ARCHIVE_START_DATE = '2000-01-01';

/** The messages sent from the start of `startDate` until the start of `nextDate`. */
interface MessageRange {
  startDate: DateString;
  nextDate: DateString | null;
}

async function loadMessages(
  client: PupilClient,
  folder: MessageFolder,
  { startDate, nextDate }: MessageRange,
  priority?: number,
) {
  const { context, reference } = client;
  const isCovered = (sentAt: DateTimeString) =>
    sentAt >= startDate && (nextDate === null || sentAt < nextDate);
  const list = await fetchMessageRows(client, folder, startDate, priority);
  // An older message is listed when it was read recently. It is updated, but never added as new.
  const messages = list.rows
    .filter(({ Id, SentAt }) =>
      SentAt < startDate ? context.isMessageStored(createMessageId(folder, Id)) : isCovered(SentAt),
    )
    .map((row) => toMessage(row, folder, reference.formTutorKeys));
  // Messages of a finished school year stay on the device, whatever the server still lists.
  const canDelete = list.isComplete && !isSchoolYearOver(context);

  return {
    records: messages.map(({ message }) => message),
    messageBodies: messages.map(({ body }) => body),
    unreadableRecords: list.unreadableRecords,
    isInScope: ({ sentAt }: Message) =>
      canDelete && isCovered(sentAt) && sentAt >= context.student.schoolYear.startDate,
  };
}

/** Page 1 holds the last two weeks. Page 2, the last, holds every older message. */
export function createMessagePageTask(
  client: PupilClient,
  folder: MessageFolder,
  pageNumber: number,
): SyncTask {
  const recentStartDate = addDaysToDate(client.context.today, -RECENT_DAY_COUNT);
  const isFirstPage = pageNumber === 1;
  const range = isFirstPage
    ? { startDate: recentStartDate, nextDate: null }
    : { startDate: ARCHIVE_START_DATE, nextDate: recentStartDate };
  const priority = folder === 'inbox' ? PRIORITIES.firstScreen : undefined;
  return {
    resource: folder,
    scopeKey: `${folder}:page${pageNumber}`,
    refresh: isFirstPage ? 'routine' : 'daily',
    async load() {
      return {
        ...(await loadMessages(client, folder, range, priority)),
        hasMorePages: isFirstPage,
      };
    },
  };
}

/** Loads the months before page 1, and notices the messages that were deleted there. */
export function createMessageWindowTask(client: PupilClient, folder: MessageFolder): SyncTask {
  const { today } = client.context;
  return {
    resource: folder,
    scopeKey: `${folder}:earlier`,
    refresh: 'daily',
    isSupplementary: true,
    load: () =>
      loadMessages(client, folder, {
        startDate: addDaysToDate(today, -WINDOW_DAY_COUNT),
        nextDate: addDaysToDate(today, -RECENT_DAY_COUNT),
      }),
  };
}
