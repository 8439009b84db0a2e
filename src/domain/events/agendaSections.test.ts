import fc from 'fast-check';

import { createAgendaEvent } from '../../../test/support/records';
import { sortByDate } from '../collections';
import { EVENT_TYPES } from '../model';
import { AGENDA_FILTERS, createAgendaSections, isOverdue } from './agendaSections';

const DATES = { today: '2027-01-13', schoolYearStartDate: '2026-09-01' };

it.each([
  ['undone homework from yesterday', { type: 'homework', date: '2027-01-12' }, true],
  ['an undone task from yesterday', { type: 'task', date: '2027-01-12' }, true],
  ['homework due today', { type: 'homework', date: '2027-01-13' }, false],
  ['done homework', { type: 'homework', date: '2027-01-12', isDone: true }, false],
  ['a past test', { type: 'test', date: '2027-01-12' }, false],
  ['last year’s homework', { type: 'homework', date: '2026-06-10' }, false],
] as const)('decides whether %s is overdue', (_name, overrides, isExpected) => {
  expect(isOverdue(createAgendaEvent(overrides), DATES)).toBe(isExpected);
});

it('lists upcoming days from today and earlier days from the newest', () => {
  const dates = ['2027-01-05', '2027-01-12', '2027-01-13', '2027-01-20'];
  const events = dates.map((date) => createAgendaEvent({ type: 'test', date }));

  const { upcomingDays, earlierDays } = createAgendaSections(events, 'all', DATES);

  expect(upcomingDays.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-20']);
  expect(earlierDays.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-05']);
});

it('puts each event that matches the filter in exactly one section', () => {
  const fieldsArbitrary = fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    date: fc.constantFrom('2026-06-10', '2027-01-12', '2027-01-13', '2027-02-01'),
    isDone: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), fc.constantFrom(...AGENDA_FILTERS), (fields, filter) => {
      const events = sortByDate(
        fields.map((field, index) => createAgendaEvent({ ...field, id: String(index) })),
      );
      const sections = createAgendaSections(events, filter, DATES);
      const days = [...sections.upcomingDays, ...sections.earlierDays];
      const listed = [...sections.overdueEvents, ...days.flatMap((day) => day.events)];
      const expected = {
        all: events,
        done: events.filter(({ isDone }) => isDone),
        undone: events.filter(({ isDone }) => !isDone),
      }[filter];
      expect(listed.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
  );
});
