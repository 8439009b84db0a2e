import { z } from 'zod';

import type { LuckyNumber } from '../../../domain/model';
import { JournalError } from '../../journalError';
import { parseValue } from '../../parseResponse';
import type { ResourceTask } from '../../syncTask';
import type { PupilClient } from '../api/pupilClient';
import { STATUS_CODES } from '../api/response';
import { dateSchema } from '../schemas/dates';

/** On a day without a number, the payload is null or `Number` is 0. */
const luckyNumberSchema = z.union([
  z.object({ Day: dateSchema, Number: z.number().positive() }),
  z.object({ Number: z.literal(0) }).transform(() => null),
  z.null(),
]);

function isNumberMissing(error: unknown): boolean {
  return (
    error instanceof JournalError &&
    error.kind === 'serverError' &&
    error.details.statusCode === STATUS_CODES.entityNotFound
  );
}

export function createLuckyNumberTask(client: PupilClient): ResourceTask<'luckyNumbers'> {
  const { context, reference } = client;
  return {
    resource: 'luckyNumbers',
    scopeKey: 'luckyNumbers',
    refresh: 'routine',
    async load() {
      const payload = await client
        .fetchPayload({
          path: 'mobile/school/lucky',
          query: { constituentId: reference.constituentId, day: context.today },
        })
        .catch((error: unknown) => {
          if (isNumberMissing(error)) return null;
          throw error;
        });
      const row = parseValue(luckyNumberSchema, payload, 'LuckyNumber');
      const records: LuckyNumber[] = row
        ? [{ id: row.Day, date: row.Day, number: row.Number }]
        : [];
      // A response about one day says nothing about the stored numbers of other days.
      return { records, unreadableRecords: [], isInScope: () => false };
    },
  };
}
