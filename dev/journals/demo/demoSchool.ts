import type { StudentControls } from '../studentControls';

// The protocol-neutral demo data, which each fake journal translates to its wire format.
// `createDemoStudent(description, options, onRevokeAccess)` in demoStudent.ts generates it.
// Dates are `YYYY-MM-DD`, times `HH:mm`, and date-times `YYYY-MM-DD HH:mm:ss`, all in Warsaw.

export type Term = 1 | 2;

export interface PersonName {
  firstName: string;
  lastName: string;
}

export interface DemoStudentDescription extends PersonName {
  id: number;
  parent: PersonName;
  registerNumber: number;
  school: { id: number; name: string; town: string };
  /** 0 is preschool. Students with the same school, level and symbol share a plan and tests. */
  classLevel: number;
  classSymbol: string;
  /** `points` adds point grades; `empty` has a timetable and no records of the student's own. */
  content: 'standard' | 'points' | 'descriptive' | 'messagesOnly' | 'empty';
  /** Matematyka then has exactly the grades 5 (weight 2) and 3 (weight 1). */
  hasFixedMathGrades?: boolean;
}

/** An office, such as "Sekretariat", has an empty `firstName`. */
export interface DemoTeacher extends PersonName {
  id: number;
  role: 'teacher' | 'headteacher' | 'counsellor' | 'secretary';
}

export interface DemoSubject {
  id: number;
  name: string;
  shortName: string;
  teacher: DemoTeacher;
  room: string;
}

export interface DemoBell {
  slot: number;
  startTime: string;
  endTime: string;
}

export interface LessonPosition {
  date: string;
  slot: number;
}

export interface DemoPlanEntry extends DemoBell {
  /** 1 is Monday. */
  weekday: number;
  subject: DemoSubject;
  groupName: string | null;
}

export type LessonChange =
  | { kind: 'cancelled' }
  | { kind: 'substituted'; teacher: DemoTeacher; room: string }
  | { kind: 'moved'; destination: LessonPosition & DemoBell };

/** One occurrence of a plan entry. A moved lesson is listed once, at its original position. */
export interface DemoLesson extends DemoPlanEntry {
  id: number;
  date: string;
  change: LessonChange | null;
}

export interface DemoExtraClass {
  id: number;
  date: string;
  startTime: string;
  endTime: string;
  title: string;
  teacher: DemoTeacher;
  room: string;
}

export interface DemoFreeDays {
  id: number;
  name: string;
  startDate: string;
  endDate: string;
}

export interface DemoGrade {
  /** Starts at 1 for every student. */
  id: number;
  kind: 'normal' | 'points' | 'descriptive' | 'proposedTerm' | 'term' | 'proposedFinal' | 'final';
  subject: DemoSubject;
  /** A symbol such as `4+` or `np`, the number of points, or the text of a descriptive grade. */
  value: string;
  maxPoints: number | null;
  weight: number;
  category: string;
  comment: string | null;
  date: string;
  term: Term;
  /** On a retake, the id of the earlier grade, which stays in the list. */
  retakenGradeId: number | null;
}

export interface DemoBehaviourGrade {
  id: number;
  term: Term;
  isProposed: boolean;
  value: 'wzorowe' | 'bardzo dobre' | 'dobre';
  date: string;
}

export interface DemoFile {
  id: number;
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

export interface DemoTest {
  id: number;
  kind: 'test' | 'quiz' | 'other';
  /** Null for a class event such as a trip. */
  subject: DemoSubject | null;
  teacher: DemoTeacher;
  date: string;
  slot: number | null;
  topic: string;
  addedDate: string;
}

export interface DemoHomework {
  id: number;
  subject: DemoSubject;
  /** The due date. */
  date: string;
  addedDate: string;
  topic: string;
  text: string;
  files: DemoFile[];
}

export interface DemoAttendance extends LessonPosition {
  id: number;
  subject: DemoSubject;
  term: Term;
  type: 'present' | 'absent' | 'late' | 'excused' | 'released';
}

export interface DemoNote {
  id: number;
  date: string;
  teacher: DemoTeacher;
  text: string;
  category: string;
  kind: 'positive' | 'negative' | 'neutral';
}

export interface DemoAnnouncement {
  id: number;
  title: string;
  text: string;
  author: DemoTeacher;
  startDate: string;
  endDate: string;
}

export interface DemoMessage {
  id: number;
  folder: 'inbox' | 'sent';
  /** The one sender of a received message, or the recipients of a sent one. */
  correspondents: [DemoTeacher, ...DemoTeacher[]];
  subject: string;
  html: string;
  sentAt: string;
  isRead: boolean;
  canReply: boolean;
  files: DemoFile[];
}

export interface DemoCalendar {
  /** 2026 for the school year 2026/27. */
  startYear: number;
  startDate: string;
  firstTermEndDate: string;
  endDate: string;
  freeDays: DemoFreeDays[];
}

/** What classmates have in common. Each student holds an equal copy. */
export interface DemoClass extends DemoCalendar {
  classId: number;
  classLevel: number;
  classSymbol: string;
  tutor: DemoTeacher;
  teachers: DemoTeacher[];
  subjects: DemoSubject[];
  rooms: string[];
  /** The index is the slot, from 0. */
  bells: DemoBell[];
  weeklyPlan: DemoPlanEntry[];
  /** Every lesson of the year's school days. */
  lessons: DemoLesson[];
  extraClasses: DemoExtraClass[];
  tests: DemoTest[];
  homework: DemoHomework[];
  announcements: DemoAnnouncement[];
  /** For today, or for the next school day. Null after the last day of the year. */
  luckyNumber: { date: string; number: number } | null;
}

export interface DemoYear extends DemoClass {
  grades: DemoGrade[];
  behaviourGrades: DemoBehaviourGrade[];
  attendance: DemoAttendance[];
  notes: DemoNote[];
  /** Newest first. */
  messages: DemoMessage[];
  /** Set by `endEnrolment`. */
  enrolmentEndDate: string | null;
}

export interface OutgoingMessage {
  recipients: [DemoTeacher, ...DemoTeacher[]];
  subject: string;
  html: string;
}

export interface DemoStudent {
  description: DemoStudentDescription;
  /** Generated on the first call. `controls` mutate or replace it, so call it for each request. */
  getYear(): DemoYear;
  controls: StudentControls;
  /** Adds the message to the sent folder and to `controls.getSentMessages()`. */
  sendMessage(message: OutgoingMessage): DemoMessage;
}
