import type { Call } from '@dustline/core/navigation/calls';
import { endOf, type SignKind } from '@dustline/core/navigation/course';
import { isBypass, isLastKnown, isWayBack } from '@dustline/core/navigation/destination';
import { leadingLine, type Journey, type JourneyEvent } from '@dustline/core/navigation/journey';
import type { Instruction } from '@dustline/core/navigation/outlook';
import {
  compassPoint,
  HERE_M,
  signDetail,
  signTitle,
  spokenCall,
  spokenDistance,
} from '@dustline/core/navigation/phrases';
import type { Units } from '@dustline/core/schemas/user';
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import type { AlertKind, RideAlert } from '../../stores/alertStore';
import type { Alerts } from '../alerts/alerts.service';
import type { Basics } from '../basics';

const NOTICE_MS = 8 * SECOND_MS;
// A long hill's banner gives way after this much of it, so that lesser alerts can be seen.
const LINGER_M = 200;
// For this far after it is called, no other sign hides a hill's banner.
const CUT_IN_M = 100;

const ALERT_OF: Record<SignKind, AlertKind> = {
  turn: 'turn',
  caution: 'caution',
  hazard: 'caution',
  landmark: 'progress',
  steep: 'grade',
  fuel: 'fuel',
  surface: 'surface',
  waypoint: 'progress',
};

const calledAtM = ({ atM, inM }: Call): number => atM - inM;

const cutsIn = (call: Call, progressM = 0): boolean =>
  call.kind === 'steep' && progressM - calledAtM(call) < CUT_IN_M;

export function callAlert(call: Call, progressM: number, isNew: boolean, units: Units): RideAlert {
  const inM = call.atM - progressM;
  return {
    kind: ALERT_OF[call.kind],
    title: signTitle(call) + (inM < HERE_M ? '' : ` in ${formatDistance(inM, units)}`),
    detail: signDetail(call, units),
    sign: call,
    cutsIn: cutsIn(call, progressM),
    speech: isNew ? spokenCall({ ...call, inM }, units) : undefined,
  };
}

function isPending(call: Call, progressM: number): boolean {
  const lastM = Math.min(endOf(call), Math.max(call.atM, calledAtM(call)) + LINGER_M);
  return progressM >= calledAtM(call) - LINGER_M && progressM <= lastM;
}

function astrayAlert(instruction: Instruction, units: Units): RideAlert | undefined {
  if (instruction.kind === 'wrong-way') {
    return {
      kind: 'off-route',
      title: 'Wrong way',
      detail: 'Turn around when it is safe',
      speech: 'Riding the wrong way. Turn around',
    };
  }
  if (instruction.kind !== 'off-route') return undefined;
  const side = compassPoint(instruction.bearingDeg);
  return {
    kind: 'off-route',
    title: 'Off route',
    detail: `The route is ${formatDistance(instruction.inM, units)} ${side}`,
    speech: `Off route. The route is ${spokenDistance(instruction.inM, units)} ${side}`,
  };
}

function progressNotice(event: JourneyEvent, { detour }: Journey): string | undefined {
  if (event.kind === 'back-on-route') return detour ? undefined : 'Back on the route';
  if (event.kind !== 'arrived' && event.kind !== 'detour-done') return undefined;
  const to = 'to' in event ? event.to : detour?.to;
  if (isLastKnown(to)) return `${to.name} was last seen here`;
  if (!to || event.kind === 'arrived') return 'You have arrived';
  return isWayBack(to) || isBypass(to) ? 'Back on the route' : `You have reached ${to.name}`;
}

export type Announcer = ReturnType<typeof createAnnouncer>;

export function createAnnouncer({ phone, rider, alerts }: Basics & { alerts: Alerts }) {
  /** The calls whose signs the rider has yet to pass. */
  let pending: Call[] = [];
  let isAstray = false;
  let showsSkip = false;

  /** Counts each call down to its sign. One that a late batch of fixes has overtaken is never said. */
  function showCalls(fresh: Call[], progressM: number | undefined): void {
    const before = pending;
    pending = [...before, ...fresh].filter(
      (call) => progressM !== undefined && isPending(call, progressM),
    );
    for (const { kind } of before) {
      if (!pending.some((call) => call.kind === kind)) alerts.clear(ALERT_OF[kind]);
    }
    // Of each kind, a new hill or else the nearest sign is raised last, and so is left showing.
    const rank = (call: Call): number => (cutsIn(call, progressM) ? -call.atM : call.atM);
    for (const call of pending.sort((a, b) => rank(b) - rank(a))) {
      alerts.raise(callAlert(call, progressM ?? 0, fresh.includes(call), rider().units));
    }
    if (fresh.some((call) => pending.includes(call))) phone.signals.haptic('warning');
  }

  function showAstray(instruction: Instruction, isNew: boolean): void {
    const alert = isAstray || isNew ? astrayAlert(instruction, rider().units) : undefined;
    if (alert) alerts.raise(isNew ? alert : { ...alert, speech: undefined });
    else if (isAstray) alerts.clear('off-route');
    if (alert && isNew) {
      alerts.clear('progress');
      phone.signals.haptic('warning');
    }
    isAstray = !!alert;
  }

  const announcer = {
    /** Brings the alerts into line with the journey, after fixes that gave these events. */
    announce(journey: Journey, instruction: Instruction, events: JourneyEvent[]): void {
      const state = leadingLine(journey)?.state;
      const isFollowing = state?.status === 'on-route' && !journey.arrived;
      showCalls(
        events.filter((event) => 'inM' in event),
        isFollowing ? state.progressM : undefined,
      );
      showAstray(
        instruction,
        events.some(({ kind }) => kind === 'off-route' || kind === 'wrong-way'),
      );
      const skip = events.find((event) => event.kind === 'skipped');
      const notice = events.flatMap((event) => progressNotice(event, journey) ?? []).at(-1);
      if (showsSkip && !journey.route?.state.skip) alerts.clear('guidance');
      showsSkip = !!journey.route?.state.skip;
      if (skip) {
        const { units } = rider();
        announcer.announceChange({
          title: `Skipped ${formatDistance(skip.lengthM, units)}`,
          speech: `Skipped ${spokenDistance(skip.lengthM, units)} of the route`,
        });
      } else if (notice && !isAstray) announcer.announceProgress(notice);
    },
    announceProgress: (title: string) =>
      alerts.raise({ kind: 'progress', title, speech: title }, NOTICE_MS),
    /** Tells of a change in where the rider is being led that they did not ask for. */
    announceChange(words: Pick<RideAlert, 'title' | 'detail' | 'speech'>): void {
      const speech = `${words.title}. ${words.detail}`;
      alerts.raise({ kind: 'guidance', speech, ...words }, 2 * NOTICE_MS);
    },
    announceRestoring: () => alerts.raise({ kind: 'guidance', title: 'Resuming navigation…' }),
    announceSignal(isLost: boolean): void {
      const title = isLost ? 'No GPS signal' : 'GPS signal is back';
      alerts.raise({ kind: 'gps', title, speech: title }, isLost ? undefined : NOTICE_MS);
    },
    /** Takes down what was said about a line that the rider is no longer following. */
    withdraw(also: AlertKind[] = []): void {
      showCalls([], undefined);
      showAstray({ kind: 'waiting' }, false);
      also.forEach(alerts.clear);
    },
  };
  return announcer;
}
