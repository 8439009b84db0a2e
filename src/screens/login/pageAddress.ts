import { attempt } from 'es-toolkit';

function parseUrl(text: string): URL | null {
  const [, url] = attempt(() => new URL(text));
  return url;
}

/** Compares scheme, host and port. A malformed `pageUrl` has no origin. */
export function hasOrigin(pageUrl: string, origin: string): boolean {
  return parseUrl(pageUrl)?.origin === origin;
}

export function getHost(pageUrl: string): string {
  return parseUrl(pageUrl)?.host ?? '';
}
