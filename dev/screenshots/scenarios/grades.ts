import { formatDeepLink } from '../../../src/domain/deepLink';
import type { Grade } from '../../../src/domain/model';
import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { createFirstSyncScenarios, disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const GRADES_TAB = { screen: 'grades', logins: [LIBRUS_LOGINS.parent], link: 'kajet://grades' };

function pressButton({ page }: StepContext, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

function openSubject(subject: string) {
  return (context: StepContext) => pressButton(context, new RegExp(`^${subject},`));
}

async function openSimulator(context: StepContext, subject: string) {
  await openSubject(subject)(context);
  await pressButton(context, context.t('grades.subject.simulate'));
}

async function fillTextbox({ page }: StepContext, index: number, text: string) {
  const textbox = page.getByRole('textbox').nth(index);
  await textbox.fill(text);
  await textbox.blur();
}

function openReportCard(context: StepContext) {
  return pressButton(context, context.t('grades.reportCard.title'));
}

function createGradeLink(isMatch: (grade: Grade) => boolean) {
  return ({ phone, profileIds: [profileId = ''] }: PreparationContext) =>
    formatDeepLink({
      target: 'grade',
      recordId: phone.getRecords(profileId, 'grades').find(isMatch)?.id,
    });
}

async function addNewGrade({ phone, journals }: PreparationContext) {
  journals.librus.getStudent('zofia').addGrade({ subject: 'Biologia', value: '5+', weight: 2 });
  await phone.syncProfiles();
}

async function startNextSchoolYear({ phone, journals, setClock }: PreparationContext) {
  setClock('2027-09-02 10:22');
  journals.librus.getStudent('zofia').startNextSchoolYear();
  await phone.syncProfiles();
}

const gradesScenarios: Scenario[] = [
  { ...GRADES_TAB, state: 'content', isMain: true, prepare: addNewGrade },
  { ...GRADES_TAB, state: 'yearEnd', logins: [VULCAN_LOGINS.student], clock: '2027-06-23 10:22' },
  { ...GRADES_TAB, state: 'modifiersOffer', logins: [LIBRUS_LOGINS.noLuckyNumbers] },
  {
    ...GRADES_TAB,
    state: 'schoolModifiers',
    logins: [LIBRUS_LOGINS.noLuckyNumbers],
    height: 2500,
    steps: (context) => pressButton(context, context.t('grades.options.modifiersAccept')),
  },
  {
    ...GRADES_TAB,
    state: 'unweightedOffer',
    async prepare(context) {
      await startNextSchoolYear(context);
      const student = context.journals.librus.getStudent('zofia');
      student.addGrade({ subject: 'Biologia', value: '5', weight: 0 });
    },
  },
  { ...GRADES_TAB, state: 'descriptive', logins: [LIBRUS_LOGINS.yearOne] },
  {
    ...GRADES_TAB,
    state: 'earlierYear',
    prepare: startNextSchoolYear,
    async steps(context) {
      await context.page.getByRole('radio', { name: '2026/27' }).click();
      await openSubject('Biologia')(context);
    },
  },
  { ...GRADES_TAB, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...GRADES_TAB, state: 'unavailable', logins: [LIBRUS_LOGINS.preschool] },
  {
    ...GRADES_TAB,
    state: 'offline',
    prepare: disconnectPhone,
  },
  ...createFirstSyncScenarios(GRADES_TAB),
];

const SUBJECT = { ...GRADES_TAB, screen: 'subjectGrades' };
const DETAIL = { ...GRADES_TAB, screen: 'gradeDetail' };
const SIMULATOR = { ...GRADES_TAB, screen: 'simulator', height: 1000 };
const REPORT_CARD = { ...GRADES_TAB, screen: 'reportCard' };

export const scenarios: Scenario[] = [
  ...gradesScenarios,
  { ...SUBJECT, state: 'content', isMain: true, steps: openSubject('Historia') },
  {
    ...SUBJECT,
    state: 'points',
    logins: [LIBRUS_LOGINS.noLuckyNumbers],
    steps: openSubject('Chemia'),
  },
  {
    ...SUBJECT,
    state: 'descriptive',
    logins: [LIBRUS_LOGINS.yearOne],
    steps: openSubject('Edukacja wczesnoszkolna'),
  },
  {
    ...DETAIL,
    state: 'content',
    isMain: true,
    link: createGradeLink(({ retakeOfId }) => retakeOfId !== null),
  },
  { ...DETAIL, state: 'behaviour', link: createGradeLink(({ scale }) => scale === 'behaviour') },
  { ...DETAIL, state: 'missing', link: 'kajet://grade?recordId=removed' },
  {
    ...SIMULATOR,
    state: 'content',
    isMain: true,
    async steps(context) {
      await openSimulator(context, 'Matematyka');
      await fillTextbox(context, 2, '5');
      await fillTextbox(context, 4, context.language === 'pl' ? '5,25' : '5.25');
    },
  },
  {
    ...SIMULATOR,
    state: 'invalid',
    async steps(context) {
      await openSimulator(context, 'Biologia');
      await fillTextbox(context, 2, '7');
    },
  },
  { ...REPORT_CARD, state: 'content', isMain: true, steps: openReportCard },
  { ...REPORT_CARD, state: 'final', clock: '2027-06-23 10:22', steps: openReportCard },
  {
    ...REPORT_CARD,
    state: 'invalidThreshold',
    height: 2300,
    async steps(context) {
      await openReportCard(context);
      await fillTextbox(context, 4, '4');
    },
  },
];
