import type { ClientMessage } from '../api/socket';
import { distanceM, type LatLon } from '../geo/point';
import type { SosAlert, SosReason } from '../schemas/sos';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { hasStoodTooLong } from './standstill';

export const SOS_HOLD_MS = 3 * SECOND_MS;
export const SOS_RETRY_MS = 10 * SECOND_MS;
const MOVED_M = 25;
const PLACE_REFRESH_MS = 1.5 * MINUTE_MS;
const SAME_EMERGENCY_MS = 10 * MINUTE_MS;
const CLOSED_KEPT_MS = HOUR_MS;

export interface SosPlace extends LatLon {
  t: number;
}

/**
 * What one phone knows of an alert: what its rider wants, and what the server has confirmed.
 * Whatever differs between the two is still to be sent. Times are by the phone's clock.
 */
export interface SosCase {
  id: string;
  mine: boolean;
  heldAt: number;
  place?: SosPlace;
  reason: SosReason | null;
  /** The server's latest copy. */
  alert?: SosAlert;
  /** Raised on this phone, which therefore speaks for its place and reason. */
  heldHere?: boolean;
  placeUnsent?: boolean;
  /** The rider held again, and the server has yet to confirm that this alert is still open. */
  heldAgain?: boolean;
  acknowledging?: boolean;
  resolving?: boolean;
  /** The server no longer shows it to this rider. */
  withdrawn?: boolean;
  /** The rider has touched it, so it rings no more. */
  noticed?: boolean;
  aside?: boolean;
  /** A receiver has taken it off their strip and their maps. */
  putAway?: boolean;
  /** When this phone found it closed. */
  closedAt?: number;
}

export const isOpen = ({ alert, withdrawn }: SosCase): boolean =>
  !withdrawn && alert?.state !== 'resolved';

const isClosedAnywhere = (alert: SosAlert | undefined): boolean =>
  alert?.state === 'resolved' || !!alert?.closedFor?.length;

/** A closed alert is kept only until no late copy can open it again. Unchanged cases stay the same objects. */
export const withoutLongClosed = (cases: readonly SosCase[], now: number): SosCase[] =>
  cases.flatMap((sos) => {
    const closedAt = isOpen(sos) ? undefined : (sos.closedAt ?? now);
    if (Math.abs(now - (closedAt ?? now)) >= CLOSED_KEPT_MS) return [];
    return closedAt === sos.closedAt ? sos : { ...sos, closedAt };
  });

/** Sharing outlasts a standstill for a rescue, but not for an alert whose phone has long been dead. */
export const keepsSharingOn = (
  { heldHere, putAway, heldAt, place }: SosCase,
  now: number,
): boolean =>
  !!heldHere || (!putAway && !hasStoodTooLong({ since: Math.max(heldAt, place?.t ?? 0) }, now));

/** Copies arrive twice and out of order, by socket and by HTTP. An older one changes nothing. */
export function withAlert(
  known: SosCase | undefined,
  alert: SosAlert,
  riderId: string,
  now: number,
): SosCase {
  // One that the server lost is raised again, and counts its versions from the start.
  if (known?.alert && !known.withdrawn && known.alert.version > alert.version) return known;
  const { id, lat, lon, reason } = alert;
  if (known?.heldHere) {
    const placeUnsent = known.placeUnsent && (known.place?.lat !== lat || known.place.lon !== lon);
    const heldAgain = known.heldAgain && isClosedAnywhere(alert);
    return { ...known, alert, placeUnsent, heldAgain, withdrawn: false };
  }
  const t = now - (alert.fixAgoS ?? 0) * SECOND_MS;
  // One that was closed for this rider, and reaches them through another group, is a new call.
  const isNew = !known || (known.alert?.state === 'resolved' && alert.state !== 'resolved');
  return {
    ...(isNew
      ? alert.predatesJoining && { noticed: true, aside: true }
      : {
          ...known,
          resolving: known.resolving && (alert.canResolve || alert.state === 'resolved'),
        }),
    id,
    mine: alert.senderId === riderId,
    heldAt: now - alert.heldAgoS * SECOND_MS,
    place: lat === null || lon === null ? undefined : { lat, lon, t },
    reason,
    alert,
    withdrawn: false,
  };
}

/** An open alert follows its sender, who may get their first fix late, or walk out for signal. */
export function withPlace(sos: SosCase, { lat, lon, t }: SosPlace): SosCase {
  const sinceMs = sos.place ? Math.abs(t - sos.place.t) : Infinity;
  const moved = sos.place && distanceM(sos.place, { lat, lon }) > MOVED_M;
  if (sinceMs < (moved ? SOS_RETRY_MS : PLACE_REFRESH_MS)) return sos;
  return { ...sos, place: { lat, lon, t }, placeUnsent: true };
}

/** Holding again soon after is the same call for help. Much later, it must ring for all anew. */
export const coversNewHold = (sos: SosCase, now: number): boolean =>
  !!sos.heldHere &&
  (!sos.alert ||
    (sos.alert.receiverCount > 0 &&
      !isClosedAnywhere(sos.alert) &&
      now - sos.heldAt < SAME_EMERGENCY_MS));

/** Somebody else closed it while the rider, who had not heard so, was holding again. */
export const hasLostHold = (sos: SosCase): boolean =>
  !!sos.heldAgain && !sos.resolving && (!isOpen(sos) || isClosedAnywhere(sos.alert));

/** The earlier alert may be all that still reaches the riders of an event that has ended. */
export const supersedes = ({ heldHere, alert }: SosCase, earlier: SosCase): boolean =>
  !!heldHere && !!alert && !!earlier.alert && alert.receiverCount >= earlier.alert.receiverCount;

/**
 * For an alert that the server no longer lists as open. The rider's own is sent again: the answer
 * says who resolved it, and a server that lost it has it anew.
 */
export const afterUnlisting = (sos: SosCase, now: number): SosCase =>
  sos.heldHere && !sos.resolving && now - sos.heldAt < DAY_MS
    ? { ...sos, alert: undefined }
    : { ...sos, withdrawn: true };

export type SosMessage = Extract<ClientMessage, { type: `sos${string}` }>;

/** What the server has yet to confirm. */
export function unsentMessage(sos: SosCase, riderId: string, now: number): SosMessage | undefined {
  const { id, alert, place, reason } = sos;
  if (!isOpen(sos)) return undefined;
  if (sos.resolving) return { type: 'sos:resolve', id };
  if (sos.acknowledging && !alert?.acks.includes(riderId)) return { type: 'sos:ack', id };
  const confirmed = alert?.reason === reason && !sos.placeUnsent && !sos.heldAgain;
  if (!sos.heldHere || confirmed) return undefined;
  const agoS = (moment: number): number => Math.max(0, now - moment) / SECOND_MS;
  const position = place && { lat: place.lat, lon: place.lon, fixAgoS: agoS(place.t) };
  return { type: 'sos', id, reason, heldAgoS: agoS(sos.heldAt), ...position };
}

/** An alert is `delivered` only once another rider's phone has it. */
type SosDelivery = 'on-phone' | 'on-server' | 'nobody' | 'delivered' | 'acknowledged';

/** `isAlone` is what the phone knows without the server: the rider shares no scope with anyone. */
export function deliveryOf({ alert }: SosCase, { isAlone = false } = {}): SosDelivery {
  if (!alert) return isAlone ? 'nobody' : 'on-phone';
  if (alert.receiverCount === 0) return 'nobody';
  if (alert.acks.length > 0) return 'acknowledged';
  return alert.receivedCount > 0 ? 'delivered' : 'on-server';
}
