import { View } from 'react-native';

import { Text } from '..';
import type { LoginMethod } from '../../journals/loginMethod';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/useTheme';

const SYSTEM_TINTS = ['rose', 'sky', 'green'] as const;

/** The method's first letter, in a colour that the methods of one system share. */
export function LoginMethodTile({ method }: { method: LoginMethod }) {
  const { tints } = useTheme();
  const { adapters } = useServices().sessions;
  const systemIndex = adapters.findIndex(({ loginMethods }) => loginMethods.includes(method));
  const tint = SYSTEM_TINTS[systemIndex] ?? 'gray';
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-tile"
      style={{ backgroundColor: tints[tint].background }}
    >
      <Text variant="rowTitle" tint={tint} allowFontScaling={false} className="font-extrabold">
        {method.name.charAt(0)}
      </Text>
    </View>
  );
}
