import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { LIBRUS_LOGINS } from '../../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../../dev/journals/vulcan/testLogins';
import { advanceClock, installSchoolDayClock } from '../../../test/support/clock';
import { createTestPhone } from '../../../test/support/testPhone';
import { maskFieldPath, selectReportEntries } from './connectionReport';

installSchoolDayClock();

const SERVER_ERROR = { kind: 'status', status: 500 };

function getEntry(phone, profileId, resource) {
  return selectReportEntries(phone.store.getState(), profileId).find(
    (entry) => entry.resource === resource,
  );
}

it('reports the status code of a failed resource, and the others as loaded', async () => {
  const phone = await createTestPhone();
  phone.journals.network.faultRules.push({ urlPattern: /\/Notes$/, fault: SERVER_ERROR });

  const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);

  expect(getEntry(phone, profileId, 'notes')).toMatchObject({
    outcome: 'failed',
    attemptedAt: Date.now(),
    failures: [{ kind: 'serverError', statusCode: 500 }],
  });
  expect(getEntry(phone, profileId, 'grades')).toMatchObject({ outcome: 'loaded', failures: [] });
});

it('reports the field path of an unreadable record', async () => {
  const phone = await createTestPhone();
  const rewriteBody = (body) => body.replace(/"Date":"[^"]+"/, '"Date":7');
  phone.journals.network.faultRules.push({
    urlPattern: /\/Grades$/,
    fault: { kind: 'rewrittenBody', rewriteBody },
  });

  const [profileId] = await phone.signIn(LIBRUS_LOGINS.parent);

  expect(getEntry(phone, profileId, 'grades')).toMatchObject({
    outcome: 'partial',
    fieldPaths: ['Grades[].Date'],
  });
});

it('reports a paid resource as unavailable', async () => {
  const phone = await createTestPhone();

  const [profileId] = await phone.signIn(VULCAN_LOGINS.freeParent);

  expect(getEntry(phone, profileId, 'inbox')).toMatchObject({
    outcome: 'unavailable',
    failures: [{ kind: 'paidTier', statusCode: 111 }],
  });
});

it('leaves out a week that failed before the last sync', async () => {
  const phone = await createTestPhone();
  const [profileId] = await phone.addAccount(LIBRUS_LOGINS.parent);
  phone.journals.network.faultRules.push({ urlPattern: /2026-10-05/, fault: SERVER_ERROR });
  await phone.services.journalSync.loadWeek(profileId, '2026-10-05');
  expect(getEntry(phone, profileId, 'lessons').outcome).toBe('failed');

  advanceClock(millisecondsInHour);
  await phone.syncProfiles();

  expect(getEntry(phone, profileId, 'lessons').outcome).toBe('loaded');
});

it('masks the dates and ids of a field path', () => {
  expect(maskFieldPath('Timetable.2027-01-11.3.Subject')).toBe('Timetable.*.*.Subject');
});

it('leaves no digit in any field path', () => {
  fc.assert(fc.property(fc.string(), (fieldPath) => !/\d/.test(maskFieldPath(fieldPath))));
});
