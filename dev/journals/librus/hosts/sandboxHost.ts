import type { HttpResponse } from '../../../../src/platform/network/sendRequest';
import type { DemoFile } from '../../demo/demoSchool';
import { createJson, createPage, parseForm, type Route, type RouteHandler } from '../http';
import type { Download, ServerState } from '../serverState';

const ORIGIN = 'https://sandbox.librus.pl';
export const FAILED_DOWNLOAD_URL = `${ORIGIN}/index.php?action=CSDownloadFailed`;

const createWaitingPage = () => createPage('<p>Trwa przygotowywanie pliku do pobrania.</p>');
const createFailurePage = () => createPage('<p>Nie udało się pobrać pliku.</p>', 404);

export function createDownloadLink(file: DemoFile, { downloads, switches }: ServerState): string {
  const key = downloads.issueToken({
    file,
    remainingNotReadyCount: switches.downloadNotReadyCount,
  });
  return switches.downloadForm === 'getFile'
    ? `${ORIGIN}/GetFile/${key}`
    : `${ORIGIN}/index.php?action=CSTryToDownload&singleUseKey=${key}`;
}

function findDownload(key: string | undefined, state: ServerState): Download | undefined {
  return state.switches.isDownloadFailing ? undefined : state.downloads.findValue(key);
}

/** Returns whether the file is ready. */
function pollDownload(download: Download): boolean {
  if (download.remainingNotReadyCount === 0) return true;
  download.remainingNotReadyCount -= 1;
  return false;
}

function sendFile({ name, contentType, bytes }: DemoFile, state: ServerState): HttpResponse {
  state.counters.downloads += 1;
  const headers = {
    'content-type': contentType,
    'content-length': String(bytes.length),
    'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(name)}`,
  };
  return { status: 200, headers, body: bytes };
}

const getFile: RouteHandler = ({ params: [key] }, state) => {
  const download = findDownload(key, state);
  if (!download) return createFailurePage();
  return pollDownload(download) ? sendFile(download.file, state) : createWaitingPage();
};

const checkKey: RouteHandler = (request, state) => {
  if (request.query.get('action') !== 'CSCheckKey') return createFailurePage();
  const download = findDownload(parseForm(request).get('singleUseKey') ?? '', state);
  if (!download) return createJson({ status: 'download_failed' });
  return createJson({ status: pollDownload(download) ? 'ready' : 'not_downloaded_yet' });
};

const runAction: RouteHandler = ({ query }, state) => {
  if (query.get('action') === 'CSTryToDownload') return createWaitingPage();
  const key = query.get('singleUseKey') ?? '';
  const download = findDownload(key, state);
  if (!download || query.get('action') !== 'CSDownload') return createFailurePage();
  if (download.remainingNotReadyCount > 0) return createWaitingPage();
  state.downloads.consumeToken(key);
  return sendFile(download.file, state);
};

export const SANDBOX_ROUTES: Route[] = [
  ['GET /GetFile/[^/]+', createWaitingPage],
  ['GET /GetFile/([^/]+)/get', getFile],
  ['POST /index\\.php', checkKey],
  ['GET /index\\.php', runAction],
];
