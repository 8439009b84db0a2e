import { z } from 'zod';

import { optionalTextSchema, personNameSchema, refSchema } from '../api/fields';
import { defineLookupTable, type LookupTable } from './lookupTable';

/** Defines a table that maps an id to the text in the field `textKey`. */
export function defineTextTable(
  path: string,
  rootKey: string,
  textKey: string,
): LookupTable<string | null> {
  const textSchema = z.object({ [textKey]: optionalTextSchema });
  return defineLookupTable(
    path,
    rootKey,
    textSchema.transform((row) => row[textKey] ?? null),
  );
}

export const SUBJECTS = defineTextTable('Subjects', 'Subjects', 'Name');

export const USERS = defineLookupTable('Users', 'Users', personNameSchema);

export const CLASSROOMS = defineLookupTable(
  'Classrooms',
  'Classrooms',
  z
    .object({ Symbol: optionalTextSchema, Name: optionalTextSchema })
    .transform((room) => room.Symbol ?? room.Name),
);

/** A row of `Lessons` is a course: the only link from attendance and homework to a subject. */
export const COURSES = defineLookupTable(
  'Lessons',
  'Lessons',
  z.object({ Subject: refSchema.nullish(), Teacher: refSchema.nullish() }).transform((course) => ({
    subjectId: course.Subject ?? null,
    teacherId: course.Teacher ?? null,
  })),
);
