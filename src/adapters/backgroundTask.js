import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fetch-notifications';
// The shortest interval that Android allows. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Has the system call `runTask` while the app is closed. Call it at module scope: such a launch renders nothing. */
export default function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Background task ${TASK_NAME} failed`, error.code ?? error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    console.warn('registerTaskAsync failed', error),
  );
}
