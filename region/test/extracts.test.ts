import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { covers } from '@dustline/core/geo/coverage';
import { mercatorLon, tileAt } from '@dustline/core/map/mercator';
import { extractCorridor } from '@dustline/core/routing/extract';
import { graphOf } from '@dustline/core/routing/graph';
import { Router } from '@dustline/core/routing/router';
import { encodeOsm } from '@dustline/dev/region/encodeOsm';
import { seededRandom } from '../../core/test/support/random';
import { buildPack } from '../src/build';
import { describeProgress, progressOf } from '../src/building/progress';
import { readRegionInfo } from '../src/manifest';
import { readCells, wholeTheme } from '../src/osm/sortedMap';
import { withMap } from '../src/osm/withMap';
import { readSources } from '../src/readSources';
import { readGraphFile } from '../src/roads/graphFile';
import { missingTerrain } from '../src/terrain/missingTerrain';
import { unitsPerPoint, WORLD_UNITS } from '../src/tiles/featureTable';
import { contentReader } from '../src/tiles/draw/content';
import { findLabels } from '../src/tiles/findFeatures';
import { labelBoxes, overlaps, toPoints } from '../src/tiles/label';
import { closeMapData, openMapData } from '../src/tiles/packFiles';
import { tileDigest } from '../src/tiles/tileDigest';
import { geoTiff, scratchFolder } from './support/rasters';

const { newDir } = scratchFolder();
const node = (id, lat, lon, tags = {}) => ({ id, lat, lon, tags });
const way = (id, nodeIds, tags: any = { highway: 'primary' }) => ({ id, nodeIds, tags });

function folder(files) {
  const dir = join(newDir(), 'sources');
  for (const [name, content] of Object.entries<any>(files)) {
    mkdirSync(dirname(join(dir, name)), { recursive: true });
    const bytes = name.endsWith('.pbf') ? encodeOsm({ relations: [], ...content }) : content;
    writeFileSync(join(dir, name), bytes);
  }
  return dir;
}

async function packOf(files, threads = 2) {
  const dir = join(newDir(), 'pack');
  await buildPack(folder(files), dir, { threads });
  return dir;
}

async function onMap(pack, ask) {
  const data = await openMapData(pack, (await readRegionInfo(pack)).coverage);
  try {
    return ask(data);
  } finally {
    closeMapData(data);
  }
}

// A border that is also an edge of the build's cells and of its label squares.
const BORDER = mercatorLon(285 / 512);
const SIDE = 12;
const random = seededRandom(1);
const corners = Array.from({ length: SIDE * SIDE }, (_, i) =>
  node(((i * 37) % 1009) + 1, 10 + Math.floor(i / SIDE) / 200, BORDER + ((i % SIDE) - 5.5) / 200),
);
const corner = (row, column) => corners[row * SIDE + column];
const streets = corners.flatMap(({ id }, i) =>
  [i % SIDE < SIDE - 1 && corners[i + 1], corners[i + SIDE]].flatMap((next, turn) =>
    next ? way(2 * i + turn + 1, [id, next.id], { highway: 'tertiary', name: `Via ${turn}` }) : [],
  ),
);
const hamlets = Array.from({ length: 150 }, (_, i) =>
  node(2000 + i, 10 + random() / 20, BORDER + (random() - 0.5) / 20, {
    place: 'hamlet',
    name: `Hamlet ${i}`,
  }),
);
const towns = [-1, 1].map((side) =>
  node(3001 + side, 10.025 + side / 100, BORDER + side / 1e4, { place: 'town', name: `T${side}` }),
);
const WHOLE = {
  nodes: [...corners, ...hamlets, ...towns, node(3010, 10.02, BORDER, { amenity: 'fuel' })],
  ways: [
    ...streets,
    way(901, [corner(0, 6).id, corner(5, 0).id, corner(9, 5).id], {}),
    way(902, [corner(9, 5).id, corner(5, 11).id, corner(0, 6).id], {}),
  ],
  relations: [
    {
      id: 1,
      tags: { type: 'multipolygon', landuse: 'forest' },
      members: [901, 902].map((ref) => ({ type: 'way', ref, role: 'outer' })),
    },
    {
      id: 2,
      tags: { type: 'restriction', restriction: 'no_left_turn' },
      members: [
        { type: 'way', ref: 11, role: 'from' },
        { type: 'node', ref: corner(0, 6).id, role: 'via' },
        { type: 'way', ref: 14, role: 'to' },
      ],
    },
  ],
};

/** One side and a strip of the other. Ways that leave it lose their nodes there. */
function sideOf(side) {
  const nodes = WHOLE.nodes.filter(({ lon }) => side * (lon - BORDER) > -0.008);
  const ways = WHOLE.ways.filter(({ nodeIds }) => nodes.some(({ id }) => nodeIds.includes(id)));
  return { ...WHOLE, nodes, ways };
}

const FAR_AWAY = {
  nodes: [node(5001, -33.5, -70.5), node(5002, -33.51, -70.5), node(5003, -33.51, -70.51)],
  ways: [way(5001, [5001, 5002]), way(5002, [5002, 5003])],
};
const NEW_PEAK = node(6000, 10.0005, BORDER - 0.027, { natural: 'peak', name: 'New' });

let merged, split, grown;
beforeAll(async () => {
  merged = await packOf({ 'all.osm.pbf': WHOLE });
  split = await packOf({ 'east.osm.pbf': sideOf(1), 'west.osm.pbf': sideOf(-1) }, 3);
  grown = await packOf({
    'all.osm.pbf': { ...WHOLE, nodes: [...WHOLE.nodes, NEW_PEAK] },
    'far.osm.pbf': FAR_AWAY,
  });
}, 300_000);

describe('several extracts', () => {
  it('that overlap give the roads, map and places of one merged file, to the byte', () => {
    const differing = readdirSync(merged).filter(
      (name) => !readFileSync(join(merged, name)).equals(readFileSync(join(split, name))),
    );
    expect(differing.filter((name) => name !== 'manifest.json')).toEqual([]);
  });

  it.each([
    ['version', { version: 2, cutAt: 5 }, { version: 3, cutAt: 4 }],
    ['day', { cutAt: 1_700_000_000 }, { cutAt: 1_800_000_000 }],
  ])('of different days give each element as the later %s has it', async (_, before, after) => {
    const older = {
      ...before,
      nodes: [node(1, 10, 20), node(2, 10.1, 20, { barrier: 'gate' }), node(4, 10, 21)],
      ways: [way(1, [1, 2]), way(2, [1, 4])],
    };
    const newer = {
      ...after,
      nodes: [node(1, 11, 20), node(2, 10.1, 20), node(3, 10.2, 20)],
      ways: [way(1, [1, 2, 3], { highway: 'track' }), way(2, [1, 4], { note: 'washed away' })],
    };
    for (const [a, b] of [
      [older, newer],
      [newer, older],
    ]) {
      const sources = await readSources(folder({ 'a.osm.pbf': a, 'b.osm.pbf': b }));
      const cells = await withMap(sources, ({ scratch }, map) => [
        ...readCells(scratch, wholeTheme(map, 'roads')),
      ]);
      expect(cells.flatMap(({ nodes }) => nodes)).toEqual([]);
      expect(
        cells.flatMap(({ ways }) => ways).map(({ tags, coordinates }) => [tags, ...coordinates]),
      ).toEqual([[{ highway: 'track' }, 11, 20, 10.1, 20, 10.2, 20]]);
    }
  });

  it('that lie far apart each have their legs and coverage, and nothing between', async () => {
    const { coverage } = await readRegionInfo(grown);
    const router = new Router(graphOf(await readGraphFile(grown)), { covers: () => true });
    const [near, [far, , farther]] = [corner(0, 0), FAR_AWAY.nodes];
    const legKm = (from, to) => router.leg({ from, to, profile: 'road' }).distanceM / 1000;
    expect(legKm(near, corner(0, 11))).toBeCloseTo(6, 0);
    expect(legKm(far, farther)).toBeCloseTo(2, 0);
    expect(() => legKm(near, far)).toThrow('No way that is open');
    const points = [near, far, { lat: -12, lon: -25 }, { lat: 10.1, lon: BORDER }];
    expect(points.map((point) => covers(coverage, point))).toEqual([true, true, false, false]);
  });
});

it('lays out labels across the edge of a square as if it were not there', async () => {
  for (const zoom of [13, 14, 15]) {
    const labels = await onMap(merged, (data) =>
      findLabels(data, zoom, [0, 0, WORLD_UNITS, WORLD_UNITS]),
    );
    const boxes = labels.flatMap((label) =>
      labelBoxes({ ...label, points: toPoints(label.parts[0], unitsPerPoint(zoom)) }).map(
        (box) => ({ label, box }),
      ),
    );
    const names = (kind) => labels.filter((label) => label.kind === kind).map(({ text }) => text);
    expect(
      boxes.filter((a) => boxes.some((b) => a.label !== b.label && overlaps(a.box, b.box))),
    ).toEqual([]);
    expect(names('town').sort()).toEqual(['T-1', 'T1']);
    expect(names('hamlet').length).toBeGreaterThan(30);
    expect(new Set(names('hamlet')).size).toBe(names('hamlet').length);
  }
});

describe('a refresh that adds a country and one peak', () => {
  it('changes the digests of the tiles that show them, and of no others', async () => {
    const changed = async (place, z) => {
      const digest = (data) =>
        tileDigest(contentReader(data)({ layer: 'topo', ...tileAt(place, z) }));
      return (await onMap(merged, digest)) !== (await onMap(grown, digest));
    };
    expect([await changed(NEW_PEAK, 16), await changed(FAR_AWAY.nodes[0], 12)]).toEqual([
      true,
      true,
    ]);
    for (const z of [8, 11, 15, 17])
      expect([z, await changed(corner(9, 9), z)]).toEqual([z, false]);
  });

  it('leaves the roads of a ride pack the same to the byte', async () => {
    const line = [corner(0, 0), corner(9, 9)].map(({ lat, lon }): [number, number] => [lat, lon]);
    const roadsOf = async (pack) =>
      Buffer.from(extractCorridor(graphOf(await readGraphFile(pack)), line));
    expect((await roadsOf(grown)).equals(await roadsOf(merged))).toBe(true);
  });
});

it('lists the terrain files that the roads need and the folder lacks', async () => {
  const fileOf = (place) => `Copernicus_DSM_COG_10_${place}_DEM`;
  const map = {
    nodes: [node(1, 0.5, -1.5), node(2, 0.5, 1.5), node(3, -0.5, -1.5), node(4, 40, 40)],
    ways: [way(1, [3, 1, 2]), way(2, [2, 4], { route: 'ferry', motorcycle: 'yes' })],
  };
  const dir = folder({
    'map.osm.pbf': map,
    [`elevation/${fileOf('N00_00_W001_00')}.tif`]: '',
    'elevation/own.tif': geoTiff({ left: 1, top: 1, step: 0.1, side: 10, valueAt: () => 5 }),
  });
  expect(await missingTerrain(dir)).toEqual(
    ['N00_00_E000_00', 'N00_00_W002_00', 'S01_00_W002_00']
      .map(fileOf)
      .map((name) => `https://copernicus-dem-30m.s3.amazonaws.com/${name}/${name}.tif`),
  );
});

it('tells how far a build is, and the time left once it can judge', () => {
  const lineAt = (done, elapsedS) =>
    describeProgress(progressOf(new Set(['terrain', 'index']), done, elapsedS));
  expect(lineAt(0.01, 5)).toBe('  1%  Reading the map');
  expect(lineAt(0.25, 100)).toBe(' 25%  Reading the map, about 5 min left');
  expect(lineAt(0.9, 100)).toBe(' 90%  Reading the map, about 15 s left');
});
