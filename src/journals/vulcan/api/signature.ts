import type { Cryptography } from '../../../platform/crypto/cryptography';

export interface DeviceKey {
  thumbprint: string;
  privateKeyPem: string;
}

interface UnsignedRequest {
  /** Starts with `mobile/`, and has no query. */
  path: string;
  body: string | undefined;
  date: Date;
}

export function createThumbprint(cryptography: Cryptography, publicKeyPem: string): string {
  return cryptography.hashText('md5', publicKeyPem, 'hex');
}

export function createSignatureHeaders(
  cryptography: Cryptography,
  { thumbprint, privateKeyPem }: DeviceKey,
  { path, body, date }: UnsignedRequest,
): Record<string, string> {
  const vCanonicalUrl = encodeURIComponent(`api/${path}`).toLowerCase();
  const vDate = date.toUTCString();
  const digest = body === undefined ? '' : cryptography.hashText('sha256', body, 'base64');
  const signature = cryptography.signText(vCanonicalUrl + digest + vDate, privateKeyPem);
  return {
    vCanonicalUrl,
    vDate,
    ...(digest ? { Digest: `SHA-256=${digest}` } : {}),
    Signature: [
      `keyId="${thumbprint}"`,
      `headers="${digest ? 'vCanonicalUrl Digest vDate' : 'vCanonicalUrl vDate'}"`,
      'algorithm="sha256withrsa"',
      `signature=Base64(SHA256withRSA(${signature}))`,
    ].join(','),
  };
}
