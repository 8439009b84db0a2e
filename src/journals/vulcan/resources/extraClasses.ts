import { z } from 'zod';

import type { Lesson } from '../../../domain/model';
import { dateSchema, timeSchema, withLegacyNames } from '../schemas/dates';
import {
  employeeNameSchema,
  joinDistinctLines,
  optionalTextSchema,
  roomCodeSchema,
  timeSlotSchema,
} from '../schemas/fields';
import {
  applyLessonChange,
  isTimeChanged,
  type LessonChange,
  type PlannedLesson,
} from './lessonChange';

export const EXTRA_CLASS_ID_PREFIX = 'extraClass:';

/** The journal's own term, in the language of the other subject names. */
const DEFAULT_TITLE = 'Zajęcia dodatkowe';

const substitutionSchema = withLegacyNames(
  { DateAt: 'Date', LessonDateAt: 'LessonDate' },
  z.object({
    DateAt: dateSchema.nullish(),
    LessonDateAt: dateSchema.nullish(),
    TimeStart: timeSchema.nullish(),
    TimeEnd: timeSchema.nullish(),
    Teacher: employeeNameSchema,
    Room: roomCodeSchema,
    NoRoom: z.boolean().nullish(),
    ClassAbsence: z.boolean().nullish(),
    TeacherAbsenceEffectName: optionalTextSchema,
    Reason: optionalTextSchema,
    PupilNote: optionalTextSchema,
  }),
);

export const extraClassSchema = withLegacyNames(
  { DateAt: 'Date' },
  z.object({
    Id: z.number(),
    DateAt: dateSchema,
    TimeSlot: timeSlotSchema,
    Teacher: employeeNameSchema,
    Room: roomCodeSchema,
    SchedulePupilDescription: optionalTextSchema,
    ScheduleDescription: optionalTextSchema,
    ExtraDescription: optionalTextSchema,
    Substitution: substitutionSchema.nullish(),
  }),
);

function toLessonChange(
  substitution: z.infer<typeof substitutionSchema>,
  planned: PlannedLesson,
): LessonChange {
  const { DateAt, LessonDateAt, TeacherAbsenceEffectName, Reason, PupilNote } = substitution;
  const time = {
    // It is not known which of the two dates is the destination of a move.
    date: [DateAt, LessonDateAt].find((date) => date && date !== planned.date) ?? planned.date,
    slot: null,
    startTime: substitution.TimeStart ?? planned.startTime,
    endTime: substitution.TimeEnd ?? planned.endTime,
  };
  const moveType = isTimeChanged(planned, time) ? 'move' : null;
  return {
    type: substitution.ClassAbsence ? 'cancellation' : moveType,
    details: {
      subject: planned.subject,
      teacher: substitution.Teacher ?? planned.teacher,
      room: substitution.NoRoom ? null : (substitution.Room ?? planned.room),
    },
    time,
    absenceEffect: TeacherAbsenceEffectName,
    note: joinDistinctLines(TeacherAbsenceEffectName, Reason, PupilNote),
  };
}

export function toExtraClassLessons(row: z.infer<typeof extraClassSchema>): Lesson[] {
  const title = row.SchedulePupilDescription ?? row.ScheduleDescription ?? row.ExtraDescription;
  const planned: PlannedLesson = {
    id: `${EXTRA_CLASS_ID_PREFIX}${row.Id}:${row.DateAt}`,
    date: row.DateAt,
    ...row.TimeSlot,
    subject: title ?? DEFAULT_TITLE,
    teacher: row.Teacher,
    room: row.Room,
    groupName: null,
    isExtraClass: true,
  };
  const change = row.Substitution ? toLessonChange(row.Substitution, planned) : null;
  return applyLessonChange(planned, change);
}
