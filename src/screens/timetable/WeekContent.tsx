import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { ResourcePlaceholder } from '../../components/app/ResourcePlaceholder';
import type { DateString } from '../../domain/model';
import { getWeekStart } from '../../domain/schoolTime';
import { useAppSelector } from '../../store/hooks';
import { selectWeekGrid } from '../../store/timetable/timetableSelectors';
import { useFormatters } from '../../translations/useFormatters';
import { DayList } from './DayList';
import { calculateColumnWidth } from './gridLayout';
import { GridSkeleton } from './GridSkeleton';
import { SingleDayView } from './SingleDayView';
import { WeekGridView } from './WeekGridView';

interface WeekContentProps {
  /** Any day of the week to show. */
  date: DateString;
  onRetry: () => void;
}

export const WeekContent = memo(function WeekContent({ date, onRetry }: WeekContentProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const profileId = useProfileId();
  const weekStart = getWeekStart(date);
  const grid = useAppSelector((state) => selectWeekGrid(state, profileId, weekStart));
  const resourceProps = { resource: 'lessons', weekStart, onRetry } as const;

  if (grid.rows.length === 0) {
    const freeDay = grid.days.every((day) => day.freeDay) ? grid.days.at(-1)?.freeDay : null;
    return (
      <>
        {freeDay ? (
          <EmptyState
            icon="celebration"
            title={freeDay.name ?? t('timetable.emptyWeekTitle')}
            message={t('timetable.freeWeekMessage', { date: formatDayAndMonth(freeDay.endDate) })}
          />
        ) : (
          <ResourcePlaceholder
            {...resourceProps}
            skeleton={<GridSkeleton />}
            emptyState={
              <EmptyState
                title={t('timetable.emptyWeekTitle')}
                message={t('timetable.emptyWeekMessage')}
                action={{ label: t('sync.placeholders.checkAgain'), onPress: onRetry }}
              />
            }
          />
        )}
        {grid.days.map((day) => (
          <DayList key={day.date} day={day} isHiddenWhenEmpty />
        ))}
      </>
    );
  }

  const contentWidth = width - insets.left - insets.right;
  const columnWidth = calculateColumnWidth({ width: contentWidth, fontScale }, grid.days.length);
  return (
    <>
      <ResourceNotice {...resourceProps} />
      {columnWidth === null ? (
        <SingleDayView days={grid.days} initialDate={date} />
      ) : (
        <WeekGridView grid={grid} columnWidth={columnWidth} />
      )}
    </>
  );
});
