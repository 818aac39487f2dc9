import { cumulativeM, distancesAlong } from '../geo/line';
import { LineIndex } from '../geo/lineIndex';
import { distanceM, toLatLon, toLinePoint, type LatLon } from '../geo/point';
import type { LegMode, RidingProfile } from '../schemas/route';
import { joinShapes, reverseShape, splitShape, withEnd, withStart } from './legShape';
import type { PlannedLeg, Stop } from './plan';

// A place this near an exact line is on it.
const ON_EXACT_LINE_M = 15;

export type NamedPoint = LatLon & { name?: string };
/** `atM` says which pass is meant, where a line comes by a place more than once. */
export type PassedPoint = NamedPoint & { atM?: number };

const replaced = <Item>(items: readonly Item[], index: number, ...added: Item[]): Item[] => [
  ...items.slice(0, index),
  ...added,
  ...items.slice(index + 1),
];

export const newStop = ({ lat, lon, name }: NamedPoint, legMode: LegMode): Stop => ({
  lat,
  lon,
  name,
  legMode,
});

/** An exact line keeps its course: only the end that touches the waypoint follows it. */
export function moveStop(stops: readonly Stop[], index: number, to: LatLon): Stop[] {
  const point = toLinePoint(to);
  return stops.map((stop, i) => {
    const { exact } = stop;
    if (i === index)
      return { ...stop, ...newStop(to, stop.legMode), exact: exact && withEnd(exact, point) };
    return i === index + 1 && exact ? { ...stop, exact: withStart(exact, point) } : stop;
  });
}

export function removeStop(
  stops: readonly Stop[],
  legs: readonly PlannedLeg[],
  index: number,
): Stop[] {
  const [removed, next] = [stops[index], stops[index + 1]];
  const rest = replaced(stops, index);
  if (!next) return rest;
  if (index === 0) return replaced(rest, 0, newStop(next, next.legMode));
  if (removed.exact || next.exact) {
    const shapes = [legs[index - 1].shape, legs[index].shape];
    const { geometry, guide } = joinShapes(shapes);
    const isMatched = shapes.every((shape) => shape.guide);
    const exact = { geometry, guide: isMatched ? guide : { ...guide, partial: true } };
    return replaced(rest, index, { ...newStop(next, 'manual'), exact });
  }
  const bends =
    next.legMode === 'manual' ? [...(removed.bends ?? []), ...(next.bends ?? [])] : undefined;
  return replaced(rest, index, { ...next, bends });
}

/** Puts a waypoint into the leg that arrives at stop `index`. `atM` counts from that leg's start. */
export function insertStop(
  stops: readonly Stop[],
  legs: readonly PlannedLeg[],
  index: number,
  place: PassedPoint,
): Stop[] {
  const stop = stops[index];
  const { shape } = legs[index - 1];
  const added = { ...stop, ...newStop(place, stop.legMode) };
  if (!stop.exact) {
    const bendsBefore = bendSlot(stops, index, place);
    return replaced(
      stops,
      index,
      { ...added, bends: stop.bends?.slice(0, bendsBefore) },
      { ...stop, bends: stop.bends?.slice(bendsBefore) },
    );
  }
  const atM = place.atM ?? new LineIndex(shape.geometry).nearest(place).atM;
  const [before, after] = splitShape(shape, atM);
  const fork = toLatLon(after.geometry[0]);
  const visit =
    distanceM(place, fork) <= ON_EXACT_LINE_M
      ? [{ ...added, ...fork, exact: before }]
      : [
          { ...newStop(fork, 'manual'), exact: before },
          newStop(place, 'smart'),
          newStop(fork, 'smart'),
        ];
  return replaced(stops, index, ...visit, { ...stop, exact: after });
}

/** Puts a waypoint into the leg at its `atM` along the route, or else the one that passes nearest. */
export function insertAlong(
  stops: readonly Stop[],
  legs: readonly PlannedLeg[],
  { atM, ...place }: PassedPoint,
): Stop[] {
  if (atM === undefined) {
    const offsets = legs.map(({ shape }) => new LineIndex(shape.geometry).nearest(place).offsetM);
    return insertStop(stops, legs, offsets.indexOf(Math.min(...offsets)) + 1, place);
  }
  const { geometry, ends } = joinShapes(legs.map(({ shape }) => shape));
  const distances = cumulativeM(geometry);
  const leg = ends.findIndex((end, i) => distances[end] >= atM || i === ends.length - 1);
  const legStartM = distances[ends[leg]] - (distancesAlong(legs[leg].shape.geometry).at(-1) ?? 0);
  return insertStop(stops, legs, leg + 1, { ...place, atM: Math.max(0, atM - legStartM) });
}

export const setLegMode = (stops: readonly Stop[], index: number, legMode: LegMode): Stop[] =>
  replaced(
    stops,
    index,
    stops[index].legMode === legMode
      ? { ...stops[index], gap: undefined }
      : newStop(stops[index], legMode),
  );

export const setLegProfile = (
  stops: readonly Stop[],
  index: number,
  profile: RidingProfile | undefined,
): Stop[] => replaced(stops, index, { ...stops[index], profile });

/** How many of a leg's bends come before a place. */
function bendSlot(stops: readonly Stop[], index: number, place: LatLon): number {
  const corners = [stops[index - 1], ...(stops[index].bends ?? []), stops[index]];
  return new LineIndex(corners.map(toLinePoint)).nearest(place).segment;
}

export function addBend(
  stops: readonly Stop[],
  index: number,
  at: LatLon,
  slot = bendSlot(stops, index, at),
): Stop[] {
  const { bends = [] } = stops[index];
  return replaced(stops, index, {
    ...stops[index],
    bends: [...bends.slice(0, slot), at, ...bends.slice(slot)],
  });
}

/** Moves a bend, or removes it when it is given nowhere to go. */
export const changeBend = (
  stops: readonly Stop[],
  index: number,
  slot: number,
  ...to: [LatLon] | []
): Stop[] =>
  replaced(stops, index, {
    ...stops[index],
    bends: replaced(stops[index].bends ?? [], slot, ...to),
  });

export function reverseStops(stops: readonly Stop[]): Stop[] {
  return stops
    .map((stop, index): Stop => {
      const leg = stops[index + 1];
      if (!leg) return newStop(stop, stop.legMode);
      return {
        ...leg,
        ...newStop(stop, leg.legMode),
        bends: leg.bends && [...leg.bends].reverse(),
        exact: leg.exact && reverseShape(leg.exact),
      };
    })
    .reverse();
}

export const prependStop = (stops: readonly Stop[], start: NamedPoint, mode: LegMode): Stop[] => [
  ...[start, ...stops.slice(0, 1)].map((point) => newStop(point, mode)),
  ...stops.slice(1),
];

/** A leg that still joins the same two waypoints keeps its line, whichever way it now runs. */
export function reorderStops(stops: readonly Stop[], order: readonly number[]): Stop[] {
  return order.map((index, position) => {
    const stop = stops[index];
    const before = order[position - 1];
    if (before === index - 1) return stop;
    if (before === index + 1) return reverseStops([stop, stops[before]])[1];
    const { exact, gap, legMode } = stops[index || 1];
    return newStop(stop, exact || gap ? 'smart' : legMode);
  });
}
