import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const { parent, konto } = LIBRUS_LOGINS;

async function addChanges({ phone, journals, setClock }: PreparationContext) {
  const zofia = journals.librus.getStudent('zofia');
  const jan = journals.librus.getStudent('jan');
  zofia.addNote({ text: 'Pomoc w przygotowaniu szkolnego kiermaszu.', isPositive: true });
  jan.setAttendance({ date: '2027-01-12', slot: 1 }, 'late');
  await phone.syncProfiles();
  setClock('2027-01-14 10:22');
  zofia.addGrade({ subject: 'Matematyka', value: '5' });
  zofia.moveLesson({ date: '2027-01-15', slot: 2 }, { date: '2027-01-19', slot: 8 });
  jan.addTest({ subject: 'Matematyka', date: '2027-01-20', topic: 'Ułamki zwykłe' });
  jan.addMessage({ subject: 'Wycieczka do Wieliczki', html: 'Zbiórka o 7:45.' });
  await phone.syncProfiles();
}

async function openNotificationSettings({ page, t }: StepContext) {
  await page.getByRole('button', { name: t('notifications.settings.title') }).click();
}

async function openComputerLinks({ page, t }: StepContext) {
  await page.getByRole('button', { name: t('computer.title') }).click();
}

async function linkBrowsers({ phone, cloudServer, cloud }: PreparationContext) {
  const { computerLinks } = phone.services;
  await computerLinks.linkBrowser(cloudServer.openBrowser('Firefox, Windows').code);
  for (const { id } of await cloud.listBrowserLinks()) await computerLinks.setOwnComputer(id, true);
  await computerLinks.linkBrowser(cloudServer.openBrowser('Chrome, ChromeOS').code);
}

const whatsNew = { screen: 'whatsNew', logins: [konto], link: 'kajet://whats-new' };
const settings = { logins: [parent], link: 'kajet://settings' };
const notificationSettings = {
  ...settings,
  screen: 'notificationSettings',
  steps: openNotificationSettings,
};
const computerLinks = { ...settings, screen: 'computerLinks', steps: openComputerLinks };

export const scenarios: Scenario[] = [
  {
    screen: 'notificationPrompt',
    state: 'shown',
    isMain: true,
    logins: [parent],
    prepare: ({ phone }) => (phone.device.notifications.permission = 'undetermined'),
  },
  { ...whatsNew, state: 'content', isMain: true, height: 1100, prepare: addChanges },
  { ...whatsNew, state: 'empty' },
  {
    ...whatsNew,
    state: 'offline',
    async prepare(context) {
      await addChanges(context);
      context.phone.device.connectivity.setIsOnline(false);
    },
  },
  { ...notificationSettings, state: 'content', isMain: true },
  {
    ...notificationSettings,
    state: 'denied',
    prepare: ({ phone }) => (phone.device.notifications.permission = 'denied'),
  },
  { ...computerLinks, state: 'empty' },
  { ...computerLinks, state: 'unavailable', prepare: ({ phone }) => (phone.device.cloud = null) },
  { ...computerLinks, state: 'linked', isMain: true, height: 1000, prepare: linkBrowsers },
  { ...computerLinks, state: 'offline', prepare: ({ cloud }) => cloud.setOnline(false) },
  {
    ...computerLinks,
    state: 'invalidCode',
    async steps(context) {
      const { page, t } = context;
      await openComputerLinks(context);
      await page.getByRole('textbox', { name: t('computer.code') }).fill('ABCD 2345');
      await page.getByRole('button', { name: t('computer.link'), exact: true }).click();
      await page.getByText(t('computer.errors.invalidCode')).waitFor();
    },
  },
];
