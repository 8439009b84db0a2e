import { View } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

interface TagProps {
  label: string;
  tint: TintName;
  icon?: IconName;
}

export function Tag({ label, tint, icon }: TagProps) {
  const { tints } = useTheme();
  // The outer row keeps the tag at its content width inside a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-tag px-2 py-[3px]"
        style={{ backgroundColor: tints[tint].background }}
      >
        {icon && <Icon name={icon} tint={tint} size={14} />}
        <Text variant="tag" tint={tint} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
