import { z } from 'zod';

import type { Message, MessageBody } from '../../../domain/model';
import { parseValue } from '../../parseResponse';
import { joinNames } from '../../personName';
import { flagSchema, idSchema, optionalTextSchema } from '../api/fields';
import { createMessageAttachment } from '../attachments';
import { FOLDER_PATHS, getSenderName, senderSchema } from './messageList';
import { fetchWithArchiveFallback, type MessagesApi } from './messagesApi';
import { parseMessageText } from './messageText';

const receiverSchema = z
  .object({ firstName: optionalTextSchema, lastName: optionalTextSchema, name: optionalTextSchema })
  .transform((receiver) => joinNames(receiver.firstName, receiver.lastName) ?? receiver.name);

const messageDetailSchema = z.object({
  data: senderSchema.extend({
    Message: z.string(),
    senderId: idSchema.nullish().catch(null),
    senderGroup: optionalTextSchema,
    noReply: flagSchema,
    attachments: z.array(z.object({ id: idSchema, filename: z.string() })).nullish(),
    receivers: z.array(receiverSchema).nullish(),
  }),
});

export function mapMessageBody(json: unknown, message: Message): MessageBody {
  const detail = parseValue(messageDetailSchema, json, FOLDER_PATHS[message.folder]).data;
  const receiverNames = (detail.receivers ?? []).filter((name) => name !== null);
  const replyAccountId = message.folder === 'inbox' && !detail.noReply ? detail.senderId : null;
  return {
    id: message.id,
    content: parseMessageText(detail.Message),
    recipientNames: receiverNames.length > 0 ? receiverNames : message.recipientNames,
    attachments: (detail.attachments ?? []).map((file) =>
      createMessageAttachment(message.remoteRef, file.id, file.filename),
    ),
    reply: replyAccountId
      ? {
          recipient: {
            id: replyAccountId,
            name: getSenderName(detail),
            group: 'other',
            description: detail.senderGroup,
            remoteRef: replyAccountId,
          },
          threadRef: message.remoteRef,
        }
      : null,
  };
}

/** This request marks a received message as read, which the sender sees and nobody can undo. */
export async function fetchMessageBody(
  messagesApi: MessagesApi,
  message: Message,
): Promise<MessageBody> {
  const path = `${FOLDER_PATHS[message.folder]}/${encodeURIComponent(message.remoteRef)}`;
  return mapMessageBody(await fetchWithArchiveFallback(messagesApi, path), message);
}
