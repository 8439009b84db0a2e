import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import { changeSettings, createSyncedPhone } from '../../../test/support/syncedPhone';
import { profileUpdated } from '../../store/accounts/accountsSlice';

const SUNDAY = '2027-01-17';
const MONDAY = '2027-01-18';
const OTHER_NUMBER = 33;

const getPopups = (phone) =>
  phone.device.notifications.scheduled.filter(({ type }) => type === 'luckyNumber');

/** Publishes Monday's number, by default Zofia's own, and syncs on `date`. */
async function syncMondayNumber({ phone, zofia, profileIds }, date, number?) {
  const { registerNumber } = phone.getProfile(profileIds[0]);
  setClock(`${date} 18:00`);
  zofia.setLuckyNumber({ date: MONDAY, number: number ?? registerNumber });
  await phone.syncProfiles();
}

installSchoolDayClock();

it('shows the day’s number once', async () => {
  const setup = await createSyncedPhone();
  await syncMondayNumber(setup, MONDAY, OTHER_NUMBER);
  await (await setup.phone.restart()).syncProfiles();
  expect(getPopups(setup.phone)).toMatchObject([
    { title: 'Today’s lucky number: 33', body: expect.stringMatching(/^Zofia · /) },
  ]);
});

it('labels Monday’s number as tomorrow’s on Sunday, and does not repeat it on Monday', async () => {
  const setup = await createSyncedPhone();
  await syncMondayNumber(setup, SUNDAY, OTHER_NUMBER);
  await syncMondayNumber(setup, MONDAY, OTHER_NUMBER);
  expect(getPopups(setup.phone)).toMatchObject([{ title: 'Tomorrow’s lucky number: 33' }]);
});

it.each([
  ['parent', 'That’s Zofia’s number!'],
  ['student', 'That’s your number, Zofia!'],
])('tells a %s when it is the student’s own number', async (role, body) => {
  const setup = await createSyncedPhone({ login: LIBRUS_LOGINS[role] });
  await syncMondayNumber(setup, MONDAY);
  expect(getPopups(setup.phone)).toMatchObject([{ body }]);
});

it('claims no match without a register number', async () => {
  const { phone, zofia, profileIds } = await createSyncedPhone();
  const [profileId] = profileIds;
  setClock(`${MONDAY} 08:00`);
  zofia.setLuckyNumber({ date: MONDAY, number: phone.getProfile(profileId).registerNumber });
  await phone.services.journalSync.syncProfile(profileId, false);
  phone.store.dispatch(profileUpdated({ profileId, fields: { registerNumber: null } }));
  await phone.services.notifications.deliverPending();
  expect(getPopups(phone)).toMatchObject([{ body: expect.stringMatching(/^Zofia · /) }]);
});

it.each([
  ['another number', OTHER_NUMBER, 0],
  ['the own number', undefined, 1],
])('with the own-number option, handles %s', async (_description, number, popupCount) => {
  const setup = await createSyncedPhone();
  changeSettings(setup.phone, { luckyPopupOnlyOwnNumber: true });
  await syncMondayNumber(setup, MONDAY, number);
  expect(getPopups(setup.phone)).toHaveLength(popupCount);
});

it('shows nothing when the pop-up is off', async () => {
  const setup = await createSyncedPhone();
  changeSettings(setup.phone, { luckyPopup: false });
  await syncMondayNumber(setup, MONDAY);
  expect(getPopups(setup.phone)).toEqual([]);
});

it('shows one pop-up for siblings at one school', async () => {
  const setup = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  setup.phone.journals.librus.getStudent('jan').setLuckyNumber({ date: MONDAY, number: 33 });
  await syncMondayNumber(setup, MONDAY, OTHER_NUMBER);
  expect(getPopups(setup.phone)).toMatchObject([{ body: expect.stringMatching(/^Zofia, Jan/) }]);
});
