import { CommunityTracker } from '../../src/community/communityTracker';
import { cumulativeM, evenlySpaced, lengthM, pointAt } from '../../src/geo/line';
import type { LineIndex } from '../../src/geo/lineIndex';
import {
  bearingDeg,
  RADIANS,
  toLatLon,
  toLinePoint,
  travel,
  wrapDegrees,
  type LinePoint,
} from '../../src/geo/point';
import { logOncoming, oncomingDistanceM, type OncomingLog } from '../../src/live/oncoming';
import { extendTrail, type Sightings } from '../../src/live/trail';
import { memoize } from '../../src/memoize';
import type { Graph } from '../../src/routing/graph';
import { at } from './lines';
import { seededRandom } from './random';

/** A valley road, 12 hairpins of 12 m radius on legs of 250 m, and a road over the top. */
export function hairpinPass(): LinePoint[] {
  const points = [at(-6000, 0)];
  let northM = 0;
  for (let bend = 0; bend < 12; bend++) {
    const side = bend % 2 ? -1 : 1;
    for (let angle = 0; angle <= Math.PI + 0.01; angle += Math.PI / 8) {
      points.push(at(side * (125 + 12 * Math.sin(angle)), northM + 12 - 12 * Math.cos(angle)));
    }
    northM += 44;
  }
  return [...points, at(125, northM), at(8000, northM)].map(toLinePoint);
}

/** The speed every 5 m along a line. */
export const briskKmh = memoize((line: LinePoint[]) => {
  const places = evenlySpaced(line, Math.round(lengthM(line) / 5) + 1).map(toLatLon);
  const squares = places.map((place, i) => {
    const [before, after] = [places[i - 4], places[i + 4]];
    const turnDeg = before && after && bearingDeg(place, after) - bearingDeg(before, place);
    return Math.min(30.5 ** 2, (6 * 20) / Math.abs(wrapDegrees(turnDeg ?? 0) * RADIANS));
  });
  for (let pass = 0; pass < 2; pass++) {
    squares.reverse();
    for (let i = 1; i < squares.length; i++) squares[i] = Math.min(squares[i], squares[i - 1] + 40);
  }
  return squares.map((square) => 3.6 * Math.sqrt(square));
});

interface ConvoyRider {
  startM: number;
  direction?: number;
  turnsBackAtS?: number;
  /** Whether the others get the position that this rider sends at a given second. */
  heard?: (second: number) => boolean;
}

export interface Ride {
  seconds: number;
  seed?: number;
  route?: LineIndex;
  roads?: Graph;
  /** Multiplies every GPS error. */
  noise?: number;
  /** As fast as a good rider goes: up to 110 km/h, with two thirds of what tyres can give. */
  brisk?: boolean;
}

interface Alert {
  second: number;
  about: number[];
  aheadM: number;
}

/**
 * Rides everyone along a line, slowing for bends, and gives each second's fixes, with a GPS error
 * that drifts by 4 m and jitters by 2 m on each axis. Every fifth is sent to the others.
 */
export function* convoyFixes(
  line: LinePoint[],
  plan: ConvoyRider[],
  { seconds, seed = 1, noise = 1, brisk }: Ride,
) {
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const distances = cumulativeM(line);
  const placeAt = (atM: number) => toLatLon(pointAt(line, distances, atM));
  const headingAt = (atM: number) => bearingDeg(placeAt(atM - 2), placeAt(atM + 2));
  const riders = plan.map((rider) => ({
    direction: 1,
    ...rider,
    atM: rider.startM,
    drift: [4 * normal(), 4 * normal()],
  }));

  for (let second = 0; second < seconds; second++) {
    yield riders.map((rider, index) => {
      if (second === rider.turnsBackAtS) rider.direction *= -1;
      const bend = Math.abs(wrapDegrees(headingAt(rider.atM + 20) - headingAt(rider.atM - 20)));
      const paceKmh = brisk
        ? (briskKmh(line)[Math.round(rider.atM / 5)] ?? 20)
        : bend > 45
          ? 20
          : 42;
      const turning = Math.abs(second - (rider.turnsBackAtS ?? Infinity)) < 4;
      const speedKmh = turning ? 5 : paceKmh + 2 * normal();
      rider.atM += (rider.direction * speedKmh) / 3.6;
      rider.drift = rider.drift.map((metres) => 0.98 * metres + 0.8 * normal());
      const [eastM, northM] = rider.drift.map((metres) => noise * (metres + 2 * normal()));
      const courseDeg = headingAt(rider.atM) + (rider.direction < 0 ? 180 : 0);
      const headingDeg = (courseDeg + 4 * noise * normal() + 360) % 360;
      const { lat, lon } = travel(travel(placeAt(rider.atM), 90, eastM), 0, northM);
      return {
        sighting: { lat, lon, t: second * 1000, headingDeg, speedKmh },
        atM: rider.atM,
        isSent: (second + index) % 5 === 0 && (rider.heard?.(second) ?? true),
        alertAbout: (about: number[]): Alert => ({
          second,
          about,
          aheadM: (riders[about[0]].atM - rider.atM) * rider.direction,
        }),
      };
    });
  }
}

/** Each rider's alerts, as the phones of a group raise them. */
export function rideConvoy(line: LinePoint[], plan: ConvoyRider[], ride: Ride) {
  const phones = plan.map(() => ({
    own: [] as Sightings,
    sent: [] as Sightings,
    log: {} as OncomingLog,
    alerts: [] as Alert[],
  }));
  for (const fixes of convoyFixes(line, plan, ride)) {
    const { t } = fixes[0].sighting;
    phones.forEach((phone, i) => {
      phone.own = extendTrail(phone.own, fixes[i].sighting);
      if (fixes[i].isSent) phone.sent = extendTrail(phone.sent, fixes[i].sighting);
    });
    phones.forEach((phone, i) => {
      const about = phones.flatMap((other, index) =>
        other !== phone &&
        fixes[index].isSent &&
        oncomingDistanceM(phone.own, other.sent, t, ride) !== null
          ? index
          : [],
      );
      const { log, warn } = logOncoming(phone.log, about.map(String), t);
      phone.log = log;
      if (warn) phone.alerts.push(fixes[i].alertAbout(about));
    });
  }
  return phones.map(({ alerts }) => alerts);
}

/** Each rider's alerts, as the server gives them to strangers in the community. */
export function rideStrangers(line: LinePoint[], plan: ConvoyRider[], ride: Ride) {
  const tracker = new CommunityTracker(ride.roads!, () => true);
  const alerts = plan.map((): Alert[] => []);
  for (const fixes of convoyFixes(line, plan, ride)) {
    fixes.forEach(({ sighting, isSent }, i) => {
      if (!isSent) return;
      for (const encounter of tracker.report(String(i), sighting, sighting.t) ?? []) {
        const warned = Number(encounter.userId);
        if (!tracker.admit(encounter, sighting.t)) continue;
        alerts[warned].push(fixes[warned].alertAbout(encounter.strangerIds.map(Number)));
      }
    });
  }
  return alerts;
}
