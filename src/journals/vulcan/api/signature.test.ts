import { createHash, verify } from 'node:crypto';

import { createNodeCryptography } from '../../../../test/fakes/nodeCryptography';
import { createSignatureHeaders } from './signature';

const cryptography = createNodeCryptography();
const keyPairPromise = cryptography.generateRsaKeyPair();
const CANONICAL_URL = 'api%2fmobile%2fgrade%2fbypupil';
const HTTP_DATE = 'Mon, 02 Nov 2026 07:00:00 GMT';

async function signRequest(body, expectedText) {
  const { publicKeyPem, privateKeyPem } = await keyPairPromise;
  const headers = createSignatureHeaders(
    cryptography,
    { thumbprint: 'abc', privateKeyPem },
    { path: 'mobile/grade/byPupil', body, date: new Date(HTTP_DATE) },
  );
  const signature = Buffer.from(/RSA\((.+)\)\)$/.exec(headers.Signature)[1], 'base64');
  return { headers, isValid: verify('sha256', Buffer.from(expectedText), publicKeyPem, signature) };
}

it('signs the canonical URL and the date of a request without a body', async () => {
  const { headers, isValid } = await signRequest(undefined, CANONICAL_URL + HTTP_DATE);
  expect(isValid).toBe(true);
  expect(headers).toEqual({
    vCanonicalUrl: CANONICAL_URL,
    vDate: HTTP_DATE,
    Signature: expect.stringContaining(
      'keyId="abc",headers="vCanonicalUrl vDate",algorithm="sha256withrsa",signature=Base64(',
    ),
  });
});

it('signs the digest of the UTF-8 bytes of a body', async () => {
  const body = '{"Subject":"Zażółć"}';
  const digest = createHash('sha256').update(Buffer.from(body, 'utf8')).digest('base64');
  const { headers, isValid } = await signRequest(body, CANONICAL_URL + digest + HTTP_DATE);
  expect(isValid).toBe(true);
  expect(headers.Digest).toBe(`SHA-256=${digest}`);
  expect(headers.Signature).toContain('headers="vCanonicalUrl Digest vDate"');
});
