import { z } from 'zod';

import type { Announcement } from '../../../domain/model';
import { parseRichText } from '../../../domain/richText';
import type { ResourceTask } from '../../syncTask';
import type { PupilClient } from '../api/pupilClient';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import { employeeNameSchema } from '../schemas/fields';
import { attachmentListSchema, toAttachments } from './attachments';
import { createBatch, parseListById } from './batch';
import { getYearRange } from './dateRanges';

const ID_PREFIX = 'announcement:';

/** The endpoint requires this value of `view`, whose meaning is not known. */
const VIEW_PARAMETER = 6;

const announcementSchema = withLegacyNames(
  { From: 'DateFrom', To: 'DateTo' },
  z.object({
    Id: z.number(),
    Title: z.string().trim(),
    Content: z.string().nullish(),
    From: dateSchema,
    To: dateSchema.nullish(),
    Sender: employeeNameSchema,
    Attachments: attachmentListSchema,
  }),
);

function toAnnouncement(row: z.infer<typeof announcementSchema>): Announcement {
  const id = ID_PREFIX + row.Id;
  return {
    id,
    title: row.Title,
    content: parseRichText(row.Content ?? ''),
    author: row.Sender,
    date: row.From,
    endDate: row.To ?? null,
    attachments: toAttachments(row.Attachments, id),
  };
}

export function createAnnouncementsTask(client: PupilClient): ResourceTask<'announcements'> {
  const { endDate } = getYearRange(client.context);
  return {
    resource: 'announcements',
    scopeKey: `announcements:${client.context.student.schoolYear.startYear}`,
    refresh: 'routine',
    async load() {
      const rowList = await client.fetchPagedList({
        path: 'mobile/announcement/byPupil',
        query: { unitId: client.reference.unitId, view: VIEW_PARAMETER, lastSyncDate: undefined },
      });
      const list = parseListById(announcementSchema, rowList, 'Announcements', ID_PREFIX);
      return createBatch(list, list.rows.map(toAnnouncement), ({ date }) => date <= endDate);
    },
  };
}
