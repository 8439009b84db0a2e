import type { TestLogin } from '../../dev/journals/fakeJournal';
import type { TestPhone } from './testPhone';

export const getAccounts = (phone: TestPhone) => phone.store.getState().accounts.accounts;

export const getProfiles = (phone: TestPhone) => phone.store.getState().accounts.profiles;

export const getStudentNames = (phone: TestPhone) =>
  getProfiles(phone).map(({ studentName }) => studentName);

/** The secure-storage keys that belong to an account. */
export const getSecretKeys = (phone: TestPhone) =>
  [...phone.device.secureStorage.values.keys()].filter((key) => key.startsWith('account.'));

/** Signs in without storing anything. */
export const startSignIn = (phone: TestPhone, login: TestLogin) =>
  phone.services.accounts.signIn(login.loginMethodId, phone.getLoginValues(login));
