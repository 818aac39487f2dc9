import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { covers } from '@dustline/core/geo/coverage';
import { distanceM } from '@dustline/core/geo/point';
import { encodeOsm } from '@dustline/dev/region/encodeOsm';
import { ANDORRA_SOURCES, practicePack } from '@dustline/dev/region/packs';
import { sourceRoads } from '@dustline/dev/region/sourceRoads';
import { describeWith } from '../../core/test/support/needs';
import { buildPack } from '../src/build';
import { readRegionInfo } from '../src/manifest';
import { coverageOf } from '../src/osm/coverage';
import { readCells, wholeTheme } from '../src/osm/sortedMap';
import { withMap } from '../src/osm/withMap';
import { findPlaces } from '../src/places/findPlaces';
import { readSources } from '../src/readSources';
import { openRegion } from '../src/region';

const node = (id, lat, lon, tags = {}) => ({ id, lat, lon, tags });
const way = (id, nodeIds, tags: any = { highway: 'primary' }) => ({ id, nodeIds, tags });
const extract = ({ nodes = [], ways = [], relations = [], ...header }: any = {}) =>
  encodeOsm({
    ...header,
    nodes: [node(1, 10, 20), node(2, 10.001, 20), ...nodes],
    ways: [way(1, [1, 2]), ...ways],
    relations,
  });

let root: string, sources: string, pack: string;
function write(path, content) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}
const ask = async (dir, question) => withMap(await readSources(dir), question);
const placesOf = ({ scratch }, map) => findPlaces(readCells(scratch, wholeTheme(map, 'places')));
function read(elements, question): Promise<any> {
  write('valley/map.osm.pbf', extract(elements));
  return ask(sources, question);
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'dustline-'));
  [sources, pack] = [join(root, 'valley'), join(root, 'pack')];
  write('valley/map.osm.pbf', extract());
});
afterEach(() => rmSync(root, { recursive: true }));

describe('reading sources', () => {
  it('splits a way where the border clipped it, whatever the order and size of ids', async () => {
    const big = 12_345_678_901;
    const clipped = extract({
      nodes: [node(big, -1, -2), node(-5, 3, 4), node(7, 5, 6), node(7, 5, 6), node(8, 7, 8)],
      ways: [way(2, [90, big, -5, 91, 1, 92, 7, 8, 93])],
    });
    write('valley/map.osm.pbf', clipped);
    const ways = await sourceRoads(sources);
    expect(
      ways.slice(1).map((part) => [part.id, [...part.nodeIds], [...part.coordinates]]),
    ).toEqual([
      [2, [big, -5], [-1, -2, 3, 4]],
      [2, [7, 8], [5, 6, 7, 8]],
    ]);
  });

  it('takes its name and credits from region.json, or else from the folder', async () => {
    write('valley/._map.osm.pbf', 'left by a copy');
    const map = '© OpenStreetMap contributors';
    expect(await readSources(sources)).toMatchObject({ name: 'valley', credits: { map } });
    write('valley/region.json', '\uFEFF{"name": "Vall d’Aran", "credits": {"imagery": "Mine"}}');
    expect(await readSources(sources)).toMatchObject({
      name: 'Vall d’Aran',
      credits: { map, imagery: 'Mine' },
    });
  });

  it('finds rasters in any case and at any depth, and passes over what lies beside them', async () => {
    const rasters = ['Elevation/N10E020.SRTMGL1.hgt/n10e020.HGT', 'Elevation/dem.TIFF'];
    const strays = ['.DS_Store', 'dem.TIFF.aux.xml', 'dem.vrt', '.Trash/old.tif'];
    for (const name of [
      ...rasters,
      ...strays.map((stray) => `Elevation/${stray}`),
      'imagery/README',
    ])
      write(`valley/${name}`, '');
    expect(await readSources(`${sources}/`)).toMatchObject({
      name: 'valley',
      elevationFiles: rasters.map((name) => join(sources, name)),
      imageryFiles: [],
    });
  });
});

describe('coverage', () => {
  let nextId = 100;
  /** A way and its nodes, from latitudes and longitudes in turn. A ring closes on its first node. */
  function line(tags, numbers, isRing = false) {
    const nodes = numbers.flatMap((lat, i) => (i % 2 ? [] : node(nextId++, lat, numbers[i + 1])));
    const ids = nodes.map(({ id }) => id);
    return { nodes, way: way(nextId++, isRing ? [...ids, ids[0]] : ids, tags) };
  }
  async function coverageWith(lines, { relations = [], box }: any = {}) {
    const [nodes, ways] = [lines.flatMap((part) => part.nodes), lines.map((part) => part.way)];
    const coverage = await read({ nodes, ways, relations, box }, coverageOf);
    return (lat, lon) => covers(coverage, { lat, lon });
  }
  const road = (...numbers) => line({ highway: 'track' }, numbers);
  const country = (id, ...rings) => ({
    id,
    tags: { boundary: 'administrative', admin_level: '2' },
    members: rings.map((ring) => ({ type: 'way', ref: ring.way.id, role: '' })),
  });

  it('follows a country’s border round a notch and an enclave', async () => {
    const notched = [
      9.9, 19.9, 9.9, 20.3, 10.3, 20.3, 10.3, 20.2, 10.1, 20.15, 10.3, 20.1, 10.3, 19.9,
    ];
    const border = line({}, notched, true);
    const enclave = line({}, [10.03, 20.03, 10.03, 20.09, 10.09, 20.06], true);
    const isCovered = await coverageWith(
      [border, enclave, road(10.28, 20.09, 10, 20, 10, 20.2, 10.28, 20.21)],
      { relations: [country(1, enclave), country(2, border, enclave)] },
    );
    expect([isCovered(10.28, 19.96), isCovered(10.05, 20.15)]).toEqual([true, true]);
    expect([isCovered(10.2, 20.15), isCovered(10.05, 20.06)]).toEqual([false, false]);
  });

  it('is the box that a small extract was cut to, and the roads that leave it', async () => {
    const box = { south: 9.9, west: 19.9, north: 10.2, east: 20.2 };
    const isCovered = await coverageWith([road(10, 20, 10.3, 20.3)], { box });
    expect([isCovered(9.91, 20.19), isCovered(10.25, 20.25)]).toEqual([true, true]);
    expect(isCovered(10.25, 20.1)).toBe(false);
  });

  it('is otherwise the land that roads enclose, but no empty corner and no ferry', async () => {
    const ring = Array.from({ length: 360 }, (_, i) =>
      node(10 + i, 10 + Math.sin(i / 57), 21 + Math.cos(i / 57)),
    );
    const osm = {
      nodes: [...ring, node(999, 10, 5)],
      ways: [
        way(
          2,
          ring.map(({ id }) => id),
        ),
        way(3, [1, 999], { route: 'ferry' }),
      ],
    };
    const coverage = await read(osm, coverageOf);
    expect([...ring, { lat: 10, lon: 21 }].filter((point) => !covers(coverage, point))).toEqual([]);
    expect(covers(coverage, { lat: 10.9, lon: 21.9 })).toBe(false);
    expect(covers(coverage, { lat: 10, lon: 5 })).toBe(false);
    expect(await read(osm, (_, { bounds }) => bounds.west)).toBe(20);
  });
});

describe('places', () => {
  it('gives one record for each real place, from nodes, ways and multipolygons', async () => {
    const osm = {
      nodes: [
        node(3, 10.0005, 20.0002, { amenity: 'fuel' }),
        node(4, 10.0006, 20.0002, { amenity: 'fuel', brand: 'Olís' }),
        node(5, 10.0005, 19.9996, { amenity: 'fuel', name: 'Rival' }),
        node(6, 10.0005, 20, { amenity: 'cafe', name: 'Olís' }),
        node(7, 10.1, 20, { amenity: 'fuel', access: 'private' }),
      ],
      ways: [way(2, [1, 2, 1], { amenity: 'fuel', name: 'OLIS\u0000Höfn' })],
      relations: [
        {
          id: 1,
          tags: { amenity: 'restaurant', name: 'Inn' },
          members: [{ type: 'way', ref: 1, role: 'outer' }],
        },
      ],
    };
    expect(
      (await read(osm, placesOf)).map(({ id, kind, name }) => `${id} ${kind} ${name}`).sort(),
    ).toEqual(['n5 fuel Rival', 'n6 food Olís', 'r1 food Inn', 'w2 fuel OLIS Höfn']);
  });

  it.each([
    ['', true],
    ['fuel:diesel=yes', true],
    ['fuel:lpg=yes', true],
    ['fuel:octane_95=yes fuel:cng=yes', true],
    ['fuel:octane_95=no fuel:e10=yes', true],
    ['fuel:octane_98=no', true],
    ['access=customers hgv=yes', true],
    ['access=no motorcycle=yes', true],
    ['fuel:lpg=yes fuel:octane_95=no', false],
    ['fuel:diesel=only', false],
    ['fuel:cng=yes fuel:diesel=no', false],
    ['fuel:LH2=yes fuel:h70=yes', false],
    ['fuel:octane_95=yes hgv=only', false],
    ['access=private', false],
    ['motor_vehicle=no hgv=yes', false],
    ['motorcycle=no', false],
  ])('takes a station with "%s" for fuel: %s', async (tags, counts) => {
    const pairs = `amenity=fuel ${tags}`.trim().split(' ');
    const station = node(3, 10, 20, Object.fromEntries(pairs.map((pair) => pair.split('='))));
    expect(await read({ nodes: [station] }, placesOf)).toHaveLength(+counts);
  });
});

describe('building', () => {
  it('lets builds race, and changes the version with the content and only with it', async () => {
    const [first, second] = await Promise.all([1, 2].map(() => buildPack(sources, pack)));
    expect([second, await readRegionInfo(pack)]).toEqual([first, first]);
    write('valley/map.osm.pbf', extract({ nodes: [node(3, 10, 20, { amenity: 'fuel' })] }));
    await buildPack(sources, pack);
    expect((await readRegionInfo(pack)).version).not.toBe(first.version);
    expect(readdirSync(root)).toEqual(['pack', 'valley']);
  });

  it.each([
    ['map.osm.pbf', extract().subarray(0, -9), 'cut off'],
    ['map.osm.pbf', '<html>404</html>', 'PBF format'],
    ['map.osm.pbf', '', 'no roads'],
    ['map.osm.pbf', Buffer.concat([extract().subarray(0, -9), Buffer.alloc(9)]), ''],
    ['map.osm.pbf', extract({ features: ['HistoricalInformation'] }), 'history file'],
    ['map.osm.pbf', extract({ features: ['Holograms'] }), 'Holograms'],
    ['region.json', '{"name": 5}', 'name'],
    ['elevation/N10E020.hgt', 'too short', ''],
    ['region.json', '{"name": "Vall",}', 'JSON'],
    ['elevation/N10E020.hgt.gz', '', 'unpack it'],
    ['imagery/photo.tif', 'not a picture', ''],
  ])('names a bad %s (%#) and leaves the old pack whole', async (name, content, reason) => {
    cpSync(await practicePack(), pack, { recursive: true });
    const before = [await readRegionInfo(pack), readdirSync(pack)];
    write(`valley/${name}`, content);
    await expect(buildPack(sources, pack)).rejects.toThrow(new RegExp(`${name}.*${reason}`));
    expect([await readRegionInfo(pack), readdirSync(pack)]).toEqual(before);
    expect(readdirSync(root)).toEqual(['pack', 'valley']);
  });

  it('replaces neither a folder that is not a pack nor its own sources', async () => {
    write('pack/manifest.json', '{"name": "my web site"}');
    await expect(buildPack(sources, pack)).rejects.toThrow('is not a region pack');
    await expect(buildPack(sources, root)).rejects.toThrow('Keep the sources outside');
    expect(readFileSync(join(pack, 'manifest.json'), 'utf8')).toContain('my web site');
  });

  it('refuses a pack with any file cut off or missing, and names the file', async () => {
    cpSync(await practicePack(), pack, { recursive: true });
    const names = readdirSync(pack).filter((name) => name !== 'manifest.json');
    expect(names).toContain('terrain.bin');
    for (const name of names) {
      const whole = readFileSync(join(pack, name));
      write(`pack/${name}`, whole.subarray(0, -1));
      await expect(openRegion(pack)).rejects.toThrow(`${name} has ${whole.length - 1} bytes`);
      rmSync(join(pack, name));
      await expect(openRegion(pack)).rejects.toThrow(`${name} is missing`);
      write(`pack/${name}`, whole);
    }
  });

  it('says what to do about a missing pack and one of another format', async () => {
    await expect(readRegionInfo(pack)).rejects.toThrow(/not a region pack.*region:build/);
    write('pack/manifest.json', '{"dustlinePackFormat": 0, "region": {}}');
    await expect(readRegionInfo(pack)).rejects.toThrow(/format 0.*region:build/);
  });
});

describeWith('shared data')('Andorra', () => {
  it('has its towns and stations once each, and does not claim Spain or France', async () => {
    const [places, coverage] = await ask(ANDORRA_SOURCES, (builder, map) =>
      Promise.all([placesOf(builder, map), coverageOf(builder, map)]),
    );
    const tracks = (await sourceRoads(ANDORRA_SOURCES)).filter(
      ({ tags }) => tags.highway === 'track',
    );
    expect(tracks).toHaveLength(744);
    expect(places.filter(({ name, kind }) => name === 'Ordino' && kind === 'town')).toHaveLength(1);

    const stations = places.filter(({ kind }) => kind === 'fuel');
    const hasTwin = (a) =>
      stations.some((b) => a !== b && a.name === b.name && distanceM(a, b) < 50);
    expect(stations.length).toBeGreaterThan(45);
    expect(stations.filter((station) => hasTwin(station) || !covers(coverage, station))).toEqual(
      [],
    );
    expect(covers(coverage, { lat: 42.44, lon: 1.77 })).toBe(false);
    expect(covers(coverage, { lat: 42.67, lon: 1.75 })).toBe(false);
  });
});
