import { formatDeepLink } from '../../../src/domain/deepLink';
import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import { VULCAN_LOGINS } from '../../journals/vulcan/testLogins';
import { createFirstSyncScenarios, disconnectPhone } from '../preparations';
import type { PreparationContext, Scenario, StepContext } from '../scenario';

const TRIP_SUBJECT = 'Wycieczka do Wieliczki';

const messagesTab = {
  screen: 'messages',
  logins: [LIBRUS_LOGINS.parent],
  link: 'kajet://messages',
};
const composeScreen = { ...messagesTab, screen: 'compose' };
const messageScreen = {
  screen: 'message',
  logins: [LIBRUS_LOGINS.parent],
  link({ phone, profileIds: [profileId = ''] }: PreparationContext) {
    const message = phone
      .getRecords(profileId, 'inbox')
      .find((item) => item.subject === TRIP_SUBJECT);
    return formatDeepLink({ target: 'message', recordId: message?.id });
  },
};

function pressButton({ page }: StepContext, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function saveDrafts({ phone, profileIds: [profileId = ''] }: PreparationContext) {
  const { messages, persistence } = phone.services;
  await messages.loadAddressBook(profileId);
  const recipients = phone.getRecords(profileId, 'recipients');
  const initialValues = { recipientName: null, subject: 'Usprawiedliwienie', text: 'Dzień dobry,' };
  messages.saveDraft(
    profileId,
    { initialValues },
    { ...initialValues, recipients: [], threadRef: null },
  );
  messages.saveDraft(
    profileId,
    {},
    {
      recipients: recipients.slice(0, 2),
      subject: 'Konsultacje w czwartek',
      text: 'Dzień dobry,\nczy Zofia może przyjść na konsultacje w czwartek po lekcjach?\n\nZ poważaniem',
      threadRef: null,
    },
  );
  await persistence.saveAll();
}

async function saveUnconfirmedDraft(context: PreparationContext) {
  await saveDrafts(context);
  const { faultRules } = context.journals.network;
  faultRules.push({ urlPattern: /api\/messages$/, fault: { kind: 'droppedConnection' } });
  await context.phone.services.messages.sendDraft({
    profileId: context.profileIds[0] ?? '',
    key: 'new',
  });
}

const openCompose = (context: StepContext) =>
  pressButton(context, context.t('messages.compose.title'));

async function submitCompose(context: StepContext) {
  await openCompose(context);
  await pressButton(context, context.t('common.actions.send'));
}

async function openRecipientPicker(context: StepContext) {
  await openCompose(context);
  await pressButton(context, context.t('messages.compose.chooseRecipients'));
}

async function scrollToEnd({ page }: StepContext, footerText: string) {
  await page.getByRole('button', { name: TRIP_SUBJECT }).last().hover();
  await page.mouse.wheel(0, 10_000);
  await page.getByText(footerText).waitFor();
  await page.mouse.wheel(0, 1000);
}

export const scenarios: Scenario[] = [
  { ...messagesTab, state: 'inbox', isMain: true },
  {
    ...messagesTab,
    state: 'sent',
    logins: [VULCAN_LOGINS.paidParent],
    steps: ({ page, t }) => page.getByRole('tab', { name: t('messages.folders.sent') }).click(),
  },
  {
    ...messagesTab,
    state: 'search',
    logins: [VULCAN_LOGINS.paidParent],
    steps: ({ page }) => page.getByRole('searchbox').fill('zgod'),
  },
  {
    ...messagesTab,
    state: 'noResults',
    steps: ({ page }) => page.getByRole('searchbox').fill('saksofon'),
  },
  {
    ...messagesTab,
    state: 'drafts',
    isMain: true,
    prepare: saveUnconfirmedDraft,
    steps: ({ page, t }) => page.getByRole('tab', { name: t('messages.folders.drafts') }).click(),
  },
  {
    ...messagesTab,
    state: 'olderFailed',
    prepare: ({ journals }) =>
      journals.network.faultRules.push({
        urlPattern: /page=2/,
        fault: { kind: 'status', status: 500 },
      }),
    steps: (context) => scrollToEnd(context, context.t('messages.list.olderFailed')),
  },
  { ...messagesTab, state: 'empty', logins: [LIBRUS_LOGINS.empty] },
  { ...messagesTab, state: 'offline', prepare: disconnectPhone },
  { ...messagesTab, state: 'paidTier', logins: [VULCAN_LOGINS.freeParent] },
  ...createFirstSyncScenarios(messagesTab),
  { ...messageScreen, state: 'content', isMain: true },
  { ...messageScreen, state: 'offlinePreview', prepare: disconnectPhone },
  {
    ...messageScreen,
    state: 'missing',
    link: formatDeepLink({ target: 'message', recordId: 'deleted' }),
  },
  {
    ...messageScreen,
    state: 'downloading',
    async steps(context) {
      context.journals.network.faultRules.push({
        urlPattern: /sandbox/,
        fault: { kind: 'timeout' },
      });
      await pressButton(context, '.pdf');
    },
  },
  {
    ...messageScreen,
    state: 'downloadFailed',
    async steps(context) {
      context.journals.librus.switches.isDownloadFailing = true;
      await pressButton(context, '.pdf');
      await context.page.getByText(context.t('messages.attachments.failures.download')).waitFor();
    },
  },
  { ...composeScreen, state: 'draft', isMain: true, prepare: saveDrafts, steps: openCompose },
  { ...composeScreen, state: 'invalid', steps: submitCompose },
  {
    ...composeScreen,
    state: 'offline',
    prepare: (context) => saveDrafts(context).then(() => disconnectPhone(context)),
    steps: submitCompose,
  },
  { ...composeScreen, state: 'deliveryUnknown', prepare: saveUnconfirmedDraft, steps: openCompose },
  { ...composeScreen, state: 'resend', prepare: saveUnconfirmedDraft, steps: submitCompose },
  {
    ...composeScreen,
    state: 'recipients',
    isMain: true,
    prepare: saveDrafts,
    steps: openRecipientPicker,
  },
  {
    ...composeScreen,
    state: 'noRecipientResults',
    prepare: saveDrafts,
    async steps(context) {
      await openRecipientPicker(context);
      await context.page.getByRole('searchbox').last().fill('saksofon');
    },
  },
  {
    ...composeScreen,
    state: 'recipientsOffline',
    prepare: disconnectPhone,
    steps: openRecipientPicker,
  },
  {
    ...messageScreen,
    screen: 'compose',
    state: 'reply',
    steps: (context) => pressButton(context, context.t('messages.message.reply')),
  },
  {
    ...messageScreen,
    screen: 'compose',
    state: 'forward',
    steps: (context) => pressButton(context, context.t('messages.message.forward')),
  },
];
