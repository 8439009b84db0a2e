import type { Grade } from '../../../domain/model';
import type { ResourceTask } from '../../syncTask';
import type { RowList } from '../api/paging';
import type { Period, PupilClient, PupilRequest } from '../api/pupilClient';
import { createBatch, type ParsedList } from './batch';
import { isSchoolYearOver } from './dateRanges';

export interface GradeScope {
  period: Period;
  schoolYear: number;
  /** Starts the id of every record of this part and period. */
  idPrefix: string;
}

interface GradePart {
  name: 'marks' | 'summaries' | 'behaviour';
  request: PupilRequest;
  refresh: 'routine' | 'daily';
  readGrades: (
    rowList: RowList,
    scope: GradeScope,
  ) => { list: ParsedList<unknown>; grades: Grade[] };
}

/** Returns one task per period. Only the current period's task can be routine. */
export function createPeriodTasks(client: PupilClient, part: GradePart): ResourceTask<'grades'>[] {
  const { periods, unitId } = client.reference;
  const schoolYear = client.context.student.schoolYear.startYear;

  return periods.map((period, periodIndex) => ({
    resource: 'grades',
    scopeKey: `grades:${schoolYear}:period${periodIndex + 1}:${part.name}`,
    refresh: period.isCurrent ? part.refresh : 'daily',
    isSupplementary: part.name !== 'marks',
    async load() {
      const rowList = await client.fetchPagedList({
        ...part.request,
        query: { ...part.request.query, unitId, periodId: period.id },
        priority: period.isCurrent ? part.request.priority : undefined,
      });
      const idPrefix = `${part.name}:${schoolYear}:${period.id}:`;
      const { list, grades } = part.readGrades(rowList, { period, schoolYear, idPrefix });
      // The server stops serving a finished year, whose grades must stay on the device.
      const isComplete = list.isComplete && !isSchoolYearOver(client.context);
      return createBatch({ ...list, isComplete }, grades, ({ id }) => id.startsWith(idPrefix));
    },
  }));
}
