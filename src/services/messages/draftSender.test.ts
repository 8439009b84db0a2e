import { installSchoolDayClock } from '../../../test/support/clock';
import {
  createMailboxPhone,
  findMessage,
  MAILBOX_SYSTEMS,
} from '../../../test/support/mailboxSystems';
import { addFault, clearFaults } from '../../../test/support/network';
import { selectDraft } from '../../store/messages/draftSelectors';
import { selectMessageBody } from '../../store/messages/messageSelectors';

const SUBJECT = 'Zażółć gęślą jaźń';
const TEXT = 'Dzień dobry,\nczy a < b & "c"?\n\nŁucja Żółć';
const DELIVERY_UNKNOWN = { status: 'unconfirmed', risk: 'deliveryUnknown' };

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('sending through $name', (system) => {
  async function createDraftPhone() {
    const { phone, student, profileId, messageId } = await createMailboxPhone(system);
    const { messages } = phone.services;
    await messages.loadAddressBook(profileId);
    const recipients = phone.getRecords(profileId, 'recipients').slice(0, 2);
    const content = { recipients, subject: SUBJECT, text: TEXT, threadRef: null };
    messages.saveDraft(profileId, {}, content);
    const address = { profileId, key: 'new' };
    const getDraft = (currentPhone = phone) => selectDraft(currentPhone.store.getState(), address);
    return { phone, student, profileId, messageId, messages, content, address, getDraft };
  }

  /** The server stores the message, but neither its answer nor the Sent list arrives. */
  async function sendWithoutConfirmation({ phone, messages, address }) {
    addFault(phone, system.sendUrlPattern, { kind: 'lostResponse' });
    addFault(phone, system.sentListUrlPattern, { kind: 'droppedConnection' });
    expect(await messages.sendDraft(address)).toEqual(DELIVERY_UNKNOWN);
    clearFaults(phone);
  }

  it('delivers Polish text and HTML characters exactly, to every recipient', async () => {
    const { student, messages, address, getDraft } = await createDraftPhone();

    expect(await messages.sendDraft(address)).toEqual({ status: 'sent' });
    expect(student.getSentMessages()).toEqual([
      { subject: SUBJECT, text: TEXT, recipientNames: [expect.any(String), expect.any(String)] },
    ]);
    expect(getDraft()).toBeUndefined();
  });

  it('delivers a reply to the sender', async () => {
    const { phone, student, profileId, messageId, messages } = await createDraftPhone();
    await messages.openMessage(profileId, messageId);
    const { recipient, threadRef } = selectMessageBody(
      phone.store.getState(),
      profileId,
      messageId,
    ).reply;
    const content = { recipients: [recipient], subject: 'Re: Próba chóru', text: TEXT, threadRef };
    messages.saveDraft(profileId, { replyToMessageId: messageId }, content);
    await messages.sendDraft({ profileId, key: `reply:${messageId}` });

    expect(student.getSentMessages()).toEqual([
      {
        subject: 'Re: Próba chóru',
        text: TEXT,
        recipientNames: [expect.stringContaining('Żółkiewska')],
      },
    ]);
  });

  it('sends once for concurrent and repeated calls', async () => {
    const { student, messages, address } = await createDraftPhone();
    await Promise.all([messages.sendDraft(address), messages.sendDraft(address)]);
    await messages.sendDraft(address);
    expect(student.getSentMessages()).toHaveLength(1);
  });

  it('keeps the draft offline, and does not send it when the connection returns', async () => {
    const { phone, student, messages, content, address, getDraft } = await createDraftPhone();
    phone.device.connectivity.setIsOnline(false);
    expect(await messages.sendDraft(address)).toEqual({ status: 'failed', failure: 'offline' });

    phone.device.connectivity.setIsOnline(true);
    await phone.syncProfiles();
    expect(getDraft()).toMatchObject({ content, unconfirmedAttempt: null });
    expect(student.getSentMessages()).toEqual([]);
  });

  it('keeps a refused draft, which can be sent again without a warning', async () => {
    const { phone, messages, address } = await createDraftPhone();
    addFault(phone, system.sendUrlPattern, { kind: 'status', status: 422 });
    expect(await messages.sendDraft(address)).toEqual({ status: 'failed', failure: 'rejected' });

    clearFaults(phone);
    expect(await messages.sendDraft(address)).toEqual({ status: 'sent' });
  });

  it('sends nothing when the attempt cannot be stored', async () => {
    const { phone, student, messages, address } = await createDraftPhone();
    phone.device.keyValueStorage.failWritesAfter(0);

    expect(await messages.sendDraft(address)).toEqual({ status: 'failed', failure: 'storage' });
    expect(student.getSentMessages()).toEqual([]);
  });

  it('finds a message in Sent after its response was lost', async () => {
    const { phone, student, profileId, messages, address } = await createDraftPhone();
    addFault(phone, system.sendUrlPattern, { kind: 'lostResponse' });

    expect(await messages.sendDraft(address)).toEqual({ status: 'sent' });
    expect(findMessage(phone, profileId, 'sent', SUBJECT).preview).toContain('a < b & "c"');
    expect(student.getSentMessages()).toHaveLength(1);
  });

  it('resends a message that is missing from Sent only after a confirmation', async () => {
    const { phone, student, messages, address } = await createDraftPhone();
    addFault(phone, system.sendUrlPattern, { kind: 'droppedConnection' });
    expect(await messages.sendDraft(address)).toEqual(DELIVERY_UNKNOWN);
    clearFaults(phone);

    expect(await messages.sendDraft(address)).toMatchObject({ status: 'confirmationRequired' });
    expect(student.getSentMessages()).toEqual([]);
    await messages.sendDraft(address, { isResendConfirmed: true });
    expect(student.getSentMessages()).toHaveLength(1);
  });

  it('skips a confirmed resend when the message has appeared in Sent', async () => {
    const setup = await createDraftPhone();
    await sendWithoutConfirmation(setup);

    expect(await setup.messages.sendDraft(setup.address, { isResendConfirmed: true })).toEqual({
      status: 'sent',
    });
    expect(setup.student.getSentMessages()).toHaveLength(1);
  });

  it('keeps the edits made after an unconfirmed attempt that was delivered', async () => {
    const setup = await createDraftPhone();
    const { messages, profileId, content, address, getDraft } = setup;
    await sendWithoutConfirmation(setup);
    messages.saveDraft(profileId, {}, { ...content, text: `${TEXT}\nPS` });

    expect(await messages.sendDraft(address)).toEqual({
      status: 'confirmationRequired',
      risk: 'earlierVersionSent',
    });
    expect(getDraft().content.text).toBe(`${TEXT}\nPS`);
  });

  it('does not send again after a restart during the request', async () => {
    const { phone, student, messages, address, getDraft } = await createDraftPhone();
    let pendingRestart;
    addFault(phone, system.sendUrlPattern, {
      kind: 'rewrittenBody',
      rewriteBody(body) {
        pendingRestart = phone.restart();
        return body;
      },
    });
    await messages.sendDraft(address);
    const restartedPhone = await pendingRestart;
    expect(getDraft(restartedPhone).unconfirmedAttempt).not.toBeNull();

    expect(await restartedPhone.services.messages.sendDraft(address)).toEqual({ status: 'sent' });
    expect(student.getSentMessages()).toHaveLength(1);
  });
});
