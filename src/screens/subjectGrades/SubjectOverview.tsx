import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, Text } from '../../components';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { AverageHero } from '../../components/grades/AverageHero';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import { calculateSubjectHistory } from '../../domain/grades/averageHistory';
import type { SubjectSummary } from '../../domain/grades/gradeSummary';
import { useFormatters } from '../../translations/useFormatters';

/** The cards above a subject's grades. */
export function SubjectOverview({ summary }: { summary: SubjectSummary }) {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormatters();
  const options = useAverageOptions();
  const { grades, descriptiveGrades, average, points } = summary;
  const history = useMemo(() => calculateSubjectHistory(grades, options), [grades, options]);

  return (
    <>
      <ResourceNotice resource="grades" />
      <AverageHero
        label={t('grades.average.subject')}
        average={average}
        history={history}
        chartVariant="detailed"
        hasDescriptiveGrades={descriptiveGrades.length > 0}
      />
      {points && (
        <RowGroup>
          <ListRow
            title={t('grades.subject.points')}
            detail={t('grades.subject.pointsTotal', {
              earned: formatDecimal(points.earned),
              maximum: formatDecimal(points.maximum),
            })}
            leading={<IconTile icon="percent" tint="gray" />}
            trailing={
              <Text variant="headline" isTabular>
                {formatPercent(points.percentage)}
              </Text>
            }
          />
        </RowGroup>
      )}
    </>
  );
}
