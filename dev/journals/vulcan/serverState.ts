import { randomBytes, type KeyObject } from 'node:crypto';
import { mapValues } from 'es-toolkit';

import type { DemoMessage } from '../demo/demoSchool';
import type { FakeJournalOptions, TestLogin } from '../fakeJournal';
import { ACCOUNTS, PUPILS, type AccountDefinition, type PupilName } from './directory';
import { createPupil, type Pupil } from './pupil';
import { createDefaultSwitches, type VulcanSwitches } from './switches';
import { VULCAN_LOGINS, type VulcanLoginName } from './testLogins';

export const PIN_ATTEMPT_COUNT = 3;

export interface Account extends AccountDefinition {
  name: VulcanLoginName;
  login: TestLogin;
  isPaid: boolean;
  isConsentAccepted: boolean;
}

/** One account's access to one pupil. Each has a message box of its own. */
export interface Access {
  account: Account;
  pupil: Pupil;
}

export interface Device {
  name: string;
  tenant: string;
  thumbprint: string;
  publicKey: KeyObject;
  accesses: Access[];
  isRevoked: boolean;
}

export interface ServerState {
  getNow: () => number;
  createdAt: number;
  switches: VulcanSwitches;
  accounts: Record<VulcanLoginName, Account>;
  pupils: Record<PupilName, Pupil>;
  /** Keyed by `toDeviceKey`. */
  devices: Map<string, Device>;
  portalSessions: Map<string, { account: Account; isSecondFactorPending: boolean }>;
  /** Keyed by the `Id` of a message, which differs between boxes. */
  messageStates: Map<string, { readAt?: string; isTrashed?: boolean; threadKey?: string }>;
  /** The key of the box from which each message was sent through the API. */
  senderBoxKeys: Map<DemoMessage, string>;
  jwtSecret: Buffer;
  securityToken: { isUsed: boolean; remainingAttemptCount: number };
  counters: {
    portalLoginCount: number;
    rejectedLoginCount: number;
    downloadCount: number;
    sendCount: number;
    markReadCount: number;
  };
}

export function toDeviceKey(tenant: string, thumbprint: string): string {
  return `${tenant}/${thumbprint}`;
}

export function createServerState(options: FakeJournalOptions): ServerState {
  const state: ServerState = {
    getNow: options.getNow,
    createdAt: options.getNow(),
    switches: createDefaultSwitches(),
    accounts: mapValues(ACCOUNTS, (definition, name) => ({
      ...definition,
      name,
      login: VULCAN_LOGINS[name],
      isPaid: name !== 'freeParent',
      isConsentAccepted: name !== 'noConsent',
    })),
    pupils: mapValues(PUPILS, (definition, name) =>
      createPupil(name, definition, options, () => revokePupilAccess(state, name)),
    ),
    devices: new Map(),
    portalSessions: new Map(),
    messageStates: new Map(),
    senderBoxKeys: new Map(),
    jwtSecret: randomBytes(32),
    securityToken: { isUsed: false, remainingAttemptCount: PIN_ATTEMPT_COUNT },
    counters: {
      portalLoginCount: 0,
      rejectedLoginCount: 0,
      downloadCount: 0,
      sendCount: 0,
      markReadCount: 0,
    },
  };
  return state;
}

export function listAccesses(state: ServerState, account: Account): Access[] {
  return account.pupilNames.map((name) => ({ account, pupil: state.pupils[name] }));
}

/** Makes the test token valid again, as if the user had generated a new one. */
export function renewSecurityToken(state: ServerState): void {
  state.securityToken = { isUsed: false, remainingAttemptCount: PIN_ATTEMPT_COUNT };
}

/** Revokes the keys and ends the portal sessions of every account that has the pupil. */
function revokePupilAccess(state: ServerState, pupilName: PupilName): void {
  for (const device of state.devices.values()) {
    if (device.accesses.some(({ account }) => account.pupilNames.includes(pupilName))) {
      device.isRevoked = true;
    }
  }
  for (const [sessionId, { account }] of state.portalSessions) {
    if (account.pupilNames.includes(pupilName)) state.portalSessions.delete(sessionId);
  }
  if (state.accounts.token.pupilNames.includes(pupilName)) renewSecurityToken(state);
}
