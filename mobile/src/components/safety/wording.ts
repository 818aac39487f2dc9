import type { BackByPlan } from '@dustline/core/live/backBy';
import { formatTimeOfDay } from '../../utils/timeOfDay';

export function backByTitle({ checkedIn, dueAt }: BackByPlan, now: number): string {
  if (checkedIn) return 'Checking in';
  return `${now < dueAt ? 'Back by' : 'Overdue since'} ${formatTimeOfDay(dueAt, now)}`;
}
