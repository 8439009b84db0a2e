import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import type { Settings } from '../domain/model';
import { ThemeScope } from './ThemeScope';
import { ThemeContext, THEMES } from './useTheme';

type ThemeProviderProps = PropsWithChildren<{ preference: Settings['theme'] }>;

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The keyboard and the native pickers follow the native appearance.
  useEffect(() => {
    colorScheme.set(preference);
  }, [preference]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </ThemeContext>
  );
}
