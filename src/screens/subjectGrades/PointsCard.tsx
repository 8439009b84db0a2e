import { useTranslation } from 'react-i18next';

import { HeroCard, IconTile, ListRow, RowGroup, Text } from '../../components';
import type { PointsTotal } from '../../domain/grades/gradeSummary';
import { useFormatters } from '../../translations/useFormatters';

interface PointsCardProps {
  points: PointsTotal;
  /** For a subject that has no average to put on the hero card. */
  isHero: boolean;
}

export function PointsCard({ points, isHero }: PointsCardProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormatters();
  const title = t('grades.subject.points');
  const percentage = formatPercent(points.percentage);
  const detail = t('grades.subject.pointsTotal', {
    earned: formatDecimal(points.earned),
    maximum: formatDecimal(points.maximum),
  });

  if (isHero) {
    return (
      <HeroCard accessible>
        <Text variant="detail" className="text-hero-muted">
          {title}
        </Text>
        <Text variant="hero">{percentage}</Text>
        <Text variant="detail" className="text-hero-muted">
          {detail}
        </Text>
      </HeroCard>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={title}
        detail={detail}
        leading={<IconTile icon="percent" tint="gray" />}
        trailing={
          <Text variant="headline" isTabular>
            {percentage}
          </Text>
        }
      />
    </RowGroup>
  );
}
