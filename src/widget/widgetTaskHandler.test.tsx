import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { installSchoolDayClock, setClock } from '../../test/support/clock';
import { changeSettings, createSyncedPhone } from '../../test/support/syncedPhone';
import { createTestPhone } from '../../test/support/testPhone';
import { COLORS } from '../theme/colors';
import { createWidgetTaskHandler } from './widgetTaskHandler';

const LARGE_SIZE = { width: 320, height: 400 };

async function runTask(device, widgetAction, size = LARGE_SIZE) {
  const renderWidget = jest.fn();
  const widgetInfo = { widgetName: 'Timetable', widgetId: 1, ...size };
  await createWidgetTaskHandler(device)({ widgetAction, widgetInfo, renderWidget });
  return renderWidget.mock.calls[0]?.[0];
}

/** Returns the light tree, as the library passes it to Android. */
async function drawWidget(device, size?) {
  return buildWidgetTree((await runTask(device, 'WIDGET_UPDATE', size)).light);
}

const getTexts = (tree) => [tree.props.text ?? [], ...tree.children.map(getTexts)].flat();
const getRows = (tree) => tree.children.find(({ type }) => type === 'ListWidget').children;
const getRowLabels = (tree) => getRows(tree).map(({ props }) => props.accessibilityLabel);

function getSubjects(phone, profileId, date) {
  return phone
    .getRecords(profileId, 'lessons')
    .filter((lesson) => lesson.date === date)
    .map(({ subject }) => expect.stringContaining(subject));
}

installSchoolDayClock();

it('shows today’s lessons, each opening the profile’s timetable', async () => {
  const { phone, profileIds } = await createSyncedPhone();
  const tree = await drawWidget(phone.device);

  expect(getTexts(tree).slice(0, 2)).toEqual(['Today', '13 Jan · Zofia']);
  expect(getRowLabels(tree)).toEqual(getSubjects(phone, profileIds[0], '2027-01-13'));
  for (const { props } of [tree, ...getRows(tree)]) {
    expect(props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `kajet://timetable?profileId=${profileIds[0]}&date=2027-01-13` },
    });
  }
});

it('shows tomorrow once the lessons are over', async () => {
  const { phone } = await createSyncedPhone();
  setClock('2027-01-13 18:00');
  expect(getTexts(await drawWidget(phone.device)).slice(0, 2)).toEqual([
    'Tomorrow',
    '14 Jan · Zofia',
  ]);
});

it('shows the new day when it redraws offline at 06:30', async () => {
  setClock('2027-01-13 23:00');
  const { phone, profileIds } = await createSyncedPhone();
  phone.device.connectivity.setIsOnline(false);
  setClock('2027-01-14 06:30');
  const tree = await drawWidget((await phone.restart()).device);

  expect(getTexts(tree).slice(0, 2)).toEqual(['Today', '14 Jan · Zofia']);
  expect(getRowLabels(tree)).toEqual(getSubjects(phone, profileIds[0], '2027-01-14'));
});

it('shows the next school day, with its date, in a two-week break', async () => {
  const phone = await createTestPhone();
  const winterBreak = { name: 'Ferie zimowe', startDate: '2027-01-11', endDate: '2027-01-24' };
  phone.journals.librus.getStudent('zofia').addFreeDays(winterBreak);
  await phone.signIn(LIBRUS_LOGINS.parent);
  expect(getTexts(await drawWidget(phone.device)).slice(0, 2)).toEqual([
    'Monday',
    '25 Jan · Zofia',
  ]);
});

it('loads the chosen profile when it is not the active one', async () => {
  const { phone, profileIds } = await createSyncedPhone({ login: LIBRUS_LOGINS.konto });
  changeSettings(phone, { widgetProfileId: profileIds[1], language: 'pl' });
  await phone.services.persistence.saveUserData();
  const tree = await drawWidget((await phone.restart()).device);

  expect(getTexts(tree).slice(0, 2)).toEqual(['Dzisiaj', '13 sty · Jan']);
  expect(getRowLabels(tree)).toEqual(getSubjects(phone, profileIds[1], '2027-01-13'));
});

it('marks changed lessons in words', async () => {
  const { phone, zofia } = await createSyncedPhone();
  zofia.cancelLesson({ date: '2027-01-13', slot: 1 });
  zofia.substituteLesson({ date: '2027-01-13', slot: 2 }, { room: '99' });
  await phone.syncProfiles();
  const [firstRow, secondRow] = getRows(await drawWidget(phone.device)).map(getTexts);

  expect(firstRow).toContain('Cancelled');
  expect(secondRow).toEqual(expect.arrayContaining(['Substitute', '99']));
});

it('starts at the current lesson, with short names, at the smallest size', async () => {
  const { phone } = await createSyncedPhone();
  const tree = await drawWidget(phone.device, { width: 180, height: 110 });
  const subjectNames = getRows(tree).map((row) => getTexts(row)[1]);

  expect(getRowLabels(tree)[0]).toMatch(/^10:00, /);
  expect(subjectNames.filter((name) => name.length > 9)).toEqual([]);
});

it('gives Android a light and a dark version under the system theme', async () => {
  const { light, dark } = await runTask((await createSyncedPhone()).phone.device, 'WIDGET_ADDED');
  expect(buildWidgetTree(light).props.backgroundColor).toBe(COLORS.light.surface);
  expect(buildWidgetTree(dark).props.backgroundColor).toBe(COLORS.dark.surface);
});

it('is dark only when the app’s theme is dark', async () => {
  const { phone } = await createSyncedPhone();
  changeSettings(phone, { theme: 'dark' });
  const tree = buildWidgetTree(await runTask(phone.device, 'WIDGET_RESIZED'));
  expect(tree.props.backgroundColor).toBe(COLORS.dark.surface);
});

it('asks for an account when there is no profile', async () => {
  const { device } = await createTestPhone();
  expect(getTexts(await drawWidget(device))).toContain('No profile yet');
});

it('asks for a sync when the profile has no data', async () => {
  const phone = await createTestPhone();
  await phone.addAccount(LIBRUS_LOGINS.parent);
  expect(getTexts(await drawWidget(phone.device))).toContain('No timetable yet');
});

it('says so when no later lesson is stored', async () => {
  const { phone } = await createSyncedPhone();
  setClock('2027-03-01 10:00');
  expect(getTexts(await drawWidget(phone.device))).toContain('No upcoming lessons');
});

it('says so when the journal has no timetable', async () => {
  const { phone } = await createSyncedPhone({ login: LIBRUS_LOGINS.preschool });
  expect(getTexts(await drawWidget(phone.device))).toContain('Timetable not available');
});

it('reports unreadable storage', async () => {
  const { device } = await createTestPhone();
  device.keyValueStorage.shouldFailReads = true;
  expect(getTexts(await drawWidget({ ...device }))).toContain('Couldn’t read the timetable');
});

it('draws nothing for a deleted widget', async () => {
  const { device } = await createTestPhone();
  expect(await runTask(device, 'WIDGET_DELETED')).toBeUndefined();
});
