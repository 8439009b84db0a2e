import { millisecondsInDay } from 'date-fns/constants';

import { CHANGED_PASSWORD, LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import {
  changeSettings,
  createSyncedPhone,
  getNotificationTitles,
} from '../../../test/support/syncedPhone';
import { loginRefused, profileUpdated } from '../../store/accounts/accountsSlice';

const STALE_TITLE = 'Zofia · Not synced for 3 days';

const getAccountTitles = (phone) =>
  phone.device.notifications.scheduled
    .filter(({ type }) => type === 'account')
    .map(({ title }) => title);

async function syncOfflineAfter(phone, dayCount) {
  phone.device.connectivity.setIsOnline(false);
  advanceClock(dayCount * millisecondsInDay);
  await phone.syncProfiles();
}

installSchoolDayClock();

describe('an account that needs a login', () => {
  it('notifies once for both of its children, over ten syncs and a restart', async () => {
    const { phone, zofia, profileIds } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
    zofia.revokeAccess();
    for (let syncCount = 0; syncCount < 10; syncCount += 1) await phone.syncProfiles();
    await (await phone.restart()).syncProfiles();
    expect(phone.device.notifications.scheduled).toMatchObject([
      {
        title: 'Zofia, Jan · Sign in again',
        deepLinkUrl: `kajet://profile?profileId=${profileIds[0]}`,
      },
    ]);
  });

  it('notifies again when a later login is refused', async () => {
    const { phone, zofia, profileIds } = await createSyncedPhone();
    zofia.revokeAccess();
    await phone.syncProfiles();
    const { parent } = LIBRUS_LOGINS;
    await phone.signIn({ ...parent, values: { ...parent.values, password: CHANGED_PASSWORD } });
    phone.store.dispatch(loginRefused(phone.getProfile(profileIds[0]).accountId));
    await phone.syncProfiles();
    expect(getNotificationTitles(phone)).toEqual(Array(2).fill('Zofia · Sign in again'));
  });

  it('is not also reported as not synced', async () => {
    const { phone, zofia } = await createSyncedPhone();
    zofia.revokeAccess();
    await phone.syncProfiles();
    await syncOfflineAfter(phone, 4);
    expect(getAccountTitles(phone)).toEqual(['Zofia · Sign in again']);
  });
});

describe('a profile that does not sync', () => {
  it('is not reported before the third day ends', async () => {
    const { phone } = await createSyncedPhone();
    await syncOfflineAfter(phone, 2.9);
    expect(getAccountTitles(phone)).toEqual([]);
  });

  it('is reported once', async () => {
    const { phone } = await createSyncedPhone();
    await syncOfflineAfter(phone, 3);
    await syncOfflineAfter(await phone.restart(), 3);
    expect(getAccountTitles(phone)).toEqual([STALE_TITLE]);
  });

  it('is reported again after a later outage', async () => {
    const { phone } = await createSyncedPhone();
    await syncOfflineAfter(phone, 3);
    phone.device.connectivity.setIsOnline(true);
    await phone.syncProfiles();
    await syncOfflineAfter(phone, 3);
    expect(getAccountTitles(phone)).toEqual([STALE_TITLE, STALE_TITLE]);
  });

  it('is not reported when sync is manual', async () => {
    const { phone } = await createSyncedPhone();
    changeSettings(phone, { syncMinutes: 'manual' });
    await syncOfflineAfter(phone, 4);
    expect(getAccountTitles(phone)).toEqual([]);
  });

  it('is not reported after its enrolment has ended', async () => {
    const { phone, profileIds } = await createSyncedPhone();
    phone.store.dispatch(
      profileUpdated({ profileId: profileIds[0], fields: { isEnrolled: false } }),
    );
    await syncOfflineAfter(phone, 4);
    expect(getAccountTitles(phone)).toEqual([]);
  });

  it('is not reported during the sync that ends the gap', async () => {
    const { phone } = await createSyncedPhone();
    advanceClock(4 * millisecondsInDay);
    await Promise.all([phone.syncProfiles(), phone.services.notifications.deliverPending()]);
    expect(getAccountTitles(phone)).toEqual([]);
  });
});
