import type { TestLogin } from '../../dev/journals/fakeJournal';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import type { Settings } from '../../src/domain/model';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

/** A phone after the first sync of `login`, with the journal controls of Zofia. */
export async function createSyncedPhone({
  login = LIBRUS_LOGINS.parent,
  ...options
}: TestPhoneOptions & { login?: TestLogin } = {}) {
  const phone = await createTestPhone(options);
  const profileIds = await phone.signIn(login);
  return { phone, profileIds, zofia: phone.journals.librus.getStudent('zofia') };
}

export function changeSettings(phone: TestPhone, settings: Partial<Settings>) {
  phone.store.dispatch(settingsChanged(settings));
}

export function getNotificationTitles(phone: TestPhone): string[] {
  return phone.device.notifications.scheduled.map(({ title }) => title);
}
