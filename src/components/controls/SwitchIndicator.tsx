import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/useTheme';

const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11 };
const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) },
      { scale: withSpring(isOn ? 1 : 0.72, SPRING) },
    ],
  }));
  const backgroundColor = isOn ? colors.onAccent : colors.muted;
  return (
    <View className={clsx('w-12 rounded-full p-[3px]', isOn ? 'bg-accent' : 'bg-surface-muted')}>
      <Animated.View style={[THUMB_STYLE, { backgroundColor }, positionStyle]} />
    </View>
  );
}
