import { routingApi } from '@dustline/core/api/routing';
import { lengthM } from '@dustline/core/geo/line';
import {
  distanceM,
  toLatLon,
  toLinePoint,
  type LatLon,
  type LinePoint,
} from '@dustline/core/geo/point';
import { measureLine, steepStretches } from '@dustline/core/route/grade';
import { readGraph } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import type { RidingProfile } from '@dustline/core/schemas/route';
import { practiceLine, spots } from '@dustline/dev/region/practiceSpots';
import { apiClient } from '@dustline/dev/server/apiClient';
import type { TestRider } from '@dustline/dev/server/testLogins';
import { testServer } from './support/server';

const server = testServer();
let rider: TestRider;
beforeAll(async () => {
  rider = await server.signUp('Marta');
});

const leg = (from: LatLon, to: LatLon, profile?: RidingProfile) =>
  rider.call(routingApi.leg, { body: { from, to, profile } });
const drape = async (geometry: LinePoint[], densify = false) =>
  (await rider.call(routingApi.elevation, { body: { geometry, densify } })).geometry;
const withoutHeights = (line: LinePoint[]) => line.map(toLatLon).map(toLinePoint);
const zigzag = (a: LinePoint, b: LinePoint, length: number) =>
  Array.from({ length }, (_, i) => (i % 2 ? a : b));

describe('a leg', () => {
  test('takes the gravel unless it is asked to keep to the road', async () => {
    const surfaces = async (profile?: RidingProfile) =>
      (await leg(spots.vallpols, spots.aiguaclara, profile)).guide.surfaces.map(
        ({ surface }) => surface,
      );
    expect(await surfaces()).toEqual(['paved', 'gravel', 'paved']);
    expect(await surfaces('road')).toEqual(['paved']);
  });

  test('warns of the 15% climb and the 20% pitch, and not of the hill over the tunnel', async () => {
    const steep = async (from: LatLon, to: LatLon) =>
      steepStretches((await leg(from, to)).geometry, 12);
    expect(await steep(spots.climbTurn, spots.viewpoint)).toMatchObject([
      { gradePct: expect.closeTo(15, 0) },
    ]);
    expect(await steep(spots.forestTurn, spots.pasture)).toMatchObject([
      { gradePct: expect.closeTo(19, 0) },
    ]);
    expect(await steep(spots.vallpols, spots.santGenis)).toEqual([]);
  });

  test('climbs twelve hairpins without a cue', async () => {
    const {
      guide,
      geometry,
      distanceM: legM,
    } = await leg(spots.hairpinsFoot, spots.hairpinsTop, 'road');
    expect(guide.cues).toEqual([]);
    expect(legM).toBeCloseTo(lengthM(geometry), 0);
    expect(legM).toBeCloseTo(lengthM(practiceLine('hairpins')), -1);
  });

  test.each([
    ['outside', 'outside_region'],
    ['wilderness', 'no_way_nearby'],
    ['quarry', 'no_path'],
  ] as const)('to or from the %s is refused as %s', async (spot, code) => {
    await expect(leg(spots.vallpols, spots[spot])).rejects.toMatchObject({ code });
    await expect(leg(spots[spot], spots.vallpols)).rejects.toMatchObject({ code });
  });

  test('needs a session and a known profile', async () => {
    const body = { from: spots.vallpols, to: spots.pass };
    await expect(apiClient(server.url)(routingApi.leg, { body })).rejects.toMatchObject({
      code: 'unauthorized',
    });
    await expect(leg(body.from, body.to, 'tank' as RidingProfile)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('can be asked for 600 times in a minute', async () => {
    for (let asked = 0; asked < 600; asked += 20) {
      const batch = Array.from({ length: 20 }, () => leg(spots.tunnelWest, spots.tunnelEast));
      await expect(Promise.all(batch)).resolves.toHaveLength(20);
    }
  });
});

describe('loops', () => {
  const loops = (body: object) =>
    rider.call(routingApi.loops, { body: { from: spots.vallpols, ...body } });

  test('come back to the door by dirt in the hour asked for, the same each time', async () => {
    const answer = await loops({ durationS: 3600 });
    expect(answer.loops).toHaveLength(3);
    for (const { geometry, durationS, dirtM } of answer.loops) {
      expect(distanceM(toLatLon(geometry.at(-1)), spots.vallpols)).toBeLessThan(1);
      expect(durationS / 3600).toBeCloseTo(1, 1);
      expect(dirtM).toBeGreaterThan(5000);
    }
    expect(await loops({ durationS: 3600 })).toEqual(answer);
  });

  test.each([
    [{}, 'Give either distanceM or durationS'],
    [{ distanceM: 40_000, durationS: 3600 }, 'Give either distanceM or durationS'],
    [{ distanceM: 40_000, date: '2027-02-30' }, 'date: Give a real date'],
    [{ distanceM: 40_000, from: spots.outside }, 'outside the area'],
  ])('%j is refused', (body, message) => expect(loops(body)).rejects.toThrow(message));
});

test('the way to tarmac from the ford ends on the valley road', async () => {
  const { geometry } = await rider.call(routingApi.tarmac, { body: { from: spots.ford } });
  expect(distanceM(toLatLon(geometry[geometry.length - 1]), spots.gravelTurn)).toBeLessThan(1);
});

describe('elevation', () => {
  const [town, pass, outside] = [spots.vallpols, spots.pass, spots.outside].map(toLinePoint);

  test('fills only the heights that are missing and known', async () => {
    const given: LinePoint = [town[0], town[1], 0];
    expect(await drape([given, pass, outside])).toEqual([
      given,
      [pass[0], pass[1], expect.closeTo(1820, -1)],
      outside,
    ]);
  });

  test('shows the ground that a straight leg crosses', async () => {
    const { distanceM: legM, ascentM } = measureLine(await drape([town, pass], true));
    expect(legM).toBeCloseTo(lengthM([town, pass]), 0);
    expect(ascentM).toBeGreaterThan(850);
  });

  test('adds few points to a line that goes round the world', async () => {
    expect((await drape(zigzag(town, [-42, -178], 2000), true)).length).toBeLessThanOrEqual(4000);
  });
});

describe('matching', () => {
  test('tells an imported line of its ban, and gives it the heights of the ways under it', async () => {
    const line = practiceLine('tunnel', 'fromTunnel', 'grade2', 'banned');
    const { guide, heights } = await rider.call(routingApi.match, {
      body: { geometry: withoutHeights(line) },
    });
    expect(guide.cues.map(({ road }) => road)).toEqual([
      'Pista dels Pastors',
      'Camí de la Reserva',
    ]);
    expect(guide.cautions).toMatchObject([
      { kind: 'closed', lengthM: expect.closeTo(lengthM(practiceLine('banned')), -1) },
    ]);
    expect(heights).toEqual(line.map((point) => expect.closeTo(point[2] as number, -1)));
  });

  test('a line outside the region is off the map', async () => {
    const body = { geometry: zigzag([10, 179.9], [10, -179.9], 2) };
    expect(await rider.call(routingApi.match, { body })).toMatchObject({
      guide: { surfaces: [{ surface: 'off-map' }] },
      heights: [null, null],
    });
  });
});

test('an extract is the size that was promised, and gives the leg that the server gives', async () => {
  const request = { from: spots.vallpols, to: spots.aiguaclara, profile: 'trail' } as const;
  const planned = await rider.call(routingApi.leg, { body: request });
  const body = { geometry: planned.geometry };
  const bytes = new Uint8Array(
    Buffer.from((await rider.call(routingApi.graph, { body })).graph, 'base64'),
  );
  expect(await rider.call(routingApi.graphSize, { body })).toEqual({ bytes: bytes.length });
  expect(new Router(readGraph(bytes.buffer), { covers: () => true }).leg(request)).toEqual(planned);
});

test.each(['match', 'graph', 'graphSize'] as const)(
  '%s refuses a line of absurd length',
  async (name) => {
    const geometry = zigzag(toLinePoint(spots.westEnd), toLinePoint(spots.eastEnd), 5000);
    await expect(rider.call(routingApi[name], { body: { geometry } })).rejects.toMatchObject({
      code: 'too_large',
    });
  },
);

it.each([100, 5000])(
  'compresses %i points once, and only for a client that asks',
  async (count) => {
    const geometry = zigzag([1, 2, 3], [4.000001, 5.000001, 6], count);
    for (const encoding of ['gzip', 'identity']) {
      const response = await fetch(`${server.url}/route/elevation`, {
        method: 'POST',
        headers: { authorization: `Bearer ${rider.token}`, 'accept-encoding': encoding },
        body: JSON.stringify({ geometry, densify: false }),
      });
      expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
      expect((await response.json()).data).toEqual({ geometry });
    }
  },
);
