import type { Cryptography } from '../../../platform/crypto/cryptography';
import type { HttpRequest } from '../../../platform/network/sendRequest';
import type { HttpClientFactory } from '../../http/httpClient';
import type { JournalError } from '../../journalError';
import { CLIENT_IDENTITY, type LoginMethodId } from './clientIdentity';
import { isApiHost } from './hosts';
import { createStatusError, parseApiResponse, STATUS_CODES, type ApiResponse } from './response';
import { createSignatureHeaders, type DeviceKey } from './signature';

export const PRIORITIES = { firstScreen: 1, userAction: 2 } as const;

export interface ApiDependencies {
  createHttpClient: HttpClientFactory;
  cryptography: Cryptography;
}

export interface ApiRequest {
  /** A tenant URL or a unit URL. */
  baseUrl: string;
  /** Starts with `mobile/`. */
  path: string;
  method?: HttpRequest['method'];
  /** A parameter whose value is undefined is not sent. */
  query?: Record<string, string | number | undefined>;
  /** The `Envelope` of a POST request. */
  payload?: unknown;
  pupilId?: number;
  priority?: number;
}

export interface ApiClient {
  /** Resolves for every `Status.Code`. */
  fetchResponse(request: ApiRequest): Promise<ApiResponse>;
  /** Returns the `Envelope`, and rejects unless `Status.Code` is 0. */
  fetchPayload(request: ApiRequest): Promise<unknown>;
  /** Throws `invalidLogin` once the server has refused the device key. */
  assertKeyAccepted(): void;
}

function createUrl({ baseUrl, path, query = {} }: ApiRequest): string {
  const queryText = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${baseUrl}/${path}${queryText && `?${queryText}`}`;
}

/** A client of Hebe, the JSON API of both VULCAN products. It signs every request. */
export function createApiClient(
  { createHttpClient, cryptography }: ApiDependencies,
  loginMethodId: LoginMethodId,
  deviceKey: DeviceKey,
): ApiClient {
  const httpClient = createHttpClient({ isHostAllowed: isApiHost });
  const app = CLIENT_IDENTITY.apps[loginMethodId];
  let keyError: JournalError | null = null;

  function assertKeyAccepted() {
    if (keyError) throw keyError;
  }

  function createBody(payload: unknown, date: Date): string {
    return JSON.stringify({
      AppName: app.name,
      AppVersion: app.version,
      API: 1,
      NotificationToken: '',
      RequestId: cryptography.createUuid(),
      Timestamp: Math.floor(date.getTime() / 1000),
      TimestampFormatted: date.toISOString().slice(0, 19).replace('T', ' '),
      Envelope: payload,
    });
  }

  async function fetchResponse(request: ApiRequest): Promise<ApiResponse> {
    assertKeyAccepted();
    const { path, method, payload, pupilId, priority } = request;
    const date = new Date();
    const body = method === 'POST' ? createBody(payload, date) : undefined;
    const headers = {
      'Content-Type': 'application/json',
      'User-Agent': CLIENT_IDENTITY.userAgent,
      vAPI: '1',
      vOS: CLIENT_IDENTITY.operatingSystem,
      vDeviceModel: CLIENT_IDENTITY.deviceModel,
      vVersionCode: app.versionCode,
      ...(pupilId === undefined ? {} : { vHint: String(pupilId) }),
    };
    // An RSA signature takes milliseconds, so signing a whole sync at once would delay its start.
    const createHeaders = () =>
      createSignatureHeaders(cryptography, deviceKey, { path, body, date });
    const url = createUrl(request);
    return parseApiResponse(
      await httpClient.requestText({ url, method, headers, createHeaders, body, priority }),
    );
  }

  async function fetchPayload(request: ApiRequest): Promise<unknown> {
    const { Status, Envelope } = await fetchResponse(request);
    if (Status.Code === STATUS_CODES.success) return Envelope;

    const error = createStatusError(Status, request.method === 'POST');
    if (error.kind === 'invalidLogin') keyError = error;
    throw error;
  }

  return { fetchResponse, fetchPayload, assertKeyAccepted };
}
