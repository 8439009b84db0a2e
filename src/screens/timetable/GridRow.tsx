import { memo } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '../../components';
import type { DateString, TimeString } from '../../domain/model';
import { isLessonInProgress } from '../../domain/timetable/lessonProgress';
import type { WeekGridRow } from '../../domain/timetable/weekGrid';
import { useFormatters } from '../../translations/useFormatters';
import { CELL_GAP, GUTTER_WIDTH, PARALLEL_CELL_GAP } from './gridLayout';
import { LessonCell } from './LessonCell';

interface CurrentTime {
  date: DateString;
  time: TimeString;
}

interface GridRowProps {
  row: WeekGridRow;
  columnWidth: number;
  /** Null outside the current week. */
  currentTime: CurrentTime | null;
}

export const GridRow = memo(function GridRow({ row, columnWidth, currentTime }: GridRowProps) {
  const { formatTime } = useFormatters();
  // Rounded down, so that two cells never wrap by a fraction of a point.
  const parallelCellWidth = Math.floor((columnWidth - PARALLEL_CELL_GAP) / 2);

  return (
    <View className="flex-row" style={{ gap: CELL_GAP }}>
      <View aria-hidden className="items-center pt-1" style={{ width: GUTTER_WIDTH }}>
        {row.slot === null ? (
          <Icon name="add" size={18} />
        ) : (
          <Text variant="label" className="font-extrabold">
            {row.slot}
          </Text>
        )}
        <Text variant="caption" maxFontSizeMultiplier={1.1}>
          {formatTime(row.startTime)}
        </Text>
      </View>
      {row.cells.map((lessons, dayIndex) => (
        <View
          key={dayIndex}
          className="flex-row flex-wrap content-stretch justify-between"
          style={{ width: columnWidth, rowGap: PARALLEL_CELL_GAP }}
        >
          {lessons.map((lesson) => (
            <LessonCell
              key={lesson.id}
              lesson={lesson}
              width={lessons.length > 1 ? parallelCellWidth : columnWidth}
              rowStartTime={row.startTime}
              isInProgress={
                currentTime?.date === lesson.date && isLessonInProgress(lesson, currentTime.time)
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
});
