export const SYNERGIA_ORIGIN = 'https://synergia.librus.pl';
export const API_ORIGIN = 'https://api.librus.pl';
export const MESSAGES_ORIGIN = 'https://wiadomosci.librus.pl';
export const SANDBOX_ORIGIN = 'https://sandbox.librus.pl';
export const PORTAL_ORIGIN = 'https://portal.librus.pl';

const ORIGINS = [SYNERGIA_ORIGIN, API_ORIGIN, MESSAGES_ORIGIN, SANDBOX_ORIGIN, PORTAL_ORIGIN];

export function isLibrusHost(hostname: string): boolean {
  return ORIGINS.includes(`https://${hostname}`);
}
