import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../text/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `surface` is a filled circle for the screen background; `plain` is for cards and fields. */
  variant?: 'surface' | 'plain';
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'surface' ? 'text' : 'muted',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant === 'surface' && 'bg-surface',
        isDisabled && 'opacity-40',
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Pressable>
  );
}
