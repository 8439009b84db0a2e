import { clsx } from 'clsx';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { getDisplayedState } from '../../components/lessons/lessonText';
import { useLessonFormatters } from '../../components/lessons/useLessonFormatters';
import type { DateString } from '../../domain/model';
import { getWeekStart } from '../../domain/schoolTime';
import { getDayBounds } from '../../domain/timetable/schoolDay';
import { useAppSelector } from '../../store/hooks';
import { selectDayEvents } from '../../store/timetable/lessonEventSelectors';
import { selectSchoolDay } from '../../store/timetable/timetableSelectors';
import { EVENT_TYPE_ICONS, LESSON_STATE_ICONS } from '../../theme/icons';
import { EVENT_TYPE_TINTS, LESSON_STATE_TINTS } from '../../theme/tints';
import { useFormatters } from '../../translations/useFormatters';

/** When one child's lessons start and end on `date`, with that day's changes and tests. */
export function FamilyDay({ date }: { date: DateString }) {
  const { t } = useTranslation();
  const { formatDayHeading, formatShortDate, formatTime } = useFormatters();
  const { formatTimeRange } = useLessonFormatters();
  const profileId = useProfileId();
  const today = useToday();
  const day = useAppSelector((state) => selectSchoolDay(state, profileId, date));
  const events = useAppSelector((state) => selectDayEvents(state, profileId, date));
  const status = useResourceStatus('lessons', getWeekStart(date));
  const bounds = getDayBounds(day);

  function formatMissingLessons(): string {
    if (day.freeDay) return day.freeDay.name ?? t('timetable.freeDay');
    if (day.lessons.length > 0 || status.state === 'loaded') return t('timetable.noLessons');
    if (status.state !== 'unavailable') return t('family.notDownloaded');
    return t(status.reason === 'notPublished' ? 'family.notPublished' : 'family.notAvailable');
  }

  const changeTags = day.lessons
    .filter(({ state }) => state !== 'normal')
    .map((lesson) => {
      const state = getDisplayedState(lesson);
      const position = lesson.movedTo
        ? t('timetable.movedToShort', { date: formatShortDate(lesson.movedTo.date) })
        : formatTime(lesson.startTime);
      const label = `${t(`common.lessonStates.${state}`)}: ${lesson.subject}, ${position}`;
      return { label, tint: LESSON_STATE_TINTS[state], icon: LESSON_STATE_ICONS[state] };
    });
  const testTags = events
    .filter(({ type }) => type === 'test' || type === 'quiz')
    .map(({ type, subject, topic }) => {
      const label = `${t(`common.eventTypes.${type}`)}: ${subject ?? topic}`;
      return { label, tint: EVENT_TYPE_TINTS[type], icon: EVENT_TYPE_ICONS[type] };
    });
  const tags = uniqBy([...testTags, ...changeTags], ({ label }) => label);

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink text-muted">
          {formatDayHeading(date, today)}
        </Text>
        <Text
          variant={bounds ? 'section' : 'rowTitle'}
          isTabular
          className={clsx('shrink', !bounds && 'font-medium text-muted')}
        >
          {bounds ? formatTimeRange(bounds) : formatMissingLessons()}
        </Text>
      </View>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      )}
    </View>
  );
}
