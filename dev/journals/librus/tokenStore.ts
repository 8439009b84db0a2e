import { randomBytes } from 'node:crypto';

interface TokenOptions {
  getNow: () => number;
  lifetimeMinutes: number;
  /** Each use restarts the lifetime. */
  isSliding?: boolean;
  prefix?: string;
}

export function createRandomToken(): string {
  return randomBytes(16).toString('hex');
}

/** Maps opaque tokens, such as session cookies and single-use codes, to values until they expire. */
export function createTokenStore<Value>(options: TokenOptions) {
  const { getNow, lifetimeMinutes, isSliding = false, prefix = '' } = options;
  const entries = new Map<string, { value: Value; expiresAt: number }>();
  const getExpiry = () => getNow() + lifetimeMinutes * 60_000;

  function findValue(token = ''): Value | undefined {
    const entry = entries.get(token);
    if (!entry || entry.expiresAt <= getNow()) return undefined;
    if (isSliding) entry.expiresAt = getExpiry();
    return entry.value;
  }

  return {
    findValue,
    issueToken(value: Value): string {
      const token = prefix + createRandomToken();
      entries.set(token, { value, expiresAt: getExpiry() });
      return token;
    },
    consumeToken(token = ''): Value | undefined {
      const value = findValue(token);
      entries.delete(token);
      return value;
    },
    revokeTokens(isRevoked: (value: Value) => boolean = () => true): void {
      for (const [token, { value }] of entries) {
        if (isRevoked(value)) entries.delete(token);
      }
    },
  };
}
