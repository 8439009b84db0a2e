import { range } from 'es-toolkit';

import { addDaysToDate, toSchoolDate } from '../../../../src/domain/schoolTime';
import type { DemoYear, Term } from '../../demo/demoSchool';
import { StatusError } from '../api/apiErrors';
import { readParameter, type PupilRequest } from '../api/apiRequest';
import type { ServerState } from '../serverState';
import { toDateFields } from './dateFields';

const TERMS: Term[] = [1, 2];

function getPeriodId(startYear: number, term: Term): number {
  return startYear * 10 + term;
}

export function readPeriod(pupilRequest: PupilRequest): { periodId: number; term: Term } {
  const { year } = pupilRequest;
  const periodId = Number(readParameter(pupilRequest, 'periodId'));
  const term = TERMS.find((candidate) => getPeriodId(year.startYear, candidate) === periodId);
  if (!term) {
    const message = 'Selected period is not in current school year';
    throw new StatusError(206, { message });
  }
  return { periodId, term };
}

/** Lists the periods of every year of study so far. */
export function listPeriods({ switches, getNow }: ServerState, year: DemoYear) {
  const currentTerm = toSchoolDate(getNow()) <= year.firstTermEndDate ? 1 : 2;
  return range(1, year.classLevel + 1).flatMap((level) => {
    const isCurrentYear = level === year.classLevel;
    const startYear = year.startYear - (year.classLevel - level);
    const firstTermEndDate = isCurrentYear ? year.firstTermEndDate : `${startYear + 1}-01-31`;
    const startDates = { 1: `${startYear}-09-01`, 2: addDaysToDate(firstTermEndDate, 1) };
    const endDates = { 1: firstTermEndDate, 2: `${startYear + 1}-08-31` };
    return TERMS.map((term) => ({
      Id: getPeriodId(startYear, term),
      Level: level,
      Number: term,
      ...toDateFields(switches, 'StartAt', 'Start', startDates[term]),
      ...toDateFields(switches, 'EndAt', 'End', endDates[term]),
      Current: isCurrentYear && term === currentTerm,
      Last: term === 2,
      Capabilities: [],
    }));
  });
}
