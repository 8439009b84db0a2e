import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendance } from '../../domain/model';
import { joinParts } from '../../domain/text';
import { useIsUnseen } from '../app/useIsUnseen';
import { IconTile } from '../badges/IconTile';
import { Tag } from '../badges/Tag';
import { ListRow } from '../lists/ListRow';
import { ATTENDANCE_TYPE_APPEARANCES } from './attendanceAppearance';
import { getTypeLabel } from './attendanceLabels';

interface AttendanceEntryRowProps {
  entry: Attendance;
  /** The subject in a list of one day, or the date in a list of one subject. */
  title: string;
}

export const AttendanceEntryRow = memo(function AttendanceEntryRow({
  entry,
  title,
}: AttendanceEntryRowProps) {
  const { t } = useTranslation();
  const isNew = useIsUnseen('absence', entry.id);
  const details = compact([
    getTypeLabel(entry, t),
    entry.slot !== null && t('common.lessonNumber', { slot: entry.slot }),
  ]);

  return (
    <ListRow
      aria-label={joinParts([title, ...details, isNew && t('common.new')], ', ')}
      title={title}
      detail={joinParts(details)}
      leading={<IconTile {...ATTENDANCE_TYPE_APPEARANCES[entry.type]} />}
      trailing={isNew && <Tag label={t('common.new')} tint="red" />}
    />
  );
});
