import { screen, within } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../../../test/support/clock';
import {
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import { createTestPhone } from '../../../test/support/testPhone';

installSchoolDayClock();

async function openFamilyView() {
  await pressControl(/^Switch profile/);
  await pressControl('Family view');
}

const getCard = (name: RegExp) => within(screen.getByRole('button', { name }));

it('shows each child’s hours, changes, tests and news in that child’s card only', async () => {
  const phone = await createTestPhone();
  await phone.signIn(LIBRUS_LOGINS.konto);
  const student = phone.journals.librus.getStudent('zofia');
  student.addGrade({ subject: 'Chemia', value: '5' });
  student.addTest({ subject: 'Chemia', date: '2027-01-14', topic: 'Kwasy' });
  student.cancelLesson({ date: '2027-01-14', slot: 8 });
  await renderApp(phone);

  await openFamilyView();

  const card = getCard(/^Zofia Kowalska/);
  expect(card.getByText('8:00–12:35')).toBeOnTheScreen();
  expect(card.getByText('8:00–14:35')).toBeOnTheScreen();
  expect(card.getByText('Cancelled: Muzyka, 14:45')).toBeOnTheScreen();
  expect(card.getByText('Test: Chemia')).toBeOnTheScreen();
  expect(card.getByText('New: 1 grade, 1 event, 1 lesson change')).toBeOnTheScreen();
  expect(getCard(/^Jan Kowalski/).getByText('Nothing new')).toBeOnTheScreen();
});

it('switches the profile and returns to Home on a tap', async () => {
  await renderSignedInApp(LIBRUS_LOGINS.konto);
  await openTab('Agenda');
  await openFamilyView();

  await pressControl(/^Jan Kowalski/);

  expect(await screen.findByRole('button', { name: /^Switch profile: Jan/ })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
