import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '../../theme/colors';

/** The same drawing as assets/source/icon.svg. */
export function AppLogo({ size = 72 }: { size?: number }) {
  const { t } = useTranslation();
  const { hero, heroTrack, heroMargin, onHero } = COLORS.light;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} fill={hero} />
        <Path d="M0 25h100M0 42h100M0 59h100M0 76h100" stroke={heroTrack} strokeWidth={1} />
        <Path d="M26 0v100" stroke={heroMargin} strokeWidth={3} />
        <Path d="M42 25h11v28l10-11h13L62 57.5 77 76H63.5L53 62v14H42z" fill={onHero} />
      </Svg>
    </View>
  );
}
