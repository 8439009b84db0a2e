import type { HttpRequest, HttpResponse } from '../../../src/platform/network/sendRequest';
import type { ServerState } from './serverState';

export interface ServerRequest extends HttpRequest {
  query: URLSearchParams;
  cookies: Record<string, string | undefined>;
  /** The capture groups of the route's pattern. */
  params: string[];
}

export type RouteHandler = (request: ServerRequest, state: ServerState) => HttpResponse;

/** The pattern is a regular expression that must match the whole of `<method> <path>`. */
export type Route = [pattern: string, handleRequest: RouteHandler];

function parseCookies(header = ''): ServerRequest['cookies'] {
  const pairs = [...header.matchAll(/([^=;\s]+)=([^;]*)/g)];
  return Object.fromEntries(pairs.map(([, name = '', value]) => [name, value]));
}

export function routeRequest(routes: Route[], request: HttpRequest, state: ServerState) {
  const { pathname, searchParams: query } = new URL(request.url);
  for (const [pattern, handleRequest] of routes) {
    const match = new RegExp(`^${pattern}$`).exec(`${request.method} ${pathname}`);
    if (!match) continue;
    const cookies = parseCookies(request.headers.cookie);
    return handleRequest({ ...request, query, cookies, params: match.slice(1) }, state);
  }
  return createPage('<h1>Nie znaleziono strony</h1>', 404);
}

export function parseForm({ headers, body = '' }: HttpRequest): URLSearchParams {
  const contentType = headers['content-type'] ?? '';
  if (contentType.startsWith('application/x-www-form-urlencoded')) return new URLSearchParams(body);
  if (!contentType.startsWith('multipart/form-data')) return new URLSearchParams();
  const parts = [...body.matchAll(/; name="([^"]+)"\r\n(?:.+\r\n)*?\r\n(.*)\r\n--/g)];
  return new URLSearchParams(parts.map(([, name = '', value = '']) => [name, value]));
}

export function createJson(body: unknown, status = 200): HttpResponse {
  const headers = { 'content-type': 'application/json', 'cache-control': 'no-store' };
  return { status, headers, body: JSON.stringify(body) };
}

export function createPage(content: string, status = 200): HttpResponse {
  return {
    status,
    headers: { 'content-type': 'text/html; charset=UTF-8' },
    body: `<!DOCTYPE html><html lang="pl"><head><title>LIBRUS</title></head><body>${content}</body></html>`,
  };
}

export function createRedirect(location: string): HttpResponse {
  return { status: 302, headers: { location }, body: '' };
}

export function addCookies(response: HttpResponse, ...cookies: string[]): HttpResponse {
  return { ...response, headers: { ...response.headers, 'set-cookie': cookies.join(', ') } };
}

export function encodeBase64(text: string): string {
  return Buffer.from(text).toString('base64');
}
