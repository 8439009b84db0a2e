import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import { findSlotOnDay } from '../../domain/events/eventSlot';
import type { DateString } from '../../domain/model';
import { useServices } from '../../services/ServicesContext';
import { selectSchoolDay } from '../../store/timetable/timetableSelectors';
import { useTheme } from '../../theme/useTheme';
import { isYearImplied } from '../../translations/dateFormatters';
import { useFormatters } from '../../translations/useFormatters';
import { useLanguage } from '../../translations/useLanguage';
import type { EventForm } from './useEventForm';
import { useScheduleValues } from './useScheduleValues';

export function DateField({ form, className }: { form: EventForm; className?: string }) {
  const { t } = useTranslation();
  const { formatMediumDate, formatFullDate } = useFormatters();
  const today = useToday();
  const { device, store } = useServices();
  const profileId = useProfileId();
  const language = useLanguage();
  const { scheme } = useTheme();
  const { date, slot, subject, setScheduleValues } = useScheduleValues(form);
  const [isPicking, setIsPicking] = useState(false);

  function selectDate(newDate: DateString): void {
    const { lessons } = selectSchoolDay(store.getState(), profileId, newDate);
    setIsPicking(false);
    setScheduleValues({ date: newDate, slot: findSlotOnDay(lessons, slot, subject) });
  }

  return (
    <>
      <PickerField
        label={t('agenda.editor.date')}
        value={
          isYearImplied(date, today) ? upperFirst(formatMediumDate(date)) : formatFullDate(date)
        }
        onPress={() => setIsPicking(true)}
        className={className}
      />
      {isPicking && (
        <device.DateTimePicker
          mode="date"
          value={date}
          title={t('agenda.editor.date')}
          confirmLabel={t('common.actions.confirm')}
          cancelLabel={t('common.actions.cancel')}
          language={language}
          colorScheme={scheme}
          onConfirm={selectDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
