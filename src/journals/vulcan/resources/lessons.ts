import { z } from 'zod';

import type { Lesson } from '../../../domain/model';
import { dateSchema, withLegacyNames } from '../schemas/dates';
import {
  employeeNameSchema,
  joinDistinctLines,
  optionalTextSchema,
  roomCodeSchema,
  subjectNameSchema,
  timeSlotSchema,
} from '../schemas/fields';
import { applyLessonChange, type LessonChange, type PlannedLesson } from './lessonChange';

export const LESSON_ID_PREFIX = 'lesson:';

/** With `Change.Type` 0 the lesson takes place, for example without its support teacher. */
const CHANGE_TYPES: Record<number, LessonChange['type']> = {
  1: 'cancellation',
  2: 'substitution',
  3: 'move',
  4: 'cancellation',
};

const changeSchema = z.object({ Type: z.number().nullish() }).nullish();

/** A null field means that the planned value stays. */
export const substitutionSchema = withLegacyNames(
  { DateAt: 'LessonDate', ChangeDateAt: 'ChangeDate', PupilNote: 'Note' },
  z.object({
    ScheduleId: z.number().nullish(),
    DateAt: dateSchema.nullish(),
    ChangeDateAt: dateSchema.nullish(),
    TimeSlot: timeSlotSchema.nullish(),
    Subject: subjectNameSchema.nullish(),
    Event: optionalTextSchema,
    TeacherPrimary: employeeNameSchema,
    Room: roomCodeSchema,
    NoRoom: z.boolean().nullish(),
    ClassAbsence: z.boolean().nullish(),
    TeacherAbsenceEffectName: optionalTextSchema,
    Reason: optionalTextSchema,
    PupilNote: optionalTextSchema,
    Description: optionalTextSchema,
    Change: changeSchema,
  }),
);

/** The row holds the planned lesson, and `Substitution` holds what differs. */
export const lessonSchema = withLegacyNames(
  { DateAt: 'Date' },
  z
    .object({
      Id: z.number(),
      DateAt: dateSchema,
      TimeSlot: timeSlotSchema,
      Subject: subjectNameSchema.nullish(),
      Event: optionalTextSchema,
      TeacherPrimary: employeeNameSchema,
      Room: roomCodeSchema,
      Clazz: z.object({ Key: z.string().nullish() }).nullish(),
      Distribution: z.object({ Name: optionalTextSchema, Shortcut: optionalTextSchema }).nullish(),
      Visible: z.boolean().nullish(),
      Change: changeSchema,
      Substitution: substitutionSchema.nullish(),
    })
    .refine(
      (row) =>
        row.Visible === false ||
        (row.Subject ?? row.Event ?? row.Substitution?.Subject ?? row.Substitution?.Event),
      { path: ['Subject'] },
    ),
);

export type LessonRow = z.infer<typeof lessonSchema>;

function toLessonChange(row: LessonRow, planned: PlannedLesson): LessonChange | null {
  const substitution = row.Substitution;
  const change = substitution?.Change ?? row.Change;
  if (!substitution && !change) return null;

  const absenceEffect = substitution?.TeacherAbsenceEffectName ?? null;
  return {
    type: substitution?.ClassAbsence ? 'cancellation' : (CHANGE_TYPES[change?.Type ?? 0] ?? null),
    details: {
      subject: substitution?.Subject ?? substitution?.Event ?? planned.subject,
      teacher: substitution?.TeacherPrimary ?? planned.teacher,
      room: substitution?.NoRoom ? null : (substitution?.Room ?? planned.room),
    },
    time: {
      date: substitution?.ChangeDateAt ?? substitution?.DateAt ?? row.DateAt,
      ...(substitution?.TimeSlot ?? row.TimeSlot),
    },
    absenceEffect,
    note: joinDistinctLines(
      // The lesson's state already says this.
      absenceEffect === 'Zastępstwo' ? null : absenceEffect,
      substitution?.Reason,
      substitution?.PupilNote,
      substitution?.Description,
    ),
  };
}

export function toLessons(row: LessonRow): Lesson[] {
  // The lesson is for another group of the class.
  if (row.Visible === false) return [];

  const planned: PlannedLesson = {
    id: `${LESSON_ID_PREFIX}${row.Id}:${row.DateAt}`,
    date: row.DateAt,
    ...row.TimeSlot,
    subject: row.Subject ?? row.Event ?? row.Substitution?.Subject ?? row.Substitution?.Event ?? '',
    teacher: row.TeacherPrimary,
    room: row.Room,
    groupName: row.Distribution?.Name ?? row.Distribution?.Shortcut ?? null,
    isExtraClass: false,
  };
  return applyLessonChange(planned, toLessonChange(row, planned));
}
