import { attempt, delay } from 'es-toolkit';
import { z } from 'zod';

import type { ClientResponse, HttpClient } from '../http/httpClient';
import type { DownloadOptions, DownloadResult } from '../journalAdapter';
import { JournalError } from '../journalError';
import { encodeFormBody, FORM_CONTENT_TYPE } from './api/formBody';
import { assertServerAvailable, assertSuccess } from './api/responses';
import { SANDBOX_ORIGIN } from './urls';

const DOWNLOAD_TIMEOUT_MS = 150_000;
const MAX_LINK_COUNT = 3;
const KEY_POLL_INTERVAL_MS = 3_000;
/** Faster polling of a `GetFile` link delays the file. */
const FIRST_FILE_POLL_DELAY_MS = 5_000;
const FILE_POLL_INTERVAL_MS = 10_000;

const keyStatusSchema = z.object({ status: z.string() });

interface Download extends DownloadOptions {
  client: HttpClient;
  deadline: number;
}

async function waitBeforePoll({ deadline }: Download, delayMs: number): Promise<void> {
  if (Date.now() + delayMs > deadline) {
    throw new JournalError(
      'unreachable',
      `The file was not ready within ${DOWNLOAD_TIMEOUT_MS} ms`,
    );
  }
  await delay(delayMs);
}

function getMimeType({ headers }: ClientResponse<Uint8Array>): string | null {
  return headers['content-type']?.split(';')[0]?.trim().toLowerCase() || null;
}

/** Resolves to null for a waiting page. An attached HTML file has a `Content-Disposition`. */
async function requestFile(
  { client, maxBytes, onProgress }: Download,
  url: string,
  link: string,
): Promise<DownloadResult | null> {
  const response = await client.requestBytes({
    url,
    headers: { referer: link },
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxResponseBytes: maxBytes,
    onProgress,
    shouldFollowRedirect: (targetUrl) => targetUrl.origin === SANDBOX_ORIGIN,
  });
  assertSuccess(response);
  const mimeType = getMimeType(response);
  if (mimeType === 'text/html' && !response.headers['content-disposition']) return null;
  return { kind: 'file', bytes: response.body, mimeType };
}

async function downloadByPath(download: Download, link: string): Promise<DownloadResult> {
  for (let delayMs = FIRST_FILE_POLL_DELAY_MS; ; delayMs = FILE_POLL_INTERVAL_MS) {
    const file = await requestFile(download, `${link}/get`, link);
    if (file) return file;
    await waitBeforePoll(download, delayMs);
  }
}

async function fetchKeyStatus({ client }: Download, singleUseKey: string) {
  const response = await client.requestText({
    url: `${SANDBOX_ORIGIN}/index.php?action=CSCheckKey`,
    method: 'POST',
    headers: { 'content-type': FORM_CONTENT_TYPE },
    body: encodeFormBody({ singleUseKey }),
  });
  assertServerAvailable(response);
  const [, status] = attempt(() => keyStatusSchema.parse(JSON.parse(response.body)).status);
  return status;
}

/** Resolves to null when the key failed, so that only a new link can help. */
async function downloadByKey(download: Download, link: string, singleUseKey: string) {
  assertServerAvailable(await download.client.requestText({ url: link }));
  let status = await fetchKeyStatus(download, singleUseKey);
  while (status === 'not_downloaded_yet') {
    await waitBeforePoll(download, KEY_POLL_INTERVAL_MS);
    status = await fetchKeyStatus(download, singleUseKey);
  }
  if (status !== 'ready') return null;
  const query = encodeFormBody({ action: 'CSDownload', singleUseKey });
  return requestFile(download, `${SANDBOX_ORIGIN}/index.php?${query}`, link);
}

/** Downloads a file from the sandbox host. `fetchLink` can return either form of link. */
export async function downloadFromSandbox(
  client: HttpClient,
  fetchLink: () => Promise<string>,
  options: DownloadOptions,
): Promise<DownloadResult> {
  const download = { ...options, client, deadline: Date.now() + DOWNLOAD_TIMEOUT_MS };
  for (let linkCount = 0; linkCount < MAX_LINK_COUNT; linkCount += 1) {
    const link = await fetchLink();
    if (link.includes('CSDownloadFailed')) {
      throw new JournalError('rejected', 'The file no longer exists on the server');
    }
    const singleUseKey = new URL(link).searchParams.get('singleUseKey');
    const file = await (singleUseKey === null
      ? downloadByPath(download, link)
      : downloadByKey(download, link, singleUseKey));
    if (file) return file;
  }
  throw new JournalError('serverError', `The download failed with ${MAX_LINK_COUNT} links`);
}
