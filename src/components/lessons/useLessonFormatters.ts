import { useTranslation } from 'react-i18next';

import type { EventType, Lesson, LessonPosition, TimeString } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { formatLessonPosition } from '../../translations/lessonPosition';
import { useFormatters } from '../../translations/useFormatters';
import { formatRoom, formatSlot } from './lessonText';

export interface LessonMarks {
  /** The distinct types of the lesson's events, tests first. */
  eventTypes: EventType[];
  isNew: boolean;
}

export function useLessonFormatters() {
  const { t } = useTranslation();
  const { formatTime, formatMediumDate, formatWeekday } = useFormatters();

  /** `8:00–8:45` */
  function formatTimeRange(range: { startTime: TimeString; endTime: TimeString }): string {
    return `${formatTime(range.startTime)}–${formatTime(range.endTime)}`;
  }

  function formatPosition(position: LessonPosition): string {
    return formatLessonPosition(position, { t, formatMediumDate, formatTime });
  }

  /** Null for a lesson that was not moved. */
  function formatMove({ movedTo, movedFrom }: Lesson): string | null {
    if (movedTo) return t('timetable.movedTo', { position: formatPosition(movedTo) });
    return movedFrom && t('timetable.movedFrom', { position: formatPosition(movedFrom) });
  }

  /** Everything that a row or a cell shows through position, colour and icons. */
  function formatAccessibleLabel(lesson: Lesson, { eventTypes, isNew }: LessonMarks): string {
    const stateText = lesson.state !== 'normal' && t(`common.lessonStates.${lesson.state}`);
    const labels = [
      lesson.subject,
      formatWeekday(lesson.date, 'long'),
      formatSlot(lesson.slot, t),
      formatTimeRange(lesson),
      formatMove(lesson) ?? stateText,
      lesson.groupName,
      lesson.room && formatRoom(lesson.room, t),
      lesson.teacher,
      ...eventTypes.map((type) => t(`common.eventTypes.${type}`)),
      isNew && t('common.new'),
    ];
    return joinParts(labels, ', ');
  }

  return { formatTimeRange, formatPosition, formatMove, formatAccessibleLabel };
}
