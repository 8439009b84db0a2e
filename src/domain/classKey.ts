import { hashParts } from './hash';

interface ClassIdentity {
  systemType: string;
  schoolId: string;
  classId: string;
  startYear: number;
}

/** Equal for every student and parent of one class in one school year. */
export function createClassKey({
  systemType,
  schoolId,
  classId,
  startYear,
}: ClassIdentity): string {
  return hashParts(systemType, schoolId, classId, startYear);
}
