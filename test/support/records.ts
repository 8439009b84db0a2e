import { parseGradeValue } from '../../src/domain/gradeValue';
import type {
  AgendaEvent,
  Attendance,
  AttendanceType,
  FreeDay,
  Grade,
  JournalEvent,
  Lesson,
  Message,
  Profile,
} from '../../src/domain/model';
import { RESOURCES } from '../../src/domain/model/resource';

/** A Wednesday in term 1 of the school year 2026/27. */
const DEFAULT_DATE = '2027-01-13';

const BELL_SCHEDULE = [
  ['07:10', '07:55'],
  ['08:00', '08:45'],
  ['08:55', '09:40'],
  ['10:00', '10:45'],
  ['10:55', '11:40'],
  ['11:50', '12:35'],
  ['12:45', '13:30'],
  ['13:50', '14:35'],
  ['14:45', '15:30'],
] as const;

const PRESENCE_BY_TYPE: Record<AttendanceType, Attendance['countsAs']> = {
  present: 'present',
  late: 'present',
  absent: 'absent',
  excused: 'absent',
  other: null,
};

let recordCount = 0;

function createId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${String(recordCount).padStart(6, '0')}`;
}

/** `numeric` follows `value` and `scale` unless it is overridden. */
export function createGrade(overrides: Partial<Grade> = {}): Grade {
  const { value = '5', scale = 'mark' } = overrides;
  return {
    id: createId('grade'),
    subject: 'Matematyka',
    value,
    numeric: scale === 'mark' ? parseGradeValue(value) : null,
    weight: 1,
    kind: 'normal',
    scale,
    points: null,
    category: 'Sprawdzian',
    comment: null,
    date: DEFAULT_DATE,
    teacher: 'Anna Nowak',
    term: 1,
    schoolYear: 2026,
    retakeOfId: null,
    ...overrides,
  };
}

/** The times follow `slot` unless they are overridden. */
export function createLesson(overrides: Partial<Lesson> = {}): Lesson {
  const [startTime, endTime] = BELL_SCHEDULE[overrides.slot ?? 1] ?? BELL_SCHEDULE[1];
  return {
    id: createId('lesson'),
    date: DEFAULT_DATE,
    slot: 1,
    startTime,
    endTime,
    subject: 'Matematyka',
    teacher: 'Anna Nowak',
    room: '24',
    state: 'normal',
    groupName: null,
    original: null,
    movedFrom: null,
    movedTo: null,
    note: null,
    isExtraClass: false,
    ...overrides,
  };
}

export function createFreeDay(overrides: Partial<FreeDay> = {}): FreeDay {
  return {
    id: createId('free-day'),
    name: 'Dzień wolny',
    startDate: DEFAULT_DATE,
    endDate: overrides.startDate ?? DEFAULT_DATE,
    slotRange: null,
    ...overrides,
  };
}

/** `countsAs` follows `type` unless it is overridden. */
export function createAttendance(overrides: Partial<Attendance> = {}): Attendance {
  const { type = 'present' } = overrides;
  return {
    id: createId('attendance'),
    date: DEFAULT_DATE,
    slot: 1,
    subject: 'Matematyka',
    type,
    typeName: type,
    countsAs: PRESENCE_BY_TYPE[type],
    ...overrides,
  };
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  const { id = createId('message') } = overrides;
  return {
    id,
    folder: 'inbox',
    senderName: 'Anna Nowak',
    recipientNames: [],
    subject: 'Wycieczka do Wieliczki',
    preview: 'Dzień dobry, przesyłam zgodę na wyjazd.',
    sentAt: `${DEFAULT_DATE} 09:12:00`,
    isRead: true,
    hasAttachments: false,
    remoteRef: id,
    ...overrides,
  };
}

export function createJournalEvent(overrides: Partial<JournalEvent> = {}): JournalEvent {
  return {
    id: createId('event'),
    type: 'test',
    date: DEFAULT_DATE,
    slot: null,
    subject: 'Matematyka',
    topic: 'Równania',
    notes: null,
    startTime: null,
    teacher: 'Anna Nowak',
    assignedDate: null,
    attachments: [],
    ...overrides,
  };
}

export function createAgendaEvent(overrides: Partial<AgendaEvent> = {}): AgendaEvent {
  return {
    ...createJournalEvent(),
    source: 'journal',
    isDone: false,
    authorName: null,
    shareStatus: null,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  const { id = createId('profile') } = overrides;
  return {
    id,
    accountId: 'account-1',
    studentKey: `student-of-${id}`,
    studentName: 'Zofia Kowalska',
    accountHolderName: null,
    role: 'student',
    className: '7B',
    classLevel: 7,
    schoolName: 'SP nr 12 w Krakowie',
    classKey: 'a'.repeat(64),
    registerNumber: 17,
    formTutorName: 'Anna Nowak',
    schoolYear: {
      startYear: 2026,
      startDate: '2026-09-01',
      endDate: '2027-08-31',
      terms: [
        { number: 1, startDate: '2026-09-01', endDate: '2027-01-31' },
        { number: 2, startDate: '2027-02-01', endDate: '2027-08-31' },
      ],
    },
    isEnrolled: true,
    features: [...RESOURCES],
    schoolGradeModifiers: null,
    journalReference: null,
    manualRegisterNumber: null,
    createdAt: Date.UTC(2026, 8, 1),
    lastSyncAt: null,
    consecutiveFailureCount: 0,
    ...overrides,
  };
}
