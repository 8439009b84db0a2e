import { screen } from '@testing-library/react-native';

import { LIBRUS_LOGINS } from '../../dev/journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../dev/journals/vulcan/testLogins';
import { installSchoolDayClock } from '../support/clock';
import { pressControl, renderApp, waitUntilIdle } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

const TODAY = '2027-01-13';

/** Each `marker` occurs in no demo record. */
const ZOFIA = {
  name: 'Zofia',
  marker: 'Astro',
  getStudent: ({ librus }) => librus.getStudent('zofia'),
};
const JAN = { name: 'Jan', marker: 'Brydż', getStudent: ({ librus }) => librus.getStudent('jan') };
const LENA = {
  name: 'Lena',
  marker: 'Cyrk',
  getStudent: ({ vulcan }) => vulcan.getStudent('lena'),
};
const FILIP = {
  name: 'Filip',
  marker: 'Dżudo',
  getStudent: ({ vulcan }) => vulcan.getStudent('filip'),
};

/** The text that each tab displays of the records of `addMarkedRecords`. */
const getExpectedTexts = (marker) => ({
  Home: [`${marker} subject`, `${marker} test`],
  Timetable: [`${marker}1`],
  Grades: [`${marker} subject`],
  Agenda: [`${marker} test`],
  Messages: [`${marker} message`],
});

const findProfileId = (phone, { name }) =>
  phone.store.getState().accounts.profiles.find(({ studentName }) => studentName.startsWith(name))
    .id;

function addMarkedRecords(phone, child) {
  const { marker } = child;
  const student = child.getStudent(phone.journals);
  const lesson = phone
    .getRecords(findProfileId(phone, child), 'lessons')
    .findLast(({ date, state, slot }) => date === TODAY && state === 'normal' && slot !== null);
  student.substituteLesson(lesson, { room: `${marker}1` });
  student.addGrade({ subject: `${marker} subject`, value: '5' });
  student.addTest({ subject: lesson.subject, date: TODAY, topic: `${marker} test` });
  student.addMessage({ subject: `${marker} message`, html: 'Dzień dobry' });
}

async function expectOnlyRecordsOf(phone, child, otherChild) {
  const otherPattern = new RegExp(otherChild.marker);
  for (const [tabName, texts] of Object.entries(getExpectedTexts(child.marker))) {
    await pressControl(new RegExp(`^${tabName}`), 'tab');
    await waitUntilIdle(phone);
    for (const text of texts) expect(await screen.findAllByText(new RegExp(text))).not.toEqual([]);
    expect(screen.queryAllByText(otherPattern, { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByLabelText(otherPattern, { includeHiddenElements: true })).toEqual([]);
  }
}

installSchoolDayClock();

it.each([
  { title: 'LIBRUS siblings', logins: [LIBRUS_LOGINS.konto], children: [ZOFIA, JAN] },
  { title: 'VULCAN siblings', logins: [VULCAN_LOGINS.paidParent], children: [LENA, FILIP] },
  {
    title: 'two journals',
    logins: [LIBRUS_LOGINS.parent, VULCAN_LOGINS.student],
    children: [ZOFIA, LENA],
  },
])(
  'Acceptance 11: after a switch between $title, every tab shows only the new profile',
  async ({ logins, children }) => {
    const [firstChild, secondChild] = children;
    const phone = await createTestPhone();
    for (const login of logins) await phone.signIn(login);
    children.forEach((child) => addMarkedRecords(phone, child));
    await phone.services.accounts.activateProfile(findProfileId(phone, firstChild));
    await renderApp(phone);
    await expectOnlyRecordsOf(phone, firstChild, secondChild);

    await pressControl(/^Switch profile/);
    await pressControl(new RegExp(secondChild.name), 'radio');
    await waitUntilIdle(phone);
    await expectOnlyRecordsOf(phone, secondChild, firstChild);
  },
);
