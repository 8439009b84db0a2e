import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateTrend, type AveragePoint } from '../../domain/grades/averageHistory';
import { useToday } from '../app/useClock';
import { AverageChart } from '../charts/AverageChart';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';
import { AverageChange } from './AverageChange';
import { AverageOptionLabels } from './AverageOptionLabels';
import { HeroAverage } from './HeroAverage';

interface AverageHeroProps {
  label: string;
  average: number | null;
  history: readonly AveragePoint[];
  chartVariant: 'sparkline' | 'detailed';
  hasDescriptiveGrades: boolean;
  hasTrend?: boolean;
}

export function AverageHero({
  label,
  average,
  history,
  chartVariant,
  hasDescriptiveGrades,
  hasTrend = true,
}: AverageHeroProps) {
  const { t } = useTranslation();
  const today = useToday();
  const trend = hasTrend ? calculateTrend(history, today) : null;
  const chart = <AverageChart history={history} variant={chartVariant} />;

  return (
    <HeroCard>
      <View className="mb-0.5 flex-row items-center gap-6">
        <HeroAverage label={label} average={average} />
        {chartVariant === 'sparkline' && <View className="min-w-16 flex-1">{chart}</View>}
      </View>
      {trend !== null && <AverageChange change={trend} isTrend />}
      {average === null && (
        <Text variant="detail" className="text-hero-muted">
          {t(`grades.average.${hasDescriptiveGrades ? 'descriptiveOnly' : 'noCountableGrades'}`)}
        </Text>
      )}
      <AverageOptionLabels />
      {chartVariant === 'detailed' && history.length > 1 && <View className="mt-3">{chart}</View>}
    </HeroCard>
  );
}
