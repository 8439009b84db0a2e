import { advanceClock, installSchoolDayClock, setClock } from '../../../test/support/clock';
import { JOURNAL_SYSTEMS } from '../../../test/support/journalSystems';
import { createSyncedPhone } from '../../../test/support/syncedPhone';
import { selectSyncProblem } from '../../store/accounts/accountSelectors';
import { selectUnseenChanges } from '../../store/changes/changeSelectors';
import { selectResourceStatus } from '../../store/journal/journalSelectors';

const HOUR_MS = 3_600_000;

installSchoolDayClock();

const getUnseenKinds = (phone, profileId) =>
  selectUnseenChanges(phone.store.getState(), profileId).map(({ summary }) => summary.kind);

describe.each(JOURNAL_SYSTEMS.filter(({ name }) => name !== 'LIBRUS Synergia'))(
  'an enrolment that ended on $name',
  ({ login, getStudent }) => {
    let phone, profileId;

    beforeEach(async () => {
      ({
        phone,
        profileIds: [profileId],
      } = await createSyncedPhone({ login }));
      getStudent(phone.journals).endEnrolment();
      advanceClock(HOUR_MS);
      await phone.syncProfiles();
    });

    it('is detected by the next sync, without a banner', () => {
      expect(phone.getProfile(profileId).isEnrolled).toBe(false);
      expect(selectSyncProblem(phone.store.getState(), profileId)).toBeNull();
    });

    it('reports no stored resource as outdated or unavailable', () => {
      for (const resource of ['lessons', 'grades', 'attendance', 'notes', 'inbox'] as const) {
        expect(selectResourceStatus(phone.store.getState(), profileId, resource)).toMatchObject({
          state: 'loaded',
          failureKind: null,
        });
      }
    });

    it('stays ended when the user resumes syncing', async () => {
      await phone.services.accounts.resumeSyncing(profileId);

      expect(phone.getProfile(profileId).isEnrolled).toBe(false);
    });
  },
);

it('resumes a stopped profile without a login', async () => {
  const { phone, profileIds } = await createSyncedPhone();
  await phone.services.accounts.stopSyncing(profileIds[0]);
  advanceClock(HOUR_MS);

  await phone.services.accounts.resumeSyncing(profileIds[0]);

  expect(phone.getProfile(profileIds[0])).toMatchObject({
    isEnrolled: true,
    lastSyncAt: Date.now(),
  });
});

describe('a "New" mark', () => {
  it('ends with its school year, unless it is on a message', async () => {
    const { phone, profileIds, zofia } = await createSyncedPhone();
    zofia.addGrade({ subject: 'Matematyka', value: '5' });
    zofia.addNote({ text: 'Pomoc w bibliotece', isPositive: true });
    zofia.addMessage({ subject: 'Podręczniki', html: 'Lista' });
    await phone.syncProfiles();

    setClock('2027-09-01 09:00');
    zofia.startNextSchoolYear();
    await phone.syncProfiles();

    expect(getUnseenKinds(phone, profileIds[0])).toEqual(['message']);
  });

  it('of a cancelled lesson ends after the day of that lesson', async () => {
    const { phone, profileIds, zofia } = await createSyncedPhone();
    zofia.cancelLesson({ date: '2027-01-14', slot: 3 });
    setClock('2027-01-14 07:00');
    await phone.syncProfiles();
    await phone.syncProfiles();
    expect(getUnseenKinds(phone, profileIds[0])).toEqual(['lesson']);

    setClock('2027-01-15 07:00');
    await phone.syncProfiles();

    expect(getUnseenKinds(phone, profileIds[0])).toEqual([]);
  });

  it('of a moved lesson lasts until its new date', async () => {
    const { phone, profileIds, zofia } = await createSyncedPhone();
    zofia.moveLesson({ date: '2027-01-14', slot: 3 }, { date: '2027-01-19', slot: 8 });
    await phone.syncProfiles();

    setClock('2027-01-15 07:00');
    await phone.syncProfiles();

    expect(getUnseenKinds(phone, profileIds[0])).toEqual(['lesson']);
  });
});
