import type { LinePoint } from '@dustline/core/geo/point';
import type { Route } from '@dustline/core/schemas/route';
import { routeLines, type MapLine } from '../../components/map/sceneLines';

const SECTION_POINTS = 3000;

type Section = Pick<Route, 'geometry' | 'waypoints' | 'color'>;

/** By a point of each section: a leg that an edit leaves alone keeps its point objects. */
const drawn = new WeakMap<LinePoint, { geometry: LinePoint[]; look: string; lines: MapLine[] }>();

function sectionLines(section: Section, steepThresholdPct: number): MapLine[] {
  const { geometry, waypoints, color } = section;
  const middle = geometry[geometry.length >> 1];
  const legs = waypoints.map(({ lat, lon, index, dashed, linked }) => [
    lat,
    lon,
    index,
    dashed,
    linked,
  ]);
  const look = [color, steepThresholdPct, legs].join();
  const known = drawn.get(middle);
  if (known?.look === look && geometry.every((point, i) => point === known.geometry[i]))
    return known.lines;
  const lines = routeLines(section, steepThresholdPct);
  drawn.set(middle, { geometry, look, lines });
  return lines;
}

/** A long draft is drawn in sections that end at waypoints, so that an edit redraws few of them. */
export function draftLines(
  { geometry, waypoints, color }: Section,
  steepThresholdPct: number,
): MapLine[] {
  const lines: MapLine[] = [];
  for (let first = 0, last = 1; last < waypoints.length; last++) {
    const start = waypoints[first].index;
    if (last + 1 < waypoints.length && waypoints[last + 1].index - start < SECTION_POINTS) continue;
    const section = {
      color,
      geometry: geometry.slice(start, waypoints[last].index + 1),
      waypoints: waypoints
        .slice(first, last + 1)
        .map((stop) => ({ ...stop, index: stop.index - start })),
    };
    lines.push(...sectionLines(section, steepThresholdPct));
    first = last;
  }
  return lines;
}
