import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { TimeString, Timestamp } from '../../domain/model';
import { toSchoolTime } from '../../domain/schoolTime';
import { useAppSelector } from '../../store/hooks';
import { selectBellOffset } from '../../store/timetable/timetableSelectors';
import { useClockValue } from '../app/useClock';

/**
 * Re-renders once a minute, at the second at which the school's bell would ring. `bellTime` is the
 * time on the bell's clock, so it compares directly with the times of a lesson.
 */
export function useBellClock(): { now: Timestamp; bellTime: TimeString } {
  const offsetMs = useAppSelector(selectBellOffset) * millisecondsInSecond;
  const bellTimestamp = useClockValue(
    millisecondsInSecond,
    (now) => Math.floor((now - offsetMs) / millisecondsInMinute) * millisecondsInMinute,
  );
  return { now: bellTimestamp + offsetMs, bellTime: toSchoolTime(bellTimestamp) };
}
