import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';

/** For `describe.each`: a login of each flow, and the controls of its first student. */
export const JOURNAL_SYSTEMS = [
  {
    name: 'LIBRUS Synergia',
    login: LIBRUS_LOGINS.parent,
    getStudent: (journals) => journals.librus.getStudent('zofia'),
  },
  {
    name: 'Konto LIBRUS',
    login: LIBRUS_LOGINS.konto,
    getStudent: (journals) => journals.librus.getStudent('zofia'),
  },
  {
    name: 'eduVULCAN',
    login: VULCAN_LOGINS.paidParent,
    getStudent: (journals) => journals.vulcan.getStudent('lena'),
  },
];
