import { createFakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { addDaysToDate, getToday, getWeekStart } from '../../src/domain/schoolTime';
import { createHttpClientFactory } from '../../src/journals/http/createHttpClientFactory';
import { createLibrusAdapter } from '../../src/journals/librus/librusAdapter';

/** A Tuesday in the first term. */
const START_TIME = '2026-11-17T09:00:00+01:00';
const LATENCY_MS = 150;

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ['nextTick', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function advanceMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
}

/** Fires the pending timers, in order, until `promise` settles. */
export async function runTimersUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await new Promise((resolve) => setImmediate(resolve));
    if (!isSettled) await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

export function createServer() {
  const journals = createFakeJournals();
  const adapter = createLibrusAdapter(createHttpClientFactory(journals.sendRequest));
  const { librus, network } = journals;
  return {
    adapter,
    librus,
    network,
    signIn: (loginName, values = {}) => {
      const login = LIBRUS_LOGINS[loginName];
      return adapter.signIn(login.loginMethodId, { ...login.values, ...values });
    },
    addFault: (urlPattern, fault) => network.faultRules.push({ urlPattern, fault }),
    countRequests: (urlPattern) =>
      network.requests.filter(({ url }) => urlPattern.test(url)).length,
  };
}

/** One profile, with a store that merges batches as the sync service does. */
function createProfile(getSession, initialStudent) {
  const lookups = new Map();
  const tables = new Map();
  const getTable = (resource) =>
    tables.get(resource) ?? tables.set(resource, new Map()).get(resource);

  async function runTasks(tasks) {
    const failures = {};
    const unreadableRecords = [];
    await Promise.all(
      tasks.map(async (task) => {
        try {
          const batch = await task.load();
          const table = getTable(task.resource);
          const unreadableIds = batch.unreadableRecords.map(({ id }) => id);
          for (const [id, record] of table) {
            if (batch.isInScope(record) && !unreadableIds.includes(id)) table.delete(id);
          }
          for (const record of batch.records) table.set(record.id, record);
          unreadableRecords.push(...batch.unreadableRecords);
        } catch (error) {
          failures[task.scopeKey] = error.kind ?? error;
        }
      }),
    );
    return { failures, unreadableRecords };
  }

  function createTasks() {
    const weekStart = getWeekStart(getToday());
    return getSession().createSyncTasks(profile.getContext(), [
      weekStart,
      addDaysToDate(weekStart, 7),
    ]);
  }

  const profile = {
    student: initialStudent,
    lookups,
    runTasks,
    getContext: () => ({
      student: profile.student,
      today: getToday(),
      lookupCache: {
        get: (name) => lookups.get(name),
        set: (name, value) => lookups.set(name, JSON.parse(JSON.stringify(value))),
      },
      isMessageStored: (id) => getTable('inbox').has(id) || getTable('sent').has(id),
    }),
    getRecords: (resource) => [...getTable(resource).values()],
    syncAll: () => runTasks(createTasks()),
    syncRoutine: () => runTasks(createTasks().filter(({ refresh }) => refresh === 'routine')),
  };
  return profile;
}

/** Signs in and returns the server, the session and the first profile in one object. */
export async function openAccount(loginName, server = createServer()) {
  const { students, secrets } = await server.signIn(loginName);
  const saveSecret = async (name, value) => {
    secrets[name] = value;
  };
  const openSession = () => server.adapter.openSession({ secrets: { ...secrets }, saveSecret });
  const profiles = students.map((student) => createProfile(() => account.session, student));

  const account = Object.assign(profiles[0], server, {
    secrets,
    profiles,
    session: openSession(),
    /** Keeps only what the app stores, as a new process does. */
    restartApp() {
      account.session = openSession();
    },
    async measureRoutineSync() {
      Object.assign(server.network, { latencyMs: LATENCY_MS, requests: [] });
      const startTime = Date.now();
      const { failures } = await runTimersUntilSettled(account.syncRoutine());
      return {
        failures,
        requestCount: server.network.requests.length,
        roundTripCount: Math.floor((Date.now() - startTime) / LATENCY_MS),
      };
    },
  });
  return account;
}
