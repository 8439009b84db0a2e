import { sum } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceTotals } from '../../domain/attendance/attendanceSummary';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { RowGroup } from '../lists/RowGroup';
import { SettingsRow } from '../lists/SettingsRow';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../text/Text';
import { ATTENDANCE_TYPE_APPEARANCES } from './attendanceAppearance';

/** A header button that explains the percentage with the counts of `totals`. */
export function ExplanationButton({ totals }: { totals: AttendanceTotals }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { presentCount, absentCount, countsByType } = totals;
  const uncountedCount = sum(Object.values(countsByType)) - presentCount - absentCount;
  const title = t('school.attendance.explanation.title');

  return (
    <>
      <IconButton icon="info-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text className="px-1">{t('school.attendance.explanation.formula')}</Text>
        <RowGroup>
          <SettingsRow
            {...ATTENDANCE_TYPE_APPEARANCES.present}
            title={t('school.attendance.explanation.attended')}
            value={String(presentCount)}
          />
          <SettingsRow
            {...ATTENDANCE_TYPE_APPEARANCES.absent}
            title={t('school.attendance.explanation.missed')}
            value={String(absentCount)}
          />
          {uncountedCount > 0 && (
            <SettingsRow
              {...ATTENDANCE_TYPE_APPEARANCES.other}
              title={t('school.attendance.explanation.leftOut')}
              value={String(uncountedCount)}
            />
          )}
        </RowGroup>
        <Text className="px-1">{t('school.attendance.explanation.limit')}</Text>
        <Button
          variant="secondary"
          label={t('common.actions.close')}
          onPress={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
