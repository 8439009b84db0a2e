import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderApp,
  typeText,
  waitForTransition,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createSyncedPhone } from '../../../test/support/syncedPhone';
import { selectActiveProfileId } from '../../store/accounts/accountSelectors';
import { selectAllOwnEvents } from '../../store/agenda/sharingSelectors';
import { selectUnseenChanges } from '../../store/changes/changeSelectors';

let phone, zofia, zofiaId, janId;

async function syncGrade(student, value) {
  phone.journals.librus.getStudent(student).addGrade({ subject: 'Matematyka', value });
  await phone.syncProfiles();
}

const getTapUrl = () => phone.device.notifications.scheduled[0].deepLinkUrl;

async function tapNotification() {
  await performAction(() => phone.device.notifications.tapNotification(getTapUrl()));
}

function expectJansGradeDetail() {
  expect(selectActiveProfileId(phone.store.getState())).toBe(janId);
  expect(screen.getByRole('heading', { name: 'Grade' })).toBeOnTheScreen();
  expect(screen.getByText('Jan Kowalski')).toBeOnTheScreen();
  expect(screen.getAllByText('6-')).not.toEqual([]);
}

installSchoolDayClock();

beforeEach(async () => {
  const setup = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  ({ phone, zofia } = setup);
  [zofiaId, janId] = setup.profileIds;
});

describe('What’s new', () => {
  async function openWhatsNew() {
    await renderApp(phone);
    await openLink(phone, { target: 'whats-new' });
  }

  it('says when nothing has changed', async () => {
    await openWhatsNew();
    expect(screen.getByRole('heading', { name: 'Nothing new' })).toBeOnTheScreen();
  });

  it('lists 30 days of every profile by day, newest first', async () => {
    await syncGrade('zofia', '1+');
    setClock('2027-02-14 10:00');
    await syncGrade('zofia', '2+');
    setClock('2027-02-15 10:00');
    await syncGrade('jan', '6-');
    await openWhatsNew();

    const texts = screen.getAllByText(/^(Today|Yesterday|Matematyka: (1\+|2\+|6-))$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Today',
      'Matematyka: 6-',
      'Yesterday',
      'Matematyka: 2+',
    ]);
  });

  it('opens the record of a row in its own profile', async () => {
    await syncGrade('jan', '6-');
    await openWhatsNew();
    await pressControl('Jan, New grade, Matematyka: 6-, New');
    expectJansGradeDetail();
  });

  it('keeps the other marks while a row is visited, and clears them when it closes', async () => {
    zofia.addNote({ text: 'Pomoc w bibliotece', isPositive: true });
    await syncGrade('jan', '6-');
    await openWhatsNew();
    await pressControl(/Matematyka: 6-/);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: /Pomoc w bibliotece.*, New$/ })).toBeOnTheScreen();

    await pressControl('Back');
    await waitForTransition();
    expect(selectUnseenChanges(phone.store.getState(), zofiaId)).toEqual([]);
  });
});

describe('a tap on the notification of another child’s grade', () => {
  beforeEach(() => syncGrade('jan', '6-'));

  it('switches profile and opens the grade in the running app', async () => {
    await renderApp(phone);
    await tapNotification();
    expectJansGradeDetail();
  });

  it('switches profile and opens the grade from a cold start', async () => {
    phone = await phone.restart();
    phone.device.notifications.initialTapUrl = getTapUrl();
    await renderApp(phone);
    expectJansGradeDetail();
  });

  it('leaves an open editor with the profile that opened it', async () => {
    await renderApp(phone);
    await openTab('Agenda');
    await pressControl('New event');
    await typeText('Topic', 'Plakat');
    await tapNotification();
    expectJansGradeDetail();

    await pressControl('Back');
    expect(screen.getByText('Zofia Kowalska · 7B')).toBeOnTheScreen();
    await pressControl('Save');
    await waitUntilIdle(phone);
    expect(selectAllOwnEvents(phone.store.getState())).toMatchObject([
      { topic: 'Plakat', profileId: zofiaId },
    ]);
  });
});
