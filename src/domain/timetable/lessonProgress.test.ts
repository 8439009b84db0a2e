import { createLesson } from '../../../test/support/records';
import { getRemainingLessons, isLessonInProgress } from './lessonProgress';

const first = createLesson({ startTime: '08:00', endTime: '08:45' });
const second = createLesson({ startTime: '08:55', endTime: '09:40' });
const cancelled = createLesson({ startTime: '10:00', endTime: '10:45', state: 'cancelled' });

it.each([
  ['07:59', false],
  ['08:00', true],
  ['08:45', false],
])('at %s, reports that an 08:00 lesson is in progress: %s', (time, expected) => {
  expect(isLessonInProgress(first, time)).toBe(expected);
});

it('never reports a cancelled lesson as in progress', () => {
  expect(isLessonInProgress(cancelled, '10:10')).toBe(false);
});

it('leaves started lessons out of the remaining ones', () => {
  expect(getRemainingLessons([first, second, cancelled], '08:10')).toEqual([second, cancelled]);
});

it('keeps the last held lesson among the remaining ones while it lasts', () => {
  expect(getRemainingLessons([first, second, cancelled], '09:00')).toEqual([second, cancelled]);
});
