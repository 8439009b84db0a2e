import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { type RefreshProps, useScrollProps } from './useScrollProps';

type ScreenListProps<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> &
  RefreshProps & { hasFloatingAction?: boolean; ref?: Ref<FlashListRef<Item>> };

export function ScreenList<Item>({
  isRefreshing,
  onRefresh,
  hasFloatingAction = false,
  ...listProps
}: ScreenListProps<Item>) {
  const scrollProps = useScrollProps({ isRefreshing, onRefresh }, hasFloatingAction);
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      // The default would keep a row that a sync inserts at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
      {...listProps}
    />
  );
}
