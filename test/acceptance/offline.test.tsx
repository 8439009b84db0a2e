import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../support/clock';
import { writeMessage } from '../support/messageSteps';
import { createMailboxPhone, loadFormTutor, MAILBOX_SYSTEMS } from '../support/mailboxSystems';
import { openTab, pressControl, renderApp, setIsOnline, waitUntilIdle } from '../support/renderApp';

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('a $name profile after a restart with no connection', (system) => {
  async function restartOffline() {
    const { phone: onlinePhone, student, profileId } = await createMailboxPhone(system);
    const tutor = await loadFormTutor(onlinePhone, profileId);
    onlinePhone.device.connectivity.setIsOnline(false);
    const phone = await onlinePhone.restart();
    await renderApp(phone);
    return { phone, student, tutor };
  }

  it('Acceptance 9: Grades shows the cached grades with the offline banner', async () => {
    await restartOffline();
    await openTab('Grades');

    expect(screen.getByRole('button', { name: /^Matematyka, average/ })).toHaveTextContent(/4\.33/);
    expect(screen.getByText('You’re offline. Last synced at 10:22.')).toBeOnTheScreen();
  });

  it('Acceptance 9: sending shows an error, keeps the text, and is not repeated online', async () => {
    const { phone, student, tutor } = await restartOffline();
    await writeMessage(phone, tutor.name, 'Nieobecność', 'Córka jest przeziębiona.');
    await pressControl('Send');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Message not sent\. You’re offline/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Córka jest przeziębiona.');

    await setIsOnline(phone, true);
    await waitUntilIdle(phone);
    expect(student.getSentMessages()).toEqual([]);
  });
});
