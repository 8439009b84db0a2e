import { attempt, compact, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { DemoTeacher, DemoYear } from '../../demo/demoSchool';
import { createJson } from '../http';
import {
  createMessagesError,
  formatListedName,
  getStaffAccountId,
  listMessages,
  type MailboxHandler,
} from './mailbox';

const RECEIVER_TYPES: {
  id: string;
  name: string;
  isMember: (teacher: DemoTeacher, year: DemoYear) => boolean;
}[] = [
  { id: 'tutors', name: 'Wychowawcy', isMember: (teacher, { tutor }) => teacher === tutor },
  { id: 'teachers', name: 'Nauczyciele', isMember: ({ role }) => role === 'teacher' },
  { id: 'headteachers', name: 'Dyrekcja', isMember: ({ role }) => role === 'headteacher' },
  { id: 'counsellor', name: 'Pedagog', isMember: ({ role }) => role === 'counsellor' },
  { id: 'secretary', name: 'Sekretariat', isMember: ({ role }) => role === 'secretary' },
  { id: 'librarian', name: 'Biblioteka', isMember: () => false },
  { id: 'parentsCouncil', name: 'Klasowa rada rodziców', isMember: () => false },
];

const encodedTextSchema = z
  .base64()
  .min(1)
  .transform((text) => Buffer.from(text, 'base64').toString());

const outgoingMessageSchema = z.object({
  receivers: z.object({ schoolReceivers: z.array(z.object({ accountId: z.string() })).max(50) }),
  topic: encodedTextSchema,
  content: encodedTextSchema,
  originalMessageId: z.int().optional(),
});

export const getReceiverTypes: MailboxHandler = () => {
  const list = RECEIVER_TYPES.map(({ id, name }) => ({ id, name }));
  return createJson({ data: { defaultGroup: 'teachers', list } });
};

export const getStaffReceivers: MailboxHandler = ({ query }, { student }) => {
  const type = RECEIVER_TYPES.find(({ id }) => id === query.get('receiverType'));
  if (!type) return createMessagesError(400, 'INVALID_RECEIVER_TYPE', 'receiverType');
  const year = student.getYear();
  const receivers = year.teachers
    .filter((teacher) => type.isMember(teacher, year))
    .map((teacher) => ({
      accountId: getStaffAccountId(teacher),
      userId: String(teacher.id),
      label: formatListedName(teacher),
    }));
  return createJson({ receivers });
};

export const getTeacherSubjects: MailboxHandler = (_request, { student }) => {
  if (student.description.content === 'messagesOnly') return createMessagesError(403, 'FORBIDDEN');
  const data = student.getYear().subjects.map(({ name, teacher }) => ({
    teacherIdentifier: Number(getStaffAccountId(teacher)),
    subject: name,
  }));
  return createJson({ data });
};

export const sendMessage: MailboxHandler = ({ body = '', headers, params: [reply] }, mailbox) => {
  const { student, state, account } = mailbox;
  const [, json] = attempt((): unknown => JSON.parse(body));
  const { data } = outgoingMessageSchema.safeParse(json);
  if (!data || !headers['content-type']?.startsWith('application/json')) {
    return createMessagesError(400, 'INVALID_REQUEST');
  }

  const original = listMessages(mailbox, 'inbox').find(({ id }) => id === data.originalMessageId);
  if (reply && !original?.canReply) {
    return createMessagesError(422, 'INVALID_ORIGINAL_MESSAGE', 'originalMessageId');
  }
  const accountIds = data.receivers.schoolReceivers.map(({ accountId }) => accountId);
  if (uniq(accountIds).length < accountIds.length) {
    return createMessagesError(422, 'DUPLICATED_RECEIVERS', 'receivers');
  }
  const { teachers } = student.getYear();
  const [firstRecipient, ...otherRecipients] = compact(
    accountIds.map((id) => teachers.find((teacher) => getStaffAccountId(teacher) === id)),
  );
  if (!firstRecipient || otherRecipients.length + 1 < accountIds.length) {
    return createMessagesError(422, 'INVALID_RECEIVERS', 'receivers');
  }

  const message = student.sendMessage({
    recipients: [firstRecipient, ...otherRecipients],
    subject: data.topic,
    html: data.content,
  });
  state.messageAuthors.set(message, account);
  // The response to a reply has no message id.
  return createJson({ data: { messageId: reply ? undefined : message.id, status: 'sent' } }, 201);
};
