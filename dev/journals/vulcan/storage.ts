import type { URL } from 'node:url';
import { escape } from 'es-toolkit';

import type { HttpRequest, HttpResponse } from '../../../src/platform/network/sendRequest';
import type { DemoFile } from '../demo/demoSchool';
import { createHtmlResponse, createNotFoundPage } from './htmlPage';
import { deriveUuid } from './identifiers';
import type { Pupil } from './pupil';
import type { ServerState } from './serverState';

/** Stands for the external storage, such as OneDrive, to which attachments link. */
export const STORAGE_HOST = 'pliki.szkola.example';

const JOURNAL_HEADERS = ['signature', 'vdate', 'vcanonicalurl', 'vhint', 'vapi'];

function getFileKey(file: DemoFile): string {
  return deriveUuid('file', file.id, file.name);
}

/** A name without an extension is a shared directory, whose link leads to a web page. */
export function toAttachment(pupil: Pupil, file: DemoFile) {
  const path = /\.\w+$/.test(file.name)
    ? `share/${pupil.name}/${getFileKey(file)}`
    : `directory?name=${encodeURIComponent(file.name)}`;
  return { Name: file.name, Link: `https://${STORAGE_HOST}/${path}` };
}

function findFile(state: ServerState, pupilName = '', fileKey = ''): DemoFile | undefined {
  const pupil = Object.values(state.pupils).find(({ name }) => name === pupilName);
  const year = pupil?.demoStudent.getYear();
  return [...(year?.messages ?? []), ...(year?.homework ?? [])]
    .flatMap(({ files }) => files)
    .find((file) => getFileKey(file) === fileKey);
}

export function handleStorageRequest(
  state: ServerState,
  request: HttpRequest,
  url: URL,
): HttpResponse {
  const leakedHeader = JOURNAL_HEADERS.find((name) => name in request.headers);
  if (leakedHeader) {
    return { status: 400, headers: {}, body: `Unexpected journal header ${leakedHeader}` };
  }

  const [, action, pupilName, fileKey] = url.pathname.split('/');
  if (action === 'directory') {
    const title = escape(url.searchParams.get('name') ?? '');
    return createHtmlResponse(title, '<p>Udostępniony folder otwiera się w przeglądarce.</p>');
  }

  const file = findFile(state, pupilName, fileKey);
  if (!file) return createNotFoundPage();
  if (action === 'share' && state.switches.hasStorageRedirect) {
    return { status: 302, headers: { location: `/download/${pupilName}/${fileKey}` }, body: '' };
  }

  state.counters.downloadCount += 1;
  const headers = {
    'content-type': file.contentType,
    'content-length': String(file.bytes.length),
    'content-disposition': `attachment; filename*=UTF-8''${encodeURIComponent(file.name)}`,
  };
  return { status: 200, headers, body: file.bytes };
}
