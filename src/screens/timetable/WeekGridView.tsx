import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import { useToday } from '../../components/app/useClock';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { useBellClock } from '../../components/lessons/useBellClock';
import { findGridPosition, type WeekGrid } from '../../domain/timetable/weekGrid';
import { SCREEN_MARGIN } from '../../theme/shape';
import { CurrentTimeLine } from './CurrentTimeLine';
import { DayHeader } from './DayHeader';
import { CARD_MARGIN, CARD_PADDING, CELL_GAP, GUTTER_WIDTH } from './gridLayout';
import { GridRow } from './GridRow';

interface FreeDayColumnProps {
  name: string | null;
  dayIndex: number;
  width: number;
}

function FreeDayColumn({ name, dayIndex, width }: FreeDayColumnProps) {
  const { t } = useTranslation();
  return (
    <View
      className="absolute inset-y-0 items-center justify-center rounded-[10px] bg-background"
      style={{ width, left: GUTTER_WIDTH + CELL_GAP + dayIndex * (width + CELL_GAP) }}
    >
      <View className="w-64 -rotate-90">
        <Text variant="label" numberOfLines={2} className="text-center text-muted">
          {name ?? t('timetable.freeDay')}
        </Text>
      </View>
    </View>
  );
}

export function WeekGridView({ grid, columnWidth }: { grid: WeekGrid; columnWidth: number }) {
  const today = useToday();
  const { bellTime } = useBellClock();
  const todayIndex = grid.days.findIndex(({ date }) => date === today);
  const isCurrentWeek = todayIndex !== -1;
  const currentTime = useMemo(
    () => (isCurrentWeek ? { date: today, time: bellTime } : null),
    [isCurrentWeek, today, bellTime],
  );
  const lessonIds = grid.days.flatMap((day) => day.lessons.map(({ id }) => id));
  useMarkSeenOnLeave('lesson', lessonIds);
  const hasLessonsToday = Boolean(grid.days[todayIndex]?.lessons.length);
  const linePosition = hasLessonsToday ? findGridPosition(grid.rows, bellTime) : null;

  return (
    <Card
      isPadded={false}
      className="py-2"
      style={{
        marginHorizontal: CARD_MARGIN - SCREEN_MARGIN,
        paddingHorizontal: CARD_PADDING,
        gap: CELL_GAP,
      }}
    >
      <View className="flex-row" style={{ gap: CELL_GAP, paddingLeft: GUTTER_WIDTH + CELL_GAP }}>
        {grid.days.map(({ date }) => (
          <DayHeader key={date} date={date} isToday={date === today} width={columnWidth} />
        ))}
      </View>
      <View className="min-h-64" style={{ gap: CELL_GAP }}>
        {grid.days.map(
          ({ date, freeDay }, dayIndex) =>
            freeDay && (
              <FreeDayColumn
                key={date}
                name={freeDay.name}
                dayIndex={dayIndex}
                width={columnWidth}
              />
            ),
        )}
        {grid.rows.map((row, rowIndex) => (
          <CurrentTimeLine
            key={row.key}
            time={bellTime}
            fraction={linePosition?.rowIndex === rowIndex ? linePosition.fraction : null}
            dayIndex={todayIndex}
            columnWidth={columnWidth}
          >
            <GridRow row={row} columnWidth={columnWidth} currentTime={currentTime} />
          </CurrentTimeLine>
        ))}
      </View>
    </Card>
  );
}
