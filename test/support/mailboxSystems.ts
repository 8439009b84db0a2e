import type { FakeJournals } from '../../dev/journals/fakeJournals';
import type { MessageFolder } from '../../src/domain/model';
import { EDU_VULCAN_SYSTEM, SYNERGIA_SYSTEM } from './journalSystems';
import { createTestPhone, type TestPhone } from './testPhone';

export const LIBRUS_MAILBOX = {
  ...SYNERGIA_SYSTEM,
  sendUrlPattern: /\/api\/messages(\/reply)?$/,
  sentListUrlPattern: /outbox\/messages\?/,
  downloadUrlPattern: /sandbox\.librus\.pl/,
  /** Counts the requests that mark a message as read. In LIBRUS, that is the body request. */
  getOpenCount: ({ librus }: FakeJournals) => librus.counters.messageBodyRequests,
  getDownloadCount: ({ librus }: FakeJournals) => librus.counters.downloads,
};

export const VULCAN_MAILBOX: typeof LIBRUS_MAILBOX = {
  ...EDU_VULCAN_SYSTEM,
  sendUrlPattern: /mobile\/messages$/,
  sentListUrlPattern: /messages\/sent\//,
  downloadUrlPattern: /pliki\.szkola\.example/,
  getOpenCount: ({ vulcan }: FakeJournals) => vulcan.counters.markReadCount,
  getDownloadCount: ({ vulcan }: FakeJournals) => vulcan.counters.downloadCount,
};

export const MAILBOX_SYSTEMS = [LIBRUS_MAILBOX, VULCAN_MAILBOX];

export const UNREAD_MESSAGE = {
  senderName: 'Łucja Żółkiewska',
  subject: 'Próba chóru',
  html: '<p>Dzień dobry,</p><p>próba odbędzie się w środę w auli. Proszę przynieść nuty i śpiewnik.</p>',
  fileNames: ['Nuty.pdf'],
};

export function findMessage(
  phone: TestPhone,
  profileId: string,
  folder: MessageFolder,
  subject: string,
) {
  const message = phone.getRecords(profileId, folder).find((item) => item.subject === subject);
  if (!message) throw new Error(`The folder ${folder} has no message with subject "${subject}"`);
  return message;
}

/** A synced phone whose inbox has the demo messages and `UNREAD_MESSAGE` with `overrides`. */
export async function createMailboxPhone(
  system: typeof LIBRUS_MAILBOX,
  overrides: Partial<typeof UNREAD_MESSAGE> = {},
) {
  const phone = await createTestPhone();
  const student = system.getStudent(phone.journals);
  student.addMessage({ ...UNREAD_MESSAGE, ...overrides });
  const [profileId] = await phone.signIn(system.login);
  const messageId = findMessage(phone, profileId, 'inbox', UNREAD_MESSAGE.subject).id;
  return { phone, student, profileId, messageId };
}

/** Stores the address book, and returns the first recipient that the picker lists. */
export async function loadFormTutor(phone: TestPhone, profileId: string) {
  await phone.services.messages.loadAddressBook(profileId);
  const tutor = phone
    .getRecords(profileId, 'recipients')
    .find(({ group }) => group === 'formTutors');
  if (!tutor) throw new Error(`The address book of profile ${profileId} has no form tutor`);
  return tutor;
}
