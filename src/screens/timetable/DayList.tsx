import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { EventRow } from '../../components/events/EventRow';
import { LessonRow } from '../../components/lessons/LessonRow';
import { useBellClock } from '../../components/lessons/useBellClock';
import { isLessonInProgress } from '../../domain/timetable/lessonProgress';
import type { SchoolDay } from '../../domain/timetable/schoolDay';
import { useAppSelector } from '../../store/hooks';
import { selectEventsWithoutLesson } from '../../store/timetable/lessonEventSelectors';
import { useFormatters } from '../../translations/useFormatters';

interface DayListProps {
  day: SchoolDay;
  /** In a week without lessons, only the days that have events appear. */
  isHiddenWhenEmpty?: boolean;
}

export function DayList({ day, isHiddenWhenEmpty = false }: DayListProps) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const profileId = useProfileId();
  const today = useToday();
  const { bellTime } = useBellClock();
  const events = useAppSelector((state) => selectEventsWithoutLesson(state, profileId, day.date));
  const lessonIds = day.lessons.map(({ id }) => id);
  useMarkSeenOnLeave('lesson', lessonIds);
  if (isHiddenWhenEmpty && events.length === 0) return null;

  return (
    <>
      <SectionHeader title={formatDayHeading(day.date, today)} />
      <RowGroup>
        {day.lessons.length === 0 && !isHiddenWhenEmpty && (
          <ListRow
            title={day.freeDay?.name ?? t('timetable.noLessons')}
            titleClassName="font-medium text-muted"
          />
        )}
        {day.lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isInProgress={day.date === today && isLessonInProgress(lesson, bellTime)}
          />
        ))}
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </>
  );
}
