import { joinParts } from '../domain/text';

/** Office and administrator accounts lack one or both parts of a name. */
export function joinNames(...names: (string | null | undefined)[]): string | null {
  return joinParts(names, ' ').trim() || null;
}
