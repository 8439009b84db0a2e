export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST' | 'DELETE';
  /** Names are lowercase. */
  headers: Record<string, string>;
  body?: string;
  responseType: 'text' | 'bytes';
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. Several `set-cookie` values are joined with commas. */
  headers: Record<string, string>;
  /** A string when the request's `responseType` is `text`. */
  body: string | Uint8Array;
}

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number | null;
}

export interface SendOptions {
  signal: AbortSignal;
  maxResponseBytes: number;
  onProgress?: (progress: DownloadProgress) => void;
}

/**
 * Performs one HTTP exchange, with no redirects and no cookies of its own. It rejects with
 * `ResponseTooLargeError` past `maxResponseBytes`, and with any error when the connection fails.
 */
export type SendRequest = (request: HttpRequest, options: SendOptions) => Promise<HttpResponse>;

export class ResponseTooLargeError extends Error {
  override readonly name = 'ResponseTooLargeError';

  constructor(maxResponseBytes: number) {
    super(`The response exceeds maxResponseBytes (${maxResponseBytes})`);
  }
}
