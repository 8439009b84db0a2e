import { shallowEqual } from 'react-redux';

import type { Lesson } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';
import { selectLessonEventTypes } from '../../store/timetable/lessonEventSelectors';
import { useProfileId } from '../app/ProfileScope';
import { useIsUnseen } from '../app/useIsUnseen';
import type { LessonMarks } from './useLessonFormatters';

/** Re-renders the caller only when the marks of this `lesson` change. */
export function useLessonMarks(lesson: Lesson): LessonMarks {
  const profileId = useProfileId();
  const eventTypes = useAppSelector(
    (state) => selectLessonEventTypes(state, profileId, lesson),
    shallowEqual,
  );
  const isNew = useIsUnseen('lesson', lesson.id);
  return { eventTypes, isNew };
}
