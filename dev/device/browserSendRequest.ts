import { decode, toUint8Array } from 'js-base64';

import { ResponseTooLargeError, type SendRequest } from '../../src/platform/network/sendRequest';
import { JOURNAL_SERVER_URL } from '../addresses';
import type { ExchangeRequest, ExchangeResult } from '../server/exchange';

export const browserSendRequest: SendRequest = async (request, options) => {
  if (!navigator.onLine) throw new Error('The browser is offline');

  const { signal, maxResponseBytes, onProgress } = options;
  const exchange: ExchangeRequest = { request, maxResponseBytes };
  const response = await fetch(JOURNAL_SERVER_URL, {
    method: 'POST',
    body: JSON.stringify(exchange),
    signal,
  });
  const result: ExchangeResult = await response.json();
  if (result.kind === 'responseTooLarge') throw new ResponseTooLargeError(maxResponseBytes);
  if (result.kind === 'connectionError') throw new Error(result.message);

  const { status, headers, base64Body } = result;
  if (request.responseType === 'text') return { status, headers, body: decode(base64Body) };

  const body = toUint8Array(base64Body);
  onProgress?.({ receivedBytes: body.length, totalBytes: body.length });
  return { status, headers, body };
};
