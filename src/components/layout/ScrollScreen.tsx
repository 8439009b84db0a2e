import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { type RefreshProps, useScrollProps } from './useScrollProps';

interface ScrollContentProps extends RefreshProps {
  hasFloatingAction: boolean;
  children: ReactNode;
}

function ScrollContent({ hasFloatingAction, children, ...refreshProps }: ScrollContentProps) {
  const scrollProps = useScrollProps(refreshProps, hasFloatingAction);
  return (
    <ScrollView {...scrollProps}>
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}

export function ScrollScreen({
  isRefreshing,
  onRefresh,
  children,
  ...screenProps
}: ScreenProps & RefreshProps) {
  return (
    <Screen {...screenProps}>
      <ScrollContent
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        hasFloatingAction={Boolean(screenProps.floatingAction)}
      >
        {children}
      </ScrollContent>
    </Screen>
  );
}
