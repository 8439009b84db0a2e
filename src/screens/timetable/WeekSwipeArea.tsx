import { useLayoutEffect, useMemo, useRef, type PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DateString } from '../../domain/model';
import { SPRING } from '../../theme/motion';

/** A drag must move this far sideways, before it moves `MAX_VERTICAL_DRIFT`, to be a swipe. */
const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DRIFT = 12;

/** With the screen margin, this leaves both edges to the system's back gesture. */
const EDGE_INSET = 12;

const MIN_SWIPE_DISTANCE = 64;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTRY_OFFSET = 48;

interface WeekSwipeAreaProps {
  weekStart: DateString;
  onStep: (weekCount: number) => void;
}

export function WeekSwipeArea({
  weekStart,
  onStep,
  children,
}: PropsWithChildren<WeekSwipeAreaProps>) {
  const offsetX = useSharedValue(0);
  const previousWeekStart = useRef(weekStart);

  useLayoutEffect(() => {
    if (weekStart === previousWeekStart.current) return;
    const entryOffset = weekStart > previousWeekStart.current ? ENTRY_OFFSET : -ENTRY_OFFSET;
    previousWeekStart.current = weekStart;
    offsetX.set(withSequence(withTiming(entryOffset, { duration: 0 }), withSpring(0, SPRING)));
  }, [weekStart, offsetX]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .hitSlop({ horizontal: -EDGE_INSET })
        .onUpdate(({ translationX }) => {
          offsetX.set(translationX * DRAG_RATIO);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          offsetX.set(withSpring(0, SPRING));
          const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
          if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
            scheduleOnRN(onStep, distance < 0 ? 1 : -1);
          }
        }),
    [offsetX, onStep],
  );

  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[{ flexGrow: 1, gap: 12 }, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
