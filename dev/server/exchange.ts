import { fromUint8Array } from 'js-base64';

import {
  ResponseTooLargeError,
  type HttpRequest,
  type SendRequest,
} from '../../src/platform/network/sendRequest';

/** A browser hides cookies and redirects, so the dev entry sends each HTTP exchange as JSON. */
export interface ExchangeRequest {
  request: HttpRequest;
  maxResponseBytes: number;
}

export type ExchangeResult =
  | { kind: 'response'; status: number; headers: Record<string, string>; base64Body: string }
  | { kind: 'responseTooLarge' }
  | { kind: 'connectionError'; message: string };

export async function performExchange(
  sendRequest: SendRequest,
  { request, maxResponseBytes }: ExchangeRequest,
  signal: AbortSignal,
): Promise<ExchangeResult> {
  try {
    const { status, headers, body } = await sendRequest(request, { signal, maxResponseBytes });
    return { kind: 'response', status, headers, base64Body: fromUint8Array(Buffer.from(body)) };
  } catch (error) {
    if (error instanceof ResponseTooLargeError) return { kind: 'responseTooLarge' };
    return { kind: 'connectionError', message: String(error) };
  }
}
