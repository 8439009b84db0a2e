import {
  createAttendance,
  createGrade,
  createJournalEvent,
  createLesson,
  createMessage,
} from '../../../test/support/records';
import { detectChanges } from './detectChanges';
import { mergeRecords } from './mergeRecords';

function getChangedIds(name, storedRecords, incomingRecords) {
  const { updates } = mergeRecords(name, storedRecords, incomingRecords, () => false);
  const changes = detectChanges(name, updates, { today: '2027-01-13', storedRecords });
  return changes.map(({ recordId }) => recordId);
}

it('reports a grade whose value changed', () => {
  const grade = createGrade({ id: 'a', value: '2' });
  expect(getChangedIds('grades', [grade], [{ ...grade, value: '6' }])).toEqual(['a']);
});

it('ignores a grade whose teacher name changed', () => {
  const grade = createGrade({ teacher: null });
  expect(getChangedIds('grades', [grade], [{ ...grade, teacher: 'Anna Nowak' }])).toEqual([]);
});

it('ignores a new test with a past date', () => {
  expect(getChangedIds('tests', [], [createJournalEvent({ date: '2027-01-12' })])).toEqual([]);
});

it('ignores a new message that was already read elsewhere', () => {
  expect(getChangedIds('inbox', [], [createMessage({ isRead: true })])).toEqual([]);
});

it('ignores an unread message from an older page', () => {
  const storedMessage = createMessage({ id: 'a', sentAt: '2027-01-10 08:00:00' });
  const olderMessage = createMessage({ id: 'b', sentAt: '2026-10-01 08:00:00', isRead: false });
  expect(getChangedIds('inbox', [storedMessage], [olderMessage])).toEqual([]);
});

it('ignores a new presence', () => {
  expect(getChangedIds('attendance', [], [createAttendance({ type: 'present' })])).toEqual([]);
});

it('reports a cancelled lesson that takes place after all', () => {
  const lesson = createLesson({ id: 'a', date: '2027-01-14', state: 'cancelled' });
  expect(getChangedIds('lessons', [lesson], [{ ...lesson, state: 'normal' }])).toEqual(['a']);
});

describe('a moved lesson', () => {
  const origin = { date: '2027-01-14', slot: 6, startTime: null };
  const destination = { date: '2027-01-19', slot: 2, startTime: null };
  const lesson = createLesson({ id: 'origin', date: origin.date });
  const shiftedLesson = createLesson({
    id: 'destination',
    date: destination.date,
    state: 'shifted',
    movedFrom: origin,
  });

  it('is reported once, at its old position', () => {
    const cancelledLesson = { ...lesson, state: 'cancelled', movedTo: destination };
    expect(getChangedIds('lessons', [lesson], [cancelledLesson, shiftedLesson])).toEqual([
      'origin',
    ]);
  });

  it('is reported at its new position when the old day is not stored', () => {
    expect(getChangedIds('lessons', [], [shiftedLesson])).toEqual(['destination']);
  });
});
