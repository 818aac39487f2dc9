import { writeArrayBuffer } from 'geotiff';
import type { Grid } from './grid';
import type { Cover } from './landCover';
import { HALF_HEIGHT_M, HALF_WIDTH_M, locate, mix, noise, ramp } from './plane';
import { lakeReach } from './waters';

const PASTURE_RGB = [128, 130, 86];
const WATER_RGB = [28, 66, 84];

/** A GeoTIFF in EPSG:4326 with one pixel for each cell of the grid. */
export function encodeGeoTiff({ width, height }: Grid, pixels: Float32Array | Uint8Array): Buffer {
  const northWest = locate([-HALF_WIDTH_M, HALF_HEIGHT_M]);
  const southEast = locate([HALF_WIDTH_M, -HALF_HEIGHT_M]);
  const [lonSpan, latSpan] = [southEast.lon - northWest.lon, northWest.lat - southEast.lat];
  return Buffer.from(
    writeArrayBuffer(pixels, {
      width,
      height,
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [lonSpan / width, latSpan / height, 0],
      ModelTiepoint: [0, 0, 0, northWest.lon, northWest.lat, 0],
    }),
  );
}

/** The ground as a satellite might see it, lit from the north-west. */
export function paintImagery(ground: Grid, covers: Cover[]): Uint8Array {
  const pixels = new Uint8Array(3 * ground.values.length);
  ground.eachCell((x, y, cell) => {
    const facing = ground.at(x + 20, y - 20) - ground.at(x - 20, y + 20);
    const light = mix(0.6, 1.35, ramp(facing, -60, 60)) + 0.07 * noise(x, y, 35);
    const paint = (rgb: number[], share: number): void => {
      for (let band = 0; band < 3; band++) {
        pixels[3 * cell + band] = mix(pixels[3 * cell + band], rgb[band] * light, share);
      }
    };
    paint(PASTURE_RGB, 1);
    for (const { rgb, strength } of covers) paint(rgb, ramp(strength.at(x, y), -0.15, 0.15));
    paint(WATER_RGB, ramp(lakeReach(x, y), 0.92, 0.86));
  });
  return pixels;
}
