import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', tint, label }: IconProps) {
  const { colors, tints } = useTheme();
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={tint ? tints[tint].foreground : colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
