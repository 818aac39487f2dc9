import type { StoreApi } from 'zustand';
import {
  describeHearing,
  isUnheard,
  reminderTimes,
  type BackByPlan,
} from '@dustline/core/live/backBy';
import { createQueue } from '@dustline/core/queue';
import { SECOND_MS } from '@dustline/core/time';
import type { Reminder, ReminderAnswer } from '../../platform/safety';
import type { SafetyState } from '../../stores/safetyStore';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import type { LiveNeeds } from '../groups/scopes.service';

const BANNER_MS = 12 * SECOND_MS;
const IDS = [1, 2, 3, 4].map((number) => `back-by-${number}`);

/** An answer counts only for the time that it was asked about, so it is never taken twice. */
const subjectOf = ({ id, dueAt }: BackByPlan): string => `${id} ${dueAt}`;

function remindersOf(plan: BackByPlan | undefined): (Reminder & { at: number })[] {
  if (!plan) return [];
  return reminderTimes(plan).map((at, index) => {
    const timeOf = (moment: number): string => formatTimeOfDay(moment, at);
    const [title, advice] =
      at < plan.dueAt
        ? [`Due back at ${timeOf(plan.dueAt)}`, 'Check in or add time, or the alarm goes out.']
        : ['You are overdue', 'Check in or add time, so that nobody searches for you.'];
    return {
      id: IDS[index],
      at,
      title: plan.checkedIn ? 'Check-in not heard yet' : title,
      body: isUnheard(plan) ? describeHearing(plan, at, timeOf) : advice,
      about: plan.checkedIn ? undefined : subjectOf(plan),
    };
  });
}

/**
 * Reminds the rider of their time, with no need of signal. The system holds each reminder in case
 * the app is closed, but Android may show it late, so a running app gives it itself.
 */
export function runReminders(
  { phone, runtime, alerts }: LiveNeeds,
  store: StoreApi<SafetyState>,
  answers: Record<ReminderAnswer['button'], () => void>,
): void {
  const enqueue = createQueue();
  let handedOver: string | undefined;

  function handOver(plan: BackByPlan | undefined): Promise<void> | undefined {
    const reminders = remindersOf(plan);
    if (JSON.stringify(reminders) === handedOver) return;
    handedOver = JSON.stringify(reminders);
    return enqueue(async () => {
      await Promise.all(IDS.map((id) => phone.reminders.cancel(id)));
      if (plan) await phone.signals.allowNotifications();
      for (const reminder of reminders) {
        if (reminder.at > runtime.now()) await phone.reminders.schedule(reminder);
      }
    }).catch(runtime.reportError);
  }

  function remind(now: number): Promise<void> | undefined {
    const { backBy, remindedAt } = store.getState();
    if (!backBy) return;
    // The clock was set back.
    if (remindedAt > now) store.setState({ remindedAt: now });
    const index = reminderTimes(backBy).findLastIndex((at) => at > remindedAt && at <= now);
    if (index < 0) return;
    const { at: _at, ...reminder } = remindersOf(backBy)[index];
    const { id, title, body } = reminder;
    store.setState({ remindedAt: now, reminding: true });
    phone.signals.haptic('warning');
    alerts.raise({ kind: 'message', title, speech: `${title}. ${body}` }, BANNER_MS);
    return enqueue(() => phone.reminders.cancel(id).then(() => phone.reminders.schedule(reminder)));
  }

  runtime.add({
    start() {
      store.subscribe(({ backBy }, before) => {
        if (runtime.signal.aborted) return;
        void handOver(backBy);
        // Set on another phone, or moved by this one's clock being put right: it may be due already.
        if (backBy && !isUnheard(backBy) && backBy.dueAt !== before.backBy?.dueAt) {
          store.setState({ remindedAt: 0, reminding: false });
        }
      });
      phone.reminders.onAnswer(({ about, button }) => {
        const { backBy } = store.getState();
        if (runtime.signal.aborted || !backBy || about !== subjectOf(backBy)) return;
        store.setState({ reminding: true });
        answers[button]();
      });
      void handOver(store.getState().backBy);
    },
    tick: remind,
    stop: () => handOver(undefined),
  });
}
