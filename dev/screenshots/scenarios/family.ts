import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { disconnectPhone } from '../preparations';
import type { Scenario, StepContext } from '../scenario';

async function openFamilyView({ page, t }: StepContext) {
  await page.getByRole('button', { name: /Zofia Kowalska/ }).press('Enter');
  await page.getByText(t('accounts.header.familyView')).click();
}

const family = { screen: 'family', logins: [LIBRUS_LOGINS.konto], steps: openFamilyView };

export const scenarios: Scenario[] = [
  {
    ...family,
    state: 'schoolDay',
    isMain: true,
    prepare({ journals }) {
      const student = journals.librus.getStudent('zofia');
      student.addGrade({ subject: 'Chemia', value: '5' });
      student.addGrade({ subject: 'Historia', value: '4+' });
      student.cancelLesson({ date: '2027-01-14', slot: 2 });
    },
  },
  { ...family, state: 'friday', clock: '2027-01-15 18:00' },
  {
    ...family,
    state: 'problems',
    logins: [LIBRUS_LOGINS.parent, LIBRUS_LOGINS.longName, LIBRUS_LOGINS.preschool],
    height: 1200,
    prepare: ({ journals }) => journals.librus.getStudent('zofia').revokeAccess(),
  },
  {
    ...family,
    state: 'offline',
    logins: [LIBRUS_LOGINS.parent, VULCAN_LOGINS.paidParent],
    prepare: disconnectPhone,
  },
];
