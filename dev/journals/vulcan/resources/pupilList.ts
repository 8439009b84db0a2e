import type { URLSearchParams } from 'node:url';

import { API_HOST } from '../api/registration';
import type { School } from '../directory';
import { deriveId, deriveUuid } from '../identifiers';
import { getProfileId } from '../portal/portalTokens';
import { isEnrolled } from '../pupil';
import type { Access, Account, Device, ServerState } from '../serverState';
import { toDateFields } from './dateFields';
import { getOwnBox, getTeacherBox } from './messageBoxes';
import { listPeriods } from './periods';
import { getClassName } from './sharedObjects';

const CAPABILITIES = ['REGULAR', 'AVG_ENABLED', 'LESSONS_VISIBLE', 'LUCKY_NUMBERS', 'MESSAGE_BOX'];

const ENDED_ENROLMENT_FIELDS = {
  ClassDisplay: null,
  InfoDisplay: null,
  Journal: null,
  Periods: null,
  MessageBox: null,
  EducatorsList: null,
  Capabilities: null,
};

function toSchoolFields({ switches }: ServerState, school: School) {
  const unitUrl = `https://${API_HOST}/${school.tenant}/${school.unitSymbol}/`;
  const commonFields = {
    Short: school.shortName,
    Name: school.name,
    Address: `ul. Szkolna 1, ${school.town}`,
    Patron: null,
    SchoolTopic: deriveUuid('unit', school.unitSymbol),
  };
  return {
    TopLevelPartition: school.tenant,
    Partition: `${school.tenant}-${school.unitSymbol}`,
    Unit: {
      ...commonFields,
      Id: school.unitId,
      Symbol: school.unitSymbol,
      DisplayName: school.name,
      RestURL: switches.hasApiInRestUrl ? `${unitUrl}api` : unitUrl,
    },
    ConstituentUnit: { ...commonFields, Id: school.constituentId },
    Links: { Root: 'https://uczen.eduvulcan.pl', Group: school.tenant, Symbol: school.unitSymbol },
  };
}

function toEnrolmentFields(state: ServerState, access: Access) {
  const { account, pupil } = access;
  const year = pupil.demoStudent.getYear();
  return {
    ClassDisplay: getClassName(year),
    InfoDisplay: `${pupil.school.shortName} - ${getClassName(year)}`,
    Journal: {
      Id: deriveId('journal', year.classId, year.startYear),
      ...toDateFields(state.switches, 'StartAt', 'YearStart', `${year.startYear}-09-01`),
      ...toDateFields(state.switches, 'EndAt', 'YearEnd', `${year.startYear + 1}-08-31`),
      PupilNumber: pupil.registerNumber,
    },
    Periods: listPeriods(state, year),
    MessageBox: { Id: deriveId('box', account.name, pupil.name), ...getOwnBox(access) },
    EducatorsList: [{ ...getTeacherBox(pupil.school, year.tutor), Group: 'P' }],
    Capabilities: account.role === 'parent' ? [...CAPABILITIES, 'ROLE_CARETAKER'] : CAPABILITIES,
  };
}

function toTokenLogin(account: Account) {
  return {
    Id: account.loginId,
    Value: 'joanna.wrona@example.com',
    FirstName: account.firstName,
    SecondName: '',
    Surname: account.surname,
    DisplayName: `${account.firstName} ${account.surname}`,
    LoginRole: 'Opiekun',
  };
}

function toPupilRecord(state: ServerState, access: Access) {
  const { account, pupil } = access;
  const isTokenAccount = account.name === 'token';
  return {
    ...toSchoolFields(state, pupil.school),
    ...(isEnrolled(pupil) ? toEnrolmentFields(state, access) : ENDED_ENROLMENT_FIELDS),
    Pupil: {
      Id: pupil.id,
      LoginId: account.loginId,
      FirstName: pupil.firstName,
      SecondName: '',
      Surname: pupil.surname,
      Sex: pupil.isMale,
    },
    CaretakerId: account.role === 'parent' ? deriveId('caretaker', account.name) : null,
    Login: isTokenAccount ? toTokenLogin(account) : null,
    Constraints: null,
    State: 0,
    ProfileId: isTokenAccount ? null : getProfileId(access),
  };
}

/** eduVULCAN pupils are listed only with `mode=2`. */
export function listPupils(state: ServerState, device: Device, query: URLSearchParams) {
  return device.accesses
    .filter(({ account }) => account.name === 'token' || query.get('mode') === '2')
    .map((access) => toPupilRecord(state, access));
}
