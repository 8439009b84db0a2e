import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, RowGroup, ScrollScreen, SectionHeader, Text } from '../../components';
import { BackHeader } from '../../components/app/BackHeader';
import { useProfile } from '../../components/app/ProfileScope';
import { ResourcePlaceholder } from '../../components/app/ResourcePlaceholder';
import { SyncBanner } from '../../components/app/SyncBanner';
import { GradeRow } from '../../components/grades/GradeRow';
import type { Forecast } from '../../domain/grades/forecast';
import { evaluateHonours, isExcludedFromHonours } from '../../domain/grades/honours';
import { selectForecast } from '../../store/grades/gradeSelectors';
import { useAppSelector } from '../../store/hooks';
import { ForecastRow } from './ForecastRow';
import { HonoursConditions } from './HonoursConditions';
import { HonoursHero } from './HonoursHero';
import { ThresholdsCard } from './ThresholdsCard';

function ForecastContent({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const honours = evaluateHonours(forecast, useProfile());
  const isEstimate =
    honours?.isEstimate || forecast.subjects.some(({ source }) => source !== 'final');
  return (
    <>
      {honours && <HonoursHero honours={honours} />}
      {isEstimate && <Banner variant="info" message={t('grades.reportCard.estimateNotice')} />}
      {honours && <HonoursConditions honours={honours} behaviour={forecast.behaviour} />}
      <SectionHeader title={t('grades.reportCard.subjects')} />
      <RowGroup>
        {forecast.subjects.map((subjectForecast) => (
          <ForecastRow
            key={subjectForecast.subject}
            forecast={subjectForecast}
            isExcludedFromHonours={
              honours !== null && isExcludedFromHonours(subjectForecast.subject)
            }
          />
        ))}
        {forecast.behaviour && <GradeRow grade={forecast.behaviour} showSubject />}
      </RowGroup>
      <ThresholdsCard />
      <Text variant="detail" className="px-1">
        {t('grades.honours.rules')}
      </Text>
    </>
  );
}

export function ReportCardScreen() {
  const { t } = useTranslation();
  const { id: profileId, studentName } = useProfile();
  const forecast = useAppSelector((state) => selectForecast(state, profileId));
  return (
    <ScrollScreen
      header={<BackHeader title={t('grades.reportCard.title')} subtitle={studentName} />}
    >
      <SyncBanner />
      {forecast.subjects.length > 0 ? (
        <ForecastContent forecast={forecast} />
      ) : (
        <ResourcePlaceholder
          resource="grades"
          emptyState={
            <EmptyState
              icon="star"
              title={t('grades.reportCard.emptyTitle')}
              message={t('grades.reportCard.emptyMessage')}
            />
          }
        />
      )}
    </ScrollScreen>
  );
}
