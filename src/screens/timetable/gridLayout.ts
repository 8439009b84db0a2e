export const CARD_MARGIN = 6;
export const CARD_PADDING = 4;
export const GUTTER_WIDTH = 34;
export const CELL_GAP = 4;
export const PARALLEL_CELL_GAP = 2;

/** Narrower columns cannot hold a readable cell, so the week becomes a list. */
const MIN_COLUMN_WIDTH = 44;

/** The mean width of a bold Figtree letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.49;

const ABBREVIATION_LENGTH = 3;

interface WindowSize {
  width: number;
  fontScale: number;
}

/** The width of one day's cells, or null when the grid would not be readable. */
export function calculateColumnWidth(window: WindowSize, dayCount: number): number | null {
  const daysWidth = window.width - 2 * (CARD_MARGIN + CARD_PADDING) - GUTTER_WIDTH;
  const columnWidth = daysWidth / dayCount - CELL_GAP;
  return columnWidth / window.fontScale >= MIN_COLUMN_WIDTH ? columnWidth : null;
}

/** `Angielski` if it fits in `textWidth`, otherwise `Ang`. */
export function fitSubjectName(shortName: string, textWidth: number, fontSize: number): string {
  const isFitting = shortName.length * LETTER_WIDTH_RATIO * fontSize <= textWidth;
  return isFitting ? shortName : shortName.slice(0, ABBREVIATION_LENGTH);
}
