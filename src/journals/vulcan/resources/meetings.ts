import { z } from 'zod';

import type { JournalEvent } from '../../../domain/model';
import { getDatePart, getTimePart, isDateInRange } from '../../../domain/schoolTime';
import type { ResourceTask } from '../../syncTask';
import type { PupilClient } from '../api/pupilClient';
import { dateTimeSchema, withLegacyNames } from '../schemas/dates';
import { joinDistinctLines, optionalTextSchema } from '../schemas/fields';
import { createBatch, parseListById } from './batch';
import { getYearRange } from './dateRanges';

const ID_PREFIX = 'meeting:';

/** The journal's own term, in the language of the other topics. */
const DEFAULT_TOPIC = 'Zebranie';

const meetingSchema = withLegacyNames(
  { DateAt: 'When' },
  z.object({
    Id: z.number(),
    DateAt: dateTimeSchema,
    Why: optionalTextSchema,
    Where: optionalTextSchema,
    Agenda: optionalTextSchema,
    AdditionalInfo: optionalTextSchema,
    Online: optionalTextSchema,
  }),
);

function toMeeting(row: z.infer<typeof meetingSchema>): JournalEvent {
  const time = getTimePart(row.DateAt);
  return {
    id: ID_PREFIX + row.Id,
    type: 'other',
    date: getDatePart(row.DateAt),
    slot: null,
    startTime: time === '00:00' ? null : time,
    subject: null,
    topic: row.Why ?? DEFAULT_TOPIC,
    notes: joinDistinctLines(row.Where, row.Agenda, row.AdditionalInfo, row.Online),
    teacher: null,
    assignedDate: null,
    attachments: [],
  };
}

export function createMeetingsTask(client: PupilClient): ResourceTask<'tests'> {
  const range = getYearRange(client.context);
  return {
    resource: 'tests',
    scopeKey: `tests:${client.context.student.schoolYear.startYear}:meetings`,
    refresh: 'routine',
    isSupplementary: true,
    async load() {
      const rowList = await client.fetchPagedList({
        path: 'mobile/meetings/byPupil',
        query: { from: range.startDate },
      });
      const list = parseListById(meetingSchema, rowList, 'Meetings', ID_PREFIX);
      return createBatch(
        list,
        list.rows.map(toMeeting),
        ({ id, date }) => id.startsWith(ID_PREFIX) && isDateInRange(date, range),
      );
    },
  };
}
