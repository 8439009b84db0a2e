import ICAL from 'ical.js';

import { createFreeDay, createJournalEvent, createLesson } from '../../test/support/records';
import { createCalendarFile } from './calendarExport';
import { createTimetable } from './timetable/schoolDay';

const LABELS = {
  calendarName: 'Zofia',
  eventTypes: { test: 'Test', quiz: 'Quiz', homework: 'Homework', task: 'Task', other: 'Other' },
  lessonStates: { cancelled: 'cancelled', substitute: 'substitute', shifted: 'moved' },
};

function exportAndParse({ lessons = [], freeDays = [], events = [], studentKey = 'a', now = 0 }) {
  const timetable = createTimetable(lessons, freeDays);
  const text = createCalendarFile({ studentKey, timetable, events, labels: LABELS, now });
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

const getTimes = (entry) => [entry.startDate.toString(), entry.endDate.toString()];

describe('createCalendarFile', () => {
  it('writes the instants of lessons on both sides of a clock change', () => {
    const lessons = ['2026-10-23', '2026-10-26'].map((date) => createLesson({ date }));
    expect(exportAndParse({ lessons }).map(getTimes)).toEqual([
      ['2026-10-23T06:00:00Z', '2026-10-23T06:45:00Z'],
      ['2026-10-26T07:00:00Z', '2026-10-26T07:45:00Z'],
    ]);
  });

  it('marks a cancelled lesson', () => {
    const [entry] = exportAndParse({ lessons: [createLesson({ state: 'cancelled' })] });
    expect(entry.summary).toBe('Matematyka (cancelled)');
    expect(entry.component.getFirstPropertyValue('status')).toBe('CANCELLED');
  });

  it('omits the lessons of a free day', () => {
    expect(exportAndParse({ lessons: [createLesson()], freeDays: [createFreeDay()] })).toEqual([]);
  });

  it.each([
    ['its slot', { slot: 1 }, ['2027-01-13T07:00:00Z', '2027-01-13T07:45:00Z']],
    ['its start time', { startTime: '17:00' }, ['2027-01-13T16:00:00Z', '2027-01-13T16:45:00Z']],
    ['the whole day', {}, ['2027-01-13', '2027-01-14']],
  ])('schedules an event for %s', (_title, overrides, expected) => {
    const entries = exportAndParse({
      lessons: [createLesson()],
      events: [createJournalEvent(overrides)],
    });
    expect(getTimes(entries[1])).toEqual(expected);
  });

  it('round-trips text with separators and line breaks', () => {
    const notes = `a, b; c\\d\nEND:VEVENT\n${'żółć 😀'.repeat(30)}`;
    const [entry] = exportAndParse({ events: [createJournalEvent({ notes, teacher: null })] });
    expect(entry.description).toBe(notes);
  });

  it('keeps the UID of an edited event', () => {
    const event = createJournalEvent();
    const [before] = exportAndParse({ events: [event] });
    const [after] = exportAndParse({ events: [{ ...event, date: '2027-01-20' }], now: 5000 });
    expect(after.uid).toBe(before.uid);
  });

  it('gives distinct UIDs to equal ids of different kinds and students', () => {
    const records = {
      lessons: [createLesson({ id: '1' })],
      events: [createJournalEvent({ id: '1' })],
    };
    const entries = ['a', 'b'].flatMap((studentKey) => exportAndParse({ ...records, studentKey }));
    expect(new Set(entries.map((entry) => entry.uid)).size).toBe(4);
  });

  it('works without the global crypto object, which Hermes lacks', () => {
    const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
    Object.defineProperty(globalThis, 'crypto', { value: undefined, configurable: true });
    try {
      expect(exportAndParse({ lessons: [createLesson()] })).toHaveLength(1);
    } finally {
      Object.defineProperty(globalThis, 'crypto', descriptor);
    }
  });
});
