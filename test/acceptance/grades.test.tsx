import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock } from '../support/clock';
import { openTab, pressControl, renderSignedInApp, typeText } from '../support/renderApp';

installSchoolDayClock();

describe.each([
  { name: 'LIBRUS', login: LIBRUS_LOGINS.parent },
  { name: 'VULCAN', login: VULCAN_LOGINS.student },
])('grades from $name', ({ login }) => {
  beforeEach(async () => {
    await renderSignedInApp(login);
    await openTab('Grades');
  });

  it('Acceptance 3: grades 5 with weight 2 and 3 with weight 1 average 4.33', async () => {
    expect(screen.getByRole('button', { name: /^Matematyka, average/ })).toHaveTextContent(/4\.33/);
    await pressControl(/^Matematyka, average/);

    expect(screen.getByLabelText('Average: 4.33')).toHaveTextContent(/4\.33/);
    expect(
      screen.getByRole('button', { name: /^Sprawdzian.*, 5, weight 2, .*Nowak$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Kartkówka.*, 3, weight 1, .*Nowak$/ }),
    ).toBeOnTheScreen();
  });

  it('Acceptance 4: changing 3 to 5 simulates 5.00 beside 4.33, and Reset restores 4.33', async () => {
    await pressControl(/^Matematyka, average/);
    await pressControl('Simulate');
    expect(screen.getByLabelText(/^Value of grade 2/)).toHaveDisplayValue('3');

    await typeText(/^Value of grade 2/, '5');
    expect(screen.getByLabelText('Simulated: 5.00')).toHaveTextContent(/5\.00/);
    expect(screen.getByLabelText('Original: 4.33')).toHaveTextContent(/4\.33/);

    await pressControl('Reset');
    expect(screen.getByLabelText('Simulated: 4.33')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Value of grade 2/)).toHaveDisplayValue('3');
  });
});
