import { createHash, createVerify, type KeyObject } from 'node:crypto';
import type { URL } from 'node:url';

import type { HttpRequest } from '../../../../src/platform/network/sendRequest';
import { StatusError } from './apiErrors';

const REQUIRED_HEADERS = ['vOS', 'vAPI', 'vDate', 'vCanonicalUrl', 'Signature'];
const DIGEST_PREFIX = 'SHA-256=';
const SIGNATURE_PATTERN =
  /^keyId="([^"]+)",headers="([^"]+)",algorithm="sha256(?:withrsa)?",signature=Base64\((?:SHA256withRSA|sha256withrsa)\(([A-Za-z0-9+/]+={0,2})\)\)$/;

export interface RequestSignature {
  keyId: string;
  signedText: string;
  signature: string;
}

function createSignatureError(signedText: string): StatusError {
  const encodedText = Buffer.from(signedText).toString('base64');
  return new StatusError(100, { message: `Nieprawidłowy podpis żądania: ${encodedText}` });
}

function readHeader(request: HttpRequest, name: string): string {
  const value = request.headers[name.toLowerCase()];
  if (!value) throw new StatusError(102, { message: `Brakuje nagłówka ${name}` });
  return value;
}

function checkDate(dateHeader: string): void {
  const timestamp = Date.parse(dateHeader);
  if (new Date(timestamp).toUTCString() !== dateHeader) throw new StatusError(103);
}

function isCanonicalUrlValid(canonicalUrl: string, url: URL): boolean {
  const path = url.pathname.slice(url.pathname.indexOf('api/mobile/'));
  return [path, path + url.search].some(
    (candidate) => encodeURIComponent(candidate).toLowerCase() === canonicalUrl,
  );
}

/** Checks everything about the signature that needs no key. */
export function readSignature(request: HttpRequest, url: URL): RequestSignature {
  for (const name of REQUIRED_HEADERS) readHeader(request, name);
  if (!['Android', 'iOS'].includes(readHeader(request, 'vOS'))) throw new StatusError(103);
  checkDate(readHeader(request, 'vDate'));

  const [, keyId, headerList, signature] =
    SIGNATURE_PATTERN.exec(readHeader(request, 'Signature')) ?? [];
  if (!keyId || !headerList || !signature) throw new StatusError(103);

  const signedNames = headerList.split(' ');
  const signedText = signedNames
    .map((name) => readHeader(request, name).replace(DIGEST_PREFIX, ''))
    .join('');
  const digest = createHash('sha256')
    .update(request.body ?? '')
    .digest('base64');
  const isDigestValid = signedNames.includes('Digest')
    ? request.headers.digest === DIGEST_PREFIX + digest
    : !request.body;
  const isValid =
    isDigestValid &&
    signedNames.includes('vCanonicalUrl') &&
    signedNames.includes('vDate') &&
    isCanonicalUrlValid(readHeader(request, 'vCanonicalUrl'), url);
  if (!isValid) throw createSignatureError(signedText);

  return { keyId, signedText, signature };
}

export function verifySignature(
  { signedText, signature }: RequestSignature,
  publicKey: KeyObject,
): void {
  if (!createVerify('RSA-SHA256').update(signedText).verify(publicKey, signature, 'base64')) {
    throw createSignatureError(signedText);
  }
}
