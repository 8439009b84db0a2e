import type { URL } from 'node:url';

import type { HttpRequest, HttpResponse } from '../../../../src/platform/network/sendRequest';
import { TENANTS } from '../directory';
import { listPupils } from '../resources/pupilList';
import type { ServerState } from '../serverState';
import { createUnknownPathError, RouteNotFoundError, StatusError } from './apiErrors';
import { createEnvelopeResponse, createJsonResponse } from './envelopes';
import {
  API_HOST,
  authenticateDevice,
  registerByJwt,
  registerByToken,
  unregisterDevice,
} from './registration';
import { readSignature } from './signature';
import { UNIT_ENDPOINTS } from './unitEndpoints';

const PATH_PATTERN = /^\/([\w-]+)(?:\/(\d+))?\/api\/mobile\/(.+)$/;

function applyStatusOverride(state: ServerState, path: string): void {
  const override = state.switches.statusOverrides[path];
  if (override === 'notFound') throw createUnknownPathError();
  if (override) throw new StatusError(override.code, override);
}

function getEnvelope(state: ServerState, request: HttpRequest, url: URL): unknown {
  const [, tenant, unitSymbol, path] = PATH_PATTERN.exec(url.pathname) ?? [];
  if (!tenant || !path) throw createUnknownPathError();
  // The city hosts have no tenants here, so every symbol is wrong on them.
  if (url.hostname !== API_HOST || !TENANTS.includes(tenant)) throw new StatusError(-1);
  applyStatusOverride(state, path);

  const route = `${request.method} ${path}`;
  const signature = readSignature(request, url);
  if (route === 'POST register/jwt') return registerByJwt(state, { request, tenant, signature });
  if (route === 'POST register/token') {
    return registerByToken(state, { request, tenant, signature });
  }

  const device = authenticateDevice(state, tenant, signature);
  if (route === 'GET register/hebe') return listPupils(state, device, url.searchParams);
  if (route === 'DELETE register') return unregisterDevice(state, device);
  if (route === 'GET heartbeat') return true;

  const endpoint = UNIT_ENDPOINTS[route];
  if (!endpoint) throw createUnknownPathError();
  if (!unitSymbol) throw new StatusError(104);
  const accesses = device.accesses.filter(({ pupil }) => pupil.school.unitSymbol === unitSymbol);
  return endpoint({ state, request, query: url.searchParams, accesses });
}

export function handleApiRequest(state: ServerState, request: HttpRequest, url: URL): HttpResponse {
  try {
    return createEnvelopeResponse(state, getEnvelope(state, request, url));
  } catch (error) {
    if (error instanceof StatusError) {
      return createEnvelopeResponse(state, error.details.envelope, error);
    }
    if (error instanceof RouteNotFoundError) {
      const Message = `No HTTP resource was found that matches the request URI '${url.href}'.`;
      return createJsonResponse(404, JSON.stringify({ Message, MessageDetail: error.message }));
    }
    throw error;
  }
}
