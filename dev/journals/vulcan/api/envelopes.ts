import { randomUUID } from 'node:crypto';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { toSchoolDateTime } from '../../../../src/domain/schoolTime';
import type { HttpRequest, HttpResponse } from '../../../../src/platform/network/sendRequest';
import type { ServerState } from '../serverState';
import { StatusError } from './apiErrors';

const requestBodySchema = z.object({
  AppName: z.string(),
  AppVersion: z.string(),
  API: z.literal(1),
  RequestId: z.guid(),
  Timestamp: z.number(),
  TimestampFormatted: z.string(),
  Envelope: z.unknown(),
});

/** Returns the `Envelope` of a POST body, or answers code 101. */
export function readEnvelope<Envelope>(request: HttpRequest, schema: z.ZodType<Envelope>) {
  const isJson = request.headers['content-type']?.startsWith('application/json');
  const [, json] = attempt((): unknown => JSON.parse(request.body ?? ''));
  const envelope = schema.safeParse(requestBodySchema.safeParse(json).data?.Envelope);
  if (!isJson || !envelope.success) throw new StatusError(101);
  return envelope.data;
}

export function createJsonResponse(status: number, body: string): HttpResponse {
  return { status, headers: { 'content-type': 'application/json; charset=utf-8' }, body };
}

function replaceEmptyList(_key: string, value: unknown): unknown {
  return Array.isArray(value) && value.length === 0 ? null : value;
}

export function createEnvelopeResponse(
  state: ServerState,
  envelope: unknown,
  error?: StatusError,
): HttpResponse {
  const now = state.getNow();
  const body = {
    EnvelopeType: Array.isArray(envelope) ? 'IEnumerable`1' : 'Object',
    Envelope: envelope ?? null,
    Status: { Code: error?.code ?? 0, Message: error?.message ?? 'OK' },
    RequestId: randomUUID(),
    InResponseTo: null,
    Timestamp: now,
    TimestampFormatted: toSchoolDateTime(now),
  };
  const replacer = state.switches.hasNullLists ? replaceEmptyList : undefined;
  return createJsonResponse(error?.details.httpStatus ?? 200, JSON.stringify(body, replacer));
}
