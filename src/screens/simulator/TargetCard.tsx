import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { NumberFieldRow } from '../../components/grades/NumberFieldRow';
import type { WeightedGrade } from '../../domain/averages';
import { findNextThreshold } from '../../domain/grades/forecast';
import { parseTargetAverageInput, parseWeightInput } from '../../domain/grades/simulator';
import { MIN_GRADE } from '../../domain/gradeValue';
import { selectGradeThresholds } from '../../store/grades/gradePreferenceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { RequiredGradeBanner } from './RequiredGradeBanner';

interface TargetCardProps {
  /** The simulated grades; null while one of their fields is invalid. */
  grades: readonly WeightedGrade[] | null;
  originalAverage: number | null;
}

/** Starts with the threshold of the next grade, at the highest weight that the subject has. */
export function TargetCard({ grades, originalAverage }: TargetCardProps) {
  const { t } = useTranslation();
  const { formatAverage, formatDecimal } = useFormatters();
  const profileId = useProfileId();
  const thresholds = useAppSelector((state) => selectGradeThresholds(state, profileId));
  const [targetText, setTargetText] = useState(() =>
    formatAverage(findNextThreshold(originalAverage ?? MIN_GRADE, thresholds)),
  );
  const [weightText, setWeightText] = useState(() =>
    formatDecimal(Math.max(1, ...(grades ?? []).map(({ weight }) => weight))),
  );
  const target = parseTargetAverageInput(targetText);
  const weight = parseWeightInput(weightText);

  return (
    <Card className="gap-2.5">
      <NumberFieldRow
        label={t('grades.target.average')}
        value={targetText}
        error={target.error && t(`grades.errors.average.${target.error}`)}
        onChange={setTargetText}
      />
      <NumberFieldRow
        label={t('grades.target.weight')}
        value={weightText}
        error={weight.error && t(`grades.errors.weight.${weight.error}`)}
        onChange={setWeightText}
      />
      {grades && target.error === null && weight.error === null ? (
        <RequiredGradeBanner grades={grades} targetAverage={target.value} weight={weight.value} />
      ) : (
        <Banner variant="warning" message={t('grades.simulator.blocked')} />
      )}
    </Card>
  );
}
