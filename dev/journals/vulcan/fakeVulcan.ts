import { URL } from 'node:url';

import type { HttpRequest, HttpResponse } from '../../../src/platform/network/sendRequest';
import type { FakeJournalOptions, TestLogin } from '../fakeJournal';
import type { StudentControls } from '../studentControls';
import { handleApiRequest } from './api/api';
import { API_HOST } from './api/registration';
import type { PupilName } from './directory';
import { createMaintenancePage } from './htmlPage';
import { findPortalAccount, handlePortalRequest, PORTAL_HOST } from './portal/portal';
import { createApValue } from './portal/portalTokens';
import { createServerState, renewSecurityToken } from './serverState';
import { handleStorageRequest, STORAGE_HOST } from './storage';

const CITY_HOST_PREFIX = 'uonetplus-komunikacja.';

/** The eduVULCAN portal, the signed Hebe API and the storage host of attachments. */
export function createFakeVulcan(options: FakeJournalOptions) {
  const state = createServerState(options);

  return {
    switches: state.switches,
    counters: state.counters,

    isHostSimulated(hostname: string): boolean {
      const hosts = [PORTAL_HOST, API_HOST, STORAGE_HOST];
      return hosts.includes(hostname) || hostname.startsWith(CITY_HOST_PREFIX);
    },

    handleRequest(request: HttpRequest): HttpResponse {
      const url = new URL(request.url);
      if (url.hostname === STORAGE_HOST) return handleStorageRequest(state, request, url);
      if (state.switches.isUnderMaintenance) return createMaintenancePage();
      if (url.hostname === PORTAL_HOST) return handlePortalRequest(state, request, url);
      return handleApiRequest(state, request, url);
    },

    getStudent(name: PupilName): StudentControls {
      return state.pupils[name].demoStudent.controls;
    },

    /** Returns the value of the portal's `#ap` input after `login` has signed in. */
    createPageMessage({ values: { email = '', password = '' } }: TestLogin): string {
      const account = findPortalAccount(state, email, password);
      if (!account) throw new Error(`The portal rejects the login with email "${email}"`);
      return createApValue(state, account);
    },

    /** Lists the authorised keys, one entry per tenant. */
    getDevices(): { name: string; tenant: string; thumbprint: string }[] {
      return [...state.devices.values()]
        .filter((device) => !device.isRevoked)
        .map(({ name, tenant, thumbprint }) => ({ name, tenant, thumbprint }));
    },

    /** The test token works once; this stands for generating a new one on the website. */
    renewSecurityToken(): void {
      renewSecurityToken(state);
    },
  };
}
