import { distancesAlong, pointAt } from '@dustline/core/geo/line';
import { interpolate, toLatLon, toLinePoint, type LatLon } from '@dustline/core/geo/point';
import {
  addBend,
  changeBend,
  insertStop,
  moveStop,
  removeStop,
  type PassedPoint,
} from '@dustline/core/planner/edits';
import type { PlannedLeg, Stop } from '@dustline/core/planner/plan';
import { discMarker } from '../../components/map/discMarker';
import { markerLayers, sizes } from '../../config/theme';
import type { Session } from '../../hooks/useSession';
import type { SceneMarker } from '../../platform/mapScene';

/** A waypoint, or one bend of the leg that arrives at it. */
export interface Selection {
  index: number;
  bend?: number;
  /** What the next tap on the map does. */
  awaiting?: 'move' | 'insert' | 'bend';
}

export const moveSelected = (session: Session, { index, bend }: Selection, to: LatLon): void =>
  session.planner.editStops((stops) =>
    bend === undefined ? moveStop(stops, index, to) : changeBend(stops, index, bend, to),
  );

export const deleteSelected = (session: Session, { index, bend }: Selection): void =>
  session.planner.editStops((stops, legs) =>
    bend === undefined ? removeStop(stops, legs, index) : changeBend(stops, index, bend),
  );

export const takesBends = ({ legMode, exact }: Stop): boolean => legMode === 'manual' && !exact;

function handle(id: string, label: string, at: LatLon, add: (at: LatLon) => void): SceneMarker {
  return discMarker(
    { id, label, at, zIndex: markerLayers.handle, onPress: () => add(at), onDragEnd: add },
    { icon: 'add', ground: 'text', ink: 'ink', size: sizes.handle },
  );
}

function middleOf({ shape }: PlannedLeg): PassedPoint {
  const distances = distancesAlong(shape.geometry);
  const atM = distances[distances.length - 1] / 2;
  return { ...toLatLon(pointAt(shape.geometry, distances, atM)), atM };
}

export function plannerMarkers(
  session: Session,
  stops: readonly Stop[],
  legs: readonly PlannedLeg[],
  selection: Selection | undefined,
  select: (selection?: Selection) => void,
): SceneMarker[] {
  function point(at: LatLon, target: Selection): SceneMarker {
    const number = target.index + 1;
    const chosen = selection?.index === target.index && selection.bend === target.bend;
    const label =
      target.bend === undefined
        ? `Waypoint ${number}`
        : `Bend ${target.bend + 1} before waypoint ${number}`;
    return discMarker(
      {
        id: label,
        label,
        at,
        zIndex: markerLayers.waypoint,
        onPress: () => select(chosen ? undefined : target),
        onDragEnd: (to) => moveSelected(session, target, to),
        onLongPress() {
          select();
          deleteSelected(session, target);
        },
      },
      {
        ...(target.bend === undefined ? { text: String(number) } : { size: sizes.smallIcon }),
        ...(chosen && { ground: 'live', ink: 'ink' }),
      },
    );
  }

  function handles(stop: Stop, index: number): SceneMarker[] {
    if (!takesBends(stop)) {
      const insert = (at: PassedPoint): void => {
        session.planner.editStops((all, allLegs) => insertStop(all, allLegs, index, at));
        select({ index });
      };
      return [
        handle(
          `insert-${index}`,
          `Insert a waypoint before ${index + 1}`,
          middleOf(legs[index - 1]),
          insert,
        ),
      ];
    }
    const corners = [stops[index - 1], ...(stop.bends ?? []), stop].map(toLinePoint);
    return corners
      .slice(1)
      .map((end, slot) =>
        handle(
          `bend-${index}-${slot}`,
          `Add a bend before waypoint ${index + 1}`,
          toLatLon(interpolate(corners[slot], end, 0.5)),
          (at) => session.planner.editStops((all) => addBend(all, index, at, slot)),
        ),
      );
  }

  return stops.flatMap((stop, index) => [
    point(stop, { index }),
    ...(stop.bends ?? []).map((at, bend) => point(at, { index, bend })),
    ...(index > 0 ? handles(stop, index) : []),
  ]);
}
