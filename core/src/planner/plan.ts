import { toLinePoint, type LatLon, type LinePoint } from '../geo/point';
import type { Guide } from '../schemas/guide';
import type { LegMode, RidingProfile, Waypoint } from '../schemas/route';
import type { RouteOptions } from '../schemas/routeOptions';

export interface LegShape {
  geometry: LinePoint[];
  guide?: Guide;
  dashed?: Waypoint['dashed'];
  /** Why a Smart leg is drawn straight. */
  failure?: string;
  noWay?: Waypoint['noWay'];
}

/** A waypoint being planned, with what the rider asked of the leg that arrives at it. */
export interface Stop extends Pick<
  Waypoint,
  'lat' | 'lon' | 'name' | 'legMode' | 'profile' | 'bends'
> {
  /** An imported or recorded line, which no edit elsewhere may redraw. */
  exact?: LegShape;
  gap?: boolean;
}

export interface Plan {
  profile: RidingProfile;
  options?: RouteOptions;
  stops: Stop[];
}

/**
 * The shapes found so far, by leg key. A plan holds only what the rider asked for, so a late
 * reply can add a shape but never undo an edit, and an edit needs only the keys that it changed.
 */
export type LegShapes = Record<string, LegShape | undefined>;

export interface PlannedLeg {
  key: string;
  mode: LegMode;
  profile: RidingProfile;
  options?: RouteOptions;
  from: LatLon;
  to: LatLon;
  /** Straight from point to point until the leg is `settled`. */
  shape: LegShape;
  settled: boolean;
}

export function legsOf(plan: Plan, shapes: LegShapes): PlannedLeg[] {
  const { stops, profile: routeProfile, options } = plan;
  const optionsKey = options ? JSON.stringify(options) : '';
  return stops.slice(1).map((stop, index) => {
    const { legMode: mode, profile = routeProfile, bends = [] } = stop;
    const [from, to] = [stops[index], stop].map(({ lat, lon }) => ({ lat, lon }));
    const geometry = [from, ...bends, to].map(toLinePoint);
    const key = [mode === 'smart' ? profile + optionsKey : 'drawn', ...geometry].join(' ');
    const gap: LegShape | undefined = stop.gap ? { geometry, dashed: 'gap' } : undefined;
    const shape = stop.exact ?? gap ?? shapes[key];
    return {
      key,
      mode,
      profile,
      options,
      from,
      to,
      shape: shape ?? { geometry },
      settled: shape !== undefined,
    };
  });
}
