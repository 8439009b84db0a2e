import type { HttpResponse } from '../../src/platform/network/sendRequest';

export type Fault =
  /** The request never gets an answer. */
  | { kind: 'timeout' }
  | { kind: 'droppedConnection' }
  /** The server handles the request, and the connection drops before the answer. */
  | { kind: 'lostResponse' }
  | { kind: 'status'; status: number; body?: string }
  | { kind: 'htmlPage' }
  | { kind: 'truncatedBody' }
  | { kind: 'oversizedBody' }
  | { kind: 'rewrittenBody'; rewriteBody: (body: string) => string };

export interface FaultRule {
  urlPattern: RegExp;
  fault: Fault;
}

const OVERSIZED_BODY_BYTES = 21 * 1024 * 1024;

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export async function applyFault(
  fault: Fault,
  handleRequest: () => Promise<HttpResponse>,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const rewriteResponse = async (rewriteBody: (body: string) => string) => {
    const response = await handleRequest();
    return { ...response, body: rewriteBody(Buffer.from(response.body).toString()) };
  };

  switch (fault.kind) {
    case 'timeout':
      return waitForAbort(signal);
    case 'droppedConnection':
      throw new Error('The connection was dropped');
    case 'lostResponse':
      await handleRequest();
      throw new Error('The connection was dropped before the response');
    case 'status':
      return { status: fault.status, headers: {}, body: fault.body ?? '' };
    case 'htmlPage':
      return {
        status: 200,
        headers: { 'content-type': 'text/html' },
        body: '<!DOCTYPE html><html><body><h1>Proxy error</h1></body></html>',
      };
    case 'truncatedBody':
      return rewriteResponse((body) => body.slice(0, Math.floor(body.length / 2)));
    case 'oversizedBody':
      return rewriteResponse((body) => body + ' '.repeat(OVERSIZED_BODY_BYTES));
    case 'rewrittenBody':
      return rewriteResponse(fault.rewriteBody);
  }
}
