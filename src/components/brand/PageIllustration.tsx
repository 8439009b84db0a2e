import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../text/Icon';

interface PageIllustrationProps {
  icon: IconName;
  badgeColor: ColorName;
}

export function PageIllustration({ icon, badgeColor }: PageIllustrationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={164} height={148} viewBox="0 0 164 148">
        <G transform="rotate(5 80 74)">
          <Rect x={28} y={12} width={108} height={122} rx={18} fill={colors.surfaceMuted} />
        </G>
        <G transform="rotate(-6 74 74)">
          <Rect x={18} y={12} width={112} height={124} rx={18} fill={colors.surface} />
          <Path
            d="M18 36h112M18 56h112M18 76h112M18 96h112M18 116h112"
            stroke={colors.surfaceMuted}
            strokeWidth={2}
          />
          <Path d="M40 12v124" stroke={colors.accent} strokeWidth={2} />
        </G>
      </Svg>
      <View
        className="absolute bottom-1 right-1 h-14 w-14 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[badgeColor] }}
      >
        <Icon name={icon} color="surface" size={28} />
      </View>
    </View>
  );
}
