export interface RsaKeyPair {
  /** SubjectPublicKeyInfo. */
  publicKeyPem: string;
  /** PKCS #8. */
  privateKeyPem: string;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Generates a 2048-bit key pair off the JavaScript thread. */
  generateRsaKeyPair(): Promise<RsaKeyPair>;
  /** Returns the base64 RSASSA-PKCS1-v1_5 SHA-256 signature of the UTF-8 `text`. */
  signText(text: string, privateKeyPem: string): string;
  hashText(algorithm: 'md5' | 'sha256', text: string, encoding: 'hex' | 'base64'): string;
}
