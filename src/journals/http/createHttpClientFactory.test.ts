import { range } from 'es-toolkit';
import { CookieJar } from 'tough-cookie';

import { ResponseTooLargeError } from '../../platform/network/sendRequest';
import { createHttpClientFactory } from './createHttpClientFactory';

const BASE_URL = 'https://a.example.com';
const isHostAllowed = (hostname) => hostname.endsWith('.example.com');
const followAll = () => true;
const createRedirect = (status, location, headers = {}) => ({
  status,
  headers: { location, ...headers },
});

/** Answers the requests with `responses`, in order, and then with an empty 200. */
function createClient(...responses) {
  const requests = [];
  const sendRequest = jest.fn(async (request) => {
    requests.push(request);
    return { status: 200, headers: {}, body: '', ...responses.shift() };
  });
  const createHttpClient = createHttpClientFactory(sendRequest);
  const client = createHttpClient({ cookieJar: new CookieJar(), isHostAllowed });
  return { client, createHttpClient, requests, sendRequest };
}

/** Holds each request until the test responds to it or its signal aborts. */
function createBlockedFactory() {
  const pendingRequests = [];
  const createHttpClient = createHttpClientFactory(
    ({ url }, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`Aborted ${url}`)));
        pendingRequests.push({
          url,
          respond: () => resolve({ status: 200, headers: {}, body: '' }),
        });
      }),
  );
  return { createHttpClient, pendingRequests };
}

describe('an exchange', () => {
  it('sends the body unchanged, with lowercase header names', async () => {
    const { client, requests } = createClient();
    const body = ' {"a": "żółć"} ';
    const headers = { 'Content-Type': 'application/json', vOS: 'Android' };
    await client.requestText({ url: BASE_URL, method: 'POST', headers, body });
    expect(requests[0]).toMatchObject({
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', vos: 'Android' },
    });
  });

  it('resolves an error status with the unparsed body, without a retry', async () => {
    const { client, requests } = createClient({ status: 500, body: '{"a":1}' });
    expect(await client.requestText({ url: BASE_URL })).toMatchObject({
      status: 500,
      body: '{"a":1}',
    });
    expect(requests).toHaveLength(1);
  });

  it('returns bytes and passes on the size limit and the progress listener', async () => {
    const { client, sendRequest } = createClient({ body: new Uint8Array([1, 2]) });
    const onProgress = jest.fn();
    const response = await client.requestBytes({ url: BASE_URL, maxResponseBytes: 9, onProgress });
    expect(response.body).toEqual(new Uint8Array([1, 2]));
    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ responseType: 'bytes' }),
      expect.objectContaining({ maxResponseBytes: 9, onProgress }),
    );
  });

  it('limits a response to 20 MB by default', async () => {
    const { client, sendRequest } = createClient();
    sendRequest.mockImplementation(async (_request, { maxResponseBytes }) => {
      throw new ResponseTooLargeError(maxResponseBytes);
    });
    await expect(client.requestText({ url: BASE_URL })).rejects.toMatchObject({
      kind: 'responseTooLarge',
      message: expect.stringContaining(String(20 * 1024 * 1024)),
    });
  });

  it('keeps the URL out of a connection error', async () => {
    const { client, sendRequest } = createClient();
    sendRequest.mockRejectedValue(new Error(`Failed to fetch ${BASE_URL}?token=secret`));
    const error = await client.requestText({ url: `${BASE_URL}?token=secret` }).catch((e) => e);
    expect(error.kind).toBe('unreachable');
    expect(error.stack + JSON.stringify(error)).not.toContain('token=');
  });

  it.each(['http://a.example.com', 'https://example.org', 'not a URL'])(
    'refuses %s without a request',
    async (url) => {
      const { client, requests } = createClient();
      await expect(client.requestText({ url })).rejects.toMatchObject({
        kind: 'malformedResponse',
      });
      expect(requests).toEqual([]);
    },
  );
});

describe('cookies', () => {
  const setCookie = 'a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT; Path=/, b=2; Path=/';

  it('sends the comma-joined cookies of a redirect with the next hop', async () => {
    const { client, requests } = createClient(
      createRedirect(302, '/b', { 'set-cookie': setCookie }),
    );
    const response = await client.requestText({ url: BASE_URL, shouldFollowRedirect: followAll });
    expect(requests[1].headers.cookie).toBe('a=1; b=2');
    expect(response.setCookieNames).toEqual(['a', 'b']);
  });

  it('keeps the cookies of two clients apart', async () => {
    const { client, createHttpClient, requests } = createClient({
      headers: { 'set-cookie': setCookie },
    });
    await client.requestText({ url: BASE_URL });
    await createHttpClient({ cookieJar: new CookieJar(), isHostAllowed }).requestText({
      url: BASE_URL,
    });
    expect(requests[1].headers.cookie).toBeUndefined();
  });

  it('ignores a cookie for another domain', async () => {
    const { client } = createClient({ headers: { 'set-cookie': 'a=1; Domain=example.org' } });
    expect((await client.requestText({ url: BASE_URL })).setCookieNames).toEqual([]);
  });
});

describe('redirects', () => {
  const post = { url: BASE_URL, method: 'POST', body: 'a=1', shouldFollowRedirect: followAll };

  it('returns a redirect with its absolute target by default', async () => {
    const { client } = createClient(createRedirect(302, '/b'));
    expect(await client.requestText({ url: BASE_URL })).toMatchObject({
      status: 302,
      redirectUrl: `${BASE_URL}/b`,
    });
  });

  it.each([301, 302, 303])('turns POST into GET after status %d', async (status) => {
    const { client, requests } = createClient(createRedirect(status, '/b'));
    const response = await client.requestText(post);
    expect(requests[1]).toMatchObject({ method: 'GET', body: undefined });
    expect(response.url).toBe(`${BASE_URL}/b`);
  });

  it('repeats POST after status 307', async () => {
    const { client, requests } = createClient(createRedirect(307, '/b'));
    await client.requestText(post);
    expect(requests[1]).toMatchObject({ method: 'POST', body: 'a=1' });
  });

  it('sends the authorization header to the first host only', async () => {
    const { client, requests } = createClient(
      createRedirect(302, '/b'),
      createRedirect(302, 'https://b.example.com'),
    );
    await client.requestText({ ...post, headers: { Authorization: 'Bearer x' } });
    expect(requests.map(({ headers }) => headers.authorization)).toEqual([
      'Bearer x',
      'Bearer x',
      undefined,
    ]);
  });

  it.each([
    [{ Referer: 'https://b.example.com' }, BASE_URL],
    [{}, undefined],
  ])('follows a request with headers %j with referer %s', async (headers, expectedReferer) => {
    const { client, requests } = createClient(createRedirect(302, '/b'));
    await client.requestText({ ...post, headers });
    expect(requests[1].headers.referer).toBe(expectedReferer);
  });

  it('refuses a redirect to a host that is not allowed', async () => {
    const { client, requests } = createClient(createRedirect(302, 'https://example.org'));
    await expect(client.requestText(post)).rejects.toMatchObject({ kind: 'malformedResponse' });
    expect(requests).toHaveLength(1);
  });

  it('stops a loop after 10 redirects', async () => {
    const { client, requests } = createClient(...range(20).map(() => createRedirect(302, '/')));
    await expect(client.requestText(post)).rejects.toMatchObject({ kind: 'malformedResponse' });
    expect(requests).toHaveLength(11);
  });
});

describe('the queue', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function fillQueue(createHttpClient) {
    for (const index of range(5)) {
      createHttpClient({ isHostAllowed }).requestText({
        url: `${BASE_URL}/${index}`,
        timeoutMs: 1e6,
      });
    }
    return createHttpClient({ isHostAllowed });
  }

  it('allows 5 concurrent requests per host across clients', async () => {
    const { createHttpClient, pendingRequests } = createBlockedFactory();
    const client = fillQueue(createHttpClient);
    client.requestText({ url: `${BASE_URL}/queued` });
    client.requestText({ url: 'https://b.example.com' });
    await jest.advanceTimersByTimeAsync(0);
    expect(pendingRequests.slice(5).map(({ url }) => url)).toEqual(['https://b.example.com']);
  });

  it('starts requests by priority, then in order', async () => {
    const { createHttpClient, pendingRequests } = createBlockedFactory();
    const client = fillQueue(createHttpClient);
    client.requestText({ url: `${BASE_URL}/second` });
    client.requestText({ url: `${BASE_URL}/third` });
    client.requestText({ url: `${BASE_URL}/first`, priority: 1 });
    await jest.advanceTimersByTimeAsync(0);
    pendingRequests.forEach(({ respond }) => respond());
    await jest.advanceTimersByTimeAsync(0);
    const paths = pendingRequests.slice(5).map(({ url }) => new URL(url).pathname);
    expect(paths).toEqual(['/first', '/second', '/third']);
  });

  it('calls createHeaders only when the request leaves the queue', async () => {
    const { createHttpClient, pendingRequests } = createBlockedFactory();
    const createHeaders = jest.fn(() => ({}));
    fillQueue(createHttpClient).requestText({ url: BASE_URL, createHeaders });
    await jest.advanceTimersByTimeAsync(0);
    expect(createHeaders).not.toHaveBeenCalled();
    pendingRequests[0].respond();
    await jest.advanceTimersByTimeAsync(0);
    expect(createHeaders).toHaveBeenCalledTimes(1);
  });

  it('times out 30 s after the request leaves the queue', async () => {
    const { createHttpClient, pendingRequests } = createBlockedFactory();
    const onError = jest.fn();
    fillQueue(createHttpClient).requestText({ url: BASE_URL }).catch(onError);
    await jest.advanceTimersByTimeAsync(60_000);
    pendingRequests[0].respond();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable' }));
  });
});
