import { cpSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import { fromFile } from 'geotiff';
import proj4 from 'proj4';
import sharp from 'sharp';
import { mercatorLon, mercatorX, mercatorY, tileAt } from '@dustline/core/map/mercator';
import { SHARED_DIR } from '@dustline/dev/paths';
import { encodeOsm } from '@dustline/dev/region/encodeOsm';
import { describeWith } from '../../core/test/support/needs';
import { buildPack } from '../src/build';
import { readRegionInfo } from '../src/manifest';
import { PIXELS } from '../src/raster/cellKinds';
import { buildImagery } from '../src/raster/imagery';
import { openRasterStore, readRasters } from '../src/raster/rasterStore';
import { fillRings } from '../src/tiles/draw/fill';
import { drawImagery } from '../src/tiles/draw/photo';
import { inkOf } from '../src/tiles/draw/ink';
import { frameOf } from '../src/tiles/draw/sheet';
import { strokeLines } from '../src/tiles/draw/stroke';
import { COVER_TONES, WATER } from '../src/tiles/style/shapeStyles';
import { openTiles, type Tiles } from '../src/tiles/tiles';
import { geoTiff, onThisThread, scratchFolder } from './support/rasters';

const { newDir, write } = scratchFolder();

const nodes = new Map();
const nodeId = ([lat, lon]) => {
  const key = `${lat} ${lon}`;
  if (!nodes.has(key)) nodes.set(key, { id: nodes.size, lat, lon, tags: {} });
  return nodes.get(key).id;
};
const way = (id, tags, points) => ({ id, tags, nodeIds: points.map(nodeId) });
const square = (lat, lon, reach) =>
  [0, 1, 2, 3, 0].map((corner) => [
    lat + (corner < 2 ? reach : -reach),
    lon + (corner % 3 ? reach : -reach),
  ]);

// An invented stretch of Portugal, whose own coast has a deep bay and a cape that the real one lacks.
const TILE_EDGE_LON = mercatorLon(7802 / 2 ** 14);
const FOREST = square(40.3, -8.5, 0.02);
const LAKE = way(7, { natural: 'water' }, square(40.2, -8.4, 0.01));
const CLIPPED_AWAY = 404;
const osm = {
  nodes: [{ id: 9000, lat: 40.1, lon: TILE_EDGE_LON, tags: { place: 'town', name: 'HHHHHHHH' } }],
  ways: [
    way(1, { natural: 'coastline' }, [
      [40.7, -8.5],
      [40.6, -9],
      [40.4, -9],
      [40, -8.92],
    ]),
    way(2, { natural: 'coastline' }, [
      [41, -8.65],
      [40.9, -8.5],
      [40.7, -8.5],
    ]),
    way(3, { natural: 'coastline' }, square(40.5, -9.2, 0.02).reverse()),
    way(4, {}, FOREST.slice(0, 3)),
    way(5, {}, FOREST.slice(2).reverse()),
    way(6, {}, square(40.3, -8.5, 0.005)),
    { ...LAKE, nodeIds: LAKE.nodeIds.toSpliced(2, 0, CLIPPED_AWAY) },
    way(8, { highway: 'path' }, [
      [40, -9.3],
      [40.001, -9.3],
    ]),
    way(9, { highway: 'path' }, [
      [41, -8.3],
      [40.999, -8.3],
    ]),
  ],
  relations: [
    {
      id: 1,
      tags: { type: 'multipolygon', landuse: 'forest' },
      members: [4, 5, 6, 404].map((ref) => ({
        type: 'way' as const,
        ref,
        role: ref === 6 ? 'inner' : 'outer',
      })),
    },
  ],
};

const storeImagery = (paths, dir) => buildImagery(onThisThread, { paths, packDir: dir });

let tiles: Tiles;
const packDir = newDir();
beforeAll(async () => {
  const [left, top] = proj4('EPSG:32629').forward([-8.55, 40.55]);
  const redWithCollar = (x) => (x < left + 3000 ? [0, 0, 0] : [255, 0, 0]);
  const imageryFiles = [
    write(
      'fine.tif',
      geoTiff({ epsg: 32629, left, top, step: 100, side: 100, valueAt: redWithCollar }),
    ),
    write(
      'coarse.tif',
      geoTiff({ left: -8.7, top: 40.7, step: 0.02, side: 20, valueAt: () => [0, 0, 255] }),
    ),
  ];
  const hill = (lon, lat) => 2000 - 30_000 * Math.hypot(lon + 8.35, lat - 40.95);
  const hillFile = write(
    'hill.tif',
    geoTiff({ left: -8.38, top: 40.98, step: 0.001, side: 60, valueAt: hill }),
  );
  const sourcesDir = newDir();
  const map = encodeOsm({ ...osm, nodes: [...nodes.values(), ...osm.nodes] });
  writeFileSync(join(sourcesDir, 'map.osm.pbf'), map);
  cpSync(hillFile, join(sourcesDir, 'elevation/hill.tif'));
  for (const file of imageryFiles) cpSync(file, join(sourcesDir, 'imagery', basename(file)));
  tiles = await openTiles(packDir, await buildPack(sourcesDir, packDir), {
    workerExecArgv: ['--require', 'tsx/cjs'],
    tileCacheDir: newDir(),
  });
}, 300_000);
afterAll(() => tiles.close());

const pixelOf = (lat, lon, z) =>
  [mercatorX(lon), mercatorY(lat)].map((part) => Math.floor(part * 2 ** z * 512) % 512);

/** The row of pixels that runs through a place, and the place's own. */
async function rowThrough(layer, lat, lon, z = 13) {
  const rgb = await sharp(await tiles.image({ layer, ...tileAt({ lat, lon }, z) }))
    .raw()
    .toBuffer();
  const [x, y] = pixelOf(lat, lon, z);
  const row = Array.from({ length: 512 }, (_, i) => [
    ...rgb.subarray((y * 512 + i) * 3).subarray(0, 3),
  ]);
  return { row, pixel: row[x] };
}

const COLORS = {
  water: WATER.bright,
  land: COVER_TONES.land.bright,
  forest: COVER_TONES.forest.bright,
  darkLand: COVER_TONES.land.dark,
  red: '#FF0000',
  blue: '#0000FF',
};
const colorName = (pixel) =>
  Object.keys(COLORS).find((name) =>
    Buffer.from(COLORS[name].slice(1), 'hex').every((level, i) => Math.abs(level - pixel[i]) < 6),
  ) ?? pixel;

const blankSheet = (address) => ({ ...frameOf(address), pixels: new Int32Array(512 * 512) });

describe('a shape that runs on and off a tile', () => {
  const place = fc.integer({ min: -300, max: 800 });
  const points = (count) =>
    fc.uniqueArray(fc.tuple(place, place), {
      minLength: count,
      maxLength: count,
      selector: String,
    });

  /** How many pixels differ plainly from those of a canvas. */
  function strayPixels(corners, draw, drawOnCanvas) {
    const sheet = blankSheet({ z: 14, x: 0, y: 0 });
    draw(
      sheet,
      [Int32Array.from<number>(corners.flat(), (px) => (px * sheet.span) / 512)],
      inkOf('#FFFFFF'),
    );
    const pen = createCanvas(512, 512).getContext('2d');
    for (const [x, y] of corners) pen.lineTo(x, y);
    drawOnCanvas(pen);
    const rgba = pen.canvas.data();
    return sheet.pixels.filter((pixel, at) => ((pixel & 255) - rgba[4 * at + 3]) ** 2 > 128 ** 2)
      .length;
  }

  it('is filled as a canvas would fill it', () => {
    const isAlike = (corners) => strayPixels(corners, fillRings, (pen) => pen.fill()) < 5;
    fc.assert(fc.property(points(3), isAlike), { numRuns: 20 });
  });

  it('is stroked as a canvas would stroke it', () => {
    const style = { lineWidth: 10, lineCap: 'round', lineJoin: 'round' };
    const stroke = (sheet, lines, ink) => strokeLines(sheet, lines, ink, { width: 5 });
    const isAlike = (corners) =>
      strayPixels(corners, stroke, (pen) => Object.assign(pen, style).stroke()) < 5;
    fc.assert(fc.property(points(4), isAlike), { numRuns: 20 });
  });
});

describe('the street layer', () => {
  it.each([
    ['the region’s own bay', 40.8, -8.55, 'water'],
    ['its own cape', 40.5, -8.97, 'land'],
    ['its island', 40.5, -9.2, 'land'],
    ['the sea between them', 40.5, -9.1, 'water'],
    ['a forest joined from two ways', 40.31, -8.5, 'forest'],
    ['its clearing', 40.3, -8.5, 'land'],
    ['a lake that the border clipped', 40.2, -8.397, 'water'],
    ['the Sahara', 23, 10, 'land'],
    ['the Pacific', -17, -150, 'water'],
    ['Chukotka, past the antimeridian', 67, -177, 'land'],
    ['the sea at that latitude', 67, 0, 'water'],
    ['Antarctica', -84, 100, 'land'],
  ])('draws %s', async (_, lat, lon, color) => {
    expect(colorName((await rowThrough('street', lat, lon)).pixel)).toBe(color);
  });

  it('gives each tile its half of a name that lies across their edge', async () => {
    const inkAt = async (lon) =>
      (await rowThrough('street', 40.1, lon, 14)).row.flatMap(([red], x) => (red < 110 ? x : []));
    const [west, east] = [await inkAt(TILE_EDGE_LON - 1e-4), await inkAt(TILE_EDGE_LON + 1e-4)];
    expect(east.at(-1)).toBeGreaterThan(60);
    expect(Math.abs(511 - west[0] - east.at(-1))).toBeLessThan(3);
  });
});

describe('the topo layer', () => {
  it('lights a hill from the north-west', async () => {
    const brightness = async (lat, lon) =>
      (await rowThrough('topo', lat, lon, 16)).row.reduce((sum, [red]) => sum + red / 512, 0);
    expect(await brightness(40.96, -8.36)).toBeGreaterThan(8 + (await brightness(40.94, -8.34)));
  });

  it('draws a contour for every 10 m of a slope', async () => {
    const { row } = await rowThrough('topo', 40.95, -8.365, 16);
    const isLine = (x) =>
      row[x]?.[1] < Math.max(...row.slice(x, x + 6).map(([, green]) => green)) - 14;
    const crossings = row.filter((_, x) => isLine(x) && !isLine(x - 1));
    const riseM = (30_000 * 360) / 2 ** 16;
    expect(Math.abs(crossings.length - riseM / 10)).toBeLessThan(2);
  });
});

describe('the satellite layer', () => {
  it.each([
    ['finer imagery on top', 40.5, -8.47, 'red'],
    ['coarser imagery through its collar', 40.5, -8.535, 'blue'],
    ['coarser imagery around it', 40.65, -8.4, 'blue'],
    ['plain land where there is none', 40.1, -8.35, 'darkLand'],
  ])('shows %s', async (_, lat, lon, color) => {
    for (const z of [11, 17])
      expect(colorName((await rowThrough('satellite', lat, lon, z)).pixel)).toBe(color);
  });

  it.each([
    ['three bands marked as grey', [0, 0, 0], { PhotometricInterpretation: 1 }],
    ['an alpha band that it does not declare', [9, 9, 9, 0], { PhotometricInterpretation: 2 }],
  ])('keeps the colour and the no-data of a file with %s', async (_, blank, keys) => {
    const valueAt = (x) => (x < 1 ? [1, 2, 3, 255].slice(0, blank.length) : blank);
    const dir = newDir();
    await storeImagery(
      [write('odd.tif', geoTiff({ left: 0, top: 2, step: 1, side: 2, valueAt, keys }))],
      dir,
    );
    const [pixelAt] = readRasters(openRasterStore(dir, PIXELS), PIXELS)[0].levels;
    expect([pixelAt(0, 0), pixelAt(1, 0)]).toEqual([0xff030201, 0]);
  });

  it('draws the whole world, most of which a UTM zone cannot express', async () => {
    expect(colorName((await rowThrough('satellite', 65, 100, 0)).pixel)).toBe('darkLand');
  });
});

it('fails the tiles, not the process, when a thread cannot start', async () => {
  const workerExecArgv = ['--require', write('crash.js', 'throw new Error("crash")')];
  const broken = await openTiles(packDir, await readRegionInfo(packDir), {
    workerExecArgv,
    tileCacheDir: newDir(),
  });
  for (const x of [0, 1])
    await expect(broken.image({ layer: 'street', z: 1, x, y: 0 })).rejects.toThrow();
  await broken.close();
});

describeWith('shared data')('a real Sentinel-2 scene', () => {
  it('is drawn where it has data, and not in its black collar', async () => {
    const path = join(SHARED_DIR, 'regions/formats/sentinel2-10m-utm31n.tif');
    const sceneDir = newDir();
    await storeImagery([path], sceneDir);
    const rasters = readRasters(openRasterStore(sceneDir, PIXELS), PIXELS);
    const tiff = await fromFile(path);
    const image = await tiff.getImage();
    const [, green] = await image.readRasters();
    await tiff.close();
    const [left, top] = image.getOrigin();
    const spots = [
      [5, 5],
      [1493, 5],
      [5, 1194],
      [1493, 1194],
      [750, 600],
    ];
    const drawn = spots.map(([column, row]) => {
      const [lon, lat] = proj4('EPSG:32631').inverse([left + column * 10, top - row * 10]);
      const sheet = blankSheet(tileAt({ lat, lon }, 16));
      drawImagery(sheet, rasters);
      const [x, y] = pixelOf(lat, lon, 16);
      return sheet.pixels[y * 512 + x] > 0;
    });
    expect(drawn).toEqual(spots.map(([column, row]) => green[row * image.getWidth() + column] > 0));
    expect(new Set(drawn).size).toBe(2);
  });
});
