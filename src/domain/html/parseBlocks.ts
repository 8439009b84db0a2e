import { Parser } from 'htmlparser2';

import type { RichText } from '../model';
import { BlockBuilder, type SpanStyle } from './blockBuilder';
import { parseHttpsUrl } from './links';

function createTagSet(tagNames: string): Set<string> {
  return new Set(tagNames.split(' '));
}

const HIDDEN_TAGS = createTagSet('script style title template iframe object svg xml');
const BOLD_TAGS = createTagSet('b strong th h1 h2 h3 h4 h5 h6');
const ITALIC_TAGS = createTagSet('i em');
const CELL_TAGS = createTagSet('td th');
const BLOCK_TAGS = createTagSet(
  'p div h1 h2 h3 h4 h5 h6 ul ol li dl dt dd table caption tr blockquote pre hr section article',
);

/** A `<` that starts no tag, as in `x<y` or `<anna@example.com>`, which a parser would discard. */
const LITERAL_LESS_THAN_PATTERN = /<(?!\/?[a-z][a-z0-9:-]*(?:\s[^<>]*)?\/?>|[!?][a-z[-])/gi;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000E-\u001F\u007F]/g;

/** What an element inherits from its ancestors. */
interface ElementContext {
  style: SpanStyle;
  isHidden: boolean;
  /** Newlines are content in plain text, and source formatting inside a block element. */
  keepsNewlines: boolean;
  /** Shared by the items of the nearest list; null unless that list is ordered. */
  orderedList: { nextNumber: number } | null;
  /** Shared by the cells of the nearest table row. */
  row: { cellCount: number } | null;
}

const ROOT_CONTEXT: ElementContext = {
  style: {},
  isHidden: false,
  keepsNewlines: true,
  orderedList: null,
  row: null,
};

function createElementContext(
  parent: ElementContext,
  tagName: string,
  attributes: Record<string, string>,
): ElementContext {
  const context = { ...parent, style: { ...parent.style } };
  const linkUrl = tagName === 'a' ? parseHttpsUrl(attributes.href ?? '') : null;
  if (linkUrl) context.style.linkUrl = linkUrl;
  if (BOLD_TAGS.has(tagName)) context.style.isBold = true;
  if (ITALIC_TAGS.has(tagName)) context.style.isItalic = true;
  if (HIDDEN_TAGS.has(tagName)) context.isHidden = true;
  if (BLOCK_TAGS.has(tagName)) context.keepsNewlines = tagName === 'pre';
  if (tagName === 'ul') context.orderedList = null;
  if (tagName === 'ol') context.orderedList = { nextNumber: Number(attributes.start) || 1 };
  if (tagName === 'tr') context.row = { cellCount: 0 };
  return context;
}

/** Uses the streaming parser and an explicit stack, so nesting depth causes no recursion. */
export function parseBlocks(html: string): RichText {
  const builder = new BlockBuilder();
  const contexts: ElementContext[] = [];
  const getCurrentContext = () => contexts.at(-1) ?? ROOT_CONTEXT;

  function addBlockBoundary(tagName: string, { row }: ElementContext): void {
    if (!BLOCK_TAGS.has(tagName)) return;
    // Editors wrap the text of each cell in a paragraph, which must not split its row.
    if (row && (tagName === 'p' || tagName === 'div')) builder.addText(' ', {}, false);
    else builder.endBlock();
  }

  const parser = new Parser({
    onopentag(tagName, attributes) {
      const context = createElementContext(getCurrentContext(), tagName, attributes);
      contexts.push(context);
      if (context.isHidden) return;

      const { orderedList, row } = context;
      addBlockBoundary(tagName, context);
      if (tagName === 'br') builder.addBreakTag();
      if (tagName === 'li') {
        builder.setListMarker(orderedList ? `${orderedList.nextNumber++}.` : '•');
      }
      if (row && CELL_TAGS.has(tagName)) {
        if (row.cellCount > 0) builder.addCellSeparator();
        row.cellCount += 1;
      }
    },
    ontext(text) {
      const { isHidden, style, keepsNewlines } = getCurrentContext();
      if (isHidden) return;
      builder.addText(text.replace(CONTROL_CHARACTER_PATTERN, ''), style, keepsNewlines);
    },
    onclosetag(tagName) {
      const context = contexts.pop();
      if (!context || context.isHidden) return;
      addBlockBoundary(tagName, context);
      if (tagName === 'li') builder.setListMarker(null);
    },
  });
  parser.end(html.replace(LITERAL_LESS_THAN_PATTERN, '&lt;'));
  return builder.blocks;
}
