import type { DemoTest } from '../../demo/demoSchool';
import {
  createRef,
  createUserRef,
  formatAddDate,
  getCourseId,
  type ResourceTable,
} from './wireFormat';

const CATEGORIES = {
  test: { Id: 61, Name: 'Sprawdzian' },
  quiz: { Id: 62, Name: 'kartkówka' },
  other: { Id: 63, Name: 'Inne' },
};

const CONFERENCE_TIME = '17:30:00';
const isConference = ({ kind, topic }: DemoTest) => kind === 'other' && topic.includes('Zebranie');

export const AGENDA_RESOURCES: ResourceTable = {
  // Despite its name, this resource holds tests and other events.
  HomeWorks: ({ year }) => ({
    HomeWorks: year.tests.map((test) => ({
      Id: test.id,
      Content: test.topic,
      Date: test.date,
      AddDate: formatAddDate(test.addedDate),
      LessonNo: test.slot === null ? null : String(test.slot),
      TimeFrom: isConference(test) ? CONFERENCE_TIME : null,
      TimeTo: null,
      Category: createRef('HomeWorks/Categories', CATEGORIES[test.kind].Id),
      CreatedBy: createUserRef(test.teacher),
      Subject: test.subject ? createRef('Subjects', test.subject.id) : undefined,
      Class: createRef('Classes', year.classId),
    })),
  }),
  'HomeWorks/Categories': () => ({
    Categories: Object.values(CATEGORIES).map((category) => ({
      ...category,
      Color: createRef('Colors', 1),
    })),
  }),
  // The same meetings are in `HomeWorks` too.
  ParentTeacherConferences: ({ year }) => ({
    ParentTeacherConferences: year.tests.filter(isConference).map((meeting) => ({
      Id: meeting.id + 1,
      Date: meeting.date,
      Time: CONFERENCE_TIME,
      Name: 'Zebranie z rodzicami',
      Topic: 'Postępy w nauce i sprawy bieżące',
      Room: null,
      Teacher: createUserRef(meeting.teacher),
      Class: createRef('Classes', year.classId),
    })),
  }),
  SchoolTrips: () => ({ Data: [] }),
  HomeWorkAssignments: ({ year, student }) => ({
    HomeWorkAssignments: year.homework.map((homework) => ({
      Id: homework.id,
      Topic: homework.topic,
      Text: homework.text,
      Date: homework.addedDate,
      DueDate: homework.date,
      Teacher: createUserRef(homework.subject.teacher),
      Lesson: createRef('Lessons', getCourseId(homework.subject)),
      Student: [createUserRef(student)],
      MustSendAttachFile: false,
      SendFilePossible: false,
      AddedFiles: homework.files.length > 0,
      HomeworkAssigmentFiles: homework.files.map(({ id, name }) => ({
        ...createRef('HomeWorkAssignments/Attachment', id),
        Name: name,
      })),
      StudentsWhoRead: [],
      StudentsWhoMarkedAsDone: [],
    })),
  }),
  'HomeWorkAssignments/Categories': () => ({ Categories: [] }),
};
