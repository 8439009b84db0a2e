import { delay } from 'es-toolkit';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { createFakeCloudServer } from '../../../test/fakes/fakeCloud';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createSyncedPhone, getNotificationTitles } from '../../../test/support/syncedPhone';
import { openServices } from '../createServices';
import { runBackgroundSync } from './runBackgroundSync';

const GRADE = { subject: 'Matematyka', value: '5' };

/** The device of a new process, which has only what `device` has stored. */
function copyDevice(device) {
  return { ...device, keyValueStorage: createFakeKeyValueStorage(device.keyValueStorage.values) };
}

installSchoolDayClock();

it('syncs every profile from stored state alone, notifies and redraws the widget', async () => {
  const { phone, zofia } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  zofia.addGrade(GRADE);
  phone.journals.librus.getStudent('jan').addGrade(GRADE);
  phone.device.widgetHost.redrawCount = 0;

  await runBackgroundSync(copyDevice(phone.device));

  expect(getNotificationTitles(phone).sort()).toEqual(['Jan · New grade', 'Zofia · New grade']);
  expect(phone.device.widgetHost.redrawCount).toBe(1);
});

it('has stored the grade and its notification when it ends', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  const gradeCount = phone.getRecords(profileIds[0], 'grades').length;
  zofia.addGrade(GRADE);
  const device = copyDevice(phone.device);

  await runBackgroundSync(device);

  const { journal, changes } = (await openServices(copyDevice(device))).store.getState();
  expect(journal[profileIds[0]].grades).toHaveLength(gradeCount + 1);
  expect(changes.items).toMatchObject([{ isNotified: true }]);
});

it('gives one row and one notification when a pull-to-refresh overlaps it', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  const gradeCount = phone.getRecords(profileIds[0], 'grades').length;
  zofia.addGrade(GRADE);

  await Promise.all([
    runBackgroundSync(phone.device),
    phone.services.refresh.refreshProfiles(profileIds, true),
  ]);

  expect(phone.getRecords(profileIds[0], 'grades')).toHaveLength(gradeCount + 1);
  expect(getNotificationTitles(phone)).toEqual(['Zofia · New grade']);
});

it('ends only after the relay has reached the computer', async () => {
  const server = createFakeCloudServer();
  const cloud = server.createBackend();
  const browser = server.openBrowser();
  const { phone, zofia } = await createSyncedPhone({ cloud });
  await phone.services.computerLinks.linkBrowser(browser.code);
  const { relayNotifications } = cloud;
  cloud.relayNotifications = (items) => delay(100).then(() => relayNotifications(items));
  zofia.addGrade(GRADE);

  await runBackgroundSync(copyDevice(phone.device));

  expect(browser.notifications).toMatchObject([{ title: 'Zofia · New grade' }]);
});

it('rejects and writes nothing when stored state is unreadable', async () => {
  const device = copyDevice((await createSyncedPhone()).phone.device);
  device.keyValueStorage.shouldFailReads = true;
  await expect(runBackgroundSync(device)).rejects.toThrow('The storage read failed');
  expect(device.keyValueStorage.writes).toEqual([]);
});
