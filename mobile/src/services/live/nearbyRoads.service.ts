import { roadMapApi } from '@dustline/core/api/roadMap';
import type { LatLon } from '@dustline/core/geo/point';
import { roadMapOf, roadMapStatus, type RoadMap } from '@dustline/core/live/roadMap';
import { api } from '../api.service';
import { createErrand } from '../errand.service';
import { openRoads, packsReaching } from '../offline/packRoads.service';

/** Keeps the shapes of the roads around a moving rider. */
export interface NearbyRoads {
  /** Those that are at hand. Asking sends for more in good time. */
  at(rider: LatLon, now: number): RoadMap | undefined;
  stop(): void;
}

async function loadRoads({ lat, lon }: LatLon, signal: AbortSignal): Promise<RoadMap> {
  const [pack] = packsReaching([{ lat, lon }]);
  const packed = pack && (await openRoads(pack));
  return packed?.graph ?? roadMapOf(await api(roadMapApi.near, { body: { lat, lon } }, { signal }));
}

export function createNearbyRoads(onLoaded: () => void): NearbyRoads {
  let wantedAt: LatLon | undefined;
  let held: { centre: LatLon; roads: RoadMap } | undefined;
  const loading = createErrand(async (signal) => {
    const centre = wantedAt;
    if (!centre) return;
    held = { centre, roads: await loadRoads(centre, signal) };
    wantedAt = undefined;
    if (!signal.aborted) onLoaded();
  });
  return {
    at(rider, now) {
      const status = held ? roadMapStatus(held.centre, rider) : 'spent';
      if (status !== 'good') {
        const isRetry = wantedAt !== undefined;
        wantedAt = rider;
        if (isRetry) loading.tick(now);
        else void loading.run();
      }
      return status === 'spent' ? undefined : held?.roads;
    },
    stop: () => loading.stop(),
  };
}
