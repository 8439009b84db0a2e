import type { LessonPosition } from '../domain/model';
import type { Localizer } from './localizer';

/** `Thu, 14 January, lesson 2`. The date is absolute, because a notification outlasts its day. */
export function formatLessonPosition(
  { date, slot, startTime }: Pick<LessonPosition, 'date' | 'slot'> & Partial<LessonPosition>,
  { t, formatMediumDate, formatTime }: Pick<Localizer, 't' | 'formatMediumDate' | 'formatTime'>,
): string {
  const dateText = formatMediumDate(date);
  if (slot !== null) return t('timetable.slotPosition', { date: dateText, slot });
  return startTime ? `${dateText}, ${formatTime(startTime)}` : dateText;
}
