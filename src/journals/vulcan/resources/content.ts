import type { RichText } from '../../../domain/model';
import { escapeHtml, parseRichText } from '../../../domain/richText';

const HTML_TAG_PATTERN = /<\/?[a-z][a-z\d]*(\s[^<>]*)?\/?>/i;
const LINE_BREAK_PATTERN = /\r?\n/g;

/** The `Content` of a message or an announcement is HTML, or plain text with line breaks. */
export function parseContent(content: string): RichText {
  if (HTML_TAG_PATTERN.test(content)) return parseRichText(content);
  return parseRichText(content.replace(/</g, '&lt;').replace(LINE_BREAK_PATTERN, '<br>'));
}

export function formatContent(text: string): string {
  return `<p>${escapeHtml(text).replace(LINE_BREAK_PATTERN, '<br>')}</p>`;
}
