import { decodeLine, encodeLineInSteps } from '../geo/polyline';
import { reverseShape } from '../planner/legShape';
import { WRONG_WAY_NOTE } from '../route/guide';
import type { Caution, Cue, Guide } from '../schemas/guide';
import type { Waypoint } from '../schemas/route';
import type { Steps } from '../steps';
import { startAt, type TrailSection } from './section';

const SAME_JUNCTION_M = 30;

/** The same points from last to first. Its guide is partial until the line is matched again. */
export function* reverseSection(section: TrailSection): Steps<TrailSection> {
  const { profile, options, waypoints, ownHeights } = section;
  const { geometry, guide } = reverseShape(section);
  yield;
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
      places: yield* encodeLineInSteps(decodeLine(ownHeights.places).reverse()),
      heights: [...ownHeights.heights].reverse(),
    },
  };
}

const isWrongWay = ({ note }: Caution): boolean => note === WRONG_WAY_NOTE;
const inOrder = <Item extends { atM: number }>(items: Item[]): Item[] =>
  items.sort((a, b) => a.atM - b.atM);

/** Adds what packs know of a reversed line. They may hold only part of it, so the rest is kept. */
export function withPackedGuide(mirrored: Guide | undefined, packed: Guide): Guide {
  const { cues, surfaces, cautions } = mirrored ?? packed;
  const isReplaced = (cue: Cue): boolean =>
    packed.cues.some(
      ({ atM, aroundM = 0 }) =>
        cue.atM > atM - SAME_JUNCTION_M && cue.atM < atM + aroundM + SAME_JUNCTION_M,
    );
  return {
    cues: inOrder([...packed.cues, ...cues.filter((cue) => !isReplaced(cue))]),
    surfaces,
    cautions: inOrder([
      ...cautions.filter((caution) => !isWrongWay(caution)),
      ...packed.cautions.filter(isWrongWay),
    ]),
    partial: true,
  };
}
