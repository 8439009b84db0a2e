import { daysInWeek } from 'date-fns/constants';
import { useCallback, useEffect, useLayoutEffect } from 'react';

import { ScrollScreen } from '../../components';
import { useProfile } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { addDaysToDate, getWeekStart } from '../../domain/schoolTime';
import type { TabScreenProps } from '../../routes/routeParams';
import { useServices } from '../../services/ServicesContext';
import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultGridDate } from '../../store/timetable/timetableSelectors';
import { RefreshWeekButton } from './RefreshWeekButton';
import { useLeavePastWeek } from './useLeavePastWeek';
import { useWeekRefresh } from './useWeekRefresh';
import { WeekBar } from './WeekBar';
import { WeekContent } from './WeekContent';
import { WeekSwipeArea } from './WeekSwipeArea';

export function TimetableScreen({ navigation, route }: TabScreenProps<'Timetable'>) {
  const { journalSync } = useServices();
  const { id: profileId, isEnrolled, features } = useProfile();
  const today = useToday();
  const defaultDate = useAppSelector((state) => selectDefaultGridDate(state, profileId, today));
  const date = route.params?.date ?? defaultDate;
  const weekStart = getWeekStart(date);
  const { isRefreshing, onRefresh } = useWeekRefresh(weekStart);
  const problem = useAppSelector((state) => selectSyncProblem(state, profileId));
  const hasTimetable = isEnrolled && features.includes('lessons');
  const canLoad = hasTimetable && problem !== 'offline' && problem !== 'needsRelogin';

  useEffect(() => {
    if (canLoad) void journalSync.loadWeekIfStale(profileId, weekStart);
  }, [journalSync, profileId, weekStart, canLoad]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => hasTimetable && <RefreshWeekButton weekStart={weekStart} />,
    });
  }, [navigation, weekStart, hasTimetable]);

  const resetWeek = useCallback(() => navigation.setParams({ date: undefined }), [navigation]);
  useLeavePastWeek(weekStart, today, resetWeek);

  const stepWeek = useCallback(
    (weekCount: number) =>
      navigation.setParams({ date: addDaysToDate(weekStart, weekCount * daysInWeek) }),
    [navigation, weekStart],
  );

  return (
    <ScrollScreen
      edges={[]}
      isRefreshing={isRefreshing}
      onRefresh={hasTimetable ? onRefresh : undefined}
      header={
        features.includes('lessons') && (
          <WeekBar
            weekStart={weekStart}
            isDefaultWeek={weekStart === getWeekStart(defaultDate)}
            onStep={stepWeek}
            onReset={resetWeek}
          />
        )
      }
    >
      <WeekSwipeArea weekStart={weekStart} onStep={stepWeek}>
        {/* The key makes a change of week count as leaving, which clears its "New" marks. */}
        <WeekContent key={weekStart} date={date} onRetry={onRefresh} />
      </WeekSwipeArea>
    </ScrollScreen>
  );
}
