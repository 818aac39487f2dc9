import { Refusal } from '@dustline/core/api/errors';
import { phone } from '../platform/phone';

/** What to tell the rider. An error that was not written for them is reported as a fault. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  phone().reportError(error);
  return 'That did not work. Check that the phone has free storage, and try again.';
}
