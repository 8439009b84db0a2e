import type { DateString } from '../../domain/model';
import type { StudentContext } from '../journalAdapter';
import type { DataApi } from './api/dataApi';
import { createLookupLoader, type LookupLoader } from './lookups/lookupLoader';
import { getScopeStartDate } from './schoolYear';
import { getStudentReference, type StudentReference } from './studentReference';

/** What the tasks of one sync share. */
export interface TaskContext extends StudentContext {
  dataApi: DataApi;
  lookups: LookupLoader;
  reference: StudentReference;
  /** True for a record of a school year that has not ended. */
  isInOpenYear: (record: { date: DateString }) => boolean;
}

export function createTaskContext(context: StudentContext, dataApi: DataApi): TaskContext {
  const scopeStartDate = getScopeStartDate(context);
  return {
    ...context,
    dataApi,
    lookups: createLookupLoader(context, dataApi),
    reference: getStudentReference(context.student),
    isInOpenYear: ({ date }) => date >= scopeStartDate,
  };
}
