import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { profileRemoved } from '../accounts/accountsSlice';
import {
  selectAverageOptions,
  selectGradeThresholds,
  selectSchoolModifiers,
} from './gradePreferenceSelectors';
import { gradePeriodSelected, gradePreferencesChanged } from './gradePreferencesSlice';
import { selectGradeStartYears, selectGradeSummary, selectRecentGrades } from './gradeSelectors';

installSchoolDayClock();

const THRESHOLDS = [1.6, 2.6, 3.6, 4.6, 5.3];

async function signIn(login = LIBRUS_LOGINS.parent) {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(login);
  const select = (selector, ...values) => selector(phone.store.getState(), profileId, ...values);
  const setPreferences = (preferences) =>
    phone.store.dispatch(gradePreferencesChanged({ profileId, preferences }));
  return { phone, profileId, select, setPreferences };
}

describe('grade selectors', () => {
  it('list five recent grades, newest first', async () => {
    const { select } = await signIn();
    const dates = select(selectRecentGrades).map(({ date }) => date);
    expect(dates).toHaveLength(5);
    expect(dates).toEqual([...dates].sort().reverse());
  });

  it('return the same summary after a sync with no changes', async () => {
    const { phone, select, setPreferences } = await signIn(LIBRUS_LOGINS.noLuckyNumbers);
    setPreferences({ usesSchoolModifiers: true });
    const summary = select(selectGradeSummary, 'year');
    setClock('2027-01-14 12:00');
    await phone.syncProfiles();
    expect(select(selectGradeSummary, 'year')).toBe(summary);
  });

  it('keep an earlier school year readable, but out of the current one', async () => {
    const { phone, select } = await signIn();
    setClock('2027-09-02 10:22');
    phone.journals.librus.getStudent('zofia').startNextSchoolYear();
    await phone.syncProfiles();
    expect(select(selectRecentGrades)).toEqual([]);
    expect(select(selectGradeSummary, 'year').overallAverage).toBeNull();
    expect(select(selectGradeStartYears)).toEqual([2027, 2026]);
    expect(select(selectGradeSummary, 'year', 2026).isEmpty).toBe(false);
  });
});

describe('grade preferences', () => {
  it("offer no modifiers where the school's values are the defaults", async () => {
    const { select } = await signIn();
    expect(select(selectSchoolModifiers)).toBeNull();
  });

  it("apply the school's modifiers only after the user accepts them", async () => {
    const { select, setPreferences } = await signIn(LIBRUS_LOGINS.noLuckyNumbers);
    expect(select(selectAverageOptions).modifiers).toBeNull();
    setPreferences({ usesSchoolModifiers: true });
    expect(select(selectAverageOptions).modifiers).toEqual({ plus: 0.33, minus: 0.33 });
  });

  it('keep thresholds per profile', async () => {
    const { phone, select, setPreferences } = await signIn();
    const [otherProfileId] = await phone.addAccount(LIBRUS_LOGINS.classmate);
    setPreferences({ thresholds: THRESHOLDS });
    expect(select(selectGradeThresholds)).toEqual(THRESHOLDS);
    expect(selectGradeThresholds(phone.store.getState(), otherProfileId)).toEqual([
      1.75, 2.75, 3.75, 4.75, 5.5,
    ]);
  });

  it('survive a restart', async () => {
    const { phone, profileId, setPreferences } = await signIn();
    phone.store.dispatch(gradePeriodSelected(1));
    setPreferences({ thresholds: THRESHOLDS });
    await phone.services.persistence.saveUserData();
    expect((await phone.restart()).store.getState().gradePreferences).toMatchObject({
      period: 1,
      byProfileId: { [profileId]: { thresholds: THRESHOLDS } },
    });
  });

  it('are deleted with their profile', async () => {
    const { phone, profileId, setPreferences } = await signIn();
    setPreferences({ isUnweighted: true });
    phone.store.dispatch(profileRemoved(profileId));
    expect(phone.store.getState().gradePreferences.byProfileId).toEqual({});
  });
});
