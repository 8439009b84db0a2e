import type { URLSearchParams } from 'node:url';
import { sortBy } from 'es-toolkit';

import type { DateRange } from '../../../../src/domain/model';
import type { HttpRequest } from '../../../../src/platform/network/sendRequest';
import type { DemoYear } from '../../demo/demoSchool';
import { isEnrolled } from '../pupil';
import type { Access, ServerState } from '../serverState';
import { createMissingParameterError, StatusError } from './apiErrors';

const DEFAULT_PAGE_SIZE = 500;

/** An authenticated request to a unit URL. */
export interface ApiRequest {
  state: ServerState;
  request: HttpRequest;
  query: URLSearchParams;
  /** The pupils of this unit that the device may read. */
  accesses: Access[];
}

export interface PupilRequest extends ApiRequest, Access {
  year: DemoYear;
}

export function readParameter({ query }: ApiRequest, name: string): string {
  const value = query.get(name);
  if (!value) throw createMissingParameterError();
  return value;
}

export function readDateParameter(apiRequest: ApiRequest, name: string): string {
  const date = readParameter(apiRequest, name);
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) throw new StatusError(206);
  return date;
}

export function readDateRange(apiRequest: ApiRequest): DateRange {
  return {
    startDate: readDateParameter(apiRequest, 'dateFrom'),
    endDate: readDateParameter(apiRequest, 'dateTo'),
  };
}

/** Answers code 100 unless the parameter holds `expectedId`. */
export function checkIdParameter(apiRequest: ApiRequest, name: string, expectedId: number): void {
  if (readParameter(apiRequest, name) !== String(expectedId)) throw new StatusError(100);
}

export function authorizeAccess(
  apiRequest: ApiRequest,
  isRequested: (access: Access) => boolean,
): PupilRequest {
  const access = apiRequest.accesses.find(isRequested);
  if (!access || !isEnrolled(access.pupil)) throw new StatusError(100);
  return { ...apiRequest, ...access, year: access.pupil.demoStudent.getYear() };
}

export function authorizePupil(apiRequest: ApiRequest): PupilRequest {
  const pupilId = readParameter(apiRequest, 'pupilId');
  return authorizeAccess(apiRequest, ({ pupil }) => String(pupil.id) === pupilId);
}

export function readPageSize({ query }: ApiRequest): number {
  const pageSize = Number(query.get('pageSize') ?? DEFAULT_PAGE_SIZE);
  if (!Number.isInteger(pageSize) || pageSize < 1) throw new StatusError(206);
  return pageSize;
}

export function isModifiedSinceLastSync({ query }: ApiRequest, modifiedAt: string): boolean {
  return modifiedAt >= (query.get('lastSyncDate') ?? '').replace('T', ' ');
}

/** Applies `lastSyncDate`, `lastId` and `pageSize`. Records that share an id stay on one page. */
export function selectPage<Item extends { id: number }>(
  apiRequest: ApiRequest,
  records: Item[],
  getModifiedAt?: (record: Item) => string,
): Item[] {
  const lastId = Number(apiRequest.query.get('lastId') ?? 0);
  if (!Number.isInteger(lastId)) throw new StatusError(206);

  const remainingRecords = sortBy(
    records.filter(
      (record) =>
        record.id > lastId &&
        (!getModifiedAt || isModifiedSinceLastSync(apiRequest, getModifiedAt(record))),
    ),
    [(record) => record.id],
  );
  const maxId = remainingRecords[readPageSize(apiRequest) - 1]?.id ?? Infinity;
  return remainingRecords.filter((record) => record.id <= maxId);
}
