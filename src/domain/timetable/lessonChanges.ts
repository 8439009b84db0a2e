import type { Lesson, LessonDetails } from '../model';

const DETAIL_FIELDS = ['subject', 'teacher', 'room'] as const;

interface DetailChange {
  field: keyof LessonDetails;
  previous: string;
  current: string | null;
}

/** Omits a field whose planned value is unknown, since the journal may only have left it out. */
export function getDetailChanges(lesson: Lesson): DetailChange[] {
  return DETAIL_FIELDS.flatMap((field) => {
    const previous = lesson.original?.[field];
    const current = lesson[field];
    return previous && previous !== current ? [{ field, previous, current }] : [];
  });
}
