import { screen } from '@testing-library/react-native';

import type { TestLogin } from '../../../dev/journals/fakeJournal';
import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import {
  pressControl,
  renderApp,
  renderSignedInApp,
  setIsOnline,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createTestPhone } from '../../../test/support/testPhone';
import * as listRowModule from '../../components/lists/ListRow';

installSchoolDayClock();

afterEach(() => jest.restoreAllMocks());

async function openHome(login: TestLogin = LIBRUS_LOGINS.student) {
  const { phone } = await renderSignedInApp(login);
  return phone;
}

describe('renders of lesson, grade and event rows', () => {
  async function openHomeWithRenderLog() {
    const listRowSpy = jest.spyOn(listRowModule, 'ListRow');
    const getRenderedTitles = () =>
      listRowSpy.mock.calls.map(([{ title }]) => title).filter((title) => title !== 'Last sync');
    const phone = await openHome();
    expect(getRenderedTitles()).toContain('Biologia');
    listRowSpy.mockClear();
    return { phone, getRenderedTitles };
  }

  it('has none on a countdown tick, even into a new minute', async () => {
    const { getRenderedTitles } = await openHomeWithRenderLog();

    setClock('2027-01-13 10:23:01');
    await screen.findByText('21:59');

    expect(getRenderedTitles()).toEqual([]);
  });

  it('has none on a sync with no changes', async () => {
    const { phone, getRenderedTitles } = await openHomeWithRenderLog();

    setClock('2027-01-13 10:24');
    await pressControl('Sync now');
    await screen.findByText('Today, 10:24');
    await waitUntilIdle(phone);

    expect(getRenderedTitles()).toEqual([]);
  });
});

it('lists the lessons that have started only on request', async () => {
  await openHome();
  const firstLesson = { name: /^Język angielski, Wednesday, Lesson 1/ };
  expect(screen.queryByRole('button', firstLesson)).toBeNull();

  await pressControl('Show the whole day');

  expect(screen.getByRole('button', firstLesson)).toBeOnTheScreen();
});

it('shows no unread count when the journal withholds messages', async () => {
  await openHome(VULCAN_LOGINS.freeParent);

  const name = 'Unread messages: Not available for this e-journal';
  expect(screen.getByRole('button', { name })).toHaveTextContent(/—/);
});

it('claims no day off and no empty list before the first sync', async () => {
  const phone = await createTestPhone();
  await phone.addAccount(LIBRUS_LOGINS.student);
  phone.device.connectivity.setIsOnline(false);

  await renderApp(phone);

  expect(screen.getAllByText('Not downloaded yet')).toHaveLength(3);
  expect(screen.queryByText('No lessons today')).toBeNull();
});

it('shows an offline banner in the last-sync card', async () => {
  const phone = await openHome();

  await setIsOnline(phone, false);

  expect(screen.getByText('No connection. Showing saved data.')).toBeOnTheScreen();
});
