import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, RowGroup, Screen, SectionHeader, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfileId } from '../../components/app/ProfileScope';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { AverageComparison } from '../../components/grades/AverageComparison';
import { getPeriodName } from '../../components/grades/gradeLabels';
import { useAverageOptions } from '../../components/grades/useAverageOptions';
import { useScrollProps } from '../../components/layout/useScrollProps';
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
  const scrollProps = useScrollProps({}, false);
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
      <ScrollView
        {...scrollProps}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setAreAveragesHidden(nativeEvent.contentOffset.y > AVERAGES_SCROLL_OFFSET)
        }
      >
        <View className="gap-3">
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
          {simulator.rows.length > 0 && (
            <>
              <ColumnHeadings />
              <RowGroup>
                {simulator.rows.map((row, index) => (
                  <SimulatorGradeRow
                    key={row.id}
                    row={row}
                    position={index + 1}
                    valueError={errors[index]?.value ?? null}
                    weightError={errors[index]?.weight ?? null}
                    onEdit={simulator.editRow}
                    onRemove={simulator.removeRow}
                  />
                ))}
              </RowGroup>
            </>
          )}
          <Button
            variant="secondary"
            icon="add"
            label={t('grades.simulator.addGrade')}
            onPress={simulator.addRow}
          />
          <SectionHeader title={t('grades.target.title')} />
          <TargetCard grades={result?.grades ?? null} originalAverage={originalAverage} />
          <Text variant="detail" className="text-center">
            {t('grades.simulator.notSaved')}
          </Text>
        </View>
      </ScrollView>
      {discardDialog}
    </Screen>
  );
}
