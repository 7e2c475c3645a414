import type { ZodError } from 'zod';

/** Node reports a refused connection to a host with several addresses as an AggregateError with no message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError && !error.message) return getErrorMessage(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with one line that names the cause, in place of a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}

export function describeFirstIssue({ issues: [issue] }: ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
