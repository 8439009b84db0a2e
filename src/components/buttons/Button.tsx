import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '../../theme/icons';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const FILLED_CLASSES = 'min-h-[52px] rounded-button px-5 py-2.5';

const VARIANTS = {
  primary: { classes: `${FILLED_CLASSES} bg-accent`, color: 'onAccent' },
  secondary: { classes: `${FILLED_CLASSES} bg-surface`, color: 'text' },
  tonal: { classes: `${FILLED_CLASSES} bg-surface-muted`, color: 'text' },
  destructive: { classes: `${FILLED_CLASSES} bg-accent-soft`, color: 'accent' },
  text: { classes: 'min-h-11 min-w-11 px-1', color: 'accent' },
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  'aria-label': accessibleLabel = label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 active:opacity-70',
        classes,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={20} />}
      <Text
        variant={variant === 'text' ? 'label' : 'rowTitle'}
        className="shrink text-center font-bold"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
