import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { PICKER_INPUT_TEST_ID } from '../fakes/fakeComponents';
import { installSchoolDayClock } from '../support/clock';
import { pressForToast } from '../support/pressForToast';
import {
  openLink,
  openTab,
  press,
  renderApp,
  setIsOnline,
  syncApp,
  typeText,
  waitUntilIdle,
} from '../support/renderApp';
import { createClassmates, signInClassMember } from '../support/sharingPhones';
import type { TestPhone } from '../support/testPhone';

installSchoolDayClock();

async function openAgenda(phone: TestPhone) {
  const view = await renderApp(phone);
  await openTab('Agenda');
  return view;
}

async function shareQuizInEditor(phone: TestPhone, toastText: string | RegExp = 'Event saved') {
  await press('New event');
  await press('Quiz', 'radio');
  await typeText('Topic', 'Czasowniki');
  await press('Share with class', 'switch');
  await pressForToast('Save', toastText);
  await waitUntilIdle(phone);
}

it('Acceptance 6: a shared quiz appears on a classmate’s phone, which can only hide it', async () => {
  const { author, reader } = await createClassmates();
  const authorView = await openAgenda(author.phone);
  await shareQuizInEditor(author.phone);
  await screen.findByText('Shared with the class');
  authorView.unmount();

  await openAgenda(reader.phone);
  await syncApp(reader.phone);
  expect(screen.getByText('Shared by Zofia K.')).toBeOnTheScreen();
  await press(/Czasowniki/);

  await screen.findByRole('heading', { name: 'Quiz' });
  expect(screen.queryByRole('button', { name: /Delete|Edit|Stop sharing/ })).toBeNull();
  await pressForToast(/Hide$/, 'Event hidden');
  await screen.findByRole('tab', { name: 'Undone' });
  expect(screen.queryByText('Czasowniki')).toBeNull();
});

it('starts with sharing off, and names the audience and a parent author', async () => {
  const cloud = createFakeCloudServer().createBackend();
  await openAgenda((await signInClassMember(LIBRUS_LOGINS.parent, cloud)).phone);

  await press('New event');

  expect(screen.getByRole('switch', { name: 'Share with class' })).not.toBeChecked();
  expect(screen.getByText(/^7B will see it from \S+ K\. \(parent\)$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Shares are not private/)).toBeOnTheScreen();
});

it('says that an offline share will be sent later, and sends it on reconnect', async () => {
  const { author } = await createClassmates();
  await openAgenda(author.phone);
  await setIsOnline(author.phone, false);

  await shareQuizInEditor(author.phone, /^No connection.*later\.$/);
  expect(await screen.findByText('Waiting to be shared')).toBeOnTheScreen();

  await setIsOnline(author.phone, true);
  expect(await screen.findByText('Shared with the class')).toBeOnTheScreen();
});

it('refuses to share an event over a year ahead, until sharing is turned off', async () => {
  const { author } = await createClassmates();
  await openAgenda(author.phone);
  await press('New event');
  await typeText('Topic', 'Egzamin ósmoklasisty');
  await press(/^Date/);
  fireEvent.changeText(screen.getByTestId(PICKER_INPUT_TEST_ID), '2028-05-15');
  await press(/^Confirm$/i);
  expect(screen.getByText('15 May 2028')).toBeOnTheScreen();

  await press('Share with class', 'switch');
  expect(screen.getByText(/over a year ahead/)).toBeOnTheScreen();
  await press('Save');
  expect(author.getEvents()).toEqual([]);

  await press('Share with class', 'switch');
  expect(screen.queryByText(/over a year ahead/)).toBeNull();
});

it('says that the server refused a share', async () => {
  const { author } = await createClassmates();
  author.cloud.setWriteRefused(true);
  await openAgenda(author.phone);

  await shareQuizInEditor(author.phone);

  expect(await screen.findByText('Not shared: the server refused')).toBeOnTheScreen();
});

it('marks a share that arrives as new until the user leaves Agenda', async () => {
  const { author, reader } = await createClassmates();
  await openAgenda(reader.phone);

  await act(() => author.saveQuiz());
  expect(await screen.findByText('New')).toBeOnTheScreen();

  await openTab('Grades');
  await openTab('Agenda');
  expect(screen.queryByText('New')).toBeNull();
});

it('restores a hidden author from Settings', async () => {
  const { author, reader } = await createClassmates();
  const recordId = await author.saveQuiz();
  await renderApp(reader.phone);
  await openLink(reader.phone, { target: 'event', recordId });
  await pressForToast(/Hide everything from Zofia K\./, /^Hid everything/);
  expect(reader.getEvents()).toEqual([]);

  await openLink(reader.phone, { target: 'settings' });
  await press(/Hidden events/);
  await pressForToast('Restore: Zofia K.', 'Restored');

  expect(screen.getByText('Nothing hidden')).toBeOnTheScreen();
  expect(reader.getEvents()).toHaveLength(1);
});

it('deletes the shared data from Settings and reports the count', async () => {
  const { author, getPublished } = await createClassmates();
  await author.saveQuiz();
  await renderApp(author.phone);
  await openLink(author.phone, { target: 'settings' });

  await press(/Delete my shared data/);
  await pressForToast('Delete', 'Deleted 1 shared event.');

  expect(getPublished()).toEqual([]);
});
