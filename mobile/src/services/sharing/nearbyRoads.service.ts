import { roadMapApi } from '@dustline/core/api/roadMap';
import type { LatLon } from '@dustline/core/geo/point';
import { roadMapOf, roadMapStatus, type RoadMap } from '@dustline/core/live/roadMap';
import type { Basics } from '../basics';
import type { PackRoads } from '../offline/packRoads.service';
import { createJob } from '../runtime/job.service';

/** Gives the roads that are at hand around a moving rider. Asking sends for more in good time. */
export function createNearbyRoads(
  { runtime, net, packRoads }: Basics & { packRoads: PackRoads },
  onLoaded: () => void,
): (rider: LatLon) => RoadMap | undefined {
  let wantedAt: LatLon | undefined;
  let held: { centre: LatLon; roads: RoadMap } | undefined;

  async function load(): Promise<void> {
    if (!wantedAt) return;
    const body = { lat: wantedAt.lat, lon: wantedAt.lon };
    try {
      const packed = await packRoads.graphAt(body);
      held = { centre: body, roads: packed ?? roadMapOf(await net.api(roadMapApi.near, { body })) };
    } finally {
      wantedAt = undefined;
    }
    onLoaded();
  }
  createJob(runtime, load, { isWanted: () => !!wantedAt, restMs: () => 0 });

  return (rider) => {
    const status = held ? roadMapStatus(held.centre, rider) : 'spent';
    if (status !== 'good') wantedAt = rider;
    return status === 'spent' ? undefined : held?.roads;
  };
}
