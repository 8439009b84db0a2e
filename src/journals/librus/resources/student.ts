import { createClassKey } from '../../../domain/classKey';
import { hashParts } from '../../../domain/hash';
import { RESOURCES, type Resource, type SchoolYear, type Student } from '../../../domain/model';
import { addDaysToDate, getToday } from '../../../domain/schoolTime';
import { joinNames } from '../../personName';
import { getStartYear } from '../schoolYear';
import { getStudentReference, type StudentReference } from '../studentReference';
import type { Identity } from './identity';

export const SYSTEM_TYPE = 'librus';

const MESSAGE_FEATURES: Resource[] = ['inbox', 'sent', 'recipients'];

function createSchoolYear(startDate: string, firstTermEnd: string, endDate: string): SchoolYear {
  return {
    startYear: Number(startDate.slice(0, 4)),
    startDate,
    endDate,
    terms: [
      { number: 1, startDate, endDate: firstTermEnd },
      { number: 2, startDate: addDaysToDate(firstTermEnd, 1), endDate },
    ],
  };
}

/** Without a class, as in a preschool, the usual dates apply. */
function mapSchoolYear(schoolClass: Identity['schoolClass']): SchoolYear {
  if (schoolClass) {
    const { BeginSchoolYear, EndFirstSemester, EndSchoolYear } = schoolClass;
    return createSchoolYear(BeginSchoolYear, EndFirstSemester, EndSchoolYear);
  }
  const year = getStartYear(getToday());
  return createSchoolYear(`${year}-09-01`, `${year + 1}-01-31`, `${year + 1}-08-31`);
}

/** While the unit's settings are unknown, every grade kind counts as enabled. */
function mapReference(
  { schoolClass, unit }: Identity,
  linkedAccountId: string | null,
  previous: StudentReference | null,
): StudentReference {
  const settings = unit?.GradesSettings;
  return {
    linkedAccountId,
    classId: schoolClass?.Id ?? null,
    unitId: schoolClass?.Unit ?? null,
    hasPointGrades: settings?.PointGradesEnabled ?? previous?.hasPointGrades ?? true,
    hasDescriptiveGrades:
      settings?.DescriptiveGradesEnabled ?? previous?.hasDescriptiveGrades ?? true,
    lessonStartTimes:
      unit?.LessonsRange.map(({ From }) => From) ?? previous?.lessonStartTimes ?? [],
  };
}

/** `previous` supplies the optional parts that could not be loaded this time. */
export function mapStudent(
  identity: Identity,
  linkedAccountId: string | null,
  previous: Student | null = null,
): Student {
  const { me, user, school, schoolClass, gradingSystem, formTutor } = identity;
  const schoolYear = mapSchoolYear(schoolClass);
  const accountHolderName = joinNames(me.Account.FirstName, me.Account.LastName);

  return {
    studentKey: hashParts(SYSTEM_TYPE, school.Id, me.Account.UserId),
    studentName: me.User ?? accountHolderName ?? '',
    accountHolderName,
    role: identity.isParent ? 'parent' : 'student',
    className: `${schoolClass?.Number ?? ''}${schoolClass?.Symbol ?? ''}`,
    classLevel: schoolClass?.Number ?? null,
    schoolName: school.Name ?? previous?.schoolName ?? '',
    classKey:
      schoolClass &&
      createClassKey({
        systemType: SYSTEM_TYPE,
        schoolId: school.Id,
        classId: schoolClass.Id,
        startYear: schoolYear.startYear,
      }),
    registerNumber: (user ? user.ClassRegisterNumber : previous?.registerNumber) ?? null,
    formTutorName: formTutor
      ? joinNames(formTutor.FirstName, formTutor.LastName)
      : (previous?.formTutorName ?? null),
    schoolYear,
    isEnrolled: true,
    features: identity.isMessagesOnly ? [...MESSAGE_FEATURES] : [...RESOURCES],
    schoolGradeModifiers: gradingSystem
      ? { plus: gradingSystem.plusValue, minus: Math.abs(gradingSystem.minusValue) }
      : (previous?.schoolGradeModifiers ?? null),
    journalReference: mapReference(
      identity,
      linkedAccountId,
      previous && getStudentReference(previous),
    ),
  };
}

/** Applies a reloaded `identity` to the stored student. */
export function updateStudent(stored: Student, identity: Identity): Student {
  const { linkedAccountId, classId } = getStudentReference(stored);
  const student = mapStudent(identity, linkedAccountId, stored);
  if (student.studentKey !== stored.studentKey) {
    // When `Schools` is refused, the school's id comes from the token and may be another one.
    return identity.school.Name === null ? stored : { ...stored, isEnrolled: false };
  }
  // A student can be between classes, which must not end the enrolment or drop the class key.
  const isClassMissing = classId !== null && identity.schoolClass === null;
  return isClassMissing ? stored : student;
}
