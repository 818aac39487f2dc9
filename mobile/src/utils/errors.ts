import { isPassing, Refusal } from '@dustline/core/api/errors';

/** What to tell the rider. An error that was not written for them is reported as a fault. */
export function explainError(
  error: unknown,
  reporter: { reportError(error: unknown): void },
): string {
  if (error instanceof Refusal) return error.message;
  reporter.reportError(error);
  return 'That did not work. Check that the phone has free storage, and try again.';
}

/** What the rider can do about a failure. */
export type Remedy = 'retry' | 'signIn' | 'none';

/** A refusal that will not pass is an answer, which asking again would only repeat. */
export function remedyFor(error: unknown): Remedy {
  if (error instanceof Refusal && error.code === 'unauthorized') return 'signIn';
  return isPassing(error) ? 'retry' : 'none';
}
