import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import type { ButtonAction } from '../buttons/Button';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const VARIANTS = {
  offline: { icon: 'cloud-off', tint: 'amber' },
  warning: { icon: 'warning', tint: 'amber' },
  error: { icon: 'error', tint: 'red' },
  info: { icon: 'info', tint: 'sky' },
  success: { icon: 'check-circle', tint: 'green' },
} as const;

/** A longer action label would squeeze the message, so it goes below it. */
const MAX_INLINE_ACTION_LENGTH = 13;

interface BannerProps {
  variant: keyof typeof VARIANTS;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  className?: string;
}

export function Banner({ variant, message, icon, action, className }: BannerProps) {
  const { tint, icon: defaultIcon } = VARIANTS[variant];
  const { foreground, background } = useTheme().tints[tint];
  const isStacked = useIsLargeText() || (action?.label.length ?? 0) > MAX_INLINE_ACTION_LENGTH;
  return (
    <View
      className={clsx(
        'rounded-field border px-3.5',
        !isStacked && 'flex-row items-center gap-3',
        className,
      )}
      // The border separates the cool tints from the lavender screen background.
      style={{ backgroundColor: background, borderColor: `${foreground}26` }}
    >
      <View
        accessible
        role={variant === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        className={clsx('flex-row items-center gap-2.5 py-3', !isStacked && 'flex-1')}
      >
        <Icon name={icon ?? defaultIcon} tint={tint} size={20} />
        <Text variant="label" tint={tint} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action['aria-label']}
          onPress={() => action.onPress()}
          className={clsx(
            'min-h-11 min-w-11 justify-center active:opacity-60',
            isStacked && '-mt-3 ml-[30px] py-3',
          )}
        >
          <Text variant="label" tint={tint} className="font-extrabold underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
