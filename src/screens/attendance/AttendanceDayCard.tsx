import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button, Icon, ListRow, RowGroup, Tag } from '../../components';
import { useToday } from '../../components/app/useClock';
import { ATTENDANCE_TYPE_APPEARANCES } from '../../components/attendance/attendanceAppearance';
import { AttendanceEntryRow } from '../../components/attendance/AttendanceEntryRow';
import { useExcuseRequest } from '../../components/attendance/useExcuseRequest';
import {
  findUnexcusedAbsences,
  type AttendanceDay,
} from '../../domain/attendance/attendanceSummary';
import { useFormatters } from '../../translations/useFormatters';

/** The day's absences and late arrivals. A tap on its heading adds the attended lessons. */
export const AttendanceDayCard = memo(
  function AttendanceDayCard({ day: { date, entries } }: { day: AttendanceDay }) {
    const { t } = useTranslation();
    const { formatDayHeading } = useFormatters();
    const today = useToday();
    const requestExcuse = useExcuseRequest();
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [date]);
    const exceptions = entries.filter(({ type }) => type !== 'present');
    const unexcusedDays = findUnexcusedAbsences(entries);
    const isExpandable = exceptions.length < entries.length;
    const heading = formatDayHeading(date, today);
    const excuseLabel = t('school.attendance.askToExcuse');

    return (
      <RowGroup className="mb-2">
        <ListRow
          title={heading}
          titleClassName="font-bold"
          detail={t('school.attendance.lessonCount', { count: entries.length })}
          trailing={
            exceptions.length === 0 && (
              <Tag
                label={t('school.attendance.types.present')}
                tint={ATTENDANCE_TYPE_APPEARANCES.present.tint}
              />
            )
          }
          indicator={
            isExpandable && (
              <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="muted" size={22} />
            )
          }
          aria-expanded={isExpandable ? isExpanded : undefined}
          onPress={isExpandable ? () => setIsExpanded(!isExpanded) : undefined}
        />
        {(isExpanded ? entries : exceptions).map((entry) => (
          <AttendanceEntryRow
            key={entry.id}
            entry={entry}
            title={entry.subject ?? t('school.attendance.noSubject')}
          />
        ))}
        {requestExcuse && unexcusedDays.length > 0 && (
          <Button
            variant="text"
            label={excuseLabel}
            aria-label={`${excuseLabel}, ${heading}`}
            onPress={() => requestExcuse(unexcusedDays)}
          />
        )}
      </RowGroup>
    );
  },
  // Any new entry regroups every day, but an unchanged entry keeps its identity.
  (previous, next) => shallowEqual(previous.day.entries, next.day.entries),
);
