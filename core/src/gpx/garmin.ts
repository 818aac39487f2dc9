import { cumulativeM, pointAt } from '../geo/line';
import type { LinePoint } from '../geo/point';
import { LANDMARK_KINDS, landmarkKind } from '../landmarks/kinds';
import { asImported } from '../route/ownHeights';
import type { Landmark, Route, Waypoint } from '../schemas/route';
import { block, element, gpxFile, heading, point, text, trk, wpt } from './write';

/**
 * What a zūmo takes. It splits a route that has more than 29 via points, or more than 125
 * shaping points between two of those, and cuts a longer track short.
 */
const ZUMO = { viaPoints: 29, shapingPoints: 125, trackPoints: 10_000, waypoints: 1000 };
const CLOSEST_SHAPING_M = 500;

interface RoutePoint {
  atM: number;
  at: LinePoint;
  /** Only a via point has one. The unit announces those, and passes shaping points in silence. */
  name?: string;
}

const evenly = <Item>(items: Item[], most: number): Item[] =>
  items.filter(
    (_, i) => Math.ceil(((i + 1) * most) / items.length) > Math.ceil((i * most) / items.length),
  );

/** The ends, and the waypoints that the rider named. */
function viaPoints({ waypoints, geometry }: Route, distances: Float64Array): RoutePoint[] {
  const via = ({ index, name }: Waypoint, unnamed?: string): RoutePoint => ({
    atM: distances[index],
    at: geometry[index],
    name: name ?? unnamed,
  });
  const named = waypoints.slice(1, -1).filter(({ name }) => name);
  return [
    via(waypoints[0], 'Start'),
    ...evenly(named, ZUMO.viaPoints - 2).map((waypoint) => via(waypoint)),
    via(waypoints[waypoints.length - 1], 'Finish'),
  ];
}

/** One in each stretch, kept away from junctions, where a unit may put it on the wrong road. */
function shapingPoints(
  { geometry, waypoints, guide }: Route,
  distances: Float64Array,
): RoutePoint[] {
  const lengthM = distances[geometry.length - 1];
  const count = Math.min(ZUMO.shapingPoints, Math.floor(lengthM / CLOSEST_SHAPING_M));
  const isOnAWay = (atM: number): boolean =>
    !waypoints.find(({ index }) => distances[index] > atM)?.dashed;
  return Array.from({ length: count }, (_, i) => {
    const [fromM, toM] = [(lengthM * i) / count, (lengthM * (i + 1)) / count];
    const cues = guide?.cues.filter(({ atM }) => atM > fromM && atM < toM) ?? [];
    const marks = [fromM, ...cues.map(({ atM }) => atM), toM];
    const runs = marks.slice(1).map((endM, j) => endM - marks[j]);
    const longest = runs.indexOf(Math.max(...runs));
    return marks[longest] + runs[longest] / 2;
  })
    .filter(isOnAWay)
    .map((atM) => ({ atM, at: pointAt(geometry, distances, atM) }));
}

function rte(route: Route): string {
  const distances = cumulativeM(route.geometry);
  const points = [...viaPoints(route, distances), ...shapingPoints(route, distances)]
    .sort((a, b) => a.atM - b.atM)
    .map(({ at, name }, i) =>
      point(
        'rtept',
        at,
        text('name', name ?? `Point ${i}`) +
          element('extensions', element(name ? 'trp:ViaPoint' : 'trp:ShapingPoint', '')),
      ),
    );
  const trip = element('trp:Trip', text('trp:TransportationMode', 'Motorcycling'));
  return block('rte', [...heading(route, 'gpxx:RouteExtension', trip), ...points]);
}

/** Every point of the line, in as many tracks as that takes. Each starts where the last ends. */
function trks(route: Route): string[] {
  const steps = route.geometry.length - 1;
  const count = Math.ceil(steps / (ZUMO.trackPoints - 1));
  return Array.from({ length: count }, (_, i) => {
    const [first, last] = [i, i + 1].map((joint) => Math.round((steps * joint) / count));
    // A unit shows only the start of a long name.
    const name = count > 1 ? `${i + 1}/${count} ${route.name}` : route.name;
    return trk({ ...route, name }, first, last);
  });
}

/** With symbols that a unit knows. Of too many, hazards and fuel stay. */
function wpts(landmarks: readonly Landmark[]): string[] {
  const order = Object.keys(LANDMARK_KINDS);
  return landmarks
    .map((landmark) => ({ landmark, kind: landmarkKind(landmark) }))
    .sort((a, b) => order.indexOf(a.kind) - order.indexOf(b.kind))
    .slice(0, ZUMO.waypoints)
    .map(({ landmark, kind }) =>
      wpt(kind === 'other' ? landmark : { ...landmark, symbol: LANDMARK_KINDS[kind].symbol }),
    );
}

/** The exact track, with a route that holds the unit's own routing to it. */
export function routeToGarminGpx(route: Route): string {
  const exact = asImported(route);
  return gpxFile(route.name, [...wpts(route.landmarks), rte(exact), ...trks(exact)]);
}
