import type { RichText, TextBlock, TextSpan } from '../model';

export type SpanStyle = Omit<TextSpan, 'text'>;

const MAX_CONSECUTIVE_LINE_BREAKS = 2;
const CELL_SEPARATOR = ' | ';

function hasSameStyle(left: SpanStyle, right: SpanStyle): boolean {
  return (
    left.isBold === right.isBold &&
    left.isItalic === right.isItalic &&
    left.linkUrl === right.linkUrl
  );
}

/** Collects text into blocks. Separators are deferred, so no block starts or ends with one. */
export class BlockBuilder {
  readonly blocks: RichText = [];
  private block: TextBlock | null = null;
  private listMarker: string | null = null;
  private inlineSeparator = '';
  private breakTagCount = 0;
  private newlineCount = 0;

  endBlock(): void {
    this.block = null;
  }

  setListMarker(listMarker: string | null): void {
    this.listMarker = listMarker;
  }

  addBreakTag(): void {
    this.breakTagCount += 1;
  }

  addCellSeparator(): void {
    this.inlineSeparator = CELL_SEPARATOR;
  }

  addText(text: string, style: SpanStyle, keepsNewlines: boolean): void {
    const lines = keepsNewlines ? text.split(/\r\n?|\n/) : [text];
    lines.forEach((line, lineIndex) => {
      if (lineIndex > 0) this.newlineCount += 1;
      const collapsedLine = line.replace(/\s+/g, ' ');
      const content = collapsedLine.trim();
      if (collapsedLine.startsWith(' ')) this.inlineSeparator ||= ' ';
      if (content !== '') this.appendContent(content, style);
      if (collapsedLine.endsWith(' ')) this.inlineSeparator ||= ' ';
    });
  }

  private appendContent(content: string, style: SpanStyle): void {
    const separator = this.takeSeparator();
    const { spans } = this.block ?? this.startBlock();
    const lastSpan = spans.at(-1);
    if (!lastSpan) {
      spans.push({ text: content, ...style });
    } else if (hasSameStyle(lastSpan, style)) {
      lastSpan.text += separator + content;
    } else if (hasSameStyle(lastSpan, {}) || style.linkUrl) {
      // A link must not start with an underlined space.
      lastSpan.text += separator;
      spans.push({ text: content, ...style });
    } else {
      spans.push({ text: separator + content, ...style });
    }
  }

  private startBlock(): TextBlock {
    this.block = this.listMarker ? { spans: [], listMarker: this.listMarker } : { spans: [] };
    this.listMarker = null;
    this.blocks.push(this.block);
    return this.block;
  }

  private takeSeparator(): string {
    // Journals write one line break as `<br>`, as a newline, or as both.
    const lineBreakCount = Math.max(this.breakTagCount, this.newlineCount);
    const separator =
      '\n'.repeat(Math.min(lineBreakCount, MAX_CONSECUTIVE_LINE_BREAKS)) || this.inlineSeparator;
    this.inlineSeparator = '';
    this.breakTagCount = 0;
    this.newlineCount = 0;
    return separator;
  }
}
