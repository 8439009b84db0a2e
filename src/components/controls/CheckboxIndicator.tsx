import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING } from '../../theme/motion';
import { Icon } from '../text/Icon';

export function CheckboxIndicator({ isChecked }: { isChecked: boolean }) {
  const markStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.3, SPRING) }],
  }));
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full border-2',
        isChecked ? 'border-success bg-success' : 'border-muted',
      )}
    >
      <Animated.View style={markStyle}>
        <Icon name="check" color="surface" size={18} />
      </Animated.View>
    </View>
  );
}
