import { z } from 'zod';

import type { DateRange, JournalEvent } from '../../../domain/model';
import { addDaysToDate, isDateInRange } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import { toRangeQuery, type PupilClient } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { employeeNameSchema, subjectNameSchema } from '../schemas/fields';
import { attachmentListSchema, toAttachments } from './attachments';
import { createBatch, parseListById } from './batch';
import { getYearRange, splitSchoolYear } from './dateRanges';

const ID_PREFIX = 'homework:';
const RECENT_DAY_COUNT = 30;

export const homeworkSchema = withLegacyNames(
  { DateAt: 'Date', DeadlineAt: 'Deadline' },
  z.object({
    Id: z.number(),
    Content: z.string().trim().nullish(),
    DateAt: dateSchema,
    DeadlineAt: dateSchema.nullish(),
    Creator: employeeNameSchema,
    Subject: subjectNameSchema.nullish(),
    Attachments: attachmentListSchema,
  }),
);

export function toHomework(row: z.infer<typeof homeworkSchema>): JournalEvent {
  const id = ID_PREFIX + row.Id;
  const [firstLine, ...otherLines] = (row.Content ?? '').split(/\r?\n/);
  return {
    id,
    type: 'homework',
    date: row.DeadlineAt ?? row.DateAt,
    slot: null,
    startTime: null,
    subject: row.Subject ?? null,
    topic: firstLine || (row.Subject ?? ''),
    notes: otherLines.join('\n').trim() || null,
    teacher: row.Creator,
    assignedDate: row.DateAt,
    attachments: toAttachments(row.Attachments, id),
  };
}

function areBothDatesInRange({ date, assignedDate }: JournalEvent, range: DateRange): boolean {
  return isDateInRange(date, range) && isDateInRange(assignedDate ?? date, range);
}

/**
 * It is not known whether the server filters by the assigned date or the due date. The routine task
 * covers homework with both dates in its range; the daily task requests the year for the rest.
 */
export function createHomeworkTasks(client: PupilClient): ResourceTask<'homework'>[] {
  const { context } = client;
  const yearRange = getYearRange(context);
  const syncWindows = splitSchoolYear(context, addDaysToDate(context.today, -RECENT_DAY_COUNT));
  const recentWindow = syncWindows.find(({ name }) => name === 'recent');
  const isInRecentWindow = (homework: JournalEvent) =>
    recentWindow !== undefined && areBothDatesInRange(homework, recentWindow);
  const isInEarlierWindow = (homework: JournalEvent) =>
    !isInRecentWindow(homework) && isDateInRange(homework.date, yearRange);

  return syncWindows.map((syncWindow) => ({
    resource: 'homework',
    scopeKey: `homework:${context.student.schoolYear.startYear}:${syncWindow.name}`,
    refresh: syncWindow.refresh,
    async load() {
      const rowList = await client.fetchPagedList({
        path: 'mobile/homework/byPupil',
        query: toRangeQuery({ startDate: syncWindow.startDate, endDate: yearRange.endDate }),
      });
      const list = parseListById(homeworkSchema, rowList, 'Homework', ID_PREFIX);
      const isCovered = syncWindow === recentWindow ? isInRecentWindow : isInEarlierWindow;
      return createBatch(list, list.rows.map(toHomework), isCovered);
    },
  }));
}
