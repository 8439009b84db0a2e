import { registerTaskAsync } from 'expo-background-task';

import { deviceBackgroundScheduler } from './deviceBackgroundScheduler';

const mockOptionsByTaskName = new Map();

jest.mock('expo-task-manager', () => ({
  getRegisteredTasksAsync: async () =>
    [...mockOptionsByTaskName].map(([taskName, options]) => ({ taskName, options })),
}));
jest.mock('expo-background-task', () => ({
  // Like the library, it keeps the options of a registered task.
  registerTaskAsync: jest.fn(async (taskName, options) => {
    if (!mockOptionsByTaskName.has(taskName)) mockOptionsByTaskName.set(taskName, options);
  }),
  unregisterTaskAsync: async (taskName) => mockOptionsByTaskName.delete(taskName),
}));

beforeEach(async () => {
  mockOptionsByTaskName.clear();
  await deviceBackgroundScheduler.setSyncInterval(30);
  registerTaskAsync.mockClear();
});

it('replaces the interval of the registered task', async () => {
  await deviceBackgroundScheduler.setSyncInterval(120);

  expect([...mockOptionsByTaskName.values()]).toEqual([{ minimumInterval: 120 }]);
});

it('does not restart an unchanged interval', async () => {
  await deviceBackgroundScheduler.setSyncInterval(30);

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

it('removes the task for a null interval', async () => {
  await deviceBackgroundScheduler.setSyncInterval(null);

  expect(mockOptionsByTaskName.size).toBe(0);
});
