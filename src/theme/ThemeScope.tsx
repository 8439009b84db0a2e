import { mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { COLORS, getColorVariableName } from './colors';
import { useTheme } from './useTheme';

const COLOR_VARIABLES = mapValues(COLORS, (colors) =>
  vars(mapKeys(colors, (_color, colorName) => getColorVariableName(colorName))),
);

/** Defines the variables behind the colour classes. Each root view, such as a Modal, needs one. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
      {children}
    </View>
  );
}
