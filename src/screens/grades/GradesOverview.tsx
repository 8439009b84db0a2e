import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SettingsRow } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { ResourceNotice } from '../../components/app/ResourceNotice';
import { AverageHero } from '../../components/grades/AverageHero';
import type { GradeSummary } from '../../domain/grades/gradeSummary';
import { selectForecast, selectOverallHistory } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { AverageOffer } from './AverageOffer';

interface GradesOverviewProps {
  summary: GradeSummary;
  startYear: number;
  isArchived: boolean;
}

/** The cards above the subjects. */
export function GradesOverview({ summary, startYear, isArchived }: GradesOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileId = useProfileId();
  const history = useAppSelector((state) =>
    selectOverallHistory(state, profileId, summary.period, startYear),
  );
  const hasForecast = useAppSelector(
    (state) => selectForecast(state, profileId).subjects.length > 0,
  );

  return (
    <>
      <ResourceNotice resource="grades" />
      <AverageHero
        label={t('grades.average.overall')}
        average={summary.overallAverage}
        history={history}
        chartVariant="sparkline"
        hasDescriptiveGrades={summary.subjects.some(
          (subject) => subject.descriptiveGrades.length > 0,
        )}
        hasTrend={!isArchived}
      />
      {!isArchived && <AverageOffer />}
      {!isArchived && hasForecast && (
        <RowGroup>
          <SettingsRow
            icon="workspace-premium"
            tint="red"
            title={t('grades.reportCard.title')}
            onPress={() => navigation.navigate('ReportCard')}
          />
        </RowGroup>
      )}
    </>
  );
}
