import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { createFirstSyncScenarios, disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario } from '../scenario';

const home = { screen: 'home', logins: [LIBRUS_LOGINS.student] };

function drawOwnLuckyNumber(date: string) {
  return ({ journals, phone, profileIds: [profileId = ''] }: PreparationContext) => {
    const number = phone.getProfile(profileId).registerNumber ?? 1;
    journals.librus.getStudent('zofia').setLuckyNumber({ date, number });
  };
}

export const scenarios: Scenario[] = [
  {
    ...home,
    state: 'inLesson',
    isMain: true,
    prepare: ({ journals }) =>
      journals.librus.getStudent('zofia').setLuckyNumber({ date: '2027-01-13', number: 9 }),
  },
  {
    ...home,
    state: 'news',
    isMain: true,
    height: 1750,
    prepare({ journals }) {
      const student = journals.librus.getStudent('zofia');
      student.addGrade({ subject: 'Chemia', value: '5', weight: 3 });
      student.substituteLesson({ date: '2027-01-13', slot: 4 }, { room: '31' });
    },
  },
  { ...home, state: 'break', clock: '2027-01-13 10:48' },
  { ...home, state: 'beforeSchool', isMain: true, clock: '2027-01-13 06:40' },
  { ...home, state: 'groups', prepare: ({ setClock }) => setClock('2027-01-25 14:00') },
  { ...home, state: 'lessonsOver', clock: '2027-01-13 16:00' },
  { ...home, state: 'freeDay', clock: '2027-01-06 10:00' },
  { ...home, state: 'holidays', clock: '2027-02-02 10:00' },
  {
    ...home,
    state: 'weekend',
    isMain: true,
    clock: '2027-01-17 18:00',
    prepare: drawOwnLuckyNumber('2027-01-18'),
  },
  {
    ...home,
    state: 'luckyNumber',
    prepare: drawOwnLuckyNumber('2027-01-13'),
    steps: ({ page, t }) => page.getByRole('button', { name: t('home.luckyNumber.title') }).click(),
  },
  {
    ...home,
    state: 'notSyncing',
    prepare: ({ phone, profileIds }) =>
      Promise.all(profileIds.map(phone.services.accounts.stopSyncing)),
  },
  { ...home, state: 'noLuckyNumbers', logins: [LIBRUS_LOGINS.noLuckyNumbers] },
  { ...home, state: 'freeTier', logins: [VULCAN_LOGINS.freeParent] },
  { ...home, state: 'messagesOnly', logins: [LIBRUS_LOGINS.preschool] },
  { ...home, state: 'empty', logins: [LIBRUS_LOGINS.empty], height: 1100 },
  {
    ...home,
    state: 'offline',
    logins: [LIBRUS_LOGINS.empty],
    height: 1200,
    prepare: disconnectPhone,
  },
  ...createFirstSyncScenarios(home),
];
