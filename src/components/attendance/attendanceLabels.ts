import type { TFunction } from 'i18next';

import type { AbsenceMargin } from '../../domain/attendance/attendanceSummary';
import type { Attendance } from '../../domain/model';

/** An entry of the type `other` has the journal's own name, such as a release. */
export function getTypeLabel({ type, typeName }: Attendance, t: TFunction): string {
  return type === 'other' && typeName ? typeName : t(`school.attendance.types.${type}`);
}

export function describeMargin({ status, lessonCount }: AbsenceMargin, t: TFunction): string {
  return status === 'belowLimit'
    ? t('school.attendance.margin.belowLimit', { count: lessonCount })
    : t(`school.attendance.margin.${status}`);
}

/** Like `describeMargin`, and names the risk below the limit too. */
export function describeMarginWithRisk(margin: AbsenceMargin, t: TFunction): string {
  const description = describeMargin(margin, t);
  if (margin.status !== 'belowLimit') return description;
  return `${description}. ${t('school.attendance.margin.consequence')}`;
}
