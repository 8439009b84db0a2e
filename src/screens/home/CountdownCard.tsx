import { millisecondsInSecond } from 'date-fns/constants';
import { memo, useMemo } from 'react';

import { useProfileId } from '../../components/app/ProfileScope';
import { useClockValue, useToday } from '../../components/app/useClock';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { getWeekStart } from '../../domain/schoolTime';
import { createBellSchedule } from '../../domain/timetable/countdown';
import { useAppSelector } from '../../store/hooks';
import { selectBellOffset, selectSchoolDay } from '../../store/timetable/timetableSelectors';
import { BellCountdown } from './BellCountdown';
import { DayOffCard } from './DayOffCard';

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
  return isDayKnown ? <DayOffCard day={day} /> : null;
});
