import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceNotice } from '../../components/app/ResourceNotice';
import { AverageHero } from '../../components/grades/AverageHero';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import { calculateSubjectHistory } from '../../domain/grades/averageHistory';
import type { SubjectSummary } from '../../domain/grades/gradeSummary';
import { PointsCard } from './PointsCard';

/** The cards above a subject's grades. */
export function SubjectOverview({ summary }: { summary: SubjectSummary }) {
  const { t } = useTranslation();
  const options = useAverageOptions();
  const { grades, descriptiveGrades, average, points } = summary;
  const history = useMemo(() => calculateSubjectHistory(grades, options), [grades, options]);
  const isPointsOnly = points !== null && average === null;

  return (
    <>
      <ResourceNotice resource="grades" />
      {!isPointsOnly && (
        <AverageHero
          label={t('grades.average.subject')}
          average={average}
          history={history}
          chartVariant="detailed"
          hasDescriptiveGrades={descriptiveGrades.length > 0}
        />
      )}
      {points && <PointsCard points={points} isHero={isPointsOnly} />}
    </>
  );
}
