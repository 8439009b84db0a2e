import { ScrollView, View } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { type RefreshProps, useScrollProps } from './useScrollProps';

export function ScrollScreen({
  isRefreshing,
  onRefresh,
  children,
  ...screenProps
}: ScreenProps & RefreshProps) {
  const hasFloatingAction = Boolean(screenProps.floatingAction);
  const scrollProps = useScrollProps({ isRefreshing, onRefresh }, hasFloatingAction);
  return (
    <Screen {...screenProps}>
      <ScrollView {...scrollProps}>
        <View className="grow gap-3">{children}</View>
      </ScrollView>
    </Screen>
  );
}
