import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, SubjectTile, Tag, Text } from '../../components';
import { getDisplayedState } from '../../components/lessons/lessonText';
import { useIsNarrowScreen } from '../../components/lessons/useIsNarrowScreen';
import { useLessonFormatters } from '../../components/lessons/useLessonFormatters';
import type { Lesson } from '../../domain/model';
import { isLessonHeld } from '../../domain/timetable/schoolDay';
import { LESSON_STATE_ICONS } from '../../theme/icons';
import { LESSON_STATE_TINTS } from '../../theme/tints';
import { useIsLargeText } from '../../theme/useIsLargeText';

export function LessonHero({ lesson, isNew }: { lesson: Lesson; isNew: boolean }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useLessonFormatters();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const state = getDisplayedState(lesson);

  return (
    <HeroCard accessible className="gap-2">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <SubjectTile subject={lesson.subject} />}
        <Text variant="headline" className="flex-1 text-on-hero">
          {lesson.subject}
        </Text>
      </View>
      <Text
        variant={isNarrowScreen || isLargeText ? 'title' : 'display'}
        className={clsx(isLessonHeld(lesson) ? 'text-on-hero' : 'text-hero-muted line-through')}
      >
        {formatTimeRange(lesson)}
      </Text>
      {(state !== 'normal' || isNew) && (
        <View className="flex-row flex-wrap gap-1.5">
          <Tag
            label={t(`common.lessonStates.${state}`)}
            tint={LESSON_STATE_TINTS[state]}
            icon={LESSON_STATE_ICONS[state]}
          />
          {isNew && <Tag label={t('common.new')} tint="red" />}
        </View>
      )}
    </HeroCard>
  );
}
