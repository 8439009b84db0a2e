import type { TestLogin } from '../fakeJournal';

export const PASSWORD = 'Kajet123';
/** The password of a student's logins after `revokeAccess`. */
export const CHANGED_PASSWORD = 'Kajet456';

function createSynergiaLogin(login: string, description: string) {
  return { description, loginMethodId: 'librusSynergia', values: { login, password: PASSWORD } };
}

export const LIBRUS_LOGINS = {
  parent: createSynergiaLogin('1234567', 'Parent of Zofia Kowalska, 7B'),
  student: createSynergiaLogin('1234567u', 'Zofia Kowalska, 7B'),
  classmate: createSynergiaLogin('2345678u', 'Kuba Wiśniewski, in the same class as Zofia'),
  noLuckyNumbers: createSynergiaLogin('3456789u', 'A school with points and no lucky numbers'),
  yearOne: createSynergiaLogin('4567890', 'Parent of a year-1 child with descriptive grades'),
  preschool: createSynergiaLogin('5678901', 'Parent of a preschool child, messages only'),
  empty: createSynergiaLogin('6789012u', 'A student with no grades, events or messages'),
  longName: createSynergiaLogin('7890123u', 'A student with a very long name'),
  staff: createSynergiaLogin('9000001', 'A teacher, which is an unsupported account'),
  konto: {
    description: 'Konto LIBRUS with Zofia and Jan Kowalski',
    loginMethodId: 'librusKonto',
    values: { email: 'kowalscy@example.com', password: PASSWORD },
  },
} satisfies Record<string, TestLogin>;
