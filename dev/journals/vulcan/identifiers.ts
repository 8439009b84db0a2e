import { createHash } from 'node:crypto';

function hashParts(parts: (string | number)[]): string {
  return createHash('md5').update(parts.join('/')).digest('hex');
}

/** Returns the same UUID for the same `parts`. */
export function deriveUuid(...parts: (string | number)[]): string {
  return hashParts(parts).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');
}

/** Returns the same positive 28-bit integer for the same `parts`. */
export function deriveId(...parts: (string | number)[]): number {
  return parseInt(hashParts(parts).slice(0, 7), 16) + 1;
}
