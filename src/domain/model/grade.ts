import type { DateString } from './time';

export type TermNumber = 1 | 2;

/** `semesterProposed` and `semester` belong to a term; `proposed` and `final` to the year. */
export type GradeKind = 'normal' | 'semesterProposed' | 'semester' | 'proposed' | 'final';

/** `mark` is the 1 to 6 scale, with its valueless symbols such as `np`. */
export type GradeScale = 'mark' | 'points' | 'descriptive' | 'behaviour';

/** Both values are magnitudes: `4-` is `4 - minus`. */
export interface GradeModifiers {
  plus: number;
  minus: number;
}

export interface Grade {
  id: string;
  subject: string;
  /** Exactly as the journal displays it; the whole text of a descriptive grade. */
  value: string;
  /**
   * The value from 1 to 6 with the default modifiers: `parseGradeValue(value)`, or the journal's
   * own number for a mark such as `5/6`. Null on every scale but `mark`.
   */
  numeric: number | null;
  /** 0 when the grade does not count towards the average. */
  weight: number;
  kind: GradeKind;
  scale: GradeScale;
  points: { earned: number; maximum: number | null } | null;
  category: string | null;
  comment: string | null;
  date: DateString;
  teacher: string | null;
  term: TermNumber;
  /** `SchoolYear.startYear` of the year that the grade belongs to. */
  schoolYear: number;
  /** On a retake, the id of the earlier grade. */
  retakeOfId: string | null;
}
