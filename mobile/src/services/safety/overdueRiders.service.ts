import type { StoreApi } from 'zustand';
import { withOverdueRiders } from '@dustline/core/live/overdue';
import type { OverdueRider } from '@dustline/core/schemas/backBy';
import { SECOND_MS } from '@dustline/core/time';
import type { SafetyState } from '../../stores/safetyStore';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import type { LiveNeeds } from '../groups/scopes.service';

const BANNER_MS = 12 * SECOND_MS;

/** Says once that a rider of a group is overdue, and once that they have turned up. */
export function createOverdueRiders(
  { phone, runtime, notices, alerts }: LiveNeeds,
  store: StoreApi<SafetyState>,
) {
  function announce(userId: string, title: string, body: string): void {
    void phone.signals.notify({ id: `overdue-${userId}`, title, body });
    alerts.raise({ kind: 'message', title, speech: body }, BANNER_MS);
  }

  return {
    takeOverdueRiders(listed: OverdueRider[]): void {
      const now = runtime.now();
      const { cases, added, turnedUp } = withOverdueRiders(
        store.getState().overdueRiders,
        listed,
        now,
      );
      store.setState({ overdueRiders: cases });
      for (const { userId, name } of turnedUp) {
        notices.showNotice(`${name} has turned up.`, { tone: 'success' });
        announce(
          userId,
          `${name} has turned up`,
          `${name} has been in touch, and is no longer overdue.`,
        );
      }
      for (const { userId, name, dueAt } of added) {
        const body = `${name} meant to be back by ${formatTimeOfDay(dueAt, now)}, and has not checked in.`;
        announce(userId, `${name} is overdue`, body);
      }
    },
    noticeOverdue: (userId: string) =>
      store.setState(({ overdueRiders }) => ({
        overdueRiders: overdueRiders.map((each) =>
          each.userId === userId ? { ...each, noticed: true } : each,
        ),
      })),
  };
}
