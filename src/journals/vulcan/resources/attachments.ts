import { millisecondsInMinute } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit';
import { CookieJar } from 'tough-cookie';
import { z } from 'zod';

import { hashParts } from '../../../domain/hash';
import type { Attachment } from '../../../domain/model';
import type { HttpClientFactory } from '../../http/httpClient';
import type { DownloadOptions, DownloadResult } from '../../journalAdapter';
import { JournalError } from '../../journalError';
import { createListSchema, optionalTextSchema } from '../schemas/fields';

const DOWNLOAD_TIMEOUT_MS = 5 * millisecondsInMinute;

/** The storage provider asks for its own sign-in, which only a browser can display. */
const SIGN_IN_STATUSES = [401, 403];

export const attachmentListSchema = createListSchema(
  z.object({ Name: optionalTextSchema, Link: optionalTextSchema }),
);

/** The id includes the link, so that a file replaced under the same name is downloaded again. */
export function toAttachments(
  rows: z.infer<typeof attachmentListSchema>,
  ownerId: string,
): Attachment[] {
  const attachments = rows.flatMap(({ Name, Link }) =>
    Link ? { id: hashParts(ownerId, Link), name: Name ?? Link, size: null, remoteRef: Link } : [],
  );
  return uniqBy(attachments, ({ id }) => id);
}

/** An attachment is a link to external storage, which must not receive the journal's headers. */
export async function downloadAttachment(
  createHttpClient: HttpClientFactory,
  { remoteRef: url }: Attachment,
  { maxBytes, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  // A sharing link can grant access through a cookie that it sets on a redirect.
  const httpClient = createHttpClient({ cookieJar: new CookieJar(), isHostAllowed: () => true });
  const { status, headers, body, redirectUrl } = await httpClient.requestBytes({
    url,
    shouldFollowRedirect: ({ protocol }) => protocol === 'https:',
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxResponseBytes: maxBytes,
    onProgress,
  });
  if (redirectUrl || SIGN_IN_STATUSES.includes(status)) return { kind: 'webPage', url };
  if (status !== 200) {
    throw new JournalError('serverError', `The download returned HTTP ${status}`, {
      statusCode: status,
    });
  }

  const mimeType = headers['content-type']?.split(';')[0]?.trim().toLowerCase() || null;
  const isWebPage =
    mimeType === 'text/html' && !/^attachment/i.test(headers['content-disposition'] ?? '');
  return isWebPage ? { kind: 'webPage', url } : { kind: 'file', bytes: body, mimeType };
}
