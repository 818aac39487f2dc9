import { decodeLine, encodeLine } from '../geo/polyline';
import { reverseShape } from '../planner/legShape';
import type { Waypoint } from '../schemas/route';
import { startAt, type Section } from './section';

/** The same points from last to first. Its guide is partial until the line is matched again. */
export function reverseSection(section: Section): Section {
  const { profile, options, waypoints, ownHeights } = section;
  const { geometry, guide } = reverseShape(section);
  const reversed = waypoints.map((waypoint, i): Waypoint => {
    const leg = waypoints[i + 1];
    if (!leg) return startAt(waypoint);
    const { lat, lon, name, index } = waypoint;
    const bends = leg.bends && [...leg.bends].reverse();
    return { ...leg, lat, lon, name, bends, linked: undefined, index: geometry.length - 1 - index };
  });
  return {
    profile,
    options,
    geometry,
    guide,
    waypoints: reversed.reverse(),
    ownHeights: ownHeights && {
      ...ownHeights,
      places: encodeLine(decodeLine(ownHeights.places).reverse()),
      heights: [...ownHeights.heights].reverse(),
    },
  };
}
