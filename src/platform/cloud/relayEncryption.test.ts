import fc from 'fast-check';
import { fromUint8Array, toUint8Array } from 'js-base64';
import {
  createDecipheriv,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import { createRelayKeyPair, decryptText, encryptText } from './relayEncryption';

const getRandomBytes = (byteCount) => new Uint8Array(randomBytes(byteCount));
const keyPair = createRelayKeyPair(getRandomBytes);
const encryptForBrowser = (text) => encryptText(text, keyPair.publicKey, getRandomBytes);

afterEach(() => jest.restoreAllMocks());

it('decrypts any text that it encrypted', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(decryptText(encryptForBrowser(text), keyPair)).toBe(text);
    }),
    { numRuns: 25 },
  );
});

it('encrypts equal texts differently', () => {
  expect(encryptForBrowser('Ocena: 5')).not.toBe(encryptForBrowser('Ocena: 5'));
});

it("refuses another browser's key", () => {
  expect(() =>
    decryptText(encryptForBrowser('Ocena: 5'), createRelayKeyPair(getRandomBytes)),
  ).toThrow();
});

it('refuses an altered ciphertext', () => {
  const bytes = toUint8Array(encryptForBrowser('Ocena: 5'));
  bytes[32] ^= 1;

  expect(() => decryptText(fromUint8Array(bytes), keyPair)).toThrow();
});

it('encrypts without Web Crypto, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'crypto', undefined);

  expect(decryptText(encryptForBrowser('Ocena: 5'), keyPair)).toBe('Ocena: 5');
});

it('agrees with OpenSSL on X25519, HKDF and ChaCha20-Poly1305', () => {
  const bytes = Buffer.from(encryptForBrowser('Ocena: 5'), 'base64');
  const ephemeralKey = bytes.subarray(0, 32);
  const recipientKey = Buffer.from(keyPair.publicKey, 'base64');
  const toJwk = (publicKey) => ({ kty: 'OKP', crv: 'X25519', x: publicKey.toString('base64url') });
  const secretJwk = {
    ...toJwk(recipientKey),
    d: Buffer.from(keyPair.secretKey, 'base64').toString('base64url'),
  };

  const sharedSecret = diffieHellman({
    privateKey: createPrivateKey({ format: 'jwk', key: secretJwk }),
    publicKey: createPublicKey({ format: 'jwk', key: toJwk(ephemeralKey) }),
  });
  const salt = Buffer.concat([ephemeralKey, recipientKey]);
  const key = Buffer.from(hkdfSync('sha256', sharedSecret, salt, 'kajet relay v1', 32));
  const decipher = createDecipheriv('chacha20-poly1305', key, Buffer.alloc(12), {
    authTagLength: 16,
  });
  decipher.setAuthTag(bytes.subarray(-16));

  expect(`${decipher.update(bytes.subarray(32, -16))}${decipher.final()}`).toBe('Ocena: 5');
});
