import { createTestClient, createTestServer } from '../testClient';
import { LIBRUS_LOGINS } from '../testLogins';

let librus, client;
beforeEach(() => {
  ({ librus, client } = createTestServer());
  client.logIn(LIBRUS_LOGINS.parent);
});

function logInAs(key) {
  const otherClient = createTestClient(librus);
  otherClient.logIn(LIBRUS_LOGINS[key]);
  return otherClient;
}

const getDaySlots = (date) => client.getResource(`Timetables?day=${date}`).json.Timetable[date];

it('gives two students different grades with id 1', () => {
  const grades = [client, logInAs('classmate')].map(
    (owner) => owner.getResource('Grades/1').json.Grade,
  );
  expect(grades.map(({ Id }) => Id)).toEqual([1, 1]);
  expect(grades[0].Student).not.toEqual(grades[1].Student);
});

it('serves a list of ids with a leading 0', () => {
  const { Users } = client.getResource('Users/0,201,3001').json;
  expect(Users.map(({ LastName }) => LastName)).toEqual(['Nowak', 'Kowalska']);
});

it('lists a moved lesson at both positions', () => {
  const [source, destination] = [
    { date: '2027-01-28', slot: 3 },
    { date: '2027-01-27', slot: 8 },
  ];
  librus.getStudent('zofia').moveLesson(source, destination);
  expect(getDaySlots(source.date)[3]).toMatchObject([
    { IsCanceled: true, IsSubstitutionClass: true, NewDate: destination.date, NewLessonNo: '8' },
  ]);
  expect(getDaySlots(destination.date)[8]).toMatchObject([
    { IsCanceled: false, IsSubstitutionClass: true, OrgDate: source.date, OrgLessonNo: '3' },
  ]);
});

it('keeps the lessons of a free day', () => {
  expect(getDaySlots('2027-01-06')[3]).toMatchObject([{ IsCanceled: false }]);
});

it.each([
  ['insufficientScopes', 401, 'Insufficient scopes'],
  ['forbidden', 403, 'Account not have access'],
  ['disabled', 200, '"Status":"Disabled"'],
  ['htmlError', 500, '<html'],
])('applies the fault %s to one resource', (fault, status, text) => {
  librus.switches.resourceFaults.Grades = fault;
  expect(client.getResource('Grades')).toMatchObject({
    status,
    text: expect.stringContaining(text),
  });
  expect(client.getResource('Notes').status).toBe(200);
});

it('returns 503 during maintenance', () => {
  librus.switches.isUnderMaintenance = true;
  expect(client.getResource('Me')).toMatchObject({ status: 503, json: { Status: 'Maintenance' } });
});

it('refuses lucky numbers at a school without them', () => {
  const response = logInAs('noLuckyNumbers').getResource('LuckyNumbers');
  expect(response.json.Code).toBe('LuckyNumberIsNotActive');
});

it('gives a preschool login its identity and no grades', () => {
  const preschool = logInAs('preschool');
  expect(preschool.getResource('Classes').status).toBe(200);
  expect(preschool.getResource('Grades').status).toBe(403);
});

it('marks the user of a staff login as an employee', () => {
  const staff = logInAs('staff');
  const { UserId } = staff.getResource('Me').json.Me.Account;
  expect(staff.getResource(`Users/${UserId}`).json.User.IsEmployee).toBe(true);
});

it('serves descriptive grades by a POST with the LID of the child', () => {
  const yearOne = logInAs('yearOne');
  const { UserIdentifier } = yearOne.getResource('Auth/TokenInfo').json;
  const userInfo = yearOne.getResource(`Auth/UserInfo/${UserIdentifier}`).json;
  const { json } = yearOne.sendRequest(
    `https://synergia.librus.pl/gateway/api/2.0/Auth/DescriptiveGradingSystem/PartialGrades/Student/${userInfo.IdentifierOfStudentAssignedWithUser}`,
    { method: 'POST', body: '{}' },
  );
  expect(json.data.length).toBeGreaterThan(0);
  expect(yearOne.getResource('Grades').json.Grades).toEqual([]);
});
