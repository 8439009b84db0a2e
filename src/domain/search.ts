import { deburr } from 'es-toolkit';

interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/** `start` is inclusive and `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

const NON_ASCII_CHARACTER_PATTERN = /[^\u0000-\u007F]/g;
const foldedCharacters = new Map<string, string>();

/** Memoized, because `deburr` is too slow for whole message bodies and few characters occur. */
function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacters.get(character);
  if (foldedCharacter === undefined) {
    foldedCharacter = deburr(character).toLowerCase();
    foldedCharacters.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Removes letter case and diacritics, including the stroke of `ł`. Whitespace is unchanged. */
export function normalizeSearchText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER_PATTERN, foldCharacter).toLowerCase();
}

export function parseSearchQuery(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when every term occurs. `normalizedText` is a result of `normalizeSearchText`. */
export function matchesSearchTerms(normalizedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns ordered, disjoint ranges of the original `text`. */
export function findHighlightRanges(text: string, terms: readonly string[]): TextRange[] {
  if (terms.length === 0) return [];

  // Normalization changes lengths: `ß` becomes `ss` and a combining mark is removed.
  const sourceIndexes = text.split('').flatMap((character, index) =>
    foldCharacter(character)
      .split('')
      .map(() => index),
  );
  const normalizedText = normalizeSearchText(text);

  const matches: TextRange[] = [];
  for (const term of terms.filter(Boolean)) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      const start = sourceIndexes[index] ?? 0;
      const end = sourceIndexes[index + term.length] ?? text.length;
      matches.push({ start, end: Math.max(end, start + 1) });
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  const ranges: TextRange[] = [];
  for (const match of matches.sort((left, right) => left.start - right.start)) {
    const lastRange = ranges.at(-1);
    if (lastRange && match.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, match.end);
    } else {
      ranges.push(match);
    }
  }
  return ranges;
}

/** The segments concatenate to `text`. */
export function splitByHighlights(text: string, terms: readonly string[]): HighlightSegment[] {
  const boundaries = findHighlightRanges(text, terms).flatMap(({ start, end }) => [start, end]);
  return [0, ...boundaries]
    .map((start, index) => ({
      text: text.slice(start, boundaries[index]),
      isMatch: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== '');
}
