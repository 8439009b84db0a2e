import { clsx } from 'clsx';
import { View } from 'react-native';

import { getGradeTint } from '../../theme/tints';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../text/Text';
import type { TileSize } from './IconTile';

const SIZES = {
  small: { classes: 'min-h-7 min-w-7 rounded-tag px-1.5', variant: 'label' },
  medium: { classes: 'min-h-10 min-w-10 rounded-tile px-1.5', variant: 'rowTitle' },
  large: { classes: 'min-h-16 min-w-16 rounded-card px-3', variant: 'title' },
} as const;

const WIDE_CHIP_WIDTH = 76;

interface GradeChipProps {
  value: string;
  numeric: number | null;
  size?: TileSize;
  /** Adds an outline. The surrounding row must also say "New" in its text or label. */
  isNew?: boolean;
  /** Wide enough for `19.5/20`, so that a column of point scores aligns. */
  isWide?: boolean;
}

export function GradeChip({
  value,
  numeric,
  size = 'medium',
  isNew = false,
  isWide = false,
}: GradeChipProps) {
  const tint = getGradeTint(numeric);
  const { foreground, background } = useTheme().tints[tint];
  return (
    <View
      className={clsx('max-w-36 items-center justify-center border-[1.5px]', SIZES[size].classes)}
      style={{
        backgroundColor: background,
        borderColor: isNew ? foreground : background,
        ...(isWide && { minWidth: WIDE_CHIP_WIDTH }),
      }}
    >
      <Text variant={SIZES[size].variant} tint={tint} numberOfLines={1} className="font-extrabold">
        {value}
      </Text>
    </View>
  );
}
