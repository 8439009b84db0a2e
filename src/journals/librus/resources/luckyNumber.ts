import { z } from 'zod';

import { parseValue } from '../../parseResponse';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, numberSchema } from '../api/fields';
import type { TaskContext } from '../taskContext';

const luckyNumberSchema = z
  .object({ LuckyNumber: numberSchema, LuckyNumberDay: dateSchema })
  .transform((row) => ({
    id: row.LuckyNumberDay,
    date: row.LuckyNumberDay,
    number: row.LuckyNumber,
  }));

const luckyNumbersSchema = z.union([
  z
    .object({ LuckyNumber: luckyNumberSchema.nullable() })
    .transform(({ LuckyNumber }) => (LuckyNumber ? [LuckyNumber] : [])),
  z.object({ LuckyNumbers: z.array(luckyNumberSchema) }).transform((body) => body.LuckyNumbers),
  z.null().transform(() => []),
]);

export async function loadLuckyNumbers({
  dataApi,
  today,
}: TaskContext): Promise<RecordBatch<'luckyNumbers'>> {
  const json = await dataApi.requestJson('LuckyNumbers');
  return {
    records: parseValue(luckyNumbersSchema, json, 'LuckyNumbers'),
    unreadableRecords: [],
    // Today's number stays when the journal already returns the next school day's.
    isInScope: ({ date }) => date < today,
  };
}
