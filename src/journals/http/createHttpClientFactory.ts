import axios from 'axios';
import { mapKeys, memoize } from 'es-toolkit';
import PQueue from 'p-queue';

import type { SendRequest } from '../../platform/network/sendRequest';
import { JournalError } from '../journalError';
import { createAxiosAdapter } from './axiosAdapter';
import { getCookieHeaders, storeCookies } from './cookies';
import type {
  ClientRequest,
  ClientResponse,
  HttpClient,
  HttpClientFactory,
  HttpClientOptions,
} from './httpClient';
import { createRedirectRequest, getRedirectUrl, parseUrl } from './redirects';

const MAX_CONCURRENT_REQUESTS_PER_HOST = 5;
const MAX_REDIRECT_COUNT = 10;
const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

type ResponseType = 'text' | 'arraybuffer';

function createHttpClient(
  sendRequest: SendRequest,
  getHostQueue: (hostname: string) => PQueue,
  { cookieJar, isHostAllowed }: HttpClientOptions,
): HttpClient {
  const axiosInstance = axios.create({
    adapter: createAxiosAdapter(sendRequest),
    // A signed body must be sent byte for byte, and the adapters parse responses themselves.
    transformRequest: [],
    transformResponse: [],
  });

  async function sendExchange<Body>(request: ClientRequest, responseType: ResponseType) {
    const response = await axiosInstance.request<Body>({
      url: request.url,
      method: request.method,
      headers: {
        ...request.headers,
        ...request.createHeaders?.(),
        ...getCookieHeaders(cookieJar, request.url),
      },
      data: request.body,
      responseType,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxContentLength: request.maxResponseBytes ?? DEFAULT_MAX_RESPONSE_BYTES,
      onProgress: request.onProgress,
    });
    const headers = { ...response.headers } as Record<string, string>;
    const setCookieNames = storeCookies(cookieJar, request.url, headers['set-cookie']);
    return { status: response.status, headers, body: response.data, setCookieNames };
  }

  function enqueueExchange<Body>(request: ClientRequest, responseType: ResponseType) {
    const { protocol, hostname } = parseUrl(request.url);
    if (protocol !== 'https:' || !isHostAllowed(hostname)) {
      throw new JournalError('malformedResponse', `${protocol}//${hostname} is not allowed`);
    }
    return getHostQueue(hostname).add(() => sendExchange<Body>(request, responseType), {
      priority: request.priority ?? 0,
      throwOnTimeout: true,
    });
  }

  async function sendWithRedirects<Body>(
    firstRequest: ClientRequest,
    responseType: ResponseType,
  ): Promise<ClientResponse<Body>> {
    let request: ClientRequest = {
      ...firstRequest,
      headers: mapKeys(firstRequest.headers ?? {}, (_value, name) => name.toLowerCase()),
    };
    const setCookieNames: string[] = [];

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await enqueueExchange<Body>(request, responseType);
      setCookieNames.push(...response.setCookieNames);
      const targetUrl = getRedirectUrl(request.url, response.status, response.headers.location);
      if (!targetUrl || !request.shouldFollowRedirect?.(targetUrl)) {
        const redirectUrl = targetUrl?.href ?? null;
        return { ...response, url: request.url, redirectUrl, setCookieNames };
      }
      request = createRedirectRequest(request, response.status, targetUrl);
    }
    throw new JournalError('malformedResponse', `More than ${MAX_REDIRECT_COUNT} redirects`);
  }

  return {
    requestText: (request) => sendWithRedirects<string>(request, 'text'),
    requestBytes: (request) => sendWithRedirects<Uint8Array>(request, 'arraybuffer'),
  };
}

export function createHttpClientFactory(sendRequest: SendRequest): HttpClientFactory {
  const getHostQueue = memoize(
    (_hostname: string) => new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS_PER_HOST }),
  );
  return (options) => createHttpClient(sendRequest, getHostQueue, options);
}
