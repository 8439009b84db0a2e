import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { PICKER_INPUT_TEST_ID } from '../fakes/fakeComponents';
import { advanceClock, installSchoolDayClock } from '../support/clock';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderApp,
  syncApp,
  typeText,
  waitForToast,
  waitUntilIdle,
} from '../support/renderApp';
import { signInClassMember } from '../support/sharingPhones';

installSchoolDayClock();

async function openEditor(login = LIBRUS_LOGINS.empty) {
  const student = await signInClassMember(login, null);
  await renderApp(student.phone);
  await openTab('Agenda');
  await pressControl('New event');
  return student;
}

async function saveAndWaitForAgenda() {
  await pressControl('Save');
  await waitForToast('Event saved');
  await screen.findByRole('tab', { name: 'Undone' });
}

const queryCheckbox = (topic: string) => screen.queryByRole('checkbox', { name: `Done: ${topic}` });

it('Acceptance 5: a done test for tomorrow moves under Done and survives a sync', async () => {
  const { phone, getEvents } = await openEditor();
  await pressControl('Test', 'radio');
  await typeText('Topic', '  Ułamki ');
  await pressControl(/^Date/);
  fireEvent.changeText(screen.getByTestId(PICKER_INPUT_TEST_ID), '2027-01-14');
  await pressControl(/^Confirm$/i);
  await saveAndWaitForAgenda();

  await pressControl('Undone', 'tab');
  await pressControl('Done: Ułamki', 'checkbox');
  await waitForToast('Marked as done');
  expect(queryCheckbox('Ułamki')).toBeNull();
  await pressControl('Done', 'tab');
  await syncApp(phone);

  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(queryCheckbox('Ułamki')).toBeChecked();
  expect(getEvents()).toMatchObject([{ type: 'test', topic: 'Ułamki', isDone: true }]);
});

it('undoes a done mark from the toast', async () => {
  await openEditor();
  await typeText('Topic', 'Ułamki');
  await saveAndWaitForAgenda();
  await pressControl('Done: Ułamki', 'checkbox');
  await waitForToast('Marked as done');

  await pressControl('Undo');

  expect(queryCheckbox('Ułamki')).not.toBeChecked();
});

it('shows errors beside a blank topic and over-long notes, and saves nothing', async () => {
  const { getEvents } = await openEditor();
  await typeText('Topic', '   ');
  await typeText('Notes', 'a'.repeat(2001));

  await pressControl('Save');

  expect(screen.getByText('Enter a topic.')).toBeOnTheScreen();
  expect(screen.getByText('Notes can have at most 2,000 characters.')).toBeOnTheScreen();
  expect(getEvents()).toEqual([]);
});

it('fills in the subject from the chosen lesson', async () => {
  const { phone, profileId } = await openEditor(LIBRUS_LOGINS.student);
  const lessons = phone.getRecords(profileId, 'lessons');
  const lesson = lessons.find(({ date, slot }) => date === '2027-01-14' && slot === 2);

  await pressControl(/^Lesson,/);
  await pressControl(/Lesson 2/, 'radio');

  expect(screen.getByRole('button', { name: `Subject, ${lesson?.subject}` })).toBeOnTheScreen();
});

it('offers the next lesson of the chosen subject', async () => {
  const { phone, profileId, getEvents } = await openEditor(LIBRUS_LOGINS.student);
  const lesson = phone
    .getRecords(profileId, 'lessons')
    .find(
      ({ date, subject, state }) =>
        date > '2027-01-13' && subject === 'Biologia' && state !== 'cancelled',
    );
  await typeText('Topic', 'Komórka');
  await pressControl(/^Subject,/);
  await pressControl(/Biologia/, 'radio');
  // The dropdown library animates by `Date`, so it would never finish on the stopped clock.
  await performAction(() => advanceClock(1000));

  await pressControl('Use');
  await saveAndWaitForAgenda();

  expect(getEvents()).toMatchObject([{ date: lesson?.date, slot: lesson?.slot }]);
});

it('asks before discarding typed text', async () => {
  await openEditor();
  await typeText('Topic', 'Ułamki');

  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Ułamki');

  await pressControl('Close');
  await pressControl('Discard');
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

it('keeps the editor open when storage is full, and a second Save makes no duplicate', async () => {
  const { phone, getEvents } = await openEditor();
  await typeText('Topic', 'Ułamki');
  phone.device.keyValueStorage.failWritesAfter(0);

  await pressControl('Save');
  await waitUntilIdle(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save to this phone/);

  phone.device.keyValueStorage.restoreWrites();
  await saveAndWaitForAgenda();
  expect(getEvents()).toHaveLength(1);
});

it('saves to the profile that opened the editor after a notification switches profile', async () => {
  const { phone, getEvents } = await openEditor();
  const [otherProfileId] = await performAction(() => phone.signIn(VULCAN_LOGINS.student));
  await typeText('Topic', 'Ułamki');

  await openLink(phone, { target: 'event', profileId: otherProfileId, recordId: 'deleted' });
  await screen.findByText('This event is gone');
  await pressControl('Back');
  await saveAndWaitForAgenda();

  expect(getEvents()).toMatchObject([{ topic: 'Ułamki' }]);
});

it('returns to the Agenda of its own profile after a declined switch to another', async () => {
  const { phone } = await openEditor();
  const [otherProfileId] = await performAction(() => phone.signIn(VULCAN_LOGINS.student));
  await typeText('Topic', 'Ułamki');
  await openLink(phone, { target: 'grades', profileId: otherProfileId });
  await pressControl('Keep editing');

  await saveAndWaitForAgenda();

  expect(queryCheckbox('Ułamki')).toBeOnTheScreen();
});

it('returns to Agenda with the change after an edit', async () => {
  await openEditor();
  await typeText('Topic', 'Ułamki');
  await saveAndWaitForAgenda();
  await pressControl(/Ułamki/);
  await pressControl('Edit');

  await typeText('Topic', 'Procenty');
  await saveAndWaitForAgenda();

  expect(queryCheckbox('Procenty')).toBeOnTheScreen();
  expect(queryCheckbox('Ułamki')).toBeNull();
});

it('deletes an event only after confirmation', async () => {
  const { getEvents } = await openEditor();
  await typeText('Topic', 'Ułamki');
  await saveAndWaitForAgenda();
  await pressControl(/Ułamki/);

  await pressControl(/Delete event/);
  expect(getEvents()).toHaveLength(1);
  await pressControl('Delete');
  await waitForToast('Event deleted');

  await waitFor(() => expect(screen.getByText('Nothing planned')).toBeOnTheScreen());
});

it('disables sharing with a reason when Firebase is not configured', async () => {
  await openEditor();

  expect(screen.getByRole('switch', { name: 'Share with class' })).toBeDisabled();
  expect(screen.getByText('Sharing isn’t available in this version of the app.')).toBeOnTheScreen();
});
