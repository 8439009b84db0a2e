import { View } from 'react-native';

export function CardSeparator() {
  return <View className="h-3" />;
}
