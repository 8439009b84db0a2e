import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { pick } from 'es-toolkit';

import { selectSyncProblem } from '../../src/store/accounts/accountSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { selectResourceStatus } from '../../src/store/journal/journalSelectors';
import { mergeCollection } from '../../src/store/journal/journalThunks';
import { advanceClock, setClock } from '../support/clock';
import { JOURNAL_SYSTEMS } from '../support/journalSystems';
import { createTestPhone, openPhone } from '../support/testPhone';
import { installFakeTimers, runTimersUntilSettled, START_TIME } from './fakeTimers';
import { FIELD_FAULTS, isRefusal, RESPONSE_FAULTS } from './networkFaults';
import { copyStoredState, restoreDevice } from './storedState';
import { sendMessage } from './userActions';

const URL_PATTERNS = {
  lessons: /2\.0\/Timetables\?|mobile\/schedule\/withchanges/,
  freeDays: /2\.0\/SchoolFreeDays$|mobile\/school\/vacation/,
  grades: /2\.0\/Grades$|mobile\/grade\/byPupil/,
  tests: /2\.0\/HomeWorks$|mobile\/exam\//,
  homework: /2\.0\/HomeWorkAssignments$|mobile\/homework\//,
  attendance: /2\.0\/Attendances$|mobile\/lesson\//,
  notes: /2\.0\/Notes$|mobile\/note\//,
  luckyNumbers: /2\.0\/LuckyNumbers$|mobile\/school\/lucky/,
  announcements: /2\.0\/SchoolNotices$|mobile\/announcement\//,
  inbox: /api\/inbox\/messages|mobile\/messages\/received/,
  sent: /api\/outbox\/messages|mobile\/messages\/sent/,
  recipients: /api\/receivers\/|mobile\/addressbook/,
};
const RESOURCES = Object.keys(URL_PATTERNS);
const SYNCED_RESOURCES = RESOURCES.filter((resource) => resource !== 'recipients');
const LOOKUP_URL_PATTERN = /2\.0\/(Subjects|Users|Classrooms|Lessons|.*\/(Categories|Types))$/;
const IDENTITY_URL_PATTERN = /2\.0\/(Me|Classes|Schools)$|mobile\/register\/hebe/;
const PASSWORD_URL_PATTERN = /OAuth\/Authorization\?client_id=46$|konto-librus\/login\/action/;
const OUTAGE_FAULTS = RESPONSE_FAULTS.filter(({ fault }) => fault.kind !== 'oversizedBody');
const HEALTHY_STATUS = { state: 'loaded', failureKind: null, hasUnreadableRecords: false };

/** What status 403 means. VULCAN refuses its other resources in the body of a 200 response. */
function getRefusalReason(systemName, resource) {
  if (resource === 'lessons') return 'notPublished';
  if (systemName === 'Konto LIBRUS' && resource === 'homework') return 'paidTier';
  return systemName === 'eduVULCAN' ? null : 'notOffered';
}

installFakeTimers();

describe.each(JOURNAL_SYSTEMS)('$name', ({ name: systemName, login, getStudent }) => {
  const isLibrus = systemName.includes('LIBRUS');
  let journals, storedState, profileId, phone, cachedJournal, startedAt;

  const getStatus = (resource) => selectResourceStatus(phone.store.getState(), profileId, resource);
  const getBanner = () => selectSyncProblem(phone.store.getState(), profileId);
  const syncProfile = () =>
    runTimersUntilSettled(phone.services.refresh.refreshProfiles([profileId]));
  const countPasswordRequests = () =>
    journals.network.requests.filter(
      ({ url, method }) => method === 'POST' && PASSWORD_URL_PATTERN.test(url),
    ).length;

  function isSynced(resource) {
    const scopes = phone
      .getRecords(profileId, 'scopes')
      .filter((scope) => scope.resource === resource && !scope.isSupplementary);
    return scopes.length > 0 && scopes.every(({ loadedAt }) => loadedAt >= startedAt);
  }

  async function syncWithFault(urlPattern, fault) {
    journals.network.faultRules = [{ urlPattern, fault }];
    await syncProfile();
  }

  async function loadWithFault(resource, fault) {
    await syncWithFault(URL_PATTERNS[resource], fault);
    if (resource !== 'recipients') return;
    await runTimersUntilSettled(phone.services.messages.loadAddressBook(profileId));
  }

  function expectFaultIsolated(resource) {
    expect(phone.getRecords(profileId, resource)).toEqual(cachedJournal[resource]);
    expect(SYNCED_RESOURCES.filter((other) => other !== resource && !isSynced(other))).toEqual([]);
    expect(getBanner()).toBeNull();
    expect(countPasswordRequests()).toBeLessThanOrEqual(1);
  }

  beforeAll(async () => {
    setClock(START_TIME);
    const firstPhone = await createTestPhone();
    journals = firstPhone.journals;
    const student = getStudent(journals);
    student.addGrade({ subject: 'Matematyka', value: '5' });
    student.addNote({ text: 'Pomoc w bibliotece', isPositive: true });
    [profileId] = await firstPhone.signIn(login);
    await firstPhone.services.messages.loadAddressBook(profileId);
    await sendMessage(firstPhone, profileId);
    storedState = copyStoredState(firstPhone.device);
  });

  // A day later every task is due, and every LIBRUS session has expired.
  beforeEach(async () => {
    setClock(START_TIME);
    advanceClock(millisecondsInDay + millisecondsInHour);
    startedAt = Date.now();
    Object.assign(journals.network, { faultRules: [], requests: [] });
    phone = await openPhone(restoreDevice(storedState, journals), journals);
    cachedJournal = phone.store.getState().journal[profileId];
  });

  it('starts with cached records of every resource', () => {
    expect(RESOURCES.filter((resource) => cachedJournal[resource].length === 0)).toEqual([]);
  });

  describe.each(RESOURCES)('%s', (resource) => {
    it.each(RESPONSE_FAULTS)('alone fails on $faultName', async ({ fault, failureKind }) => {
      await loadWithFault(resource, fault);

      expectFaultIsolated(resource);
      const reason = isRefusal(fault) && getRefusalReason(systemName, resource);
      expect(getStatus(resource)).toMatchObject(
        reason ? { state: 'unavailable', reason } : { state: 'loaded', failureKind },
      );
    });

    it.each(FIELD_FAULTS)('alone is incomplete with $faultName', async ({ fault }) => {
      await loadWithFault(resource, fault);

      expectFaultIsolated(resource);
      expect(getStatus(resource).state).toBe('loaded');
      expect(getStatus(resource)).not.toEqual(HEALTHY_STATUS);
    });
  });

  describe.each([...RESPONSE_FAULTS, ...FIELD_FAULTS])('with $faultName', ({ fault }) => {
    it('in the identity and lookup tables, keeps the profile and its records', async () => {
      const identity = pick(phone.getProfile(profileId), ['studentName', 'classKey', 'features']);
      const urlPattern = new RegExp(`${IDENTITY_URL_PATTERN.source}|${LOOKUP_URL_PATTERN.source}`);

      await syncWithFault(urlPattern, fault);

      expect(phone.getProfile(profileId)).toMatchObject({
        ...identity,
        isEnrolled: true,
      });
      for (const resource of ['lessons', 'grades', 'tests', 'homework', 'notes']) {
        expect(phone.getRecords(profileId, resource)).toEqual(cachedJournal[resource]);
      }
      expect(selectChanges(phone.store.getState())).toEqual([]);
    });
  });

  describe.each(OUTAGE_FAULTS)('with $faultName in every data response', ({ fault }) => {
    it('shows the error after three syncs, and recovers in one', async () => {
      const banners = [];
      while (banners.length < 3) {
        await syncWithFault(/\/2\.0\/|wiadomosci|\/mobile\//, fault);
        banners.push(getBanner());
      }
      for (const resource of RESOURCES) {
        expect(phone.getRecords(profileId, resource)).toEqual(cachedJournal[resource]);
      }

      journals.network.faultRules = [];
      await syncProfile();

      expect([...banners, getBanner()]).toEqual(['unreachable', 'unreachable', 'error', null]);
      // A refusal that can mean a missing paid tier is checked again daily.
      const dueResources = SYNCED_RESOURCES.filter((name) => getStatus(name).reason !== 'paidTier');
      expect(dueResources.filter((resource) => !isSynced(resource))).toEqual([]);
      expect(countPasswordRequests()).toBeLessThanOrEqual(1);
    });
  });

  if (isLibrus) {
    it.each(RESPONSE_FAULTS)(
      'submits the password once in a sync whose login meets $faultName',
      async ({ fault }) => {
        // A break makes the sync request one more week, after the other resources.
        const freeDay = {
          ...cachedJournal.freeDays[0],
          startDate: '2026-09-14',
          endDate: '2026-10-04',
        };
        phone.store.dispatch(mergeCollection(profileId, 'freeDays', [freeDay]));
        const { sendRequest } = journals;
        const spy = jest.spyOn(journals, 'sendRequest').mockImplementation((request, options) => {
          const isSubmission = request.method === 'POST' && PASSWORD_URL_PATTERN.test(request.url);
          journals.network.faultRules = isSubmission ? [{ urlPattern: /./, fault }] : [];
          return sendRequest(request, options);
        });

        await syncProfile().finally(() => spy.mockRestore());

        expect(countPasswordRequests()).toBe(1);
        expect(phone.getRecords(profileId, 'grades')).toEqual(cachedJournal.grades);
      },
    );
  }
});
