import { View } from 'react-native';

import { Icon, Text } from '..';

export function PrivacyNote({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-3 px-1 py-2">
      <Icon name="lock" color="success" size={20} />
      <Text variant="label" className="flex-1 font-medium text-muted">
        {text}
      </Text>
    </View>
  );
}
