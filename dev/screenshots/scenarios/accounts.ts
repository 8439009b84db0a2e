import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { formatDeepLink } from '../../../src/domain/deepLink';
import { disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const FAMILY_LOGINS = [LIBRUS_LOGINS.konto, LIBRUS_LOGINS.longName, VULCAN_LOGINS.token];

const createProfileLink = ({ profileIds }: PreparationContext) =>
  formatDeepLink({ target: 'profile', profileId: profileIds[0] });

function pressButton({ page }: StepContext, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function submitForm(context: StepContext, values: string[]) {
  for (const [index, value] of values.entries()) {
    await context.page.locator('input:visible').nth(index).fill(value);
  }
  const name = context.t('accounts.login.signIn');
  await context.page.getByRole('button', { name, exact: true }).click();
}

async function submitRefusedLogin(context: StepContext, methodName: string, values: string[]) {
  await pressButton(context, methodName);
  await submitForm(context, values);
  await context.page.getByRole('alert').first().waitFor();
}

async function prepareFamily({ phone, journals }: PreparationContext) {
  journals.librus.getStudent('jan').addGrade({ subject: 'Matematyka', value: '5' });
  journals.vulcan.getStudent('tymon').revokeAccess();
  await phone.syncProfiles();
}

const SIGN_IN_SCENARIOS: Scenario[] = [
  { screen: 'addAccount', state: 'welcome', isMain: true, logins: [] },
  {
    screen: 'addAccount',
    state: 'withProfiles',
    logins: [LIBRUS_LOGINS.parent],
    async steps(context) {
      await pressButton(context, context.t('accounts.header.switchProfile'));
      await pressButton(context, context.t('accounts.header.addProfile'));
    },
  },
  {
    screen: 'login',
    state: 'invalidLogin',
    isMain: true,
    logins: [],
    steps: (context) => submitRefusedLogin(context, 'LIBRUS Synergia', ['1234567', 'wrong']),
  },
  {
    screen: 'login',
    state: 'captcha',
    logins: [],
    prepare: ({ journals }) => (journals.librus.switches.isCaptchaRequired = true),
    steps: (context) =>
      submitRefusedLogin(context, 'LIBRUS Synergia', Object.values(LIBRUS_LOGINS.parent.values)),
  },
  {
    screen: 'login',
    state: 'expiredAccount',
    isMain: true,
    logins: [LIBRUS_LOGINS.parent],
    prepare: ({ journals }) => journals.librus.getStudent('zofia').endEnrolment(),
    steps: (context) =>
      submitRefusedLogin(
        context,
        context.t('sync.signInAgain'),
        Object.values(LIBRUS_LOGINS.parent.values),
      ),
  },
  {
    screen: 'login',
    state: 'fieldErrors',
    isMain: true,
    logins: [],
    steps: (context) => submitRefusedLogin(context, 'Dziennik VULCAN', ['3S', '', '123456']),
  },
  {
    screen: 'login',
    state: 'webNotice',
    logins: [],
    steps: (context) => pressButton(context, 'eduVULCAN'),
  },
  {
    screen: 'login',
    state: 'webPage',
    logins: [],
    async steps(context) {
      await pressButton(context, 'eduVULCAN');
      await pressButton(context, context.t('accounts.login.continueTo', { host: 'eduvulcan.pl' }));
      await context.page.frameLocator('iframe').locator('#UserName').waitFor();
    },
  },
  {
    screen: 'login',
    state: 'studentSelection',
    isMain: true,
    logins: [],
    async steps(context) {
      await pressButton(context, 'Konto LIBRUS');
      await submitForm(context, Object.values(LIBRUS_LOGINS.konto.values));
      await context.page.getByRole('checkbox').last().waitFor();
    },
  },
  {
    screen: 'login',
    state: 'otherAccount',
    logins: [LIBRUS_LOGINS.parent],
    link: createProfileLink,
    async steps(context) {
      await pressButton(context, context.t('sync.signInAgain'));
      await submitForm(context, Object.values(LIBRUS_LOGINS.student.values));
      await context.page.getByRole('checkbox').last().waitFor();
    },
  },
];

const PROFILE_SCENARIOS: Scenario[] = [
  {
    screen: 'profileSwitcher',
    state: 'family',
    isMain: true,
    logins: FAMILY_LOGINS,
    prepare: prepareFamily,
    steps: (context) => pressButton(context, context.t('accounts.header.switchProfile')),
  },
  {
    screen: 'profiles',
    state: 'family',
    isMain: true,
    logins: FAMILY_LOGINS,
    prepare: prepareFamily,
    link: 'kajet://settings',
    steps: (context) => pressButton(context, context.t('accounts.profiles.title')),
  },
  {
    screen: 'profileDetail',
    state: 'content',
    isMain: true,
    logins: [LIBRUS_LOGINS.parent],
    link: createProfileLink,
  },
  {
    screen: 'profileDetail',
    state: 'notSyncing',
    logins: [LIBRUS_LOGINS.longName],
    prepare: ({ phone, profileIds }) =>
      Promise.all(profileIds.map(phone.services.accounts.stopSyncing)),
    link: createProfileLink,
  },
  {
    screen: 'profileDetail',
    state: 'registerNumber',
    logins: [VULCAN_LOGINS.token],
    link: createProfileLink,
    steps: (context) => pressButton(context, context.t('accounts.registerNumber.title')),
  },
  {
    screen: 'profileDetail',
    state: 'removal',
    logins: [LIBRUS_LOGINS.parent],
    link: createProfileLink,
    steps: (context) => pressButton(context, context.t('accounts.removal.action')),
  },
  {
    screen: 'addSibling',
    state: 'content',
    logins: [LIBRUS_LOGINS.konto],
    prepare: ({ phone, profileIds }) => phone.services.accounts.removeProfile(profileIds[1] ?? ''),
    link: createProfileLink,
    async steps(context) {
      await pressButton(context, context.t('accounts.sibling.title'));
      await context.page.getByRole('checkbox').waitFor();
    },
  },
  {
    screen: 'addSibling',
    state: 'empty',
    logins: [LIBRUS_LOGINS.parent],
    link: createProfileLink,
    async steps(context) {
      await pressButton(context, context.t('accounts.sibling.title'));
      await context.page.getByText(context.t('accounts.sibling.noneTitle')).waitFor();
    },
  },
  {
    screen: 'addSibling',
    state: 'offline',
    logins: [LIBRUS_LOGINS.parent],
    prepare: disconnectPhone,
    link: createProfileLink,
    steps: (context) => pressButton(context, context.t('accounts.sibling.title')),
  },
  {
    screen: 'connectionReport',
    state: 'failures',
    isMain: true,
    logins: [VULCAN_LOGINS.freeParent],
    height: 1250,
    async prepare({ phone, journals, profileIds }) {
      journals.network.faultRules.push({
        urlPattern: /exam/,
        fault: { kind: 'status', status: 500 },
      });
      await phone.services.refresh.refreshProfiles(profileIds, true);
    },
    link: createProfileLink,
    steps: (context) => pressButton(context, context.t('accounts.report.title')),
  },
];

export const scenarios: Scenario[] = [...SIGN_IN_SCENARIOS, ...PROFILE_SCENARIOS];
