import { toLatLon } from '@dustline/core/geo/point';
import { decodeLine } from '@dustline/core/geo/polyline';
import { centrelineOf } from '@dustline/core/offline/centreline';
import { placeAlong } from '@dustline/core/route/corridor';
import { measureDetours } from '@dustline/core/route/detourLengths';
import { fuelGaps, fuelStops, longestGap } from '@dustline/core/route/fuelRange';
import { extractCorridor } from '@dustline/core/routing/extract';
import { graphOf, readGraph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { finish } from '@dustline/core/steps';
import { andorraPack } from '@dustline/dev/region/packs';
import { describeWith } from '../../core/test/support/needs';
import { readPlaces } from '../src/places/places';
import { readGraphFile } from '../src/roads/graphFile';
import { sketch } from './support/sketch';

async function fuelAlong(router: Router, line, stations) {
  const found = finish(placeAlong(line, stations, () => true));
  const pois = await measureDetours(line, found.pois, async (question) =>
    router.turnOffs({ ...question, polyline: decodeLine(question.polyline) }),
  );
  return { ...found, pois };
}

const km = (metres) => Math.round(metres / 100) / 10;

/** Each stop at the station F: the turn-off, the ride there and the ride back, in kilometres. */
async function stops(map: ReturnType<typeof sketch>, route: string) {
  const { pois } = await fuelAlong(map.router, map.line(route), [{ id: 'F', ...map.places.F }]);
  return pois.map(({ access, atM, thereM, backM }) =>
    access === 'road' ? [atM, thereM, backM].map(km) : access,
  );
}

describe('a station below the road', () => {
  const drawing = `
    A    B              X         C


         D              F`;
  const map = sketch(drawing, { ABXC: {}, BDF: {} });

  it('is where its road turns off, on the way out and on the way back', async () => {
    expect(await stops(map, 'ACA')).toEqual([
      [0.5, 1.8, 1.8],
      [5.5, 1.8, 1.8],
    ]);
  });

  it('is reached from the start of a route that begins past the turn-off', async () => {
    expect(await stops(map, 'XC')).toEqual([[0, 3.3, 3.3]]);
  });

  it('is no detour once the route calls at it', async () => {
    expect(await stops(map, 'ABDFDBC')).toEqual([[2.3, 0, 0]]);
  });

  it('is listed but out of reach if its road is shut', async () => {
    const shut = sketch(drawing, { ABXC: {}, BDF: { access: 'private' } });
    expect(await stops(shut, 'AC')).toEqual(['none']);
  });
});

it('meets a roadside station on every lap, and just after turning round', async () => {
  const map = sketch('A    F    B\n\n\n\n\nD         C', { AFB: {}, BCDA: {} });
  expect((await stops(map, 'ABCDAB')).map(String)).toEqual(['0.5,0,0', '3.5,0,0']);
  expect((await stops(map, 'ABA')).map(String)).toEqual(['0.5,0,0', '1.5,0,0']);
});

it('rides round to a station on the other carriageway, and back', async () => {
  const oneway = { oneway: 'yes' };
  const map = sketch('A    B         C    D\n     H    F    G', {
    ABCD: oneway,
    CGFHB: oneway,
    DA: oneway,
  });
  expect(await stops(map, 'AD')).toEqual([[1.5, 0.6, 1.6]]);
});

it('leaves a straight leg where it crosses the road to the station', async () => {
  const map = sketch('     C\n\nA         B\n\n\n\n     F', { CF: {} });
  expect(await stops(map, 'AB')).toEqual([[0.5, 0.4, 0.4]]);
});

describe('a station over a tunnel', () => {
  const drawing = `
             T   U

    A    B     F     C    D

         E     G`;
  it.each([
    ['BC', 'a line in the tunnel'],
    ['BTUC', 'a recording that jumps from mouth to mouth'],
  ])('(%s) is reached from the mouth by %s', async (tunnel) => {
    const map = sketch(drawing, { AB: {}, [tunnel]: { tunnel: 'yes' }, CD: {}, BEGF: {} });
    expect(await stops(map, 'AD')).toEqual([[0.5, 1, 1]]);
    const { D, F } = map.places;
    const leg = map.router.nearest({ from: D, places: [F], profile: 'road' });
    expect(map.spell(leg.geometry)).toMatch(/BEGF$/);
  });
});

it('takes the station that is soonest reached for the nearest, however many are closer', () => {
  const map = sketch('A       F  B\n\n12345      C', { AFB: {}, BC54321: {} });
  const places = [...'12345F'].map((name) => map.places[name]);
  const leg = map.router.nearest({ from: map.places.A, places, profile: 'offroad' });
  expect(map.spell(leg.geometry)).toBe('AF');
});

describeWith('shared data')('fuel in Andorra', () => {
  /** As the server measures it, which a ride pack must agree with. */
  async function fuelThrough(...waypoints) {
    const pack = await andorraPack();
    const graph = graphOf(await readGraphFile(pack));
    const stations = [];
    for await (const places of readPlaces(pack))
      stations.push(...places.filter(({ kind }) => kind === 'fuel'));
    const router = new Router(graph, { covers: () => true });
    const line = waypoints
      .slice(1)
      .flatMap(
        (to, i) =>
          router.leg({ from: toLatLon(waypoints[i]), to: toLatLon(to), profile: 'road' }).geometry,
      );
    const packed = new Router(readGraph(extractCorridor(graph, centrelineOf(line))), {
      covers: () => true,
    });
    const fuel = await fuelAlong(router, line, stations);
    expect(fuelStops(await fuelAlong(packed, line, stations))).toEqual(fuelStops(fuel));
    return fuel;
  }

  it('is 7 to 8 km on from km 12 of the Coll d’Ordino', async () => {
    const fuel = await fuelThrough([42.5562, 1.5332], [42.556, 1.5722], [42.5667, 1.5996]);
    const next = fuelStops(fuel).find(({ atM }) => atM > 12_000)!;
    expect(next.atM + next.thereM - 12_000).toBeCloseTo(7500, -3);
    expect(longestGap(fuelGaps(fuel)).rideM).toBeGreaterThan(19_000);
  });

  it('is over 5 km away on the pass above the Envalira tunnel', async () => {
    const { pois } = await fuelThrough([42.577, 1.667], [42.5505, 1.7365]);
    const above = pois.filter(({ name }) => name === 'Elf' || name === 'Total');
    expect(above.map(({ offsetM, thereM }) => [km(offsetM), km(thereM)])).toEqual([
      [0.4, 5.7],
      [0.5, 5.2],
    ]);
  });
});
