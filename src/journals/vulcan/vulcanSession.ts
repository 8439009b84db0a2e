import type { JournalSession, Secrets, StudentContext } from '../journalAdapter';
import { createApiClient, type ApiDependencies } from './api/apiClient';
import { createPupilClient } from './api/pupilClient';
import { parseCredentials } from './login/credentials';
import { unregisterDevice } from './login/deviceRegistration';
import { downloadAttachment } from './resources/attachments';
import { openMessage, sendMessage } from './resources/messageActions';
import { createMessagePageTask } from './resources/messageTasks';
import { createRecipientsTask } from './resources/recipients';
import { createStudentDirectory } from './studentDirectory';
import { createSyncTasks, createWeekTasks } from './syncTasks';

/** The device key never expires, so the session has nothing to renew or save. */
export function createVulcanSession(
  dependencies: ApiDependencies,
  secrets: Secrets,
): JournalSession {
  const credentials = parseCredentials(secrets);
  const apiClient = createApiClient(dependencies, credentials.loginMethodId, credentials);
  const directory = createStudentDirectory(apiClient, credentials);
  const createClient = (context: StudentContext) => createPupilClient(apiClient, context);

  return {
    fetchStudents: async () => (await directory.fetchAllPupils()).students,
    fetchStudent: directory.fetchStudent,
    createSyncTasks: (context, weekStarts) => createSyncTasks(createClient(context), weekStarts),
    createWeekTasks: (context, weekStart) => createWeekTasks(createClient(context), weekStart),
    createMessagePageTask: (context, folder, pageNumber) =>
      createMessagePageTask(createClient(context), folder, pageNumber),
    createRecipientsTask: (context) => createRecipientsTask(createClient(context)),
    openMessage: async (context, message, storedBody) =>
      openMessage(createClient(context), message, storedBody),
    sendMessage: async (context, message) => sendMessage(createClient(context), message),
    async downloadAttachment(_context, attachment, options) {
      apiClient.assertKeyAccepted();
      return downloadAttachment(dependencies.createHttpClient, attachment, options);
    },
    signOut: () => unregisterDevice(apiClient, credentials.tenantUrls),
  };
}
