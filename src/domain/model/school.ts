import type { Attachment, RichText } from './message';
import type { DateString } from './time';

export type AttendanceType = 'present' | 'absent' | 'late' | 'excused' | 'other';

export interface Attendance {
  id: string;
  date: DateString;
  slot: number | null;
  subject: string | null;
  type: AttendanceType;
  /** The journal's own name for the type, such as `Zwolnienie`. */
  typeName: string;
  /** How the entry counts in the percentage; null leaves it out. */
  countsAs: 'present' | 'absent' | null;
}

export interface Note {
  id: string;
  text: string;
  teacher: string | null;
  date: DateString;
  category: 'positive' | 'negative' | 'neutral';
  /** The school's own name for the category. */
  categoryName: string | null;
}

export interface LuckyNumber {
  /** Equal to `date`. */
  id: string;
  date: DateString;
  number: number;
}

export interface Announcement {
  id: string;
  title: string;
  content: RichText;
  author: string | null;
  date: DateString;
  endDate: DateString | null;
  attachments: Attachment[];
}
