import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TREND_DAY_COUNT } from '../../domain/grades/averageHistory';
import { useTheme } from '../../theme/useTheme';
import { useFormatters } from '../../translations/useFormatters';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const DIRECTIONS = {
  up: { icon: 'trending-up', color: 'heroSuccess', trendKey: 'trendUp' },
  down: { icon: 'trending-down', color: 'heroAccent', trendKey: 'trendDown' },
  flat: { icon: 'trending-flat', color: 'heroMuted', trendKey: 'trendFlat' },
} as const;

function getDirection(change: number): keyof typeof DIRECTIONS {
  if (change === 0) return 'flat';
  return change > 0 ? 'up' : 'down';
}

interface AverageChangeProps {
  change: number;
  /** Adds that the change is that of the last `TREND_DAY_COUNT` days. */
  isTrend?: boolean;
}

/** A line of a hero card. */
export function AverageChange({ change, isTrend = false }: AverageChangeProps) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const { colors } = useTheme();
  const direction = getDirection(change);
  const { icon, color, trendKey } = DIRECTIONS[direction];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} color={color} size={18} />
      <Text
        variant={isTrend ? 'detail' : 'label'}
        className="shrink"
        style={{ color: isTrend ? colors.heroMuted : colors[color] }}
      >
        {t(`grades.average.${isTrend ? trendKey : direction}`, {
          change: formatAverage(Math.abs(change)),
          days: TREND_DAY_COUNT,
        })}
      </Text>
    </View>
  );
}
