import { encodeBase64 } from '../http';
import { createTestClient, createTestServer, SYNERGIA_URL } from '../testClient';
import { LIBRUS_LOGINS } from '../testLogins';

let librus, client;
beforeEach(() => {
  ({ librus, client } = createTestServer());
  client.logIn(LIBRUS_LOGINS.parent);
  client.openMailbox();
});

const listInbox = (query = 'page=1&limit=50') =>
  client.requestMailbox(`inbox/messages?${query}`).json.data;
const countUnread = (owner) => owner.requestMailbox('inbox/unreadMessagesCount').json.data.inbox;
const openNewestMessage = () =>
  client.requestMailbox(`inbox/messages/${listInbox()[0].messageId}`).json.data;

function postMessage(path, accountId, fields = {}) {
  const message = {
    receivers: { schoolReceivers: [{ accountId }] },
    topic: encodeBase64('Zgoda'),
    content: encodeBase64('a &lt; b &amp; "ć"'),
    ...fields,
  };
  const headers = { 'content-type': 'application/json' };
  return client.requestMailbox(path, { method: 'POST', headers, body: JSON.stringify(message) });
}

function requestDownloadLink() {
  const { messageId, attachments } = openNewestMessage();
  const path = `attachments/${attachments[0].id}/messages/${messageId}`;
  return client.requestMailbox(path).json.data.downloadLink;
}

it('ends the handoff with a cleartext redirect', () => {
  expect(client.openMailbox().headers.location).toBe('http://wiadomosci.librus.pl/nowy/');
});

it('accepts a handoff token once', () => {
  const { location } = client.sendRequest(`${SYNERGIA_URL}/wiadomosci3`).headers;
  expect([1, 2].map(() => client.sendRequest(location).status)).toEqual([302, 401]);
});

it('pages the inbox without gaps', () => {
  const pages = [...listInbox('page=1&limit=5'), ...listInbox('page=2&limit=5')];
  expect(pages).toEqual(listInbox('page=1&limit=10'));
});

it('marks an opened message as read in that mailbox only', () => {
  const student = createTestClient(librus);
  student.logIn(LIBRUS_LOGINS.student);
  student.openMailbox();
  openNewestMessage();
  expect([countUnread(client), countUnread(student)]).toEqual([1, 2]);
  expect(librus.counters.messageBodyRequests).toBe(1);
});

it('serves wrapped and bare bodies', () => {
  const isWrapped = ({ content }) => content.startsWith(encodeBase64('<Message>'));
  expect(new Set(listInbox().map(isWrapped))).toEqual(new Set([true, false]));
});

it('delivers a message to a recipient from the address book', () => {
  const path = 'receivers/groups/school-employees?receiverType=counsellor';
  const [{ accountId }] = client.requestMailbox(path).json.receivers;
  expect(postMessage('messages', accountId).status).toBe(201);
  expect(librus.getStudent('zofia').getSentMessages()).toEqual([
    { recipientNames: ['Łucja Żółkiewska'], subject: 'Zgoda', text: 'a < b & "ć"' },
  ]);
});

it('refuses a recipient addressed by user id', () => {
  expect(postMessage('messages', '201').status).toBe(422);
});

it('answers a reply without a message id', () => {
  const { messageId, senderId } = openNewestMessage();
  const response = postMessage('messages/reply', senderId, { originalMessageId: +messageId });
  expect(response.json).toEqual({ data: { status: 'sent' } });
});

it('serves a GetFile download after its not-ready phase', () => {
  librus.switches.downloadNotReadyCount = 1;
  const url = `${requestDownloadLink()}/get`;
  expect(client.sendRequest(url).headers['content-type']).toContain('text/html');
  expect(client.sendRequest(url).text).toMatch(/^%PDF-/);
  expect(librus.counters.downloads).toBe(1);
});

it('serves a single-use download after its not-ready phase', () => {
  Object.assign(librus.switches, { downloadForm: 'singleUseKey', downloadNotReadyCount: 1 });
  const link = requestDownloadLink();
  const singleUseKey = new URL(link).searchParams.get('singleUseKey');
  const checkKey = () =>
    client.postForm('https://sandbox.librus.pl/index.php?action=CSCheckKey', { singleUseKey });
  expect([1, 2].map(() => checkKey().json.status)).toEqual(['not_downloaded_yet', 'ready']);
  expect(client.sendRequest(link.replace('CSTryToDownload', 'CSDownload')).text).toMatch(/^%PDF-/);
});

it('redirects a homework file to the download host', () => {
  const { HomeWorkAssignments } = client.getResource('HomeWorkAssignments').json;
  const [file] = HomeWorkAssignments.flatMap((homework) => homework.HomeworkAssigmentFiles);
  const { location } = client.sendRequest(
    `${SYNERGIA_URL}/homework/downloadFile/${file.Id}`,
  ).headers;
  expect(client.sendRequest(`${location}/get`).text).toMatch(/^%PDF-/);
});
