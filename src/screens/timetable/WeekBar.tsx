import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useIsNarrowScreen } from '../../components/lessons/useIsNarrowScreen';
import type { DateString } from '../../domain/model';
import { useAppSelector } from '../../store/hooks';
import { selectWeekGrid } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';

interface WeekBarProps {
  weekStart: DateString;
  isDefaultWeek: boolean;
  onStep: (weekCount: number) => void;
  onReset: () => void;
}

export function WeekBar({ weekStart, isDefaultWeek, onStep, onReset }: WeekBarProps) {
  const { t } = useTranslation();
  const { formatWeekRange } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const profileId = useProfileId();
  const endDate = useAppSelector(
    (state) => selectWeekGrid(state, profileId, weekStart).days.at(-1)?.date ?? weekStart,
  );

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <Text
        variant={isNarrowScreen ? 'section' : 'headline'}
        role="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="flex-1 font-extrabold"
      >
        {formatWeekRange(weekStart, endDate)}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t('timetable.previousWeek')}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="today"
        color={isDefaultWeek ? 'text' : 'accent'}
        label={t('timetable.currentWeek')}
        onPress={onReset}
      />
      <IconButton icon="chevron-right" label={t('timetable.nextWeek')} onPress={() => onStep(1)} />
    </View>
  );
}
