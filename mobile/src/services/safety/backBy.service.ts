import { Refusal } from '@dustline/core/api/errors';
import {
  describeHearing,
  extended,
  withDueTime,
  type BackByPlan,
} from '@dustline/core/live/backBy';
import { isOwnGroup } from '@dustline/core/live/ownGroup';
import { plannedRouteOf } from '@dustline/core/live/plannedRoute';
import { LONGEST_BACK_BY_DAYS } from '@dustline/core/schemas/backBy';
import type { Route } from '@dustline/core/schemas/route';
import { DAY_MS } from '@dustline/core/time';
import { formatTimeOfDay } from '../../utils/timeOfDay';
import type { LiveNeeds } from '../groups/scopes.service';
import type { Sharing } from '../sharing/sharing.service';
import { runReminders } from './reminders.service';
import type { Safety } from './safety.service';

const NOTICE_ID = 'back-by';

export function createBackBy(needs: LiveNeeds & { safety: Safety; sharing: Sharing }) {
  const { phone, runtime, notices, position, alerts, scopes, safety, sharing } = needs;
  const { store, unheardPlan } = safety;
  const timeOf = (moment: number): string => formatTimeOfDay(moment, runtime.now());
  let isAwaitingFirstTry = false;
  let wasSharing = false;

  async function change(backBy: BackByPlan): Promise<void> {
    store.setState({ backBy, remindedAt: runtime.now() });
    // It may say that the server has heard the change before.
    notices.hideNotice();
    isAwaitingFirstTry = true;
    const gotThrough = await safety.syncSafety();
    isAwaitingFirstTry = false;
    if (gotThrough || unheardPlan() !== backBy) return;
    const body = describeHearing(backBy, runtime.now(), timeOf);
    void phone.signals.notify({ id: NOTICE_ID, title: 'Not heard yet', body });
  }

  /** Once the rider is back, their own group shares for nobody, unless it has a link. */
  function stopLoneSharing({ scopeId }: BackByPlan): void {
    const isLone = sharing
      .sharedScopes()
      .some((scope) => scope.id === scopeId && isOwnGroup(scope));
    const isWatched = store.getState().links.some((link) => link.scopeId === scopeId);
    if (scopeId && isLone && !isWatched) sharing.setSharing([scopeId], false);
  }

  safety.onHeard((sent) => {
    if (unheardPlan()) return;
    store.setState({ reminding: false });
    const { backBy } = store.getState();
    if (!backBy) stopLoneSharing(sent);
    const isAsSent = sent.checkedIn ? !backBy : backBy?.dueAt === sent.dueAt;
    const outcome = isAsSent ? 'The server has heard' : 'Another of your phones changed it';
    const body = `${outcome}: ${backBy ? `back by ${timeOf(backBy.dueAt)}` : 'you are checked in'}.`;
    if (!isAwaitingFirstTry) return alerts.tell({ id: NOTICE_ID, title: 'Back by', body });
    notices.showNotice(body, { tone: isAsSent ? 'success' : 'info' });
    return phone.signals.dismissNotification(NOTICE_ID);
  });

  // Only the location task keeps the app trying with the screen off.
  const trackUntilHeard = (): Promise<void> =>
    position.needTracking('back-by', !!unheardPlan()).catch(runtime.reportError);
  store.subscribe(trackUntilHeard);

  // An event's end or a removal stops sharing too, and the rider may still have far to go.
  runtime.add({
    tick() {
      const { backBy } = store.getState();
      const isAwaited = !!backBy && !backBy.checkedIn;
      const isSharing = isAwaited && sharing.sharedScopes().length > 0;
      if (isAwaited && wasSharing && !isSharing) {
        const body = `You are still due back by ${timeOf(backBy.dueAt)}. With sharing off, the alarm could not say where you are.`;
        alerts.tell({ id: NOTICE_ID, title: 'Sharing is off', body });
      }
      wasSharing = isSharing;
    },
  });

  /** With no group or event, with the rider's own group, which may have to be founded first. */
  function shareWith(
    scopeId = scopes.active().find(isOwnGroup)?.id,
  ): Pick<BackByPlan, 'scopeId' | 'wantsOwnGroup'> {
    if (scopeId) sharing.startSharing(scopeId);
    return { scopeId: scopeId ?? null, wantsOwnGroup: !scopeId };
  }

  const changing = (edit: (plan: BackByPlan) => BackByPlan) => (): void => {
    const { backBy } = store.getState();
    if (backBy && !backBy.checkedIn) void change(edit(backBy));
  };
  const extend = changing((plan) => extended(plan, runtime.now()));
  const checkIn = changing((plan) => ({ ...plan, checkedIn: true }));
  runReminders(needs, store, { extend, 'check-in': checkIn });

  return {
    extend,
    checkIn,
    /** With the plan's group or event if that is still live, or else with the rider's own. */
    shareAgain: changing((plan) => {
      const live = scopes.active().find(({ id }) => id === plan.scopeId);
      return withDueTime({ ...plan, ...shareWith(live?.id) }, plan.dueAt);
    }),
    putReminderAside: () => store.setState({ reminding: false }),
    /** Each holds at once on this phone, and reaches the server when it can. */
    setBackBy({
      dueAt,
      scopeId,
      route,
    }: {
      dueAt: number;
      scopeId?: string;
      route?: Route | null;
    }): void {
      const setAt = runtime.now();
      const aheadMs = dueAt - setAt;
      if (!(aheadMs > 0 && aheadMs <= LONGEST_BACK_BY_DAYS * DAY_MS)) {
        throw new Refusal(
          'invalid_input',
          `Choose a time in the next ${LONGEST_BACK_BY_DAYS} days.`,
        );
      }
      const { backBy } = store.getState();
      // One that was checked in is over, even if the server still holds it.
      const owed = backBy && {
        heard: backBy.heard,
        checkedInIds: [...(backBy.checkedInIds ?? []), backBy.id],
      };
      const fresh = { id: runtime.newId(), revision: 0, routeName: null, ...owed };
      const planned = route !== undefined && {
        route: route && plannedRouteOf(route),
        routeName: route?.name ?? null,
      };
      const earlier = backBy && !backBy.checkedIn ? backBy : fresh;
      void change(
        withDueTime({ ...earlier, ...planned, ...shareWith(scopeId), dueAt, setAt }, dueAt),
      );
    },
  };
}
