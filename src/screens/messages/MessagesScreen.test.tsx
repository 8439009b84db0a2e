import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import {
  createMailboxPhone,
  LIBRUS_MAILBOX,
  VULCAN_MAILBOX,
} from '../../../test/support/mailboxSystems';
import { addFault, clearFaults } from '../../../test/support/network';
import {
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  setIsOnline,
  typeText,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { createTestPhone } from '../../../test/support/testPhone';

async function openInbox(system, overrides = {}) {
  const setup = await createMailboxPhone(system, overrides);
  await renderApp(setup.phone);
  await openTab('Messages');
  await waitUntilIdle(setup.phone);
  return setup;
}

installSchoolDayClock();

it('finds a word deep in a body offline, and highlights it in a snippet', async () => {
  const { phone } = await openInbox(VULCAN_MAILBOX);
  await setIsOnline(phone, false);
  await typeText('Search messages', 'SPIEWNIK');

  expect(screen.getByRole('tab', { name: 'Inbox · 1' })).toBeOnTheScreen();
  expect(screen.getByText('…nuty i śpiewnik.')).toBeOnTheScreen();
  expect(screen.getByText('śpiewnik')).toHaveStyle({ backgroundColor: '#EFE7DB' });
});

it('offers Retry below the list when an older page fails', async () => {
  const { phone, profileId } = await createMailboxPhone(LIBRUS_MAILBOX);
  addFault(phone, /page=2/, { kind: 'droppedConnection' });
  await renderApp(phone);
  await openTab('Messages');
  await waitUntilIdle(phone);
  expect(await screen.findByText('Couldn’t load older messages.')).toBeOnTheScreen();

  clearFaults(phone);
  await pressControl('Retry');
  await waitUntilIdle(phone);
  expect(phone.getRecords(profileId, 'inbox').length).toBeGreaterThan(50);
  expect(screen.queryByText('Couldn’t load older messages.')).toBeNull();
});

it('lists older VULCAN messages when the last 120 days have none', async () => {
  const { phone: earlierPhone } = await createMailboxPhone(VULCAN_MAILBOX);
  setClock('2027-06-01 10:00');
  const phone = await createTestPhone({ journals: earlierPhone.journals });
  const [profileId] = await phone.signIn(VULCAN_MAILBOX.login);
  expect(phone.getRecords(profileId, 'inbox')).toEqual([]);

  await renderApp(phone);
  await openTab('Messages');
  await waitUntilIdle(phone);

  expect(await screen.findByRole('button', { name: /Próba chóru/ })).toBeOnTheScreen();
});

it('says that there are no messages when no page has one', async () => {
  const { phone } = await renderSignedInApp(LIBRUS_LOGINS.empty);
  await openTab('Messages');
  await waitUntilIdle(phone);

  expect(await screen.findByText('No messages')).toBeOnTheScreen();
});

it('shows the paid-tier state without a compose button on a free eduVULCAN account', async () => {
  const { phone } = await renderSignedInApp(VULCAN_LOGINS.freeParent);
  await openTab('Messages');
  await waitUntilIdle(phone);

  expect(screen.getByRole('button', { name: 'Open the website' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New message' })).toBeNull();
});

it('shows the preview of an unopened LIBRUS message offline, and the body once online', async () => {
  const html = `${'Długi wstęp. '.repeat(30)}Koniec wiadomości.`;
  const { phone } = await openInbox(LIBRUS_MAILBOX, { html });
  await setIsOnline(phone, false);
  await pressControl(/Próba chóru/);
  expect(await screen.findByText(/This is only a preview\. Connect/)).toBeOnTheScreen();

  await setIsOnline(phone, true);
  expect(await screen.findByText(/Koniec wiadomości/)).toBeOnTheScreen();
  await waitUntilIdle(phone);
  expect(LIBRUS_MAILBOX.getOpenCount(phone.journals)).toBe(1);
});

it('shows a whole VULCAN message offline, with a tappable link and no script', async () => {
  const html =
    'A&nbsp;B<br><a href="https://example.com/a">Ankieta</a><script>alert(1)</script><img src="https://example.com/i.png">';
  const { phone } = await openInbox(VULCAN_MAILBOX, { html });
  await setIsOnline(phone, false);
  await pressControl(/Próba chóru/);
  await pressControl('Ankieta', 'link');

  expect(phone.device.links.openedUrls).toEqual(['https://example.com/a']);
  expect(screen.queryByText(/alert|only a preview/)).toBeNull();
});

it('offers no reply to a message that forbids one', async () => {
  await openInbox(LIBRUS_MAILBOX);
  await pressControl(/Opłata za obiady/);

  expect(await screen.findByRole('button', { name: 'Forward' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});
