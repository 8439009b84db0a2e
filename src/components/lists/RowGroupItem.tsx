import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

type RowGroupItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row's part of a `RowGroup`, for virtualised lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
      {/* FlashList ignores a one-point difference in height, so the divider adds none. */}
      {!isLast && (
        <View className="-mt-px">
          <Divider />
        </View>
      )}
    </View>
  );
}
