import { sortByDate } from './collections';
import type { DateString, LuckyNumber, Profile } from './model';
import { addDaysToDate } from './schoolTime';

export interface LuckyNumberStatus extends LuckyNumber {
  timing: 'today' | 'tomorrow' | 'later' | 'stale';
  /** Never true for a stale number, or without a register number. */
  isOwnNumber: boolean;
}

export function getRegisterNumber(
  profile: Pick<Profile, 'registerNumber' | 'manualRegisterNumber'>,
): number | null {
  return profile.registerNumber ?? profile.manualRegisterNumber;
}

function getTiming(date: DateString, today: DateString): LuckyNumberStatus['timing'] {
  if (date < today) return 'stale';
  if (date === today) return 'today';
  return date === addDaysToDate(today, 1) ? 'tomorrow' : 'later';
}

/** Describes today's number, else the nearest future one, else the most recent one. */
export function getLuckyNumberStatus(
  luckyNumbers: readonly LuckyNumber[],
  today: DateString,
  registerNumber: number | null,
): LuckyNumberStatus | null {
  const sortedNumbers = sortByDate(luckyNumbers);
  const luckyNumber = sortedNumbers.find(({ date }) => date >= today) ?? sortedNumbers.at(-1);
  if (!luckyNumber) return null;
  const timing = getTiming(luckyNumber.date, today);
  const isOwnNumber = timing !== 'stale' && luckyNumber.number === registerNumber;
  return { ...luckyNumber, timing, isOwnNumber };
}
