import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '../text/Text';

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers: the control that has the badge includes `count` in its label. */
export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'h-5 min-w-5 items-center justify-center rounded-full border-2 border-surface bg-accent px-1',
        className,
      )}
    >
      <Text variant="caption" allowFontScaling={false} className="font-bold text-on-accent">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
