import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { PageIllustration } from '../brand/PageIllustration';
import { Button, type ButtonAction } from '../buttons/Button';
import { Text } from '../text/Text';

const VARIANTS = {
  empty: { icon: 'check', badgeColor: 'success' },
  noResults: { icon: 'search', badgeColor: 'muted' },
  offline: { icon: 'cloud-off', badgeColor: 'warning' },
  failed: { icon: 'priority-high', badgeColor: 'accent' },
  unavailable: { icon: 'block', badgeColor: 'muted' },
} as const;

type EmptyStateVariant = keyof typeof VARIANTS;

interface EmptyStateProps {
  variant?: EmptyStateVariant;
  /** Each variant has a default title and icon. */
  title?: string;
  icon?: IconName;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ variant = 'empty', title, icon, message, action }: EmptyStateProps) {
  const { t } = useTranslation();
  const { icon: defaultIcon, badgeColor } = VARIANTS[variant];
  return (
    <View className="grow items-center justify-center gap-1.5 px-4 py-10">
      <PageIllustration icon={icon ?? defaultIcon} badgeColor={badgeColor} />
      <Text variant="headline" role="heading" className="mt-3 text-center font-bold">
        {title ?? t(`common.states.${variant}`)}
      </Text>
      {message ? <Text className="max-w-80 text-center text-muted">{message}</Text> : null}
      {action && <Button {...action} className="mt-4 min-w-40" />}
    </View>
  );
}
