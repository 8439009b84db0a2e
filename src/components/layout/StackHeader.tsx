import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  backKind?: 'back' | 'close';
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  onBack,
  backKind = 'back',
  action,
}: StackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 pb-3 pt-2">
      {onBack && (
        <IconButton
          icon={backKind === 'back' ? 'arrow-back' : 'close'}
          label={t(`common.actions.${backKind}`)}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        <Text variant="section" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
