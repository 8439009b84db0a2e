import forge from 'node-forge';

import type { Cryptography } from '../../src/platform/crypto/cryptography';

function createDigest(algorithm: 'md5' | 'sha256', text: string) {
  return forge.md[algorithm].create().update(text, 'utf8');
}

/** Web Crypto has no synchronous signature and no MD5. node-forge delegates key generation to it. */
export const browserCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  generateRsaKeyPair: () =>
    new Promise((resolve, reject) => {
      const { pki } = forge;
      pki.rsa.generateKeyPair({ bits: 2048 }, (error, keyPair) => {
        if (error) return reject(error);
        const privateKeyInfo = pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(keyPair.privateKey));
        resolve({
          publicKeyPem: pki.publicKeyToPem(keyPair.publicKey),
          privateKeyPem: pki.privateKeyInfoToPem(privateKeyInfo),
        });
      });
    }),
  signText: (text, privateKeyPem) =>
    forge.util.encode64(
      forge.pki.privateKeyFromPem(privateKeyPem).sign(createDigest('sha256', text)),
    ),
  hashText(algorithm, text, encoding) {
    const digest = createDigest(algorithm, text).digest();
    return encoding === 'hex' ? digest.toHex() : forge.util.encode64(digest.getBytes());
  },
};
