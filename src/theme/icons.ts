import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { EventType, LessonState } from '../domain/model';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  test: 'assignment',
  quiz: 'quiz',
  homework: 'edit-note',
  task: 'task-alt',
  other: 'event',
};

export const LESSON_STATE_ICONS: Record<LessonState, IconName> = {
  normal: 'schedule',
  cancelled: 'block',
  substitute: 'swap-horiz',
  shifted: 'redo',
};
