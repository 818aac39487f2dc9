import { centreOf } from '../geo/bounds';
import { nearestCovered } from '../geo/coverage';
import type { LatLon } from '../geo/point';
import type { Coverage, RegionInfo } from '../schemas/region';
import { mercatorLat, mercatorLon, mercatorX, mercatorY, TILE_POINTS } from './mercator';

interface View {
  centre: LatLon;
  zoom: number;
}

interface Screen {
  width: number;
  height: number;
}

/** The middle of a region, from as far out as leaves none of the screen bare. */
export function viewFilledBy({ bounds, coverage }: RegionInfo, { width, height }: Screen): View {
  const worldPoints = Math.max(
    width / (mercatorX(bounds.east) - mercatorX(bounds.west)),
    height / (mercatorY(bounds.south) - mercatorY(bounds.north)),
  );
  return {
    centre: nearestCovered(coverage, centreOf(bounds)),
    zoom: Math.ceil(Math.log2(worldPoints / TILE_POINTS)),
  };
}

/** Whether any covered cell is on the screen. */
export function isInView(coverage: Coverage, { centre, zoom }: View, screen: Screen): boolean {
  const { south, west, cellDeg, rows } = coverage;
  const sides = [-0.5, 0.5].map((side) => side / (TILE_POINTS * 2 ** zoom));
  const [left, right] = sides
    .map((side) => mercatorLon(mercatorX(centre.lon) + side * screen.width))
    .map((lon) => (lon - west) / cellDeg);
  const [bottom, top] = sides
    .map((side) => mercatorLat(mercatorY(centre.lat) - side * screen.height))
    .map((lat) => Math.max(0, (lat - south) / cellDeg));
  return rows
    .slice(Math.floor(bottom), Math.ceil(top))
    .some((edges) => edges.some((edge, i) => i % 2 === 0 && edge < right && edges[i + 1] > left));
}
