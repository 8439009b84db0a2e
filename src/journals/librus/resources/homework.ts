import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { JournalEvent } from '../../../domain/model';
import type { RecordBatch } from '../../syncTask';
import { dateSchema, idSchema, optionalTextSchema, refSchema } from '../api/fields';
import { createBatch, fetchRecordList } from '../api/recordList';
import { createStatusError, hasErrorKind } from '../api/responses';
import { createHomeworkAttachment } from '../attachments';
import { findEntry, type LookupEntries } from '../lookups/lookupTable';
import { COURSES, SUBJECTS, USERS } from '../lookups/sharedTables';
import type { TaskContext } from '../taskContext';

const homeworkSchema = z.object({
  Id: idSchema,
  Topic: z.string().trim(),
  Text: optionalTextSchema,
  Date: dateSchema.nullish(),
  DueDate: dateSchema,
  Teacher: refSchema.nullish(),
  Lesson: refSchema.nullish(),
  // The server misspells this name.
  HomeworkAssigmentFiles: z.array(z.object({ Id: idSchema, Name: z.string() })).nullish(),
});

const HOMEWORK = {
  path: 'HomeWorkAssignments',
  rootKey: 'HomeWorkAssignments',
  idPrefix: 'homework-',
  rowSchema: homeworkSchema,
};

type Courses = LookupEntries<{ subjectId: string | null; teacherId: string | null }>;

/** Homework has no subject. Without a course, the teacher's only subject applies. */
function findSubjectId(row: z.infer<typeof homeworkSchema>, courses: Courses): string | null {
  const courseSubjectId = findEntry(courses, row.Lesson)?.subjectId;
  if (courseSubjectId || !row.Teacher) return courseSubjectId ?? null;
  const subjectIds = uniq(
    Object.values(courses)
      .filter(({ teacherId, subjectId }) => teacherId === row.Teacher && subjectId !== null)
      .map(({ subjectId }) => subjectId),
  );
  return subjectIds.length === 1 ? (subjectIds[0] ?? null) : null;
}

/** Through a Konto LIBRUS, homework belongs to the paid add-on. */
async function fetchHomework({ dataApi, reference }: TaskContext) {
  try {
    return await fetchRecordList(dataApi, HOMEWORK);
  } catch (error) {
    const isForbidden = hasErrorKind(error, 'notOffered') && error.details.statusCode === 403;
    throw isForbidden && reference.linkedAccountId ? createStatusError('paidTier', 403) : error;
  }
}

export async function loadHomework(context: TaskContext): Promise<RecordBatch<'homework'>> {
  const { lookups } = context;
  const listRequest = fetchHomework(context);
  lookups.prefetch(COURSES);
  const list = await listRequest;
  const [courses, users] = await Promise.all([
    lookups.resolveAllEntries(
      COURSES,
      list.rows.map((row) => row.Lesson),
    ),
    lookups.resolveEntries(
      USERS,
      list.rows.map((row) => row.Teacher),
    ),
  ]);
  const subjects = await lookups.resolveEntries(
    SUBJECTS,
    list.rows.map((row) => findSubjectId(row, courses)),
  );

  return createBatch(
    list,
    (row, id): JournalEvent => ({
      id,
      type: 'homework',
      date: row.DueDate,
      slot: null,
      subject: findEntry(subjects, findSubjectId(row, courses)),
      topic: row.Topic,
      notes: row.Text,
      startTime: null,
      teacher: findEntry(users, row.Teacher),
      assignedDate: row.Date ?? null,
      attachments: (row.HomeworkAssigmentFiles ?? []).map((file) =>
        createHomeworkAttachment(row.Id, file.Id, file.Name),
      ),
    }),
    context.isInOpenYear,
  );
}
