import { createFreeDay, createLesson } from '../../../test/support/records';
import {
  calculateBellOffset,
  createBellSchedule,
  formatCountdown,
  getCountdown,
} from './countdown';
import { createTimetable, getSchoolDay } from './schoolDay';

const DATE = '2027-01-13';
const toInstant = (time) => Date.parse(`${DATE}T${time}+01:00`);
const createDay = (lessons, freeDays = [], date = DATE) =>
  getSchoolDay(createTimetable(lessons.map(createLesson), freeDays), date);
const getCountdownAt = (time, lessons, bellOffsetSec = 0) =>
  getCountdown(createBellSchedule(createDay(lessons), bellOffsetSec), toInstant(time));

describe('getCountdown', () => {
  it('adds the bell offset to the end of the lesson', () => {
    const { remainingSeconds } = getCountdownAt('10:44:00', [{ slot: 3 }], 10);
    expect(formatCountdown(remainingSeconds)).toBe('01:10');
  });

  it('has one countdown for parallel group lessons', () => {
    expect(getCountdownAt('10:09:00', [{ slot: 3 }, { slot: 3 }, { slot: 4 }])).toMatchObject({
      status: 'inLesson',
      progress: 0.2,
      current: { lessons: [{ slot: 3 }, { slot: 3 }] },
      next: { lessons: [{ slot: 4 }] },
    });
  });

  it('counts to an extra class after the last lesson', () => {
    const extraClass = { slot: null, startTime: '14:00', endTime: '15:00' };
    expect(getCountdownAt('13:50:00', [{ slot: 6 }, extraClass])).toMatchObject({
      status: 'beforeLesson',
      remainingSeconds: 600,
      isFirstLesson: false,
    });
  });

  it('skips a cancelled lesson', () => {
    const { next } = getCountdownAt('07:55:00', [{ slot: 1, state: 'cancelled' }, { slot: 2 }]);
    expect(next.startsAt).toBe(toInstant('08:55:00'));
  });

  it('rounds a fraction of a second up', () => {
    expect(getCountdownAt('08:44:59.900', [{ slot: 1 }]).remainingSeconds).toBe(1);
  });

  it('reports that lessons are over from the last bell', () => {
    expect(getCountdownAt('08:45:00', [{ slot: 1 }])).toEqual({ status: 'lessonsOver' });
  });

  it('has no countdown on a free day', () => {
    const schedule = createBellSchedule(createDay([{}], [createFreeDay()]), 0);
    expect(getCountdown(schedule, toInstant('08:10:00'))).toEqual({ status: 'noLessons' });
  });
});

describe('createBellSchedule', () => {
  it.each([
    ['2026-10-23', '06:00'],
    ['2026-10-26', '07:00'],
  ])('starts the 08:00 lesson of %s at %s UTC', (date, utcTime) => {
    const [interval] = createBellSchedule(createDay([{ date }], [], date), 0);
    expect(interval.startsAt).toBe(Date.parse(`${date}T${utcTime}Z`));
  });
});

describe('formatCountdown', () => {
  it.each([
    [0, '00:00'],
    [600, '10:00'],
    [3599, '59:59'],
    [3661, '1:01:01'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});

describe('calculateBellOffset', () => {
  it.each([
    ['08:45:12', 12],
    ['08:54:30', -30],
    ['08:20:00', null],
  ])('maps a bell at %s to the offset %s', (time, expected) => {
    expect(calculateBellOffset(createDay([{ slot: 1 }, { slot: 2 }]), toInstant(time))).toBe(
      expected,
    );
  });
});
