import fc from 'fast-check';

import { installSchoolDayClock } from '../../../test/support/clock';
import { createClassmates } from '../../../test/support/sharingPhones';
import { waitUntil } from '../../../test/support/waitUntil';
import { profileRemoved, profileUpdated } from '../../store/accounts/accountsSlice';
import { selectIsSignInRefused, selectShareQueue } from '../../store/agenda/sharingSelectors';

installSchoolDayClock();

async function createOfflineAuthor() {
  const classmates = await createClassmates();
  const { connectivity } = classmates.author.phone.device;
  connectivity.setIsOnline(false);
  async function restoreConnection() {
    connectivity.setIsOnline(true);
    await classmates.author.sharing.sendQueue();
  }
  return { ...classmates, restoreConnection };
}

it('publishes nothing for a private event', async () => {
  const { author, getPublished } = await createClassmates();

  await author.saveQuiz({ isShared: false });

  expect(getPublished()).toEqual([]);
  expect(author.getEvents()).toMatchObject([{ shareStatus: 'private' }]);
});

it('marks an offline share as queued and publishes it on reconnect', async () => {
  const { author, getPublished } = await createOfflineAuthor();
  const stopListening = author.sharing.startListening();
  await author.saveQuiz();
  expect(author.getEvents()).toMatchObject([{ shareStatus: 'queued' }]);

  author.phone.device.connectivity.setIsOnline(true);

  await waitUntil(() => expect(author.getEvents()).toMatchObject([{ shareStatus: 'published' }]));
  expect(getPublished()).toHaveLength(1);
  stopListening();
});

it('sends the stored queue in order at the next start', async () => {
  const { author, getPublished } = await createOfflineAuthor();
  const eventIds = [await author.saveQuiz(), await author.saveQuiz(), await author.saveQuiz()];
  author.phone.device.connectivity.setIsOnline(true);

  const stopListening = (await author.restart()).sharing.startListening();

  await waitUntil(() => expect(getPublished().map(({ id }) => id)).toEqual(eventIds));
  stopListening();
});

it('publishes nothing for an event created, edited and deleted offline', async () => {
  const { author, restoreConnection } = await createOfflineAuthor();
  const publishEvent = jest.spyOn(author.cloud, 'publishEvent');
  const id = await author.saveQuiz();
  await author.saveQuiz({ id, topic: 'Edited' });
  await author.events.deleteEvent(id);

  await restoreConnection();

  expect(publishEvent).not.toHaveBeenCalled();
  expect(selectShareQueue(author.phone.store.getState())).toEqual([]);
});

it('publishes one copy when the first response was lost', async () => {
  const { author, getPublished } = await createClassmates();
  author.cloud.setResponseLost(true);
  await author.saveQuiz();
  author.cloud.setResponseLost(false);

  await author.phone.syncProfiles();

  expect(getPublished()).toHaveLength(1);
  expect(author.getEvents()).toMatchObject([{ shareStatus: 'published' }]);
});

it('deletes an event whose publication succeeded without a response', async () => {
  const { author, getPublished } = await createClassmates();
  author.cloud.setResponseLost(true);
  const id = await author.saveQuiz();
  author.cloud.setResponseLost(false);

  await author.events.deleteEvent(id);
  await author.sharing.sendQueue();

  expect(getPublished()).toEqual([]);
});

it('publishes an edit made while the earlier version was in flight', async () => {
  const { author, getPublished } = await createClassmates();
  const publishEvent = jest.spyOn(author.cloud, 'publishEvent');
  author.cloud.setSlow(true);
  const firstSave = author.saveQuiz({ id: 'quiz' });
  await waitUntil(() => expect(publishEvent).toHaveBeenCalled());
  const secondSave = author.saveQuiz({ id: 'quiz', topic: 'Edited' });

  author.cloud.setSlow(false);
  await Promise.all([firstSave, secondSave]);

  expect(getPublished()).toMatchObject([{ topic: 'Edited' }]);
});

it('keeps an event as the user’s own when the server refuses it', async () => {
  const { author } = await createClassmates();
  author.cloud.setWriteRefused(true);

  await author.saveQuiz();

  expect(author.getEvents()).toMatchObject([{ source: 'own', shareStatus: 'shareRefused' }]);
  expect(selectShareQueue(author.phone.store.getState())).toEqual([]);
});

it('reports a refused unsharing', async () => {
  const { author } = await createClassmates();
  const id = await author.saveQuiz();
  author.cloud.setWriteRefused(true);

  await author.saveQuiz({ id, isShared: false });

  expect(author.getEvents()).toMatchObject([{ shareStatus: 'unshareRefused' }]);
});

it('keeps the queue while sign-in is refused, and sends it afterwards', async () => {
  const { author, getPublished } = await createClassmates();
  author.cloud.setSignInRefused(true);
  await author.saveQuiz();
  expect(selectIsSignInRefused(author.phone.store.getState())).toBe(true);

  author.cloud.setSignInRefused(false);
  await author.phone.syncProfiles();

  expect(selectIsSignInRefused(author.phone.store.getState())).toBe(false);
  expect(getPublished()).toHaveLength(1);
});

it('edits and deletes an event in its first class after a class change', async () => {
  const { author, server } = await createClassmates();
  const firstClassKey = author.getClassKey();
  const id = await author.saveQuiz();
  const fields = { classKey: 'b'.repeat(64) };
  author.phone.store.dispatch(profileUpdated({ profileId: author.profileId, fields }));

  await author.saveQuiz({ id, topic: 'Edited' });
  expect(server.getEvents(firstClassKey)).toMatchObject([{ topic: 'Edited' }]);
  expect(server.getEvents(fields.classKey)).toEqual([]);

  await author.events.deleteEvent(id);
  await author.sharing.sendQueue();
  expect(server.getEvents(firstClassKey)).toEqual([]);
});

it('sends queued deletions after their profile was removed', async () => {
  const { author, server, restoreConnection } = await createOfflineAuthor();
  const classKey = author.getClassKey();
  await author.saveQuiz();
  await restoreConnection();
  author.phone.device.connectivity.setIsOnline(false);

  await author.sharing.unshareProfileEvents(author.profileId);
  author.phone.store.dispatch(profileRemoved(author.profileId));
  expect(server.getEvents(classKey)).toHaveLength(1);
  await restoreConnection();

  expect(server.getEvents(classKey)).toEqual([]);
});

it('drops the queued publications of a removed profile', async () => {
  const { author } = await createOfflineAuthor();
  await author.saveQuiz();

  author.phone.store.dispatch(profileRemoved(author.profileId));

  expect(author.phone.store.getState().ownEvents).toMatchObject({ events: [], shareQueue: [] });
});

it('reports the count of deleted shares and republishes nothing', async () => {
  const { author, getPublished } = await createClassmates();
  await author.saveQuiz();
  await author.saveQuiz();
  author.cloud.setOnline(false);
  await author.saveQuiz();
  author.cloud.setOnline(true);

  expect(await author.sharing.deleteMySharedData()).toBe(2);

  const restarted = await author.restart();
  await restarted.phone.syncProfiles();
  expect(getPublished()).toEqual([]);
  expect(restarted.getEvents().map(({ shareStatus }) => shareStatus)).toEqual(
    Array(3).fill('private'),
  );
});

it('keeps events shared when deleting the shared data fails', async () => {
  const { author } = await createClassmates();
  await author.saveQuiz();
  author.cloud.setOnline(false);

  await expect(author.sharing.deleteMySharedData()).rejects.toMatchObject({ kind: 'unreachable' });

  expect(author.getEvents()).toMatchObject([{ shareStatus: 'published' }]);
});

it('converges on the shared events after any sequence of edits, faults and restarts', async () => {
  const { author, getPublished } = await createClassmates();
  const expectedEvents = new Map<string, { topic: string; isShared: boolean }>();
  let member: Awaited<ReturnType<typeof author.restart>> = author;
  const stepArbitrary = fc.record({
    action: fc.constantFrom('share', 'keepPrivate', 'delete', 'restart'),
    id: fc.constantFrom('a', 'b', 'c'),
    topic: fc.constantFrom('x', 'y', 'z'),
    fault: fc.constantFrom('none', 'offline', 'lostResponse'),
  });
  const describeEvent = ({ id, topic }: { id: string; topic: string }) => `${id} ${topic}`;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      for (const { action, id, topic, fault } of steps) {
        author.cloud.setOnline(fault !== 'offline');
        author.cloud.setResponseLost(fault === 'lostResponse');
        if (action === 'restart') {
          member = await member.restart();
        } else if (action === 'delete') {
          await member.events.deleteEvent(id);
          await member.sharing.sendQueue();
          expectedEvents.delete(id);
        } else {
          await member.saveQuiz({ id, topic, isShared: action === 'share' });
          expectedEvents.set(id, { topic, isShared: action === 'share' });
        }
      }
      author.cloud.setOnline(true);
      author.cloud.setResponseLost(false);
      await member.sharing.syncShares(member.profileId);

      const events = [...expectedEvents].map(([id, event]) => ({ id, ...event }));
      const sharedEvents = events.filter(({ isShared }) => isShared);
      expect(member.getEvents().map(describeEvent).sort()).toEqual(
        events.map(describeEvent).sort(),
      );
      expect(getPublished().map(describeEvent).sort()).toEqual(
        sharedEvents.map(describeEvent).sort(),
      );
    }),
    { numRuns: 60 },
  );
});
