import { randomUUID } from 'node:crypto';

import type { TestLogin } from '../../dev/journals/fakeJournal';
import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { createAuthorName } from '../../src/domain/events/authorName';
import type { EventContent } from '../../src/domain/model';
import { addDaysToDate, getToday } from '../../src/domain/schoolTime';
import type { CloudBackend } from '../../src/platform/cloud/cloudBackend';
import { selectAgendaEvents } from '../../src/store/agenda/agendaSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { createTestPhone, type TestPhone } from './testPhone';

/** One profile on one phone, with shortcuts for its own and shared events. */
export function createClassMember(phone: TestPhone, profileId: string) {
  const { events, sharing } = phone.services;

  /** Saves a quiz for tomorrow, waits for the queue and returns the event's id. */
  async function saveQuiz(
    overrides: Partial<EventContent> & { id?: string; isShared?: boolean } = {},
  ) {
    const { id = randomUUID(), isShared = true, ...content } = overrides;
    const profile = phone.getProfile(profileId);
    const share = {
      classKey: profile.classKey ?? '',
      className: profile.className,
      authorName: createAuthorName(profile, 'parent'),
    };
    await events.saveEvent({
      type: 'quiz',
      date: addDaysToDate(getToday(), 1),
      slot: null,
      subject: null,
      topic: 'Słówka',
      notes: null,
      ...content,
      id,
      profileId,
      share: isShared ? share : null,
    });
    await sharing.sendQueue();
    return id;
  }

  return {
    phone,
    profileId,
    events,
    sharing,
    saveQuiz,
    getClassKey: () => phone.getProfile(profileId).classKey ?? '',
    /** The own and shared events of the agenda. */
    getEvents: () =>
      selectAgendaEvents(phone.store.getState(), profileId).filter(
        ({ source }) => source !== 'journal',
      ),
    getChanges: () =>
      selectChanges(phone.store.getState()).filter((change) => change.profileId === profileId),
    restart: async () => createClassMember(await phone.restart(), profileId),
  };
}

export async function signInClassMember<Cloud extends CloudBackend | null>(
  login: TestLogin,
  cloud: Cloud,
  journals = createFakeJournals(),
) {
  const phone = await createTestPhone({ journals, cloud });
  const profileIds = await phone.signIn(login);
  return { ...createClassMember(phone, profileIds[0]), profileIds, cloud };
}

/** Zofia's and Kuba's phones, synced, in one class of the fake cloud. */
export async function createClassmates() {
  const server = createFakeCloudServer();
  const journals = createFakeJournals();
  const author = await signInClassMember(LIBRUS_LOGINS.student, server.createBackend(), journals);
  const reader = await signInClassMember(LIBRUS_LOGINS.classmate, server.createBackend(), journals);
  return { server, author, reader, getPublished: () => server.getEvents(author.getClassKey()) };
}
