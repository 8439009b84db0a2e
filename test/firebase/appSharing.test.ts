import { randomUUID } from 'node:crypto';

import type { TestLogin } from '../../dev/journals/fakeJournal';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { createClassMember, signInClassMember } from '../support/sharingPhones';
import { waitUntil } from '../support/waitUntil';
import { createEmulatorBackend, deleteFirebaseApps } from './emulators';

type ClassMember = ReturnType<typeof createClassMember>;

const openApp = (login: TestLogin) => signInClassMember(login, createEmulatorBackend());

/** The demo classes are the same in every test, so each test looks only at its own event. */
const findEvent = (member: ClassMember, eventId: string) =>
  member.getEvents().find(({ id }) => id === eventId);

/** A cold emulator can answer after a sync has stopped waiting for it. */
function syncUntil(member: ClassMember, assertCondition: () => void) {
  return waitUntil(async () => {
    await member.phone.syncProfiles();
    assertCondition();
  });
}

afterAll(deleteFirebaseApps);

it('Acceptance 6: a shared quiz reaches a classmate, who can hide but not delete it', async () => {
  const author = await openApp(LIBRUS_LOGINS.student);
  const reader = await openApp(LIBRUS_LOGINS.classmate);

  const id = await author.saveQuiz();
  await syncUntil(reader, () =>
    expect(findEvent(reader, id)).toMatchObject({
      type: 'quiz',
      source: 'shared',
      authorName: 'Zofia K.',
    }),
  );

  await expect(reader.cloud.deleteEvent(reader.getClassKey(), id)).rejects.toMatchObject({
    kind: 'permissionDenied',
  });
  await reader.events.setEventHidden(reader.profileId, id, true);
  await author.phone.syncProfiles();
  expect(findEvent(reader, id)).toBeUndefined();
  expect(findEvent(author, id)).toMatchObject({ shareStatus: 'published' });
  await author.sharing.deleteMySharedData();
});

it.each([
  ['LIBRUS', LIBRUS_LOGINS.parent, LIBRUS_LOGINS.classmate],
  ['Konto LIBRUS', LIBRUS_LOGINS.konto, LIBRUS_LOGINS.classmate],
  ['VULCAN', VULCAN_LOGINS.twins, VULCAN_LOGINS.student],
])('gives a %s parent and a student of one class the same classKey', async (_name, ...logins) => {
  const parent = await openApp(logins[0]);
  const student = await openApp(logins[1]);

  const id = await student.saveQuiz();

  expect(parent.getClassKey()).toMatch(/^[0-9a-f]{64}$/);
  expect(parent.getClassKey()).toBe(student.getClassKey());
  await syncUntil(parent, () => expect(findEvent(parent, id)).toBeDefined());
  await student.sharing.deleteMySharedData();
});

it('delivers a share, its edit and its deletion to a listening classmate', async () => {
  const author = await openApp(LIBRUS_LOGINS.student);
  const reader = await openApp(LIBRUS_LOGINS.classmate);
  const stopListening = reader.sharing.startListening();

  try {
    const id = await author.saveQuiz();
    await waitUntil(() => expect(findEvent(reader, id)).toBeDefined());
    await author.saveQuiz({ id, topic: 'Edited' });
    await waitUntil(() => expect(findEvent(reader, id)).toMatchObject({ topic: 'Edited' }));
    await author.events.deleteEvent(id);
    await waitUntil(() => expect(findEvent(reader, id)).toBeUndefined());
  } finally {
    stopListening();
  }
});

it('shows twins a classmate’s quiz with one notification', async () => {
  const firstTwin = await openApp(VULCAN_LOGINS.twins);
  const secondTwin = createClassMember(firstTwin.phone, firstTwin.profileIds[1] ?? '');
  const classmate = await openApp(VULCAN_LOGINS.student);
  const topic = randomUUID();

  const id = await classmate.saveQuiz({ topic });
  await syncUntil(firstTwin, () => expect(findEvent(firstTwin, id)).toBeDefined());

  expect(findEvent(secondTwin, id)).toBeDefined();
  const { scheduled } = firstTwin.phone.device.notifications;
  expect(scheduled.filter(({ title, body }) => `${title} ${body}`.includes(topic))).toHaveLength(1);
  await classmate.sharing.deleteMySharedData();
});

it('deletes the shared data for the class and reports the count', async () => {
  const author = await openApp(LIBRUS_LOGINS.student);
  const reader = await openApp(LIBRUS_LOGINS.classmate);
  const id = await author.saveQuiz();
  await syncUntil(reader, () => expect(findEvent(reader, id)).toBeDefined());

  expect(await author.sharing.deleteMySharedData()).toBe(1);

  await syncUntil(reader, () => expect(findEvent(reader, id)).toBeUndefined());
  expect(findEvent(author, id)).toMatchObject({ shareStatus: 'private' });
});
