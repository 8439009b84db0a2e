import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { millisecondsInSecond } from 'date-fns/constants';
import { lowerFirst, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { HeroCard, ProgressBar, Text } from '../../components';
import { useNow } from '../../components/app/useClock';
import { formatRoom, formatRoomAndTeacher } from '../../components/lessons/lessonText';
import { useIsNarrowScreen } from '../../components/lessons/useIsNarrowScreen';
import { formatCountdown, getCountdown, type BellInterval } from '../../domain/timetable/countdown';
import { getDayBounds, type SchoolDay } from '../../domain/timetable/schoolDay';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useFormatters } from '../../translations/useFormatters';

const MAX_INLINE_COUNTDOWN_LENGTH = 'mm:ss'.length;

interface BellCountdownProps {
  day: SchoolDay;
  schedule: BellInterval[];
}

function formatSubjects({ lessons }: BellInterval): string {
  return uniq(lessons.map(({ subject }) => subject)).join(' / ');
}

function IntervalSummary({ interval, isStacked }: { interval: BellInterval; isStacked: boolean }) {
  const { t } = useTranslation();
  const alignmentClass = !isStacked && 'text-right';
  return (
    <View className={clsx(!isStacked && 'flex-1 pb-1.5')}>
      <Text variant="rowTitle" className={clsx('font-bold text-on-hero', alignmentClass)}>
        {formatSubjects(interval)}
      </Text>
      {interval.lessons.map((lesson) => (
        <Text key={lesson.id} variant="detail" className={clsx('text-hero-muted', alignmentClass)}>
          {formatRoomAndTeacher(lesson, t)}
        </Text>
      ))}
    </View>
  );
}

/** The only component that renders every second. */
export function BellCountdown({ day, schedule }: BellCountdownProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const countdown = getCountdown(schedule, useNow(millisecondsInSecond));
  if (countdown.status !== 'inLesson' && countdown.status !== 'beforeLesson') return null;

  const interval = countdown.status === 'inLesson' ? countdown.current : countdown.next;
  const [lesson] = interval.lessons;
  const remainingTime = formatCountdown(countdown.remainingSeconds);
  const isStacked =
    isLargeText || isNarrowScreen || remainingTime.length > MAX_INLINE_COUNTDOWN_LENGTH;

  function formatNextLesson(next: BellInterval | null): string {
    if (!next) return t('home.countdown.lastLesson');
    const [{ startTime, room }] = next.lessons;
    const values = { subject: formatSubjects(next), time: formatTime(startTime) };
    if (!room || next.lessons.length > 1) return t('home.countdown.next', values);
    return t('home.countdown.nextInRoom', { ...values, room: lowerFirst(formatRoom(room, t)) });
  }

  let heading: string;
  let footer: string;
  if (countdown.status === 'inLesson') {
    heading =
      lesson.slot === null
        ? t('home.countdown.extraClassEnds')
        : t('home.countdown.lessonEnds', { slot: lesson.slot });
    footer = formatNextLesson(countdown.next);
  } else {
    heading = t(`home.countdown.${countdown.isFirstLesson ? 'schoolStarts' : 'breakEnds'}`);
    footer = t(`home.countdown.${countdown.isFirstLesson ? 'dayBounds' : 'nextStart'}`, {
      startTime: formatTime(lesson.startTime),
      endTime: formatTime(getDayBounds(day)?.endTime ?? lesson.endTime),
    });
  }

  return (
    <Pressable
      role="button"
      className="active:opacity-80"
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
    >
      <HeroCard>
        <Text variant="detail" className="text-hero-muted">
          {heading}
        </Text>
        <View className={clsx('mb-2', !isStacked && 'flex-row items-end gap-3')}>
          <Text variant="hero">{remainingTime}</Text>
          <IntervalSummary interval={interval} isStacked={isStacked} />
        </View>
        {countdown.status === 'inLesson' && (
          <View aria-hidden className="mb-2">
            <ProgressBar
              label={t('home.countdown.progress')}
              progress={countdown.progress}
              color="heroAccent"
              trackColor="heroTrack"
            />
          </View>
        )}
        <Text variant="detail" className="text-hero-muted">
          {footer}
        </Text>
      </HeroCard>
    </Pressable>
  );
}
