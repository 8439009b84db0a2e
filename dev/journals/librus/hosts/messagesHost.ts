import { GROUP_IDS } from '../accounts';
import { formatSessionCookie } from '../cookies';
import {
  addCookies,
  createJson,
  createPage,
  createRedirect,
  type Route,
  type RouteHandler,
} from '../http';
import { createMessagesError, getOwnerName, type MailboxHandler } from '../messages/mailbox';
import {
  getAttachmentLink,
  getMessage,
  getMessagePage,
  getUnreadCount,
} from '../messages/readMessages';
import {
  getReceiverTypes,
  getStaffReceivers,
  getTeacherSubjects,
  sendMessage,
} from '../messages/sendMessages';

const finishHandoff: RouteHandler = ({ params: [token] }, state) => {
  const account = state.handoffTokens.consumeToken(token);
  if (!account) return createPage('<h1>Nieprawidłowy token</h1>', 401);
  const sessionId = state.sessions.messages.issueToken(account);
  return addCookies(createRedirect('/nowy'), formatSessionCookie(sessionId));
};

function requireSession(handleRequest: MailboxHandler): RouteHandler {
  return (request, state) => {
    const account = state.sessions.messages.findValue(request.cookies.DZIENNIKSID);
    if (!account?.studentName || state.switches.isMessagesModuleOff) {
      return createMessagesError(401, 'UNAUTHORIZED');
    }
    return handleRequest(request, { account, student: state.students[account.studentName], state });
  };
}

const getOwner: MailboxHandler = (_request, mailbox) => {
  const { id, role } = mailbox.account;
  const { firstName, lastName } = getOwnerName(mailbox);
  return createJson({
    accountId: id,
    firstName,
    lastName,
    groupId: String(GROUP_IDS[role]),
    groupName: role === 'parent' ? 'Rodzic' : 'Uczeń',
    originSystem: 'synergia',
    accessToAttachments: true,
  });
};

const getEmptyPage: MailboxHandler = () => createJson({ data: [], total: 0 });
const getEmptyClasses: MailboxHandler = () => createJson({ classes: [] });

export const MESSAGES_ROUTES: Route[] = [
  ['GET /pobierz\\d+/MultiDomainLogon/token/([^/]+)/login/.+', finishHandoff],
  ['GET /nowy', () => createRedirect('http://wiadomosci.librus.pl/nowy/')],
  ['GET /api/me', requireSession(getOwner)],
  ['GET /api/(inbox|outbox)/messages', requireSession(getMessagePage)],
  ['GET /api/(inbox|outbox)/messages/(\\d+)', requireSession(getMessage)],
  ['GET /api/inbox/unreadMessagesCount', requireSession(getUnreadCount)],
  ['GET /api/(?:archive/inbox|archive/outbox|trash-bin)/messages', requireSession(getEmptyPage)],
  ['GET /api/attachments/(\\d+)/messages/(\\d+)', requireSession(getAttachmentLink)],
  ['GET /api/receivers/types', requireSession(getReceiverTypes)],
  ['GET /api/receivers/groups/school-employees', requireSession(getStaffReceivers)],
  ['GET /api/receivers/groups/students-and-attendants', requireSession(getEmptyClasses)],
  ['GET /api/receivers/student-subjects', requireSession(getTeacherSubjects)],
  ['POST /api/messages(/reply)?', requireSession(sendMessage)],
];
