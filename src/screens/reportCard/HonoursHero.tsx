import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard, Icon, ProgressBar, Text } from '../../components';
import { AverageOptionLabels } from '../../components/grades/AverageOptionLabels';
import { HeroAverage } from '../../components/grades/HeroAverage';
import { HONOURS_MIN_AVERAGE, type Honours } from '../../domain/grades/honours';
import { MIN_GRADE } from '../../domain/gradeValue';
import { useFormatters } from '../../translations/useFormatters';

function describeHonours(
  { missingGradeCount, behaviour, isEstimate }: Honours,
  t: TFunction,
): string {
  if (missingGradeCount > 0) return t('grades.honours.missingGrades', { count: missingGradeCount });
  if (behaviour === 'unknown') return t('grades.honours.dependsOnBehaviour');
  if (behaviour === 'insufficient') return t('grades.honours.behaviourTooLow');
  return t(isEstimate ? 'grades.honours.onTrack' : 'grades.honours.qualified');
}

export function HonoursHero({ honours }: { honours: Honours }) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const { average, missingGradeCount, isEstimate, isQualified } = honours;
  const goal = t('grades.honours.goal', { average: formatAverage(HONOURS_MIN_AVERAGE) });

  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <HeroAverage
          label={t(`grades.reportCard.${isEstimate ? 'estimatedAverage' : 'finalAverage'}`)}
          average={average}
        />
        <Text aria-hidden variant="detail" className="pb-2 text-hero-muted">
          {goal}
        </Text>
      </View>
      <ProgressBar
        label={goal}
        progress={(average - MIN_GRADE) / (HONOURS_MIN_AVERAGE - MIN_GRADE)}
        color={missingGradeCount === 0 ? 'heroSuccess' : 'heroAccent'}
        trackColor="heroTrack"
      />
      <View className="mt-2.5 flex-row items-center gap-1.5">
        <Icon
          name={isQualified ? 'workspace-premium' : 'flag'}
          color={isQualified ? 'heroSuccess' : 'heroMuted'}
          size={18}
        />
        <Text variant="label" className="flex-1 text-on-hero">
          {describeHonours(honours, t)}
        </Text>
      </View>
      <AverageOptionLabels />
    </HeroCard>
  );
}
