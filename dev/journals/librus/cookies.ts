import { createRandomToken } from './tokenStore';

export function formatSessionCookie(sessionId = `L05~${createRandomToken()}`): string {
  return `DZIENNIKSID=${sessionId}; path=/; secure; HttpOnly; SameSite=None`;
}

export function createSecondaryCookie(): string {
  return `SDZIENNIKSID=${createRandomToken()}; path=/; secure; HttpOnly; SameSite=Lax`;
}

/** The `expires` date contains a comma, which a client must not take for a separator. */
export function formatExpiringCookie(pair: string, path: string, maxAge: number, now: number) {
  const expires = new Date(now + maxAge * 1000).toUTCString();
  return `${pair}; expires=${expires}; Max-Age=${maxAge}; path=${path}; secure; HttpOnly`;
}
