import { isPlainObject, mapValues } from 'es-toolkit';

import type { Fault } from '../../dev/journals/faults';
import type { JournalErrorKind } from '../../src/domain/model';

const REFUSAL_STATUS = 403;

/** Replaces each value in the records of a response, apart from its envelope and their ids. */
function createFieldFault(replacement: unknown): Fault {
  const rewriteRecord = (record: unknown) =>
    isPlainObject(record)
      ? mapValues(record, (value, name) => (/^(Id|messageId)$/.test(name) ? value : replacement))
      : record;
  const rewriteRecords = (value: unknown) =>
    Array.isArray(value) ? value.map(rewriteRecord) : rewriteRecord(value);
  const rewriteBody = (body: string) =>
    JSON.stringify(
      mapValues(JSON.parse(body), (value, name) =>
        name === 'Status' ? value : rewriteRecords(value),
      ),
    );
  return { kind: 'rewrittenBody', rewriteBody };
}

interface NetworkFault {
  faultName: string;
  fault: Fault;
  failureKind: JournalErrorKind;
}

function createStatusFault(status: number): NetworkFault {
  return {
    faultName: `status ${status}`,
    fault: { kind: 'status', status },
    failureKind: 'serverError',
  };
}

/** The faults that make a whole response unusable. */
export const RESPONSE_FAULTS: NetworkFault[] = [
  { faultName: 'a timeout', fault: { kind: 'timeout' }, failureKind: 'unreachable' },
  {
    faultName: 'a dropped connection',
    fault: { kind: 'droppedConnection' },
    failureKind: 'unreachable',
  },
  ...[401, REFUSAL_STATUS, 429, 500].map(createStatusFault),
  { faultName: 'an HTML page', fault: { kind: 'htmlPage' }, failureKind: 'malformedResponse' },
  {
    faultName: 'truncated JSON',
    fault: { kind: 'truncatedBody' },
    failureKind: 'malformedResponse',
  },
  {
    faultName: 'a body over 20 MB',
    fault: { kind: 'oversizedBody' },
    failureKind: 'responseTooLarge',
  },
];

export const FIELD_FAULTS = [
  { faultName: 'null fields', fault: createFieldFault(null) },
  { faultName: 'mistyped fields', fault: createFieldFault({ unexpected: [true] }) },
];

export function isRefusal(fault: Fault): boolean {
  return fault.kind === 'status' && fault.status === REFUSAL_STATUS;
}
