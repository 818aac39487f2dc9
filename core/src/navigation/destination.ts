import { distanceM, type LatLon } from '../geo/point';
import { MINUTE_MS, SECOND_MS } from '../time';
import { isMoving } from './motion';

const MOVED_M = 25;
const TRUSTED_MS = { moving: 20 * SECOND_MS, stopped: 2 * MINUTE_MS };

interface Named extends LatLon {
  name: string;
}

/** A place on the route. A `return` is the way back from a stop, which gives up none of the route. */
export interface RoutePlace extends Named {
  purpose: 'start' | 'skipped' | 'way-back' | 'return';
  atM: number;
}

/** A place further along the route, made for in order to leave out a block or a waypoint. */
export interface Bypass extends Named {
  purpose: 'way-round' | 'past-waypoint';
  atM: number;
  /** Up to here, being on the route is not having rejoined it. */
  beyondM: number;
}

/** Somebody who may move, or cease to need the rider. */
export interface Person extends Named {
  purpose: 'rider' | 'sos';
  /** Of the rider, or of the SOS. */
  id: string;
  /** The position is too old to say that they are still there. */
  lastKnown?: boolean;
}

export type Destination =
  RoutePlace | Bypass | Person | (Named & { purpose: 'fuel' | 'tarmac' | 'place' });

/** Whether it is the route that is sought, and not one place on it. */
export const isWayBack = (to: Destination): to is RoutePlace & { purpose: 'way-back' | 'return' } =>
  to.purpose === 'way-back' || to.purpose === 'return';

export const isBypass = (to: Destination): to is Bypass => 'beyondM' in to;

/** Whether going to one does the job of the other. */
export const servesSameEnd = (a: Destination, b: Destination): boolean =>
  a.purpose === b.purpose && ('id' in a && a.id) === ('id' in b && b.id);

/** Whether somebody has moved far enough from `was` to matter to a rider who is at `here`. */
export const hasOutrun = (place: LatLon, was: LatLon, here: LatLon = was): boolean =>
  distanceM(place, was) > Math.max(MOVED_M, distanceM(here, was) / 10);

/** Whether a position of this age no longer says where somebody is. */
export const mayHaveLeft = (ageMs: number, speedKmh = 0): boolean =>
  ageMs > TRUSTED_MS[isMoving({ speedKmh }) ? 'moving' : 'stopped'];

export const isLastKnown = (to?: Destination): to is Person & { lastKnown: true } =>
  !!to && 'id' in to && !!to.lastKnown;
