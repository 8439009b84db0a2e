import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { DateString, Timestamp } from '../../domain/model';
import { getToday } from '../../domain/schoolTime';

/** Calls `onTick` at each multiple of `intervalMs`, and when the app returns to the foreground. */
function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        onTick();
        scheduleTick();
      },
      intervalMs - (Date.now() % intervalMs),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Evaluates `getValue` every `intervalMs`, and re-renders only when its result differs. */
export function useClockValue<Value extends string | number | boolean | null>(
  intervalMs: number,
  getValue: (now: Timestamp) => Value,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => subscribeToClock(intervalMs, onTick),
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => {
    const now = Date.now();
    return getValue(now - (now % intervalMs));
  });
}

/** The current time, rounded down to a multiple of `intervalMs`. */
export function useNow(intervalMs: number): Timestamp {
  return useClockValue(intervalMs, (now) => now);
}

export function useToday(): DateString {
  return useClockValue(millisecondsInMinute, getToday);
}
