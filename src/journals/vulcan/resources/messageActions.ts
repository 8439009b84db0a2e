import type {
  JournalErrorKind,
  Message,
  MessageBody,
  OutgoingMessage,
} from '../../../domain/model';
import { escapeHtml } from '../../../domain/richText';
import { addDaysToDate, getDatePart } from '../../../domain/schoolTime';
import { DeliveryUnknownError, JournalError } from '../../journalError';
import { PRIORITIES } from '../api/apiClient';
import type { PupilClient } from '../api/pupilClient';
import { fetchMessageRows, toMessage } from './messages';
import { getMessageBox } from './recipients';

const READ_STATUS = 1;

/** The failures that can occur after the server has stored a message. */
const AMBIGUOUS_ERROR_KINDS: JournalErrorKind[] = [
  'unreachable',
  'malformedResponse',
  'responseTooLarge',
  'serverError',
];

/** The API has no call for one message, so this lists the messages since the day before it. */
async function fetchMessageBody(client: PupilClient, message: Message): Promise<MessageBody> {
  const startDate = addDaysToDate(getDatePart(message.sentAt), -1);
  const { rows } = await fetchMessageRows(client, message.folder, startDate, PRIORITIES.userAction);
  const row = rows.find(({ Id }) => Id === message.remoteRef);
  if (!row) throw new JournalError('rejected', 'The journal no longer lists the message');
  return toMessage(row, message.folder, client.reference.formTutorKeys).body;
}

export async function openMessage(
  client: PupilClient,
  message: Message,
  storedBody: MessageBody | null,
): Promise<MessageBody> {
  const body = storedBody ?? (await fetchMessageBody(client, message));
  if (!message.isRead) {
    await client.fetchPayload({
      method: 'POST',
      path: 'mobile/messages/status',
      payload: {
        BoxKey: getMessageBox(client).key,
        MessageKey: message.remoteRef,
        Status: READ_STATUS,
      },
      priority: PRIORITIES.userAction,
    });
  }
  return body;
}

function toSendError(error: unknown): unknown {
  if (!(error instanceof JournalError) || !AMBIGUOUS_ERROR_KINDS.includes(error.kind)) return error;
  const { statusCode = 0 } = error.details;
  const isHttpRefusal = statusCode >= 400 && statusCode < 500;
  return isHttpRefusal
    ? new JournalError('rejected', error.message, error.details)
    : new DeliveryUnknownError(error.message);
}

export async function sendMessage(client: PupilClient, message: OutgoingMessage): Promise<void> {
  const box = getMessageBox(client);
  try {
    await client.fetchPayload({
      method: 'POST',
      path: 'mobile/messages',
      payload: {
        BoxKey: box.key,
        Subject: message.subject,
        Content: `<p>${escapeHtml(message.text).replace(/\r?\n/g, '<br>')}</p>`,
        Sender: { GlobalKey: box.key, Name: box.name },
        Receiver: message.recipients.map(({ id, remoteRef }) => ({
          GlobalKey: id,
          Name: remoteRef,
        })),
        ThreadKey: message.threadRef || undefined,
      },
      priority: PRIORITIES.userAction,
    });
  } catch (error) {
    throw toSendError(error);
  }
}
