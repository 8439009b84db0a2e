import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { selectAgendaEvents } from '../../src/store/agenda/agendaSelectors';
import { selectEventFlags, selectShareQueue } from '../../src/store/agenda/sharingSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { selectDraft } from '../../src/store/messages/draftSelectors';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { setClock } from '../support/clock';
import { createTestPhone, openPhone } from '../support/testPhone';
import { installFakeTimers } from './fakeTimers';
import { copyStoredState, restoreDevice } from './storedState';
import { createCommands, restartApp, setOnline, syncProfile } from './userModel';

const SEQUENCE_COUNT = 1000;
const MAX_SEQUENCE_LENGTH = 10;
const TEST_TIMEOUT_MS = 600_000;

/** A summary's title states its number of changes; any other notification stands for one. */
function countNotifiedChanges({ device }, profileId) {
  const titles = device.notifications.scheduled
    .filter(({ deepLinkUrl }) => deepLinkUrl.includes(profileId))
    .map(({ title }) => title);
  return sum(titles.map((title) => Number(/\d+/.exec(title) ?? 1)));
}

function checkInvariants({ profiles }, { phone }) {
  const state = phone.store.getState();
  const actualProfiles = profiles.map(({ profileId }) => ({
    events: state.ownEvents.events
      .filter((event) => event.profileId === profileId)
      .map(({ id, topic, share }) => [id, { topic, isShared: share !== null }]),
    doneEventIds: selectEventFlags(state, profileId).doneEventIds,
    draftText: selectDraft(state, { profileId, key: 'new' })?.content.text ?? null,
    changeCount: selectChanges(state).filter((change) => change.profileId === profileId).length,
    notifiedChangeCount: countNotifiedChanges(phone, profileId),
  }));

  expect(actualProfiles).toEqual(
    profiles.map(({ events, doneEventIds, draftText, syncedChangeCount }) => ({
      events: [...events],
      doneEventIds: [...doneEventIds],
      draftText,
      changeCount: syncedChangeCount,
      notifiedChangeCount: syncedChangeCount,
    })),
  );
}

/** After a restart and a reconnection, the class and the agenda hold exactly what the model does. */
async function checkConvergence(model, system) {
  await restartApp(system);
  setOnline(system, model, true);
  const { phone, server, cloud } = system;
  for (const profile of model.profiles) {
    const { profileId, events, gradeIds, classmateEventIds } = profile;
    await phone.services.persistence.loadJournal(profileId);
    if (profile.syncedChangeCount < gradeIds.length + classmateEventIds.length) {
      await syncProfile(system, profile, model);
    }
    await phone.services.sharing.syncShares(profileId);

    const publishedTopics = server
      .getEvents(phone.getProfile(profileId).classKey)
      .filter(({ authorUid }) => authorUid === cloud.uid)
      .map(({ topic }) => topic);
    const sharedEvents = [...events.values()].filter(({ isShared }) => isShared);
    expect(publishedTopics.sort()).toEqual(sharedEvents.map(({ topic }) => topic).sort());
    const agendaIds = selectAgendaEvents(phone.store.getState(), profileId)
      .filter(({ source }) => source !== 'journal')
      .map(({ id }) => id);
    expect(agendaIds.sort()).toEqual([...events.keys(), ...classmateEventIds].sort());
  }
  await phone.services.notifications.deliverPending();
  expect(selectShareQueue(phone.store.getState())).toEqual([]);
  checkInvariants(model, system);
}

installFakeTimers();

it(
  'loses nothing, mixes no profiles and notifies once in any sequence of user actions',
  async () => {
    setClock('2026-09-02 10:22');
    const journals = createFakeJournals({ scale: 0 });
    const firstPhone = await createTestPhone({
      journals,
      cloud: createFakeCloudServer().createBackend(),
    });
    const profileIds = [
      ...(await firstPhone.signIn(LIBRUS_LOGINS.empty)),
      ...(await firstPhone.signIn(VULCAN_LOGINS.student)),
    ];
    const students = [journals.librus.getStudent('ola'), journals.vulcan.getStudent('lena')];
    const storedState = copyStoredState(firstPhone.device);

    async function runSequence(commands) {
      const server = createFakeCloudServer();
      const cloud = server.createBackend();
      const phone = await openPhone(restoreDevice(storedState, journals, cloud), journals);
      let idCount = 0;
      const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
      const system = { phone, server, cloud, createId };
      const profiles = profileIds.map((profileId, index) => ({
        profileId,
        student: students[index],
        events: new Map(),
        doneEventIds: new Set(),
        draftText: null,
        gradeIds: [],
        classmateEventIds: [],
        syncedChangeCount: 0,
      }));
      const model = { profiles, isOnline: true };

      try {
        await fc.asyncModelRun(() => ({ model, real: system }), commands);
        await checkConvergence(model, system);
      } finally {
        // The journals outlive the sequence, because they hold the registration of the device key.
        for (const { student, gradeIds } of profiles) gradeIds.forEach(student.removeGrade);
        journals.network.requests.length = 0;
        await jest.runOnlyPendingTimersAsync();
      }
    }

    const sequences = fc.commands(createCommands(profileIds.length, checkInvariants), {
      maxCommands: MAX_SEQUENCE_LENGTH,
      size: 'max',
    });
    await fc.assert(fc.asyncProperty(sequences, runSequence), { numRuns: SEQUENCE_COUNT });
  },
  TEST_TIMEOUT_MS,
);
