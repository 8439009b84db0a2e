import { createHash, createSign, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';

import type { HttpRequest } from '../../../src/platform/network/sendRequest';
import type { FakeJournalOptions, TestLogin } from '../fakeJournal';
import { createFakeVulcan } from './fakeVulcan';

export const getTestKeyPair = once(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));

function createBody(envelope: unknown, now: number): string {
  return JSON.stringify({
    AppName: 'DzienniczekPlus 3.0',
    AppVersion: '26.06.02 (G)',
    API: 1,
    NotificationToken: '',
    RequestId: randomUUID(),
    Timestamp: now,
    TimestampFormatted: '2026-11-17 10:00:00',
    Envelope: envelope,
  });
}

/** A minimal signing client around a new fake server, for the tests of the fake itself. */
export function createTestClient(options: Partial<FakeJournalOptions> = {}) {
  const clock = { now: Date.parse('2026-11-17T09:00:00Z') };
  const server = createFakeVulcan({ getNow: () => clock.now, seed: 1, scale: 1, ...options });
  const { privateKey, publicKey } = getTestKeyPair();

  /** `path` starts with the tenant. An `envelope` makes the request a POST. */
  function signRequest(path: string, envelope?: unknown): HttpRequest {
    const body = envelope === undefined ? undefined : createBody(envelope, clock.now);
    const digest = body ? createHash('sha256').update(body).digest('base64') : '';
    const canonicalUrl = encodeURIComponent(
      /api\/mobile\/[^?]+/.exec(path)?.[0] ?? '',
    ).toLowerCase();
    const date = new Date(clock.now).toUTCString();
    const signature = createSign('RSA-SHA256')
      .update(canonicalUrl + digest + date)
      .sign(privateKey, 'base64');
    const signedNames = body ? 'vCanonicalUrl Digest vDate' : 'vCanonicalUrl vDate';
    const headers = {
      vos: 'Android',
      vapi: '1',
      vdate: date,
      vcanonicalurl: canonicalUrl,
      signature: `keyId="test-key",headers="${signedNames}",algorithm="sha256withrsa",signature=Base64(SHA256withRSA(${signature}))`,
      ...(body && { digest: `SHA-256=${digest}`, 'content-type': 'application/json' }),
    };
    const url = `https://lekcjaplus.vulcan.net.pl/${path}`;
    return { url, method: body ? 'POST' : 'GET', headers, body, responseType: 'text' };
  }

  function sendRequest(request: HttpRequest) {
    const response = server.handleRequest(request);
    return { httpStatus: response.status, ...JSON.parse(String(response.body)) };
  }

  const callApi = (path: string, envelope?: unknown) => sendRequest(signRequest(path, envelope));

  function registerDevice(tenant: string, method: 'jwt' | 'token', credentials: object) {
    return callApi(`${tenant}/api/mobile/register/${method}`, {
      OS: 'Android',
      DeviceModel: 'Test phone',
      Certificate: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
      CertificateType: 'RSA_PEM',
      CertificateThumbprint: 'test-key',
      SelfIdentifier: randomUUID(),
      ...credentials,
    });
  }

  /** Registers the key in `tenant` and returns its pupil records. */
  function signIn(login: TestLogin, tenant = 'warszawa') {
    const { Tokens } = JSON.parse(server.createPageMessage(login));
    registerDevice(tenant, 'jwt', { Tokens });
    return callApi(`${tenant}/api/mobile/register/hebe?mode=2`).Envelope;
  }

  return { server, clock, signRequest, sendRequest, callApi, registerDevice, signIn };
}
