import { createHmac } from 'node:crypto';

import { deriveUuid } from '../identifiers';
import { listAccesses, type Access, type Account, type ServerState } from '../serverState';

const TOKEN_LIFETIME_SECONDS = 3600;

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function signSegments(state: ServerState, segments: string): string {
  return createHmac('sha256', state.jwtSecret).update(segments).digest('base64url');
}

function createJwt(state: ServerState, claims: object): string {
  const issuedAt = Math.floor(state.getNow() / 1000);
  const validity = { nbf: issuedAt, iat: issuedAt, exp: issuedAt + TOKEN_LIFETIME_SECONDS };
  const header = encodeSegment({ alg: 'HS256', typ: 'JWT' });
  const segments = `${header}.${encodeSegment({ ...claims, ...validity })}`;
  return `${segments}.${signSegments(state, segments)}`;
}

export function getProfileId({ account, pupil }: Access): string {
  return deriveUuid('profile', account.name, pupil.name);
}

function createPupilJwt(state: ServerState, access: Access): string {
  const { firstName, surname, school } = access.pupil;
  const caps = access.account.isPaid ? ['EDUVULCAN_PREMIUM'] : [];
  const uid = getProfileId(access);
  return createJwt(state, {
    name: `${firstName} ${surname} (${school.shortName})`,
    uid,
    tenant: school.tenant,
    unituid: deriveUuid('unit', school.unitSymbol),
    uri: `https://uczen.eduvulcan.pl/${school.tenant}/start?profil=${uid}`,
    service: 'True',
    caps: state.switches.hasCapsAsString ? JSON.stringify(caps) : caps,
  });
}

/** Returns the value of the portal's `#ap` input. */
export function createApValue(state: ServerState, account: Account): string {
  const accesses = account.isConsentAccepted ? listAccesses(state, account) : [];
  const { email } = account.login.values;
  return JSON.stringify({
    Tokens: accesses.map((access) => createPupilJwt(state, access)),
    Alias: email,
    Email: email,
    EmailCandidate: null,
    GivenName: account.firstName,
    Surname: account.surname,
    IsConsentAccepted: account.isConsentAccepted,
    CanAcceptConsent: true,
    AccessToken: createJwt(state, { sub: email }),
    Capabilities: ['EMAIL_CONFIRMATION'],
    Success: true,
    ErrorMessage: null,
  });
}

/** Returns null when this server did not issue `jwt` for a pupil. */
export function verifyPupilJwt(
  state: ServerState,
  jwt: string,
): { access: Access; isExpired: boolean } | null {
  const [header, payload = '', signature] = jwt.split('.');
  if (signature !== signSegments(state, `${header}.${payload}`)) return null;

  const claims: { uid?: string; exp: number } = JSON.parse(
    Buffer.from(payload, 'base64url').toString(),
  );
  const access = Object.values(state.accounts)
    .flatMap((account) => listAccesses(state, account))
    .find((candidate) => getProfileId(candidate) === claims.uid);
  return access ? { access, isExpired: claims.exp * 1000 < state.getNow() } : null;
}
