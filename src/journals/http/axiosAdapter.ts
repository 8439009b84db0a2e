import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { mapKeys, mapValues } from 'es-toolkit';

import {
  ResponseTooLargeError,
  type HttpRequest,
  type SendOptions,
  type SendRequest,
} from '../../platform/network/sendRequest';
import { JournalError } from '../journalError';

declare module 'axios' {
  interface AxiosRequestConfig {
    onProgress?: SendOptions['onProgress'];
  }
}

function toHttpRequest(config: InternalAxiosRequestConfig): HttpRequest {
  const headers = mapValues(config.headers.toJSON(true), String);
  return {
    url: config.url ?? '',
    method: config.method?.toUpperCase() as HttpRequest['method'],
    headers: mapKeys(headers, (_value, name) => String(name).toLowerCase()),
    body: config.data,
    responseType: config.responseType === 'text' ? 'text' : 'bytes',
  };
}

/** The transport's own message is dropped, since it can quote the URL with its query. */
function toJournalError(error: unknown, isTimedOut: boolean): JournalError {
  if (error instanceof ResponseTooLargeError) {
    return new JournalError('responseTooLarge', error.message);
  }
  return new JournalError(
    'unreachable',
    isTimedOut ? 'The request timed out' : 'The connection failed',
  );
}

/** axios's own adapters use the phone's shared cookie store and hide redirects from the app. */
export function createAxiosAdapter(sendRequest: SendRequest): AxiosAdapter {
  return async (config) => {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), config.timeout);
    try {
      const { status, headers, body } = await sendRequest(toHttpRequest(config), {
        signal: abortController.signal,
        maxResponseBytes: config.maxContentLength ?? Infinity,
        onProgress: config.onProgress,
      });
      return { status, statusText: '', headers, data: body, config };
    } catch (error) {
      throw toJournalError(error, abortController.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
  };
}
