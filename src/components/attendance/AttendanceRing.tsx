import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { getAttendanceLevel } from './attendanceAppearance';

const SIZE = 76;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Decorative: the hero card states the same percentage as text. */
export function AttendanceRing({ percentage }: { percentage: number | null }) {
  const { colors } = useTheme();
  // The hero card is dark in both themes.
  const levelColors = {
    normal: colors.heroSuccess,
    low: COLORS.dark.warning,
    critical: colors.heroAccent,
  };
  return (
    <View aria-hidden style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.heroTrack} />
        {percentage !== null && percentage > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={levelColors[getAttendanceLevel(percentage)]}
            strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
    </View>
  );
}
