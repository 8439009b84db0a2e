interface LessonPosition {
  date: string;
  slot: number;
}

/** What a school can do to one student's journal. Both fake journals offer the same controls. */
export interface StudentControls {
  /** Returns the server's id of the grade. `date` defaults to today and `weight` to 1. */
  addGrade(grade: { subject: string; value: string; weight?: number; date?: string }): string;
  changeGrade(gradeId: string, value: string): void;
  removeGrade(gradeId: string): void;
  addTest(test: { subject: string; date: string; topic: string; isQuiz?: boolean }): void;
  addHomework(homework: {
    subject: string;
    date: string;
    topic: string;
    fileNames?: string[];
  }): void;
  addNote(note: { text: string; isPositive: boolean }): void;
  /** Delivers an unread message to every login of the student. */
  addMessage(message: {
    senderName?: string;
    subject: string;
    html: string;
    fileNames?: string[];
  }): void;
  cancelLesson(position: LessonPosition): void;
  substituteLesson(position: LessonPosition, change: { teacher?: string; room?: string }): void;
  moveLesson(position: LessonPosition, destination: LessonPosition): void;
  setAttendance(position: LessonPosition, type: 'present' | 'absent' | 'late' | 'excused'): void;
  addFreeDays(freeDays: { name: string; startDate: string; endDate: string }): void;
  setLuckyNumber(luckyNumber: { date: string; number: number }): void;
  /** Moves to the school year of the server's clock: the next class, new subject ids, no grades. */
  startNextSchoolYear(): void;
  endEnrolment(): void;
  /** Changes the password or revokes the device keys, and ends every session. */
  revokeAccess(): void;
  /** The messages that the student's logins sent through the API, as a recipient reads them. */
  getSentMessages(): { recipientNames: string[]; subject: string; text: string }[];
}
