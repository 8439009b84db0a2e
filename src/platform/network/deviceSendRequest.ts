import { concatBytes } from '@noble/hashes/utils.js';
import { noop } from 'es-toolkit';
import { fetch } from 'expo/fetch';

import { ResponseTooLargeError, type SendOptions, type SendRequest } from './sendRequest';

/** Both native clients have a disk cache that is keyed by URL, which all accounts would share. */
const NO_CACHE_HEADERS = { 'cache-control': 'no-cache, no-store' };

function getTotalBytes(headers: Record<string, string>): number | null {
  // The length of an encoded body is not the length that the stream delivers.
  if (headers['content-encoding']) return null;
  return Number(headers['content-length']) || null;
}

async function readBody(
  stream: ReadableStream<Uint8Array>,
  totalBytes: number | null,
  { signal, maxResponseBytes, onProgress }: SendOptions,
): Promise<Uint8Array> {
  const reader = stream.getReader();
  // expo/fetch never ends the stream of a connection that failed before the first read.
  const cancelReader = () => void reader.cancel().catch(noop);
  signal.addEventListener('abort', cancelReader);

  try {
    if ((totalBytes ?? 0) > maxResponseBytes) throw new ResponseTooLargeError(maxResponseBytes);

    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      receivedBytes += result.value.length;
      if (receivedBytes > maxResponseBytes) throw new ResponseTooLargeError(maxResponseBytes);
      chunks.push(result.value);
      onProgress?.({ receivedBytes, totalBytes });
    }
    if (signal.aborted) throw new Error('The request was aborted while its body was read');
    return concatBytes(...chunks);
  } catch (error) {
    cancelReader();
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelReader);
  }
}

export const deviceSendRequest: SendRequest = async (request, options) => {
  // The URL must stay a string: React Native's Request class drops `credentials` and `redirect`,
  // and the default credentials would share one native cookie store between all accounts.
  const response = await fetch(request.url, {
    method: request.method,
    headers: { ...request.headers, ...NO_CACHE_HEADERS },
    body: request.body,
    credentials: 'omit',
    redirect: 'manual',
    signal: options.signal,
  });

  const headers = Object.fromEntries(response.headers.entries());
  const bytes = response.body
    ? await readBody(response.body, getTotalBytes(headers), options)
    : new Uint8Array();
  const body = request.responseType === 'text' ? new TextDecoder().decode(bytes) : bytes;
  return { status: response.status, headers, body };
};
