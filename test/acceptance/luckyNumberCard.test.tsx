import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../support/clock';
import { renderApp, renderSignedInApp, syncApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

installSchoolDayClock();

it('Acceptance 12: hides the Home card for a journal without lucky numbers', async () => {
  await renderSignedInApp(LIBRUS_LOGINS.noLuckyNumbers);

  expect(screen.getByRole('button', { name: /^Unread messages/ })).toBeOnTheScreen();
  expect(screen.queryByText(/lucky/i)).toBeNull();
});

it('Acceptance 12: shows the Home card for a journal with lucky numbers', async () => {
  const phone = await createTestPhone();
  await phone.signIn(LIBRUS_LOGINS.student);
  phone.journals.librus.getStudent('zofia').setLuckyNumber({ date: '2027-01-13', number: 29 });

  await renderApp(phone);

  expect(screen.getByRole('button', { name: /^Lucky number: 29/ })).toBeOnTheScreen();
  expect(screen.queryByText(/is lucky/)).toBeNull();
});

it('Acceptance 12: labels Monday’s own number as tomorrow’s on Sunday', async () => {
  setClock('2027-01-17 18:00');
  const { phone, profileId } = await renderSignedInApp(LIBRUS_LOGINS.parent);

  const number = Number(phone.getProfile(profileId).registerNumber);
  phone.journals.librus.getStudent('zofia').setLuckyNumber({ date: '2027-01-18', number });
  await syncApp(phone);

  expect(screen.getByText('Lucky tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Your child’s number is lucky tomorrow!')).toBeOnTheScreen();
});
