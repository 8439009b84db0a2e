import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const RULE_SPACING = 28;

/** `className` styles the content area to the right of the margin line. */
export function HeroCard({ className, children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View className="overflow-hidden rounded-hero bg-hero" {...viewProps}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={64} height={RULE_SPACING} patternUnits="userSpaceOnUse">
              <Rect y={RULE_SPACING - 1} width={64} height={1} fill={colors.heroRule} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
          <Rect x={20} width={2} height="100%" fill={colors.heroMargin} />
        </Svg>
      </View>
      <View className="py-4 pl-[38px] pr-5">
        <View className={className}>{children}</View>
      </View>
    </View>
  );
}
