import type { DeepLink } from '../domain/deepLink';
import type { Lesson, Timestamp } from '../domain/model';
import { countDaysBetween, toSchoolDate, toSchoolDateTime } from '../domain/schoolTime';
import { joinParts } from '../domain/text';
import { selectWidgetProfile } from '../services/background/widgetUpdates';
import { formatFirstNames } from '../services/notifications/describeChange';
import { selectResourceStatus } from '../store/journal/journalSelectors';
import type { RootState } from '../store/rootReducer';
import { selectDisplayedDay } from '../store/timetable/timetableSelectors';
import type { Localizer } from '../translations/localizer';

export interface DayContent {
  state: 'day';
  link: DeepLink;
  /** `Today`, `Tomorrow` or a weekday. */
  title: string;
  /** The date, which stays true when the system delays a redraw past midnight, and the name. */
  subtitle: string;
  lessons: Lesson[];
  /** The number of leading `lessons` that have ended. */
  finishedCount: number;
}

export interface MessageContent {
  state: 'noProfile' | 'noData' | 'noLessons' | 'unavailable' | 'unreadable';
  link: DeepLink;
}

export type WidgetContent = DayContent | MessageContent;

const EMPTY_STATES = {
  pending: 'noData',
  failed: 'noData',
  loaded: 'noLessons',
  unavailable: 'unavailable',
} as const;

/** The widget profile's cache must be loaded. */
export function getWidgetContent(
  state: RootState,
  now: Timestamp,
  { formatDayHeading, formatShortDate, formatWeekday }: Localizer,
): WidgetContent {
  const profile = selectWidgetProfile(state);
  if (!profile) return { state: 'noProfile', link: { target: 'home' } };

  const day = selectDisplayedDay(state, profile.id, now);
  const link: DeepLink = { target: 'timetable', profileId: profile.id, date: day?.date };
  if (!day) {
    return { state: EMPTY_STATES[selectResourceStatus(state, profile.id, 'lessons').state], link };
  }

  const { date, lessons } = day;
  const today = toSchoolDate(now);
  const isTodayOrTomorrow = countDaysBetween(today, date) <= 1;
  const dateTime = toSchoolDateTime(now);
  const currentIndex = lessons.findIndex(({ endTime }) => `${date} ${endTime}` > dateTime);
  return {
    state: 'day',
    link,
    title: isTodayOrTomorrow ? formatDayHeading(date, today) : formatWeekday(date, 'long'),
    subtitle: joinParts([formatShortDate(date), formatFirstNames([profile])]),
    lessons,
    finishedCount: currentIndex === -1 ? lessons.length : currentIndex,
  };
}
