import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RowGroupItem, Screen, ScreenList, SectionHeader, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfileId } from '../../components/app/ProfileScope';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { AverageComparison } from '../../components/grades/AverageComparison';
import { getPeriodName } from '../../components/grades/gradeLabels';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import type { Grade } from '../../domain/model';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectGradePeriod } from '../../store/grades/gradePreferenceSelectors';
import { selectSubjectSummary } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';
import { ColumnHeadings } from './ColumnHeadings';
import { SimulatorGradeRow } from './SimulatorGradeRow';
import { TargetCard } from './TargetCard';
import { useSimulator } from './useSimulator';

const NO_GRADES: Grade[] = [];

/** Past this scroll offset the hero's averages are out of view, so the header repeats them. */
const AVERAGES_SCROLL_OFFSET = 80;

export function SimulatorScreen({ route }: RootScreenProps<'Simulator'>) {
  const { subject } = route.params;
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const profileId = useProfileId();
  const period = useAppSelector(selectGradePeriod);
  const summary = useAppSelector((state) =>
    selectSubjectSummary(state, profileId, subject, period),
  );
  const simulator = useSimulator(summary?.grades ?? NO_GRADES, useAverageOptions());
  const { discardDialog } = useDiscardGuard(simulator.hasEdits);
  const [addedRowId, setAddedRowId] = useState<string | null>(null);
  const [areAveragesHidden, setAreAveragesHidden] = useState(false);

  const { errors, result } = simulator.simulation;
  const originalAverage = summary?.average ?? null;
  const simulatedAverage = result?.average ?? null;
  const comparisonText = `${formatAverage(originalAverage)} → ${formatAverage(simulatedAverage)}`;

  return (
    <Screen
      header={
        <BackHeader
          title={areAveragesHidden ? comparisonText : t('grades.simulator.title')}
          subtitle={areAveragesHidden ? subject : getPeriodName(period, t)}
          action={
            <Button
              variant="text"
              label={t('common.actions.reset')}
              onPress={simulator.resetRows}
            />
          }
        />
      }
    >
      <ScreenList
        data={simulator.rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item: row, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === simulator.rows.length - 1}>
            {/* The key stops a recycled cell from carrying its focus over to another grade. */}
            <SimulatorGradeRow
              key={row.id}
              row={row}
              position={index + 1}
              shouldFocus={row.id === addedRowId}
              valueError={errors[index]?.value ?? null}
              weightError={errors[index]?.weight ?? null}
              onEdit={simulator.editRow}
              onRemove={simulator.removeRow}
            />
          </RowGroupItem>
        )}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setAreAveragesHidden(nativeEvent.contentOffset.y > AVERAGES_SCROLL_OFFSET)
        }
        // A row mounts again when it scrolls back into view, and must not take the focus then.
        onScrollBeginDrag={() => setAddedRowId(null)}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <AverageComparison
              title={subject}
              before={{ label: t('grades.simulator.original'), average: originalAverage }}
              after={{ label: t('grades.simulator.simulated'), average: simulatedAverage }}
              fallback={
                simulatedAverage === null && (
                  <Text variant="detail" className="shrink text-right text-hero-muted">
                    {t(result ? 'grades.average.noCountableGrades' : 'grades.simulator.blocked')}
                  </Text>
                )
              }
            />
            {simulator.rows.length > 0 && <ColumnHeadings />}
          </View>
        }
        ListFooterComponent={
          <View className={clsx('gap-3', simulator.rows.length > 0 && 'pt-3')}>
            <Button
              variant="secondary"
              icon="add"
              label={t('grades.simulator.addGrade')}
              onPress={() => setAddedRowId(simulator.addRow())}
            />
            <SectionHeader title={t('grades.target.title')} />
            <TargetCard grades={result?.grades ?? null} originalAverage={originalAverage} />
            <Text variant="detail" className="text-center">
              {t('grades.simulator.notSaved')}
            </Text>
          </View>
        }
      />
      {discardDialog}
    </Screen>
  );
}
