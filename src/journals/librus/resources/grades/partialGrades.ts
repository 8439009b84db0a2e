import { z } from 'zod';

import type { Grade } from '../../../../domain/model';
import { joinNames } from '../../../personName';
import type { RecordBatch } from '../../../syncTask';
import { fetchValue } from '../../api/dataApi';
import {
  datePartSchema,
  idSchema,
  numberSchema,
  optionalTextSchema,
  personNameShape,
  termSchema,
} from '../../api/fields';
import { createBatch, parseRecordList } from '../../api/recordList';
import { findEntry, requireEntry, type LookupTable } from '../../lookups/lookupTable';
import type { TaskContext } from '../../taskContext';
import { createBaseGrade } from './gradeRow';

/** The descriptive grades introduced in 2026. They refer to people and subjects by LID strings. */
const PARTIAL_GRADES = {
  path: 'Auth/DescriptiveGradingSystem/PartialGrades/Student',
  rootKey: 'data',
  idPrefix: 'partial-',
  idKey: 'gradeId',
  rowSchema: z
    .object({
      gradeId: idSchema,
      subjectId: idSchema,
      teacherId: idSchema.nullish(),
      area: z.object({ name: optionalTextSchema }).nullish(),
      scaleValue: z.object({ value: idSchema.nullish().catch(null) }).nullish(),
      content: optionalTextSchema,
      comments: optionalTextSchema,
      date: datePartSchema,
      semester: termSchema,
    })
    .transform((row) => ({ ...row, Id: row.gradeId })),
};

const SUBJECTS_BY_LID: LookupTable<string> = {
  name: 'Auth/Subjects',
  path: 'Auth/Subjects',
  rootKey: 'data',
  isQueryableById: false,
  rowSchema: z
    .object({ identifier: idSchema, name: z.string().trim() })
    .transform((subject) => [subject.identifier, subject.name]),
};

const USERS_BY_LID: LookupTable<string | null> = {
  name: 'UsersByLid',
  path: 'Users',
  rootKey: 'Users',
  isQueryableById: false,
  rowSchema: z
    .object({ AccountId: idSchema, ...personNameShape })
    .transform((user) => [user.AccountId, joinNames(user.FirstName, user.LastName)]),
};

const STUDENT_LID_CACHE_NAME = 'studentLid';

const tokenInfoSchema = z.object({ UserIdentifier: z.string() });
const userInfoSchema = z.object({ IdentifierOfStudentAssignedWithUser: optionalTextSchema });
const paginationSchema = z.object({
  pagination: z.object({ limit: numberSchema, total: numberSchema }),
});

async function getStudentLid({ dataApi, lookupCache }: TaskContext): Promise<string> {
  const cachedLid = lookupCache.get(STUDENT_LID_CACHE_NAME);
  if (typeof cachedLid === 'string') return cachedLid;

  const { UserIdentifier } = await fetchValue(dataApi, 'Auth/TokenInfo', tokenInfoSchema);
  const path = `Auth/UserInfo/${encodeURIComponent(UserIdentifier)}`;
  const userInfo = await fetchValue(dataApi, path, userInfoSchema, 'Auth/UserInfo');
  const studentLid = userInfo.IdentifierOfStudentAssignedWithUser ?? UserIdentifier;
  lookupCache.set(STUDENT_LID_CACHE_NAME, studentLid);
  return studentLid;
}

export async function loadPartialGrades(context: TaskContext): Promise<RecordBatch<'grades'>> {
  const { dataApi, lookups } = context;
  const studentLid = encodeURIComponent(await getStudentLid(context));
  // The request only reads, despite its method.
  const json = await dataApi.requestJson(`${PARTIAL_GRADES.path}/${studentLid}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{}',
  });
  const list = parseRecordList(PARTIAL_GRADES, json);
  const [subjects, users] = await Promise.all([
    lookups.resolveEntries(
      SUBJECTS_BY_LID,
      list.rows.map((row) => row.subjectId),
    ),
    lookups.resolveEntries(
      USERS_BY_LID,
      list.rows.map((row) => row.teacherId),
    ),
  ]);

  // No request for a second page is known, so a truncated list deletes nothing.
  const pagination = paginationSchema.safeParse(json).data?.pagination;
  const isTruncated = pagination !== undefined && pagination.total > pagination.limit;
  return createBatch(
    list,
    (row, id): Grade => {
      const [value = '', ...otherTexts] = [row.scaleValue?.value, row.content, row.comments].filter(
        (text) => typeof text === 'string',
      );
      return {
        ...createBaseGrade(id, row.date, row.semester),
        subject: requireEntry(subjects, row.subjectId, 'subjectId'),
        value,
        scale: 'descriptive',
        category: row.area?.name ?? null,
        comment: otherTexts.join('\n') || null,
        teacher: findEntry(users, row.teacherId),
      };
    },
    (grade) => !isTruncated && context.isInOpenYear(grade),
  );
}
