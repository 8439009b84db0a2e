import { createFreeDay, createLesson } from '../../../test/support/records';
import { toTimestamp } from '../schoolTime';
import {
  createTimetable,
  findDisplayedDay,
  findNextSubjectLesson,
  getDayBounds,
  getSchoolDay,
} from './schoolDay';

const DATE = '2027-01-13';
const createDay = (lessons, freeDays = []) =>
  getSchoolDay(createTimetable(lessons.map(createLesson), freeDays), DATE);

describe('getSchoolDay', () => {
  it('orders group lessons and an extra class by time', () => {
    const extraClass = { slot: null, startTime: '14:00', endTime: '15:00' };
    const { lessons } = createDay([extraClass, { slot: 6 }, { slot: 3 }, { slot: 3 }]);
    expect(lessons.map((lesson) => lesson.slot)).toEqual([3, 3, 6, null]);
  });

  it('replaces the lessons of a free day with its name', () => {
    expect(createDay([{}], [createFreeDay({ name: 'Ferie' })])).toMatchObject({
      lessons: [],
      freeDay: { name: 'Ferie' },
    });
  });

  it('cancels only the lessons in the free part of a day', () => {
    const freeDay = createFreeDay({ slotRange: { firstSlot: 2, lastSlot: 3 } });
    const { lessons } = createDay(
      [1, 2, 3, 4].map((slot) => ({ slot })),
      [freeDay],
    );
    expect(lessons.map(({ state }) => state)).toEqual([
      'normal',
      'cancelled',
      'cancelled',
      'normal',
    ]);
  });
});

describe('getDayBounds', () => {
  it('ignores cancelled lessons', () => {
    const day = createDay([{ slot: 1, state: 'cancelled' }, { slot: 2 }, { slot: 3 }]);
    expect(getDayBounds(day)).toEqual({ startTime: '08:55', endTime: '10:45' });
  });
});

describe('findDisplayedDay', () => {
  const timetable = createTimetable(
    [DATE, '2027-01-14', '2027-01-18', '2027-02-01'].map((date) => createLesson({ date })),
    [createFreeDay({ startDate: '2027-01-18', endDate: '2027-01-31' })],
  );

  it.each([
    ['today during the last lesson', DATE, '08:44', DATE],
    ['the next school day from the last bell', DATE, '08:45', '2027-01-14'],
    ['the new day in the morning', '2027-01-14', '06:30', '2027-01-14'],
    ['the first day after a break', '2027-01-18', '06:30', '2027-02-01'],
  ])('returns %s', (_title, date, time, expectedDate) => {
    expect(findDisplayedDay(timetable, toTimestamp(date, time)).date).toBe(expectedDate);
  });

  it('waits for a late bell', () => {
    expect(findDisplayedDay(timetable, toTimestamp(DATE, '08:45'), 10).date).toBe(DATE);
  });

  it('returns null after the last stored lesson', () => {
    expect(findDisplayedDay(timetable, toTimestamp('2027-02-01', '12:00'))).toBeNull();
  });
});

describe('findNextSubjectLesson', () => {
  it('skips the given day, other subjects and cancelled lessons', () => {
    const lessons = [
      { date: DATE },
      { date: '2027-01-14', subject: 'Fizyka' },
      { date: '2027-01-15', state: 'cancelled' },
      { date: '2027-01-18' },
    ].map(createLesson);
    expect(findNextSubjectLesson(createTimetable(lessons, []), 'Matematyka', DATE)).toBe(
      lessons[3],
    );
  });
});
