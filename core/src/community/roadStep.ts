import FlatQueue from 'flatqueue';
import { cumulativeM, pointAt } from '../geo/line';
import { distanceM, projectOnSegment, toLatLon, type LatLon, type LinePoint } from '../geo/point';
import type { Sighting } from '../live/trail';
import { edgeLengthM, exitsOf } from '../routing/arcs';
import type { Graph } from '../routing/graph';
import { pathAlong, pathLine } from '../routing/path';
import { alongArcM, snapsAround, type Snap } from '../routing/snap';
import { SECOND_MS } from '../time';

/** In m/s. */
export const TOP_SPEED = 200 / 3.6;
/** What tyres can give, in m/s², to speeding up, braking or turning. */
export const GRIP = 9;
const REACH_M = 35;
/** A fix may belong to any way that is this little further off than the nearest. */
const DOUBT_M = 25;
/** These bound the work in a town. */
const MAX_STEPS = 100;
const MAX_WAYS = 10;
/** How much of a bend the road's width, and the map's error, may take out. */
const CUT_M = 6;
/** A bend is judged by this much road on each side: a hairpin by the first, a sweep by the last. */
const SPANS_M = [20, 40, 80];
const SAMPLE_M = 10;

interface Way {
  arcs: number[];
  /** Along the first arc, and along the last. */
  startM: number;
  endM: number;
}

function placesOf(roads: Graph, point: LatLon): Snap[] {
  const snaps = snapsAround(roads, point, REACH_M);
  return snaps.filter(
    (snap, i) =>
      snap.offsetM <= snaps[0].offsetM + DOUBT_M &&
      !snaps
        .slice(0, i)
        .some(({ edge, atM }) => edge === snap.edge && Math.abs(atM - snap.atM) < REACH_M),
  );
}

/** The ways between two points, shortest first. */
function* waysBetween(roads: Graph, from: LatLon, to: LatLon, limitM: number): Generator<Way> {
  const ends = placesOf(roads, to);
  const queue = new FlatQueue<Omit<Way, 'endM'> & { lengthM: number }>();
  for (const start of ends.length > 0 ? placesOf(roads, from) : []) {
    for (const arc of [2 * start.edge, 2 * start.edge + 1]) {
      const startM = alongArcM(roads, start, arc);
      queue.push({ arcs: [arc], startM, lengthM: -startM }, -startM);
    }
  }
  const settled = new Set<number>();
  for (let way; (way = queue.pop()) && way.lengthM < limitM && settled.size < MAX_STEPS;) {
    const { arcs, startM } = way;
    const arc = arcs[arcs.length - 1];
    for (const end of ends.filter(({ edge }) => edge === arc >> 1)) {
      const endM = alongArcM(roads, end, arc);
      const totalM = way.lengthM + endM;
      if (totalM >= 0 && totalM < limitM) yield { arcs, startM, endM };
    }
    if (settled.has(arc)) continue;
    settled.add(arc);
    const lengthM = way.lengthM + edgeLengthM(roads, arc >> 1);
    for (const exit of exitsOf(roads, roads.arcHead[arc])) {
      if (exit !== (arc ^ 1)) queue.push({ arcs: [...arcs, exit], startM, lengthM }, lengthM);
    }
  }
}

/** In m/s, on the widest arc that stays on the road. */
function bendSpeed(line: LinePoint[], distances: Float64Array, atM: number): number {
  const apex = toLatLon(pointAt(line, distances, atM));
  const speeds = SPANS_M.map((spanM) => {
    const [entry, exit] = [atM - spanM, atM + spanM].map((m) => pointAt(line, distances, m));
    const bulgeM = projectOnSegment(apex, entry, exit).offsetM - CUT_M;
    const halfChordM = distanceM(toLatLon(entry), toLatLon(exit)) / 2;
    const radiusM = bulgeM > 0 ? (halfChordM ** 2 + bulgeM ** 2) / (2 * bulgeM) : Infinity;
    return Math.sqrt(GRIP * radiusM);
  });
  return Math.min(TOP_SPEED, ...speeds);
}

/** The road just before and after a path is looked at too, as either end may lie in a bend. */
function leastSeconds(roads: Graph, { arcs, startM, endM }: Way): number {
  const spanM = Math.max(...SPANS_M);
  const leadInM = Math.min(spanM, startM);
  const runOutM = Math.min(spanM, edgeLengthM(roads, arcs[arcs.length - 1] >> 1) - endM);
  const line = pathLine(roads, pathAlong(roads, arcs, startM - leadInM, endM + runOutM));
  const distances = cumulativeM(line);
  const toM = distances[line.length - 1] - runOutM;
  let seconds = 0;
  for (let atM = leadInM + SAMPLE_M / 2; atM < toM; atM += SAMPLE_M) {
    seconds += SAMPLE_M / bendSpeed(line, distances, atM);
  }
  return seconds;
}

/** Whether a mapped road leads from one sighting to the next, at a speed that its bends allow. */
export function isByRoad(roads: Graph, from: Sighting, to: Sighting): boolean {
  const seconds = (to.t - from.t) / SECOND_MS;
  let tried = 0;
  for (const way of waysBetween(roads, from, to, TOP_SPEED * seconds)) {
    if (leastSeconds(roads, way) <= seconds) return true;
    if (++tried === MAX_WAYS) break;
  }
  return false;
}
