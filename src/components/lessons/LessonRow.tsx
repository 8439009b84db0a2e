import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { isLessonHeld } from '../../domain/timetable/schoolDay';
import { getCompactSubjectName } from '../../theme/subjects';
import { EVENT_TYPE_TINTS, LESSON_STATE_TINTS, type TintName } from '../../theme/tints';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';
import { SubjectTile } from '../badges/SubjectTile';
import { Tag } from '../badges/Tag';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';
import { formatRoomAndTeacher, getDisplayedState } from './lessonText';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useLessonFormatters } from './useLessonFormatters';
import { useLessonMarks } from './useLessonMarks';

interface LessonRowProps {
  lesson: Lesson;
  isInProgress?: boolean;
}

function LessonTimes({ lesson }: { lesson: Lesson }) {
  const { formatTime } = useFormatters();
  return (
    <View className="min-w-11">
      <Text variant="label" isTabular className="font-bold">
        {formatTime(lesson.startTime)}
      </Text>
      <Text variant="detail" isTabular>
        {formatTime(lesson.endTime)}
      </Text>
    </View>
  );
}

export const LessonRow = memo(function LessonRow({ lesson, isInProgress = false }: LessonRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange, formatMove, formatAccessibleLabel } = useLessonFormatters();
  const marks = useLessonMarks(lesson);
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  const state = getDisplayedState(lesson);
  const tagProps: { label: string; tint: TintName }[] = marks.eventTypes.map((type) => ({
    label: t(`common.eventTypes.${type}`),
    tint: EVENT_TYPE_TINTS[type],
  }));
  if (state !== 'normal') {
    tagProps.unshift({ label: t(`common.lessonStates.${state}`), tint: LESSON_STATE_TINTS[state] });
  }
  if (isInProgress) tagProps.unshift({ label: t('timetable.now'), tint: 'green' });
  if (marks.isNew) tagProps.push({ label: t('common.new'), tint: 'red' });
  const tags = tagProps.map((props) => <Tag key={props.label} {...props} />);
  const hasTrailingTag = tags.length === 1 && !isNarrowScreen && !isLargeText;

  const details = [
    isLargeText && formatTimeRange(lesson),
    lesson.movedTo ? formatMove(lesson) : formatRoomAndTeacher(lesson, t),
  ];

  return (
    <ListRow
      title={getCompactSubjectName(lesson.subject)}
      detail={joinParts(details, '\n')}
      aria-label={formatAccessibleLabel(lesson, marks)}
      isStruckThrough={!isLessonHeld(lesson)}
      leading={
        !isLargeText && (
          <>
            <LessonTimes lesson={lesson} />
            <SubjectTile subject={lesson.subject} />
          </>
        )
      }
      titleTrailing={hasTrailingTag && tags}
      onPress={() =>
        navigation.dispatch(StackActions.push('LessonDetail', { lessonId: lesson.id }))
      }
    >
      {tags.length > 0 && !hasTrailingTag && (
        <View className="mt-1 flex-row flex-wrap gap-1">{tags}</View>
      )}
    </ListRow>
  );
});
