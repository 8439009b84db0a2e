import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { installSchoolDayClock } from '../support/clock';
import { openLink, renderApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

installSchoolDayClock();

/** The profile of the last login is active. */
async function findLuckyNumberSwitch(...logins) {
  const phone = await createTestPhone();
  let profileId;
  for (const login of logins) [profileId] = await phone.signIn(login);
  await renderApp(phone);
  await openLink(phone, { target: 'settings', profileId });
  return screen.findByRole('switch', { name: 'Lucky number pop-up' });
}

it('Acceptance 12: the setting is disabled, with the reason, without lucky numbers', async () => {
  const luckyNumberSwitch = await findLuckyNumberSwitch(LIBRUS_LOGINS.noLuckyNumbers);

  expect(luckyNumberSwitch).toBeDisabled();
  expect(luckyNumberSwitch).not.toBeChecked();
  expect(luckyNumberSwitch).toHaveTextContent(/Not available for this e-journal/);
  expect(screen.queryByRole('switch', { name: 'Only my number' })).toBeNull();
});

it('Acceptance 12: the disabled setting names a profile that still gets the pop-up', async () => {
  const luckyNumberSwitch = await findLuckyNumberSwitch(
    LIBRUS_LOGINS.parent,
    LIBRUS_LOGINS.noLuckyNumbers,
  );

  expect(luckyNumberSwitch).toBeDisabled();
  expect(luckyNumberSwitch).toBeChecked();
  expect(luckyNumberSwitch).toHaveTextContent(/another profile: Zofia Kowalska/);
});
