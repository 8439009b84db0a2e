import { compact } from 'es-toolkit';

export const ELLIPSIS = '…';

const POLISH_COLLATOR = new Intl.Collator('pl');

export function comparePolishText(left: string, right: string): number {
  return POLISH_COLLATOR.compare(left, right);
}

/** Code-unit order, which is chronological for date and time strings and needs no collator. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

type OptionalText = string | false | null | undefined;

/** Omits absent and empty `parts`, so that no `separator` is left at an end or doubled. */
export function joinParts(parts: readonly OptionalText[], separator = ' · '): string {
  return compact(parts).join(separator);
}

/** Omits absent and empty `lines`, and returns null when none remains. */
export function joinLines(lines: readonly OptionalText[]): string | null {
  return joinParts(lines, '\n') || null;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function sliceText(text: string, maxLength: number): string {
  return text.slice(0, Math.max(0, maxLength)).replace(/[\uD800-\uDBFF]$/, '');
}

/** The result, with its ellipsis, has at most `maxLength` UTF-16 code units. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : sliceText(text, maxLength - 1).trimEnd() + ELLIPSIS;
}
