import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '../layout/Card';
import { useLoopProgress } from './useLoopProgress';

const TITLE_WIDTHS = ['58%', '72%', '46%'] as const;

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(800);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 0.5 }));
  return (
    <Card isPadded={false} accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      <Animated.View style={pulseStyle}>
        {range(rowCount).map((index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-10 w-10 rounded-tile bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View
                className="h-3.5 rounded-full bg-surface-muted"
                style={{ width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }}
              />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}
