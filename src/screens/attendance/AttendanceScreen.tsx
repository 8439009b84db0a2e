import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, RowGroup, SegmentedControl, Text } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { useResourceStatus } from '../../components/app/useResourceStatus';
import { AttendanceHero } from '../../components/attendance/AttendanceHero';
import { ExplanationButton } from '../../components/attendance/ExplanationButton';
import { UnexcusedBanner } from '../../components/attendance/UnexcusedBanner';
import { ResourceListScreen } from '../../components/school/ResourceListScreen';
import type { AttendanceDay, SubjectAttendance } from '../../domain/attendance/attendanceSummary';
import type { Period } from '../../domain/period';
import {
  selectAttendanceBySubject,
  selectAttendanceDays,
  selectAttendanceTotals,
  selectUnexcusedAbsences,
} from '../../store/attendance/attendanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { AttendanceDayCard } from './AttendanceDayCard';
import { SubjectAttendanceRow } from './SubjectAttendanceRow';

const VIEWS = ['date', 'subject'] as const;

/** A list item is one day, or the one card with every subject. */
type AttendanceItem = AttendanceDay | SubjectAttendance[];

const getItemKey = (item: AttendanceItem) => (Array.isArray(item) ? 'subjects' : item.date);

function renderItem(item: AttendanceItem, period: Period) {
  if (!Array.isArray(item)) return <AttendanceDayCard day={item} />;
  return (
    <RowGroup>
      {item.map((summary) => (
        <SubjectAttendanceRow key={summary.subject} summary={summary} period={period} />
      ))}
    </RowGroup>
  );
}

export function AttendanceScreen() {
  const { t } = useTranslation();
  const profileId = useProfileId();
  const [period, setPeriod] = useState<Period>('year');
  const [view, setView] = useState<(typeof VIEWS)[number]>('date');
  const totals = useAppSelector((state) => selectAttendanceTotals(state, profileId, period));
  const days = useAppSelector((state) => selectAttendanceDays(state, profileId, period));
  const subjects = useAppSelector((state) => selectAttendanceBySubject(state, profileId, period));
  const unexcusedDays = useAppSelector((state) =>
    selectUnexcusedAbsences(state, profileId, period),
  );
  const hasEntries = days.length > 0;
  const isLoaded = useResourceStatus('attendance').state === 'loaded';
  const hasSummary = hasEntries || isLoaded || period !== 'year';
  useMarkSeenOnLeave('absence');

  const summary = (
    <View className="mb-3 gap-3">
      <AttendanceHero totals={totals} period={period} onPeriodChange={setPeriod} />
      {hasEntries && (
        <>
          <Text variant="detail" className="-mt-1 px-1">
            {t('school.attendance.explanation.summary')}
          </Text>
          <UnexcusedBanner days={unexcusedDays} />
          <SegmentedControl
            label={t('school.attendance.views.label')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`school.attendance.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </>
      )}
    </View>
  );

  return (
    <ResourceListScreen<AttendanceItem>
      resource="attendance"
      title={t('school.attendance.title')}
      headerAction={hasSummary && <ExplanationButton totals={totals} />}
      summary={hasSummary && summary}
      data={view === 'subject' && hasEntries ? [subjects] : days}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item, period)}
      emptyState={
        <EmptyState
          icon="how-to-reg"
          title={t('school.attendance.emptyTitle')}
          message={t('school.attendance.emptyMessage')}
        />
      }
    />
  );
}
