import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const EDGE_PADDING = 4;

export function TabBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + EDGE_PADDING,
        paddingRight: insets.right + EDGE_PADDING,
      }}
    >
      {children}
    </View>
  );
}
