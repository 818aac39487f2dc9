import { Grid } from '../geo/grid';
import { distanceM, type LatLon } from '../geo/point';
import { MINUTE_MS, SECOND_MS } from '../time';

const RANGE_M = 25_000;
const DISTANCE_STEP_M = 5000;
const LAST_SEEN_STEP_MS = 5 * MINUTE_MS;

const grid = new Grid(3000);

export const communityCellOf = (point: LatLon): number => grid.cellOf(point);

/**
 * The cells in a rider's range, nearest first, each with its rough distance. Both ends are snapped
 * first, so asking from many places tells no more about another rider than their cell.
 */
export function neighbourhoodOf(point: LatLon): Map<number, number> {
  const centre = grid.centreOf(grid.cellOf(point));
  return new Map(
    grid
      .cellsNear(centre, RANGE_M)
      .map((cell) => ({ cell, apartM: distanceM(centre, grid.centreOf(cell)) }))
      .filter(({ apartM }) => apartM <= RANGE_M)
      .sort((a, b) => a.apartM - b.apartM)
      .map(({ cell, apartM }) => [
        cell,
        Math.max(1, Math.ceil(apartM / DISTANCE_STEP_M)) * DISTANCE_STEP_M,
      ]),
  );
}

export const roughAgeS = (ageMs: number): number =>
  (Math.floor(Math.max(0, ageMs) / LAST_SEEN_STEP_MS) * LAST_SEEN_STEP_MS) / SECOND_MS;
