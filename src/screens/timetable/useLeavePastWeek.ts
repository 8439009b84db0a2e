import { useEffect, useRef } from 'react';

import type { DateString } from '../../domain/model';
import { getWeekStart } from '../../domain/schoolTime';

/** The app can stay open for days: calls `onLeave` when a new day finds a past week on screen. */
export function useLeavePastWeek(weekStart: DateString, today: DateString, onLeave: () => void) {
  const previousToday = useRef(today);

  useEffect(() => {
    if (previousToday.current === today) return;
    previousToday.current = today;
    if (weekStart < getWeekStart(today)) onLeave();
  }, [weekStart, today, onLeave]);
}
