import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../support/clock';
import { createMailboxPhone, MAILBOX_SYSTEMS } from '../support/mailboxSystems';
import { addFault, clearFaults } from '../support/network';
import { openTab, pressControl, renderApp, waitUntilIdle } from '../support/renderApp';

const OPENED_FILE = { path: expect.stringMatching(/\/Nuty\.pdf$/), mimeType: 'application/pdf' };

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('an attachment of a $name message', (system) => {
  async function openMessage() {
    const { phone } = await createMailboxPhone(system);
    await renderApp(phone);
    await openTab('Messages');
    await waitUntilIdle(phone);
    expect(system.getOpenCount(phone.journals)).toBe(0);
    await pressControl(/^Unread, .*Próba chóru/);
    await waitUntilIdle(phone);
    return phone;
  }

  it('Acceptance 10: it opens, and a second tap opens it without a download', async () => {
    const phone = await openMessage();
    await pressControl('Download Nuty.pdf');
    await waitUntilIdle(phone);
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE]);

    await pressControl('Open Nuty.pdf');
    await waitUntilIdle(phone);
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE, OPENED_FILE]);
    expect(system.getDownloadCount(phone.journals)).toBe(1);
    expect(system.getOpenCount(phone.journals)).toBe(1);
  });

  it('offers Retry after a failed download', async () => {
    const phone = await openMessage();
    addFault(phone, system.downloadUrlPattern, { kind: 'droppedConnection' });
    await pressControl('Download Nuty.pdf');
    await waitUntilIdle(phone);
    expect(await screen.findByText('Couldn’t download the file.')).toBeOnTheScreen();
    expect(phone.device.files.bytesByPath.size).toBe(0);

    clearFaults(phone);
    await pressControl('Retry');
    await waitUntilIdle(phone);
    expect(phone.device.files.openedFiles).toEqual([OPENED_FILE]);
  });
});
