import { getLocalizer } from '../../translations/localizer';
import { describeChange } from './describeChange';

const LESSON = {
  kind: 'lesson',
  date: '2027-01-14',
  slot: 6,
  subject: 'Chemia',
  teacher: 'Piotr Zając',
  room: '15',
  movedTo: null,
};

const describeSummary = (summary, language = 'en') =>
  describeChange({ summary, isUpdate: false }, getLocalizer(language));

it('calls a moved lesson moved, not cancelled, and names its new date', () => {
  const movedTo = { date: '2027-01-19', slot: 2, startTime: '08:55' };
  expect(describeSummary({ ...LESSON, state: 'cancelled', movedTo })).toEqual({
    event: 'Lesson moved',
    headline: 'Chemia',
    detail: 'Thu, 14 January, lesson 6 · Moved to Tue, 19 January, lesson 2',
  });
});

it('names the teacher and the room of a substitution', () => {
  expect(describeSummary({ ...LESSON, state: 'substitute' }).detail).toBe(
    'Thu, 14 January, lesson 6 · Piotr Zając, room: 15',
  );
});

it('tells a proposed grade from an ordinary one', () => {
  const grade = { kind: 'grade', subject: 'Fizyka', value: '4', gradeKind: 'proposed' };
  expect(describeSummary(grade, 'pl').event).toBe('Proponowana ocena roczna');
});

it('leads with the sender of a message without a subject', () => {
  expect(describeSummary({ kind: 'message', senderName: 'Ewa Wójcik', subject: '' })).toEqual({
    event: 'New message',
    headline: 'Ewa Wójcik',
    detail: null,
  });
});

it('leads with the day of an absence without a subject', () => {
  const absence = { kind: 'absence', type: 'late', date: '2027-01-14', slot: null, subject: null };
  expect(describeSummary(absence).headline).toBe('Thu, 14 January');
});
