import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import { changeSettings, createSyncedPhone } from '../../../test/support/syncedPhone';

const MINUTE_MS = 60_000;

installSchoolDayClock();

let phone, refresh;

beforeEach(async () => {
  ({ phone } = await createSyncedPhone());
  ({ refresh } = phone.services);
});

async function checkSendsRequestsAfter(minuteCount, runRefresh): Promise<boolean> {
  advanceClock(minuteCount * MINUTE_MS);
  phone.journals.network.requests.length = 0;
  await runRefresh();
  return phone.journals.network.requests.length > 0;
}

function dropConnections() {
  phone.journals.network.faultRules.push({ urlPattern: /./, fault: { kind: 'droppedConnection' } });
}

describe('refreshDueProfiles', () => {
  it.each([30, 120] as const)('syncs after %i minutes and not before', async (syncMinutes) => {
    changeSettings(phone, { syncMinutes });

    expect(await checkSendsRequestsAfter(syncMinutes - 1, refresh.refreshDueProfiles)).toBe(false);
    expect(await checkSendsRequestsAfter(1, refresh.refreshDueProfiles)).toBe(true);
  });

  it('never syncs when the interval is manual', async () => {
    changeSettings(phone, { syncMinutes: 'manual' });

    expect(await checkSendsRequestsAfter(24 * 60, refresh.refreshDueProfiles)).toBe(false);
  });

  it('retries a failed sync after ten minutes and not before', async () => {
    dropConnections();
    await checkSendsRequestsAfter(60, refresh.refreshDueProfiles);

    expect(await checkSendsRequestsAfter(9, refresh.refreshDueProfiles)).toBe(false);
    expect(await checkSendsRequestsAfter(1, refresh.refreshDueProfiles)).toBe(true);
  });

  it('syncs after the clock was set back', async () => {
    expect(await checkSendsRequestsAfter(-24 * 60, refresh.refreshDueProfiles)).toBe(true);
  });
});

describe('refreshAfterReconnection', () => {
  it('skips a profile that is not due', async () => {
    expect(await checkSendsRequestsAfter(5, refresh.refreshAfterReconnection)).toBe(false);
  });

  it('repeats a failed sync at once', async () => {
    dropConnections();
    await phone.syncProfiles();
    phone.journals.network.faultRules.length = 0;

    expect(await checkSendsRequestsAfter(1, refresh.refreshAfterReconnection)).toBe(true);
  });
});

it('notifies one journal’s grade while the other journal has not answered', async () => {
  await phone.signIn(VULCAN_LOGINS.student);
  phone.journals.librus.getStudent('zofia').addGrade({ subject: 'Chemia', value: '5' });
  const { handleRequest } = phone.journals.vulcan;
  const notified = new Promise((resolve) => {
    phone.device.notifications.schedule = async (type) => resolve(type);
  });
  phone.journals.vulcan.handleRequest = (request) => notified.then(() => handleRequest(request));

  await refresh.refreshAllProfiles();

  expect(await notified).toBe('grade');
  expect(
    phone.store.getState().accounts.profiles.map((profile) => profile.lastFailureKind),
  ).toEqual([null, null]);
});
