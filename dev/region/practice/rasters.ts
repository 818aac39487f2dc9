import { writeArrayBuffer } from 'geotiff';
import type { Grid } from './grid';
import type { Cover } from './landCover';
import { HALF_HEIGHT_M, HALF_WIDTH_M, locate, mix, noise, ramp } from './plane';
import { lakeReach } from './waters';

const PASTURE_RGB = [128, 130, 86];
const WATER_RGB = [28, 66, 84];

const blend = (under: number[], over: number[], share: number): number[] =>
  share === 0 ? under : under.map((value, band) => mix(value, over[band], share));

/** A GeoTIFF in EPSG:4326 with one pixel for each cell of the grid. */
export function encodeGeoTiff({ width, height }: Grid, pixels: Float32Array | number[]): Buffer {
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
export function paintImagery(ground: Grid, covers: Cover[]): number[] {
  const pixels = new Uint8Array(3 * ground.values.length);
  ground.eachCell((x, y, cell) => {
    const facing = ground.at(x + 20, y - 20) - ground.at(x - 20, y + 20);
    const light = mix(0.6, 1.35, ramp(facing, -60, 60)) + 0.07 * noise(x, y, 35);
    let rgb = PASTURE_RGB;
    for (const cover of covers)
      rgb = blend(rgb, cover.rgb, ramp(cover.strength.at(x, y), -0.2, 0.2));
    rgb = blend(rgb, WATER_RGB, ramp(lakeReach(x, y), 1.03, 0.97));
    for (let band = 0; band < 3; band++) pixels[3 * cell + band] = rgb[band] * light;
  });
  // The GeoTIFF writer is much faster with plain bytes than with a typed array of them.
  return Array.from(pixels);
}
