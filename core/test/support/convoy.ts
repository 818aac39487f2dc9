import { cumulativeM, pointAt } from '../../src/geo/line';
import type { LineIndex } from '../../src/geo/lineIndex';
import {
  bearingDeg,
  toLatLon,
  toLinePoint,
  travel,
  wrapDegrees,
  type LinePoint,
} from '../../src/geo/point';
import { logOncoming, oncomingDistanceM, type OncomingLog } from '../../src/live/oncoming';
import { extendTrail, type Trail } from '../../src/live/trail';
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

interface ConvoyRider {
  startM: number;
  direction?: number;
  turnsBackAtS?: number;
  /** Whether the others get the position that this rider sends at a given second. */
  heard?: (second: number) => boolean;
}

/**
 * Rides everyone along a line, slowing for bends. Each knows their own position every second and
 * the others' every five, with a GPS error that drifts by 4 m and jitters by 2 m on each axis.
 */
export function rideConvoy(
  line: LinePoint[],
  plan: ConvoyRider[],
  { seconds, seed = 1, route }: { seconds: number; seed?: number; route?: LineIndex },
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
    own: [] as Trail,
    sent: [] as Trail,
    log: {} as OncomingLog,
    alerts: [] as { second: number; about: number[]; aheadM: number }[],
  }));

  for (let second = 0; second < seconds; second++) {
    const t = second * 1000;
    riders.forEach((rider, index) => {
      if (second === rider.turnsBackAtS) rider.direction *= -1;
      const bend = Math.abs(wrapDegrees(headingAt(rider.atM + 20) - headingAt(rider.atM - 20)));
      const turning = Math.abs(second - (rider.turnsBackAtS ?? Infinity)) < 4;
      const speedKmh = turning ? 5 : (bend > 45 ? 20 : 42) + 2 * normal();
      rider.atM += (rider.direction * speedKmh) / 3.6;
      rider.drift = rider.drift.map((metres) => 0.98 * metres + 0.8 * normal());
      const [eastM, northM] = rider.drift.map((metres) => metres + 2 * normal());
      const headingDeg = headingAt(rider.atM) + (rider.direction < 0 ? 180 : 0) + 4 * normal();
      const { lat, lon } = travel(travel(placeAt(rider.atM), 90, eastM), 0, northM);
      const sighting = { lat, lon, t, headingDeg, speedKmh };
      rider.own = extendTrail(rider.own, sighting);
      if ((second + index) % 5 === 0 && (rider.heard?.(second) ?? true)) {
        rider.sent = extendTrail(rider.sent, sighting);
      }
    });
    for (const rider of riders) {
      const about = riders.flatMap((other, index) =>
        other !== rider &&
        other.sent.at(-1)?.t === t &&
        oncomingDistanceM(rider.own, other.sent, t, route) !== null
          ? index
          : [],
      );
      const { log, warn } = logOncoming(rider.log, about.map(String), t);
      rider.log = log;
      if (!warn) continue;
      const aheadM = (riders[about[0]].atM - rider.atM) * rider.direction;
      rider.alerts.push({ second, about, aheadM });
    }
  }
  return riders.map((rider) => rider.alerts);
}
