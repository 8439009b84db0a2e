import { renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { ThemeProvider } from './ThemeProvider';
import { useTheme } from './useTheme';

function renderTheme(preference) {
  return renderHook(useTheme, {
    wrapper: ({ children }) => <ThemeProvider preference={preference}>{children}</ThemeProvider>,
  });
}

describe('ThemeProvider', () => {
  it('provides the dark colours for the dark preference on a light system', () => {
    expect(renderTheme('dark').result.current.colors.background).toBe('#1E1E24');
  });

  it('sets the native appearance to the preference', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    renderTheme('dark');
    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});
