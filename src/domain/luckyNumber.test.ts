import { getLuckyNumberStatus, getRegisterNumber } from './luckyNumber';

const luckyNumbers = [
  { id: '2027-01-11', date: '2027-01-11', number: 17 },
  { id: '2027-01-08', date: '2027-01-08', number: 4 },
];

describe('getLuckyNumberStatus', () => {
  it.each([
    ['2027-01-08', 4, 'today', false],
    ['2027-01-09', 17, 'later', true],
    ['2027-01-10', 17, 'tomorrow', true],
    ['2027-01-11', 17, 'today', true],
    ['2027-01-12', 17, 'stale', false],
  ])('on %s reports %d as %s', (today, number, timing, isOwnNumber) => {
    expect(getLuckyNumberStatus(luckyNumbers, today, 17)).toMatchObject({
      number,
      timing,
      isOwnNumber,
    });
  });

  it('claims no match without a register number', () => {
    expect(getLuckyNumberStatus(luckyNumbers, '2027-01-11', null).isOwnNumber).toBe(false);
  });

  it('returns null without a lucky number', () => {
    expect(getLuckyNumberStatus([], '2027-01-11', 17)).toBeNull();
  });
});

describe('getRegisterNumber', () => {
  it.each([
    [17, 17],
    [null, 3],
  ])("maps the journal's %s and a manual 3 to %d", (registerNumber, expected) => {
    expect(getRegisterNumber({ registerNumber, manualRegisterNumber: 3 })).toBe(expected);
  });
});
