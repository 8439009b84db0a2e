export const SYSTEM_TYPE = 'vulcan';
export const PORTAL_ORIGIN = 'https://eduvulcan.pl';
export const MAIN_API_HOST = 'lekcjaplus.vulcan.net.pl';
export const TENANT_PATTERN = /^[a-z0-9_-]+$/;

/** The first three characters of a token select the host. VULCAN's test systems are left out. */
const HOSTS_BY_TOKEN_PREFIX: Record<string, string> = {
  '3S1': MAIN_API_HOST,
  TA1: 'uonetplus-komunikacja.umt.tarnow.pl',
  OP1: 'uonetplus-komunikacja.eszkola.opolskie.pl',
  RZ1: 'uonetplus-komunikacja.resman.pl',
  GD1: 'uonetplus-komunikacja.edu.gdansk.pl',
  KA1: 'uonetplus-komunikacja.mcuw.katowice.eu',
  LU1: 'uonetplus-komunikacja.edu.lublin.eu',
  KO1: 'uonetplus-komunikacja.eduportal.koszalin.pl',
};

export function getTokenHost(token: string): string | null {
  return HOSTS_BY_TOKEN_PREFIX[token.slice(0, 3)] ?? null;
}

export function isApiHost(hostname: string): boolean {
  return (
    hostname.endsWith('.vulcan.net.pl') || Object.values(HOSTS_BY_TOKEN_PREFIX).includes(hostname)
  );
}

export function createTenantUrl(host: string, tenant: string): string {
  return `https://${host}/${tenant}/api`;
}

/** `Unit.RestURL` comes with or without `/api` and a trailing slash. */
export function normalizeUnitUrl(restUrl: string): string {
  return `${restUrl.replace(/(\/api)?\/?$/, '')}/api`;
}
