import { z } from 'zod';

import type { Student } from '../../domain/model';
import { parseValue } from '../parseResponse';

const studentReferenceSchema = z.object({
  linkedAccountId: z.string().nullable(),
  classId: z.string().nullable(),
  unitId: z.string().nullable(),
  hasPointGrades: z.boolean(),
  hasDescriptiveGrades: z.boolean(),
  /** The index is the lesson number. */
  lessonStartTimes: z.array(z.string().nullable()),
});

/** The content of `Student.journalReference`. */
export type StudentReference = z.infer<typeof studentReferenceSchema>;

export function getStudentReference(student: Student): StudentReference {
  return parseValue(studentReferenceSchema, student.journalReference, 'journalReference');
}
