import { listNames } from '@dustline/core/live/scopes';
import { deliveryOf, hasLostHold, isOpen, type SosCase } from '@dustline/core/live/sos';
import { SOS_DISCLAIMER, SOS_REASONS, sosTitle } from '@dustline/core/live/sosWording';
import { formatWayTo } from '@dustline/core/live/whereabouts';
import { MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import type { LiveNeeds } from '../groups/scopes.service';

// The banner outranks turns, which a rider needs on the way to the scene.
const BANNER_MS = 12 * SECOND_MS;
// The siren rests, so that a rider who cannot stop yet can still ride, and hear the voice.
const RING_MS = 15 * SECOND_MS;
const RING_EVERY_MS = MINUTE_MS;
const TRIAL_MS = 3 * SECOND_MS;
const TRIAL = { id: 'siren-trial', title: 'Siren test', body: 'No SOS was sent.', urgent: true };

const isCalling = (sos: SosCase): boolean => isOpen(sos) && !sos.mine && !sos.noticed;
const closuresOf = ({ alert }: SosCase): string[] => alert?.closedFor ?? [];

function endingOf(sos: SosCase): string {
  const by = sos.alert?.resolvedByName;
  if (!by) return `${sosTitle(sos)} ${sos.mine ? 'is no longer open' : 'no longer reaches you'}.`;
  if (!sos.mine && by === sos.alert?.senderName) return `${by} has resolved their SOS.`;
  return `${sosTitle(sos)} was resolved by ${by}.`;
}

export function createSosAlarm(needs: LiveNeeds) {
  const { phone, runtime, notices, rider, position, alerts } = needs;
  const senderOf = ({ alert }: SosCase): string => alert?.senderId ?? rider().id;
  let callingSince: number | undefined;
  let tryingSince: number | undefined;
  let ringing = false;

  function say(title: string, speech: string): void {
    alerts.raise({ kind: 'sos', title, speech }, BANNER_MS);
  }

  function tendSiren(now: number): void {
    if (tryingSince !== undefined && Math.abs(now - tryingSince) >= TRIAL_MS) {
      tryingSince = undefined;
      void phone.signals.dismissNotification(TRIAL.id);
    }
    const due =
      tryingSince !== undefined ||
      (callingSince !== undefined && Math.abs(now - callingSince) % RING_EVERY_MS < RING_MS);
    if (due === ringing) return;
    ringing = due;
    if (due) phone.signals.startAlarm();
    else phone.signals.stopAlarm();
  }

  function announceArrival(sos: SosCase): void {
    const here = position.ownSighting();
    const title = sosTitle(sos);
    const reason = sos.reason && SOS_REASONS[sos.reason];
    const way = here && sos.place && formatWayTo(here, sos.place, rider().units);
    const facts = [reason, way].filter(Boolean).join(', ') || 'They need help';
    callingSince = runtime.now();
    say(title, `Emergency. ${title}. ${reason ?? ''}`.trim());
    void phone.signals.notify({
      id: sos.id,
      title,
      body: `${facts}. ${SOS_DISCLAIMER}.`,
      urgent: true,
    });
  }

  function announceEnd(sos: SosCase): void {
    if (sos.resolving) {
      void phone.signals.dismissNotification(sos.id);
      notices.showNotice(
        `${sosTitle(sos)} is ${sos.mine ? 'resolved' : 'closed for your riders'}.`,
        {
          tone: 'success',
        },
      );
      return;
    }
    const body = endingOf(sos);
    // One whose sender has left the group may well be open still.
    const title = sos.withdrawn ? 'SOS withdrawn' : 'SOS over';
    alerts.tell({ id: sos.id, title, body });
    alerts.raise({ kind: 'message', title, detail: body, notice: body, speech: body }, BANNER_MS);
  }

  /** A rider who is hurt may not be able to look at the screen. */
  function announceProgress(sos: SosCase): void {
    const [name] = sos.alert?.ackNames ?? [];
    if (deliveryOf(sos) === 'delivered') say('SOS delivered', 'Your SOS has been delivered');
    if (name) say('SOS acknowledged', `Your SOS was acknowledged by ${name}`);
  }

  runtime.add({ urgent: true, tick: tendSiren, stop: () => ringing && phone.signals.stopAlarm() });

  /** Sounds, speaks and notifies whatever is new between two states of the phone's alerts. */
  const announce = (cases: readonly SosCase[], before: readonly SosCase[]): void => {
    for (const sos of cases) {
      const was = before.find(({ id }) => id === sos.id);
      if (!was || (was.alert?.state === 'resolved' && isOpen(sos))) {
        if (isCalling(sos)) announceArrival(sos);
      } else if (!isOpen(sos)) {
        const replaced = cases.some((other) => isOpen(other) && senderOf(other) === senderOf(sos));
        if (isOpen(was) && !replaced && !hasLostHold(sos)) announceEnd(sos);
      } else if (closuresOf(sos).length > closuresOf(was).length) {
        const body = `Your SOS was closed for ${listNames(closuresOf(sos))}. Your other riders still have it.`;
        alerts.tell({ id: sos.id, title: 'SOS still open', body });
      } else if (was.resolving && !sos.resolving) {
        notices.showNotice(`${sosTitle(sos)} stays open where you are not the owner or crew.`);
      } else if (sos.mine && !sos.resolving && deliveryOf(sos) !== deliveryOf(was)) {
        announceProgress(sos);
      }
    }
    if (cases.some(isCalling)) {
      // After a restart, an alert that the rider never touched rings on.
      callingSince ??= runtime.now();
    } else if (callingSince !== undefined) {
      callingSince = undefined;
      alerts.clear('sos');
    }
    if (!cases.some((sos) => isOpen(sos) && !sos.resolving)) alerts.clear('sos');
    tendSiren(runtime.now());
  };

  return {
    announce,
    /** Sounds for a moment just as another rider's SOS would. */
    trySiren(): void {
      tryingSince = runtime.now();
      if (callingSince === undefined) void phone.signals.notify(TRIAL);
      tendSiren(tryingSince);
    },
    endSirenTrial(): void {
      tryingSince &&= -Infinity;
      tendSiren(runtime.now());
    },
  };
}
