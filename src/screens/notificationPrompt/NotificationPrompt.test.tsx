import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openLink,
  performAction,
  pressControl,
  renderApp,
  syncApp,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createSyncedPhone, getNotificationTitles } from '../../../test/support/syncedPhone';
import { createTestPhone } from '../../../test/support/testPhone';

const queryPrompt = () => screen.queryByRole('heading', { name: 'Don’t miss anything' });

installSchoolDayClock();

describe('the permission prompt', () => {
  it('gives the reason after the first profile is added, and only then asks', async () => {
    const phone = await createTestPhone();
    const { notifications } = phone.device;
    notifications.permission = 'undetermined';
    await renderApp(phone);
    expect(queryPrompt()).toBeNull();

    await performAction(() => phone.signIn(LIBRUS_LOGINS.parent));
    await waitUntilIdle(phone);
    expect(queryPrompt()).toBeOnTheScreen();
    expect(notifications.permissionRequestCount).toBe(0);

    await pressControl('Turn on notifications');
    await waitUntilIdle(phone);
    expect(notifications.permission).toBe('granted');
    expect(queryPrompt()).toBeNull();
  });

  it('does not return after "Not now" and a restart', async () => {
    const { phone } = await createSyncedPhone();
    phone.device.notifications.permission = 'undetermined';
    const view = await renderApp(phone);
    await pressControl('Not now');
    view.unmount();

    await renderApp(await phone.restart());

    expect(queryPrompt()).toBeNull();
    expect(phone.device.notifications.permissionRequestCount).toBe(0);
  });
});

describe('What to notify', () => {
  async function openNotificationSettings(phone) {
    await renderApp(phone);
    await openLink(phone, { target: 'settings' });
    await pressControl(/^What to notify/);
    await waitUntilIdle(phone);
  }

  it('stops the notifications of one kind', async () => {
    const { phone, zofia } = await createSyncedPhone();
    await openNotificationSettings(phone);
    await pressControl('Grades', 'switch');

    zofia.addGrade({ subject: 'Matematyka', value: '5' });
    zofia.addMessage({ subject: 'Wycieczka', html: 'Zbiórka o 8:00' });
    await syncApp(phone);

    expect(screen.getByRole('switch', { name: 'Grades' })).not.toBeChecked();
    expect(getNotificationTitles(phone)).toEqual(['Zofia · New message']);
  });

  it('leads to the system settings when the permission is denied', async () => {
    const { phone } = await createSyncedPhone();
    phone.device.notifications.permission = 'denied';
    await openNotificationSettings(phone);
    await pressControl('Open system settings');
    expect(phone.device.links.settingsOpenCount).toBe(1);
  });
});
