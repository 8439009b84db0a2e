import { installSchoolDayClock } from '../../../test/support/clock';
import { eventFormSchema } from './eventForm';

const VALID_INPUT = {
  type: 'quiz',
  date: '2027-01-14',
  slot: 0,
  subject: '',
  topic: ' Słówka ',
  notes: ' ',
  isShared: false,
};

installSchoolDayClock();

describe('eventFormSchema', () => {
  it('trims text and converts empty optional fields to null', () => {
    expect(eventFormSchema.parse(VALID_INPUT)).toEqual({
      ...VALID_INPUT,
      subject: null,
      topic: 'Słówka',
      notes: null,
    });
  });

  it('accepts the maximum lengths after trimming', () => {
    const input = { ...VALID_INPUT, topic: ` ${'a'.repeat(200)} `, notes: 'a'.repeat(2000) };
    expect(eventFormSchema.safeParse(input).success).toBe(true);
  });

  it.each([
    { date: '2028-01-13', isShared: true },
    { date: '2026-10-16', isShared: true },
    { date: '2030-01-01', isShared: false },
  ])('accepts $date with isShared $isShared', (overrides) => {
    expect(eventFormSchema.safeParse({ ...VALID_INPUT, ...overrides }).success).toBe(true);
  });

  it.each([
    ['topicRequired', { topic: '  ' }],
    ['topicTooLong', { topic: 'a'.repeat(201) }],
    ['topicTooLong', { topic: '😀'.repeat(101) }],
    ['notesTooLong', { notes: 'a'.repeat(2001) }],
    ['dateInvalid', { date: '2027-02-30' }],
    ['shareDateTooLate', { date: '2028-01-14', isShared: true }],
    ['shareDateTooEarly', { date: '2026-10-15', isShared: true }],
  ])('reports %s', (code, overrides) => {
    const { error } = eventFormSchema.safeParse({ ...VALID_INPUT, ...overrides });
    expect(error?.issues.map((issue) => issue.message)).toEqual([code]);
  });
});
