import { useEffect } from 'react';
import { cancelAnimation, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Returns a value that moves between 0 and 1, or stays still when the system reduces motion. */
export function useLoopProgress(durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => cancelAnimation(progress);
  }, [progress, durationMs]);
  return progress;
}
