import type { RoutePoi, RoutePois } from '../route/corridor';
import { exceedsRange, fuelGaps, fuelStops, isRoadside, type FuelGap } from '../route/fuelRange';

// A rider who sets off from just past the last station can still turn back to it.
const FORECOURT_M = 200;

export interface FuelDetails {
  name?: string;
  landmark?: RoutePoi['landmark'];
  /** The ride to the pumps from the turn-off, where the sign stands. */
  thereM: number;
  lengthM: number;
  /** Set ahead of a stretch that a tank will not cover: at a station, or at the start. */
  dryM?: number;
  /** Set instead at a station off the route, when a tank will not last between those on it. */
  roadsideDryM?: number;
  uncertain: boolean;
  atStart: boolean;
}

type FuelSign = FuelDetails & { kind: 'fuel'; atM: number };

export function fuelSigns(fuel: RoutePois, tankRangeKm: number | null): FuelSign[] {
  const dryGaps = (pois: RoutePoi[]): FuelGap[] =>
    fuelGaps({ ...fuel, pois }).filter((gap) => exceedsRange(gap, tankRangeKm));
  const dry = dryGaps(fuel.pois);
  const roadsideDry = dryGaps(fuel.pois.filter(isRoadside));

  const startSign = ({ rideM, uncertain }: FuelGap): FuelSign => ({
    kind: 'fuel',
    atM: 0,
    thereM: 0,
    // A latecomer is warned too, for as long as the first station is out of range.
    lengthM: FORECOURT_M + rideM - (tankRangeKm ?? 0) * 1000,
    atStart: true,
    dryM: rideM,
    uncertain,
  });
  function stationSign(stop: RoutePoi): FuelSign {
    const { atM, thereM, name, landmark } = stop;
    const after = dry.find(({ from }) => from === stop);
    const around =
      after || isRoadside(stop)
        ? undefined
        : roadsideDry.find(({ fromM, toM }) => fromM < atM && atM + thereM < toM);
    return {
      kind: 'fuel',
      atM,
      thereM,
      name,
      landmark,
      lengthM: FORECOURT_M,
      atStart: false,
      dryM: after?.rideM,
      roadsideDryM: around && around.toM - atM,
      uncertain: !!(after ?? around)?.uncertain,
    };
  }
  return [
    ...dry.filter(({ from }) => !from).map(startSign),
    ...fuelStops(fuel).map(stationSign),
  ].sort((a, b) => a.atM - b.atM);
}
