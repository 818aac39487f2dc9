import { Refusal, type ErrorCode } from '@dustline/core/api/errors';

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

const REMEDIES: Partial<Record<ErrorCode, Remedy>> = {
  unauthorized: 'signIn',
  rate_limited: 'retry',
  internal: 'retry',
  unavailable: 'retry',
};

/** Any other refusal is an answer, which asking again would only repeat. */
export const remedyFor = (error: unknown): Remedy =>
  error instanceof Refusal ? (REMEDIES[error.code] ?? 'none') : 'retry';
