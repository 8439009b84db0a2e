import { uniq } from 'es-toolkit';
import { Base64 } from 'js-base64';

import type { OutgoingMessage } from '../../../domain/model';
import { DeliveryUnknownError } from '../../journalError';
import { createStatusError, isHtmlPage, isSuccess } from '../api/responses';
import type { MessagesApi } from './messagesApi';
import { encodeMessageText } from './messageText';

function createRequestBody({ recipients, subject, text, threadRef }: OutgoingMessage) {
  const accountIds = uniq(recipients.map(({ remoteRef }) => remoteRef));
  return {
    receivers: { schoolReceivers: accountIds.map((accountId) => ({ accountId })) },
    topic: Base64.encode(subject),
    content: encodeMessageText(text),
    storageId: null,
    category: 'normal',
    ...(threadRef !== null && { originalMessageId: Number(threadRef) }),
  };
}

/** The API has no idempotency key, so the session is checked first and the request never repeats. */
export async function sendMessage(
  messagesApi: MessagesApi,
  message: OutgoingMessage,
): Promise<void> {
  const body = createRequestBody(message);
  await messagesApi.fetchJson('me');

  const path = message.threadRef === null ? 'messages' : 'messages/reply';
  const response = await messagesApi.postJson(path, body).catch(() => {
    throw new DeliveryUnknownError(`POST ${path} got no response`);
  });
  const { status } = response;
  if (isSuccess(response) && !isHtmlPage(response)) return;
  if (status >= 400 && status < 500) throw createStatusError('rejected', status);
  throw new DeliveryUnknownError(`POST ${path} got an inconclusive response with status ${status}`);
}
