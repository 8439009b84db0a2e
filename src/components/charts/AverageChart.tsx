import { uniq } from 'es-toolkit';
import { memo, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { roundAverage } from '../../domain/averages';
import type { AveragePoint } from '../../domain/grades/averageHistory';
import { useTheme } from '../../theme/useTheme';
import { useFormatters } from '../../translations/useFormatters';
import { Text } from '../text/Text';
import { createChartGeometry, getAverageRange, samplePoints } from './chartGeometry';

const VARIANTS = {
  sparkline: { height: 56, maxPointCount: 10 },
  detailed: { height: 88, maxPointCount: 40 },
} as const;

const AXIS_LABEL_HEIGHT = 14;

interface AverageChartProps {
  /** Oldest first. Fewer than two points draw nothing. */
  history: readonly AveragePoint[];
  /** `detailed` adds a marker for each point, and labels both axes. */
  variant: keyof typeof VARIANTS;
}

/** The average over time, in the colours of the hero card. */
export const AverageChart = memo(function AverageChart({ history, variant }: AverageChartProps) {
  const { t } = useTranslation();
  const { formatAverage, formatShortDate } = useFormatters();
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const [first] = history;
  const last = history.at(-1);
  if (!first || !last || first === last) return null;

  const isDetailed = variant === 'detailed';
  const { height, maxPointCount } = VARIANTS[variant];
  const points = samplePoints(history, maxPointCount);
  const { linePath, areaPath, positions, getY } = createChartGeometry(points, width, height);
  const axisAverages = uniq(Object.values(getAverageRange(points)).map(roundAverage));
  const { lowest, highest } = getAverageRange(history);
  const description = t('grades.average.chart', {
    first: formatAverage(first.average),
    firstDate: formatShortDate(first.date),
    last: formatAverage(last.average),
    lastDate: formatShortDate(last.date),
    lowest: formatAverage(lowest),
    highest: formatAverage(highest),
  });

  return (
    <View accessible role="img" aria-label={description} className="flex-row">
      <View className="flex-1">
        <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={height} style={{ position: 'absolute' }}>
              <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                  <Stop offset={0} stopColor={colors.heroAccent} stopOpacity={0.3} />
                  <Stop offset={1} stopColor={colors.heroAccent} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {isDetailed && <Path d={areaPath} fill={`url(#${gradientId})`} />}
              <Path
                d={linePath}
                fill="none"
                stroke={colors.heroAccent}
                strokeWidth={3}
                strokeLinecap="round"
              />
              {positions.map(([x, y], index) => {
                const isLast = index === positions.length - 1;
                if (!isLast && !isDetailed) return null;
                return (
                  <Circle
                    key={index}
                    cx={x}
                    cy={y}
                    r={isLast ? 5.5 : 3.5}
                    fill={colors.heroAccent}
                  />
                );
              })}
            </Svg>
          )}
        </View>
        {isDetailed && (
          <View className="mt-1 flex-row justify-between">
            <AxisLabel text={formatShortDate(first.date)} />
            <AxisLabel text={formatShortDate(last.date)} />
          </View>
        )}
      </View>
      {isDetailed && (
        <View className="w-9">
          {axisAverages.map((average) => (
            <View
              key={average}
              className="absolute right-0"
              style={{ top: getY(average) - AXIS_LABEL_HEIGHT / 2 }}
            >
              <AxisLabel text={formatAverage(average)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" isTabular maxFontSizeMultiplier={1.3} className="text-hero-muted">
      {text}
    </Text>
  );
}
