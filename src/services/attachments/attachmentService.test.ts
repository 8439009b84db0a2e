import { installSchoolDayClock } from '../../../test/support/clock';
import {
  createMailboxPhone,
  MAILBOX_SYSTEMS,
  VULCAN_MAILBOX,
} from '../../../test/support/mailboxSystems';
import { addFault } from '../../../test/support/network';
import { getProfileDirectory } from '../../domain/attachmentPath';
import { selectMessageBody } from '../../store/messages/messageSelectors';
import { getProgressQueryKey } from './attachmentService';

async function createAttachmentPhone(system, fileNames = ['Nuty.pdf']) {
  const { phone, student, profileId, messageId } = await createMailboxPhone(system, { fileNames });
  await phone.services.messages.openMessage(profileId, messageId);
  const { attachments } = selectMessageBody(phone.store.getState(), profileId, messageId);
  const downloadFile = (attachment = attachments[0]) =>
    phone.services.attachments.downloadAttachment(profileId, attachment);
  return { phone, student, profileId, attachments, downloadFile, files: phone.device.files };
}

installSchoolDayClock();

describe.each(MAILBOX_SYSTEMS)('a $name attachment', (system) => {
  it('is downloaded once for concurrent calls', async () => {
    const { phone, downloadFile } = await createAttachmentPhone(system);
    await Promise.all([downloadFile(), downloadFile()]);
    expect(system.getDownloadCount(phone.journals)).toBe(1);
  });

  it('is found offline after a sync and a restart', async () => {
    const { phone, profileId, attachments, downloadFile } = await createAttachmentPhone(system);
    const location = await downloadFile();
    await phone.syncProfiles();
    phone.device.connectivity.setIsOnline(false);
    const { services } = await phone.restart();

    expect(await services.attachments.downloadAttachment(profileId, attachments[0])).toEqual(
      location,
    );
  });

  it('is downloaded again when its file is missing', async () => {
    const { phone, downloadFile } = await createAttachmentPhone(system);
    await downloadFile();
    await phone.services.attachments.deleteStoredFiles();

    expect(await downloadFile()).toMatchObject({ kind: 'file' });
    expect(system.getDownloadCount(phone.journals)).toBe(2);
  });

  it('of a homework is downloaded', async () => {
    const { phone, student, profileId, downloadFile } = await createAttachmentPhone(system);
    student.addHomework({
      subject: 'Matematyka',
      date: '2027-01-15',
      topic: 'Karta',
      fileNames: ['Karta 7.pdf'],
    });
    await phone.syncProfiles();
    const attachment = phone
      .getRecords(profileId, 'homework')
      .flatMap(({ attachments }) => attachments)
      .find(({ name }) => name === 'Karta 7.pdf');

    expect((await downloadFile(attachment)).path).toMatch(/\/Karta 7\.pdf$/);
  });

  it('gets its own file in the profile directory, whatever its name', async () => {
    const fileNames = ['Ćwiczenia 1/2.docx', 'Ćwiczenia 1/2.docx', '../x.pdf'];
    const { profileId, attachments, downloadFile, files } = await createAttachmentPhone(
      system,
      fileNames,
    );
    for (const attachment of attachments) await downloadFile(attachment);

    expect([...files.bytesByPath.keys()]).toEqual(
      ['docx', 'docx', 'pdf'].map((extension) =>
        expect.stringMatching(`^${getProfileDirectory(profileId)}/\\w+/[^/]+\\.${extension}$`),
      ),
    );
  });

  it('reports its progress', async () => {
    const { phone, profileId, attachments, downloadFile } = await createAttachmentPhone(system);
    const { queryClient } = phone.services;
    const progressValues = [];
    queryClient
      .getQueryCache()
      .subscribe(() =>
        progressValues.push(
          queryClient.getQueryData(getProgressQueryKey(profileId, attachments[0].id)),
        ),
      );
    await downloadFile();
    expect(progressValues).toContain(1);
  });

  it('leaves no file after a dropped connection', async () => {
    const { phone, downloadFile, files } = await createAttachmentPhone(system);
    addFault(phone, system.downloadUrlPattern, { kind: 'droppedConnection' });

    expect(await downloadFile()).toEqual({ kind: 'failed', failure: 'download' });
    expect(files.bytesByPath.size).toBe(0);
  });

  it('is refused over 50 MB', async () => {
    const { phone, downloadFile } = await createAttachmentPhone(system);
    const rewriteBody = () => 'x'.repeat(50 * 1024 * 1024 + 1);
    addFault(phone, /\/get$|\/download\//, { kind: 'rewrittenBody', rewriteBody });
    expect(await downloadFile()).toEqual({ kind: 'failed', failure: 'tooLarge' });
  });

  it('reports full storage', async () => {
    const { downloadFile, files } = await createAttachmentPhone(system);
    files.shouldFailWrites = true;
    expect(await downloadFile()).toEqual({ kind: 'failed', failure: 'storage' });
  });

  it('writes nothing when its profile is removed during the download', async () => {
    const { phone, profileId, downloadFile, files } = await createAttachmentPhone(system);
    const { sendRequest } = phone.journals;
    jest.spyOn(phone.journals, 'sendRequest').mockImplementation(async (request, options) => {
      const response = await sendRequest(request, options);
      if (system.getDownloadCount(phone.journals) > 0) {
        await phone.services.accounts.removeProfile(profileId);
      }
      return response;
    });

    expect(await downloadFile()).toEqual({ kind: 'profileRemoved' });
    expect(system.getDownloadCount(phone.journals)).toBe(1);
    expect(files.bytesByPath.size).toBe(0);
  });
});

it('opens a VULCAN link to a web page in the browser, and stores nothing', async () => {
  const { phone, downloadFile, files } = await createAttachmentPhone(VULCAN_MAILBOX, ['Zdjęcia']);
  await phone.services.attachments.openLocation(await downloadFile());

  expect(phone.device.links.openedUrls).toEqual([expect.stringContaining('/directory?')]);
  expect(files.bytesByPath.size).toBe(0);
});
