import { isEqual, pick } from 'es-toolkit';

import type { Lesson, LessonDetails, LessonPosition } from '../../../domain/model';

export const MOVED_ID_SUFFIX = ':moved';

type LessonTime = Pick<Lesson, 'date' | 'slot' | 'startTime' | 'endTime'>;

export type PlannedLesson = LessonTime &
  LessonDetails &
  Pick<Lesson, 'id' | 'groupName' | 'isExtraClass'>;

export interface LessonChange {
  /** The journal's own classification; null when it gives none. */
  type: 'cancellation' | 'move' | 'substitution' | null;
  /** The details and time in force, which equal the planned ones where nothing changed. */
  details: LessonDetails;
  time: LessonTime;
  /** What the teacher's absence means for the class, such as `Zastępstwo`. */
  absenceEffect: string | null;
  note: string | null;
}

const RELEASE_PATTERN = /zwolnieni|okienko/i;

function getPosition({ date, slot, startTime }: LessonTime): LessonPosition {
  return { date, slot, startTime };
}

export function isTimeChanged(plannedTime: LessonTime, time: LessonTime): boolean {
  return time.date !== plannedTime.date || time.startTime !== plannedTime.startTime;
}

/** Returns one lesson, or two for a move: at the old position and at the new one. */
export function applyLessonChange(planned: PlannedLesson, change: LessonChange | null): Lesson[] {
  const lesson: Lesson = {
    ...planned,
    state: 'normal',
    original: null,
    movedFrom: null,
    movedTo: null,
    note: change?.note ?? null,
  };
  if (!change) return [lesson];

  const { type, details, time, absenceEffect } = change;
  const plannedDetails = pick(planned, ['subject', 'teacher', 'room']);
  const original = isEqual(details, plannedDetails) ? null : plannedDetails;

  if (type === 'move' && isTimeChanged(planned, time)) {
    return [
      { ...lesson, state: 'cancelled', movedTo: getPosition(time) },
      {
        ...lesson,
        ...details,
        ...time,
        id: lesson.id + MOVED_ID_SUFFIX,
        state: 'shifted',
        original,
        movedFrom: getPosition(planned),
      },
    ];
  }
  if (type === 'cancellation' || RELEASE_PATTERN.test(absenceEffect ?? '')) {
    return [{ ...lesson, state: 'cancelled' }];
  }
  if (type !== null || original) return [{ ...lesson, ...details, state: 'substitute', original }];
  return [lesson];
}
