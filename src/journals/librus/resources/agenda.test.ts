import { createStubContext } from '../../../../test/journals/librusStubs';
import { classifyEvent, loadAgenda, loadMeetings } from './agenda';

const ENTRY = {
  Id: 1,
  Content: 'Ułamki\r\nStrony 10–20',
  Date: '2026-11-20',
  LessonNo: '2',
  TimeFrom: null,
};

it.each([
  ['Sprawdzian', '', 'test'],
  ['praca klasowa', '', 'test'],
  ['KARTKÓWKA', '', 'quiz'],
  ['Inne', 'Kartkówka ze słówek', 'quiz'],
  ['Wycieczka', 'Wyjście po sprawdzianie', 'other'],
])('classifies the category %s with content "%s" as %s', (categoryName, content, expectedType) => {
  expect(classifyEvent(categoryName, content)).toBe(expectedType);
});

it('splits the content into a topic and notes', async () => {
  const { records } = await loadAgenda(createStubContext({ HomeWorks: { HomeWorks: [ENTRY] } }));
  expect(records[0]).toMatchObject({ topic: 'Ułamki', notes: 'Strony 10–20', subject: null });
});

it('takes a missing time from the bell schedule', async () => {
  const { records } = await loadAgenda(createStubContext({ HomeWorks: { HomeWorks: [ENTRY] } }));
  expect(records[0]).toMatchObject({ slot: 2, startTime: '08:55' });
});

it('leaves out a meeting that the agenda lists at the same time', async () => {
  const meetings = ['17:00:00', '18:00:00'].map((Time, Id) => ({
    Id,
    Time,
    Date: ENTRY.Date,
    Name: 'Zebranie',
  }));
  const context = createStubContext({
    HomeWorks: { HomeWorks: [{ ...ENTRY, TimeFrom: '17:00' }] },
    ParentTeacherConferences: { ParentTeacherConferences: meetings },
  });
  const { records } = await loadMeetings(context, () => loadAgenda(context));
  expect(records).toMatchObject([{ startTime: '18:00' }]);
});
