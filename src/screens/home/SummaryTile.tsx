import { clsx } from 'clsx';
import { View } from 'react-native';

import { Card, Icon, IconTile, Text } from '../../components';
import { useIsNarrowScreen } from '../../components/lessons/useIsNarrowScreen';
import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';
import { MISSING_VALUE } from '../../translations/numberFormatters';

interface SummaryTileProps {
  icon: IconName;
  tint: TintName;
  value: string;
  label: string;
  'aria-label': string;
  onPress: () => void;
}

export function SummaryTile({ icon, tint, value, label, ...cardProps }: SummaryTileProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card
      isPadded={false}
      className={clsx('min-w-[28%] grow gap-1 py-2.5', isNarrowScreen ? 'px-2.5' : 'px-3')}
      {...cardProps}
    >
      <View className={clsx('flex-row items-center', isNarrowScreen ? 'gap-1' : 'gap-2')}>
        {isNarrowScreen ? (
          <Icon name={icon} tint={tint} size={18} />
        ) : (
          <IconTile icon={icon} tint={tint} size="small" />
        )}
        <Text
          variant={isNarrowScreen ? 'section' : 'headline'}
          className={value === MISSING_VALUE ? 'font-medium text-muted' : 'font-extrabold'}
        >
          {value}
        </Text>
      </View>
      <Text variant={isNarrowScreen ? 'caption' : 'detail'}>{label}</Text>
    </Card>
  );
}
