import { createJournalEvent, createLesson } from '../../../test/support/records';
import { getEventsWithoutLesson, getLessonEvents } from './lessonEvents';
import { createTimetable, getSchoolDay } from './schoolDay';

const lesson = createLesson({ slot: 2, subject: 'Matematyka' });
const events = [
  { id: 'same-slot', slot: 2, subject: null },
  { id: 'same-subject', slot: null, subject: 'matematyka' },
  { id: 'other-slot', slot: 3 },
  { id: 'no-subject', slot: null, subject: null },
  { id: 'other-date', slot: 2, date: '2027-01-14' },
].map(createJournalEvent);

describe('getLessonEvents', () => {
  it('matches events of the date by slot, else by subject', () => {
    expect(getLessonEvents(lesson, events).map(({ id }) => id)).toEqual([
      'same-slot',
      'same-subject',
    ]);
  });
});

describe('getEventsWithoutLesson', () => {
  it('returns the remaining events of the day', () => {
    const day = getSchoolDay(createTimetable([lesson], []), lesson.date);
    expect(getEventsWithoutLesson(day, events).map(({ id }) => id)).toEqual([
      'other-slot',
      'no-subject',
    ]);
  });
});
