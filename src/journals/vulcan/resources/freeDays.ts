import { z } from 'zod';

import type { FreeDay } from '../../../domain/model';
import type { ResourceTask } from '../../syncTask';
import { toRangeQuery, type PupilClient } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { optionalTextSchema } from '../schemas/fields';
import { createBatch, parseListById } from './batch';
import { getYearRange } from './dateRanges';

const ID_PREFIX = 'freeDay:';

const freeDaySchema = withLegacyNames(
  { From: 'DateFrom', To: 'DateTo' },
  z.object({ Id: z.number(), Name: optionalTextSchema, From: dateSchema, To: dateSchema }),
);

function toFreeDay({ Id, Name, From, To }: z.infer<typeof freeDaySchema>): FreeDay {
  return { id: ID_PREFIX + Id, name: Name, startDate: From, endDate: To, slotRange: null };
}

export function createFreeDaysTask(client: PupilClient): ResourceTask<'freeDays'> {
  const range = getYearRange(client.context);
  return {
    resource: 'freeDays',
    scopeKey: `freeDays:${client.context.student.schoolYear.startYear}`,
    refresh: 'daily',
    async load() {
      // Paging parameters can make this endpoint answer 404.
      const rowList = await client.fetchList({
        path: 'mobile/school/vacation',
        query: { constituentId: client.reference.constituentId, ...toRangeQuery(range) },
      });
      const list = parseListById(freeDaySchema, rowList, 'FreeDays', ID_PREFIX);
      return createBatch(
        list,
        list.rows.map(toFreeDay),
        ({ startDate, endDate }) => endDate >= range.startDate && startDate <= range.endDate,
      );
    },
  };
}
