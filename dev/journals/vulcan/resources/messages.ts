import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { toSchoolDateTime } from '../../../../src/domain/schoolTime';
import { StatusError } from '../api/apiErrors';
import {
  isModifiedSinceLastSync,
  readPageSize,
  readParameter,
  type ApiRequest,
} from '../api/apiRequest';
import { readEnvelope } from '../api/envelopes';
import { authorizeBox, listBoxMessages, toBoxMessage, toMessageRow } from './mailbox';
import { getTeacherBox } from './messageBoxes';

const STATUS_READ = 1;
const STATUS_TRASHED = 2;

const statusSchema = z.object({
  BoxKey: z.string(),
  MessageKey: z.string(),
  Status: z.literal([STATUS_READ, STATUS_TRASHED]),
});
const correspondentSchema = z.object({ GlobalKey: z.string(), Name: z.string() });
const outgoingMessageSchema = z.object({
  BoxKey: z.string().optional(),
  Owner: z.string().optional(),
  Subject: z.string(),
  Content: z.string(),
  Sender: correspondentSchema.nullish(),
  Receiver: z.array(correspondentSchema),
  ThreadKey: z.guid().nullish(),
});

export function listMessages(apiRequest: ApiRequest, folder: 'inbox' | 'sent' | 'trash') {
  const boxRequest = authorizeBox(apiRequest, readParameter(apiRequest, 'box'));
  const messages = listBoxMessages(boxRequest).filter(
    (message) =>
      (message.isTrashed ? 'trash' : message.folder) === folder &&
      isModifiedSinceLastSync(apiRequest, message.readAt ?? message.sentAt),
  );
  const direction = apiRequest.state.switches.messageOrder === 'newestFirst' ? 'desc' : 'asc';
  return orderBy(messages, ['sentAt'], [direction])
    .slice(0, readPageSize(apiRequest))
    .map((message) => toMessageRow(boxRequest, message));
}

export function listAddressBook(apiRequest: ApiRequest) {
  const { pupil, year } = authorizeBox(apiRequest, readParameter(apiRequest, 'box'));
  return year.teachers.map((teacher) => ({ ...getTeacherBox(pupil.school, teacher), Group: 'P' }));
}

function applyStatus(apiRequest: ApiRequest, status: z.infer<typeof statusSchema>): void {
  const { state } = apiRequest;
  const messages = listBoxMessages(authorizeBox(apiRequest, status.BoxKey));
  const message = messages.find(({ key }) => key === status.MessageKey);
  if (!message) throw new StatusError(200);

  const isMarkingRead = status.Status === STATUS_READ;
  if (isMarkingRead) state.counters.markReadCount += 1;
  const change = isMarkingRead
    ? { readAt: message.readAt ?? toSchoolDateTime(state.getNow()) }
    : { isTrashed: true };
  state.messageStates.set(message.key, { ...state.messageStates.get(message.key), ...change });
}

export function setMessageStatus(apiRequest: ApiRequest): boolean {
  applyStatus(apiRequest, readEnvelope(apiRequest.request, statusSchema));
  return true;
}

export function setMessageStatuses(apiRequest: ApiRequest): boolean {
  const statuses = readEnvelope(apiRequest.request, z.array(statusSchema));
  for (const status of statuses) applyStatus(apiRequest, status);
  return true;
}

export function sendMessage(apiRequest: ApiRequest) {
  const envelope = readEnvelope(apiRequest.request, outgoingMessageSchema);
  const boxKey = envelope.BoxKey ?? envelope.Owner;
  if (!boxKey || !envelope.Sender) throw new StatusError(-1, { httpStatus: 500 });
  const boxRequest = authorizeBox(apiRequest, boxKey);
  const { state, pupil, year } = boxRequest;
  if (envelope.Sender.GlobalKey !== boxKey) throw new StatusError(100);

  const teachers = [...year.teachers, ...year.messages.flatMap((item) => item.correspondents)];
  const [firstRecipient, ...otherRecipients] = envelope.Receiver.map(({ GlobalKey }) => {
    const teacher = teachers.find(
      (candidate) => getTeacherBox(pupil.school, candidate).GlobalKey === GlobalKey,
    );
    if (!teacher) throw new StatusError(200);
    return teacher;
  });
  if (!firstRecipient) throw new StatusError(214, { message: 'Wybierz adresata wiadomości' });

  const message = pupil.demoStudent.sendMessage({
    recipients: [firstRecipient, ...otherRecipients],
    subject: envelope.Subject,
    html: envelope.Content,
  });
  state.senderBoxKeys.set(message, boxKey);
  state.counters.sendCount += 1;
  if (envelope.ThreadKey) {
    const { key } = toBoxMessage(boxRequest, message);
    state.messageStates.set(key, { threadKey: envelope.ThreadKey });
  }
  return toMessageRow(boxRequest, toBoxMessage(boxRequest, message));
}
