import { Refusal } from '@dustline/core/api/errors';
import { phone } from '../platform/phone';
import { showNotice } from '../stores/noticeStore';

/** What to tell the rider. An error that was not written for them is reported as a fault. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  phone().reportError(error);
  return 'That did not work. Check that the phone has free storage, and try again.';
}

/** For work that has no place on the screen to show its failure. */
export const showFailure = (error: unknown): void =>
  showNotice(explainError(error), { tone: 'error' });
