import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import type { AgendaEvent, DateString } from '../../domain/model';
import { toCalendarDate } from '../../domain/schoolTime';
import { useAppSelector } from '../../store/hooks';
import { selectEventsWithoutLesson } from '../../store/timetable/lessonEventSelectors';
import { EVENT_TYPE_ICONS } from '../../theme/icons';
import { EVENT_TYPE_TINTS } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';
import { useFormatters } from '../../translations/useFormatters';

interface DayHeaderProps {
  date: DateString;
  isToday: boolean;
  width: number;
}

function EventChip({ event }: { event: AgendaEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tints } = useTheme();
  const tint = EVENT_TYPE_TINTS[event.type];
  return (
    <Pressable
      role="button"
      aria-label={`${t(`common.eventTypes.${event.type}`)}: ${event.topic}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      className="min-h-11 justify-center gap-0.5 rounded-[10px] px-1 active:opacity-60"
      style={{ backgroundColor: tints[tint].background }}
    >
      <Icon name={EVENT_TYPE_ICONS[event.type]} tint={tint} size={15} />
      <Text
        variant="caption"
        tint={tint}
        numberOfLines={1}
        className={clsx('font-semibold', event.isDone && 'line-through')}
      >
        {event.topic}
      </Text>
    </Pressable>
  );
}

/** The date of a column, above the day's events that belong to no lesson. */
export const DayHeader = memo(function DayHeader({ date, isToday, width }: DayHeaderProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekday } = useFormatters();
  const profileId = useProfileId();
  const events = useAppSelector((state) => selectEventsWithoutLesson(state, profileId, date));
  const longDate = formatLongDate(date);

  return (
    <View className="gap-1" style={{ width }}>
      <View
        accessible
        role="heading"
        aria-label={isToday ? `${longDate}, ${t('common.days.today')}` : longDate}
        className="items-center"
      >
        <Text variant="detail" className={clsx(isToday && 'font-bold text-accent')}>
          {formatWeekday(date)}
        </Text>
        <View
          className={clsx(
            'min-h-[30px] min-w-[30px] items-center justify-center rounded-full',
            isToday && 'bg-accent',
          )}
        >
          <Text variant="rowTitle" className={clsx('font-bold', isToday && 'text-on-accent')}>
            {toCalendarDate(date).getDate()}
          </Text>
        </View>
      </View>
      {events.map((event) => (
        <EventChip key={event.id} event={event} />
      ))}
    </View>
  );
});
