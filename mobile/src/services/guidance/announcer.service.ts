import type { Call } from '@dustline/core/navigation/calls';
import { endOf, type SignKind } from '@dustline/core/navigation/course';
import { isLastKnown, isWayBack } from '@dustline/core/navigation/destination';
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
import { formatDistance } from '@dustline/core/text/units';
import { SECOND_MS } from '@dustline/core/time';
import { phone } from '../../platform/phone';
import { clearAlert, raiseAlert, type AlertKind, type RideAlert } from '../../stores/alertStore';
import { currentRider } from '../../stores/sessionStore';

const NOTICE_MS = 8 * SECOND_MS;
// A long hill's banner gives way after this much of it, so that lesser alerts can be seen.
const LINGER_M = 200;
// For this far after it is called, no other sign hides a hill's banner.
const CUT_IN_M = 100;

const ALERT_OF: Record<SignKind, AlertKind> = {
  turn: 'turn',
  caution: 'caution',
  steep: 'grade',
  fuel: 'fuel',
  surface: 'surface',
  waypoint: 'progress',
};

/** The calls whose signs the rider has yet to pass. */
let pending: Call[] = [];
let isAstray = false;
let showsSkip = false;

const calledAtM = ({ atM, inM }: Call): number => atM - inM;

const cutsIn = (call: Call, progressM = 0): boolean =>
  call.kind === 'steep' && progressM - calledAtM(call) < CUT_IN_M;

function callAlert(call: Call, progressM: number, isNew: boolean): RideAlert {
  const { units } = currentRider();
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

/** Counts each call down to its sign. One that a late batch of fixes has overtaken is never said. */
function showCalls(fresh: Call[], progressM: number | undefined): void {
  const before = pending;
  pending = [...before, ...fresh].filter(
    (call) => progressM !== undefined && isPending(call, progressM),
  );
  for (const { kind } of before) {
    if (!pending.some((call) => call.kind === kind)) clearAlert(ALERT_OF[kind]);
  }
  // Of each kind, a new hill or else the nearest sign is raised last, and so is left showing.
  const rank = (call: Call): number => (cutsIn(call, progressM) ? -call.atM : call.atM);
  for (const call of pending.sort((a, b) => rank(b) - rank(a))) {
    raiseAlert(callAlert(call, progressM ?? 0, fresh.includes(call)));
  }
  if (fresh.some((call) => pending.includes(call))) phone().signals.haptic('warning');
}

function astrayAlert(instruction: Instruction): RideAlert | undefined {
  const { units } = currentRider();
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

function showAstray(instruction: Instruction, isNew: boolean): void {
  const alert = isAstray || isNew ? astrayAlert(instruction) : undefined;
  if (alert) raiseAlert(isNew ? alert : { ...alert, speech: undefined });
  else if (isAstray) clearAlert('off-route');
  if (alert && isNew) {
    clearAlert('progress');
    phone().signals.haptic('warning');
  }
  isAstray = !!alert;
}

function progressNotice(event: JourneyEvent, { detour }: Journey): string | undefined {
  if (event.kind === 'back-on-route') return detour ? undefined : 'Back on the route';
  if (event.kind !== 'arrived' && event.kind !== 'detour-done') return undefined;
  const to = 'to' in event ? event.to : detour?.to;
  if (isLastKnown(to)) return `${to.name} was last seen here`;
  if (!to || event.kind === 'arrived') return 'You have arrived';
  return isWayBack(to) ? 'Back on the route' : `You have reached ${to.name}`;
}

export const announceProgress = (title: string): void =>
  raiseAlert({ kind: 'progress', title, speech: title, expiresAt: Date.now() + NOTICE_MS });

/** Tells of a change in where the rider is being led that they did not ask for. */
export const announceChange = (words: Pick<RideAlert, 'title' | 'detail' | 'speech'>): void =>
  raiseAlert({
    kind: 'guidance',
    speech: `${words.title}. ${words.detail}`,
    ...words,
    expiresAt: Date.now() + 2 * NOTICE_MS,
  });

export function announceSignal(isLost: boolean): void {
  const title = isLost ? 'No GPS signal' : 'GPS signal is back';
  const expiresAt = isLost ? undefined : Date.now() + NOTICE_MS;
  raiseAlert({ kind: 'gps', title, speech: title, expiresAt });
}

/** Brings the alerts into line with the journey, after fixes that gave these events. */
export function announce(journey: Journey, instruction: Instruction, events: JourneyEvent[]): void {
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
  if (showsSkip && !journey.route?.state.skip) clearAlert('guidance');
  showsSkip = !!journey.route?.state.skip;
  if (skip) {
    const { units } = currentRider();
    announceChange({
      title: `Skipped ${formatDistance(skip.lengthM, units)}`,
      speech: `Skipped ${spokenDistance(skip.lengthM, units)} of the route`,
    });
  } else if (notice && !isAstray) announceProgress(notice);
}

/** Takes down what was said about a line that the rider is no longer following. */
export function withdrawAnnouncements(): void {
  showCalls([], undefined);
  showAstray({ kind: 'waiting' }, false);
}
