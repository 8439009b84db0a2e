import { memoize } from 'es-toolkit';

import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { toSchoolDate } from '../../src/domain/schoolTime';
import { createHttpClientFactory } from '../../src/journals/http/createHttpClientFactory';
import { createVulcanAdapter } from '../../src/journals/vulcan/vulcanAdapter';
import { createNodeCryptography } from '../fakes/nodeCryptography';

/** A Wednesday in the first term. */
export const TODAY = '2026-12-09';
export const WEEK_STARTS = ['2026-12-07', '2026-12-14'];

const nodeCryptography = createNodeCryptography();
// Key generation is the slowest step of a test, so the tests share one sequence of keys.
const getKeyPair = memoize((_keyIndex) => nodeCryptography.generateRsaKeyPair());

export function createVulcan(options = {}) {
  const clock = { now: Date.parse(`${TODAY}T15:00:00Z`) };
  const fakes = createFakeJournals({ getNow: () => clock.now, ...options });
  let keyIndex = 0;
  const cryptography = { ...nodeCryptography, generateRsaKeyPair: () => getKeyPair(keyIndex++) };
  const adapter = createVulcanAdapter(createHttpClientFactory(fakes.sendRequest), cryptography);

  function signIn(loginName) {
    const login = VULCAN_LOGINS[loginName];
    const isWebLogin = login.loginMethodId === 'eduVulcan';
    const values = isWebLogin
      ? { pageMessage: fakes.vulcan.createPageMessage(login) }
      : login.values;
    return adapter.signIn(login.loginMethodId, values);
  }

  return { adapter, clock, signIn, server: fakes.vulcan, network: fakes.network };
}

/** One student's records, merged the way the sync service merges them. */
function createProfile(session, student, clock) {
  const collections = {};
  const getCollection = (name) => (collections[name] ??= new Map());

  const profile = {
    student,
    unreadableRecords: [],
    getRecords: (name) => [...getCollection(name).values()],
    getBody: (messageId) => getCollection('bodies').get(messageId),
    getContext: () => ({
      student: profile.student,
      today: toSchoolDate(clock.now),
      lookupCache: new Map(),
      isMessageStored: (id) => getCollection('inbox').has(id) || getCollection('sent').has(id),
    }),
    getTasks: () => session.createSyncTasks(profile.getContext(), WEEK_STARTS),
    getTask: (resource) => profile.getTasks().find((task) => task.resource === resource),

    async runTask(task) {
      const batch = await task.load();
      const collection = getCollection(task.resource);
      const keptIds = new Set([...batch.records, ...batch.unreadableRecords].map(({ id }) => id));
      for (const record of collection.values()) {
        if (batch.isInScope(record) && !keptIds.has(record.id)) collection.delete(record.id);
      }
      for (const record of batch.records) collection.set(record.id, record);
      for (const body of batch.messageBodies ?? []) getCollection('bodies').set(body.id, body);
      profile.unreadableRecords.push(...batch.unreadableRecords);
      return batch;
    },
    runTasks: (isIncluded = () => true) =>
      Promise.all(profile.getTasks().filter(isIncluded).map(profile.runTask)),
    getSnapshot: () => ({ ...collections }),
  };
  return profile;
}

export async function openAccount(loginName = 'paidParent', vulcan = createVulcan()) {
  const { students, secrets } = await vulcan.signIn(loginName);
  const session = vulcan.adapter.openSession({ secrets, saveSecret: async () => {} });
  const profiles = students.map((student) => createProfile(session, student, vulcan.clock));
  vulcan.network.requests.length = 0;
  return {
    ...vulcan,
    session,
    profiles,
    profile: profiles[0],
    lena: vulcan.server.getStudent('lena'),
  };
}

export const isRoutine = (task) => task.refresh === 'routine';
