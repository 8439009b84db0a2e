import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8 } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromUint8Array, toUint8Array } from 'js-base64';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const KEY_CONTEXT = 'kajet relay v1';

export type GetRandomBytes = (byteCount: number) => Uint8Array;

/** X25519 keys, in base64. */
export interface RelayKeyPair {
  publicKey: string;
  secretKey: string;
}

/** `x25519.getPublicKey` first builds a table, which costs an interpreter as much as 15 keys. */
function derivePublicKey(secretKey: Uint8Array): Uint8Array {
  return x25519.scalarMult(secretKey, x25519.GuBytes);
}

export function createRelayKeyPair(getRandomBytes: GetRandomBytes): RelayKeyPair {
  const secretKey = getRandomBytes(KEY_BYTE_COUNT);
  return {
    publicKey: fromUint8Array(derivePublicKey(secretKey)),
    secretKey: fromUint8Array(secretKey),
  };
}

/** Each message has its own ephemeral key, and so its own cipher key: a zero nonce is safe. */
function createCipher(
  sharedSecret: Uint8Array,
  ephemeralKey: Uint8Array,
  recipientKey: Uint8Array,
) {
  const salt = concatBytes(ephemeralKey, recipientKey);
  const key = hkdf(sha256, sharedSecret, salt, utf8ToBytes(KEY_CONTEXT), KEY_BYTE_COUNT);
  return chacha20poly1305(key, new Uint8Array(NONCE_BYTE_COUNT));
}

/** Returns base64 of the ephemeral public key followed by the ChaCha20-Poly1305 ciphertext. */
export function encryptText(
  text: string,
  publicKey: string,
  getRandomBytes: GetRandomBytes,
): string {
  const recipientKey = toUint8Array(publicKey);
  const ephemeralSecret = getRandomBytes(KEY_BYTE_COUNT);
  const ephemeralKey = derivePublicKey(ephemeralSecret);
  const sharedSecret = x25519.getSharedSecret(ephemeralSecret, recipientKey);
  const cipher = createCipher(sharedSecret, ephemeralKey, recipientKey);
  return fromUint8Array(concatBytes(ephemeralKey, cipher.encrypt(utf8ToBytes(text))));
}

/** Throws when `ciphertext` was altered or was encrypted to another key. */
export function decryptText(ciphertext: string, { publicKey, secretKey }: RelayKeyPair): string {
  const bytes = toUint8Array(ciphertext);
  const ephemeralKey = bytes.subarray(0, KEY_BYTE_COUNT);
  const sharedSecret = x25519.getSharedSecret(toUint8Array(secretKey), ephemeralKey);
  const cipher = createCipher(sharedSecret, ephemeralKey, toUint8Array(publicKey));
  return bytesToUtf8(cipher.decrypt(bytes.subarray(KEY_BYTE_COUNT)));
}
