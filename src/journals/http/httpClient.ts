import type { CookieJar } from 'tough-cookie';

import type { DownloadProgress, HttpRequest } from '../../platform/network/sendRequest';

export interface ClientRequest {
  url: string;
  /** Defaults to GET. */
  method?: HttpRequest['method'];
  headers?: Record<string, string>;
  /** Further headers that are costly to compute. Called when the request leaves the host's queue. */
  createHeaders?: () => Record<string, string>;
  /** Sent exactly as given. */
  body?: string;
  /** A higher value leaves the host's queue earlier. Defaults to 0. */
  priority?: number;
  /** Called before each redirect; false returns the 3xx response. By default none is followed. */
  shouldFollowRedirect?: (targetUrl: URL) => boolean;
  timeoutMs?: number;
  maxResponseBytes?: number;
  onProgress?: (progress: DownloadProgress) => void;
}

export interface ClientResponse<Body> {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Body;
  /** The URL that produced this response, after the followed redirects. */
  url: string;
  /** The absolute target of a redirect that was not followed. */
  redirectUrl: string | null;
  /** The names of the cookies that this response, or a redirect before it, set. */
  setCookieNames: string[];
}

/**
 * Resolves for every HTTP status. Rejects with a `JournalError` whose kind is `unreachable` or
 * `responseTooLarge`, or `malformedResponse` for a redirect loop or a URL that is not allowed.
 */
export interface HttpClient {
  requestText(request: ClientRequest): Promise<ClientResponse<string>>;
  requestBytes(request: ClientRequest): Promise<ClientResponse<Uint8Array>>;
}

export interface HttpClientOptions {
  /** Read and updated at every hop. Without a jar the client sends no cookies. */
  cookieJar?: CookieJar;
  /** The client sends only https requests, and only to hosts that this function accepts. */
  isHostAllowed: (hostname: string) => boolean;
}

/** Clients from one factory share the limit on concurrent requests per host. */
export type HttpClientFactory = (options: HttpClientOptions) => HttpClient;
