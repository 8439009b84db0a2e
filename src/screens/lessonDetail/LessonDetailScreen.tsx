import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollScreen } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfileId } from '../../components/app/ProfileScope';
import { useIsUnseen } from '../../components/app/useIsUnseen';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { formatSlot } from '../../components/lessons/lessonText';
import type { RootScreenProps } from '../../routes/routeParams';
import { useAppSelector } from '../../store/hooks';
import { selectLesson } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import { LessonChanges } from './LessonChanges';
import { LessonHero } from './LessonHero';
import { LessonEvents, LessonFacts, ParallelLessons } from './LessonSections';

export function LessonDetailScreen({ navigation, route }: RootScreenProps<'LessonDetail'>) {
  const { lessonId } = route.params;
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const profileId = useProfileId();
  const lesson = useAppSelector((state) => selectLesson(state, profileId, lessonId));
  const isUnseen = useIsUnseen('lesson', lessonId);
  // Timetable clears the marks of its week as this screen covers it.
  const [wasUnseenOnOpen] = useState(isUnseen);
  useMarkSeenOnLeave('lesson', [lessonId]);

  if (!lesson) {
    return (
      <ScrollScreen header={<BackHeader title={t('timetable.detail.title')} />}>
        <EmptyState
          variant="unavailable"
          icon="event-busy"
          title={t('timetable.detail.missingTitle')}
          message={t('timetable.detail.missingMessage')}
        />
      </ScrollScreen>
    );
  }

  const { date, slot } = lesson.movedTo ?? lesson;
  const initialValues = { date, slot, subject: lesson.subject };

  return (
    <ScrollScreen
      header={
        <BackHeader title={formatSlot(lesson.slot, t)} subtitle={formatLongDate(lesson.date)} />
      }
      footer={
        <Button
          icon="add"
          label={t('timetable.detail.addEvent')}
          onPress={() => navigation.navigate('EventEditor', { initialValues })}
        />
      }
    >
      <LessonHero lesson={lesson} isNew={wasUnseenOnOpen || isUnseen} />
      <LessonChanges lesson={lesson} />
      <LessonFacts lesson={lesson} />
      <LessonEvents lesson={lesson} />
      <ParallelLessons lesson={lesson} />
    </ScrollScreen>
  );
}
