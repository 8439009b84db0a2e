import { useState } from 'react';

import type { Student } from '../../domain/model';

export type StudentChoice = ReturnType<typeof useStudentChoice>;

/** Every enrolled student starts checked. */
export function useStudentChoice(students: Student[]) {
  const [uncheckedKeys, setUncheckedKeys] = useState<string[]>([]);
  return {
    chosenStudents: students.filter(
      ({ isEnrolled, studentKey }) => isEnrolled && !uncheckedKeys.includes(studentKey),
    ),
    setIsChosen: ({ studentKey }: Student, isChosen: boolean) =>
      setUncheckedKeys((keys) =>
        isChosen ? keys.filter((key) => key !== studentKey) : [...keys, studentKey],
      ),
  };
}
