import type { Fix } from '../geo/fix';
import { distanceM } from '../geo/point';
import { MINUTE_MS, SECOND_MS } from '../time';
import { MOVING_KMH, type Sighting } from './trail';

const MOVING_EVERY_MS = 5 * SECOND_MS;
const STOPPED_EVERY_MS = 30 * SECOND_MS;
// Fixes come a second apart, give or take, and one that is a little early must not cost a second.
const SLACK_MS = SECOND_MS / 4;
const ROUGH_FIX_M = 100;
const SILENT_AFTER_MS = 2 * MINUTE_MS;
const HIDDEN_AFTER_MS = 10 * MINUTE_MS;

/** A `silent` rider is greyed. A `hidden` one has left the map, but stays in lists. */
type Presence = 'live' | 'silent' | 'hidden';

export function presenceOf(seenAt: number, now: number): Presence {
  if (now - seenAt >= HIDDEN_AFTER_MS) return 'hidden';
  // A moment in the future was noted before the clock was set back, so its age is unknown.
  return Math.abs(now - seenAt) >= SILENT_AFTER_MS ? 'silent' : 'live';
}

/** A fix is stamped by the phone's clock or by the satellites', which the server's agrees with. */
export function fixAgeMs({ t }: Fix, phoneNow: number, serverNow: number): number {
  const ages = [phoneNow - t, serverNow - t].filter((ageMs) => ageMs > -MINUTE_MS);
  return ages.length > 0 ? Math.max(0, Math.min(...ages)) : 0;
}

export interface FixArrival {
  t: number;
  /** From the fix's stamp to the phone's clock as it arrived. */
  lagMs: number;
  /** Fixes are coming in step with their stamps, so the lag is the clock's error and not their age. */
  isLive: boolean;
}

export function timeArrival(before: FixArrival | undefined, { t }: Fix, now: number): FixArrival {
  if (before?.t === t) return before;
  const lagMs = now - t;
  const slackMs = before ? Math.min((t - before.t) / 2, 2 * SECOND_MS) : 0;
  return { t, lagMs, isLive: Math.abs(lagMs - (before?.lagMs ?? 0)) < slackMs };
}

export interface SentReport {
  sighting: Sighting;
  sentAt: number;
}

/** Coming to a stop and moving off are both reported at the quicker rate. */
export function isReportDue(latest: Sighting, last: SentReport | undefined, now: number): boolean {
  if (presenceOf(latest.t, now) === 'hidden') return false;
  if (!last) return true;
  const moving = Math.max(latest.speedKmh, last.sighting.speedKmh) >= MOVING_KMH;
  const everyMs = moving ? MOVING_EVERY_MS : STOPPED_EVERY_MS;
  return latest !== last.sighting && Math.abs(now - last.sentAt) >= everyMs - SLACK_MS;
}

/**
 * What a fix says of the rider. One from cell masts must not move them off a good one, as after a
 * crash in a gorge: unless it rules that place out, it only confirms it now and then.
 */
export function trustedFix(fix: Fix, latest: Sighting | undefined, now: number): Fix | undefined {
  if (!latest || fix.accuracyM <= ROUGH_FIX_M) return fix;
  if (Math.abs(now - latest.t) < STOPPED_EVERY_MS) return undefined;
  if (distanceM(latest, fix) > 2 * fix.accuracyM) return fix;
  return { ...fix, lat: latest.lat, lon: latest.lon, speedKmh: 0 };
}
