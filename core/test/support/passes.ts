import { lengthM } from '../../src/geo/line';
import type { LinePoint } from '../../src/geo/point';
import type { Graph } from '../../src/routing/graph';
import { Router } from '../../src/routing/router';
import type { Ride, rideConvoy } from './convoy';
import { seededRandom } from './random';

const FOOT_AND_TOP = {
  "Coll d'Ordino": [42.5562, 1.5335, 42.5561, 1.5722],
  "Port d'Envalira": [42.5545, 1.6925, 42.54, 1.7197],
  'Port de Cabús': [42.5455, 1.4755, 42.5465, 1.4205],
  'Coll de la Gallina': [42.4855, 1.4855, 42.4597, 1.4497],
};

export function andorranPasses(graph: Graph) {
  const router = new Router(graph, { covers: () => true });
  return Object.entries(FOOT_AND_TOP).map(([name, [lat, lon, toLat, toLon]]) => ({
    name,
    line: router.leg({ from: { lat, lon }, to: { lat: toLat, lon: toLon }, profile: 'road' })
      .geometry,
  }));
}

/** A warning any later than this, by road, is of no use. */
const IN_TIME_M = 50;

/**
 * Rides pairs from random places on a road, with no route and no trail: some the same way for two
 * minutes, 100 to 1,500 m apart, and as many head-on from 400 m (800 if brisk) to 1,500 m.
 */
export function ridePairs(
  line: LinePoint[],
  ride: typeof rideConvoy,
  { pairs, seed, ...conditions }: Partial<Ride> & { pairs: number; seed: number },
) {
  const random = seededRandom(seed);
  const totalM = lengthM(line);
  const bothWays = [line, [...line].reverse()];
  const run = (road: LinePoint[], nearestM: number, direction: number) => {
    const apartM = nearestM + random() * (1500 - nearestM);
    const startM = random() * (totalM - apartM - (direction > 0 ? 1500 : 0));
    const plan = [{ startM }, { startM: startM + apartM, direction }];
    return ride(road, plan, { ...conditions, seconds: 120, seed: random() * 2 ** 32 });
  };
  const tally = { warnedSameWay: 0, missedHeadOn: 0, noticesM: [] as number[] };
  for (let pair = 0; pair < pairs; pair++) {
    const road = bothWays[pair % 2];
    if (run(road, 100, 1).flat().length > 0) tally.warnedSameWay++;
    const noticeM = Math.min(
      ...run(road, conditions.brisk ? 800 : 400, -1).map(([first]) => first?.aheadM ?? 0),
    );
    if (noticeM < IN_TIME_M) tally.missedHeadOn++;
    tally.noticesM.push(noticeM);
  }
  return tally;
}
