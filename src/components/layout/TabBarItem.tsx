import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { IconName } from '../../theme/icons';
import { SPRING } from '../../theme/motion';
import { RADII, TAB_BAR_HEIGHT } from '../../theme/shape';
import { useTheme } from '../../theme/useTheme';
import { CountBadge } from '../badges/CountBadge';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface TabBarItemProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function TabBarItem({ icon, label, isSelected, badgeCount = 0, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pillStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? 1 : 0,
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, SPRING) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={
        badgeCount > 0 ? `${label}, ${t('common.newCount', { count: badgeCount })}` : label
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="shrink grow items-center gap-0.5 pt-1.5 active:opacity-60"
      style={{ height: TAB_BAR_HEIGHT }}
    >
      <View className="h-[30px] w-14 items-center justify-center">
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius: RADII.button, backgroundColor: colors.accentSoft },
            pillStyle,
          ]}
        />
        <View>
          <Icon name={icon} color={isSelected ? 'accent' : 'muted'} />
        </View>
        <CountBadge count={badgeCount} className="absolute -top-1 left-8" />
      </View>
      <Text
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={clsx('font-semibold', isSelected && 'text-accent')}
      >
        {label}
      </Text>
    </Pressable>
  );
}
