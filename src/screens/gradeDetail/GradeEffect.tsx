import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { AverageComparison } from '../../components/grades/AverageComparison';
import { getPeriodName } from '../../components/grades/gradeLabels';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import { calculateGradeEffect } from '../../domain/grades/averageHistory';
import { isInPeriod } from '../../domain/grades/gradeSummary';
import type { Grade } from '../../domain/model';
import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { selectSubjectSummary } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';

function getExclusionReason({ scale, kind, numeric }: Grade) {
  if (scale !== 'mark') return scale;
  if (kind !== 'normal') return 'summary';
  return numeric === null ? 'noValue' : 'zeroWeight';
}

/** The effect on the selected period's average; on the year's for a grade outside that period. */
export function GradeEffect({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const options = useAverageOptions();
  const selectedPeriod = useAppSelector(selectGradePeriod);
  const period = isInPeriod(grade, selectedPeriod) ? selectedPeriod : 'year';
  const summary = useAppSelector((state) =>
    selectSubjectSummary(state, profileId, grade.subject, period, grade.schoolYear),
  );
  const effect = summary && calculateGradeEffect(grade, summary.grades, options);

  if (!effect) {
    return (
      <Banner variant="info" message={t(`grades.detail.notCounted.${getExclusionReason(grade)}`)} />
    );
  }
  return (
    <AverageComparison
      title={`${t('grades.detail.effect')} · ${getPeriodName(period, t)}`}
      before={{ label: t('grades.detail.without'), average: effect.averageWithout }}
      after={{ label: t('grades.detail.with'), average: effect.averageWith }}
    />
  );
}
