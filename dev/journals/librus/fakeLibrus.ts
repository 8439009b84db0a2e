import type { HttpRequest, HttpResponse } from '../../../src/platform/network/sendRequest';
import type { FakeJournalOptions } from '../fakeJournal';
import type { StudentControls } from '../studentControls';
import type { LibrusStudentName } from './accounts';
import { API_ROUTES } from './hosts/apiHost';
import { MESSAGES_ROUTES } from './hosts/messagesHost';
import { PORTAL_ROUTES } from './hosts/portalHost';
import { SANDBOX_ROUTES } from './hosts/sandboxHost';
import { SYNERGIA_ROUTES } from './hosts/synergiaHost';
import { createJson, routeRequest } from './http';
import { createServerState } from './serverState';

export type FakeLibrus = ReturnType<typeof createFakeLibrus>;

type SessionKind = 'gateway' | 'web' | 'messages' | 'bearer' | 'portal';

const ROUTES_BY_HOST = new Map([
  ['synergia.librus.pl', SYNERGIA_ROUTES],
  ['api.librus.pl', API_ROUTES],
  ['wiadomosci.librus.pl', MESSAGES_ROUTES],
  ['sandbox.librus.pl', SANDBOX_ROUTES],
  ['portal.librus.pl', PORTAL_ROUTES],
]);

const MAINTENANCE_BODY = {
  Status: 'Maintenance',
  Messages: [{ description: 'Trwa przerwa techniczna. Zapraszamy po 3:00.', color: '2F9307' }],
};

export function createFakeLibrus(options: FakeJournalOptions) {
  const state = createServerState(options);

  return {
    switches: state.switches,
    counters: state.counters,

    isHostSimulated: (hostname: string) => ROUTES_BY_HOST.has(hostname),

    handleRequest(request: HttpRequest): HttpResponse {
      const { protocol, hostname } = new URL(request.url);
      // Phones block cleartext traffic, so such a request fails like a lost connection.
      if (protocol !== 'https:') throw new Error(`request.url must use https, got ${protocol}`);
      if (state.switches.isUnderMaintenance) return createJson(MAINTENANCE_BODY, 503);
      return routeRequest(ROUTES_BY_HOST.get(hostname) ?? [], request, state);
    },

    getStudent(name: LibrusStudentName): StudentControls {
      const { controls } = state.students[name];
      return {
        ...controls,
        // The logins of a student who has left expire, and leave the Konto LIBRUS.
        endEnrolment() {
          controls.endEnrolment();
          state.endSessions(name);
        },
      };
    },

    /** Ends the sessions of these kinds for every account. */
    expireSessions(...kinds: [SessionKind, ...SessionKind[]]): void {
      for (const kind of kinds) {
        (kind === 'portal' ? state.portalSessions : state.sessions[kind]).revokeTokens();
      }
    },

    /** `login` is a Synergia login or the e-mail address of the Konto LIBRUS. */
    setPassword(login: string, password: string): void {
      state.passwords.set(login, password);
    },
  };
}
