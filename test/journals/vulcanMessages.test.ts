import { toPlainText } from '../../src/domain/richText';
import { DeliveryUnknownError } from '../../src/journals/journalError';
import { createVulcan, openAccount } from './vulcanSetup';

const DAY_MS = 86_400_000;
const SEND_URL = /mobile\/messages$/;

async function receiveMessage(fileNames = []) {
  const account = await openAccount();
  const { profile, lena } = account;
  lena.addMessage({ subject: 'Nowa składka', html: '<p>Do piątku</p>', fileNames });
  const syncMessage = async () => {
    await profile.runTask(profile.getTask('inbox'));
    return profile.getRecords('inbox').find(({ subject }) => subject === 'Nowa składka');
  };
  const message = await syncMessage();
  return { ...account, message, body: profile.getBody(message.id), syncMessage };
}

describe('reading', () => {
  it('marks a message as read only when it is opened', async () => {
    const { session, profile, message, body, syncMessage, server } = await receiveMessage();
    expect((await syncMessage()).isRead).toBe(false);
    await session.openMessage(profile.getContext(), message, body);
    await session.openMessage(profile.getContext(), await syncMessage(), body);
    expect((await syncMessage()).isRead).toBe(true);
    expect(server.counters.markReadCount).toBe(1);
  });

  it('fetches a body that is not stored', async () => {
    const { session, profile, message } = await receiveMessage();
    const { content } = await session.openMessage(profile.getContext(), message, null);
    expect(toPlainText(content)).toBe('Do piątku');
  });

  it('updates an old message that was read recently', async () => {
    const { session, profile, message, body, syncMessage, clock } = await receiveMessage();
    clock.now += 30 * DAY_MS;
    await session.openMessage(profile.getContext(), message, body);
    expect((await syncMessage()).isRead).toBe(true);
  });

  it('loads messages from before the daily window as the last page', async () => {
    const { session, profile, clock } = await openAccount();
    clock.now += 150 * DAY_MS;
    await profile.runTasks(({ resource }) => resource === 'inbox');
    expect(profile.getRecords('inbox')).toEqual([]);
    const batch = await session.createMessagePageTask(profile.getContext(), 'inbox', 2).load();
    expect(batch.records.length).toBeGreaterThan(0);
    expect(batch.hasMorePages).toBe(false);
  });

  it('deletes nothing after a full page, which may be truncated', async () => {
    const { session, profile } = await openAccount('student', createVulcan({ scale: 10 }));
    const { records, isInScope } = await session
      .createMessagePageTask(profile.getContext(), 'inbox', 2)
      .load();
    expect(records.length).toBeGreaterThan(0);
    expect(records.filter(isInScope)).toEqual([]);
  });
});

describe('sending', () => {
  async function createDraft() {
    const account = await openAccount();
    const context = account.profile.getContext();
    const { records } = await account.session.createRecipientsTask(context).load();
    const draft = {
      recipients: records.slice(0, 2),
      subject: 'Żółć',
      text: 'a < b & "c"\n\nŁąka',
      threadRef: null,
    };
    return {
      ...account,
      recipients: records,
      draft,
      send: () => account.session.sendMessage(context, draft),
    };
  }

  it('lists the form tutor in a separate group', async () => {
    const { recipients } = await createDraft();
    expect(recipients.filter(({ group }) => group === 'formTutors')).toMatchObject([
      { name: 'Nowak Anna' },
    ]);
  });

  it('lists teachers with their subjects', async () => {
    const { recipients } = await createDraft();
    expect(recipients.map(({ description }) => description).join()).toContain('Matematyka');
  });

  it('delivers the text exactly, and shows it in the sent folder', async () => {
    const { send, draft, lena, profile } = await createDraft();
    await send();
    expect(lena.getSentMessages()).toMatchObject([{ subject: draft.subject, text: draft.text }]);
    await profile.runTask(profile.getTask('sent'));
    const message = profile.getRecords('sent').find(({ subject }) => subject === draft.subject);
    expect(message.recipientNames).toEqual(draft.recipients.map(({ name }) => name));
    expect(toPlainText(profile.getBody(message.id).content)).toBe(draft.text);
  });

  it("sends a reply to the sender, with the original's thread key", async () => {
    const { session, profile, body, network, server } = await receiveMessage();
    const { recipient, threadRef } = body.reply;
    await session.sendMessage(profile.getContext(), {
      recipients: [recipient],
      subject: 'RE',
      text: 'Tak',
      threadRef,
    });
    expect(server.counters.sendCount).toBe(1);
    expect(JSON.parse(network.requests.at(-1).body).Envelope.ThreadKey).toBe(threadRef);
  });

  it.each([
    { kind: 'lostResponse' },
    { kind: 'truncatedBody' },
    { kind: 'htmlPage' },
    { kind: 'status', status: 504 },
  ])('submits once and reports an unknown delivery after %j', async (fault) => {
    const { send, network } = await createDraft();
    network.faultRules.push({ urlPattern: SEND_URL, fault });
    await expect(send()).rejects.toBeInstanceOf(DeliveryUnknownError);
    expect(network.requests.filter(({ url }) => SEND_URL.test(url))).toHaveLength(1);
  });

  it.each([
    [111, 'paidTier'],
    [100, 'rejected'],
    [214, 'rejected'],
  ])('reports code %d as %s', async (code, kind) => {
    const { send, server } = await createDraft();
    server.switches.statusOverrides.messages = { code };
    await expect(send()).rejects.toMatchObject({ kind });
  });

  it('reports HTTP 429 as a definite refusal', async () => {
    const { send, network } = await createDraft();
    network.faultRules.push({ urlPattern: SEND_URL, fault: { kind: 'status', status: 429 } });
    await expect(send()).rejects.toMatchObject({ kind: 'rejected' });
  });
});

describe('an attachment', () => {
  async function downloadFile(fileName, { maxBytes = 1_000_000, fault } = {}) {
    const { session, profile, body, network } = await receiveMessage([fileName]);
    if (fault) network.faultRules.push({ urlPattern: /pliki/, fault });
    const options = { maxBytes, onProgress: () => {} };
    const result = await session.downloadAttachment(
      profile.getContext(),
      body.attachments[0],
      options,
    );
    return { result, lastRequest: network.requests.at(-1) };
  }

  it("is downloaded through a redirect, without the journal's headers", async () => {
    const { result, lastRequest } = await downloadFile('Zgoda.pdf');
    expect(result).toMatchObject({ kind: 'file', mimeType: 'application/pdf' });
    expect(Object.keys(lastRequest.headers)).toEqual(['accept']);
  });

  it('that leads to a page is left to the browser', async () => {
    const { result, lastRequest } = await downloadFile('Zdjęcia');
    expect(result).toEqual({ kind: 'webPage', url: lastRequest.url });
  });

  it('that needs a sign-in is left to the browser', async () => {
    const { result } = await downloadFile('Zgoda.pdf', { fault: { kind: 'status', status: 403 } });
    expect(result.kind).toBe('webPage');
  });

  it('that no longer exists is an error', async () => {
    await expect(
      downloadFile('Zgoda.pdf', { fault: { kind: 'status', status: 404 } }),
    ).rejects.toMatchObject({
      kind: 'serverError',
    });
  });

  it('is refused past maxBytes', async () => {
    await expect(downloadFile('Zgoda.pdf', { maxBytes: 5 })).rejects.toMatchObject({
      kind: 'responseTooLarge',
    });
  });
});
