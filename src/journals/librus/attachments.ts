import { z } from 'zod';

import type { Attachment } from '../../domain/model';
import { parseValue } from '../parseResponse';
import type { Connection } from './auth/librusAccount';
import { fetchRedirectUrl } from './auth/webPage';
import { fetchWithArchiveFallback } from './messages/messagesApi';
import { SANDBOX_ORIGIN } from './urls';

const HOMEWORK_FILE_PATH = 'homework/downloadFile/';

const downloadLinkSchema = z.object({
  data: z.object({ downloadLink: z.string().startsWith(`${SANDBOX_ORIGIN}/`) }),
});

/** `remoteRef` is the path that issues a download link: a Synergia page here. */
export function createHomeworkAttachment(
  homeworkId: string,
  fileId: string,
  name: string,
): Attachment {
  const remoteRef = `${HOMEWORK_FILE_PATH}${encodeURIComponent(fileId)}`;
  return { id: `homework-${homeworkId}-${fileId}`, name, size: null, remoteRef };
}

/** `remoteRef` is the path that issues a download link: one of the messages API here. */
export function createMessageAttachment(
  messageId: string,
  fileId: string,
  name: string,
): Attachment {
  const remoteRef = `attachments/${encodeURIComponent(fileId)}/messages/${encodeURIComponent(messageId)}`;
  return { id: `message-${messageId}-${fileId}`, name, size: null, remoteRef };
}

/** Returns a short-lived link on the sandbox host. */
export async function fetchDownloadLink(
  connection: Connection,
  { remoteRef }: Attachment,
): Promise<string> {
  if (remoteRef.startsWith(HOMEWORK_FILE_PATH)) {
    return fetchRedirectUrl(connection, remoteRef, SANDBOX_ORIGIN);
  }
  const json = await fetchWithArchiveFallback(connection.messagesApi, remoteRef);
  return parseValue(downloadLinkSchema, json, 'attachments').data.downloadLink;
}
