import { PRIORITY } from '../api/priority';
import {
  assertServerAvailable,
  createStatusError,
  isLoginRedirect,
  type TextResponse,
} from '../api/responses';
import { SYNERGIA_ORIGIN } from '../urls';
import type { Connection } from './librusAccount';

/**
 * Requests a Synergia page that redirects to `targetOrigin`, and returns the target URL. Without
 * a web session the page answers 200 "Brak dostępu", as it does for a module that the school lacks.
 */
export async function fetchRedirectUrl(
  { client, webSession }: Pick<Connection, 'client' | 'webSession'>,
  path: string,
  targetOrigin: string,
): Promise<string> {
  const isTargetReached = ({ redirectUrl }: TextResponse) =>
    redirectUrl !== null && new URL(redirectUrl).origin === targetOrigin;
  const isExpired = (response: TextResponse) =>
    [200, 401].includes(response.status) ||
    (isLoginRedirect(response) && !isTargetReached(response));

  const response = await webSession.send(
    () => client.requestText({ url: `${SYNERGIA_ORIGIN}/${path}`, priority: PRIORITY.session }),
    isExpired,
  );
  assertServerAvailable(response);
  const { status, body, redirectUrl } = response;
  if (redirectUrl !== null && isTargetReached(response)) return redirectUrl;

  const isModuleMissing =
    body.includes('Brak dostępu') || redirectUrl?.includes('modul_niedostepny');
  throw createStatusError(isModuleMissing ? 'notOffered' : 'serverError', status);
}
