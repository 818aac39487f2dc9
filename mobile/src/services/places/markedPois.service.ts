import { covers } from '@dustline/core/geo/coverage';
import { lengthM } from '@dustline/core/geo/line';
import type { LinePoint } from '@dustline/core/geo/point';
import { kindsOf } from '@dustline/core/landmarks/kinds';
import type { RoutePoi, RoutePois } from '@dustline/core/route/corridor';
import { markedPasses, markedPois, takenOnTrust, apartFrom } from '@dustline/core/route/markedPois';
import type { PoiKind } from '@dustline/core/schemas/place';
import type { Landmark } from '@dustline/core/schemas/route';
import { finishInSlices } from '../runtime/inSlices';
import type { createDetourMeasure, PlacesNeeds } from './turnOffs.service';

/** With `fromCache`, a call failed and they come from what the phone had saved. */
export type FoundPois = RoutePois & { fromCache: boolean };

const nothingKnown = (toM: number): FoundPois => ({
  lengthM: toM,
  pois: [],
  unknown: [{ fromM: 0, toM }],
  fromCache: true,
});

/** Adds the marked places that the map lacks, which count outside the region and with no signal. */
export const withMarkedPois =
  (
    mappedAlong: (line: readonly LinePoint[], kind: PoiKind) => Promise<FoundPois>,
    measure: ReturnType<typeof createDetourMeasure>,
    { runtime, map }: PlacesNeeds,
  ) =>
  async (line: readonly LinePoint[], kind: PoiKind, landmarks: readonly Landmark[] = []) => {
    await finishInSlices(runtime, kindsOf(landmarks));
    const marked = markedPois(landmarks, kind);
    if (marked.length === 0) return mappedAlong(line, kind);
    const mapped = await mappedAlong(line, kind).catch(() => nothingKnown(lengthM(line)));
    const reached = mapped.pois.filter(({ access }) => access === 'road');
    const passes = await finishInSlices(runtime, markedPasses(line, apartFrom(marked, reached)));

    const coverage = map.store.getState().region?.coverage;
    const isInRegion = (pass: RoutePoi): boolean => !!coverage && covers(coverage, pass);
    const measured = await measure(kind, line, passes.filter(isInRegion));
    const added = [...measured.pois, ...passes.filter((pass) => !isInRegion(pass))];
    const pois = [...apartFrom(mapped.pois, added), ...added.map(takenOnTrust)];
    return {
      ...mapped,
      pois: pois.sort((a, b) => a.atM - b.atM),
      fromCache: mapped.fromCache || measured.fromCache,
    };
  };
