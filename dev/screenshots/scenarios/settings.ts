import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import type { Scenario, StepContext } from '../scenario';

function pressButton({ page }: StepContext, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function typeBellOffset(context: StepContext, text: string) {
  await pressButton(context, context.t('settings.bellOffset.title'));
  await context.page.getByLabel(context.t('settings.bellOffset.field')).fill(text);
}

function openAbout(context: StepContext) {
  return pressButton(context, context.t('settings.about.title'));
}

async function openLicences(context: StepContext) {
  await openAbout(context);
  await pressButton(context, context.t('settings.licences.title'));
}

const settings = { screen: 'settings', logins: [LIBRUS_LOGINS.konto], link: 'kajet://settings' };
const bellOffset = { ...settings, screen: 'bellOffset' };
const licences = { ...settings, screen: 'licences', link: 'kajet://more' };

export const scenarios: Scenario[] = [
  { ...settings, state: 'content', isMain: true, height: 1400 },
  {
    ...settings,
    state: 'unavailable',
    logins: [LIBRUS_LOGINS.noLuckyNumbers],
    prepare({ phone }) {
      phone.device.notifications.permission = 'denied';
    },
  },
  {
    ...settings,
    state: 'silenceHours',
    steps: (context) => pressButton(context, context.t('settings.nightSilence.hours')),
  },
  {
    ...settings,
    state: 'syncInterval',
    steps: (context) => pressButton(context, context.t('settings.sync.intervals.minutes60')),
  },
  {
    ...bellOffset,
    state: 'content',
    isMain: true,
    steps: (context) => typeBellOffset(context, '10'),
  },
  {
    ...bellOffset,
    state: 'invalid',
    async steps(context) {
      await typeBellOffset(context, '400');
      await pressButton(context, context.t('settings.bellOffset.measure'));
    },
  },
  { ...licences, screen: 'about', state: 'content', isMain: true, height: 1000, steps: openAbout },
  { ...licences, state: 'content', steps: openLicences },
  {
    ...licences,
    state: 'text',
    async steps(context) {
      await openLicences(context);
      await pressButton(context, '@hookform/resolvers');
    },
  },
];
