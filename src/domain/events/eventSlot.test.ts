import { createLesson } from '../../../test/support/records';
import { findSlotOnDay } from './eventSlot';

const LESSONS = [
  createLesson({ slot: 1, subject: 'Fizyka', state: 'cancelled' }),
  createLesson({ slot: 2, subject: 'Fizyka' }),
  createLesson({ slot: 3, subject: 'Fizyka' }),
  createLesson({ slot: 4, subject: 'Chemia' }),
];

it.each([
  ['keeps a slot that has the subject', LESSONS, 3, 'Fizyka', 3],
  ['moves to the subject’s first held lesson', LESSONS, 4, 'Fizyka', 2],
  ['clears the slot when the subject has no lesson that day', LESSONS, 4, 'Biologia', null],
  ['adds no slot to an event without one', LESSONS, null, 'Fizyka', null],
  ['keeps the slot on a day without a stored timetable', [], 5, 'Fizyka', 5],
])('%s', (_title, lessons, slot, subject, expectedSlot) => {
  expect(findSlotOnDay(lessons, slot, subject)).toBe(expectedSlot);
});
