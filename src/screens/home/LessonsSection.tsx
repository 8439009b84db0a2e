import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { useToday } from '../../components/app/useClock';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { LessonRow } from '../../components/lessons/LessonRow';
import { useBellClock } from '../../components/lessons/useBellClock';
import type { Lesson, TimeString } from '../../domain/model';
import { getWeekStart } from '../../domain/schoolTime';
import { getRemainingLessons, isLessonInProgress } from '../../domain/timetable/lessonProgress';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayedDay } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import { SectionPlaceholder } from './SectionPlaceholder';

/** `bellTime` is null when `lessons` are on a later day. */
function LessonList({ lessons, bellTime }: { lessons: Lesson[]; bellTime: TimeString | null }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const remainingLessons = bellTime === null ? lessons : getRemainingLessons(lessons, bellTime);
  return (
    <RowGroup>
      {(isExpanded ? lessons : remainingLessons).map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          isInProgress={bellTime !== null && isLessonInProgress(lesson, bellTime)}
        />
      ))}
      {remainingLessons.length < lessons.length && (
        <Button
          variant="text"
          icon={isExpanded ? 'unfold-less' : 'unfold-more'}
          label={t(isExpanded ? 'home.lessons.showRemaining' : 'home.lessons.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

export const LessonsSection = memo(function LessonsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayHeading } = useFormatters();
  const profileId = useProfileId();
  const today = useToday();
  const { now, bellTime } = useBellClock();
  const day = useAppSelector((state) => selectDisplayedDay(state, profileId, now));
  const weekStatus = useResourceStatus('lessons', getWeekStart(today));

  return (
    <>
      <SectionHeader
        title={day ? formatDayHeading(day.date, today) : t('home.lessons.title')}
        action={{
          label: t('common.tabs.timetable'),
          'aria-label': t('home.lessons.open'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Timetable', params: { date: day?.date } }),
        }}
      />
      {day && <ResourceNotice resource="lessons" weekStart={getWeekStart(day.date)} />}
      {day ? (
        <LessonList lessons={day.lessons} bellTime={day.date === today ? bellTime : null} />
      ) : (
        <SectionPlaceholder
          status={weekStatus}
          emptyIcon="event-available"
          emptyTitle={t('home.lessons.empty')}
        />
      )}
    </>
  );
});
