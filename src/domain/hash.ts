import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the lowercase hex SHA-256 of `parts`, encoded as a JSON array of strings. */
export function hashParts(...parts: (string | number)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts.map(String)))));
}
