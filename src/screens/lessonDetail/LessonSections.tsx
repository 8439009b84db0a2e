import { useTranslation } from 'react-i18next';

import { DetailRow, IconTile, ListRow, RowGroup, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { EventRow } from '../../components/events/EventRow';
import { LessonRow } from '../../components/lessons/LessonRow';
import type { Lesson } from '../../domain/model';
import { getDetailChanges } from '../../domain/timetable/lessonChanges';
import { useAppSelector } from '../../store/hooks';
import { selectLessonEvents } from '../../store/timetable/lessonEventSelectors';
import { selectSchoolDay } from '../../store/timetable/timetableSelectors';

const FACTS = [
  { field: 'teacher', labelKey: 'timetable.detail.teacher', icon: 'person' },
  { field: 'room', labelKey: 'timetable.detail.room', icon: 'meeting-room' },
  { field: 'groupName', labelKey: 'timetable.detail.group', icon: 'groups' },
  { field: 'note', labelKey: 'timetable.detail.note', icon: 'sticky-note-2' },
] as const;

/** Omits the fields that `LessonChanges` shows. */
export function LessonFacts({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const changedFields = new Set<string>(getDetailChanges(lesson).map(({ field }) => field));
  const rows = FACTS.flatMap(({ field, labelKey, icon }) => {
    const value = changedFields.has(field) ? null : lesson[field];
    return value ? [<DetailRow key={field} icon={icon} label={t(labelKey)} value={value} />] : [];
  });
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}

export function LessonEvents({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const events = useAppSelector((state) => selectLessonEvents(state, profileId, lesson));
  return (
    <>
      <SectionHeader title={t('timetable.detail.events')} />
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <ListRow
            title={t('timetable.detail.noEvents')}
            titleClassName="font-medium text-muted"
            leading={<IconTile icon="task-alt" tint="gray" />}
          />
        )}
      </RowGroup>
    </>
  );
}

/** The other groups' lessons, whose grid cells are half as wide as a thumb. */
export function ParallelLessons({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const day = useAppSelector((state) => selectSchoolDay(state, profileId, lesson.date));
  const parallelLessons = day.lessons.filter(
    ({ id, startTime }) => id !== lesson.id && startTime === lesson.startTime,
  );
  if (parallelLessons.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('timetable.detail.parallelLessons')} />
      <RowGroup>
        {parallelLessons.map((parallelLesson) => (
          <LessonRow key={parallelLesson.id} lesson={parallelLesson} />
        ))}
      </RowGroup>
    </>
  );
}
