import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text } from '../../components';
import { getDisplayedState, getTeacherSurname } from '../../components/lessons/lessonText';
import { useLessonFormatters } from '../../components/lessons/useLessonFormatters';
import { useLessonMarks } from '../../components/lessons/useLessonMarks';
import type { Lesson, TimeString } from '../../domain/model';
import { isLessonHeld } from '../../domain/timetable/schoolDay';
import { EVENT_TYPE_ICONS, LESSON_STATE_ICONS } from '../../theme/icons';
import { getSubjectAppearance } from '../../theme/subjects';
import { TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useFormatters } from '../../translations/useFormatters';
import { fitSubjectName } from './gridLayout';

const MIN_WIDE_CELL_WIDTH = 56;
const MIN_FULL_CELL_WIDTH = 40;

interface LessonCellProps {
  lesson: Lesson;
  width: number;
  /** The cell shows the lesson's own start time when it differs from this one. */
  rowStartTime: TimeString;
  isInProgress: boolean;
}

function NewMark() {
  const { t } = useTranslation();
  return (
    <View className="absolute -right-0.5 -top-1.5 rounded-full border border-surface bg-accent px-1">
      <Text
        variant="caption"
        allowFontScaling={false}
        numberOfLines={1}
        className="font-bold text-[9px] leading-[11px] text-on-accent"
      >
        {t('common.new')}
      </Text>
    </View>
  );
}

export const LessonCell = memo(function LessonCell({
  lesson,
  width,
  rowStartTime,
  isInProgress,
}: LessonCellProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatShortDate, formatTime } = useFormatters();
  const { formatAccessibleLabel } = useLessonFormatters();
  const marks = useLessonMarks(lesson);

  const isHeld = isLessonHeld(lesson);
  const { shortName, tint: subjectTint } = getSubjectAppearance(lesson.subject);
  const tint = isHeld ? subjectTint : 'gray';
  const isFullCell = width >= MIN_FULL_CELL_WIDTH;
  const isWideCell = width >= MIN_WIDE_CELL_WIDTH;
  const padding = isWideCell ? 4 : 3;
  const nameVariant = isWideCell ? 'tag' : 'caption';
  const nameFontSize = TEXT_STYLES[nameVariant].fontSize * fontScale;

  const state = getDisplayedState(lesson);
  const stateIcons = state === 'normal' ? [] : [LESSON_STATE_ICONS[state]];
  const eventIcons = marks.eventTypes.map((type) => EVENT_TYPE_ICONS[type]);
  const icons = [...stateIcons, ...eventIcons].slice(0, 2);

  function formatDetail(): string | null {
    if (lesson.movedTo) {
      return t('timetable.movedToShort', { date: formatShortDate(lesson.movedTo.date) });
    }
    if (lesson.startTime !== rowStartTime) return formatTime(lesson.startTime);
    return lesson.teacher && getTeacherSurname(lesson.teacher);
  }

  return (
    <Pressable
      role="button"
      aria-label={formatAccessibleLabel(lesson, marks)}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
      className={clsx(
        'min-h-[60px] rounded-[10px] py-1.5 active:opacity-60',
        !isFullCell && 'items-center',
      )}
      style={{
        width,
        paddingHorizontal: isFullCell ? padding : 0,
        backgroundColor: isHeld ? tints[tint].background : colors.surface,
      }}
    >
      {/* Borders are overlays, so that they take no width from the text. */}
      {!isHeld && (
        <View className="absolute inset-0 rounded-[10px] border border-dashed border-muted" />
      )}
      {isInProgress && <View className="absolute -inset-0.5 rounded-tile border-2 border-accent" />}
      <Text
        variant={nameVariant}
        tint={tint}
        numberOfLines={1}
        className={clsx('font-bold', !isHeld && 'line-through')}
      >
        {fitSubjectName(shortName, width - 2 * padding, nameFontSize)}
      </Text>
      {isFullCell && (
        <Text variant="caption" tint={tint} numberOfLines={1}>
          {formatDetail()}
        </Text>
      )}
      <View
        className={clsx(
          'mt-auto max-w-full items-center',
          isFullCell ? 'flex-row' : 'flex-col-reverse',
        )}
      >
        <Text
          variant="caption"
          tint={tint}
          numberOfLines={1}
          className={clsx('font-semibold', isFullCell && 'flex-1')}
        >
          {lesson.movedTo ? null : lesson.room?.replace(/^sala\s+/i, '')}
        </Text>
        <View className="flex-row">
          {icons.map((icon) => (
            <Icon key={icon} name={icon} tint={tint} size={isFullCell ? 15 : 12} />
          ))}
        </View>
      </View>
      {marks.isNew && <NewMark />}
    </Pressable>
  );
});
