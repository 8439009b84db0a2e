import { uniq } from 'es-toolkit';

import type { DemoAnnouncement, DemoAttendance } from '../../demo/demoSchool';
import {
  createRef,
  createUserRef,
  deriveId,
  formatAddDate,
  getCourseId,
  type ResourceContext,
  type ResourceTable,
} from './wireFormat';

const ATTENDANCE_TYPES = {
  absent: { Id: 1, Short: 'nb', Name: 'Nieobecność', IsPresenceKind: false },
  late: { Id: 2, Short: 'sp', Name: 'Spóźnienie', IsPresenceKind: true },
  excused: { Id: 3, Short: 'u', Name: 'Nieobecność uspr.', IsPresenceKind: false },
  released: { Id: 4, Short: 'zw', Name: 'Zwolnienie', IsPresenceKind: true },
  present: { Id: 100, Short: 'ob', Name: 'Obecność', IsPresenceKind: true },
};

const NOTE_KINDS = { negative: 0, positive: 1, neutral: 2 };

/** Trip records have a prefixed id. */
const isTripRecord = ({ date }: DemoAttendance) => date.endsWith('-09-24');

export const getNoticeId = ({ id }: DemoAnnouncement) => `LID-NBOARD-NOTICE-${id}`;
export const getNoticeKey = (notice: DemoAnnouncement, { account }: ResourceContext) =>
  `${account.id}:${notice.id}`;

export const RECORD_RESOURCES: ResourceTable = {
  Attendances: ({ year, student, query }) => ({
    Attendances: year.attendance
      .filter(({ type }) => type !== 'present' || query.get('showPresences') !== 'false')
      .map((entry) => ({
        Id: isTripRecord(entry) ? `t${entry.id}` : entry.id,
        Date: entry.date,
        AddDate: formatAddDate(entry.date),
        LessonNo: entry.slot,
        Semester: entry.term,
        Type: createRef('Attendances/Types', ATTENDANCE_TYPES[entry.type].Id),
        Lesson: createRef('Lessons', getCourseId(entry.subject)),
        Student: createUserRef(student),
        AddedBy: createUserRef(entry.subject.teacher),
        Trip: isTripRecord(entry) ? createRef('SchoolTrips', 1) : undefined,
      })),
  }),
  'Attendances/Types': () => ({
    Types: Object.entries(ATTENDANCE_TYPES).map(([identifier, type], index) => ({
      ...type,
      Identifier: identifier,
      Standard: true,
      Order: index + 1,
    })),
  }),
  Justifications: () => ({ status: 'OK', message: '', data: [] }),
  Notes: ({ year, student }) => ({
    Notes: year.notes.map((note) => ({
      Id: note.id,
      Text: note.text,
      Date: note.date,
      Positive: NOTE_KINDS[note.kind],
      Teacher: createUserRef(note.teacher),
      Student: createUserRef(student),
      Category: createRef('Notes/Categories', deriveId(note.category)),
      Public: true,
    })),
  }),
  'Notes/Categories': ({ year }) => ({
    Categories: uniq(year.notes.map(({ category }) => category)).map((name) => ({
      Id: deriveId(name),
      CategoryName: name,
    })),
  }),
  LuckyNumbers: ({ year: { luckyNumber } }) => ({
    LuckyNumber: luckyNumber && {
      LuckyNumber: luckyNumber.number,
      LuckyNumberDay: luckyNumber.date,
    },
  }),
  SchoolNotices: (context) => ({
    SchoolNotices: context.year.announcements.map((notice) => ({
      Id: getNoticeId(notice),
      Subject: notice.title,
      Content: notice.text,
      StartDate: notice.startDate,
      EndDate: notice.endDate,
      CreationDate: formatAddDate(notice.startDate),
      AddedBy: createRef('Users', String(notice.author.id)),
      WasRead: context.state.readNoticeKeys.has(getNoticeKey(notice, context)),
    })),
  }),
};
