import { createDataApi } from '../../src/journals/librus/api/dataApi';
import { createTaskContext } from '../../src/journals/librus/taskContext';

const DEFAULT_RESPONSES = {
  Subjects: {
    Subjects: [
      { Id: 101, Name: 'Matematyka' },
      { Id: 102, Name: 'Chemia' },
    ],
  },
  Users: {
    Users: [
      { Id: 201, AccountId: 'LID-USER-201', FirstName: 'Anna', LastName: 'Nowak' },
      { Id: 202, FirstName: null, LastName: 'Sekretariat' },
    ],
  },
  Classrooms: { Classrooms: [{ Id: 301, Symbol: '12', Name: 'Pracownia' }] },
  Lessons: { Lessons: [{ Id: 501, Subject: { Id: 101 }, Teacher: { Id: 201 } }] },
};

const STUDENT = {
  accountHolderName: 'Marta Kowalska',
  schoolYear: { startYear: 2026, startDate: '2026-09-01', endDate: '2027-06-25' },
  journalReference: {
    linkedAccountId: null,
    classId: '401',
    unitId: '83',
    hasPointGrades: true,
    hasDescriptiveGrades: true,
    lessonStartTimes: [null, '08:00', '08:55'],
  },
};

/** Creates the context of one sync, whose API answers from `responses` by path, or with 404. */
export function createStubContext(
  responses = {},
  { today = '2026-11-17', cache = new Map() } = {},
) {
  const requestedPaths = [];
  const dataApi = createDataApi(async (path) => {
    requestedPaths.push(path);
    const json = { ...DEFAULT_RESPONSES, ...responses }[path.split('?')[0]];
    const status = json === undefined ? 404 : 200;
    return { status, body: JSON.stringify(json) ?? '', url: path, redirectUrl: null };
  });
  const studentContext = {
    student: STUDENT,
    today,
    lookupCache: cache,
    isMessageStored: () => false,
  };
  return { ...createTaskContext(studentContext, dataApi), requestedPaths };
}
