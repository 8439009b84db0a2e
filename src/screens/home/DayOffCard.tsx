import { isWeekend } from 'date-fns/isWeekend';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, Icon, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { toCalendarDate } from '../../domain/schoolTime';
import { getDayBounds, isLessonHeld, type SchoolDay } from '../../domain/timetable/schoolDay';
import { useAppSelector } from '../../store/hooks';
import { selectNextSchoolDay } from '../../store/timetable/timetableSelectors';
import type { IconName } from '../../theme/icons';
import { useFormatters } from '../../translations/useFormatters';

const REASON_ICONS = {
  lessonsOver: 'done-all',
  allCancelled: 'event-busy',
  weekend: 'weekend',
  noLessons: 'celebration',
} satisfies Record<string, IconName>;

function getDayOffReason({ date, lessons, freeDay }: SchoolDay): keyof typeof REASON_ICONS {
  if (lessons.length > 0) return lessons.some(isLessonHeld) ? 'lessonsOver' : 'allCancelled';
  return !freeDay && isWeekend(toCalendarDate(date)) ? 'weekend' : 'noLessons';
}

/** The hero card when no bell is left on `day`, which is today. */
export function DayOffCard({ day }: { day: SchoolDay }) {
  const { t } = useTranslation();
  const { formatLongDate, formatRelativeDay, formatDayAndMonth, formatTime } = useFormatters();
  const profileId = useProfileId();
  const nextDay = useAppSelector((state) => selectNextSchoolDay(state, profileId, day.date));
  const nextBounds = nextDay && getDayBounds(nextDay);
  const { date, freeDay } = day;
  const reason = getDayOffReason(day);

  return (
    <HeroCard accessible className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="detail" className="text-hero-muted">
            {formatLongDate(date)}
          </Text>
          <Text variant="title" className="text-on-hero">
            {freeDay?.name ?? t(`home.countdown.${reason}`)}
          </Text>
        </View>
        <Icon name={REASON_ICONS[reason]} color="heroAccent" size={36} />
      </View>
      {freeDay && freeDay.endDate > date && (
        <Text variant="label" className="text-on-hero">
          {t('home.countdown.freeUntil', { date: formatDayAndMonth(freeDay.endDate) })}
        </Text>
      )}
      {nextDay && nextBounds && (
        <Text variant="detail" className="text-hero-muted">
          {t('home.countdown.nextSchoolDay', {
            day: formatRelativeDay(nextDay.date, date),
            time: formatTime(nextBounds.startTime),
          })}
        </Text>
      )}
    </HeroCard>
  );
}
