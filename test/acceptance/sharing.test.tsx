import { fireEvent, screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { createFakeCloudServer } from '../fakes/fakeCloud';
import { PICKER_INPUT_TEST_ID } from '../fakes/fakeComponents';
import { installSchoolDayClock } from '../support/clock';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderApp,
  setIsOnline,
  syncApp,
  typeText,
  waitForToast,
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
  await pressControl('New event');
  await pressControl('Quiz', 'radio');
  await typeText('Topic', 'Czasowniki');
  await pressControl('Share with class', 'switch');
  await pressControl('Save');
  await waitForToast(toastText);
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
  await pressControl(/Czasowniki/);

  await screen.findByRole('heading', { name: 'Quiz' });
  expect(screen.queryByRole('button', { name: /Delete|Edit|Stop sharing/ })).toBeNull();
  await pressControl(/Hide$/);
  await waitForToast('Event hidden');
  await screen.findByRole('tab', { name: 'Undone' });
  expect(screen.queryByText('Czasowniki')).toBeNull();
});

async function openEditorAsParent() {
  const cloud = createFakeCloudServer().createBackend();
  await openAgenda((await signInClassMember(LIBRUS_LOGINS.parent, cloud)).phone);
  await pressControl('New event');
}

it('starts with sharing off', async () => {
  await openEditorAsParent();

  expect(screen.getByRole('switch', { name: 'Share with class' })).not.toBeChecked();
});

it('names the audience and a parent author before sharing', async () => {
  await openEditorAsParent();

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
  await pressControl('New event');
  await typeText('Topic', 'Egzamin ósmoklasisty');
  await pressControl(/^Date/);
  fireEvent.changeText(screen.getByTestId(PICKER_INPUT_TEST_ID), '2028-05-15');
  await pressControl(/^Confirm$/i);
  expect(screen.getByText('15 May 2028')).toBeOnTheScreen();

  await pressControl('Share with class', 'switch');
  expect(screen.getByText(/over a year ahead/)).toBeOnTheScreen();
  await pressControl('Save');
  expect(author.getEvents()).toEqual([]);

  await pressControl('Share with class', 'switch');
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

  await performAction(() => author.saveQuiz());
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
  await pressControl(/Hide everything from Zofia K\./);
  await waitForToast(/^Hid everything/);
  expect(reader.getEvents()).toEqual([]);

  await openLink(reader.phone, { target: 'settings' });
  await pressControl(/Hidden events/);
  await pressControl('Restore: Zofia K.');
  await waitForToast('Restored');

  expect(screen.getByText('Nothing hidden')).toBeOnTheScreen();
  expect(reader.getEvents()).toHaveLength(1);
});

it('deletes the shared data from Settings and reports the count', async () => {
  const { author, getPublished } = await createClassmates();
  await author.saveQuiz();
  await renderApp(author.phone);
  await openLink(author.phone, { target: 'settings' });

  await pressControl(/Delete my shared data/);
  await pressControl('Delete');
  await waitForToast('Deleted 1 shared event.');

  expect(getPublished()).toEqual([]);
});
