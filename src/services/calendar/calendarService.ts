import { createSelector } from '@reduxjs/toolkit';

import { createSafeFileName } from '../../domain/attachmentPath';
import { createCalendarFile, type CalendarLabels } from '../../domain/calendarExport';
import type { DateString } from '../../domain/model';
import { getToday, getWeekStart } from '../../domain/schoolTime';
import { getSchoolDay } from '../../domain/timetable/schoolDay';
import { selectProfile } from '../../store/accounts/accountSelectors';
import { selectAgendaEvents } from '../../store/agenda/agendaSelectors';
import type { RootState } from '../../store/rootReducer';
import { selectTimetable } from '../../store/timetable/timetableSelectors';
import type { ServiceContext } from '../serviceContext';

/** Takes today's date. Returns the stored lessons and events from this week's Monday on, by date. */
export const selectCalendarContent = createSelector(
  [
    selectTimetable,
    selectAgendaEvents,
    (_state: RootState, _profileId: string, today: DateString) => getWeekStart(today),
  ],
  (timetable, events, startDate) => {
    const dates = timetable.dates.filter((date) => date >= startDate);
    return {
      timetable: { ...timetable, dates },
      lessons: dates.flatMap((date) => getSchoolDay(timetable, date).lessons),
      events: events.filter(({ date }) => date >= startDate),
    };
  },
);

/** Offers `selectCalendarContent` as an `.ics` file. Rejects when the file cannot be shared. */
export async function shareCalendar(
  { device, store }: Pick<ServiceContext, 'device' | 'store'>,
  profileId: string,
  labels: Omit<CalendarLabels, 'calendarName'>,
): Promise<void> {
  const profile = selectProfile(store.getState(), profileId);
  if (!profile) throw new Error(`No profile has profileId ${profileId}`);
  const { timetable, events } = selectCalendarContent(store.getState(), profileId, getToday());
  const calendarName = `Kajet - ${profile.studentName}`;

  await device.files.shareTextFile({
    fileName: createSafeFileName(`${calendarName}.ics`),
    mimeType: 'text/calendar',
    text: createCalendarFile({
      studentKey: profile.studentKey,
      timetable,
      events,
      labels: { ...labels, calendarName },
      now: Date.now(),
    }),
  });
}
