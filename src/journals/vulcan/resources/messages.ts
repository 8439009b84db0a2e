import { compact } from 'es-toolkit';
import { z } from 'zod';

import type { DateString, Message, MessageBody, MessageFolder } from '../../../domain/model';
import { createPreview, parseRichText } from '../../../domain/richText';
import { FIRST_LAST_ID, PAGE_SIZE } from '../api/paging';
import type { PupilClient } from '../api/pupilClient';
import { dateTimeSchema, withLegacyNames } from '../schemas/dates';
import { createListSchema, optionalTextSchema } from '../schemas/fields';
import { attachmentListSchema, toAttachments } from './attachments';
import { parseList, type ParsedList } from './batch';
import { parseBoxName } from './boxName';
import { getMessageBox, toRecipient } from './recipients';

const FOLDER_PATHS: Record<MessageFolder, string> = {
  inbox: 'mobile/messages/received/byBox',
  sent: 'mobile/messages/sent/byBox',
};

const rowKeySchema = z.object({ Id: z.string() });
const correspondentSchema = z.object({
  GlobalKey: optionalTextSchema,
  Name: z
    .string()
    .nullish()
    .transform((name) => name ?? ''),
});

export const messageSchema = withLegacyNames(
  { SentAt: 'DateSent', ReadAt: 'DateRead' },
  rowKeySchema.extend({
    ThreadKey: optionalTextSchema,
    Subject: optionalTextSchema,
    Content: z.string().nullish(),
    SentAt: dateTimeSchema,
    // Only its presence matters.
    ReadAt: z.union([z.string(), z.object({})]).nullish(),
    Sender: correspondentSchema,
    Receiver: createListSchema(correspondentSchema),
    Attachments: attachmentListSchema,
    Withdrawn: z.boolean().nullish(),
  }),
);

export type MessageRow = z.infer<typeof messageSchema>;

export function createMessageId(folder: MessageFolder, rowId: string): string {
  return `${folder}:${rowId}`;
}

export function toMessage(
  row: MessageRow,
  folder: MessageFolder,
  formTutorKeys: string[],
): { message: Message; body: MessageBody } {
  const id = createMessageId(folder, row.Id);
  const content = parseRichText(row.Content ?? '');
  const recipientNames = compact(row.Receiver.map(({ Name }) => parseBoxName(Name).personName));
  const attachments = toAttachments(row.Attachments, id);
  const { GlobalKey, Name } = row.Sender;
  const reply =
    folder === 'inbox' && GlobalKey
      ? {
          recipient: toRecipient({ GlobalKey, Name }, formTutorKeys),
          threadRef: row.ThreadKey ?? '',
        }
      : null;

  return {
    message: {
      id,
      folder,
      senderName: parseBoxName(Name).personName,
      recipientNames,
      subject: row.Subject ?? '',
      preview: createPreview(content),
      sentAt: row.SentAt,
      isRead: folder === 'sent' || Boolean(row.ReadAt),
      hasAttachments: attachments.length > 0,
      remoteRef: row.Id,
    },
    body: { id, content, recipientNames, attachments, reply },
  };
}

/**
 * Returns the messages that were sent or read since `startDate`. The API has no second page,
 * because `lastId` is an integer and message ids are UUIDs, so a full page is incomplete.
 */
export async function fetchMessageRows(
  client: PupilClient,
  folder: MessageFolder,
  startDate: DateString,
  priority?: number,
): Promise<ParsedList<MessageRow>> {
  const { rawRows, isComplete } = await client.fetchList({
    path: FOLDER_PATHS[folder],
    query: {
      box: getMessageBox(client).key,
      lastSyncDate: `${startDate} 00:00:00`,
      lastId: FIRST_LAST_ID,
      pageSize: PAGE_SIZE,
    },
    priority,
  });
  const rowList = { rawRows, isComplete: isComplete && rawRows.length < PAGE_SIZE };
  const list = parseList(messageSchema, rowList, 'Messages', (rawRow) => {
    const key = rowKeySchema.safeParse(rawRow).data;
    return key ? createMessageId(folder, key.Id) : null;
  });
  return { ...list, rows: list.rows.filter((row) => !row.Withdrawn) };
}
