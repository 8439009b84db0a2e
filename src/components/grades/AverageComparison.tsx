import type { ReactNode } from 'react';
import { View } from 'react-native';

import { calculateAverageChange } from '../../domain/averages';
import { HeroCard } from '../layout/HeroCard';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { AverageChange } from './AverageChange';
import { AverageOptionLabels } from './AverageOptionLabels';
import { HeroAverage } from './HeroAverage';

interface LabelledAverage {
  label: string;
  average: number | null;
}

interface AverageComparisonProps {
  title: string;
  before: LabelledAverage;
  after: LabelledAverage;
  /** Shown in place of the difference while either average is missing. */
  fallback?: ReactNode;
}

/** A hero card with two averages side by side. */
export function AverageComparison({ title, before, after, fallback }: AverageComparisonProps) {
  return (
    <HeroCard>
      <Text variant="rowTitle" className="mb-1 font-bold text-on-hero">
        {title}
      </Text>
      <View className="flex-row items-end">
        <HeroAverage {...before} variant="display" isMuted className="flex-1" />
        <View className="pb-3">
          <Icon name="arrow-forward" color="heroMuted" size={22} />
        </View>
        <HeroAverage {...after} variant="display" isLive className="flex-1 items-end" />
      </View>
      <View className="min-h-5 flex-row justify-end">
        {before.average !== null && after.average !== null ? (
          <AverageChange change={calculateAverageChange(before.average, after.average)} />
        ) : (
          fallback
        )}
      </View>
      <AverageOptionLabels />
    </HeroCard>
  );
}
