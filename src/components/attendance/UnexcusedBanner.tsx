import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { AttendanceDay } from '../../domain/attendance/attendanceSummary';
import { Banner } from '../feedback/Banner';
import { useExcuseRequest } from './useExcuseRequest';

/** `days` are the result of `findUnexcusedAbsences`. Shown only to a profile that can ask. */
export function UnexcusedBanner({ days }: { days: readonly AttendanceDay[] }) {
  const { t } = useTranslation();
  const requestExcuse = useExcuseRequest();
  const count = sumBy(days, ({ entries }) => entries.length);
  if (count === 0 || !requestExcuse) return null;

  return (
    <Banner
      variant="warning"
      icon="event-busy"
      message={t('school.attendance.unexcusedCount', { count })}
      action={{ label: t('school.attendance.askToExcuse'), onPress: () => requestExcuse(days) }}
    />
  );
}
