import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface DetailRowProps {
  label: string;
  value: string;
  icon?: IconName;
}

export function DetailRow({ label, value, icon }: DetailRowProps) {
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && <Icon name={icon} color="muted" size={22} />}
      <View className="flex-1">
        <Text variant="detail">{label}</Text>
        <Text variant="rowTitle" selectable className="font-medium">
          {value}
        </Text>
      </View>
    </View>
  );
}
