import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { changeSettings, createSyncedPhone } from '../../../test/support/syncedPhone';
import { profileRemoved } from '../../store/accounts/accountsSlice';
import { startWidgetUpdates } from './widgetUpdates';

let phone, profileIds, zofia;

installSchoolDayClock();

beforeEach(async () => {
  ({ phone, profileIds, zofia } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto }));
  phone.device.widgetHost.redrawCount = 0;
  startWidgetUpdates(phone.services);
});

it.each([
  ['its profile changes', () => changeSettings(phone, { widgetProfileId: profileIds[1] })],
  ['the language changes', () => changeSettings(phone, { language: 'pl' })],
  ['the theme changes', () => changeSettings(phone, { theme: 'dark' })],
  ['its profile is removed', () => phone.store.dispatch(profileRemoved(profileIds[0]))],
  [
    'a refresh of one week finds a change',
    () => {
      zofia.cancelLesson({ date: '2027-01-14', slot: 2 });
      return phone.services.journalSync.loadWeek(profileIds[0], '2027-01-11');
    },
  ],
])('redraws the widget when %s', async (_description, applyChange) => {
  await applyChange();
  expect(phone.device.widgetHost.redrawCount).toBe(1);
});

it('does not redraw the widget for an unrelated setting', () => {
  changeSettings(phone, { nightSilence: false });
  expect(phone.device.widgetHost.redrawCount).toBe(0);
});
