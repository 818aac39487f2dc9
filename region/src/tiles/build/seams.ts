import Flatbush from 'flatbush';
import { boundsAround, contains, type Bounds } from '@dustline/core/geo/bounds';
import { lengthM } from '@dustline/core/geo/line';
import { distanceM, toLatLon, type LinePoint } from '@dustline/core/geo/point';
import { simplifyLine } from '@dustline/core/geo/simplify';
import { closesWithin } from './areas';

/** How far Natural Earth's coasts and borders stray from the true ones. */
const STRAY_M = 8000;
/** A coast whose ends are this close, for its length, is an island with a gap in it. */
const ISLAND_GAP_SHARE = 0.02;
const COARSE_M = 100;

interface Vertex {
  line: LinePoint[];
  index: number;
}

/** Finds the nearest vertex of some lines, if one is within straying distance. */
function vertexFinder(lines: LinePoint[][], area: Bounds): (to: LinePoint) => Vertex | undefined {
  const vertices: Vertex[] = [];
  for (const line of lines)
    line.forEach(
      (point, index) => contains(area, toLatLon(point)) && vertices.push({ line, index }),
    );
  if (vertices.length === 0) return () => undefined;
  const tree = new Flatbush(vertices.length);
  for (const { line, index } of vertices) tree.add(line[index][1], line[index][0]);
  tree.finish();
  return (to) => {
    if (!contains(area, toLatLon(to))) return undefined;
    const vertex = vertices[tree.neighbors(to[1], to[0], 1)[0]];
    return distanceM(toLatLon(to), toLatLon(vertex.line[vertex.index])) <= STRAY_M
      ? vertex
      : undefined;
  };
}

function surroundings({ south, west, north, east }: Bounds): Bounds {
  const low = boundsAround({ lat: south, lon: west }, 2 * STRAY_M);
  const high = boundsAround({ lat: north, lon: east }, 2 * STRAY_M);
  return { south: low.south, west: low.west, north: high.north, east: high.east };
}

/**
 * The world's coasts with the region's own in their place. An island replaces its rough outline.
 * A mainland coast, which stops at the extract's edges, replaces that stretch of its continent.
 */
export function* mergeCoasts(
  world: LinePoint[][],
  own: Iterable<LinePoint[]>,
  bounds: Bounds,
): Generator<LinePoint[]> {
  const area = surroundings(bounds);
  const nearestOfWorld = vertexFinder(world, area);
  const replacements = new Map<LinePoint, LinePoint[]>();
  const continents = new Set<LinePoint[]>();

  function splice(coast: LinePoint[]): boolean {
    const [start, end] = [nearestOfWorld(coast[0]), nearestOfWorld(coast[coast.length - 1])];
    if (!start || start.line !== end?.line) return false;
    const ring = start.line;
    const stretch =
      start.index <= end.index
        ? ring.slice(start.index, end.index + 1)
        : ring.slice(start.index).concat(ring.slice(0, end.index + 1));
    const goesTheLongWayRound = lengthM(stretch) > 2 * lengthM(coast) + STRAY_M;
    if (goesTheLongWayRound || stretch.slice(0, -1).some((point) => replacements.has(point)))
      return false;
    stretch.slice(0, -1).forEach((point, i) => replacements.set(point, i === 0 ? coast : []));
    if (stretch.length > 1) continents.add(ring);
    return stretch.length > 1;
  }

  const outlines: LinePoint[][] = [];
  const unclosed: LinePoint[][] = [];
  for (const coast of own) {
    outlines.push(simplifyLine(coast, COARSE_M));
    if (closesWithin(coast, ISLAND_GAP_SHARE)) yield coast;
    else unclosed.push(coast);
  }
  for (const coast of unclosed.sort((a, b) => b.length - a.length)) if (!splice(coast)) yield coast;

  const nearestOfOwn = vertexFinder(outlines, area);
  const isSuperseded = (ring: LinePoint[]): boolean =>
    ring.filter(nearestOfOwn).length >= 0.9 * ring.length;
  for (const ring of world) {
    if (continents.has(ring)) yield ring.flatMap((point) => replacements.get(point) ?? [point]);
    else if (!isSuperseded(ring)) yield ring;
  }
}

/** The world's borders, cut where the region has its own and tied to those. */
export function bordersBeyond(
  world: LinePoint[][],
  own: LinePoint[][],
  bounds: Bounds,
): LinePoint[][] {
  const nearestOfOwn = vertexFinder(own, surroundings(bounds));
  return world.flatMap((border) => {
    const pieces: LinePoint[][] = [[]];
    let away = false;
    for (const point of border) {
      const piece = pieces[pieces.length - 1];
      const vertex = nearestOfOwn(point);
      if (!vertex) piece.push(point);
      else {
        const tie = vertex.line[vertex.index];
        if (away) piece.push(tie);
        pieces.push([tie]);
      }
      away = !vertex;
    }
    return pieces.filter((piece) => piece.length > 1);
  });
}
