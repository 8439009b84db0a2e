import type { TextSpan } from '../model';

/** Parentheses belong to a URL only in pairs, and trailing punctuation belongs to the sentence. */
const BARE_URL_PATTERN =
  /(https:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\)){0,2000}(?:[^\s<>"().,;:!?'”»\]]|\([^\s<>"()]*\)))/i;

/** Returns the URL with a lowercase scheme, or null when it is not an absolute https URL. */
export function parseHttpsUrl(text: string): string | null {
  const remainder = /^https:\/\/([^\s/\\?#].*)$/i.exec(text.trim())?.[1];
  return remainder ? `https://${remainder.replace(/\s/g, '%20')}` : null;
}

export function linkBareUrls(span: TextSpan): TextSpan[] {
  if (span.linkUrl) return [span];
  // `split` returns the captured URLs at the odd indexes.
  return span.text.split(BARE_URL_PATTERN).flatMap((text, index) => {
    if (text === '') return [];
    const linkUrl = index % 2 === 1 ? parseHttpsUrl(text) : null;
    return linkUrl ? { ...span, text, linkUrl } : { ...span, text };
  });
}
