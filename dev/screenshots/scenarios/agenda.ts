import type { EventContent } from '../../../src/domain/model';
import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { createFirstSyncScenarios } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const QUIZ: EventContent = {
  type: 'quiz',
  date: '2027-01-14',
  slot: 2,
  subject: 'Język angielski',
  topic: 'Słówka, unit 5',
  notes: 'Strony 54–56, także phrasal verbs.\nhttps://example.com/unit-5',
};

const TASK: EventContent = {
  type: 'task',
  date: '2027-01-13',
  slot: null,
  subject: null,
  topic: 'Zgoda na wycieczkę',
  notes: null,
};

function getProfile({ phone, profileIds: [profileId = ''] }: PreparationContext) {
  const profile = phone.getProfile(profileId);
  return { ...profile, classKey: profile.classKey ?? '' };
}

function publishAsClassmate(context: PreparationContext, id: string, authorName: string) {
  const { classKey } = getProfile(context);
  context.cloudServer.publishEvent(authorName, { ...QUIZ, id, classKey, authorName });
}

async function saveOwnEvent(context: PreparationContext, isShared: boolean) {
  const { id: profileId, classKey, className } = getProfile(context);
  const share = isShared ? { classKey, className, authorName: 'Zofia K.' } : null;
  await context.phone.services.events.saveEvent({ ...TASK, id: 'own', profileId, share });
  await context.phone.services.sharing.sendQueue();
}

async function addEvents(context: PreparationContext) {
  publishAsClassmate(context, 'quiz', 'Kuba W.');
  await saveOwnEvent(context, false);
  await context.phone.syncProfiles();
}

function markOldHomeworkDone(context: PreparationContext) {
  const { id: profileId } = getProfile(context);
  const homework = context.phone.getRecords(profileId, 'homework');
  const eventIds = homework.filter(({ date }) => date < '2027-01-11').map(({ id }) => id);
  return context.phone.services.events.setEventsDone(profileId, eventIds, true);
}

async function shareOffline(context: PreparationContext) {
  context.phone.device.connectivity.setIsOnline(false);
  await markOldHomeworkDone(context);
  await saveOwnEvent(context, true);
}

function pressControl({ page }: StepContext, role: 'button' | 'tab' | 'radio', name: string) {
  return page.getByRole(role, { name }).last().click();
}

function pressButton(context: StepContext, name: string) {
  return pressControl(context, 'button', name);
}

const openEditor = (context: StepContext) =>
  pressButton(context, context.t('agenda.editor.newTitle'));

async function fillEditor(context: StepContext) {
  const { page, t } = context;
  await openEditor(context);
  await pressControl(context, 'radio', t('common.eventTypes.quiz'));
  await page.getByRole('textbox', { name: t('agenda.editor.topic') }).fill(QUIZ.topic);
  await pressButton(context, `${t('agenda.editor.subject')},`);
  await pressControl(context, 'radio', 'Język angielski');
  await page.getByRole('switch', { name: t('agenda.editor.share') }).click();
}

const student = { logins: [LIBRUS_LOGINS.student] };
const agenda = { ...student, screen: 'agenda', link: 'kajet://agenda' };
const editor = { ...agenda, screen: 'eventEditor' };
const createDetail = (eventId: string) => ({
  ...student,
  screen: 'eventDetail',
  link: `kajet://event?recordId=${eventId}`,
});
const hiddenEvents = {
  ...student,
  screen: 'hiddenEvents',
  link: 'kajet://settings',
  steps: (context: StepContext) => pressButton(context, context.t('agenda.hidden.title')),
};

export const scenarios: Scenario[] = [
  {
    ...agenda,
    state: 'content',
    isMain: true,
    prepare: (context) => markOldHomeworkDone(context).then(() => addEvents(context)),
  },
  { ...agenda, state: 'offline', prepare: shareOffline },
  {
    ...agenda,
    state: 'done',
    prepare: markOldHomeworkDone,
    steps: (context) => pressControl(context, 'tab', context.t('agenda.filters.done')),
  },
  { ...agenda, state: 'undo', steps: ({ page }) => page.getByRole('checkbox').nth(2).click() },
  { ...agenda, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...agenda, state: 'unavailable', logins: [LIBRUS_LOGINS.preschool] },
  ...createFirstSyncScenarios(agenda),
  {
    ...createDetail(''),
    state: 'homework',
    isMain: true,
    link: (context) => {
      const homework = context.phone.getRecords(getProfile(context).id, 'homework');
      const event = homework.findLast(({ attachments }) => attachments.length > 0);
      return `kajet://event?recordId=${event?.id}`;
    },
  },
  { ...createDetail('quiz'), state: 'shared', prepare: addEvents },
  { ...createDetail('own'), state: 'queued', prepare: shareOffline },
  {
    ...createDetail('own'),
    state: 'refused',
    prepare(context) {
      context.cloud.setWriteRefused(true);
      return saveOwnEvent(context, true);
    },
  },
  {
    ...createDetail('own'),
    state: 'delete',
    prepare: (context) => saveOwnEvent(context, true),
    steps: (context) => pressButton(context, context.t('agenda.deletion.action')),
  },
  { ...createDetail('deleted'), state: 'missing' },
  { ...editor, state: 'filled', isMain: true, logins: [LIBRUS_LOGINS.parent], steps: fillEditor },
  {
    ...editor,
    state: 'lessons',
    async steps(context) {
      await openEditor(context);
      await pressButton(context, `${context.t('agenda.editor.lesson')},`);
    },
  },
  {
    ...editor,
    state: 'subjects',
    async steps(context) {
      await openEditor(context);
      await pressButton(context, `${context.t('agenda.editor.subject')},`);
    },
  },
  {
    ...editor,
    state: 'invalid',
    prepare: ({ cloud }) => cloud.setSignInRefused(true),
    async steps(context) {
      await openEditor(context);
      await pressButton(context, context.t('common.actions.save'));
    },
  },
  {
    ...editor,
    state: 'dateNotShareable',
    async steps(context) {
      const { page, t } = context;
      await fillEditor(context);
      await pressButton(context, `${t('agenda.editor.date')},`);
      await page.getByTestId('date-time-picker-input').fill('2028-05-15');
      await pressButton(context, t('common.actions.confirm'));
    },
  },
  {
    ...editor,
    state: 'discard',
    async steps(context) {
      await fillEditor(context);
      await pressButton(context, context.t('common.actions.close'));
    },
  },
  { ...hiddenEvents, state: 'empty' },
  {
    ...hiddenEvents,
    state: 'content',
    isMain: true,
    async prepare(context) {
      const { events } = context.phone.services;
      const { id: profileId } = getProfile(context);
      await addEvents(context);
      await events.setEventHidden(profileId, 'quiz', true);
      await events.setAuthorHidden(profileId, { uid: 'spammer', name: 'Bartek Z.' }, true);
    },
  },
];
