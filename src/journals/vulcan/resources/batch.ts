import type { z } from 'zod';

import { parseRows, type ParsedRows } from '../../parseResponse';
import { getRowId, type RowList } from '../api/paging';

export interface ParsedList<Row> extends ParsedRows<Row> {
  isComplete: boolean;
}

export function parseList<Row>(
  schema: z.ZodType<Row>,
  { rawRows, isComplete }: RowList,
  rootPath: string,
  getRecordId: (rawRow: unknown) => string | null,
): ParsedList<Row> {
  return { ...parseRows(schema, rawRows, rootPath, getRecordId), isComplete };
}

/** For rows that map to one record, whose id is `idPrefix` followed by the row's `Id`. */
export function parseListById<Row>(
  schema: z.ZodType<Row>,
  list: RowList,
  rootPath: string,
  idPrefix: string,
): ParsedList<Row> {
  return parseList(schema, list, rootPath, (rawRow) => {
    const rowId = getRowId(rawRow);
    return rowId === null ? null : idPrefix + rowId;
  });
}

/** For rows that map to several records, whose ids differ by one of `idSuffixes`. */
export function expandUnreadableIds<Row>(
  list: ParsedList<Row>,
  idSuffixes: string[],
): ParsedList<Row> {
  const unreadableRecords = list.unreadableRecords.flatMap(({ id, fieldPath }) =>
    idSuffixes.map((idSuffix) => ({ id: id && id + idSuffix, fieldPath })),
  );
  return { ...list, unreadableRecords };
}

/**
 * One predicate selects the records to store and the stored records to replace. Tasks with
 * disjoint predicates therefore neither delete nor announce each other's records.
 */
export function createBatch<DomainRecord>(
  { unreadableRecords, isComplete }: ParsedList<unknown>,
  records: DomainRecord[],
  isCovered: (record: DomainRecord) => boolean,
) {
  return {
    records: records.filter(isCovered),
    unreadableRecords,
    isInScope: (storedRecord: DomainRecord) => isComplete && isCovered(storedRecord),
  };
}
