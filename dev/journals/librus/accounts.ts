import type { DemoStudentDescription } from '../demo/demoSchool';
import { LIBRUS_LOGINS } from './testLogins';

const KRAKOW_SCHOOL = { id: 4012, name: 'SP nr 12 w Krakowie', town: 'Kraków' };
const PRESCHOOL = { id: 4105, name: 'Przedszkole nr 5 w Krakowie', town: 'Kraków' };
const LONG_NAME_SCHOOL = {
  id: 6203,
  name: 'Szkoła Podstawowa z Oddziałami Dwujęzycznymi nr 3 im. Marii Skłodowskiej-Curie w Szczebrzeszynie',
  town: 'Szczebrzeszyn',
};
/** It has no lucky numbers, and its own values for plus and minus. */
export const GDYNIA_SCHOOL = { id: 5308, name: 'SP nr 8 w Gdyni', town: 'Gdynia' };

// prettier-ignore
export const STUDENTS = {
  zofia: {
    id: 3001, firstName: 'Zofia', lastName: 'Kowalska', registerNumber: 17,
    parent: { firstName: 'Marta', lastName: 'Kowalska' },
    school: KRAKOW_SCHOOL, classLevel: 7, classSymbol: 'B', content: 'standard',
    hasFixedMathGrades: true,
  },
  kuba: {
    id: 3002, firstName: 'Kuba', lastName: 'Wiśniewski', registerNumber: 23,
    parent: { firstName: 'Robert', lastName: 'Wiśniewski' },
    school: KRAKOW_SCHOOL, classLevel: 7, classSymbol: 'B', content: 'standard',
  },
  jan: {
    id: 3003, firstName: 'Jan', lastName: 'Kowalski', registerNumber: 11,
    parent: { firstName: 'Marta', lastName: 'Kowalska' },
    school: KRAKOW_SCHOOL, classLevel: 4, classSymbol: 'A', content: 'standard',
  },
  maja: {
    id: 3004, firstName: 'Maja', lastName: 'Zielińska', registerNumber: 25,
    parent: { firstName: 'Beata', lastName: 'Zielińska' },
    school: GDYNIA_SCHOOL, classLevel: 8, classSymbol: 'C', content: 'points',
  },
  antek: {
    id: 3005, firstName: 'Antek', lastName: 'Dąbrowski', registerNumber: 4,
    parent: { firstName: 'Natalia', lastName: 'Dąbrowska' },
    school: KRAKOW_SCHOOL, classLevel: 1, classSymbol: 'A', content: 'descriptive',
  },
  hania: {
    id: 3006, firstName: 'Hania', lastName: 'Szymańska', registerNumber: 19,
    parent: { firstName: 'Adam', lastName: 'Szymański' },
    school: PRESCHOOL, classLevel: 0, classSymbol: 'A', content: 'messagesOnly',
  },
  ola: {
    id: 3007, firstName: 'Ola', lastName: 'Jankowska', registerNumber: 8,
    parent: { firstName: 'Iwona', lastName: 'Jankowska' },
    school: KRAKOW_SCHOOL, classLevel: 4, classSymbol: 'C', content: 'empty',
  },
  aleksandra: {
    id: 3008, firstName: 'Aleksandra', lastName: 'Brzęczyszczykiewicz-Nowakowska', registerNumber: 2,
    parent: { firstName: 'Grzegorz', lastName: 'Brzęczyszczykiewicz' },
    school: LONG_NAME_SCHOOL, classLevel: 8, classSymbol: 'A', content: 'standard',
  },
} satisfies Record<string, DemoStudentDescription>;

export type LibrusStudentName = keyof typeof STUDENTS;

export const GROUP_IDS = { staff: 4, parent: 5, student: 8 };

export type Account = { id: number; login: string } & (
  | { role: 'parent' | 'student'; studentName: LibrusStudentName }
  | { role: 'staff'; studentName: null }
);

const JAN_PARENT_LOGIN = '1234568';

const getLogin = (key: Exclude<keyof typeof LIBRUS_LOGINS, 'konto'>) =>
  LIBRUS_LOGINS[key].values.login;

export const ACCOUNTS: Account[] = [
  { id: 7001, login: getLogin('parent'), role: 'parent', studentName: 'zofia' },
  { id: 7002, login: getLogin('student'), role: 'student', studentName: 'zofia' },
  { id: 7003, login: getLogin('classmate'), role: 'student', studentName: 'kuba' },
  { id: 7004, login: JAN_PARENT_LOGIN, role: 'parent', studentName: 'jan' },
  { id: 7005, login: getLogin('noLuckyNumbers'), role: 'student', studentName: 'maja' },
  { id: 7006, login: getLogin('yearOne'), role: 'parent', studentName: 'antek' },
  { id: 7007, login: getLogin('preschool'), role: 'parent', studentName: 'hania' },
  { id: 7008, login: getLogin('empty'), role: 'student', studentName: 'ola' },
  { id: 7009, login: getLogin('longName'), role: 'student', studentName: 'aleksandra' },
  { id: 7010, login: getLogin('staff'), role: 'staff', studentName: null },
];

export const KONTO = {
  email: LIBRUS_LOGINS.konto.values.email,
  accounts: ACCOUNTS.filter(({ login }) => [getLogin('parent'), JAN_PARENT_LOGIN].includes(login)),
};
