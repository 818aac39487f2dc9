import { lengthM } from '../geo/line';
import { toLatLon, type LinePoint } from '../geo/point';
import { decodeLine, encodeLineInSteps } from '../geo/polyline';
import { LINK_M } from '../planner/plannedLine';
import { joinShapesInSteps } from '../planner/legShape';
import type { LegShape } from '../planner/plan';
import { GENTLE_GRADE } from '../route/grade';
import { EMPTY_GUIDE, shiftGuide } from '../route/guide';
import { correctHeightsInSteps, levelOwnLegs } from '../route/heights';
import { atHeight, heightsDue, noteOwnHeightsInSteps, ownRanges } from '../route/ownHeights';
import type { OwnHeights, RidingProfile, Waypoint } from '../schemas/route';
import type { Steps } from '../steps';
import type { TrailSection } from './section';

interface Break {
  from: LinePoint;
  to: LinePoint;
  lengthM: number;
}

type Line = Pick<TrailSection, 'geometry'>;

export function gapBetween(before: Line, after: Line): Break {
  const [from, to] = [before.geometry[before.geometry.length - 1], after.geometry[0]];
  return { from, to, lengthM: lengthM([from, to]) };
}

/** A narrower gap is only the difference between two riders' receivers. */
export const needsLeg = (gap: Pick<Break, 'lengthM'>): boolean => gap.lengthM > LINK_M;

/** The Smart leg across a gap, from its very start to its very end. */
export function legAcross(
  { from, to }: Break,
  shape: LegShape,
  profile: RidingProfile,
): TrailSection {
  const { geometry: found, guide = EMPTY_GUIDE, dashed, noWay } = shape;
  const [first, last] = [found[0], found[found.length - 1]];
  const leadM = lengthM([from, first]);
  const geometry = [
    ...(leadM > 0 ? [atHeight(from, first[2] ?? NaN)] : []),
    ...found,
    ...(lengthM([last, to]) > 0 ? [atHeight(to, last[2] ?? NaN)] : []),
  ];
  const linked = leadM > LINK_M || undefined;
  return {
    profile,
    geometry,
    guide: shiftGuide(guide, leadM),
    waypoints: [
      { ...toLatLon(from), legMode: 'smart', index: 0 },
      { ...toLatLon(to), legMode: 'smart', index: geometry.length - 1, dashed, noWay, linked },
    ],
  };
}

function* joinOwnHeights(sections: readonly TrailSection[]): Steps<OwnHeights> {
  let places: LinePoint[] = [];
  let heights: OwnHeights['heights'] = [];
  for (const section of sections) {
    yield;
    const own = section.ownHeights ?? (yield* noteOwnHeightsInSteps(section));
    const next = decodeLine(own.places);
    const shared = next.length > 0 && next[0].join() === places.at(-1)?.join() ? 1 : 0;
    places = places.concat(next.slice(shared));
    heights = heights.concat(own.heights.slice(shared));
  }
  const added = sections.flatMap(({ ownHeights }) => ownHeights?.added ?? []);
  return {
    places: yield* encodeLineInSteps(places),
    heights,
    ...(added.length > 0 && { added }),
    matched: sections.every((section) => heightsDue(section) === 'nothing'),
  };
}

const isStep = ({ from, to, lengthM }: Break): boolean =>
  Math.abs((to[2] ?? NaN) - (from[2] ?? NaN)) > GENTLE_GRADE * lengthM + 1;

/** Puts sections end to end. What gaps remain between them are drawn dashed. */
export function* joinSections(sections: readonly TrailSection[]): Steps<TrailSection> {
  if (sections.length === 1) return sections[0];
  const [{ profile, options }] = sections;
  const { geometry, guide, ends } = yield* joinShapesInSteps(sections);
  const waypoints: Waypoint[] = [];
  let hasStep = false;
  sections.forEach((section, i) => {
    const offset = ends[i] - (section.geometry.length - 1);
    const [start, ...legEnds] = section.waypoints;
    const last = waypoints.at(-1);
    const { lat, lon, name } = start;
    if (!last) waypoints.push(start);
    else if (last.index === offset) last.name ??= name;
    else waypoints.push({ lat, lon, name, index: offset, legMode: 'straight', dashed: 'gap' });
    hasStep ||= !!last?.exact && !!legEnds[0].exact && isStep(gapBetween(sections[i - 1], section));
    for (const waypoint of legEnds) {
      const own = waypoint.profile ?? section.profile;
      const differs = waypoint.legMode === 'smart' && own !== profile;
      waypoints.push({
        ...waypoint,
        index: waypoint.index + offset,
        profile: differs ? own : undefined,
      });
    }
  });
  const guided = sections.filter((section) => section.guide).length;
  const joined: TrailSection = {
    profile,
    options,
    waypoints,
    geometry: levelOwnLegs(geometry, waypoints),
    guide: guided === sections.length ? guide : guided ? { ...guide, partial: true } : undefined,
    ownHeights: ownRanges(waypoints).length > 0 ? yield* joinOwnHeights(sections) : undefined,
  };
  // Two receivers seldom agree on a height, and the step between them would read as a steep grade.
  return hasStep ? yield* correctHeightsInSteps(joined) : joined;
}
