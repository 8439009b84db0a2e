import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../text/Icon';

export const TILE_SIZES = {
  small: { side: 32, iconSize: 19, borderRadius: 10 },
  medium: { side: 40, iconSize: 22, borderRadius: 12 },
  large: { side: 56, iconSize: 30, borderRadius: 16 },
} as const;

export type TileSize = keyof typeof TILE_SIZES;

interface IconTileProps {
  icon: IconName;
  tint: TintName;
  size?: TileSize;
}

export function IconTile({ icon, tint, size = 'medium' }: IconTileProps) {
  const { tints } = useTheme();
  const { side, iconSize, borderRadius } = TILE_SIZES[size];
  return (
    <View
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius, backgroundColor: tints[tint].background }}
    >
      <Icon name={icon} tint={tint} size={iconSize} />
    </View>
  );
}
