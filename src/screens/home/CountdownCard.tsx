import { millisecondsInSecond } from 'date-fns/constants';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { HeroCard } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useClockValue, useToday } from '../../components/app/useClock';
import { useIsSyncing } from '../../components/app/useRefresh';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { getWeekStart } from '../../domain/schoolTime';
import { createBellSchedule } from '../../domain/timetable/countdown';
import { useAppSelector } from '../../store/hooks';
import { selectBellOffset, selectSchoolDay } from '../../store/timetable/timetableSelectors';
import { BellCountdown } from './BellCountdown';
import { DayOffCard } from './DayOffCard';

/** Reserves the card's height during the first sync, so that the content below does not jump. */
function CountdownSkeleton() {
  if (!useIsSyncing()) return null;
  return (
    <HeroCard aria-hidden className="gap-3 py-1">
      <View className="h-3 w-1/3 rounded-full bg-hero-track" />
      <View className="h-[54px] w-1/2 rounded-tile bg-hero-track" />
      <View className="h-1.5 rounded-full bg-hero-track" />
      <View className="h-3 w-2/3 rounded-full bg-hero-track" />
    </HeroCard>
  );
}

export const CountdownCard = memo(function CountdownCard() {
  const profileId = useProfileId();
  const today = useToday();
  const day = useAppSelector((state) => selectSchoolDay(state, profileId, today));
  const bellOffsetSec = useAppSelector(selectBellOffset);
  const weekStatus = useResourceStatus('lessons', getWeekStart(today));
  const schedule = useMemo(() => createBellSchedule(day, bellOffsetSec), [day, bellOffsetSec]);
  const hasBellsLeft = useClockValue(millisecondsInSecond, (now) =>
    schedule.some(({ endsAt }) => now < endsAt),
  );

  if (hasBellsLeft) return <BellCountdown day={day} schedule={schedule} />;
  // A day without stored lessons is a day off only if its week has been loaded.
  const isDayKnown = day.lessons.length > 0 || day.freeDay || weekStatus.state === 'loaded';
  if (isDayKnown) return <DayOffCard day={day} />;
  return weekStatus.state === 'pending' && <CountdownSkeleton />;
});
