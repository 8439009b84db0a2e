import { Base64 } from 'js-base64';

import type { RichText } from '../../../domain/model';
import { escapeHtml, parseRichText } from '../../../domain/richText';

const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;
const CDATA_START = '<![CDATA[';
const REPLACEMENT_CHARACTER = '\uFFFD';
/** A single plain word, such as `Test`, can look like base64. */
const MAX_WORD_LENGTH = 24;

/** Text that is not base64 of UTF-8 stays unchanged, since some previews arrive as plain text. */
function decodeBase64(content: string): string {
  const encoded = content.replace(/[\r\n]/g, '');
  if (encoded.length % 4 !== 0 || !BASE64_PATTERN.test(encoded)) return content;

  // A preview is cut at a byte count, possibly inside a character.
  const text = Base64.decode(encoded).replace(/\uFFFD$/, '');
  const isPlainWord = text.includes(REPLACEMENT_CHARACTER) && encoded.length <= MAX_WORD_LENGTH;
  return isPlainWord ? content : text;
}

/** Takes the text out of `<Message><Content>`. A preview can end inside any of the markers. */
function unwrapContent(text: string): string {
  if (!/^\s*(<\?xml[^>]*>\s*)?<Message>/.test(text)) return text;
  const content = /<Content>([\s\S]*)/.exec(text)?.[1] ?? '';
  const firstMarker = content.trimStart().slice(0, CDATA_START.length);
  if (!CDATA_START.startsWith(firstMarker)) return content.replace(/<\/Content>[\s\S]*/, '');

  const sectionPattern = /\s*<!\[CDATA\[([\s\S]*?)(?:\]\]>|\]{0,2}$)/y;
  let unwrapped = '';
  for (let match; (match = sectionPattern.exec(content));) unwrapped += match[1];
  return unwrapped;
}

/** Returns the HTML or plain text of a message body or preview. */
export function decodeMessageText(content: string): string {
  return unwrapContent(decodeBase64(content));
}

export function parseMessageText(content: string): RichText {
  return parseRichText(decodeMessageText(content));
}

/** The server stores the content as HTML in which `\n` is a line break. */
export function encodeMessageText(text: string): string {
  return Base64.encode(escapeHtml(text));
}
