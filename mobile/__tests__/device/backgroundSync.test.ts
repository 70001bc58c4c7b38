import { createFakeCrashReporter } from '@bargemark/dev/fakes/fakeSystem';
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundSync } from '../../core/device/expo/backgroundSync';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function runDefinedTask() {
  return defineTask.mock.lastCall[1]();
}

beforeEach(() => {
  jest.clearAllMocks();
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test('defines the task before the first asynchronous step', () => {
  getStatusAsync.mockReturnValue(new Promise(() => {}));

  registerBackgroundSync(jest.fn(), createFakeCrashReporter());

  expect(defineTask).toHaveBeenCalledTimes(1);
});

test('registers the defined task where background tasks are available', async () => {
  await registerBackgroundSync(jest.fn(), createFakeCrashReporter());

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test('registers nothing where background tasks are restricted', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await registerBackgroundSync(jest.fn(), createFakeCrashReporter());

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

test('syncs when the system runs the task', async () => {
  const runSync = jest.fn();
  await registerBackgroundSync(runSync, createFakeCrashReporter());

  const result = await runDefinedTask();

  expect(runSync).toHaveBeenCalledTimes(1);
  expect(result).toBe(BackgroundTaskResult.Success);
});

test('reports a failed sync to the system and the crash reporter', async () => {
  const error = new Error('database is locked');
  const crashReporter = createFakeCrashReporter();
  await registerBackgroundSync(() => Promise.reject(error), crashReporter);

  const result = await runDefinedTask();

  expect(result).toBe(BackgroundTaskResult.Failed);
  expect(crashReporter.reportedErrors).toEqual([error]);
});
