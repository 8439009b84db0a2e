import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { useLoopProgress } from './useLoopProgress';

const INDETERMINATE_WIDTH_PERCENT = 35;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Omit it while the amount of work is unknown. */
  progress?: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

function IndeterminateFill({ backgroundColor }: { backgroundColor: string }) {
  const loopProgress = useLoopProgress(900);
  const positionStyle = useAnimatedStyle(() => ({
    left: `${loopProgress.get() * (100 - INDETERMINATE_WIDTH_PERCENT)}%`,
  }));
  return (
    <Animated.View
      style={[
        { width: `${INDETERMINATE_WIDTH_PERCENT}%`, height: '100%', backgroundColor },
        positionStyle,
      ]}
    />
  );
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  trackColor = 'surfaceMuted',
  height = progress === undefined ? 3 : 6,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = progress === undefined ? undefined : clamp(progress * 100, 0, 100);
  const valueProps = percent !== undefined && {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native accessibility value is an integer.
    'aria-valuenow': Math.round(percent),
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...valueProps}
      className="overflow-hidden rounded-full"
      style={{ height, backgroundColor: colors[trackColor] }}
    >
      {percent === undefined ? (
        <IndeterminateFill backgroundColor={colors[color]} />
      ) : (
        <View
          className="h-full rounded-full"
          style={{ width: `${percent}%`, backgroundColor: colors[color] }}
        />
      )}
    </View>
  );
}
