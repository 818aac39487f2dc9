import { join } from 'node:path';
import { zipSync } from 'fflate';
import proj4 from 'proj4';
import { SHARED_DIR } from '@dustline/dev/paths';
import { describeWith } from '../../core/test/support/needs';
import { buildTerrain, openTerrain, type Terrain } from '../src/terrain/terrain';
import { geoTiff, retagged, onThisThread, scratchFolder, TAG } from './support/rasters';

const { newDir, write } = scratchFolder();
const opened: Terrain[] = [];
afterAll(() => opened.forEach((terrain) => terrain.close()));

async function heightsOf(...elevationFiles: string[]) {
  const packDir = newDir();
  await buildTerrain(onThisThread, { paths: elevationFiles, packDir });
  opened.push(await openTerrain(packDir));
  return opened.at(-1).heightAt;
}

function hgt(side, heightAt) {
  const bytes = Buffer.alloc(side * side * 2);
  for (let i = 0; i < side * side; i++)
    bytes.writeInt16BE(heightAt(i % side, Math.floor(i / side)), i * 2);
  return bytes;
}

const slope = (lon, lat) => 1000 + (lon - 1) * 800 + (lat - 42) * 500;
const degreeSquare = (side, valueAt, keys?) =>
  geoTiff({ left: 1, top: 43, step: 1 / side, side, valueAt, keys });
const inHole = (lon, lat) => Math.hypot(lon - 1.5, lat - 42.5) < 0.1;

describe('terrain', () => {
  it('places .hgt files by name, zipped or not, in any hemisphere', async () => {
    const square = hgt(11, (column, row) => 100 * column + row);
    const heightAt = await heightsOf(
      write('s34w071.hgt', square),
      write(
        'N42E001.SRTMGL1.hgt.zip',
        zipSync({ 'N42E001.hgt': square, '__MACOSX/._N42E001.hgt': square }),
      ),
    );
    expect(heightAt(-33, -71)).toBeCloseTo(0);
    expect(heightAt(-34, -70)).toBeCloseTo(1010);
    expect(heightAt(42.75, 1.25)).toBeCloseTo(252.5);
    expect(heightAt(0, 0)).toBeUndefined();
  });

  it.each([3857, 32631, 25831])('reads a GeoTIFF in EPSG:%i', async (epsg) => {
    const projection = proj4(`EPSG:${epsg === 25831 ? 32631 : epsg}`);
    const [left, top] = projection.forward([1.4, 42.6]);
    const valueAt = (x, y) => slope(...projection.inverse([x, y]));
    const heightAt = await heightsOf(
      write('projected.tif', geoTiff({ epsg, left, top, step: 500, side: 40, valueAt })),
    );
    expect(heightAt(42.53, 1.47)).toBeCloseTo(slope(1.47, 42.53), 1);
  });

  it.each([32719, 31979])('reads a southern UTM zone as EPSG:%i', async (epsg) => {
    const [left, top] = proj4('EPSG:32719').forward([-70.6, -33.4]);
    const valueAt = (x, y) => -100 * proj4('EPSG:32719').inverse([x, y])[1];
    const heightAt = await heightsOf(
      write('south.tif', geoTiff({ epsg, left, top, step: 500, side: 40, valueAt })),
    );
    expect(heightAt(-33.5, -70.5)).toBeCloseTo(3350, 1);
  });

  it('takes masked cells for unknown, not for sea level', async () => {
    const masked = degreeSquare(50, (lon) => (lon > 1.5 ? [0, 0] : [200, 255]), {
      ExtraSamples: 2,
    });
    const heightAt = await heightsOf(write('masked.tif', masked));
    expect([heightAt(42.5, 1.2), heightAt(42.5, 1.7)]).toEqual([200, undefined]);
  });

  it('applies the scale of a file that holds decimetres', async () => {
    const GDAL_NODATA = '<Item name="SCALE" sample="0">0.1</Item>';
    const tiff = degreeSquare(4, () => 7000, { GDAL_NODATA });
    const heightAt = await heightsOf(
      write('scaled.tif', retagged(tiff, TAG.gdalNoData, TAG.gdalMetadata)),
    );
    expect(heightAt(42.5, 1.5)).toBe(700);
  });

  it('knows a tie point at the centre of a cell from one at its corner', async () => {
    const heightAt = await heightsOf(
      write('point.tif', degreeSquare(10, slope, { GTRasterTypeGeoKey: 2 })),
    );
    expect(heightAt(43, 1)).toBeCloseTo(slope(1.05, 42.95));
  });

  it('prefers the finer file, and the coarser one in its holes and its collar', async () => {
    const heightAt = await heightsOf(
      write(
        'fine.tif',
        degreeSquare(50, (lon, lat) => (inHole(lon, lat) || lon > 1.8 ? -9999 : 700)),
      ),
      write(
        'coarse.tif',
        degreeSquare(5, () => 300),
      ),
    );
    expect([1.2, 1.5, 1.9].map((lon) => heightAt(42.5, lon))).toEqual([700, 300, 300]);
  });

  it('fills a void from its rim, also where two bands of rows meet', async () => {
    const isVoid = (column, row) => Math.abs(column - 600) < 30 && Math.abs(row - 1020) < 30;
    const heightAt = await heightsOf(
      write(
        'N42E001.hgt',
        hgt(1201, (column, row) => (isVoid(column, row) ? -32768 : column + 2 * row)),
      ),
    );
    for (const row of [1000, 1023.5, 1040])
      expect(heightAt(43 - row / 1200, 1.5)).toBeCloseTo(600 + 2 * row, 1);
  });

  it('invents no ground in a collar', async () => {
    const heightAt = await heightsOf(
      write(
        'collar.tif',
        degreeSquare(50, (lon) => (lon > 1.5 ? -32768 : 700)),
      ),
    );
    expect(heightAt(42.5, 1.7)).toBeUndefined();
  });

  it.each([
    ['N42E001.hgt', hgt(11, () => 1).subarray(0, 200), 'cut off'],
    ['pyrenees.hgt', hgt(11, () => 1), 'its corner'],
    ['N42E001.hgt.zip', zipSync({ 'N42E001.hgt': hgt(11, () => 1) }).subarray(0, 40), 'zip'],
    ['short.tif', degreeSquare(40, slope).subarray(0, 3000), 'cut off'],
    ['page.tif', '<html>Not found</html>', 'byte order'],
    ['photo.tif', degreeSquare(4, () => [1, 2, 3]), 'not heights'],
    ['metres.tif', geoTiff({ left: 4e5, top: 47e5, step: 30, side: 4, valueAt: slope }), 'where'],
    [
      'predicted.tif',
      retagged(degreeSquare(4, slope, { ExtraSamples: 2 }), TAG.extraSamples, TAG.predictor),
      'big-endian',
    ],
    ['lambert.tif', degreeSquare(4, slope, { ProjectedCSTypeGeoKey: 2154 }), 'EPSG:2154'],
  ])('names the bad file %s', async (name, content, reason) => {
    await expect(heightsOf(write(name, content))).rejects.toThrow(
      new RegExp(`${name}: .*${reason}`),
    );
  });
});

describeWith('shared data')('real terrain', () => {
  it('has no void left in SRTM, and agrees with Copernicus', async () => {
    const srtm = await heightsOf(join(SHARED_DIR, 'regions/formats/N42E001.hgt.zip'));
    const copernicus = await heightsOf(
      join(SHARED_DIR, 'regions/andorra/elevation/copernicus-1arcsec.tif'),
    );
    const errors = [];
    for (let lat = 42.43; lat < 42.66; lat += 1 / 1200) {
      for (let lon = 1.41; lon < 1.73; lon += 1 / 1200)
        errors.push(Math.abs(srtm(lat, lon) - copernicus(lat, lon)));
    }
    const sorted = Float64Array.from(errors).sort();
    expect(sorted[errors.length >> 1]).toBeLessThan(8);
    expect(sorted.at(-1)).toBeLessThan(250);
  });
});
