import { createContext, useContext } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';
import { type Tint, type TintName, TINTS } from './tints';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tints: Record<TintName, Tint>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light, tints: TINTS.light },
  dark: { scheme: 'dark', colors: COLORS.dark, tints: TINTS.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
