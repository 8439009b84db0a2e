import type { DemoStudent, DemoStudentDescription } from '../demo/demoSchool';
import { createDemoStudent } from '../demo/demoStudent';
import type { FakeJournalOptions } from '../fakeJournal';
import { ACCOUNTS, type PupilDefinition, type PupilName } from './directory';

export interface Pupil extends PupilDefinition {
  name: PupilName;
  demoStudent: DemoStudent;
}

function describePupil(name: PupilName, definition: PupilDefinition): DemoStudentDescription {
  const { school } = definition;
  const parent = Object.values(ACCOUNTS).find(({ pupilNames }) => pupilNames.includes(name));
  return {
    // This id seeds the pupil's records, so it differs between tenants.
    id: school.unitId * 10_000 + definition.id,
    firstName: definition.firstName,
    lastName: definition.surname,
    parent: { firstName: parent?.firstName ?? '', lastName: definition.surname },
    registerNumber: definition.registerNumber ?? 0,
    school: { id: Number(school.unitSymbol), name: school.name, town: school.town },
    classLevel: definition.level,
    classSymbol: definition.classLetter,
    content: name === 'filip' ? 'points' : 'standard',
    hasFixedMathGrades: name === 'lena',
  };
}

export function createPupil(
  name: PupilName,
  definition: PupilDefinition,
  options: FakeJournalOptions,
  onRevokeAccess: () => void,
): Pupil {
  const demoStudent = createDemoStudent(describePupil(name, definition), options, onRevokeAccess);
  return { ...definition, name, demoStudent };
}

export function isEnrolled(pupil: Pupil): boolean {
  return !pupil.hasEndedEnrolment && pupil.demoStudent.getYear().enrolmentEndDate === null;
}
