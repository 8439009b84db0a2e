import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  createClassmates,
  createClassMember,
  signInClassMember,
} from '../../../test/support/sharingPhones';
import { waitUntil } from '../../../test/support/waitUntil';
import { profileUpdated } from '../../store/accounts/accountsSlice';
import { SYNC_WAIT_TIMEOUT_MS } from './sharingService';

installSchoolDayClock();

describe('a sync', () => {
  it('reports a classmate’s new event once', async () => {
    const { author, reader } = await createClassmates();
    const id = await author.saveQuiz();

    await reader.phone.syncProfiles();
    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toMatchObject([{ id, source: 'shared', authorName: 'Zofia K.' }]);
    expect(reader.getChanges()).toMatchObject([{ recordId: id }]);
  });

  it('reports nothing on the first load of a class', async () => {
    const { author, server } = await createClassmates();
    await author.saveQuiz();

    const newcomer = await signInClassMember(LIBRUS_LOGINS.parent, server.createBackend());

    expect(newcomer.getEvents()).toHaveLength(1);
    expect(newcomer.getChanges()).toEqual([]);
  });

  it('reports an event that arrives after a restart', async () => {
    const { author, reader } = await createClassmates();
    const restarted = await reader.restart();
    await author.saveQuiz();

    await restarted.phone.syncProfiles();

    expect(restarted.getChanges()).toHaveLength(1);
  });

  it('reports nothing when it reloads an unreadable cache', async () => {
    const { author, server } = await createClassmates();
    await author.saveQuiz();
    const reader = await signInClassMember(LIBRUS_LOGINS.parent, server.createBackend());
    const { values } = reader.phone.device.keyValueStorage;
    const cacheKeys = [...values.keys()].filter((key) => key.includes('sharedEvents'));
    cacheKeys.forEach((key) => values.set(key, '{'));
    const restarted = await reader.restart();
    expect(restarted.getEvents()).toEqual([]);

    await restarted.phone.syncProfiles();

    expect(restarted.getEvents()).toHaveLength(1);
    expect(restarted.getChanges()).toEqual([]);
  });

  it('shows the author their event once, without reporting it', async () => {
    const { author } = await createClassmates();
    await author.saveQuiz();

    await author.phone.syncProfiles();

    expect(author.getEvents()).toMatchObject([{ source: 'own', shareStatus: 'published' }]);
    expect(author.getChanges()).toEqual([]);
  });

  it('does not show the author a cached copy of their deleted event', async () => {
    const { author } = await createClassmates();
    const id = await author.saveQuiz();
    await author.phone.syncProfiles();

    await author.events.deleteEvent(id);
    expect(author.getEvents()).toEqual([]);
    await author.sharing.sendQueue();
    expect(author.getEvents()).toEqual([]);
  });

  it('removes an event that its author unshared', async () => {
    const { author, reader } = await createClassmates();
    const id = await author.saveQuiz();
    await reader.phone.syncProfiles();

    await author.saveQuiz({ id, isShared: false });
    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toEqual([]);
  });

  it('keeps the stored shares when the cloud is unreachable', async () => {
    const { author, reader } = await createClassmates();
    await author.saveQuiz();
    await reader.phone.syncProfiles();
    reader.cloud.setOnline(false);

    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toHaveLength(1);
  });

  it('ends despite a slow cloud, and stores the shares when they arrive', async () => {
    const { author, reader } = await createClassmates();
    await author.saveQuiz();
    reader.cloud.setSlow(true);
    jest.useFakeTimers({ now: Date.now() });

    const sync = reader.sharing.syncShares(reader.profileId);
    await jest.advanceTimersByTimeAsync(SYNC_WAIT_TIMEOUT_MS);
    await sync;
    reader.cloud.setSlow(false);
    await jest.advanceTimersByTimeAsync(100);

    expect(reader.getEvents()).toHaveLength(1);
  });

  it('hides the shares of an earlier class', async () => {
    const { author, reader } = await createClassmates();
    await author.saveQuiz();
    await reader.phone.syncProfiles();

    const fields = { classKey: 'b'.repeat(64) };
    reader.phone.store.dispatch(profileUpdated({ profileId: reader.profileId, fields }));

    expect(reader.getEvents()).toEqual([]);
  });
});

it('keeps no text of an unshared event among a classmate’s changes', async () => {
  const { author, reader } = await createClassmates();
  const id = await author.saveQuiz();
  const otherId = await author.saveQuiz();
  await reader.phone.syncProfiles();

  await author.saveQuiz({ id, isShared: false });
  await reader.phone.syncProfiles();

  expect(reader.getChanges()).toMatchObject([{ recordId: otherId }]);
});

describe('hiding', () => {
  it('keeps a hidden event hidden and silent after an edit, until it is restored', async () => {
    const { author, reader } = await createClassmates();
    const id = await author.saveQuiz();
    await reader.phone.syncProfiles();
    await reader.events.setEventHidden(reader.profileId, id, true);

    await author.saveQuiz({ id, topic: 'Edited' });
    await reader.phone.syncProfiles();
    expect(reader.getEvents()).toEqual([]);
    expect(reader.getChanges()).toEqual([]);

    await reader.events.setEventHidden(reader.profileId, id, false);
    expect(reader.getEvents()).toMatchObject([{ topic: 'Edited' }]);
  });

  it.each(['author', 'class'])('neither shows nor reports a hidden %s’s event', async (scope) => {
    const { author, reader } = await createClassmates();
    const { events, profileId } = reader;
    if (scope === 'class') await events.setClassSharesHidden(profileId, true);
    else await events.setAuthorHidden(profileId, { uid: author.cloud.uid, name: 'Zofia' }, true);

    await author.saveQuiz();
    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toEqual([]);
    expect(reader.getChanges()).toEqual([]);
  });
});

describe('the listener', () => {
  it('delivers a share without a sync, and a later sync does not repeat it', async () => {
    const { author, reader } = await createClassmates();
    const stopListening = reader.sharing.startListening();

    await author.saveQuiz();
    await waitUntil(() => expect(reader.phone.device.notifications.scheduled).toHaveLength(1));
    await reader.phone.syncProfiles();

    expect(reader.phone.device.notifications.scheduled).toHaveLength(1);
    stopListening();
  });

  it('does not hide a share from a sync while its connection is suspended', async () => {
    const { author, reader } = await createClassmates();
    const subscribeToClass = jest.spyOn(reader.cloud, 'subscribeToClass');
    const stopListening = reader.sharing.startListening();
    await author.saveQuiz();
    await waitUntil(() => expect(reader.getEvents()).toHaveLength(1));
    const suspendConnection = subscribeToClass.mock.results[0].value;
    suspendConnection();

    await author.saveQuiz();
    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toHaveLength(2);
    stopListening();
  });

  it('overrides a fetch whose response is older than its snapshot', async () => {
    const { author, reader } = await createClassmates();
    const stopListening = reader.sharing.startListening();
    jest.spyOn(reader.cloud, 'fetchClassEvents').mockImplementation(async () => {
      await author.saveQuiz();
      await waitUntil(() => expect(reader.getEvents()).toHaveLength(1));
      return [];
    });

    await reader.phone.syncProfiles();

    expect(reader.getEvents()).toHaveLength(1);
    stopListening();
  });

  it('starts on reconnect when the app opened offline', async () => {
    const { author, reader } = await createClassmates();
    reader.cloud.setOnline(false);
    const stopListening = reader.sharing.startListening();
    await author.saveQuiz();

    reader.cloud.setOnline(true);
    reader.phone.device.connectivity.setIsOnline(true);

    await waitUntil(() => expect(reader.getEvents()).toHaveLength(1));
    stopListening();
  });

  it('follows the active profile, while a sync serves the other one', async () => {
    const { author, reader } = await createClassmates();
    const [otherProfileId] = await reader.phone.signIn(VULCAN_LOGINS.student);
    const subscribeToClass = jest.spyOn(reader.cloud, 'subscribeToClass');
    const stopListening = reader.sharing.startListening();
    await reader.phone.services.accounts.activateProfile(otherProfileId);

    await author.saveQuiz();
    await reader.phone.syncProfiles();

    expect(subscribeToClass.mock.lastCall?.[0]).toBe(
      reader.phone.getProfile(otherProfileId).classKey,
    );
    expect(reader.getEvents()).toHaveLength(1);
    stopListening();
  });
});

describe('twins on one phone', () => {
  async function createTwins() {
    const server = createFakeCloudServer();
    const first = await signInClassMember(VULCAN_LOGINS.twins, server.createBackend());
    const second = createClassMember(first.phone, first.profileIds[1] ?? '');
    const classmate = await signInClassMember(VULCAN_LOGINS.student, server.createBackend());
    return { first, second, classmate };
  }

  it('get one notification for a classmate’s quiz', async () => {
    const { first, second, classmate } = await createTwins();
    await classmate.saveQuiz();

    await first.phone.syncProfiles();

    expect([...first.getEvents(), ...second.getEvents()]).toHaveLength(2);
    expect(first.phone.device.notifications.scheduled).toHaveLength(1);
  });

  it('have their own done and hidden flags', async () => {
    const { first, second, classmate } = await createTwins();
    const [doneId, hiddenId] = [await classmate.saveQuiz(), await classmate.saveQuiz()];
    await first.phone.syncProfiles();

    await first.events.setEventsDone(first.profileId, [doneId], true);
    await first.events.setEventHidden(first.profileId, hiddenId, true);

    expect(first.getEvents()).toMatchObject([{ id: doneId, isDone: true }]);
    expect(second.getEvents()).toMatchObject([{ isDone: false }, { isDone: false }]);
  });

  it('see one twin’s share as own and as shared, with no report', async () => {
    const { first, second } = await createTwins();
    await first.saveQuiz();

    await first.phone.syncProfiles();

    expect(first.getEvents()).toMatchObject([{ source: 'own' }]);
    expect(second.getEvents()).toMatchObject([{ source: 'shared' }]);
    expect(second.getChanges()).toEqual([]);
  });
});
