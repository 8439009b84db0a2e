import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { useIsLargeText } from '../../theme/useIsLargeText';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string | null;
  leading?: ReactNode;
  /** Moves below the title at large font sizes. */
  trailing?: ReactNode;
  /** Ends the title's line, or wraps below it, which leaves the full width to the detail. */
  titleTrailing?: ReactNode;
  /** A fixed-size mark at the end of the row, such as a switch. */
  indicator?: ReactNode;
  hasChevron?: boolean;
  /** Controls with their own press handler; they stay separate targets for screen readers. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  titleClassName?: string;
  titleLineCount?: number;
  detailLineCount?: number;
  isStruckThrough?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Further content below the detail. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  titleTrailing,
  indicator,
  hasChevron = false,
  leadingControl,
  trailingControl,
  titleClassName,
  titleLineCount,
  detailLineCount,
  isStruckThrough = false,
  isDisabled = false,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const rowClasses = clsx(
    'min-h-14 flex-1 flex-row items-center gap-3 py-3',
    leadingControl ? 'pl-1' : 'pl-4',
    trailingControl ? 'pr-1' : 'pr-4',
  );
  // The text of a disabled row keeps its contrast, because the detail gives the reason.
  const dimIfDisabled = (node: ReactNode) =>
    isDisabled && node ? <View className="opacity-40">{node}</View> : node;

  const titleText = (
    <Text
      variant="rowTitle"
      numberOfLines={titleLineCount}
      className={clsx(
        'max-w-full',
        isStruckThrough && 'text-muted line-through',
        isDisabled ? 'text-muted' : titleClassName,
      )}
    >
      {title}
    </Text>
  );

  const content = (
    <>
      {dimIfDisabled(leading)}
      <View className="flex-1">
        {titleTrailing ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {titleText}
            {titleTrailing}
          </View>
        ) : (
          titleText
        )}
        {detail ? (
          <Text variant="detail" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        ) : null}
        {children}
        {trailing && isLargeText ? <View className="mt-1 items-start">{trailing}</View> : null}
      </View>
      {trailing && !isLargeText ? <View className="max-w-[50%] items-end">{trailing}</View> : null}
      {dimIfDisabled(indicator)}
      {hasChevron && (
        <View className="-mx-1">
          <Icon name="chevron-right" color="muted" size={22} />
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {leadingControl ? <View className="pl-2">{leadingControl}</View> : null}
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={onPress}
          className={clsx(rowClasses, 'active:opacity-60')}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={rowClasses} {...accessibilityProps}>
          {content}
        </View>
      )}
      {trailingControl ? <View className="pr-2">{trailingControl}</View> : null}
    </View>
  );
}
