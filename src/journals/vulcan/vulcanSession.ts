import type { JournalSession, Secrets, StudentContext } from '../journalAdapter';
import { JournalError } from '../journalError';
import { createApiClient, type ApiClient, type ApiDependencies } from './api/apiClient';
import { createPupilClient } from './api/pupilClient';
import { parseCredentials } from './login/credentials';
import { unregisterDevice } from './login/deviceRegistration';
import { downloadAttachment } from './resources/attachments';
import { openMessage, sendMessage } from './resources/messageActions';
import { createMessagePageTask } from './resources/messageTasks';
import { createRecipientsTask } from './resources/recipients';
import { createStudentDirectory } from './studentDirectory';
import { createSyncTasks, createWeekTasks } from './syncTasks';

function throwMissingKeyError(): never {
  throw new JournalError('invalidLogin', 'The stored device key is missing');
}

/** Secure storage can lose the key, for example when the phone is restored from a backup. */
const KEYLESS_API_CLIENT: ApiClient = {
  fetchResponse: async () => throwMissingKeyError(),
  fetchPayload: async () => throwMissingKeyError(),
  assertKeyAccepted: throwMissingKeyError,
};

/** The device key never expires, so the session has nothing to renew or save. */
export function createVulcanSession(
  dependencies: ApiDependencies,
  secrets: Secrets,
): JournalSession {
  const credentials = parseCredentials(secrets);
  const apiClient = credentials
    ? createApiClient(dependencies, credentials.loginMethodId, credentials)
    : KEYLESS_API_CLIENT;
  const directory = createStudentDirectory(
    apiClient,
    credentials ?? { tenantUrls: [], accountHolderName: null },
  );
  const createClient = (context: StudentContext) => createPupilClient(apiClient, context);

  return {
    async fetchStudents() {
      apiClient.assertKeyAccepted();
      return (await directory.fetchAllPupils()).students;
    },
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
    signOut: () => unregisterDevice(apiClient, credentials?.tenantUrls ?? []),
  };
}
