import type { z } from 'zod';

import { JournalError } from './journalError';
import type { UnreadableRecord } from './syncTask';

export function parseJson(text: string, statusCode: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new JournalError('malformedResponse', 'The response body is not valid JSON', {
      statusCode,
    });
  }
}

function getFieldPath(error: z.ZodError, rootPath: string): string {
  return [rootPath, ...(error.issues[0]?.path ?? []).map(String)].join('.');
}

/** Validates a whole response. `rootPath` names it in the connection report. */
export function parseValue<T>(schema: z.ZodType<T>, value: unknown, rootPath: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = getFieldPath(result.error, rootPath);
  throw new JournalError('malformedResponse', `Invalid response field ${fieldPath}`, { fieldPath });
}

export interface ParsedRows<T> {
  rows: T[];
  unreadableRecords: UnreadableRecord[];
}

/**
 * Validates each row separately, so that a malformed row does not fail the others.
 * `getRecordId` returns the domain id of a malformed row, or null when it has none.
 */
export function parseRows<T>(
  schema: z.ZodType<T>,
  rawRows: unknown[],
  rootPath: string,
  getRecordId: (rawRow: unknown) => string | null,
): ParsedRows<T> {
  const parsed: ParsedRows<T> = { rows: [], unreadableRecords: [] };
  for (const rawRow of rawRows) {
    const result = schema.safeParse(rawRow);
    if (result.success) {
      parsed.rows.push(result.data);
    } else {
      const fieldPath = getFieldPath(result.error, `${rootPath}[]`);
      parsed.unreadableRecords.push({ id: getRecordId(rawRow), fieldPath });
    }
  }
  return parsed;
}
