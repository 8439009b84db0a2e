import type { Grade } from '../model';

export interface GradeRow {
  /** The last attempt. */
  grade: Grade;
  /** The attempts that `grade` retakes, first attempt first. */
  earlierAttempts: Grade[];
}

/** Puts each grade in exactly one row, even when `retakeOfId` is dangling or cyclic. */
export function joinRetakes(grades: readonly Grade[]): GradeRow[] {
  const unassignedGrades = new Map(grades.map((grade) => [grade.id, grade]));
  const retakenIds = new Set(grades.map((grade) => grade.retakeOfId));

  function takeGrade(id: string | null): Grade | undefined {
    if (id === null) return undefined;
    const grade = unassignedGrades.get(id);
    unassignedGrades.delete(id);
    return grade;
  }

  const rowsById = new Map<string, GradeRow>();
  for (const grade of grades.filter(({ id }) => !retakenIds.has(id))) {
    unassignedGrades.delete(grade.id);
    const earlierAttempts: Grade[] = [];
    let attempt = takeGrade(grade.retakeOfId);
    while (attempt) {
      earlierAttempts.unshift(attempt);
      attempt = takeGrade(attempt.retakeOfId);
    }
    rowsById.set(grade.id, { grade, earlierAttempts });
  }

  return grades.flatMap((grade) =>
    unassignedGrades.has(grade.id)
      ? { grade, earlierAttempts: [] }
      : (rowsById.get(grade.id) ?? []),
  );
}

/** The attempts that share a row with the grade `gradeId`, first attempt first. */
export function listOtherAttempts(rows: readonly GradeRow[], gradeId: string): Grade[] {
  const attempts = rows
    .map(({ grade, earlierAttempts }) => [...earlierAttempts, grade])
    .find((rowAttempts) => rowAttempts.some(({ id }) => id === gradeId));
  return attempts?.filter(({ id }) => id !== gradeId) ?? [];
}
