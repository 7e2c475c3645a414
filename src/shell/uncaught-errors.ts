import { logFailure, readFailureLog } from '@/storage/failure-log';

/** Adds uncaught errors to the failure log. */
export function logUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logFailure('Uncaught error', error);
    // React Native's handler ends the process on a fatal error, so it waits until the entry is written.
    void readFailureLog().then(() => handleError(error, isFatal));
  });
}
