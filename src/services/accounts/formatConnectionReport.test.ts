import { millisecondsInHour } from 'date-fns/constants';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { formatConnectionReport } from './formatConnectionReport';

installSchoolDayClock();

it.each([
  ['LIBRUS', LIBRUS_LOGINS.parent],
  ['VULCAN', VULCAN_LOGINS.paidParent],
])('holds nothing personal from %s, even when an error body does', async (_name, login) => {
  const phone = await createTestPhone();
  const [profileId] = await phone.signIn(login);
  const profile = phone.getProfile(profileId);
  const fault = { kind: 'status', status: 500, body: `Error for ${profile.studentName}` };
  phone.journals.network.faultRules.push({ urlPattern: /grade/i, fault });
  advanceClock(millisecondsInHour);
  await phone.services.refresh.refreshProfiles([profileId], true);

  const report = formatConnectionReport(phone.store.getState(), profileId, '1.0.0');

  const personalValues = [
    ...profile.studentName.split(' '),
    ...[profile.id, profile.accountId, profile.studentKey, profile.classKey, profile.schoolName],
    ...Object.values(login.values),
    ...phone.getRecords(profileId, 'inbox').map(({ subject }) => subject),
  ];
  expect(report).toContain('grades: failed at 2027-01-13T10:22:00.000Z; serverError 500');
  expect(personalValues.filter((value) => report.includes(value))).toEqual([]);
});
