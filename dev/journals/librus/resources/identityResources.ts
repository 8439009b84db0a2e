import type { DemoBell, DemoTeacher, PersonName } from '../../demo/demoSchool';
import { STAFF } from '../../demo/staff';
import { GROUP_IDS, type Account } from '../accounts';
import {
  createRef,
  createUserRef,
  getClassroomId,
  getCourseId,
  getUnitId,
  getUserLid,
  type ResourceContext,
  type ResourceTable,
} from './wireFormat';

const STAFF_USER = STAFF.nowak;
const ADMINISTRATOR = { Id: 1, FirstName: null, IsEmployee: true, IsSchoolAdministrator: true };

function toAccountFields(account: Account, userId: number, owner: PersonName, isPremium: boolean) {
  return {
    Id: account.id,
    UserId: userId,
    FirstName: owner.firstName,
    LastName: owner.lastName,
    Login: account.login,
    Email: '',
    GroupId: GROUP_IDS[account.role],
    IsActive: true,
    IsPremium: isPremium,
    IsPremiumDemo: false,
    ExpiredPremiumDate: null,
    PremiumAddons: [],
  };
}

function toEmployee(teacher: DemoTeacher) {
  return {
    Id: teacher.id,
    AccountId: getUserLid(teacher),
    FirstName: teacher.firstName || null,
    LastName: teacher.lastName,
    IsEmployee: true,
    GroupId: GROUP_IDS.staff,
  };
}

function toStudentUser({ student, year }: ResourceContext) {
  return {
    Id: student.id,
    AccountId: getUserLid(student),
    FirstName: student.firstName,
    LastName: student.lastName,
    ClassRegisterNumber: student.content === 'messagesOnly' ? undefined : student.registerNumber,
    Class: { ...createRef('Classes', year.classId), UUID: `LID-CLASS-${year.classId}` },
    Unit: createRef('Units', getUnitId(student)),
    IsEmployee: false,
    GroupId: GROUP_IDS.student,
  };
}

function toLessonsRange(bells: DemoBell[]) {
  const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const ranges = bells.map(({ startTime, endTime }) => ({
    From: startTime,
    To: endTime,
    RawFrom: toMinutes(startTime),
    RawTo: toMinutes(endTime),
  }));
  return [...ranges, { From: null, To: null, RawFrom: null, RawTo: null }];
}

function toUnit({ student, year }: ResourceContext) {
  return {
    Id: getUnitId(student),
    Name: student.school.name,
    ShortName: 'SP',
    BehaviourType: '1',
    GradesSettings: {
      StandardGradesEnabled: student.content !== 'messagesOnly',
      PointGradesEnabled: student.content === 'points',
      DescriptiveGradesEnabled: student.content === 'descriptive',
      Grade0Map: '0',
    },
    LessonSettings: { AllowZeroLessonNumber: true, MaxLessonNumber: year.bells.length - 1 },
    BehaviourGradesSettings: { StartPoints: { Semester1: 0, Semester2: 0 } },
    LessonsRange: toLessonsRange(year.bells),
  };
}

export function getLoginLid({ account, student }: ResourceContext): string {
  return getUserLid(account.role === 'parent' ? account : student);
}

export function getUserInfo({ account, student, year }: ResourceContext) {
  return {
    IdentifierOfStudentAssignedWithUser: account.role === 'parent' ? getUserLid(student) : null,
    IdentifierOfClassOfStudentAssignedWithUser: `LID-CLASS-${year.classId}`,
    UserSchoolClassId: year.classId,
    SchoolId: student.school.id,
    UserType: GROUP_IDS[account.role],
    Login: account.login,
  };
}

/** The only resources that a staff login can read here. */
export function findStaffResource(path: string, account: Account): object | undefined {
  if (path === `Users/${STAFF_USER.id}`) return { User: toEmployee(STAFF_USER) };
  if (path !== 'Me') return undefined;
  return {
    Me: {
      Account: toAccountFields(account, STAFF_USER.id, STAFF_USER, false),
      User: { FirstName: STAFF_USER.firstName, LastName: STAFF_USER.lastName },
      Class: null,
      Refresh: 900,
    },
  };
}

export const IDENTITY_RESOURCES: ResourceTable = {
  Me: ({ account, student, year, state }) => {
    const owner = account.role === 'parent' ? student.parent : student;
    return {
      Me: {
        Account: toAccountFields(account, student.id, owner, state.switches.isPremium),
        User: { FirstName: student.firstName, LastName: student.lastName },
        Class: createRef('Classes', year.classId),
        Refresh: 900,
      },
    };
  },
  Users: (context) => {
    const users = [ADMINISTRATOR, ...context.year.teachers.map(toEmployee), toStudentUser(context)];
    return { Users: users, pagination: { limit: 1000, page: 1, total: users.length } };
  },
  Schools: ({ student: { school }, year }) => ({
    School: {
      Id: school.id,
      Name: school.name,
      Town: school.town,
      Street: 'Szkolna',
      BuildingNumber: '4',
      PostCode: '00-000',
      Email: 'sekretariat@example.com',
      PhoneNumber: '',
      NameHeadTeacher: STAFF.headteacher.firstName,
      SurnameHeadTeacher: STAFF.headteacher.lastName,
      SchoolYear: year.startYear,
      LessonsRange: toLessonsRange(year.bells),
    },
  }),
  Classes: ({ student, year }) => ({
    Class: {
      Id: year.classId,
      Number: year.classLevel,
      Symbol: year.classSymbol,
      BeginSchoolYear: year.startDate,
      EndFirstSemester: year.firstTermEndDate,
      EndSchoolYear: year.endDate,
      Unit: createRef('Units', getUnitId(student)),
      ClassTutor: createUserRef(year.tutor),
      ClassTutors: [createUserRef(year.tutor)],
    },
  }),
  Units: (context) => {
    const unit = toUnit(context);
    const otherUnit = { ...unit, Id: unit.Id - 1, Name: 'Oddział przedszkolny', LessonsRange: [] };
    return { Units: [otherUnit, unit] };
  },
  'Auth/TokenInfo': (context) => ({
    UserIdentifier: getLoginLid(context),
    UserType: GROUP_IDS[context.account.role],
    SchoolId: context.student.school.id,
    SchoolNodeName: 'L05',
    Scopes: ['mydata', 'messages', 'justifications'],
  }),
  Subjects: ({ year }) => ({
    Subjects: year.subjects.map(({ id, name, shortName }, index) => ({
      Id: id,
      Name: name,
      Short: shortName,
      No: index + 1,
      IsExtracurricular: false,
      IsBlockLesson: false,
    })),
  }),
  Classrooms: ({ year }) => ({
    Classrooms: year.rooms.map((room) => ({
      Id: getClassroomId(year, room),
      Name: room,
      Symbol: room,
      Size: 30,
    })),
  }),
  Lessons: ({ year }) => ({
    Lessons: year.subjects.map((subject) => ({
      Id: getCourseId(subject),
      Subject: createRef('Subjects', subject.id),
      Teacher: createUserRef(subject.teacher),
      Class: createRef('Classes', year.classId),
    })),
  }),
  Colors: () => ({ Colors: [{ Id: 1, RGB: 'F0E68C', Name: 'khaki' }] }),
};
