import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, SectionHeader } from '../../components';
import { getGradeTitle } from '../../components/grades/gradeLabels';
import { HONOURS_MIN_AVERAGE, type Honours } from '../../domain/grades/honours';
import type { Grade } from '../../domain/model';
import { useFormatters } from '../../translations/useFormatters';

const STATUS_TILES = {
  sufficient: { icon: 'check', tint: 'green' },
  insufficient: { icon: 'close', tint: 'amber' },
  unknown: { icon: 'question-mark', tint: 'gray' },
} as const;

interface ConditionRowProps {
  status: keyof typeof STATUS_TILES;
  title: string;
  detail: string;
}

function ConditionRow({ status, title, detail }: ConditionRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      aria-label={`${title}: ${t(`grades.honours.status.${status}`)}. ${detail}`}
      title={title}
      detail={detail}
      leading={<IconTile {...STATUS_TILES[status]} />}
    />
  );
}

export function HonoursConditions({
  honours,
  behaviour,
}: {
  honours: Honours;
  behaviour: Grade | null;
}) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const isAverageMet = honours.missingGradeCount === 0;
  return (
    <>
      <SectionHeader title={t('grades.honours.title')} />
      <RowGroup>
        <ConditionRow
          status={isAverageMet ? 'sufficient' : 'insufficient'}
          title={t('grades.honours.averageCondition', {
            average: formatAverage(HONOURS_MIN_AVERAGE),
          })}
          detail={
            isAverageMet
              ? t('grades.honours.averageMet')
              : t('grades.honours.averageMissing', { count: honours.missingGradeCount })
          }
        />
        <ConditionRow
          status={honours.behaviour}
          title={t('grades.honours.behaviourCondition')}
          detail={
            behaviour
              ? `${getGradeTitle(behaviour, t)}: ${behaviour.value}`
              : t('grades.honours.noBehaviour')
          }
        />
      </RowGroup>
    </>
  );
}
