import ICAL from 'ical.js';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { common } from '../../translations/en/common';
import { selectCalendarContent, shareCalendar } from './calendarService';

installSchoolDayClock();

async function exportCalendar(phone, profileId) {
  await shareCalendar(phone.services, profileId, common);
  const { text } = phone.device.files.sharedFiles.at(-1);
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

it('exports the lessons and events that it announces, from this Monday on', async () => {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);
  await phone.services.journalSync.loadWeek(profileId, '2026-12-14');

  const entries = await exportCalendar(phone, profileId);

  const { lessons, events } = selectCalendarContent(
    phone.store.getState(),
    profileId,
    '2027-01-13',
  );
  expect(Math.min(lessons.length, events.length)).toBeGreaterThan(0);
  expect(entries).toHaveLength(lessons.length + events.length);
  expect(entries.map(({ startDate }) => startDate.toString()).sort()[0]).toMatch(/^2027-01-11/);
});

it('keeps the UID of a lesson that is cancelled between two exports', async () => {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);
  const firstEntries = await exportCalendar(phone, profileId);

  phone.journals.librus.getStudent('zofia').cancelLesson({ date: '2027-01-14', slot: 2 });
  await phone.syncProfiles();
  const secondEntries = await exportCalendar(phone, profileId);

  const listUids = (entries) => entries.map(({ uid }) => uid).sort();
  const countCancelled = (entries) =>
    entries.filter(({ summary }) => /Cancelled/.test(summary)).length;
  expect(listUids(secondEntries)).toEqual(listUids(firstEntries));
  expect(countCancelled(secondEntries)).toBe(countCancelled(firstEntries) + 1);
});
