import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { Resource, ResourceRecords } from '../../../domain/model';
import { toJournalFailure } from '../../journalError';
import { parseRows, parseValue, type ParsedRows } from '../../parseResponse';
import type { RecordBatch } from '../../syncTask';
import type { DataApi, DataRequest } from './dataApi';
import { isId } from './fields';

export interface ListDefinition<Row> {
  /** Also names the list in the connection report. */
  path: string;
  rootKey: string;
  rowSchema: z.ZodType<Row>;
}

interface RecordListDefinition<Row> extends ListDefinition<Row> {
  /** Starts each domain id, since ids are unique only within one resource. */
  idPrefix: string;
  /** The field that holds the id in a raw row. Defaults to `Id`. */
  idKey?: string;
}

interface RecordList<Row> extends ParsedRows<Row> {
  path: string;
  idPrefix: string;
}

const rawRowsSchema = z.custom<unknown[]>(Array.isArray);

export function getRawRows(json: unknown, rootKey: string, path: string): unknown[] {
  return parseValue(rawRowsSchema, isPlainObject(json) ? json[rootKey] : undefined, path);
}

export function parseRecordList<Row>(
  { path, rootKey, rowSchema, idPrefix, idKey = 'Id' }: RecordListDefinition<Row>,
  json: unknown,
): RecordList<Row> {
  const parsedRows = parseRows(rowSchema, getRawRows(json, rootKey, path), path, (rawRow) => {
    const id: unknown = isPlainObject(rawRow) ? rawRow[idKey] : null;
    return isId(id) ? `${idPrefix}${id}` : null;
  });
  return { ...parsedRows, path, idPrefix };
}

export async function fetchRecordList<Row>(
  dataApi: DataApi,
  definition: RecordListDefinition<Row>,
  request?: DataRequest,
): Promise<RecordList<Row>> {
  return parseRecordList(definition, await dataApi.requestJson(definition.path, request));
}

/**
 * Maps each row to a record. A row whose mapper throws, as it does for an unresolved reference, is
 * reported as unreadable. The batch covers only stored records with the list's `idPrefix`.
 */
export function createBatch<R extends Resource, Row extends { Id: string | number }>(
  list: RecordList<Row>,
  mapRow: (row: Row, id: string) => ResourceRecords[R],
  isCovered: (storedRecord: ResourceRecords[R]) => boolean,
): RecordBatch<R> {
  const records: ResourceRecords[R][] = [];
  const unreadableRecords = [...list.unreadableRecords];
  for (const row of list.rows) {
    const id = `${list.idPrefix}${row.Id}`;
    try {
      records.push(mapRow(row, id));
    } catch (error) {
      const fieldName = toJournalFailure(error).fieldPath ?? '';
      unreadableRecords.push({ id, fieldPath: `${list.path}[].${fieldName}` });
    }
  }
  // A row without a readable id can be any stored record, so none may be deleted.
  const isComplete = unreadableRecords.every(({ id }) => id !== null);
  return {
    records,
    unreadableRecords,
    isInScope: (record) => isComplete && record.id.startsWith(list.idPrefix) && isCovered(record),
  };
}
