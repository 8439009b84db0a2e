import { z } from 'zod';

import type { DateString, Lesson } from '../../../domain/model';
import { getWeekRange, isDateInRange } from '../../../domain/schoolTime';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, idSchema, optionalTextSchema, timeSchema } from '../api/fields';
import { createBatch, parseRecordList } from '../api/recordList';
import type { TaskContext } from '../taskContext';

const extraClassSchema = z
  .object({
    identifier: idSchema,
    status: optionalTextSchema,
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    title: z.string().trim(),
    teacherName: optionalTextSchema,
    classroom: z.object({ symbol: optionalTextSchema, name: optionalTextSchema }).nullish(),
  })
  // The identifier may name the recurring activity, so the date is part of the id.
  .transform((row) => ({ ...row, Id: `${row.date}-${row.identifier}` }));

const EXTRA_CLASSES = {
  path: 'Timetables/OtherActivitiesRegister',
  rootKey: 'data',
  idPrefix: 'extra-',
  rowSchema: extraClassSchema,
};

function mapExtraClass(row: z.infer<typeof extraClassSchema>, id: string): Lesson {
  return {
    id,
    date: row.date,
    slot: null,
    startTime: row.startTime,
    endTime: row.endTime,
    subject: row.title,
    teacher: row.teacherName,
    room: row.classroom?.symbol ?? row.classroom?.name ?? null,
    state: row.status === 'CANCELED' ? 'cancelled' : 'normal',
    groupName: null,
    original: null,
    movedFrom: null,
    movedTo: null,
    note: null,
    isExtraClass: true,
  };
}

export async function loadExtraClasses(
  { dataApi }: TaskContext,
  weekStart: DateString,
): Promise<RecordBatch<'lessons'>> {
  const week = getWeekRange(weekStart);
  const query = `dateFrom=${week.startDate}&dateTo=${week.endDate}&hideOutdatedEntries=false`;
  const json = await dataApi.requestJson(`${EXTRA_CLASSES.path}?${query}`);
  const list = parseRecordList(EXTRA_CLASSES, json);
  return createBatch(list, mapExtraClass, ({ date }) => isDateInRange(date, week));
}
