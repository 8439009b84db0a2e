import { fireEvent, screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../../../test/support/clock';
import { writeMessage } from '../../../test/support/messageSteps';
import {
  createMailboxPhone,
  LIBRUS_MAILBOX,
  loadFormTutor,
  MAILBOX_SYSTEMS,
} from '../../../test/support/mailboxSystems';
import { addFault, clearFaults, pauseRequests } from '../../../test/support/network';
import {
  openLink,
  openTab,
  performAction,
  pressControl,
  renderApp,
  typeText,
  waitUntilIdle,
} from '../../../test/support/renderApp';
import { MAX_DRAFTS_JSON_LENGTH } from '../../domain/messages/draft';

const TEXT = 'Zażółć gęślą jaźń: a < b & "c"';

async function openApp(system = LIBRUS_MAILBOX) {
  const setup = await createMailboxPhone(system);
  const tutor = await loadFormTutor(setup.phone, setup.profileId);
  return { ...setup, tutor, view: await renderApp(setup.phone) };
}

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('Compose on $name', (system) => {
  it('sends once on a double tap, and lists the message in Sent', async () => {
    const { phone, student, tutor } = await openApp(system);
    await writeMessage(phone, tutor.name, 'Pytanie o ćwiczenia', TEXT);
    const sendButton = screen.getByRole('button', { name: 'Send' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await screen.findByText('Message sent');
    await pressControl('Sent', 'tab');
    await waitUntilIdle(phone);
    await pressControl(/Pytanie o ćwiczenia/);
    await waitUntilIdle(phone);

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
    expect(student.getSentMessages()).toMatchObject([
      { subject: 'Pytanie o ćwiczenia', text: TEXT },
    ]);
  });

  it('addresses a reply to the sender', async () => {
    const { phone, student, messageId } = await openApp(system);
    await openLink(phone, { target: 'message', recordId: messageId });
    await pressControl('Reply');
    await typeText('Message', TEXT);
    await pressControl('Send');
    await waitUntilIdle(phone);

    expect(student.getSentMessages()).toEqual([
      {
        recipientNames: [expect.stringContaining('Żółkiewska')],
        subject: 'Re: Próba chóru',
        text: TEXT,
      },
    ]);
  });

  it('addresses "Ask to excuse" to the form tutor', async () => {
    const { phone, student, profileId } = await createMailboxPhone(system);
    student.setAttendance({ date: '2027-01-12', slot: 2 }, 'absent');
    await renderApp(phone);
    await openLink(phone, { target: 'attendance' });
    await performAction(() =>
      fireEvent.press(screen.getAllByRole('button', { name: /^Ask to excuse/ })[0]),
    );
    await waitUntilIdle(phone);

    const tutor = await loadFormTutor(phone, profileId);
    expect(screen.getByRole('button', { name: `Remove ${tutor.name}` })).toBeOnTheScreen();
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/^Usprawiedliwienie/);
  });
});

it('closes a reply that was reopened during its request, once it is sent', async () => {
  const { phone, messageId } = await openApp();
  await openLink(phone, { target: 'message', recordId: messageId });
  await pressControl('Reply');
  await typeText('Message', TEXT);
  const resumeRequests = pauseRequests(phone);
  await pressControl('Send');
  await pressControl('Close');
  await pressControl('Reply');

  resumeRequests();
  await screen.findByText('Message sent');
  await waitUntilIdle(phone);

  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

it('names each missing field', async () => {
  const { phone } = await openApp();
  await openTab('Messages');
  await waitUntilIdle(phone);
  await pressControl('New message');
  await pressControl('Send');

  expect(screen.getByText('Choose at least one recipient.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Write the message.')).toBeOnTheScreen();
});

it('prefills a forward with the text, and says that attachments are left out', async () => {
  const { phone, messageId } = await openApp();
  await openLink(phone, { target: 'message', recordId: messageId });
  await pressControl('Forward');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Fwd: Próba chóru');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/Żółkiewska[\s\S]*nuty i śpiewnik/);
  expect(screen.getByText(/without the attachments/)).toBeOnTheScreen();
});

it('restores a draft from the Messages tab after a restart', async () => {
  const { phone, tutor, view } = await openApp();
  await writeMessage(phone, tutor.name, 'Szkic', TEXT);
  await waitUntilIdle(phone);
  view.unmount();
  const restartedPhone = await phone.restart();
  await renderApp(restartedPhone);
  await openTab('Messages');
  await waitUntilIdle(restartedPhone);
  await pressControl('Drafts · 1', 'tab');
  await pressControl(new RegExp(tutor.name));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

it('discards a draft after a confirmation', async () => {
  const { phone, tutor } = await openApp();
  await writeMessage(phone, tutor.name, 'Szkic', TEXT);
  await pressControl('Discard draft');
  await pressControl('Discard');

  expect(await screen.findByRole('tab', { name: 'Sent' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Drafts/ })).toBeNull();
});

it('asks before closing with text that is too large to save', async () => {
  const { phone, tutor } = await openApp();
  await writeMessage(phone, tutor.name, 'Szkic', 'x'.repeat(MAX_DRAFTS_JSON_LENGTH));
  expect(screen.getByRole('alert')).toHaveTextContent(/too large to save/);

  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('warns before sending again after an unconfirmed attempt', async () => {
  const { phone, student, tutor } = await openApp();
  await writeMessage(phone, tutor.name, 'Zgoda', TEXT);
  addFault(phone, LIBRUS_MAILBOX.sendUrlPattern, { kind: 'droppedConnection' });
  await pressControl('Send');
  expect(await screen.findByText(/may already have been sent/)).toBeOnTheScreen();

  clearFaults(phone);
  await pressControl('Send');
  expect(await screen.findByText('Send it again?')).toBeOnTheScreen();
  expect(student.getSentMessages()).toEqual([]);

  await pressControl('Send again');
  await waitUntilIdle(phone);
  expect(student.getSentMessages()).toHaveLength(1);
});
