import { createHash, generateKeyPair, randomBytes, randomUUID, sign } from 'node:crypto';
import { promisify } from 'node:util';

import type { Cryptography } from '../../src/platform/crypto/cryptography';

export function createNodeCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    async generateRsaKeyPair() {
      const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
        modulusLength: 2048,
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      });
      return { publicKeyPem: publicKey, privateKeyPem: privateKey };
    },
    signText: (text, privateKeyPem) =>
      sign('sha256', Buffer.from(text), privateKeyPem).toString('base64'),
    hashText: (algorithm, text, encoding) => createHash(algorithm).update(text).digest(encoding),
  };
}
