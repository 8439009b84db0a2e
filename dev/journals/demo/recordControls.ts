import { remove } from 'es-toolkit';

import { getDatePart } from '../../../src/domain/schoolTime';
import type { StudentControls } from '../studentControls';
import { getTerm } from './demoCalendar';
import { createFile } from './demoFiles';
import { createGrade } from './demoGrades';
import type { DemoLesson, DemoSubject, DemoTeacher, DemoYear, LessonPosition } from './demoSchool';
import { getTeacherName } from './staff';
import { getBell } from './weeklyPlan';

type LifecycleControl = 'startNextSchoolYear' | 'endEnrolment' | 'revokeAccess' | 'getSentMessages';

interface ControlContext {
  getYear: () => DemoYear;
  getDateTime: () => string;
  createId: () => number;
}

const isAtPosition = (position: LessonPosition) => (record: LessonPosition) =>
  record.date === position.date && record.slot === position.slot;

/** An unknown subject, teacher or room is added to the school, as its administrator would do. */
export function createRecordControls({
  getYear,
  getDateTime,
  createId,
}: ControlContext): Omit<StudentControls, LifecycleControl> {
  const getToday = () => getDatePart(getDateTime());
  const createFiles = (names: string[] = []) => names.map((name) => createFile(createId(), name));

  function ensureSubject(name: string): DemoSubject {
    const { subjects, tutor } = getYear();
    const knownSubject = subjects.find((subject) => subject.name === name);
    if (knownSubject) return knownSubject;
    const subject = { id: createId(), name, shortName: name, teacher: tutor, room: '15' };
    subjects.push(subject);
    return subject;
  }

  function ensureTeacher(name: string): DemoTeacher {
    const { teachers } = getYear();
    const knownTeacher = teachers.find((teacher) => getTeacherName(teacher) === name);
    if (knownTeacher) return knownTeacher;
    const [lastName = '', ...firstNames] = name.split(' ').reverse();
    const firstName = firstNames.reverse().join(' ');
    const teacher: DemoTeacher = { id: createId(), firstName, lastName, role: 'teacher' };
    teachers.push(teacher);
    return teacher;
  }

  function getGrade(gradeId: string) {
    const grade = getYear().grades.find(({ id }) => String(id) === gradeId);
    if (!grade) throw new Error(`No grade has gradeId ${gradeId}`);
    return grade;
  }

  function getLesson(position: LessonPosition): DemoLesson {
    const lesson = getYear().lessons.find(isAtPosition(position));
    if (!lesson) throw new Error(`No lesson has date ${position.date} and slot ${position.slot}`);
    return lesson;
  }

  return {
    addGrade({ subject, value, weight = 1, date = getToday() }) {
      const fields = { subject: ensureSubject(subject), value, weight, date };
      const grade = createGrade(getYear(), createId(), fields);
      getYear().grades.push(grade);
      return String(grade.id);
    },
    changeGrade(gradeId, value) {
      getGrade(gradeId).value = value;
    },
    removeGrade(gradeId) {
      const removedGrade = getGrade(gradeId);
      remove(getYear().grades, (grade) => grade === removedGrade);
    },
    addTest({ subject: subjectName, date, topic, isQuiz }) {
      const { tests, lessons } = getYear();
      const subject = ensureSubject(subjectName);
      const lesson = lessons.find((other) => other.date === date && other.subject === subject);
      tests.push({
        id: createId(),
        kind: isQuiz ? 'quiz' : 'test',
        subject,
        teacher: subject.teacher,
        date,
        slot: lesson?.slot ?? null,
        topic,
        addedDate: getToday(),
      });
    },
    addHomework({ subject, date, topic, fileNames }) {
      getYear().homework.push({
        id: createId(),
        subject: ensureSubject(subject),
        date,
        addedDate: getToday(),
        topic,
        text: '',
        files: createFiles(fileNames),
      });
    },
    addNote({ text, isPositive }) {
      getYear().notes.push({
        id: createId(),
        date: getToday(),
        teacher: getYear().tutor,
        text,
        category: isPositive ? 'Pochwała' : 'Zachowanie na lekcji',
        kind: isPositive ? 'positive' : 'negative',
      });
    },
    addMessage({ senderName, subject, html, fileNames }) {
      getYear().messages.unshift({
        id: createId(),
        folder: 'inbox',
        correspondents: [senderName ? ensureTeacher(senderName) : getYear().tutor],
        subject,
        html,
        sentAt: getDateTime(),
        isRead: false,
        canReply: true,
        files: createFiles(fileNames),
      });
    },
    cancelLesson(position) {
      getLesson(position).change = { kind: 'cancelled' };
    },
    substituteLesson(position, change) {
      const lesson = getLesson(position);
      const teacher = change.teacher ? ensureTeacher(change.teacher) : lesson.subject.teacher;
      const room = change.room ?? lesson.subject.room;
      const { rooms } = getYear();
      if (!rooms.includes(room)) rooms.push(room);
      lesson.change = { kind: 'substituted', teacher, room };
    },
    moveLesson(position, { date, slot }) {
      getLesson(position).change = { kind: 'moved', destination: { ...getBell(slot), date } };
    },
    setAttendance(position, type) {
      const year = getYear();
      const entry = year.attendance.find(isAtPosition(position));
      if (entry) {
        entry.type = type;
        return;
      }
      const { date, slot, subject } = getLesson(position);
      year.attendance.push({
        id: createId(),
        date,
        slot,
        subject,
        type,
        term: getTerm(year, date),
      });
    },
    addFreeDays(freeDays) {
      getYear().freeDays.push({ ...freeDays, id: createId() });
    },
    setLuckyNumber(luckyNumber) {
      getYear().luckyNumber = luckyNumber;
    },
  };
}
