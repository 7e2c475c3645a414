import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logFailure } from '@/storage/failure-log';
import { registerUpdateListener } from './platform-widgets';

export { deviceWidgets } from './platform-widgets';

const TASK_NAME = 'refresh-widgets';
/** The shortest interval that either system accepts. */
const MIN_INTERVAL_MINUTES = 15;

/** Lets the system run `refresh` while the app is closed. Call it at module scope: no component is mounted then. */
export function registerWidgetRefresh(refresh: () => Promise<void>): void {
  registerUpdateListener(refresh);
  defineTask(TASK_NAME, async () => {
    await refresh();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch((error) =>
    logFailure('Register widget refresh', error),
  );
}
