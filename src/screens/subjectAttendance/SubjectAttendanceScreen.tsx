import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, EmptyState, RowGroupItem, SectionHeader } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useMarkSeenOnLeave } from '../../components/app/useMarkSeenOnLeave';
import { getAttendanceLevel } from '../../components/attendance/attendanceAppearance';
import { AttendanceEntryRow } from '../../components/attendance/AttendanceEntryRow';
import { AttendanceHero } from '../../components/attendance/AttendanceHero';
import { describeMarginWithRisk } from '../../components/attendance/attendanceLabels';
import { ExplanationButton } from '../../components/attendance/ExplanationButton';
import { UnexcusedBanner } from '../../components/attendance/UnexcusedBanner';
import { ResourceListScreen } from '../../components/school/ResourceListScreen';
import {
  calculateAttendanceTotals,
  findUnexcusedAbsences,
  groupAttendanceByDate,
} from '../../domain/attendance/attendanceSummary';
import type { RootScreenProps } from '../../routes/routeParams';
import { selectSubjectAttendance } from '../../store/attendance/attendanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

const MARGIN_VARIANTS = { normal: 'info', low: 'warning', critical: 'error' } as const;
const EMPTY_TOTALS = calculateAttendanceTotals([]);

export function SubjectAttendanceScreen({ route }: RootScreenProps<'SubjectAttendance'>) {
  const { subject } = route.params;
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const profileId = useProfileId();
  const [period, setPeriod] = useState(route.params.period);
  const summary = useAppSelector((state) =>
    selectSubjectAttendance(state, profileId, period, subject),
  );
  const absences = useMemo(
    () =>
      groupAttendanceByDate(summary?.entries ?? [])
        .flatMap(({ entries }) => entries)
        .filter(({ type }) => type !== 'present'),
    [summary],
  );
  const totals = summary ?? EMPTY_TOTALS;
  useMarkSeenOnLeave(
    'absence',
    absences.map(({ id }) => id),
  );

  return (
    <ResourceListScreen
      resource="attendance"
      title={subject}
      headerAction={<ExplanationButton totals={totals} />}
      summary={
        <>
          <View className="gap-3">
            <AttendanceHero totals={totals} period={period} onPeriodChange={setPeriod} />
            {summary?.margin && (
              <Banner
                variant={MARGIN_VARIANTS[getAttendanceLevel(summary.percentage)]}
                message={describeMarginWithRisk(summary.margin, t)}
              />
            )}
            <UnexcusedBanner days={findUnexcusedAbsences(absences)} />
          </View>
          {absences.length > 0 && (
            <SectionHeader isInList title={t('school.attendance.absences')} />
          )}
        </>
      }
      data={absences}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === absences.length - 1}>
          <AttendanceEntryRow entry={item} title={formatLongDate(item.date)} />
        </RowGroupItem>
      )}
      emptyState={
        <EmptyState
          title={t('school.attendance.noAbsencesTitle')}
          message={t('school.attendance.noAbsencesMessage')}
        />
      }
    />
  );
}
