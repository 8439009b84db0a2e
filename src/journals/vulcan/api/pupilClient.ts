import { z } from 'zod';

import type { DateRange, Student } from '../../../domain/model';
import type { StudentContext } from '../../journalAdapter';
import { parseValue } from '../../parseResponse';
import type { ApiClient, ApiRequest } from './apiClient';
import { EARLIEST_SYNC_DATE, fetchAllPages, PAGE_SIZE, parseRowList, type RowList } from './paging';

const periodSchema = z.object({
  id: z.number(),
  term: z.literal([1, 2]),
  startDate: z.string(),
  endDate: z.string(),
  isCurrent: z.boolean(),
  /** The summary grades of the last period are the annual grades. */
  isLast: z.boolean(),
});

const pupilReferenceSchema = z.object({
  tenantUrl: z.string(),
  unitUrl: z.string(),
  schoolId: z.string(),
  unitId: z.number(),
  constituentId: z.number(),
  pupilId: z.number(),
  periods: z.array(periodSchema),
  messageBox: z.object({ key: z.string(), name: z.string() }).nullable(),
  formTutorKeys: z.array(z.string()),
});

export type Period = z.infer<typeof periodSchema>;

/** The content of `Student.journalReference`. */
export type PupilReference = z.infer<typeof pupilReferenceSchema>;

export type PupilRequest = Omit<ApiRequest, 'baseUrl' | 'pupilId'>;

/** Sends the requests of one pupil to their unit. Each GET request includes `pupilId`. */
export interface PupilClient {
  context: StudentContext;
  reference: PupilReference;
  fetchPayload(request: PupilRequest): Promise<unknown>;
  fetchList(request: PupilRequest): Promise<RowList>;
  fetchPagedList(request: PupilRequest): Promise<RowList>;
}

export function getPupilReference(student: Student): PupilReference {
  return parseValue(pupilReferenceSchema, student.journalReference, 'journalReference');
}

export function toRangeQuery({ startDate, endDate }: DateRange) {
  return { dateFrom: startDate, dateTo: endDate };
}

export function createPupilClient(apiClient: ApiClient, context: StudentContext): PupilClient {
  const reference = getPupilReference(context.student);
  const { unitUrl, pupilId } = reference;

  function fetchPayload(request: PupilRequest) {
    const query = request.method === 'POST' ? undefined : { pupilId, ...request.query };
    return apiClient.fetchPayload({ ...request, baseUrl: unitUrl, pupilId, query });
  }

  async function fetchList(request: PupilRequest) {
    return parseRowList(await fetchPayload(request));
  }

  function fetchPagedList(request: PupilRequest) {
    const query = { lastSyncDate: EARLIEST_SYNC_DATE, pageSize: PAGE_SIZE, ...request.query };
    return fetchAllPages((lastId) => fetchList({ ...request, query: { ...query, lastId } }));
  }

  return { context, reference, fetchPayload, fetchList, fetchPagedList };
}
