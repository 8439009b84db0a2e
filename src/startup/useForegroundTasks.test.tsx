import { advanceClock, installSchoolDayClock } from '../../test/support/clock';
import {
  performAction,
  renderApp,
  resumeApp,
  setIsOnline,
  waitUntilIdle,
} from '../../test/support/renderApp';
import { changeSettings, createSyncedPhone } from '../../test/support/syncedPhone';

const MINUTE_MS = 60_000;

installSchoolDayClock();

let phone, profileId, setIntervalSpy;

beforeEach(async () => {
  setIntervalSpy = jest.spyOn(global, 'setInterval');
  ({
    phone,
    profileIds: [profileId],
  } = await createSyncedPhone());
  await renderApp(phone);
});

afterEach(() => setIntervalSpy.mockRestore());

const getSyncAgeMinutes = () => (Date.now() - phone.getProfile(profileId).lastSyncAt) / MINUTE_MS;

async function resumeAppAfter(minuteCount: number) {
  advanceClock(minuteCount * MINUTE_MS);
  resumeApp();
  await waitUntilIdle(phone);
}

it('syncs on a return to the foreground only when a sync is due', async () => {
  await resumeAppAfter(59);
  expect(getSyncAgeMinutes()).toBe(59);

  await resumeAppAfter(1);
  expect(getSyncAgeMinutes()).toBe(0);
});

it('syncs from its timer while the app stays open', async () => {
  const timers = setIntervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === MINUTE_MS);
  advanceClock(60 * MINUTE_MS);

  await performAction(() => timers.forEach(([onTick]) => onTick()));
  await waitUntilIdle(phone);

  expect(getSyncAgeMinutes()).toBe(0);
});

it('runs a sync that was due offline when the connection returns', async () => {
  await setIsOnline(phone, false);
  await resumeAppAfter(60);
  expect(getSyncAgeMinutes()).toBe(60);

  await setIsOnline(phone, true);
  await waitUntilIdle(phone);

  expect(getSyncAgeMinutes()).toBe(0);
});

it('schedules the background task at the chosen interval, and not for manual sync', async () => {
  const { backgroundScheduler } = phone.device;

  await performAction(() => changeSettings(phone, { syncMinutes: 120 }));
  expect(backgroundScheduler.intervalMinutes).toBe(120);

  await performAction(() => changeSettings(phone, { syncMinutes: 'manual' }));
  expect(backgroundScheduler.intervalMinutes).toBeNull();
});
