import type { BackgroundScheduler } from '../../src/platform/background/backgroundScheduler';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  intervalMinutes: number | null;
  shouldFail: boolean;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  const scheduler: FakeBackgroundScheduler = {
    intervalMinutes: null,
    shouldFail: false,
    async setSyncInterval(intervalMinutes) {
      if (scheduler.shouldFail) throw new Error('Registering the background task failed');
      scheduler.intervalMinutes = intervalMinutes;
    },
  };
  return scheduler;
}
