import type { Loop, LoopRequest } from '@dustline/core/api/routing';
import type { LatLon } from '@dustline/core/geo/point';
import { compassPoint } from '@dustline/core/navigation/phrases';
import { loopHeadingDeg, loopLine } from '@dustline/core/planner/loops';
import { planOf } from '@dustline/core/planner/plannedLine';
import { localDate } from '@dustline/core/text/dates';
import { formatDistance, METRES_PER_MILE } from '@dustline/core/text/units';
import { createLoopStore, type LoopWishes } from '../../stores/loopStore';
import { persistStore } from '../storage/persistedStore.service';
import type { PlannerNeeds } from './legShapes.service';
import type { Planner } from './planner.service';

export interface LoopOffer {
  request: LoopRequest;
  loops: Loop[];
  isFromPack: boolean;
}

export function createLoops(needs: PlannerNeeds & { planner: Planner }) {
  const { runtime, storage, rider, library, routing, planner } = needs;
  const store = createLoopStore();
  persistStore(runtime, store, storage.document<LoopWishes>('loop-wishes', { medium: 'key' }));

  const nameOf = (loop: Loop): string =>
    `${formatDistance(loop.distanceM, rider().units)} loop ${compassPoint(loopHeadingDeg(loop))}`;

  return {
    store,
    /** Today's loops for the rider's present wishes. */
    async findLoops({ lat, lon }: LatLon, seed: number): Promise<LoopOffer> {
      const { by, durationS, distance, ...wishes } = store.getState();
      const distanceM = distance * (rider().units === 'km' ? 1000 : METRES_PER_MILE);
      const length = by === 'time' ? { durationS } : { distanceM };
      const request = {
        ...wishes,
        ...routing.store.getState(),
        ...length,
        from: { lat, lon },
        date: localDate(runtime.now()),
        seed,
      };
      return { request, ...(await routing.findLoops(request)) };
    },
    /** An unsaved route, to be navigated. */
    loopAsRoute: (loop: Loop, request: LoopRequest) => ({
      kind: 'route' as const,
      ...loopLine(loop, request, 'ride'),
      ...library.newIdentity(),
      name: nameOf(loop),
      color: rider().defaultColor,
      landmarks: [],
    }),
    /** Replaces the draft. A screen asks with `mayReplaceDraft` first. */
    editLoop: (loop: Loop, request: LoopRequest) =>
      planner.startDraft({
        ...planOf(loopLine(loop, request, 'edit')),
        name: nameOf(loop),
        changed: true,
      }),
  };
}
