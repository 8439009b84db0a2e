import mime from 'mime';

import { ATTACHMENT_ROOT_DIRECTORY, getAttachmentPath } from '../../domain/attachmentPath';
import type { Attachment } from '../../domain/model';
import { isLoginRefusal } from '../../domain/sync/failures';
import type { DownloadResult } from '../../journals/journalAdapter';
import { toJournalFailure } from '../../journals/journalError';
import { selectProfile } from '../../store/accounts/accountSelectors';
import type { ServiceContext } from '../serviceContext';

export const MAX_ATTACHMENT_MEGABYTES = 50;
const MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024;

/** The prefix of the query keys whose data describes the stored files. */
export const STORED_FILES_QUERY_KEY = ['storedFiles'];

export type AttachmentLocation = { kind: 'file'; path: string } | { kind: 'webPage'; url: string };

export type DownloadFailure = 'offline' | 'tooLarge' | 'needsRelogin' | 'download' | 'storage';

type DownloadOutcome =
  AttachmentLocation | { kind: 'failed'; failure: DownloadFailure } | { kind: 'profileRemoved' };

export function getDownloadQueryKey(profileId: string, attachmentId: string) {
  return ['download', profileId, attachmentId];
}

/** Its data is the downloaded fraction from 0 to 1, or null while the size is unknown. */
export function getProgressQueryKey(profileId: string, attachmentId: string) {
  return ['downloadProgress', profileId, attachmentId];
}

function toDownloadFailure(error: unknown): DownloadFailure {
  const { kind } = toJournalFailure(error);
  if (kind === 'responseTooLarge') return 'tooLarge';
  return isLoginRefusal(kind) ? 'needsRelogin' : 'download';
}

export function createAttachmentService({ device, store, sessions, queryClient }: ServiceContext) {
  const { files } = device;

  const invalidateStoredFiles = () =>
    queryClient.invalidateQueries({ queryKey: STORED_FILES_QUERY_KEY });

  function checkIsStored(profileId: string, attachment: Attachment): Promise<boolean> {
    return files.checkFileExists(getAttachmentPath(profileId, attachment));
  }

  async function requestFile(profileId: string, attachment: Attachment): Promise<DownloadResult> {
    const progressKey = getProgressQueryKey(profileId, attachment.id);
    const { session, context, runRequest } = await sessions.connectProfile(profileId);
    return runRequest(() =>
      session.downloadAttachment(context, attachment, {
        maxBytes: MAX_ATTACHMENT_BYTES,
        // Whole percentages limit the number of renders.
        onProgress: ({ receivedBytes, totalBytes }) =>
          queryClient.setQueryData(
            progressKey,
            totalBytes ? Math.floor((100 * receivedBytes) / totalBytes) / 100 : null,
          ),
      }),
    ).finally(() => queryClient.setQueryData(progressKey, null));
  }

  async function runDownload(profileId: string, attachment: Attachment): Promise<DownloadOutcome> {
    const path = getAttachmentPath(profileId, attachment);
    if (await files.checkFileExists(path)) return { kind: 'file', path };
    if ((attachment.size ?? 0) > MAX_ATTACHMENT_BYTES) {
      return { kind: 'failed', failure: 'tooLarge' };
    }
    if (!(await device.connectivity.checkIsOnline())) return { kind: 'failed', failure: 'offline' };

    const result = await requestFile(profileId, attachment).catch((error: unknown) => ({
      kind: 'failed' as const,
      failure: toDownloadFailure(error),
    }));
    if (!selectProfile(store.getState(), profileId)) return { kind: 'profileRemoved' };
    if (result.kind !== 'file') return result;

    await files.writeFile(path, result.bytes);
    await invalidateStoredFiles();
    return { kind: 'file', path };
  }

  /** Sends no request for a stored file, and joins a running download. It never rejects. */
  function downloadAttachment(profileId: string, attachment: Attachment): Promise<DownloadOutcome> {
    return queryClient.fetchQuery({
      queryKey: getDownloadQueryKey(profileId, attachment.id),
      queryFn: () =>
        runDownload(profileId, attachment).catch((): DownloadOutcome => ({
          kind: 'failed',
          failure: 'storage',
        })),
    });
  }

  function openLocation(location: AttachmentLocation): Promise<void> {
    if (location.kind === 'webPage') return device.links.openUrl(location.url);
    return files.openFile(location.path, mime.getType(location.path) ?? 'application/octet-stream');
  }

  /** Counts the files of every profile. */
  function getStoredByteCount(): Promise<number> {
    return files.getDirectorySize(ATTACHMENT_ROOT_DIRECTORY);
  }

  function deleteStoredFiles(): Promise<void> {
    return files.deleteDirectory(ATTACHMENT_ROOT_DIRECTORY).finally(invalidateStoredFiles);
  }

  return { checkIsStored, downloadAttachment, openLocation, getStoredByteCount, deleteStoredFiles };
}
