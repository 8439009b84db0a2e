import { screen } from '@testing-library/react-native';

import { installSchoolDayClock } from '../support/clock';
import { openLink, pressControl, renderApp, syncApp } from '../support/renderApp';
import { changeSettings, createSyncedPhone } from '../support/syncedPhone';

installSchoolDayClock();

/** Turns on night silence in Settings, and returns what a grade at the phone's `hour` notifies. */
async function receiveGradeAt(hour: number) {
  jest.setSystemTime(new Date(2027, 0, 14, hour, 0));
  const { phone, zofia } = await createSyncedPhone();
  changeSettings(phone, { nightSilence: false });
  await renderApp(phone);
  await openLink(phone, { target: 'settings' });
  await pressControl('Night silence', 'switch');
  expect(screen.getByText('22:00 – 07:00')).toBeOnTheScreen();

  zofia.addGrade({ subject: 'Matematyka', value: '5' });
  await syncApp(phone);
  return phone.device.notifications.scheduled;
}

it('Acceptance 7: with silence from 22:00 to 07:00, a grade at 23:00 notifies without sound', async () => {
  expect(await receiveGradeAt(23)).toMatchObject([
    { type: 'grade', title: 'Zofia · New grade', body: 'Matematyka: 5', silent: true },
  ]);
});

it('Acceptance 7: with the same silence, a grade at 21:00 notifies with sound', async () => {
  expect(await receiveGradeAt(21)).toMatchObject([{ type: 'grade', silent: false }]);
});
