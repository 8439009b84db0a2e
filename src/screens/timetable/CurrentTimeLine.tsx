import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeString } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';
import { CELL_GAP, GUTTER_WIDTH } from './gridLayout';

interface CurrentTimeLineProps {
  time: TimeString;
  /** From 0 at the top of the parent row to 1 at its bottom. */
  fraction: number;
  dayIndex: number;
  columnWidth: number;
}

/** Faint outside today's column, where a full line would read as a struck-through lesson. */
export function CurrentTimeLine({ time, fraction, dayIndex, columnWidth }: CurrentTimeLineProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const columnLeft = dayIndex * (columnWidth + CELL_GAP);
  return (
    <View
      accessible
      role="img"
      aria-label={t('timetable.currentTime', { time: formatTime(time) })}
      className="pointer-events-none absolute right-0 -mt-1 h-2 justify-center"
      style={{ top: `${fraction * 100}%`, left: GUTTER_WIDTH }}
    >
      <View className="h-px bg-accent opacity-30" />
      <View className="absolute top-0 flex-row items-center" style={{ left: columnLeft - 1 }}>
        <View className="h-2 w-2 rounded-full bg-accent" />
        <View className="h-0.5 bg-accent opacity-60" style={{ width: columnWidth - 2 }} />
      </View>
    </View>
  );
}
