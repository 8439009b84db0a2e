import { splitCookiesString } from 'set-cookie-parser';
import type { CookieJar } from 'tough-cookie';

export function getCookieHeaders(cookieJar: CookieJar | undefined, url: string) {
  const cookie = cookieJar?.getCookieStringSync(url);
  return cookie ? { cookie } : undefined;
}

/** Stores the cookies of a comma-joined `set-cookie` header, and returns the accepted names. */
export function storeCookies(
  cookieJar: CookieJar | undefined,
  url: string,
  setCookieHeader: string | undefined,
): string[] {
  return splitCookiesString(setCookieHeader).flatMap(
    (cookieText) => cookieJar?.setCookieSync(cookieText, url, { ignoreError: true })?.key ?? [],
  );
}
