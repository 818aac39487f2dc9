import type { Fix } from '@dustline/core/geo/fix';
import { fixAgeMs, timeArrival, trustedFix, type FixArrival } from '@dustline/core/live/presence';
import { extendTrail, MOVING_KMH, type Sightings } from '@dustline/core/live/trail';
import { AT_REST, trackMotion } from '@dustline/core/navigation/motion';
import { createQueue } from '@dustline/core/queue';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dustline/core/time';
import { createPositionStore, type OwnFix } from '../../stores/positionStore';
import type { Basics } from '../basics';
import type { Link } from '../net/link.service';
import { measureRollback } from '../runtime/clockRollback';
import { createEvent } from '../runtime/event.service';
import { createGps } from './gps.service';
import { runStoppedNotice } from './stoppedNotice.service';

const FRESH_FIX_MS = 30 * SECOND_MS;
const RIDING = { leastKmh: 10, longestStopMs: 5 * MINUTE_MS };

export type Position = ReturnType<typeof createPosition>;

/** Passes each fix once and in order, and starts afresh when the GPS's or the phone's clock goes back. */
function createFixGate(): (fix: Fix, now: number) => boolean {
  let last = { t: 0, passedAt: 0 };
  return ({ t }, now) => {
    const passes = t > last.t || t < last.t - HOUR_MS / 2 || now < last.passedAt;
    if (passes) last = { t, passedAt: now };
    return passes;
  };
}

export function createPosition(needs: Basics & { link: Link }) {
  const { runtime, link } = needs;
  const store = createPositionStore();
  const arrived = createEvent<OwnFix[]>(runtime);
  const enqueue = createQueue();
  const rollbackMs = measureRollback(runtime.now);
  // The screen's watch can be ahead of a batch that the task held back, which a recording still needs.
  const [isLatest, isUnheard] = [createFixGate(), createFixGate()];
  let arrival: FixArrival | undefined;
  let latest: OwnFix | undefined;
  let trail: Sightings = [];
  let rodeAt = -Infinity;

  function keepAges(): void {
    const backMs = rollbackMs();
    if (backMs === 0) return;
    trail = trail.map((sighting) => ({ ...sighting, t: sighting.t - backMs }));
    latest &&= { ...latest, takenAt: latest.takenAt - backMs };
  }

  function follow(fix: Fix, ageMs: number, now: number): OwnFix {
    const own = { ...fix, takenAt: now - ageMs, motion: latest?.motion ?? AT_REST };
    if ((fix.lat === 0 && fix.lon === 0) || !isLatest(fix, now)) return own;
    own.takenAt = Math.max(own.takenAt, latest?.takenAt ?? -Infinity);
    latest = own;
    const trusted = trustedFix(fix, trail.at(-1), now);
    if (!trusted) return own;
    own.motion = trackMotion(own.motion, trusted);
    const { speedKmh, headingDeg = null } = own.motion;
    if (speedKmh >= RIDING.leastKmh) rodeAt = own.takenAt;
    trail = extendTrail(trail, {
      lat: trusted.lat,
      lon: trusted.lon,
      t: own.takenAt,
      headingDeg: speedKmh >= MOVING_KMH ? headingDeg : null,
      speedKmh,
    });
    return own;
  }

  function read(fixes: Fix[]): OwnFix[] {
    keepAges();
    const [now, newest] = [runtime.now(), fixes[fixes.length - 1]];
    arrival = timeArrival(arrival, newest, now);
    const ageMs = arrival.isLive ? 0 : fixAgeMs(newest, now, now - link.clockLeadMs());
    const own = fixes.map((fix) => follow(fix, ageMs + newest.t - fix.t, now));
    if (latest !== store.getState().fix) store.setState({ fix: latest });
    return own;
  }

  /** Takes a batch from the background task, and resolves once the features have stored it. */
  const receiveFixes = (batch: Fix[]): Promise<void> =>
    enqueue(async () => {
      const fixes = [...batch]
        .sort((a, b) => a.t - b.t)
        .filter((fix) => isUnheard(fix, runtime.now()));
      if (fixes.length > 0 && !runtime.signal.aborted) await arrived.emit(read(fixes));
    });

  /** The way that the rider came, by the fixes that are good enough to tell others. */
  function ownTrail(): Sightings {
    keepAges();
    return trail;
  }

  // Only the task's heights are known to be above sea level.
  const gps = createGps(needs, store, ({ ele: _ele, ...fix }) =>
    store.getState().tracking ? read([fix]) : receiveFixes([fix]),
  );
  runStoppedNotice(needs, store);
  runtime.add({
    tick(now) {
      const riding = Math.abs(now - rodeAt) < RIDING.longestStopMs;
      if (riding !== store.getState().riding) store.setState({ riding });
    },
  });

  return {
    ...gps,
    store,
    /** Every fix: in order, never repeated, one batch at a time. */
    onFixes: arrived.on,
    /** Where the rider is, if the phone has known lately. */
    freshFix(): OwnFix | undefined {
      keepAges();
      return latest && runtime.now() - latest.takenAt < FRESH_FIX_MS ? latest : undefined;
    },
    ownTrail,
    ownSighting: () => ownTrail().at(-1),
    receiveFixes,
  };
}
