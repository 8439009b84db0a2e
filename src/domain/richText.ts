import { escape } from 'es-toolkit';

import { linkBareUrls } from './html/links';
import { parseBlocks } from './html/parseBlocks';
import type { RichText, TextSpan } from './model';
import { collapseWhitespace, ELLIPSIS, sliceText, truncateText } from './text';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so the stored JSON stays under 500 kB. */
const MAX_JSON_LENGTH = 160_000;
const MAX_PREVIEW_LENGTH = 160;

function getJsonLength(value: object): number {
  return JSON.stringify(value).length + ','.length;
}

function truncateBlocks(blocks: RichText): RichText {
  const limitedBlocks: RichText = [];
  let remainingLength = MAX_JSON_LENGTH;
  for (const block of blocks) {
    const spans: TextSpan[] = [];
    remainingLength -= getJsonLength({ ...block, spans });
    limitedBlocks.push({ ...block, spans });
    for (const span of block.spans) {
      const spanLength = getJsonLength(span);
      if (spanLength > remainingLength) {
        // JSON escaping can double the length of the text.
        spans.push({ text: sliceText(span.text, remainingLength / 2) + ELLIPSIS });
        return limitedBlocks;
      }
      remainingLength -= spanLength;
      spans.push(span);
    }
  }
  return limitedBlocks;
}

/** Accepts HTML, plain text, or the mixture of both that journals return. */
export function parseRichText(html: string): RichText {
  return truncateBlocks(
    parseBlocks(html).map((block) => ({ ...block, spans: block.spans.flatMap(linkBareUrls) })),
  );
}

export function toPlainText(richText: RichText): string {
  return richText
    .map(({ spans, listMarker }) => {
      const text = spans.map((span) => span.text).join('');
      return listMarker ? `${listMarker} ${text}` : text;
    })
    .join('\n');
}

export function createPreview(richText: RichText): string {
  return truncateText(collapseWhitespace(toPlainText(richText)), MAX_PREVIEW_LENGTH);
}

export function escapeHtml(text: string): string {
  return escape(text);
}
