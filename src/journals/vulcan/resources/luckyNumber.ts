import { isSunday } from 'date-fns/isSunday';
import { z } from 'zod';

import type { DateString, LuckyNumber } from '../../../domain/model';
import { addDaysToDate, toCalendarDate } from '../../../domain/schoolTime';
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

async function fetchLuckyNumber(client: PupilClient, day: DateString): Promise<LuckyNumber | null> {
  const payload = await client
    .fetchPayload({
      path: 'mobile/school/lucky',
      query: { constituentId: client.reference.constituentId, day },
    })
    .catch((error: unknown) => {
      if (isNumberMissing(error)) return null;
      throw error;
    });
  const row = parseValue(luckyNumberSchema, payload, 'LuckyNumber');
  return row && { id: row.Day, date: row.Day, number: row.Number };
}

export function createLuckyNumberTask(client: PupilClient): ResourceTask<'luckyNumbers'> {
  const { today } = client.context;
  return {
    resource: 'luckyNumbers',
    scopeKey: 'luckyNumbers',
    refresh: 'routine',
    async load() {
      let luckyNumber = await fetchLuckyNumber(client, today);
      if (!luckyNumber && isSunday(toCalendarDate(today))) {
        luckyNumber = await fetchLuckyNumber(client, addDaysToDate(today, 1));
      }
      // A response about one day says nothing about the stored numbers of other days.
      return {
        records: luckyNumber ? [luckyNumber] : [],
        unreadableRecords: [],
        isInScope: () => false,
      };
    },
  };
}
