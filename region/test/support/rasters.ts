import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';

/** A folder that lasts for one test file. */
export function scratchFolder() {
  const root = mkdtempSync(join(tmpdir(), 'dustline-'));
  afterAll(() => rmSync(root, { recursive: true }));
  return {
    newDir: () => mkdtempSync(join(root, 'dir-')),
    write(name: string, content: Uint8Array | string) {
      writeFileSync(join(root, name), content);
      return join(root, name);
    },
  };
}

/** Runs the tasks that copy rasters, in place of a builder's threads. */
export const onThisThread: any = {
  run: (_step, task, inputs) => Promise.all(inputs.map((input) => task({}, input))),
};

/** A square GeoTIFF. `valueAt` gives a height, or a colour, for the centre of each cell. */
export function geoTiff({ epsg = 4326, left, top, step, side, valueAt, keys = {} }: any) {
  const cells = Array.from({ length: side * side }, (_, i) =>
    valueAt(left + ((i % side) + 0.5) * step, top - (Math.floor(i / side) + 0.5) * step),
  );
  return Buffer.from(
    writeArrayBuffer(Array.isArray(cells[0]) ? cells.flat() : Float32Array.from(cells), {
      width: side,
      height: side,
      ModelPixelScale: [step, step, 0],
      ModelTiepoint: [0, 0, 0, left, top, 0],
      ...(epsg === 4326 ? { GeographicTypeGeoKey: epsg } : { ProjectedCSTypeGeoKey: epsg }),
      ...keys,
    }),
  );
}

export const TAG = { predictor: 317, extraSamples: 338, gdalMetadata: 42112, gdalNoData: 42113 };

/** The library writes only some tags, so another is made by renumbering one of the same type. */
export function retagged(tiff: Buffer, from: number, to: number) {
  let entry = tiff.readUInt32BE(4) + 2;
  while (tiff.readUInt16BE(entry) !== from) entry += 12;
  tiff.writeUInt16BE(to, entry);
  return tiff;
}
