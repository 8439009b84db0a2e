import { delay } from 'es-toolkit';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  changeSettings,
  createSyncedPhone,
  getNotificationTitles,
} from '../../../test/support/syncedPhone';
import { createTestPhone } from '../../../test/support/testPhone';

const GRADE = { subject: 'Matematyka', value: '5' };
const GRADE_TITLE = 'Zofia · New grade';

installSchoolDayClock();

/** A phone that has detected a grade and has not delivered it yet. */
async function createPhoneWithPendingGrade() {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  zofia.addGrade(GRADE);
  await phone.services.journalSync.syncProfile(profileIds[0], false);
  return phone;
}

it('notifies once when deliveries overlap', async () => {
  const phone = await createPhoneWithPendingGrade();
  const { deliverPending } = phone.services.notifications;
  await Promise.all([deliverPending(), deliverPending(), deliverPending()]);
  expect(getNotificationTitles(phone)).toEqual([GRADE_TITLE]);
});

it('notifies a change only after it is stored', async () => {
  const { phone, zofia } = await createSyncedPhone();
  zofia.addGrade(GRADE);
  phone.device.keyValueStorage.failWritesAfter(0);
  await phone.syncProfiles();
  expect(getNotificationTitles(phone)).toEqual([]);

  phone.device.keyValueStorage.restoreWrites();
  await phone.syncProfiles();
  expect(getNotificationTitles(phone)).toEqual([GRADE_TITLE]);
});

it('postpones a notification whose record cannot be stored', async () => {
  const phone = await createPhoneWithPendingGrade();
  phone.device.keyValueStorage.failWritesAfter(0);
  await phone.services.notifications.deliverPending();
  expect(getNotificationTitles(phone)).toEqual([]);

  phone.device.keyValueStorage.restoreWrites();
  await phone.services.notifications.deliverPending();
  expect(getNotificationTitles(phone)).toEqual([GRADE_TITLE]);
});

it('retries a notification that the system refused, also after a restart', async () => {
  const phone = await createPhoneWithPendingGrade();
  phone.device.notifications.shouldFailScheduling = true;
  await phone.services.notifications.deliverPending();
  phone.device.notifications.shouldFailScheduling = false;
  await (await phone.restart()).syncProfiles();
  expect(getNotificationTitles(phone)).toEqual([GRADE_TITLE]);
});

/** Returns false when the sync ends in fewer than `writeCount` + 1 writes. */
async function syncUntilStopped(phone, writeCount) {
  const storage = phone.device.keyValueStorage;
  const multiSet = jest.spyOn(storage, 'multiSet');
  const multiRemove = jest.spyOn(storage, 'multiRemove');
  const isStopped = () => multiSet.mock.calls.length + multiRemove.mock.calls.length > writeCount;
  storage.stopWritesAfter(writeCount);
  let isFinished = false;
  void phone.syncProfiles().then(() => (isFinished = true));
  while (!isFinished && !isStopped()) await delay(1);
  return isStopped();
}

it('notifies each item exactly once when the process stops at any write', async () => {
  let writeCount = 0;
  for (let isStopped = true; isStopped; writeCount += 1) {
    const { phone, zofia } = await createSyncedPhone({ login: LIBRUS_LOGINS.parent });
    zofia.addGrade(GRADE);
    zofia.addNote({ text: 'Pomoc w bibliotece', isPositive: true });
    isStopped = await syncUntilStopped(phone, writeCount);

    await (await phone.restart()).syncProfiles();

    expect({ writeCount, titles: getNotificationTitles(phone).sort() }).toEqual({
      writeCount,
      titles: [GRADE_TITLE, 'Zofia · Positive comment'],
    });
  }
  expect(writeCount).toBeGreaterThan(4);
});

it('keeps no backlog from the time without the permission', async () => {
  const phone = await createPhoneWithPendingGrade();
  phone.device.notifications.permission = 'denied';
  await phone.syncProfiles();
  phone.device.notifications.permission = 'granted';
  await phone.syncProfiles();
  expect(getNotificationTitles(phone)).toEqual([]);
});

it('names the channels and writes in the language of the app', async () => {
  const phone = await createPhoneWithPendingGrade();
  changeSettings(phone, { language: 'pl' });
  await phone.services.notifications.deliverPending();
  expect(getNotificationTitles(phone)).toEqual(['Zofia · Nowa ocena']);
  expect(phone.device.notifications.channelNames).toEqual({
    audible: 'Nowości z e-dziennika',
    silent: 'Podczas ciszy nocnej',
  });
});

it('creates the channels when it requests the permission', async () => {
  const { services, device } = await createTestPhone();
  device.notifications.permission = 'undetermined';
  expect(await services.notifications.requestPermission()).toBe('granted');
  expect(device.notifications.channelNames?.audible).toBe('E-journal updates');
});

it.each([
  [21, 59, true, false],
  [22, 0, true, true],
  [0, 30, true, true],
  [7, 0, true, false],
  [23, 0, false, false],
])(
  'at %i:%i on the phone’s clock with nightSilence %s, silent is %s',
  async (hour, minute, nightSilence, silent) => {
    const phone = await createPhoneWithPendingGrade();
    changeSettings(phone, { nightSilence, luckyPopup: false });
    jest.setSystemTime(new Date(2027, 0, 14, hour, minute));
    await phone.services.notifications.deliverPending();
    expect(phone.device.notifications.scheduled).toMatchObject([{ silent }]);
  },
);
