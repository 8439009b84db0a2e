import type { AttendanceType } from '../../domain/model';
import type { IconName } from '../../theme/icons';
import type { TintName } from '../../theme/tints';

const LOW_PERCENTAGE = 80;
const LIMIT_PERCENTAGE = 50;

export const ATTENDANCE_TYPE_APPEARANCES: Record<
  AttendanceType,
  { tint: TintName; icon: IconName }
> = {
  present: { tint: 'green', icon: 'check' },
  late: { tint: 'amber', icon: 'schedule' },
  excused: { tint: 'sky', icon: 'assignment-turned-in' },
  absent: { tint: 'red', icon: 'close' },
  other: { tint: 'gray', icon: 'more-horiz' },
};

type AttendanceLevel = 'normal' | 'low' | 'critical';

export function getAttendanceLevel(percentage: number | null): AttendanceLevel {
  if (percentage === null || percentage >= LOW_PERCENTAGE) return 'normal';
  return percentage > LIMIT_PERCENTAGE ? 'low' : 'critical';
}
