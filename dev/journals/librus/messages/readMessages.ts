import { getDatePart, toSchoolDateTime } from '../../../../src/domain/schoolTime';
import type { DemoMessage, PersonName } from '../../demo/demoSchool';
import { createDownloadLink } from '../hosts/sandboxHost';
import { createJson, encodeBase64 } from '../http';
import {
  createMessagesError,
  formatListedName,
  getOwnerName,
  getStaffAccountId,
  listMessages,
  type Mailbox,
  type MailboxHandler,
} from './mailbox';

const PREVIEW_BYTE_COUNT = 150;
const DEFAULT_PAGE_SIZE = 10;

const toFolder = (box?: string) => (box === 'inbox' ? 'inbox' : 'sent');
const formatDateTime = (dateTime: string) => dateTime.replace(' ', 'T');
const getReadKey = (message: DemoMessage, { account }: Mailbox) => `${account.id}:${message.id}`;

function getReadDate(message: DemoMessage, mailbox: Mailbox): string | null {
  const readTime = message.isRead
    ? message.sentAt
    : mailbox.state.messageReadTimes.get(getReadKey(message, mailbox));
  return readTime ? formatDateTime(readTime) : null;
}

/** The server wraps some bodies in XML and leaves others bare. */
function formatBody({ id, html }: DemoMessage): string {
  if (id % 2 === 1) return html;
  const content = html.replaceAll(']]>', ']]]]><![CDATA[>');
  return `<Message><Content><![CDATA[${content}]]></Content><Actions><Actions/></Actions></Message>`;
}

function toNameFields(prefix: 'sender' | 'receiver', person: PersonName) {
  return {
    [`${prefix}FirstName`]: person.firstName,
    [`${prefix}LastName`]: person.lastName,
    [`${prefix}Name`]: formatListedName(person),
  };
}

function toHeaderFields(message: DemoMessage) {
  return {
    messageId: String(message.id),
    topic: message.subject,
    sendDate: formatDateTime(message.sentAt),
    tags: [],
    otherNodeUuid: null,
    otherNodeAccountId: null,
  };
}

function toListItem(message: DemoMessage, mailbox: Mailbox) {
  const [correspondent] = message.correspondents;
  return {
    ...toHeaderFields(message),
    // The cut can fall inside a character, a tag or the wrapper.
    content: Buffer.from(formatBody(message)).subarray(0, PREVIEW_BYTE_COUNT).toString('base64'),
    isAnyFileAttached: message.files.length > 0,
    category: null,
    ...(message.folder === 'inbox'
      ? { ...toNameFields('sender', correspondent), readDate: getReadDate(message, mailbox) }
      : toNameFields('receiver', correspondent)),
  };
}

function toDetail(message: DemoMessage, mailbox: Mailbox) {
  const owner = { ...getOwnerName(mailbox), accountId: String(mailbox.account.id) };
  const [firstCorrespondent] = message.correspondents;
  const isReceived = message.folder === 'inbox';
  const sender = isReceived
    ? { ...firstCorrespondent, accountId: getStaffAccountId(firstCorrespondent) }
    : owner;
  const receivers = isReceived
    ? [owner]
    : message.correspondents.map((teacher) => ({
        ...teacher,
        accountId: getStaffAccountId(teacher),
      }));

  return {
    ...toHeaderFields(message),
    ...toNameFields('sender', sender),
    senderId: sender.accountId,
    Message: encodeBase64(formatBody(message)),
    readDate: isReceived ? getReadDate(message, mailbox) : null,
    attachments: message.files.map(({ id, name }) => ({ id: String(id), filename: name })),
    attachementInfo: '',
    noReply: message.canReply ? 0 : 1,
    archive: 0,
    isMessageWithdrawn: 0,
    enableMessageWithdrawn: 0,
    originalMessage: '',
    originalTopic: '',
    myMessage: isReceived ? '0' : '1',
    receiversCount: receivers.length,
    readedCount: 0,
    receivers: receivers.map((receiver) => ({
      receiverId: receiver.accountId,
      firstName: receiver.firstName,
      lastName: receiver.lastName,
      name: formatListedName(receiver),
      isCc: '0',
      isBcc: '0',
    })),
  };
}

function matchesFilters(message: DemoMessage, query: URLSearchParams, mailbox: Mailbox): boolean {
  const date = getDatePart(message.sentAt);
  const searchText = query.get('search')?.toLowerCase() ?? '';
  return (
    !query.has('category') &&
    (query.get('unreadOnly') !== '1' || !getReadDate(message, mailbox)) &&
    date >= (query.get('sDate') ?? date) &&
    date <= (query.get('eDate') ?? date) &&
    message.subject.toLowerCase().includes(searchText)
  );
}

export const getMessagePage: MailboxHandler = ({ query, params: [box] }, mailbox) => {
  const page = Number(query.get('page') ?? 1);
  const limit = Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  if (!(page >= 1 && limit >= 1)) return createMessagesError(400, 'INVALID_PAGINATION', 'page');
  const messages = listMessages(mailbox, toFolder(box)).filter((message) =>
    matchesFilters(message, query, mailbox),
  );
  const pageMessages = messages.slice((page - 1) * limit, page * limit);
  const data = pageMessages.map((message) => toListItem(message, mailbox));
  return createJson({ data, total: messages.length });
};

export const getUnreadCount: MailboxHandler = (_request, mailbox) => {
  const inbox = listMessages(mailbox, 'inbox').filter((message) => !getReadDate(message, mailbox));
  const otherCounts = { notes: 0, alerts: 0, substitutions: 0, absences: 0, justifications: 0 };
  return createJson({ data: { inbox: inbox.length, ...otherCounts, trash: 0 } });
};

export const getMessage: MailboxHandler = ({ params: [box, messageId] }, mailbox) => {
  const { state } = mailbox;
  const message = listMessages(mailbox, toFolder(box)).find(({ id }) => String(id) === messageId);
  if (!message) return createMessagesError(404, 'NOT_FOUND');
  if (message.folder === 'inbox') state.counters.messageBodyRequests += 1;
  if (!getReadDate(message, mailbox)) {
    state.messageReadTimes.set(getReadKey(message, mailbox), toSchoolDateTime(state.getNow()));
  }
  return createJson({ data: toDetail(message, mailbox) });
};

export const getAttachmentLink: MailboxHandler = ({ params: [fileId, messageId] }, mailbox) => {
  const message = listMessages(mailbox).find(({ id }) => String(id) === messageId);
  const file = message?.files.find(({ id }) => String(id) === fileId);
  if (!file) return createMessagesError(404, 'NOT_FOUND');
  const downloadLink = createDownloadLink(file, mailbox.state);
  return createJson({ data: { status: 'ok', downloadLink } });
};
