import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { createTestPhone } from '../support/testPhone';
import { installFakeTimers } from './fakeTimers';

installFakeTimers();

// A profile whose enrolment has ended never syncs again, and shows no banner.
it.each([
  {
    responseName: 'an empty VULCAN pupil list',
    login: VULCAN_LOGINS.student,
    urlPattern: /register\/hebe/,
    fault: { kind: 'status', status: 200, body: '{"Status":{"Code":0},"Envelope":[]}' },
  },
  {
    responseName: 'a Konto LIBRUS error in place of the list of children',
    login: LIBRUS_LOGINS.konto,
    urlPattern: /SynergiaAccounts$/,
    fault: { kind: 'status', status: 403, body: '{"reason":"requires_an_action"}' },
  },
])('does not end the enrolment after $responseName', async ({ login, urlPattern, fault }) => {
  const phone = await createTestPhone();
  const [profileId] = await phone.addAccount(login);
  phone.journals.network.faultRules = [{ urlPattern, fault }];

  await phone.syncProfiles();

  expect(phone.getProfile(profileId).isEnrolled).toBe(true);
});

it('does not end the enrolment when LIBRUS refuses the school and its token names another id', async () => {
  const phone = await createTestPhone();
  const [profileId] = await phone.addAccount(LIBRUS_LOGINS.empty);
  phone.journals.network.faultRules = [
    { urlPattern: /Schools$/, fault: { kind: 'status', status: 403 } },
    {
      urlPattern: /TokenInfo$/,
      fault: { kind: 'status', status: 200, body: '{"SchoolId":"LID-1"}' },
    },
  ];

  await phone.syncProfiles();

  expect(phone.getProfile(profileId).isEnrolled).toBe(true);
});
