import { useState } from 'react';

import type { Student } from '../../domain/model';

export type StudentChoice = ReturnType<typeof useStudentChoice>;

/** Every enrolled student starts ticked. */
export function useStudentChoice(students: Student[]) {
  const [untickedKeys, setUntickedKeys] = useState<string[]>([]);
  return {
    chosenStudents: students.filter(
      ({ isEnrolled, studentKey }) => isEnrolled && !untickedKeys.includes(studentKey),
    ),
    setIsChosen: ({ studentKey }: Student, isChosen: boolean) =>
      setUntickedKeys((keys) =>
        isChosen ? keys.filter((key) => key !== studentKey) : [...keys, studentKey],
      ),
  };
}
