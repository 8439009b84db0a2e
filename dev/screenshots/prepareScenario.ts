import { install } from '@sinonjs/fake-timers';

import { getDatePart, getTimePart, toTimestamp } from '../../src/domain/schoolTime';
import { createFakeCloudServer } from '../../test/fakes/fakeCloud';
import { createTestPhone } from '../../test/support/testPhone';
import { createFakeJournals } from '../journals/fakeJournals';
import type { PreparationContext, Scenario } from './scenario';

const DEFAULT_CLOCK = '2027-01-13 10:22';

// The services read `Date.now()`, so the clock is global and scenarios run one at a time.
const clock = install({ toFake: ['Date'] });

function setClock(dateTime: string): void {
  clock.setSystemTime(toTimestamp(getDatePart(dateTime), getTimePart(dateTime)));
}

export async function prepareScenario(
  scenario: Scenario,
  languageCode: string,
): Promise<PreparationContext> {
  setClock(scenario.clock ?? DEFAULT_CLOCK);
  const journals = createFakeJournals();
  const cloudServer = createFakeCloudServer();
  const cloud = cloudServer.createBackend();
  const phone = await createTestPhone({ journals, cloud, languageCodes: [languageCode] });

  const profileIds: string[] = [];
  for (const login of scenario.logins) profileIds.push(...(await phone.signIn(login)));

  const context = { phone, profileIds, journals, cloud, cloudServer, setClock };
  await scenario.prepare?.(context);
  await phone.services.persistence.saveAll();
  return context;
}
