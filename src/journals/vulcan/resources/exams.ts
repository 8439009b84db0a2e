import { z } from 'zod';

import type { EventType, JournalEvent } from '../../../domain/model';
import { addDaysToDate, getDatePart, isDateInRange } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import { toRangeQuery, type PupilClient } from '../api/pupilClient';
import { dateSchema, dateTimeSchema, withLegacyNames } from '../schemas/dates';
import { employeeNameSchema, optionalTextSchema, subjectNameSchema } from '../schemas/fields';
import { createBatch, parseListById } from './batch';
import { splitSchoolYear } from './dateRanges';

const ID_PREFIX = 'exam:';
const RECENT_DAY_COUNT = 7;
const QUIZ_TYPE_ID = 2;

export const examSchema = withLegacyNames(
  { CreatedAt: 'DateCreated', DeadlineAt: 'Deadline' },
  z.object({
    Id: z.number(),
    Type: optionalTextSchema,
    TypeId: z.number().nullish(),
    Content: optionalTextSchema,
    DeadlineAt: dateSchema,
    CreatedAt: dateTimeSchema.nullish(),
    Creator: employeeNameSchema,
    Subject: subjectNameSchema.nullish(),
  }),
);

type ExamRow = z.infer<typeof examSchema>;

function getEventType({ Type, TypeId }: ExamRow): EventType {
  const isQuiz = Type ? /kartkówka/i.test(Type) : TypeId === QUIZ_TYPE_ID;
  return isQuiz ? 'quiz' : 'test';
}

export function toExam(row: ExamRow): JournalEvent {
  return {
    id: ID_PREFIX + row.Id,
    type: getEventType(row),
    date: row.DeadlineAt,
    slot: null,
    startTime: null,
    subject: row.Subject ?? null,
    topic: row.Content ?? row.Type ?? row.Subject ?? '',
    notes: null,
    teacher: row.Creator,
    assignedDate: row.CreatedAt ? getDatePart(row.CreatedAt) : null,
    attachments: [],
  };
}

export function createExamTasks(client: PupilClient): ResourceTask<'tests'>[] {
  const { context } = client;
  const syncWindows = splitSchoolYear(context, addDaysToDate(context.today, -RECENT_DAY_COUNT));
  return syncWindows.map((syncWindow) => ({
    resource: 'tests',
    scopeKey: `tests:${context.student.schoolYear.startYear}:${syncWindow.name}`,
    refresh: syncWindow.refresh,
    async load() {
      const rowList = await client.fetchPagedList({
        path: 'mobile/exam/byPupil',
        query: toRangeQuery(syncWindow),
      });
      const list = parseListById(examSchema, rowList, 'Exams', ID_PREFIX);
      return createBatch(
        list,
        list.rows.map(toExam),
        ({ id, date }) => id.startsWith(ID_PREFIX) && isDateInRange(date, syncWindow),
      );
    },
  }));
}
