import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Message, MessageFolder } from '../../../domain/model';
import { createPreview } from '../../../domain/richText';
import type { StudentContext } from '../../journalAdapter';
import { joinNames } from '../../personName';
import type { RecordBatch } from '../../syncTask';
import {
  dateTimeSchema,
  flagSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
} from '../api/fields';
import { createBatch, parseRecordList } from '../api/recordList';
import { getScopeStartDate } from '../schoolYear';
import type { MessagesApi } from './messagesApi';
import { parseMessageText } from './messageText';

const PAGE_SIZE = 50;
const MAX_PAGES_PER_SYNC = 20;

export const FOLDER_PATHS: Record<MessageFolder, string> = {
  inbox: 'inbox/messages',
  sent: 'outbox/messages',
};

export const senderSchema = z.object({
  senderName: optionalTextSchema,
  senderFirstName: optionalTextSchema,
  senderLastName: optionalTextSchema,
});

const messageSchema = senderSchema
  .extend({
    messageId: idSchema,
    topic: optionalTextSchema,
    content: optionalTextSchema,
    sendDate: dateTimeSchema,
    readDate: optionalTextSchema,
    receiverName: optionalTextSchema,
    receiverFirstName: optionalTextSchema,
    receiverLastName: optionalTextSchema,
    isAnyFileAttached: flagSchema,
  })
  .transform((row) => ({ ...row, Id: row.messageId }));

type MessageRow = z.infer<typeof messageSchema>;

const totalSchema = z.object({ total: numberSchema });

/** `senderName` puts the surname first, unlike every other name in the app. */
export function getSenderName(sender: z.infer<typeof senderSchema>): string {
  return joinNames(sender.senderFirstName, sender.senderLastName) ?? sender.senderName ?? '';
}

function mapMessage(row: MessageRow, id: string, folder: MessageFolder, ownName: string): Message {
  const isSent = folder === 'sent';
  const receiverName = joinNames(row.receiverFirstName, row.receiverLastName) ?? row.receiverName;
  return {
    id,
    folder,
    senderName: isSent ? ownName : getSenderName(row),
    recipientNames: [isSent ? receiverName : ownName].filter((name): name is string =>
      Boolean(name),
    ),
    subject: row.topic ?? '',
    preview: createPreview(parseMessageText(row.content ?? '')),
    sentAt: row.sendDate,
    isRead: isSent || row.readDate !== null,
    hasAttachments: row.isAnyFileAttached,
    remoteRef: row.messageId,
  };
}

async function fetchPage(messagesApi: MessagesApi, folder: MessageFolder, pageNumber: number) {
  const path = FOLDER_PATHS[folder];
  const json = await messagesApi.fetchJson(`${path}?page=${pageNumber}&limit=${PAGE_SIZE}`);
  const list = parseRecordList(
    { path, rootKey: 'data', idPrefix: `${folder}-`, idKey: 'messageId', rowSchema: messageSchema },
    Array.isArray(json) ? { data: json } : json,
  );
  const rowCount = list.rows.length + list.unreadableRecords.length;
  const total = totalSchema.safeParse(json).data?.total ?? Infinity;
  return { ...list, hasMorePages: rowCount >= PAGE_SIZE && pageNumber * PAGE_SIZE < total };
}

/**
 * Tells whether the folder has stored messages, from the newest ids of earlier syncs. The previous
 * id is kept beside the new one, in case the app stops before it stores this sync's messages.
 */
function createStoredMessageTracker(
  { lookupCache, isMessageStored }: StudentContext,
  folder: MessageFolder,
) {
  const cacheName = `${folder}NewestIds`;
  const knownIds = z.array(z.string()).catch([]).parse(lookupCache.get(cacheName));
  const storedId = knownIds.find((id) => isMessageStored(id));
  return {
    hasStoredMessages: storedId !== undefined,
    saveNewestId(newestId: string | undefined) {
      if (newestId === undefined || newestId === knownIds[0]) return;
      lookupCache.set(cacheName, storedId ? [newestId, storedId] : [newestId]);
    },
  };
}

/** Loads page 1, and further pages until one reaches the stored messages, so that no gap forms. */
async function fetchNewestPages(
  messagesApi: MessagesApi,
  context: StudentContext,
  folder: MessageFolder,
) {
  const tracker = createStoredMessageTracker(context, folder);
  const list = await fetchPage(messagesApi, folder, 1);
  const getIds = () => list.rows.map((row) => `${list.idPrefix}${row.Id}`);

  for (let pageNumber = 2; pageNumber <= MAX_PAGES_PER_SYNC; pageNumber += 1) {
    const isEveryMessageNew = !getIds().some((id) => context.isMessageStored(id));
    if (!list.hasMorePages || !tracker.hasStoredMessages || !isEveryMessageNew) break;
    const page = await fetchPage(messagesApi, folder, pageNumber);
    // Offsets shift when a message arrives between two requests.
    list.rows = uniqBy([...list.rows, ...page.rows], (row) => row.Id);
    list.unreadableRecords.push(...page.unreadableRecords);
    list.hasMorePages = page.hasMorePages;
  }
  tracker.saveNewestId(getIds()[0]);
  return list;
}

/** Listing has no side effect: only opening a message marks it as read. */
export async function loadMessagePage(
  messagesApi: MessagesApi,
  context: StudentContext,
  folder: MessageFolder,
  pageNumber: number,
): Promise<RecordBatch<MessageFolder>> {
  const isFirstPage = pageNumber === 1;
  const list = await (isFirstPage
    ? fetchNewestPages(messagesApi, context, folder)
    : fetchPage(messagesApi, folder, pageNumber));

  // Messages sent in the same second can lie on two pages, so both bounds are exclusive.
  const sendDates = list.rows.map((row) => row.sendDate).sort();
  const [oldestDate, newestDate] = [sendDates[0], sendDates.at(-1)];
  const scopeStartDate = getScopeStartDate(context);
  const isOnPage = ({ sentAt }: Message) =>
    sentAt >= scopeStartDate &&
    (isFirstPage || (newestDate !== undefined && sentAt < newestDate)) &&
    (!list.hasMorePages || (oldestDate !== undefined && sentAt > oldestDate));

  const ownName = context.student.accountHolderName ?? '';
  return {
    ...createBatch<MessageFolder, MessageRow>(
      list,
      (row, id) => mapMessage(row, id, folder, ownName),
      isOnPage,
    ),
    hasMorePages: list.hasMorePages,
  };
}
