import { createTestClient } from '../testClient';
import { VULCAN_LOGINS } from '../testLogins';

const TIMETABLE = 'schedule/withchanges/byPupil';
const YEAR_RANGE = { dateFrom: '2026-09-01', dateTo: '2027-08-31' };

function createPupilClient(login = VULCAN_LOGINS.paidParent, options = {}) {
  const client = createTestClient(options);
  const [record] = client.signIn(login);
  const unitPath = `warszawa/${record.Unit.Symbol}/api/mobile`;
  const baseQuery = {
    pupilId: record.Pupil.Id,
    unitId: record.Unit.Id,
    constituentId: record.ConstituentUnit.Id,
    periodId: record.Periods.find((period) => period.Current).Id,
    box: record.MessageBox.GlobalKey,
    ...YEAR_RANGE,
  };
  const getResource = (path, query = {}) =>
    client.callApi(`${unitPath}/${path}?${new URLSearchParams({ ...baseQuery, ...query })}`);
  return {
    ...client,
    box: record.MessageBox,
    lena: client.server.getStudent('lena'),
    getResource,
    getRows: (path, query) => getResource(path, query).Envelope,
    postEnvelope: (path, envelope) => client.callApi(`${unitPath}/${path}`, envelope),
  };
}

function listAllLessons(client, pageSize) {
  const rows = [];
  let page;
  do {
    page = client.getRows(TIMETABLE, { pageSize, lastId: rows.at(-1)?.Id ?? -2147483648 });
    rows.push(...page);
  } while (page.length >= pageSize);
  return rows;
}

it.each([
  TIMETABLE,
  'schedule/changes/byPupil',
  'schedule/extra/withchanges/byPupil',
  'school/vacation',
  'teacher/byPeriod',
  'grade/byPupil',
  'grade/summary/byPupil',
  'grade/average/byPupil',
  'exam/byPupil',
  'homework/byPupil',
  'meetings/byPupil',
  'lesson/byPupil',
  'note/byPupil',
  'announcement/byPupil',
  'messages/received/byBox',
  'messages/sent/byBox',
  'addressbook',
])('serves demo rows from %s', (path) => {
  expect(createPupilClient().getRows(path, { view: 6, from: '2026-09-01' })).not.toHaveLength(0);
});

it.each(['2026-09-01T04:00Z', '2027-01-10T15:00Z', '2027-07-20T10:00Z'])(
  'serves a tenfold school year on %s',
  (dateTime) => {
    const options = { getNow: () => Date.parse(dateTime), seed: 7, scale: 10 };
    const client = createPupilClient(VULCAN_LOGINS.twins, options);
    const paths = [TIMETABLE, 'grade/byPupil', 'lesson/byPupil', 'messages/received/byBox'];
    expect(paths.map((path) => client.getResource(path).Status.Code)).toEqual([0, 0, 0, 0]);
  },
);

it.each([false, true])('pages the whole timetable with hasWeeklyTimetableIds %s', (isWeekly) => {
  const client = createPupilClient();
  client.server.switches.hasWeeklyTimetableIds = isWeekly;
  expect(listAllLessons(client, 500)).toEqual(client.getRows(TIMETABLE, { pageSize: 5000 }));
});

it('lists a moved lesson only under its original date', () => {
  const client = createPupilClient();
  client.lena.moveLesson({ date: '2026-12-10', slot: 2 }, { date: '2026-12-15', slot: 8 });
  const listMovedRows = (date) =>
    client.getRows(TIMETABLE, { dateFrom: date, dateTo: date }).filter((row) => row.Change);
  expect(listMovedRows('2026-12-10')).toMatchObject([
    { Change: { Type: 3 }, Substitution: { ChangeDateAt: '2026-12-15' } },
  ]);
  expect(listMovedRows('2026-12-15')).toEqual([]);
});

it('sends date objects in place of flat dates on request', () => {
  const client = createPupilClient();
  client.server.switches.dateShape = 'object';
  const [row] = client.getRows(TIMETABLE, { dateFrom: '2026-11-17', dateTo: '2026-11-17' });
  expect(row.Date).toMatchObject({ Date: '2026-11-17', Timestamp: Date.UTC(2026, 10, 16, 23) });
  expect(row).not.toHaveProperty('DateAt');
});

it("refuses last year's period after the school year changes", () => {
  const client = createPupilClient();
  client.clock.now = Date.parse('2027-09-02T08:00Z');
  client.lena.startNextSchoolYear();
  expect(client.getResource('grade/byPupil').Status.Message).toMatch(/not in current school year/);
});

describe('messages', () => {
  it('answers 111 on the free tier', () => {
    const client = createPupilClient(VULCAN_LOGINS.freeParent);
    expect(client.getResource('messages/received/byBox').Status.Code).toBe(111);
  });

  it('lists a message that was marked as read since lastSyncDate', () => {
    const client = createPupilClient();
    const { Id } = client.getRows('messages/received/byBox').find((row) => !row.ReadAt);
    const status = { BoxKey: client.box.GlobalKey, MessageKey: Id, Status: 1 };
    client.postEnvelope('messages/status', status);
    const rows = client.getRows('messages/received/byBox', { lastSyncDate: '2026-11-17 09:59:00' });
    expect(rows).toMatchObject([{ Id, ReadAt: '2026-11-17 10:00:00' }]);
  });

  it('delivers a sent message', () => {
    const client = createPupilClient();
    client.postEnvelope('messages', {
      BoxKey: client.box.GlobalKey,
      Sender: client.box,
      Receiver: client.getRows('addressbook').slice(0, 1),
      Subject: 'Składka',
      Content: 'a &lt; b',
    });
    expect(client.lena.getSentMessages()).toMatchObject([{ subject: 'Składka', text: 'a < b' }]);
    expect(client.getRows('messages/sent/byBox')[0].Subject).toBe('Składka');
  });

  it('links a file to its bytes and a directory to a web page', () => {
    const { server, lena, getRows } = createPupilClient();
    server.switches.hasStorageRedirect = false;
    lena.addMessage({ subject: 'Pliki', html: '', fileNames: ['Plan 1/2.pdf', 'Album'] });
    const contentTypes = getRows('messages/received/byBox')[0].Attachments.map(
      ({ Link }) =>
        server.handleRequest({ url: Link, method: 'GET', headers: {} }).headers['content-type'],
    );
    expect(contentTypes).toEqual(['application/pdf', 'text/html; charset=utf-8']);
    expect(server.counters.downloadCount).toBe(1);
  });
});
