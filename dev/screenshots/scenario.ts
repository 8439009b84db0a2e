import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Language } from '../../src/domain/model';
import type { FakeCloudBackend, FakeCloudServer } from '../../test/fakes/fakeCloud';
import type { TestPhone } from '../../test/support/testPhone';
import type { TestLogin } from '../journals/fakeJournal';
import type { FakeJournals } from '../journals/fakeJournals';

export interface PreparationContext {
  /** The real services in Node. What they store is the state that the page starts from. */
  phone: TestPhone;
  /** The profiles of `logins`, in order. */
  profileIds: string[];
  /** The page uses the same journals and cloud, so their switches also work during `steps`. */
  journals: FakeJournals;
  cloud: FakeCloudBackend;
  cloudServer: FakeCloudServer;
  /** Moves the clock of the services and the journals, and the time at which the page opens. */
  setClock(dateTime: string): void;
}

export interface StepContext extends PreparationContext {
  page: Page;
  t: TFunction;
  language: Language;
}

/** Each file in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario {
  /** camelCase, like `state`: hyphens separate the parts of the file name. */
  screen: string;
  state: string;
  /** A main scenario is also captured 320 and 430 points wide. */
  isMain?: boolean;
  /** Each is signed in and synced before `prepare`. */
  logins: TestLogin[];
  /** A Warsaw `YYYY-MM-DD HH:mm`. The default is a Wednesday, during lesson 3. */
  clock?: string;
  /** The `kajet://` URL that starts the app. */
  link?: string | ((context: PreparationContext) => string);
  /** A taller viewport shows the whole of a screen that scrolls. */
  height?: number;
  /** Any other page error, console error or defect of a control fails the scenario. */
  expectedError?: RegExp;
  prepare?: (context: PreparationContext) => unknown;
  steps?: (context: StepContext) => Promise<unknown>;
}
