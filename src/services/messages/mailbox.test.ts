import { millisecondsInDay } from 'date-fns/constants';

import { createFakeJournals } from '../../../dev/journals/fakeJournals';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import {
  createMailboxPhone,
  LIBRUS_MAILBOX,
  MAILBOX_SYSTEMS,
  VULCAN_MAILBOX,
} from '../../../test/support/mailboxSystems';
import { addFault, clearFaults } from '../../../test/support/network';
import { createTestPhone } from '../../../test/support/testPhone';
import { searchMessages } from '../../domain/messages/messageSearch';
import { toPlainText } from '../../domain/richText';
import { selectUnseenChanges } from '../../store/changes/changeSelectors';
import { selectResourceStatus } from '../../store/journal/journalSelectors';
import {
  selectMessage,
  selectMessageBody,
  selectSearchEntries,
} from '../../store/messages/messageSelectors';

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('the $name mailbox', (system) => {
  it('marks nothing as read during three syncs and a search', async () => {
    const { phone, profileId } = await createMailboxPhone(system);
    await phone.syncProfiles();
    await phone.syncProfiles();
    const entries = selectSearchEntries(phone.store.getState(), profileId, 'inbox');

    expect(searchMessages(entries, ['choru'])).toMatchObject([{ message: { isRead: false } }]);
    expect(system.getOpenCount(phone.journals)).toBe(0);
  });

  it('opens a message with one request, even when called twice at once', async () => {
    const { phone, profileId, messageId } = await createMailboxPhone(system);
    const openMessage = () => phone.services.messages.openMessage(profileId, messageId);

    expect(await Promise.all([openMessage(), openMessage()])).toEqual([null, null]);
    expect(system.getOpenCount(phone.journals)).toBe(1);
    expect(selectMessage(phone.store.getState(), profileId, messageId).isRead).toBe(true);
  });

  it('opens a stored, read message without a request after a sync and a restart', async () => {
    const { phone, profileId, messageId } = await createMailboxPhone(system);
    await phone.services.messages.openMessage(profileId, messageId);
    await phone.syncProfiles();
    const restartedPhone = await phone.restart();
    phone.journals.network.requests.length = 0;

    expect(await restartedPhone.services.messages.openMessage(profileId, messageId)).toBeNull();
    const body = selectMessageBody(restartedPhone.store.getState(), profileId, messageId);
    expect(toPlainText(body.content)).toContain('nuty i śpiewnik');
    expect(phone.journals.network.requests).toEqual([]);
  });

  it('keeps a message read when a sync listed it just before it was opened', async () => {
    const { phone, profileId, messageId } = await createMailboxPhone(system);
    const { sendRequest } = phone.journals;
    jest.spyOn(phone.journals, 'sendRequest').mockImplementation(async (request, options) => {
      const response = await sendRequest(request, options);
      if (/inbox\/messages\?|messages\/received/.test(request.url)) {
        await phone.services.messages.openMessage(profileId, messageId);
      }
      return response;
    });
    const readStates = [];
    phone.store.subscribe(() =>
      readStates.push(selectMessage(phone.store.getState(), profileId, messageId).isRead),
    );
    await phone.syncProfiles();

    expect(system.getOpenCount(phone.journals)).toBe(1);
    expect(readStates.indexOf(true)).toBe(readStates.lastIndexOf(false) + 1);
  });

  it('leaves a message unread when opening it fails', async () => {
    const { phone, profileId, messageId } = await createMailboxPhone(system);
    addFault(phone, /./, { kind: 'droppedConnection' });

    expect(await phone.services.messages.openMessage(profileId, messageId)).toBe('unreachable');
    expect(selectMessage(phone.store.getState(), profileId, messageId).isRead).toBe(false);
  });

  it('loads the address book once a day', async () => {
    const { phone, profileId } = await createMailboxPhone(system);
    const { requests } = phone.journals.network;
    await phone.services.messages.loadAddressBook(profileId);
    expect(phone.getRecords(profileId, 'recipients').length).toBeGreaterThan(5);

    requests.length = 0;
    await phone.services.messages.loadAddressBook(profileId);
    expect(requests).toEqual([]);

    advanceClock(millisecondsInDay);
    await phone.services.messages.loadAddressBook(profileId);
    expect(requests).not.toEqual([]);
  });
});

it('keeps a VULCAN message that was opened offline unread until it is opened online', async () => {
  const { phone, profileId, messageId } = await createMailboxPhone(VULCAN_MAILBOX);
  phone.device.connectivity.setIsOnline(false);
  expect(await phone.services.messages.openMessage(profileId, messageId)).toBe('offline');
  expect(selectMessage(phone.store.getState(), profileId, messageId).isRead).toBe(false);

  phone.device.connectivity.setIsOnline(true);
  await phone.services.messages.openMessage(profileId, messageId);
  expect(VULCAN_MAILBOX.getOpenCount(phone.journals)).toBe(1);
});

describe('older messages', () => {
  async function createPagedPhone() {
    const phone = await createTestPhone({ journals: createFakeJournals({ scale: 2 }) });
    const [profileId] = await phone.signIn(LIBRUS_MAILBOX.login);
    return {
      phone,
      profileId,
      loadOlder: () => phone.services.messages.loadOlderMessages(profileId, 'inbox'),
      countMessages: () => phone.getRecords(profileId, 'inbox').length,
    };
  }

  it('load one page per call, and are not reported as new', async () => {
    const { phone, profileId, loadOlder, countMessages } = await createPagedPhone();
    await loadOlder();
    expect(countMessages()).toBe(100);
    await loadOlder();
    expect(countMessages()).toBe(150);
    expect(selectUnseenChanges(phone.store.getState(), profileId)).toEqual([]);
  });

  it('send no request after the last page', async () => {
    const { phone, loadOlder } = await createPagedPhone();
    for (let callIndex = 0; callIndex < 8; callIndex += 1) await loadOlder();
    phone.journals.network.requests.length = 0;

    expect(await loadOlder()).toBeNull();
    expect(phone.journals.network.requests).toEqual([]);
  });

  it('continue past the stored pages on the next day', async () => {
    const { loadOlder, countMessages } = await createPagedPhone();
    await loadOlder();
    advanceClock(millisecondsInDay);
    await loadOlder();
    expect(countMessages()).toBe(150);
  });

  it('report a failed page without marking the folder as outdated', async () => {
    const { phone, profileId, loadOlder } = await createPagedPhone();
    addFault(phone, /page=2/, { kind: 'status', status: 500 });

    expect(await loadOlder()).toBe('serverError');
    expect(selectResourceStatus(phone.store.getState(), profileId, 'inbox')).toMatchObject({
      failureKind: null,
    });
  });

  it('load the failed page on the next call', async () => {
    const { phone, loadOlder, countMessages } = await createPagedPhone();
    addFault(phone, /page=2/, { kind: 'droppedConnection' });
    await loadOlder();
    clearFaults(phone);
    await loadOlder();
    expect(countMessages()).toBe(100);
  });
});
