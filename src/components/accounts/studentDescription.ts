import type { TFunction } from 'i18next';

import type { Student } from '../../domain/model';
import { joinParts } from '../../domain/text';

/** "7B · School", after the role when `profiles` has the same student in the other role. */
export function describeStudent(student: Student, profiles: readonly Student[], t: TFunction) {
  const hasOtherRole = profiles.some(
    ({ studentKey, role }) => studentKey === student.studentKey && role !== student.role,
  );
  const roleName = hasOtherRole ? t(`common.roles.${student.role}`) : '';
  return joinParts([roleName, student.className, student.schoolName]);
}
