import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup } from '../../components';
import { hasWeight } from '../../components/grades/gradeLabels';
import type { Grade } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';

export function GradeFacts({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  const { formatDecimal, formatFullDate, formatPercent } = useFormatters();
  const { comment, points, weight, date, term, teacher } = grade;
  return (
    <RowGroup>
      {comment && comment !== grade.value ? (
        <DetailRow icon="chat-bubble" label={t('grades.detail.comment')} value={comment} />
      ) : null}
      {points?.maximum ? (
        <DetailRow
          icon="percent"
          label={t('grades.detail.points')}
          value={t('grades.detail.pointsValue', {
            earned: formatDecimal(points.earned),
            maximum: formatDecimal(points.maximum),
            percentage: formatPercent((points.earned * 100) / points.maximum),
          })}
        />
      ) : null}
      {hasWeight(grade) && (
        <DetailRow icon="balance" label={t('grades.detail.weight')} value={formatDecimal(weight)} />
      )}
      <DetailRow
        icon="event"
        label={t('grades.detail.date')}
        value={`${formatFullDate(date)} · ${t('common.term', { term })}`}
      />
      {teacher ? (
        <DetailRow icon="person" label={t('grades.detail.teacher')} value={teacher} />
      ) : null}
    </RowGroup>
  );
}
