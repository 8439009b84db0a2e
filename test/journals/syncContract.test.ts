import { selectProfileAccount, selectSyncProblem } from '../../src/store/accounts/accountSelectors';
import { selectChanges } from '../../src/store/changes/changeSelectors';
import { selectResourceStatus } from '../../src/store/journal/journalSelectors';
import { advanceClock, installSchoolDayClock, setClock } from '../support/clock';
import { JOURNAL_SYSTEMS } from '../support/journalSystems';
import { createTestPhone } from '../support/testPhone';

const HOUR_MS = 3_600_000;

installSchoolDayClock();

describe.each(JOURNAL_SYSTEMS)('the $name adapter', ({ login, getStudent }) => {
  let phone, profileId, student;

  const getRecords = (name) => phone.getRecords(profileId, name);
  const getSummaries = () =>
    selectChanges(phone.store.getState())
      .filter((change) => change.profileId === profileId)
      .map(({ summary }) => summary);

  beforeEach(async () => {
    phone = await createTestPhone();
    [profileId] = await phone.signIn(login);
    student = getStudent(phone.journals);
  });

  describe('first sync', () => {
    it.each([
      'lessons',
      'freeDays',
      'grades',
      'tests',
      'homework',
      'attendance',
      'notes',
      'luckyNumbers',
      'announcements',
      'inbox',
      'sent',
    ])('stores %s', (resource) => {
      expect(selectResourceStatus(phone.store.getState(), profileId, resource)).toEqual({
        state: 'loaded',
        failureKind: null,
        hasUnreadableRecords: false,
      });
      expect(getRecords(resource).length).toBeGreaterThan(0);
    });

    it('reports no changes', () => {
      expect(getSummaries()).toEqual([]);
    });

    it('reveals the class key', () => {
      expect(phone.getProfile(profileId).classKey).toMatch(/^[0-9a-f]{64}$/);
    });

    it('survives a restart', async () => {
      const restartedPhone = await phone.restart();
      expect(restartedPhone.store.getState().journal[profileId]).toEqual(
        phone.store.getState().journal[profileId],
      );
    });
  });

  describe('a sync with no changes', () => {
    it.each([1, 25])('keeps every collection identical after %i hours', async (hourCount) => {
      const names = ['lessons', 'grades', 'tests', 'homework', 'attendance', 'inbox', 'sent'];
      const collections = names.map(getRecords);
      advanceClock(hourCount * HOUR_MS);

      await phone.syncProfiles();

      expect(names.filter((name, index) => getRecords(name) !== collections[index])).toEqual([]);
    });
  });

  describe('changes', () => {
    it('reports a new grade once when two syncs overlap', async () => {
      student.addGrade({ subject: 'Chemia', value: '5' });

      await Promise.all([
        phone.syncProfiles(),
        phone.services.refresh.refreshProfiles([profileId], true),
      ]);
      await phone.syncProfiles();

      expect(getSummaries()).toMatchObject([{ kind: 'grade', subject: 'Chemia', value: '5' }]);
    });

    it('keeps one row for a grade that changes from 2 to 6', async () => {
      const gradeId = student.addGrade({ subject: 'Matematyka', value: '2' });
      await phone.syncProfiles();

      student.changeGrade(gradeId, '6');
      await phone.syncProfiles();

      const grades = getRecords('grades').filter(
        ({ subject, kind }) => subject === 'Matematyka' && kind === 'normal',
      );
      expect(grades.map(({ numeric }) => numeric).sort()).toEqual([3, 5, 6]);
    });

    it('removes a grade that the teacher deleted', async () => {
      const grades = getRecords('grades');
      const gradeId = student.addGrade({ subject: 'Matematyka', value: '1' });
      await phone.syncProfiles();

      student.removeGrade(gradeId);
      await phone.syncProfiles();

      expect(getRecords('grades')).toEqual(grades);
    });

    it.each([
      ['message', () => student.addMessage({ subject: 'Wycieczka', html: '<p>Treść</p>' })],
      [
        'event',
        () => student.addTest({ subject: 'Matematyka', date: '2027-01-20', topic: 'Pola' }),
      ],
      [
        'event',
        () => student.addHomework({ subject: 'Historia', date: '2027-01-20', topic: 'Esej' }),
      ],
      ['note', () => student.addNote({ text: 'Pomoc w bibliotece', isPositive: true })],
      ['lesson', () => student.cancelLesson({ date: '2027-01-14', slot: 3 })],
      ['lesson', () => student.substituteLesson({ date: '2027-01-14', slot: 3 }, { room: '99' })],
      [
        'lesson',
        () => student.moveLesson({ date: '2027-01-14', slot: 3 }, { date: '2027-01-19', slot: 8 }),
      ],
      ['absence', () => student.setAttendance({ date: '2027-01-13', slot: 2 }, 'absent')],
    ])('reports exactly one %s change (case %#)', async (kind, changeJournal) => {
      changeJournal();

      await phone.syncProfiles();

      expect(getSummaries()).toMatchObject([{ kind }]);
    });

    it('updates an absence that is excused three weeks later', async () => {
      const position = { date: '2027-01-12', slot: 3 };
      student.setAttendance(position, 'absent');
      await phone.syncProfiles();
      setClock('2027-02-02 10:00');

      student.setAttendance(position, 'excused');
      await phone.syncProfiles();

      expect(getRecords('attendance')).toContainEqual(
        expect.objectContaining({ ...position, type: 'excused' }),
      );
    });

    it('reports no changes for the first load of another week', async () => {
      student.cancelLesson({ date: '2027-03-10', slot: 3 });

      await phone.services.journalSync.loadWeek(profileId, '2027-03-08');

      expect(getRecords('lessons')).toContainEqual(
        expect.objectContaining({ date: '2027-03-10', slot: 3, state: 'cancelled' }),
      );
      expect(getSummaries()).toEqual([]);
    });

    it('loads the week in which lessons resume after a two-week break', async () => {
      student.addFreeDays({ name: 'Przerwa', startDate: '2027-03-01', endDate: '2027-03-14' });
      setClock('2027-03-02 10:00');

      await phone.syncProfiles();

      expect(getRecords('lessons').some(({ date }) => date === '2027-03-15')).toBe(true);
    });
  });

  describe('lifecycle', () => {
    it('reports the first grade of term 2 without a new login', async () => {
      setClock('2027-03-02 10:00');
      student.addGrade({ subject: 'Matematyka', value: '6-' });

      await phone.syncProfiles();

      expect(getRecords('grades')).toContainEqual(
        expect.objectContaining({ value: '6-', term: 2 }),
      );
      expect(getSummaries()).toContainEqual(expect.objectContaining({ value: '6-' }));
    });

    describe('on 1 September', () => {
      let lastYear;

      beforeEach(async () => {
        const profile = phone.getProfile(profileId);
        lastYear = { profile, grades: getRecords('grades'), inbox: getRecords('inbox') };
        setClock('2027-09-01 10:00');
        student.startNextSchoolYear();
        await phone.syncProfiles();
      });

      it('moves the profile to the next class with a new class key', () => {
        const profile = phone.getProfile(profileId);
        expect(profile.classLevel).toBe(lastYear.profile.classLevel + 1);
        expect([null, lastYear.profile.classKey]).not.toContain(profile.classKey);
      });

      it('keeps last year’s grades and messages', () => {
        expect(getRecords('grades')).toEqual(expect.arrayContaining(lastYear.grades));
        expect(getRecords('inbox')).toEqual(expect.arrayContaining(lastYear.inbox));
      });

      it('reports no changes', () => {
        expect(getSummaries()).toEqual([]);
      });
    });

    it('sends no request after the login was refused', async () => {
      student.revokeAccess();
      await phone.syncProfiles();
      phone = await phone.restart();
      phone.journals.network.requests.length = 0;

      await phone.services.refresh.refreshProfiles([profileId]);

      expect(selectProfileAccount(phone.store.getState(), profileId).status).toBe('needsRelogin');
      expect(phone.journals.network.requests).toEqual([]);
    });

    it('keeps the data and stops syncing after the enrolment ended', async () => {
      const grades = getRecords('grades');
      student.endEnrolment();
      advanceClock(25 * HOUR_MS);
      await phone.syncProfiles();
      phone.journals.network.requests.length = 0;

      await phone.services.refresh.refreshProfiles([profileId]);

      expect(phone.journals.network.requests).toEqual([]);
      expect(getRecords('grades')).toEqual(expect.arrayContaining(grades));
    });
  });
});

// A Synergia login shows an ended enrolment only as an expired account, which a school can renew.
it.each(JOURNAL_SYSTEMS.filter(({ name }) => name !== 'LIBRUS Synergia'))(
  'shows no banner after the enrolment ended on $name',
  async ({ login, getStudent }) => {
    const phone = await createTestPhone();
    const [profileId] = await phone.signIn(login);
    getStudent(phone.journals).endEnrolment();
    advanceClock(25 * HOUR_MS);

    await phone.syncProfiles();

    expect(phone.getProfile(profileId).isEnrolled).toBe(false);
    expect(selectSyncProblem(phone.store.getState(), profileId)).toBeNull();
  },
);
