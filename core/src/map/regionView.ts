import { centreOf } from '../geo/bounds';
import type { LatLon } from '../geo/point';
import type { Coverage, RegionInfo } from '../schemas/region';
import { mercatorLat, mercatorLon, mercatorX, mercatorY, TILE_POINTS } from './mercator';

/** So many rows of a coverage are tried for the middle of its widest part. */
const ROWS_TRIED = 24;
const CLOSEST_ZOOM = 15;

interface View {
  centre: LatLon;
  zoom: number;
}

interface Screen {
  width: number;
  height: number;
}

/** The largest share of the world's width that a point may show, if none of the screen is to be bare. */
function widestScale(
  { south, west, cellDeg, rows }: Coverage,
  centre: LatLon,
  screen: Screen,
): number {
  const [ownRow, column] = [
    Math.floor((centre.lat - south) / cellDeg),
    (centre.lon - west) / cellDeg,
  ];
  const y = mercatorY(centre.lat);
  let scale = Infinity;
  for (const step of [-1, 1]) {
    for (let row = ownRow, reaching = 0; reaching < scale; row += step) {
      const edges = rows[row] ?? [];
      const next = edges.findIndex((edge) => edge > column);
      const cells = next % 2 === 1 ? Math.min(edges[next] - column, column - edges[next - 1]) : 0;
      scale = Math.min(scale, Math.max(reaching, (2 * cells * cellDeg) / 360 / screen.width));
      reaching =
        (2 * Math.abs(mercatorY(south + (row + 0.5 + step / 2) * cellDeg) - y)) / screen.height;
    }
  }
  return scale;
}

function middlesOfRuns({ south, west, cellDeg, rows }: Coverage): LatLon[] {
  const covered = [...rows.keys()].filter((row) => rows[row].length > 0);
  const stride = Math.ceil(covered.length / ROWS_TRIED);
  return covered
    .filter((_, i) => i % stride === stride >> 1)
    .flatMap((row) =>
      rows[row].flatMap((edge, i, edges) =>
        i % 2
          ? {
              lat: south + (row + 0.5) * cellDeg,
              lon: west + ((edges[i - 1] + edge) / 2) * cellDeg,
            }
          : [],
      ),
    );
}

/**
 * A region from as far out as leaves none of the screen bare. The middle of its box may be in the
 * sea between two countries, so that is shown only if no other part shows more.
 */
export function viewFilledBy({ bounds, coverage }: RegionInfo, screen: Screen): View {
  const [middle, ...others] = [centreOf(bounds), ...middlesOfRuns(coverage)].map((centre) => ({
    centre,
    zoom: -Math.log2(TILE_POINTS * widestScale(coverage, centre, screen)),
  }));
  const widest = others.reduce((best, view) => (view.zoom < best.zoom ? view : best), middle);
  const zoom = Math.ceil(widest.zoom);
  return {
    centre: (middle.zoom <= zoom ? middle : widest).centre,
    zoom: Math.min(CLOSEST_ZOOM, zoom),
  };
}

/** A place well inside a region. */
export const middleOf = (region: RegionInfo): LatLon =>
  viewFilledBy(region, { width: TILE_POINTS, height: TILE_POINTS }).centre;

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
