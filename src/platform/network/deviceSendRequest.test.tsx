import { ReadableStream } from 'node:stream/web';
import { Headers, Request } from 'whatwg-fetch';

import { deviceSendRequest } from './deviceSendRequest';
import { ResponseTooLargeError } from './sendRequest';

const mockServer = { requests: [], headers: [], chunks: [], isBodyStalled: false };

// Only the native module is replaced, so Expo's own handling of the options runs.
jest.mock('expo/fetch', () => jest.requireActual('expo/src/winter/fetch/fetch'));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  const { EventEmitter } = jest.requireActual('node:events');

  class NativeResponse extends EventEmitter {
    get _rawHeaders() {
      return mockServer.headers;
    }
    get status() {
      return 302;
    }
    async startStreaming() {
      mockServer.chunks.forEach((chunk) => this.emit('didReceiveResponseData', chunk));
      if (mockServer.isBodyStalled) this.emit('readyForJSFinalization');
      else this.emit('didComplete');
      return null;
    }
    cancelStreaming() {}
  }

  class NativeRequest {
    async start(url, init, body) {
      mockServer.requests.push({ url, init, body });
    }
    cancel() {}
  }

  return { ExpoFetchModule: { NativeResponse, NativeRequest } };
});

function sendRequest(request = {}, options = {}) {
  return deviceSendRequest(
    { url: 'https://journal.test/', method: 'GET', headers: {}, responseType: 'text', ...request },
    { signal: new AbortController().signal, maxResponseBytes: 10, ...options },
  );
}

beforeEach(() => {
  // React Native's own classes: Node's keep options and headers that these lose.
  Object.assign(globalThis, { Headers, Request, ReadableStream });
  Object.assign(mockServer, { requests: [], headers: [], chunks: [], isBodyStalled: false });
});

it('tells the native client to use no cookies and follow no redirects', async () => {
  await sendRequest();

  expect(mockServer.requests[0].init).toMatchObject({ credentials: 'omit', redirect: 'manual' });
});

it('bypasses the native HTTP cache', async () => {
  await sendRequest();

  expect(mockServer.requests[0].init.headers).toEqual([['cache-control', 'no-cache, no-store']]);
});

it('sends the method, the headers and the UTF-8 body', async () => {
  await sendRequest({ method: 'POST', headers: { cookie: 'id=1' }, body: 'żółw' });

  const [{ init, body }] = mockServer.requests;
  expect(init.method).toBe('POST');
  expect(init.headers).toContainEqual(['cookie', 'id=1']);
  expect(Buffer.from(body).toString()).toBe('żółw');
});

it('returns lowercase header names and every set-cookie value', async () => {
  mockServer.headers = [
    ['Location', '/next'],
    ['Set-Cookie', 'a=1'],
    ['Set-Cookie', 'b=2'],
  ];

  expect((await sendRequest()).headers).toEqual({ location: '/next', 'set-cookie': 'a=1, b=2' });
});

it('decodes a character that is split between two chunks', async () => {
  mockServer.chunks = [Uint8Array.of(0xc5), Uint8Array.of(0xbc)];

  expect((await sendRequest()).body).toBe('ż');
});

it('reports progress after each chunk', async () => {
  mockServer.headers = [['Content-Length', '5']];
  mockServer.chunks = [new Uint8Array(2), new Uint8Array(3)];
  const onProgress = jest.fn();

  await sendRequest({ responseType: 'bytes' }, { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ receivedBytes: 2, totalBytes: 5 }],
    [{ receivedBytes: 5, totalBytes: 5 }],
  ]);
});

it('rejects a declared length over the limit', async () => {
  mockServer.headers = [['Content-Length', '11']];

  await expect(sendRequest()).rejects.toThrow(ResponseTooLargeError);
});

it('rejects a body that grows over the limit without a declared length', async () => {
  mockServer.chunks = [new Uint8Array(6), new Uint8Array(6)];

  await expect(sendRequest()).rejects.toThrow(ResponseTooLargeError);
});

it('rejects a stalled body on abort instead of returning its first part', async () => {
  mockServer.chunks = [new Uint8Array(2)];
  mockServer.isBodyStalled = true;
  const controller = new AbortController();

  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(sendRequest({}, options)).rejects.toThrow('aborted');
});
