import { sortBy, uniqBy } from 'es-toolkit';

import type { Student } from '../../domain/model';
import type { JournalSession, StudentContext } from '../journalAdapter';
import { hasErrorKind } from './api/responses';
import { fetchDownloadLink } from './attachments';
import type { Connection, LibrusAccount } from './auth/librusAccount';
import { fetchMessageBody } from './messages/messageBody';
import { loadRecipients } from './messages/recipients';
import { sendMessage } from './messages/sendMessage';
import { fetchIdentity } from './resources/identity';
import { mapStudent, updateStudent } from './resources/student';
import { downloadFromSandbox } from './sandboxDownload';
import { getStudentReference } from './studentReference';
import { createMessagePageTask, createSyncTasks, createWeekTasks } from './syncTasks';
import { createTaskContext } from './taskContext';

async function fetchNewStudent({ dataApi, linkedAccountId }: Connection): Promise<Student> {
  return mapStudent(await fetchIdentity(dataApi), linkedAccountId);
}

/** A linked login that the journal refuses is left out, unless no other one works. */
async function fetchStudents(account: LibrusAccount): Promise<Student[]> {
  const results = await Promise.allSettled((await account.fetchConnections()).map(fetchNewStudent));
  const students = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  for (const result of results) {
    if (result.status === 'fulfilled') continue;
    const isRefused = hasErrorKind(result.reason, 'unsupportedAccount', 'notOffered');
    if (!isRefused || students.length === 0) throw result.reason;
  }
  // A Konto LIBRUS can link both the parent's and the student's login of one child.
  const parentsFirst = sortBy(students, [({ role }) => (role === 'parent' ? 0 : 1)]);
  return uniqBy(parentsFirst, ({ studentKey }) => studentKey);
}

export function createLibrusSession(account: LibrusAccount): JournalSession {
  const getConnection = ({ student }: StudentContext) =>
    account.getConnection(getStudentReference(student).linkedAccountId);

  return {
    fetchStudents: () => fetchStudents(account),

    async fetchStudent(context) {
      const { student } = context;
      const { dataApi, linkedAccountId } = getConnection(context);
      if (!(await account.isStillLinked(linkedAccountId))) return { ...student, isEnrolled: false };
      return updateStudent(student, await fetchIdentity(dataApi));
    },

    createSyncTasks(context, weekStarts) {
      const { dataApi, messagesApi } = getConnection(context);
      return createSyncTasks(createTaskContext(context, dataApi), messagesApi, weekStarts);
    },

    createWeekTasks: (context, weekStart) =>
      createWeekTasks(createTaskContext(context, getConnection(context).dataApi), weekStart),

    createMessagePageTask: (context, folder, pageNumber) =>
      createMessagePageTask(getConnection(context).messagesApi, context, folder, pageNumber),

    createRecipientsTask: (context) => ({
      resource: 'recipients',
      scopeKey: 'recipients',
      refresh: 'daily',
      load: () => loadRecipients(getConnection(context).messagesApi),
    }),

    async openMessage(context, message, storedBody) {
      if (storedBody && message.isRead) return storedBody;
      return fetchMessageBody(getConnection(context).messagesApi, message);
    },

    sendMessage: async (context, message) =>
      sendMessage(getConnection(context).messagesApi, message),

    async downloadAttachment(context, attachment, options) {
      const connection = getConnection(context);
      const fetchLink = () => fetchDownloadLink(connection, attachment);
      return downloadFromSandbox(connection.client, fetchLink, options);
    },

    signOut: () => account.signOut(),
  };
}
