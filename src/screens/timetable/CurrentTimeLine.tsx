import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeString } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';
import { CELL_GAP, GUTTER_WIDTH } from './gridLayout';

const DOT_SIZE = 8;

interface CurrentTimeLineProps {
  time: TimeString;
  /** From 0 at the top of the row to 1 at its bottom; null when the line is in another row. */
  fraction: number | null;
  dayIndex: number;
  columnWidth: number;
  /** The row. */
  children: ReactNode;
}

/** Passes behind the cells, because a line over their text would read as a cancelled lesson. */
export function CurrentTimeLine(props: CurrentTimeLineProps) {
  const { time, fraction, dayIndex, columnWidth, children } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (fraction === null) return children;

  const top = `${fraction * 100}%` as const;
  const columnLeft = GUTTER_WIDTH + CELL_GAP + dayIndex * (columnWidth + CELL_GAP);
  const dotOffset = DOT_SIZE - CELL_GAP / 2;
  return (
    <View>
      <View
        className="absolute -right-1 -mt-px h-0.5 bg-accent"
        style={{ top, left: GUTTER_WIDTH }}
      />
      {children}
      <View
        accessible
        role="img"
        aria-label={t('timetable.currentTime', { time: formatTime(time) })}
        className="pointer-events-none absolute -mt-1 flex-row justify-between"
        style={{ top, left: columnLeft - dotOffset, width: columnWidth + 2 * dotOffset }}
      >
        <View className="h-2 w-2 rounded-full bg-accent" />
        <View className="h-2 w-2 rounded-full bg-accent" />
      </View>
    </View>
  );
}
