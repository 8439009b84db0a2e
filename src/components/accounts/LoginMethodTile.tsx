import { View } from 'react-native';

import { Text } from '..';
import type { LoginMethod } from '../../journals/loginMethod';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/useTheme';
import { TILE_SIZES, type TileSize } from '../badges/IconTile';

const SYSTEM_TINTS = ['rose', 'sky', 'green'] as const;

interface LoginMethodTileProps {
  method: LoginMethod;
  size?: TileSize;
}

/** The method's first letter, in a colour that the methods of one system share. */
export function LoginMethodTile({ method, size = 'medium' }: LoginMethodTileProps) {
  const { tints } = useTheme();
  const { adapters } = useServices().sessions;
  const systemIndex = adapters.findIndex(({ loginMethods }) => loginMethods.includes(method));
  const tint = SYSTEM_TINTS[systemIndex] ?? 'gray';
  const { side, borderRadius } = TILE_SIZES[size];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius, backgroundColor: tints[tint].background }}
    >
      <Text variant="rowTitle" tint={tint} allowFontScaling={false} className="font-extrabold">
        {method.name.charAt(0)}
      </Text>
    </View>
  );
}
