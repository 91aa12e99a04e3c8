import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import registerBackgroundTask from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runRegisteredTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

test('the task that is defined is registered every 15 minutes', () => {
  registerBackgroundTask(async () => {});

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a task that resolves reports success', async () => {
  registerBackgroundTask(async () => {});

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
});

test('a task that rejects reports failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  registerBackgroundTask(() => Promise.reject(new Error('request failed')));

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});
