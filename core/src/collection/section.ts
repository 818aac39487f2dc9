import { Refusal } from '../api/errors';
import { measureLineInSteps, type LineFigures } from '../route/grade';
import { MAX_LINE_POINTS } from '../schemas/common';
import { MAX_GUIDE_ITEMS } from '../schemas/guide';
import { MAX_WAYPOINTS, type Route, type Waypoint } from '../schemas/route';
import type { Steps } from '../steps';

/** The part of a route that is cut, joined and reversed. */
export type TrailSection = Pick<
  Route,
  'profile' | 'options' | 'waypoints' | 'geometry' | 'ownHeights' | 'guide'
>;

/** A waypoint that no leg arrives at. */
export const startAt = ({ lat, lon, name, legMode }: Waypoint): Waypoint => ({
  lat,
  lon,
  name,
  legMode,
  index: 0,
});

/** A section with its figures, ready to be a route. Refuses one that is too long for that. */
export function* measured(section: TrailSection): Steps<TrailSection & LineFigures> {
  const { profile, options, waypoints, geometry, ownHeights, guide } = section;
  const fits =
    geometry.length <= MAX_LINE_POINTS &&
    waypoints.length <= MAX_WAYPOINTS &&
    (ownHeights?.heights.length ?? 0) <= MAX_LINE_POINTS &&
    [guide?.cues, guide?.surfaces, guide?.cautions].every(
      (items = []) => items.length <= MAX_GUIDE_ITEMS,
    );
  if (!fits) throw new Refusal('too_large', 'That is too long for one route. Choose less of it.');
  const figures = yield* measureLineInSteps(geometry);
  return { profile, options, waypoints, geometry, ownHeights, guide, ...figures };
}
