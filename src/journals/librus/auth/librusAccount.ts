import type { HttpClient, HttpClientFactory } from '../../http/httpClient';
import type { SessionStorage } from '../../journalAdapter';
import type { DataApi } from '../api/dataApi';
import type { MessagesApi } from '../messages/messagesApi';
import type { RenewableSession } from './renewableSession';
import type { RequestGuard } from './requestGuard';

export interface AccountDependencies {
  createHttpClient: HttpClientFactory;
  storage: SessionStorage;
  guard: RequestGuard;
}

/** The access of one Synergia login, which represents one student. */
export interface Connection {
  /** The login's id in a Konto LIBRUS; null when the user signed in with the login itself. */
  linkedAccountId: string | null;
  dataApi: DataApi;
  messagesApi: MessagesApi;
  /** Authorises the web pages of Synergia that `client` requests. */
  webSession: RenewableSession;
  client: HttpClient;
}

/** What differs between the two login flows. */
export interface LibrusAccount {
  /** Lists the connections that can be used now. */
  fetchConnections(): Promise<Connection[]>;
  /** Resolves to false when the login was removed from the account. */
  isStillLinked(linkedAccountId: string | null): Promise<boolean>;
  getConnection(linkedAccountId: string | null): Connection;
  signOut(): Promise<void>;
}
