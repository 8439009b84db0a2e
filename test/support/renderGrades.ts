import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import type { TestLogin } from '../../dev/journals/fakeJournal';
import type { Grade } from '../../src/domain/model';
import { collectionsReplaced } from '../../src/store/journal/journalSlice';
import { createGrade } from './records';
import { openTab, performAction, renderSignedInApp } from './renderApp';

/** Opens the Grades tab. With `grades`, they replace the synced ones until the next sync. */
export async function renderGrades(
  grades?: Partial<Grade>[],
  login: TestLogin = LIBRUS_LOGINS.parent,
) {
  const { phone, profileId } = await renderSignedInApp(login);
  if (grades) {
    const collections = { grades: grades.map((overrides) => createGrade(overrides)) };
    await performAction(() =>
      phone.store.dispatch(collectionsReplaced({ profileId, collections })),
    );
  }
  await openTab('Grades');
  return { phone, profileId };
}
