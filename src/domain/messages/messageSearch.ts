import type { Message, MessageBody } from '../model';
import { toPlainText } from '../richText';
import { findHighlightRanges, matchesSearchTerms, normalizeSearchText } from '../search';
import { collapseWhitespace, ELLIPSIS, sliceText } from '../text';

/** A row of the narrowest screen displays about this many characters of a preview. */
const VISIBLE_PREVIEW_LENGTH = 30;
const SNIPPET_CONTEXT_LENGTH = 12;
const MAX_SNIPPET_LENGTH = 120;

export interface SearchEntry {
  message: Message;
  body: MessageBody | undefined;
  /** The stored body on one line, or else the preview. */
  text: string;
  normalizedText: string;
  /** The normalized sender, recipients, subject and text. */
  searchText: string;
}

/** A sync keeps the identity of unchanged records, so only changed ones are normalized again. */
const entriesByMessage = new WeakMap<Message, SearchEntry>();

export function getSearchEntry(message: Message, body: MessageBody | undefined): SearchEntry {
  const cachedEntry = entriesByMessage.get(message);
  if (cachedEntry && cachedEntry.body === body) return cachedEntry;

  const text = body ? collapseWhitespace(toPlainText(body.content)) : message.preview;
  const normalizedText = normalizeSearchText(text);
  const headers = [message.senderName, ...(body ?? message).recipientNames, message.subject];
  const searchText = `${normalizeSearchText(headers.join('\n'))}\n${normalizedText}`;
  const entry = { message, body, text, normalizedText, searchText };
  entriesByMessage.set(message, entry);
  return entry;
}

export function searchMessages(entries: readonly SearchEntry[], terms: readonly string[]) {
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}

function findFirstMatchIndex({ text, normalizedText }: SearchEntry, terms: readonly string[]) {
  // Mapping indexes is slow, and needed only when normalization has changed the length.
  if (normalizedText.length !== text.length) return findHighlightRanges(text, terms)[0]?.start ?? 0;
  const indexes = terms.map((term) => normalizedText.indexOf(term)).filter((index) => index >= 0);
  return indexes.length > 0 ? Math.min(...indexes) : 0;
}

/** The start of the text, or the part around the first match when a row would not display it. */
export function createSnippet(entry: SearchEntry, terms: readonly string[]): string {
  const { text } = entry;
  const matchIndex = findFirstMatchIndex(entry, terms);
  if (matchIndex < VISIBLE_PREVIEW_LENGTH - SNIPPET_CONTEXT_LENGTH) {
    return sliceText(text, MAX_SNIPPET_LENGTH);
  }
  const spaceIndex = text.indexOf(' ', matchIndex - SNIPPET_CONTEXT_LENGTH);
  const startIndex = spaceIndex >= 0 && spaceIndex < matchIndex ? spaceIndex + 1 : matchIndex;
  return ELLIPSIS + sliceText(text.slice(startIndex), MAX_SNIPPET_LENGTH);
}
