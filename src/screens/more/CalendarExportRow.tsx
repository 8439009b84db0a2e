import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RowGroup, SettingsRow, Sheet } from '../../components';
import { useProfileId } from '../../components/app/ProfileScope';
import { useToday } from '../../components/app/useClock';
import type { DateString } from '../../domain/model';
import { selectCalendarContent, shareCalendar } from '../../services/calendar/calendarService';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { useFormatters } from '../../translations/useFormatters';

/**
 * The sheet stays open after sharing. iOS reports a cancelled activity while its share sheet is
 * still presented, and closing then would leave an empty modal that blocks the whole app.
 */
function CalendarExportForm() {
  const { t } = useTranslation();
  const { formatShortDate, formatWeekRange } = useFormatters();
  const services = useServices();
  const profileId = useProfileId();
  const today = useToday();
  const { lessons, events } = useAppSelector((state) =>
    selectCalendarContent(state, profileId, today),
  );
  const sharing = useMutation({
    mutationFn: () =>
      shareCalendar(services, profileId, {
        eventTypes: t('common.eventTypes', { returnObjects: true }),
        lessonStates: t('common.lessonStates', { returnObjects: true }),
      }),
  });

  function describeDates(records: readonly { date: DateString }[]): string | null {
    const startDate = records[0]?.date;
    const endDate = records.at(-1)?.date;
    if (!startDate || !endDate) return null;
    return startDate === endDate ? formatShortDate(startDate) : formatWeekRange(startDate, endDate);
  }

  if (lessons.length + events.length === 0) {
    return <Banner variant="info" message={t('school.calendar.nothingToExport')} />;
  }
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="calendar-view-week"
          tint="blue"
          title={t('school.calendar.lessons')}
          detail={describeDates(lessons)}
          value={t('school.attendance.lessonCount', { count: lessons.length })}
        />
        <SettingsRow
          icon="task-alt"
          tint="purple"
          title={t('school.calendar.events')}
          detail={describeDates(events)}
          value={t('school.calendar.eventCount', { count: events.length })}
        />
      </RowGroup>
      {sharing.isError && <Banner variant="error" message={t('school.calendar.failed')} />}
      <Button
        icon="share"
        label={t('school.calendar.share')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

export function CalendarExportRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="event"
        tint="teal"
        title={t('school.calendar.title')}
        detail={t('school.calendar.detail')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('school.calendar.title')}
        message={t('school.calendar.message')}
      >
        <CalendarExportForm />
        <Button
          variant="secondary"
          label={t('common.actions.done')}
          onPress={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
