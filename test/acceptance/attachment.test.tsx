import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../support/clock';
import {
  addFault,
  clearFaults,
  createMailboxPhone,
  MAILBOX_SYSTEMS,
} from '../support/mailboxSystems';
import { openMessagesTab, pressAndAwaitRequests } from '../support/messageSteps';
import { renderApp } from '../support/renderApp';

const OPENED_FILE = { path: expect.stringMatching(/\/Nuty\.pdf$/), mimeType: 'application/pdf' };

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('an attachment of a $name message', (system) => {
  async function openMessage() {
    const { phone } = await createMailboxPhone(system);
    await renderApp(phone);
    await openMessagesTab(phone);
    expect(system.getOpenCount(phone.journals)).toBe(0);
    await pressAndAwaitRequests(phone, /^Unread, .*Próba chóru/);
    return phone;
  }

  it('Acceptance 10: it opens, and a second tap opens it without a download', async () => {
    const phone = await openMessage();
    await pressAndAwaitRequests(phone, 'Download Nuty.pdf');
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE]);

    await pressAndAwaitRequests(phone, 'Open Nuty.pdf');
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE, OPENED_FILE]);
    expect(system.getDownloadCount(phone.journals)).toBe(1);
    expect(system.getOpenCount(phone.journals)).toBe(1);
  });

  it('offers Retry after a failed download', async () => {
    const phone = await openMessage();
    addFault(phone, system.downloadUrlPattern, { kind: 'droppedConnection' });
    await pressAndAwaitRequests(phone, 'Download Nuty.pdf');
    expect(await screen.findByText('Couldn’t download the file.')).toBeOnTheScreen();
    expect(phone.device.files.bytesByPath.size).toBe(0);

    clearFaults(phone);
    await pressAndAwaitRequests(phone, 'Retry');
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE]);
  });
});
