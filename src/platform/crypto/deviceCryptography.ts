import {
  createHash,
  createSign,
  generateKeyPair,
  randomBytes,
  randomUUID,
} from 'react-native-quick-crypto';

import type { Cryptography, RsaKeyPair } from './cryptography';

function generateRsaKeyPair(): Promise<RsaKeyPair> {
  return new Promise((resolve, reject) => {
    generateKeyPair(
      'rsa',
      {
        modulusLength: 2048,
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
      },
      (error, publicKeyPem, privateKeyPem) => {
        if (typeof publicKeyPem === 'string' && typeof privateKeyPem === 'string') {
          resolve({ publicKeyPem, privateKeyPem });
        } else {
          reject(error ?? new Error('generateKeyPair returned keys that are not PEM strings'));
        }
      },
    );
  });
}

export const deviceCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  generateRsaKeyPair,
  signText: (text, privateKeyPem) =>
    createSign('sha256').update(text).sign(privateKeyPem).toString('base64'),
  hashText: (algorithm, text, encoding) => createHash(algorithm).update(text).digest(encoding),
};
