import { openAccount } from './vulcanSetup';

const GRADES_URL = /grade\/byPupil/;

it.each([
  [{ code: -1, httpStatus: 500 }, 'serverError'],
  [{ code: 100 }, 'notOffered'],
  [{ code: 100, message: 'Brak uprawnień: bWlWTmt0aFR6VEhtbVhHMXF4dg==' }, 'serverError'],
  ...[101, 102, 103, 104, 105, 106, 200, 206, 214, 999].map((code) => [{ code }, 'serverError']),
  [{ code: 108 }, 'invalidLogin'],
  [{ code: 111 }, 'paidTier'],
  [{ code: 154 }, 'invalidLogin'],
])('reports the status %j as %s', async (status, kind) => {
  const { server, profile } = await openAccount();
  server.switches.statusOverrides['grade/byPupil'] = status;
  await expect(profile.getTask('grades').load()).rejects.toMatchObject({
    kind,
    details: { statusCode: status.code },
  });
});

it.each([
  [{ kind: 'droppedConnection' }, 'unreachable'],
  [{ kind: 'htmlPage' }, 'malformedResponse'],
  [{ kind: 'truncatedBody' }, 'malformedResponse'],
  [{ kind: 'oversizedBody' }, 'responseTooLarge'],
  [{ kind: 'status', status: 200, body: '{"Status":{"Code":0}}' }, 'malformedResponse'],
  [{ kind: 'status', status: 404, body: '{"Message":"No HTTP resource"}' }, 'notOffered'],
  [{ kind: 'status', status: 404, body: '<html></html>' }, 'serverError'],
  ...[401, 403, 429, 500].map((status) => [{ kind: 'status', status }, 'serverError']),
])('reports the fault %j as %s, without a retry', async (fault, kind) => {
  const { network, profile } = await openAccount();
  network.faultRules.push({ urlPattern: GRADES_URL, fault });
  await expect(profile.getTask('grades').load()).rejects.toMatchObject({ kind });
  expect(network.requests).toHaveLength(1);
});

it('recognises the maintenance page', async () => {
  const { server, session } = await openAccount();
  server.switches.isUnderMaintenance = true;
  await expect(session.fetchStudents()).rejects.toMatchObject({ kind: 'maintenance' });
});

it('reports a forbidden timetable as not published', async () => {
  const { network, profile } = await openAccount();
  network.faultRules.push({ urlPattern: /schedule/, fault: { kind: 'status', status: 403 } });
  await expect(profile.getTask('lessons').load()).rejects.toMatchObject({ kind: 'notPublished' });
});

it('takes code 200 as a day without a lucky number', async () => {
  const { server, profile } = await openAccount();
  server.switches.statusOverrides['school/lucky'] = { code: 200 };
  expect((await profile.getTask('luckyNumbers').load()).records).toEqual([]);
});

it('fails only the message tasks of a free account', async () => {
  const { profile } = await openAccount('freeParent');
  const failures = await Promise.all(
    profile.getTasks().map((task) =>
      task.load().then(
        () => [],
        ({ kind }) => `${task.resource} ${kind}`,
      ),
    ),
  );
  expect(new Set(failures.flat())).toEqual(new Set(['inbox paidTier', 'sent paidTier']));
});

it.each([108, 154])('sends no request after code %d', async (code) => {
  const { server, lena, session, network, profile, profiles } = await openAccount();
  server.switches.revocationCode = code;
  lena.revokeAccess();
  await expect(session.fetchStudent(profile.getContext())).rejects.toMatchObject({
    kind: 'invalidLogin',
  });

  const results = await Promise.allSettled([
    session.fetchStudents(),
    session.signOut(),
    ...profiles[1].getTasks().map((task) => task.load()),
  ]);
  expect(new Set(results.map(({ reason }) => reason?.kind))).toEqual(new Set(['invalidLogin']));
  expect(network.requests).toHaveLength(1);
});

describe('a malformed row', () => {
  function corruptFirstRow(network, urlPattern, fields) {
    const rewriteBody = (body) => {
      const response = JSON.parse(body);
      Object.assign(response.Envelope[0], fields);
      return JSON.stringify(response);
    };
    network.faultRules.push({ urlPattern, fault: { kind: 'rewrittenBody', rewriteBody } });
  }

  it('is reported with the id of its stored record', async () => {
    const { network, profile } = await openAccount();
    const [firstGrade, ...otherGrades] = (await profile.getTask('grades').load()).records;
    corruptFirstRow(network, GRADES_URL, { Column: null });
    expect(await profile.getTask('grades').load()).toMatchObject({
      records: otherGrades,
      unreadableRecords: [{ id: firstGrade.id, fieldPath: 'Grades[].Column' }],
    });
  });

  it('in the pupil list does not end the enrolment', async () => {
    const { network, session, profile } = await openAccount();
    corruptFirstRow(network, /register\/hebe/, { Pupil: null });
    await expect(session.fetchStudent(profile.getContext())).rejects.toMatchObject({
      kind: 'malformedResponse',
    });
  });

  it('with a foreign RestURL gets no signed request', async () => {
    const { network, session, profile } = await openAccount();
    const Unit = { Id: 6, Symbol: '004812', RestURL: 'https://pliki.szkola.example/api' };
    corruptFirstRow(network, /register\/hebe/, { Unit });
    profile.student = await session.fetchStudent(profile.getContext());
    await expect(profile.getTask('grades').load()).rejects.toMatchObject({
      kind: 'malformedResponse',
    });
    expect(network.requests).toHaveLength(1);
  });
});
