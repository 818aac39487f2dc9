import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { practicePack } from '@dustline/dev/region/packs';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { readRegionInfo, writeManifest } from '../src/manifest';
import { buildRoads, openRoads, type Roads } from '../src/roads/roads';

const SIDE = 100;
const corner = (id: number) => ({
  lat: 42 + Math.floor(id / SIDE) / 1000,
  lon: 1 + (id % SIDE) / 1000,
});
const street = (ids: number[]) => ({
  id: ids[1],
  tags: { highway: 'residential' },
  nodeIds: new Float64Array(ids),
  coordinates: new Float64Array(ids.flatMap((id) => Object.values(corner(id)))),
});
const [EDGE_OF_CITY, UP_ONE_WAY] = [SIDE ** 2 - SIDE, 2 * SIDE ** 2];

let packDir: string;
let roads: Roads;

// A city so large that searching all of it, for a way up a one-way road, is long work.
beforeAll(async () => {
  packDir = await mkdtemp(join(tmpdir(), 'dustline-roads-'));
  await cp(await practicePack(), packDir, { recursive: true });
  const across = [...Array(SIDE).keys()];
  const grid = across.flatMap((i) => [
    across.map((j) => i * SIDE + j),
    across.map((j) => j * SIDE + i),
  ]);
  const osm = {
    nodes: [],
    ways: [
      ...grid.map(street),
      { ...street([UP_ONE_WAY, EDGE_OF_CITY]), tags: { highway: 'motorway' } },
    ],
    relations: [],
    bounds: { south: 42, west: 1, north: 43, east: 2 },
  };
  const info = await readRegionInfo(packDir);
  await buildRoads(osm, () => undefined, packDir);
  await writeManifest(packDir, info);
  roads = await openRoads(packDir, () => undefined, { workerExecArgv: ['--require', 'tsx/cjs'] });
}, 300_000);

afterAll(async () => {
  await roads.close();
  await rm(packDir, { recursive: true });
});

const leavesMainThreadFree = (work: Promise<unknown>) =>
  Promise.race([work.then(() => false), nextTurn(true)]);

test('a short search is answered at once', async () => {
  const leg = roads.ask('leg', { from: corner(0), to: corner(505), profile: 'road' });
  expect(await leavesMainThreadFree(leg)).toBe(false);
});

test('a long search moves to a worker, and its refusal comes back with its reason', async () => {
  const leg = roads.ask('leg', { from: corner(0), to: corner(UP_ONE_WAY), profile: 'road' });
  expect(await leavesMainThreadFree(leg)).toBe(true);
  await expect(leg).rejects.toMatchObject({ code: 'no_path' });
});

test('lines wait for a worker, and past the length of its queue are refused', async () => {
  const geometry = practiceLine('tunnel');
  const matches = Array.from({ length: 40 }, () =>
    roads.askAboutLine('match', JSON.stringify({ geometry })).then(
      () => 'matched',
      ({ code }) => code,
    ),
  );
  expect(await leavesMainThreadFree(matches[0])).toBe(true);
  expect(new Set(await Promise.all(matches))).toEqual(new Set(['matched', 'unavailable']));
});
