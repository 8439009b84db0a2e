import { getFormatters } from './formatters';

const TODAY = '2027-01-13';

describe('getFormatters', () => {
  it.each([
    ['formatAverage', [13 / 3], '4.33', '4,33'],
    ['formatAverage', [5], '5.00', '5,00'],
    ['formatAverage', [4.145], '4.15', '4,15'],
    ['formatAverage', [null], '—', '—'],
    ['formatDecimal', [0.5], '0.5', '0,5'],
    ['formatDecimal', [2], '2', '2'],
    ['formatPercent', [96.2], '96%', '96%'],
    ['formatFileSize', [512], '512 B', '512 B'],
    ['formatFileSize', [49_152], '48 KB', '48 KB'],
    ['formatFileSize', [1_572_864], '1.5 MB', '1,5 MB'],
    ['formatTime', ['08:41'], '8:41', '8:41'],
    ['formatTime', ['00:05'], '0:05', '0:05'],
    ['formatLongDate', ['2027-01-15'], 'Friday, 15 January', 'Piątek, 15 stycznia'],
    ['formatMonth', [TODAY], 'January 2027', 'Styczeń 2027'],
    ['formatWeekday', ['2027-01-11'], 'Mon', 'Pon.'],
    ['formatRelativeDay', [TODAY, TODAY], 'today', 'dzisiaj'],
    ['formatRelativeDay', ['2027-01-14', TODAY], 'tomorrow', 'jutro'],
    ['formatRelativeDay', ['2027-01-11', TODAY], 'Mon', 'pon.'],
    ['formatRelativeDay', ['2027-01-06', TODAY], '6 Jan', '6 sty'],
    ['formatRelativeDay', ['2026-01-06', TODAY], '6 Jan 2026', '6 sty 2026'],
    ['formatDayHeading', ['2027-01-12', TODAY], 'Yesterday', 'Wczoraj'],
    ['formatWeekRange', ['2027-01-11', '2027-01-15'], '11–15 January', '11–15 stycznia'],
    ['formatWeekRange', ['2026-12-28', '2027-01-01'], '28 Dec – 1 Jan', '28 gru – 1 sty'],
    ['formatDateTime', ['2027-01-08 08:41:00'], '8 January 2027, 8:41', '8 stycznia 2027, 8:41'],
    ['formatTimestamp', [Date.UTC(2027, 0, 12, 23, 30), TODAY], '0:30', '0:30'],
    ['formatTimestamp', [Date.UTC(2027, 0, 12, 7, 41), TODAY], 'yesterday, 8:41', 'wczoraj, 8:41'],
  ])('%s of %j is "%s" in English and "%s" in Polish', (name, parameters, english, polish) => {
    expect(getFormatters('en')[name](...parameters)).toBe(english);
    expect(getFormatters('pl')[name](...parameters)).toBe(polish);
  });
});
