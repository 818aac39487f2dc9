import { trackSegments } from '../recording/track';
import { asImported, asImportedInSteps } from '../route/ownHeights';
import type { Collection } from '../schemas/collection';
import { mapInSteps, type Steps } from '../steps';
import { safeFileName } from '../text/fileName';
import type { Landmark, Route, Waypoint } from '../schemas/route';
import type { TrackPoint, Trip } from '../schemas/trip';
import { block, element, gpxFile, heading, point, position, text, trk, wpt } from './write';

function legEnd(waypoint: Waypoint): string {
  const { name, legMode, profile, exact, dashed, noWay, linked, bends = [] } = waypoint;
  const shape = bends.map((bend) => element('dustline:bend', '', position(bend))).join('');
  const attributes = { ...position(waypoint), legMode, profile, exact, dashed, noWay, linked };
  return element('dustline:legEnd', text('dustline:name', name) + shape, attributes);
}

function asRte(route: Route): string[] {
  const waypointsAt = new Map<number, Waypoint[]>();
  for (const waypoint of route.waypoints)
    waypointsAt.set(waypoint.index, [...(waypointsAt.get(waypoint.index) ?? []), waypoint]);
  const points = route.geometry.map((at, index) => {
    const here = waypointsAt.get(index);
    const details =
      here && text('name', here[0].name) + element('extensions', here.map(legEnd).join(''));
    return point('rtept', at, details);
  });
  return [block('rte', [...heading(route, 'gpxx:RouteExtension'), ...points])];
}

const namedWaypoints = ({ waypoints }: Route): string[] =>
  waypoints.filter(({ name }) => name).map(wpt);

const asTrk = (route: Route): string[] => [...namedWaypoints(route), trk(route)];

/** An rte imports again with its waypoints and leg modes; a trk is what a GPS unit follows as is. */
export function routeToGpx(route: Route, form: 'rte' | 'trk' = 'rte'): string {
  const line = (form === 'rte' ? asRte : asTrk)(asImported(route));
  return gpxFile(route.name, [...route.landmarks.map(wpt), ...line]);
}

/** A route as one of a file's several tracks. */
export interface GpxTrack {
  wpts: string[];
  trk: string;
}

export function* gpxTrackOf(route: Route): Steps<GpxTrack> {
  const imported = yield* asImportedInSteps(route);
  yield;
  return { wpts: [...route.landmarks.map(wpt), ...namedWaypoints(route)], trk: trk(imported) };
}

export function* collectionToGpx(
  { name, landmarks }: Collection,
  tracks: GpxTrack[] = [],
): Steps<string> {
  const own = yield* mapInSteps(landmarks, wpt, 200);
  const wpts = new Set([...own, ...tracks.flatMap((track) => track.wpts)]);
  return gpxFile(name, [...wpts, ...tracks.map((track) => track.trk)]);
}

export const landmarksToGpx = (name: string, landmarks: readonly Landmark[]): string =>
  gpxFile(name, landmarks.map(wpt));

export function tripToGpx({ name, points }: Trip): string {
  const timed = ({ lat, lon, ele, t }: TrackPoint): string =>
    point('trkpt', [lat, lon, ele], element('time', new Date(t).toISOString()));
  const segments = trackSegments(points).map((segment) => block('trkseg', segment.map(timed)));
  return gpxFile(name, [block('trk', [text('name', name), ...segments])]);
}

/** A name that every phone and computer accepts for a file. */
export const gpxFileName = (name: string): string => safeFileName(name, 'gpx');
