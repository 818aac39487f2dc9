import { setMaxListeners } from 'node:events';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Piscina } from 'piscina';
import { practicePack } from '@dustline/dev/region/packs';
import { practiceLine } from '@dustline/dev/region/practiceSpots';
import { writeColumns } from '../src/columnFile';
import { readRegionInfo, writeManifest } from '../src/manifest';
import { graphPath } from '../src/roads/graphFile';
import { openRoads, type Roads } from '../src/roads/roads';
import { startThreads } from '../src/threads';
import { graphOfWays } from './support/graphOfWays';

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
  };
  const info = await readRegionInfo(packDir);
  await writeColumns(graphPath(packDir), graphOfWays(osm));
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

describe('lines', () => {
  const line = JSON.stringify({ geometry: [0, 505].map((id) => Object.values(corner(id))) });
  const tasks = jest.spyOn(Piscina.prototype, 'run');
  beforeEach(() => tasks.mockClear());

  test('of 36 abandoned matches, only the one that had begun is worked on', async () => {
    const gone = new AbortController();
    setMaxListeners(0, gone.signal);
    const caller = { network: 'hotel', riderId: 'ana', signal: gone.signal };
    const matches = Array.from({ length: 36 }, () => roads.askAboutLine('match', line, caller));
    expect(await leavesMainThreadFree(matches[0])).toBe(true);
    gone.abort();
    await Promise.allSettled(matches);
    expect(tasks).toHaveBeenCalledTimes(1);
  });

  test('one corridor serves sixty riders, and one who comes later', async () => {
    const ask = (rider: number, json = line) =>
      roads.askAboutLine('graph', json, { network: 'hotel', riderId: `rider ${rider}` });
    const graphs = await Promise.all(Array.from({ length: 60 }, (_, rider) => ask(rider)));
    expect(new Set([...graphs, await ask(60)]).size).toBe(1);
    expect(tasks).toHaveBeenCalledTimes(1);
    expect(await ask(0, JSON.stringify({ geometry: practiceLine('tunnel') }))).not.toBe(graphs[0]);
  });
});

test('a task that never ends is stopped at its deadline, and so is the one behind it', async () => {
  const filename = join(packDir, 'endless.js');
  await writeFile(filename, 'module.exports = () => new Promise(() => {})');
  const threads = startThreads<{ spin(): void }>({ filename, maxThreads: 1, deadlineMs: 50 }, {});
  const outcomes = await Promise.allSettled([1, 2].map(() => threads.for().run('spin')));
  expect(outcomes).toMatchObject(Array(2).fill({ reason: { code: 'unavailable' } }));
  await threads.close();
});
