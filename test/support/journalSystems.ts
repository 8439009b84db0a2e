import type { FakeJournals } from '../../dev/journals/fakeJournals';
import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';

export const SYNERGIA_SYSTEM = {
  name: 'LIBRUS Synergia',
  login: LIBRUS_LOGINS.parent,
  getStudent: ({ librus }: FakeJournals) => librus.getStudent('zofia'),
};

const KONTO_SYSTEM = { ...SYNERGIA_SYSTEM, name: 'Konto LIBRUS', login: LIBRUS_LOGINS.konto };

export const EDU_VULCAN_SYSTEM = {
  name: 'eduVULCAN',
  login: VULCAN_LOGINS.paidParent,
  getStudent: ({ vulcan }: FakeJournals) => vulcan.getStudent('lena'),
};

/** For `describe.each`: a login of each flow, and the controls of its first student. */
export const JOURNAL_SYSTEMS = [SYNERGIA_SYSTEM, KONTO_SYSTEM, EDU_VULCAN_SYSTEM];
