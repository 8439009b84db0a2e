import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';

/** Tracks focus, and returns the `TextInput` props that every field shares. */
export function useInputProps({ style, onFocus, onBlur }: TextInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const sharedProps: TextInputProps = {
    placeholderTextColor: colors.muted,
    cursorColor: colors.text,
    maxFontSizeMultiplier: 2,
    // The field's border is the focus indicator.
    style: [{ outlineWidth: 0, outlineStyle: 'solid' }, style],
    onFocus: (event) => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, sharedProps };
}
