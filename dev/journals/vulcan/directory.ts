import type { VulcanLoginName } from './testLogins';

export interface School {
  tenant: string;
  unitId: number;
  unitSymbol: string;
  constituentId: number;
  name: string;
  shortName: string;
  town: string;
}

export interface PupilDefinition {
  id: number;
  firstName: string;
  surname: string;
  isMale: boolean;
  school: School;
  level: number;
  classLetter: string;
  registerNumber: number | null;
  hasEndedEnrolment?: true;
}

export interface AccountDefinition {
  loginId: number;
  firstName: string;
  surname: string;
  role: 'parent' | 'student';
  pupilNames: PupilName[];
}

const WARSAW_PRIMARY: School = {
  tenant: 'warszawa',
  unitId: 6,
  unitSymbol: '004812',
  constituentId: 11,
  name: 'Szkoła Podstawowa nr 412 im. Wandy Chotomskiej w Warszawie',
  shortName: 'SP412',
  town: 'Warszawa',
};

const COUNTY_SECONDARY: School = {
  tenant: 'powiatpiaseczynski',
  unitId: 3,
  unitSymbol: '017305',
  constituentId: 7,
  name: 'IV Liceum Ogólnokształcące im. Stanisława Lema w Piasecznie',
  shortName: 'LO4',
  town: 'Piaseczno',
};

const VILLAGE_PRIMARY: School = {
  tenant: 'powiatlesny',
  unitId: 2,
  unitSymbol: '000931',
  constituentId: 4,
  name: 'Szkoła Podstawowa im. Jana Brzechwy w Borowej Woli',
  shortName: 'SPBW',
  town: 'Borowa Wola',
};

export const TENANTS = [WARSAW_PRIMARY, COUNTY_SECONDARY, VILLAGE_PRIMARY].map(
  (school) => school.tenant,
);

const CLASS_6A = { school: WARSAW_PRIMARY, level: 6, classLetter: 'A' };
const CLASS_7B = { school: WARSAW_PRIMARY, level: 7, classLetter: 'B' };
const CLASS_2C = { school: COUNTY_SECONDARY, level: 2, classLetter: 'C' };
const CLASS_5A = { school: VILLAGE_PRIMARY, level: 5, classLetter: 'A' };

const createGirl = (firstName: string, surname: string) => ({ firstName, surname, isMale: false });
const createBoy = (firstName: string, surname: string) => ({ firstName, surname, isMale: true });

export const PUPILS = {
  // Pupil ids are unique only inside a tenant, so these siblings share one.
  lena: { id: 1207, ...createGirl('Lena', 'Nowak'), ...CLASS_6A, registerNumber: 14 },
  filip: { id: 1207, ...createBoy('Filip', 'Nowak'), ...CLASS_2C, registerNumber: 19 },
  ada: { id: 1211, ...createGirl('Ada', 'Sikora'), ...CLASS_6A, registerNumber: 20 },
  ewa: { id: 1212, ...createGirl('Ewa', 'Sikora'), ...CLASS_6A, registerNumber: 21 },
  igor: { id: 1034, ...createBoy('Igor', 'Mazur'), ...CLASS_7B, registerNumber: 11 },
  natalia: {
    id: 688,
    ...createGirl('Natalia', 'Mazur'),
    ...CLASS_7B,
    registerNumber: null,
    hasEndedEnrolment: true,
  },
  tymon: { id: 315, ...createBoy('Tymon', 'Wrona'), ...CLASS_5A, registerNumber: null },
  kacper: { id: 1029, ...createBoy('Kacper', 'Dudek'), ...CLASS_7B, registerNumber: 4 },
  hanna: { id: 1241, ...createGirl('Hanna', 'Baran'), ...CLASS_2C, registerNumber: 2 },
} satisfies Record<string, PupilDefinition>;

export type PupilName = keyof typeof PUPILS;

function createParent(
  loginId: number,
  firstName: string,
  surname: string,
  pupilNames: PupilName[],
): AccountDefinition {
  return { loginId, firstName, surname, role: 'parent', pupilNames };
}

export const ACCOUNTS: Record<VulcanLoginName, AccountDefinition> = {
  paidParent: createParent(5001, 'Anna', 'Nowak', ['lena', 'filip']),
  freeParent: createParent(5002, 'Piotr', 'Mazur', ['igor', 'natalia']),
  student: { ...createParent(5003, 'Lena', 'Nowak', ['lena']), role: 'student' },
  twins: createParent(5004, 'Marta', 'Sikora', ['ada', 'ewa']),
  token: createParent(5005, 'Joanna', 'Wrona', ['tymon']),
  noConsent: createParent(5006, 'Robert', 'Dudek', ['kacper']),
  noPupils: createParent(5007, 'Karol', 'Lis', []),
  secondFactor: createParent(5008, 'Monika', 'Baran', ['hanna']),
};
