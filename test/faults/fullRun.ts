import { randomUUID } from 'node:crypto';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { addDaysToDate, getToday } from '../../src/domain/schoolTime';
import { gradePreferencesChanged } from '../../src/store/grades/gradePreferencesSlice';
import { promptAnswered } from '../../src/store/notifications/notificationLogSlice';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import type { FakeCloudServer } from '../fakes/fakeCloud';
import type { TestPhone } from '../support/testPhone';
import { createQuizContent, saveDraft, saveEvent, sendMessage } from './userActions';

/** One login of each method. They reach different students or roles, so no profile moves. */
export const FULL_RUN_LOGINS = [
  LIBRUS_LOGINS.student,
  LIBRUS_LOGINS.konto,
  VULCAN_LOGINS.student,
  VULCAN_LOGINS.token,
];

function changeJournals({ journals }: TestPhone): void {
  const date = addDaysToDate(getToday(), 1);
  for (const student of [journals.librus.getStudent('zofia'), journals.vulcan.getStudent('lena')]) {
    student.addGrade({ subject: 'Matematyka', value: '5' });
    student.addHomework({ subject: 'Historia', date, topic: 'Esej', fileNames: ['zadanie.pdf'] });
    student.addNote({ text: 'Pomoc w bibliotece', isPositive: true });
    student.addMessage({ subject: 'Zgoda', html: '<p>Treść</p>', fileNames: ['zgoda.pdf'] });
    student.substituteLesson({ date, slot: 2 }, { room: '99' });
    student.moveLesson({ date, slot: 3 }, { date: addDaysToDate(date, 1), slot: 8 });
    student.setAttendance({ date: getToday(), slot: 2 }, 'absent');
  }
}

async function exerciseMailbox(phone: TestPhone, profileId: string): Promise<void> {
  const { messages, attachments } = phone.services;
  await messages.loadAddressBook(profileId);
  await sendMessage(phone, profileId);
  const { id } = phone.getRecords(profileId, 'inbox').at(-1);
  await messages.openMessage(profileId, id);
  const body = phone.getRecords(profileId, 'messageBodies').find((item) => item.id === id);
  for (const attachment of body.attachments) {
    await attachments.downloadAttachment(profileId, attachment);
  }
  await saveDraft(phone, profileId, 'Dziękuję', { replyToMessageId: id });
}

async function exerciseAgenda(phone: TestPhone, profileId: string): Promise<void> {
  const { events, sharing } = phone.services;
  const [homework] = phone.getRecords(profileId, 'homework');
  await events.setEventsDone(profileId, [homework.id], true);
  await saveEvent(phone, profileId, { id: randomUUID(), topic: 'Słówka', isShared: true });
  await sharing.sendQueue();
}

/** Signs in with every method and uses every feature that stores or sends something. */
export async function performFullRun(phone: TestPhone, server: FakeCloudServer) {
  const { services, store, device } = phone;
  const profileIds: string[] = [];
  for (const login of FULL_RUN_LOGINS) profileIds.push((await phone.signIn(login))[0]);
  const [firstId] = profileIds;
  await services.computerLinks.linkBrowser(server.openBrowser('Firefox, Windows').code);

  changeJournals(phone);
  const classmateEvent = { ...createQuizContent('Mapa'), id: randomUUID(), authorName: 'Kuba W.' };
  const { classKey } = phone.getProfile(firstId);
  server.publishEvent('classmate', { ...classmateEvent, classKey });
  await phone.syncProfiles();
  for (const profileId of profileIds) {
    await exerciseMailbox(phone, profileId);
    await exerciseAgenda(phone, profileId);
  }
  await services.computerLinks.waitForRelays();

  await services.events.setEventHidden(firstId, classmateEvent.id, true);
  await services.events.setAuthorHidden(firstId, { uid: 'classmate', name: 'Kuba W.' }, true);
  const preferences = { usesSchoolModifiers: true, isUnweighted: true, thresholds: [1.6, 2.6] };
  store.dispatch(gradePreferencesChanged({ profileId: firstId, preferences }));
  store.dispatch(settingsChanged({ theme: 'dark', widgetProfileId: firstId }));
  store.dispatch(promptAnswered());

  // A send without an answer leaves its attempt in the draft.
  const fault = { kind: 'droppedConnection' } as const;
  phone.journals.network.faultRules = [{ urlPattern: /api\/messages$/, fault }];
  await saveDraft(phone, firstId, 'Czy dotarło?');
  await services.messages.sendDraft({ profileId: firstId, key: 'new' });
  phone.journals.network.faultRules = [];

  device.connectivity.setIsOnline(false);
  await saveEvent(phone, firstId, { id: randomUUID(), topic: 'W kolejce', isShared: true });
  await services.sharing.sendQueue();
  device.connectivity.setIsOnline(true);
  await services.persistence.saveAll();
  return profileIds;
}
