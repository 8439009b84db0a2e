import { View } from 'react-native';

import { getNameTint, type TintName, TINTS } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../text/Text';
import { TILE_SIZES, type TileSize } from './IconTile';
import { getInitials } from './initials';

const TEXT_VARIANTS = { small: 'tag', medium: 'label', large: 'section' } as const;

interface AvatarProps {
  name: string;
  /** `solid` marks a profile; `soft` any other person. */
  variant?: 'soft' | 'solid';
  size?: TileSize;
  tint?: TintName;
}

export function Avatar({
  name,
  variant = 'soft',
  size = 'medium',
  tint = getNameTint(name),
}: AvatarProps) {
  const { colors, tints } = useTheme();
  const { side } = TILE_SIZES[size];
  const { foreground, background } =
    variant === 'solid'
      ? { foreground: colors.onHero, background: TINTS.light[tint].foreground }
      : tints[tint];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: side, height: side, backgroundColor: background }}
    >
      <Text
        variant={TEXT_VARIANTS[size]}
        allowFontScaling={false}
        className="font-extrabold"
        style={{ color: foreground }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
