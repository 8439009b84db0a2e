import fc from 'fast-check';

import { getWeekStart, toSchoolDateTime, toTimestamp } from '../../../src/domain/schoolTime';
import { STUDENTS } from '../librus/accounts';
import { listSchoolDays } from './demoCalendar';
import { createDemoYear } from './demoYear';

const createYear = (description, date = '2027-01-13', scale = 1) =>
  createDemoYear(description, { seed: 1, scale, now: toTimestamp(date, '10:22') });

const countRecords = (year) => ({
  grades: year.grades.length,
  events: year.tests.length + year.homework.length,
  messages: year.messages.length,
  attendance: year.attendance.length,
});

it('gives classmates the same plan and tests, and grades of their own', () => {
  const [zofia, kuba] = [createYear(STUDENTS.zofia), createYear(STUDENTS.kuba)];
  expect([kuba.lessons, kuba.tests]).toEqual([zofia.lessons, zofia.tests]);
  expect(kuba.grades).not.toEqual(zofia.grades);
});

it.each(['2027-01-11', '2027-01-18'])('has each kind of change in the week of %s', (weekStart) => {
  const changeKinds = createYear(STUDENTS.zofia)
    .lessons.filter(({ date, change }) => change && getWeekStart(date) === weekStart)
    .map(({ change }) => change.kind);
  expect(new Set(changeKinds)).toEqual(new Set(['cancelled', 'substituted', 'moved']));
});

it.each([1, 10])('has the usual size of a full year at scale %i', (scale) => {
  const counts = countRecords(createYear(STUDENTS.zofia, '2027-06-25', scale));
  const expectedCounts = { grades: 250, events: 300, messages: 300, attendance: 1300 };
  for (const [name, expectedCount] of Object.entries(expectedCounts)) {
    expect(Math.abs(counts[name] / (expectedCount * scale) - 1)).toBeLessThan(0.25);
  }
});

it('keeps the fixed records for any clock and seed', () => {
  const timestamps = fc.integer({ min: Date.UTC(2026, 7, 25), max: Date.UTC(2028, 8, 10) });
  const property = fc.property(timestamps, fc.nat(), (now, seed) => {
    const year = createDemoYear(STUDENTS.zofia, { seed, scale: 1, now });
    const mathGrades = year.grades.filter(({ subject }) => subject.name === 'Matematyka');
    const thirdLessons = year.lessons.filter(({ slot, change }) => slot === 3 && !change);

    expect(mathGrades.map(({ value, weight }) => `${value}×${weight}`)).toEqual(['5×2', '3×1']);
    expect(thirdLessons.map(({ date }) => date)).toEqual(listSchoolDays(year));
    expect(year.messages.filter(({ isRead }) => !isRead)).toHaveLength(2);
    expect(year.messages[0].sentAt <= toSchoolDateTime(now)).toBe(true);
  });
  const examples = ['2026-09-01', '2029-09-01', '2026-12-27', '2027-07-20'].map((date) => [
    toTimestamp(date, '00:30'),
    1,
  ]);
  fc.assert(property, { numRuns: 20, examples });
});

it.each(Object.keys(STUDENTS))('generates the first day of the year for %s', (name) => {
  expect(createYear(STUDENTS[name], '2026-09-01').startYear).toBe(2026);
});
