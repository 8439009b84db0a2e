import { toPlainText } from '../../src/domain/richText';
import { DeliveryUnknownError } from '../../src/journals/journalError';
import {
  advanceMinutes,
  installFakeClock,
  openAccount,
  runTimersUntilSettled,
} from './librusSetup';

installFakeClock();

const SEND_URL_PATTERN = /api\/messages$/;
const DOWNLOAD_OPTIONS = { maxBytes: 1_000_000, onProgress: () => undefined };

async function openMailbox(loginName = 'parent') {
  const account = await openAccount(loginName);
  const school = account.librus.getStudent('zofia');
  school.addMessage({
    subject: 'Składka',
    html: 'Proszę o <b>wpłatę</b>.',
    fileNames: ['Zgoda.pdf'],
  });
  school.addHomework({
    subject: 'Matematyka',
    date: '2026-11-20',
    topic: 'Ułamki',
    fileNames: ['Karta.pdf'],
  });
  await account.syncAll();
  const message = account.getRecords('inbox').find(({ subject }) => subject === 'Składka');
  return Object.assign(account, {
    school,
    message,
    openMessage: () => account.session.openMessage(account.getContext(), message, null),
    async loadRecipients() {
      return (await account.session.createRecipientsTask(account.getContext()).load()).records;
    },
    async send(fields = {}) {
      const [recipient] = await this.loadRecipients();
      const outgoing = {
        recipients: [recipient],
        subject: 'Pytanie',
        text: 'Dzień dobry',
        threadRef: null,
      };
      return account.session.sendMessage(account.getContext(), { ...outgoing, ...fields });
    },
    download: (attachment, options = DOWNLOAD_OPTIONS) =>
      runTimersUntilSettled(
        account.session.downloadAttachment(account.getContext(), attachment, options),
      ),
  });
}

function addMessages(school, messageCount) {
  for (let index = 0; index < messageCount; index += 1) {
    advanceMinutes(1 / 60);
    school.addMessage({ subject: `Nowa ${index}`, html: 'Treść' });
  }
}

describe('reading', () => {
  it('leaves a message unread through syncs', async () => {
    const mailbox = await openMailbox();
    await mailbox.syncAll();
    expect(mailbox.librus.counters.messageBodyRequests).toBe(0);
    expect(mailbox.message).toMatchObject({
      isRead: false,
      preview: 'Proszę o wpłatę.',
      hasAttachments: true,
    });
  });

  it('marks a message as read with one body request when it is opened', async () => {
    const mailbox = await openMailbox();
    expect(toPlainText((await mailbox.openMessage()).content)).toBe('Proszę o wpłatę.');
    await mailbox.syncAll();
    expect(mailbox.librus.counters.messageBodyRequests).toBe(1);
    expect(mailbox.getRecords('inbox').find(({ id }) => id === mailbox.message.id).isRead).toBe(
      true,
    );
  });

  it('reuses the stored body of a read message', async () => {
    const mailbox = await openMailbox();
    const body = await mailbox.openMessage();
    const readMessage = { ...mailbox.message, isRead: true };
    expect(await mailbox.session.openMessage(mailbox.getContext(), readMessage, body)).toBe(body);
  });
});

describe('paging', () => {
  it('loads one page in the first sync, and the next one on request', async () => {
    const account = await openAccount('parent');
    addMessages(account.librus.getStudent('zofia'), 110);
    await account.syncAll();
    expect(account.getRecords('inbox')).toHaveLength(50);

    await account.runTasks([
      account.session.createMessagePageTask(account.getContext(), 'inbox', 2),
    ]);
    await account.syncRoutine();
    expect(account.getRecords('inbox')).toHaveLength(100);
  });

  it('continues until it reaches the stored messages', async () => {
    const mailbox = await openMailbox();
    addMessages(mailbox.school, 110);
    await mailbox.syncRoutine();
    expect(
      mailbox.getRecords('inbox').filter(({ subject }) => /^Nowa \d/.test(subject)),
    ).toHaveLength(110);
    expect(mailbox.countRequests(/inbox\/messages\?page=4/)).toBe(0);
  });
});

describe('sending', () => {
  it('lists each person once, with the form tutor first', async () => {
    const recipients = await (await openMailbox()).loadRecipients();
    expect(recipients[0].group).toBe('formTutors');
    expect(new Set(recipients.map(({ id }) => id)).size).toBe(recipients.length);
    expect(recipients.map(({ description }) => description)).toContain('Język polski');
  });

  it.each(['parent', 'konto'])('delivers the exact text from the %s login', async (loginName) => {
    const mailbox = await openMailbox(loginName);
    const fields = { subject: 'Zażółć & <gęślą>', text: 'a < b & "c"\nDziękuję' };
    await mailbox.send(fields);
    expect(mailbox.school.getSentMessages()).toMatchObject([fields]);
  });

  it('addresses a reply to the sender', async () => {
    const mailbox = await openMailbox();
    const { recipient, threadRef } = (await mailbox.openMessage()).reply;
    await mailbox.send({ recipients: [recipient], threadRef });
    expect(mailbox.countRequests(/messages\/reply$/)).toBe(1);
    expect(mailbox.school.getSentMessages()[0].recipientNames).toEqual([
      mailbox.message.senderName,
    ]);
  });

  it('renews an expired session before it sends', async () => {
    const mailbox = await openMailbox();
    const recipients = (await mailbox.loadRecipients()).slice(0, 2);
    mailbox.librus.expireSessions('messages');
    await mailbox.session.sendMessage(mailbox.getContext(), {
      recipients,
      subject: 'A',
      text: 'B',
      threadRef: null,
    });
    expect(mailbox.countRequests(SEND_URL_PATTERN)).toBe(1);
  });

  it.each([
    { kind: 'lostResponse' },
    { kind: 'timeout' },
    { kind: 'status', status: 502 },
    { kind: 'htmlPage' },
  ])('reports an unknown delivery and does not resend after %j', async (fault) => {
    const mailbox = await openMailbox();
    mailbox.addFault(SEND_URL_PATTERN, fault);
    await expect(runTimersUntilSettled(mailbox.send())).rejects.toBeInstanceOf(
      DeliveryUnknownError,
    );
    expect(mailbox.countRequests(SEND_URL_PATTERN)).toBe(1);
  });

  it.each([401, 422])('reports a rejection and does not resend after status %i', async (status) => {
    const mailbox = await openMailbox();
    mailbox.addFault(SEND_URL_PATTERN, { kind: 'status', status });
    await expect(mailbox.send()).rejects.toMatchObject({ kind: 'rejected' });
    expect(mailbox.countRequests(SEND_URL_PATTERN)).toBe(1);
  });

  it('sends nothing when the session check fails', async () => {
    const mailbox = await openMailbox();
    mailbox.addFault(/api\/me$/, { kind: 'droppedConnection' });
    await expect(mailbox.send()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(mailbox.countRequests(SEND_URL_PATTERN)).toBe(0);
  });
});

describe.each(['getFile', 'singleUseKey'])('downloads of the form %s', (downloadForm) => {
  async function openAttachment() {
    const mailbox = await openMailbox();
    mailbox.librus.switches.downloadForm = downloadForm;
    return [mailbox, (await mailbox.openMessage()).attachments[0]];
  }

  it('waits until a message attachment is ready', async () => {
    const [mailbox, attachment] = await openAttachment();
    mailbox.librus.switches.downloadNotReadyCount = 2;
    expect(await mailbox.download(attachment)).toMatchObject({
      kind: 'file',
      mimeType: 'application/pdf',
    });
    expect(mailbox.librus.counters.downloads).toBe(1);
  });

  it.each(['parent', 'konto'])(
    'downloads homework after the web session of the %s login expired',
    async (loginName) => {
      const mailbox = await openMailbox(loginName);
      mailbox.librus.switches.downloadForm = downloadForm;
      mailbox.librus.expireSessions('web');
      const { attachments } = mailbox
        .getRecords('homework')
        .find(({ topic }) => topic === 'Ułamki');
      const { bytes } = await mailbox.download(attachments[0]);
      expect(Buffer.from(bytes).toString()).toMatch(/^%PDF/);
    },
  );

  it('gives up on a file that never becomes ready', async () => {
    const [mailbox, attachment] = await openAttachment();
    mailbox.librus.switches.downloadNotReadyCount = 1000;
    await expect(mailbox.download(attachment)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('reports a failed download', async () => {
    const [mailbox, attachment] = await openAttachment();
    mailbox.librus.switches.isDownloadFailing = true;
    await expect(mailbox.download(attachment)).rejects.toMatchObject({ kind: 'serverError' });
  });

  it('refuses a file over maxBytes', async () => {
    const [mailbox, attachment] = await openAttachment();
    const options = { ...DOWNLOAD_OPTIONS, maxBytes: 10 };
    await expect(mailbox.download(attachment, options)).rejects.toMatchObject({
      kind: 'responseTooLarge',
    });
  });

  it('refuses a link to another host', async () => {
    const [mailbox, attachment] = await openAttachment();
    const rewriteBody = (body) => body.replace('sandbox.librus.pl', 'portal.librus.pl');
    mailbox.addFault(/api\/attachments/, { kind: 'rewrittenBody', rewriteBody });
    await expect(mailbox.download(attachment)).rejects.toMatchObject({ kind: 'malformedResponse' });
  });
});
