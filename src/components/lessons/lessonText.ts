import type { TFunction } from 'i18next';

import type { Lesson, LessonState } from '../../domain/model';
import { joinParts } from '../../domain/text';

/** The old position of a moved lesson is stored as cancelled, but reads as moved. */
export function getDisplayedState(lesson: Lesson): LessonState {
  return lesson.movedTo ? 'shifted' : lesson.state;
}

/** Journals write the first name first, and separate co-teachers with commas. */
function splitTeacherName(teacher: string): string[] {
  const [firstTeacher = ''] = teacher.split(',');
  return firstTeacher.trim().split(/\s+/);
}

export function getTeacherSurname(teacher: string): string {
  return splitTeacherName(teacher).at(-1) ?? teacher;
}

/** `A. Nowak` */
export function abbreviateTeacher(teacher: string): string {
  const [firstName = '', ...otherNames] = splitTeacherName(teacher);
  if (otherNames.length === 0) return firstName;
  return `${firstName.charAt(0)}. ${getTeacherSurname(teacher)}`;
}

/** `Room 24` or `Room B12`. A name, such as `Sala gimnastyczna`, gets no prefix. */
export function formatRoom(room: string, t: TFunction): string {
  return /^\S{0,2}\d/.test(room) ? t('common.room', { room }) : room;
}

/** `Lesson 3` or `Extra class` */
export function formatSlot(slot: number | null, t: TFunction): string {
  return slot === null ? t('timetable.extraClass') : t('common.lessonNumber', { slot });
}

/** `Room 24 · A. Nowak`; empty when the lesson has neither. */
export function formatRoomAndTeacher({ room, teacher }: Lesson, t: TFunction): string {
  return joinParts([room && formatRoom(room, t), teacher && abbreviateTeacher(teacher)]);
}
