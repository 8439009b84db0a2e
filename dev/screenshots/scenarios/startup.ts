import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { screen: 'startup', state: 'firstLaunch', logins: [] },
  {
    screen: 'startup',
    state: 'offlineLink',
    logins: [LIBRUS_LOGINS.parent],
    link: 'kajet://timetable',
    prepare: ({ phone }) => phone.device.connectivity.setIsOnline(false),
  },
];
