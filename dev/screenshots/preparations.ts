import type { TestLogin } from '../journals/fakeJournal';
import type { Fault } from '../journals/faults';
import type { PreparationContext, Scenario } from './scenario';

export function disconnectPhone({ phone }: PreparationContext): void {
  phone.device.connectivity.setIsOnline(false);
}

function createFirstSync(login: TestLogin, disturbSync: (context: PreparationContext) => unknown) {
  return {
    logins: [],
    async prepare(context: PreparationContext) {
      await context.phone.addAccount(login);
      disturbSync(context);
    },
  };
}

function injectFault(fault: Fault) {
  return ({ journals }: PreparationContext) =>
    journals.network.faultRules.push({ urlPattern: /./, fault });
}

/** The states of a screen whose data has never been downloaded. */
export function createFirstSyncScenarios(base: Omit<Scenario, 'state'>): Scenario[] {
  const disturbances = {
    loading: injectFault({ kind: 'timeout' }),
    failed: injectFault({ kind: 'status', status: 500 }),
    notDownloaded: disconnectPhone,
  };
  return base.logins.flatMap((login) =>
    Object.entries(disturbances).map(([state, disturbSync]) => ({
      ...base,
      state,
      ...createFirstSync(login, disturbSync),
    })),
  );
}
