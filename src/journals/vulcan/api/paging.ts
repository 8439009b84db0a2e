import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { parseValue } from '../../parseResponse';

export const PAGE_SIZE = 500;
export const FIRST_LAST_ID = -2147483648;
/** The `lastSyncDate` that selects every row. */
export const EARLIEST_SYNC_DATE = '1970-01-01 01:00:00';

const MAX_PAGE_COUNT = 60;

export interface RowList {
  rawRows: unknown[];
  /** False when rows may be missing, so that an omitted record does not count as deleted. */
  isComplete: boolean;
}

const listSchema = z.array(z.unknown()).nullable();
const rowIdSchema = z.object({ Id: z.number() });

/** A null `Envelope` is a success without data. It does not state that the list is empty. */
export function parseRowList(payload: unknown): RowList {
  const rawRows = parseValue(listSchema, payload, 'Envelope');
  return { rawRows: rawRows ?? [], isComplete: rawRows !== null };
}

export function getRowId(rawRow: unknown): number | null {
  return rowIdSchema.safeParse(rawRow).data?.Id ?? null;
}

/**
 * Timetable ids can repeat across dates, so a full page may end within the rows of its largest id.
 * The next page therefore starts after the second largest id.
 */
export async function fetchAllPages(
  fetchPage: (lastId: number) => Promise<RowList>,
): Promise<RowList> {
  const rawRows: unknown[] = [];
  let lastId = FIRST_LAST_ID;

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = await fetchPage(lastId);
    if (page.rawRows.length < PAGE_SIZE) return { ...page, rawRows: [...rawRows, ...page.rawRows] };

    const rowIds = page.rawRows.map(getRowId);
    const descendingIds = uniq(rowIds.filter((id) => id !== null)).sort((a, b) => b - a);
    const [largestId, nextLastId] = descendingIds;
    if (nextLastId === undefined || nextLastId <= lastId) break;
    rawRows.push(...page.rawRows.filter((_rawRow, index) => rowIds[index] !== largestId));
    lastId = nextLastId;
  }
  return { rawRows, isComplete: false };
}
