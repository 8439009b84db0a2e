import { createPublicKey, X509Certificate, type KeyObject } from 'node:crypto';
import { attempt, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { HttpRequest } from '../../../../src/platform/network/sendRequest';
import { getProfileId, verifyPupilJwt } from '../portal/portalTokens';
import {
  listAccesses,
  renewSecurityToken,
  toDeviceKey,
  type Access,
  type Device,
  type ServerState,
} from '../serverState';
import { StatusError } from './apiErrors';
import { readEnvelope } from './envelopes';
import { verifySignature, type RequestSignature } from './signature';

export const API_HOST = 'lekcjaplus.vulcan.net.pl';

const deviceSchema = z.object({
  OS: z.enum(['Android', 'iOS']),
  DeviceModel: z.string().min(1),
  Certificate: z.base64(),
  CertificateType: z.enum(['RSA_PEM', 'X509']),
  CertificateThumbprint: z.string().min(1),
  SelfIdentifier: z.guid(),
});
const jwtRegistrationSchema = deviceSchema.extend({ Tokens: z.array(z.string()) });
const tokenRegistrationSchema = deviceSchema.extend({ SecurityToken: z.string(), PIN: z.string() });

type DeviceEnvelope = z.infer<typeof deviceSchema>;

export interface RegistrationRequest {
  request: HttpRequest;
  tenant: string;
  signature: RequestSignature;
}

function parsePublicKey({ Certificate, CertificateType }: DeviceEnvelope): KeyObject {
  const der = Buffer.from(Certificate, 'base64');
  return CertificateType === 'X509'
    ? new X509Certificate(der).publicKey
    : createPublicKey({ key: der, format: 'der', type: 'spki' });
}

/** A registration is signed with the key that it registers. */
function verifyNewDevice(envelope: DeviceEnvelope, { tenant, signature }: RegistrationRequest) {
  const [, publicKey] = attempt(() => parsePublicKey(envelope));
  if (!publicKey) throw new StatusError(101);
  if (signature.keyId !== envelope.CertificateThumbprint) throw new StatusError(154);
  verifySignature(signature, publicKey);
  return { name: envelope.DeviceModel, tenant, thumbprint: signature.keyId, publicKey };
}

function saveDevice(
  state: ServerState,
  device: Omit<Device, 'accesses' | 'isRevoked'>,
  newAccesses: Access[],
): void {
  const deviceKey = toDeviceKey(device.tenant, device.thumbprint);
  const existingDevice = state.devices.get(deviceKey);
  const existingAccesses = existingDevice?.isRevoked === false ? existingDevice.accesses : [];
  const accesses = uniqBy([...existingAccesses, ...newAccesses], getProfileId);
  state.devices.set(deviceKey, { ...device, accesses, isRevoked: false });
}

export function registerByJwt(state: ServerState, registration: RegistrationRequest): null {
  const envelope = readEnvelope(registration.request, jwtRegistrationSchema);
  const device = verifyNewDevice(envelope, registration);
  const accesses = envelope.Tokens.map((jwt) => {
    const verifiedJwt = verifyPupilJwt(state, jwt);
    if (!verifiedJwt) throw new StatusError(202);
    if (verifiedJwt.isExpired) throw new StatusError(204);
    return verifiedJwt.access;
  }).filter(({ pupil }) => pupil.school.tenant === registration.tenant);
  if (accesses.length === 0) throw new StatusError(202);

  saveDevice(state, device, accesses);
  return null;
}

export function registerByToken(state: ServerState, registration: RegistrationRequest): object {
  const envelope = readEnvelope(registration.request, tokenRegistrationSchema);
  const device = verifyNewDevice(envelope, registration);
  const account = state.accounts.token;
  const { token, symbol, pin } = account.login.values;
  const { securityToken } = state;

  if (registration.tenant !== symbol || envelope.SecurityToken !== token) {
    state.counters.rejectedLoginCount += 1;
    throw new StatusError(200, { message: 'Nie znaleziono encji Token' });
  }
  if (securityToken.isUsed) throw new StatusError(201);
  if (securityToken.remainingAttemptCount === 0) throw new StatusError(204);
  if (envelope.PIN !== pin) {
    state.counters.rejectedLoginCount += 1;
    securityToken.remainingAttemptCount -= 1;
    throw new StatusError(203, {
      envelope: { AvailableRetries: securityToken.remainingAttemptCount },
    });
  }

  securityToken.isUsed = true;
  saveDevice(state, device, listAccesses(state, account));
  return {
    LoginId: account.loginId,
    RestURL: `https://${API_HOST}/${symbol}/`,
    UserLogin: 'joanna.wrona@example.com',
    UserName: `${account.firstName} ${account.surname}`,
  };
}

export function unregisterDevice(state: ServerState, device: Device): null {
  state.devices.delete(toDeviceKey(device.tenant, device.thumbprint));
  if (device.accesses.some(({ account }) => account.name === 'token')) renewSecurityToken(state);
  return null;
}

export function authenticateDevice(
  state: ServerState,
  tenant: string,
  signature: RequestSignature,
): Device {
  const device = state.devices.get(toDeviceKey(tenant, signature.keyId));
  if (!device) throw new StatusError(154);
  verifySignature(signature, device.publicKey);
  if (device.isRevoked) throw new StatusError(state.switches.revocationCode);
  return device;
}
