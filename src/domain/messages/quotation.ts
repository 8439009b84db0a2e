import type { RichText, TextSpan } from '../model';
import { toPlainText } from '../richText';
import { truncateText } from '../text';
import { MAX_SUBJECT_LENGTH } from './draft';

const REPLY_PREFIX_PATTERN = /^(re|odp):/i;
const FORWARD_PREFIX_PATTERN = /^(fwd?|pd):/i;

function addPrefix(subject: string, prefix: string, prefixPattern: RegExp): string {
  const prefixedSubject = prefixPattern.test(subject) ? subject : `${prefix} ${subject}`;
  return truncateText(prefixedSubject.trim(), MAX_SUBJECT_LENGTH);
}

export function createReplySubject(subject: string): string {
  return addPrefix(subject, 'Re:', REPLY_PREFIX_PATTERN);
}

export function createForwardSubject(subject: string): string {
  return addPrefix(subject, 'Fwd:', FORWARD_PREFIX_PATTERN);
}

function appendLinkUrl({ text, linkUrl }: TextSpan): TextSpan {
  return { text: linkUrl && !linkUrl.includes(text.trim()) ? `${text} (${linkUrl})` : text };
}

/** Plain text that keeps the address of every link. */
export function toOutgoingText(content: RichText): string {
  return toPlainText(content.map((block) => ({ ...block, spans: block.spans.map(appendLinkUrl) })));
}

export function createQuotation(heading: string, content: RichText): string {
  return `${heading}\n${toOutgoingText(content).replace(/^/gm, '> ')}`;
}
