import { z } from 'zod';

import type { JsonValue } from '../../../domain/model';
import { JournalError } from '../../journalError';
import { idSchema } from '../api/fields';
import type { ListDefinition } from '../api/recordList';

export interface LookupTable<Value extends JsonValue> extends ListDefinition<[string, Value]> {
  /** Its key in the lookup cache. */
  name: string;
  /** Whether `<path>/0,<id>,<id>` returns the rows that the whole table lacks. */
  isQueryableById: boolean;
}

export type LookupEntries<Value> = Record<string, Value>;

export type OptionalId = string | number | null | undefined;

/** Defines a table whose rows have an `Id`. `valueSchema` reduces a row to the cached value. */
export function defineLookupTable<Value extends JsonValue>(
  path: string,
  rootKey: string,
  valueSchema: z.ZodType<Value>,
): LookupTable<Value> {
  const rowSchema = z
    .looseObject({ Id: idSchema })
    .transform((row): [string, unknown] => [row.Id, row])
    .pipe(z.tuple([z.string(), valueSchema]));
  return { name: path, path, rootKey, rowSchema, isQueryableById: true };
}

export function findEntry<Value>(entries: LookupEntries<Value>, id: OptionalId): Value | null {
  return id === null || id === undefined ? null : (entries[id] ?? null);
}

/** For a reference without which the record would be wrong. `fieldName` holds that reference. */
export function requireEntry<Value>(
  entries: LookupEntries<Value>,
  id: OptionalId,
  fieldName: string,
): NonNullable<Value> {
  const value = findEntry(entries, id);
  if (value !== null && value !== undefined) return value;
  throw new JournalError('malformedResponse', `The reference ${fieldName} has no lookup entry`, {
    fieldPath: fieldName,
  });
}
