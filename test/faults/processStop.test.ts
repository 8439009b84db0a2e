import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import { pick, sortBy } from 'es-toolkit';

import { selectSyncProblem } from '../../src/store/accounts/accountSelectors';
import { selectShareQueue } from '../../src/store/agenda/sharingSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { advanceClock, setClock } from '../support/clock';
import { JOURNAL_SYSTEMS } from '../support/journalSystems';
import { createTestPhone, openPhone } from '../support/testPhone';
import { installFakeTimers, runTimersUntilSettled, START_TIME } from './fakeTimers';
import { stopAtWrite } from './processStop';
import { copyStoredState, restoreDevice } from './storedState';
import { createQuizContent, saveDraft, saveEvent } from './userActions';

const SHARED_EVENT_ID = randomUUID();
const CLASSMATE_EVENT_ID = randomUUID();
const CHANGE_KINDS = ['event', 'event', 'grade', 'lesson', 'message'];

function getUserData({ store }) {
  const state = store.getState();
  return { ...pick(state, ['eventFlags', 'drafts']), events: state.ownEvents.events };
}

function getJournalRecords(phone, profileId) {
  return ['lessons', 'grades', 'tests', 'inbox', 'messageBodies', 'sharedEvents'].map((name) =>
    sortBy(phone.getRecords(profileId, name), ['id']).map(({ id, state }) => ({ id, state })),
  );
}

/** A synced profile with one of each kind of user data, and five changes that await its sync. */
async function prepareProfile({ login, getStudent }) {
  const phone = await createTestPhone({ cloud: createFakeCloudServer().createBackend() });
  const [profileId] = await phone.signIn(login);
  phone.device.connectivity.setIsOnline(false);
  await saveEvent(phone, profileId, { id: randomUUID(), topic: 'Private', isShared: false });
  await saveEvent(phone, profileId, { id: SHARED_EVENT_ID, topic: 'Shared', isShared: true });
  const [homework] = phone.getRecords(profileId, 'homework');
  await phone.services.events.setEventsDone(profileId, [homework.id], true);
  await saveDraft(phone, profileId, 'Dzień dobry');

  advanceClock(millisecondsInHour);
  const student = getStudent(phone.journals);
  student.addGrade({ subject: 'Matematyka', value: '5' });
  student.addTest({ subject: 'Matematyka', date: '2026-10-07', topic: 'Pola' });
  student.addMessage({ subject: 'Wycieczka', html: '<p>Treść</p>' });
  student.cancelLesson({ date: '2026-09-17', slot: 3 });
  return { phone, profileId };
}

installFakeTimers();

it.each(JOURNAL_SYSTEMS)(
  'loses nothing and notifies once when a $name sync stops at any write',
  async (system) => {
    setClock(START_TIME);
    const { phone: firstPhone, profileId } = await prepareProfile(system);
    const { journals } = firstPhone;
    const { classKey } = firstPhone.getProfile(profileId);
    const storedState = copyStoredState(firstPhone.device);
    const syncProfile = (phone) => phone.services.refresh.refreshProfiles([profileId]);
    // The latency lets redux-persist's timer write between two responses.
    journals.network.latencyMs = 10;

    async function runInterruptedSync(writeIndex) {
      const server = createFakeCloudServer();
      const quiz = { ...createQuizContent('Mapa'), authorName: 'Kuba W.' };
      server.publishEvent('classmate', { ...quiz, id: CLASSMATE_EVENT_ID, classKey });
      const device = restoreDevice(storedState, journals, server.createBackend());
      const { stoppingDevice, stopped, isStopped } = stopAtWrite(device, writeIndex);
      const stoppingPhone = await openPhone(stoppingDevice, journals);
      await runTimersUntilSettled(Promise.race([syncProfile(stoppingPhone), stopped]));

      const phone = await openPhone(device, journals);
      const userData = getUserData(phone);
      await runTimersUntilSettled(syncProfile(phone));
      const state = phone.store.getState();
      const outcome = {
        userData,
        shareQueue: selectShareQueue(state),
        publishedIds: server.getEvents(classKey).map(({ id }) => id),
        banner: selectSyncProblem(state, profileId),
        changeKinds: selectChanges(state).map(({ summary }) => summary.kind),
        notificationTypes: device.notifications.scheduled.map(({ type }) => type),
        records: getJournalRecords(phone, profileId),
      };
      outcome.changeKinds.sort();
      outcome.notificationTypes.sort();
      return { outcome, isStopped: isStopped() };
    }

    const { outcome: expectedOutcome } = await runInterruptedSync(Infinity);
    expect(expectedOutcome).toMatchObject({
      userData: getUserData(firstPhone),
      shareQueue: [],
      publishedIds: [CLASSMATE_EVENT_ID, SHARED_EVENT_ID],
      banner: null,
      changeKinds: CHANGE_KINDS,
      notificationTypes: CHANGE_KINDS,
    });

    let writeIndex = 0;
    for (; ; writeIndex += 1) {
      const { outcome, isStopped } = await runInterruptedSync(writeIndex);
      expect({ writeIndex, ...outcome }).toEqual({ writeIndex, ...expectedOutcome });
      if (!isStopped) break;
    }
    expect(writeIndex).toBeGreaterThan(10);
  },
);
