import type { GradeModifiers, TermNumber } from './grade';
import type { JournalErrorKind, Resource } from './resource';
import type { DateRange, Timestamp } from './time';

type AccountStatus = 'active' | 'needsRelogin' | 'error';

/** One login at one journal. Its credentials are in secure storage, keyed by `id`. */
export interface Account {
  id: string;
  systemType: string;
  loginMethodId: string;
  /** A hash that is equal for every sign-in with the same login. */
  accountKey: string;
  status: AccountStatus;
  createdAt: Timestamp;
}

export type Role = 'student' | 'parent';

export interface Term extends DateRange {
  number: TermNumber;
}

export interface SchoolYear extends DateRange {
  /** 2026 for the school year 2026/27. */
  startYear: number;
  terms: Term[];
}

export type JsonValue =
  string | number | boolean | null | JsonValue[] | { [key: string]: JsonValue };

/** A student as the journal describes them to one login. */
export interface Student {
  /** Identifies the student within a system, across school years, roles and login methods. */
  studentKey: string;
  studentName: string;
  /** The owner of the login: the parent on a parent's login. Null when the journal omits it. */
  accountHolderName: string | null;
  role: Role;
  className: string;
  /** The year of study, 7 for class 7B. */
  classLevel: number | null;
  schoolName: string;
  /** The result of `createClassKey`, or null while the class is unknown. */
  classKey: string | null;
  registerNumber: number | null;
  formTutorName: string | null;
  schoolYear: SchoolYear;
  /** False after the enrolment has ended. */
  isEnrolled: boolean;
  /** The resources that the journal offers this student; a sync can still find one unavailable. */
  features: Resource[];
  /** The school's own plus and minus values, when the journal publishes them. */
  schoolGradeModifiers: GradeModifiers | null;
  /** The adapter's ids for this student. Opaque outside the adapter, and never a secret. */
  journalReference: JsonValue;
}

export interface Profile extends Student {
  id: string;
  accountId: string;
  /** Entered by the user; applies when the journal has no `registerNumber`. */
  manualRegisterNumber: number | null;
  createdAt: Timestamp;
  /** The end of the last sync that stored data. */
  lastSyncAt: Timestamp | null;
  consecutiveFailureCount: number;
  /** Why the last sync stored nothing; null after a sync that stored data. */
  lastFailureKind: JournalErrorKind | null;
}
