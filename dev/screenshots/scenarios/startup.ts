import { LIBRUS_LOGINS } from '../../journals/librus/testLogins';
import type { Scenario, StepContext } from '../scenario';

const INJECTED_FAILURE = /Injected failure/;

/** Restarts the app with `methodPath`, a method of a browser API, throwing on every call. */
async function reloadWithFailure({ page }: StepContext, methodPath: string, title: string) {
  await page.addInitScript(
    `${methodPath} = () => { throw new Error('${INJECTED_FAILURE.source}') }`,
  );
  await page.reload();
  await page.getByText(title).waitFor();
}

export const scenarios: Scenario[] = [
  {
    screen: 'startup',
    state: 'unreadableStorage',
    logins: [LIBRUS_LOGINS.parent],
    expectedError: INJECTED_FAILURE,
    steps: (context) =>
      reloadWithFailure(context, 'Storage.prototype.getItem', context.t('sync.startup.title')),
  },
  {
    screen: 'startup',
    state: 'crash',
    logins: [LIBRUS_LOGINS.parent],
    expectedError: INJECTED_FAILURE,
    // The tab bar selects a plural form for its unread count while it renders.
    steps: (context) =>
      reloadWithFailure(
        context,
        'Intl.PluralRules.prototype.select',
        context.t('sync.crash.title'),
      ),
  },
];
