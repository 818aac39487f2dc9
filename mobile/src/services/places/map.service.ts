import { statusApi } from '@dustline/core/api/status';
import type { MapLayer, RegionInfo } from '@dustline/core/schemas/region';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import type { SceneCamera } from '../../platform/mapScene';
import { createMapStore } from '../../stores/mapStore';
import type { Basics } from '../basics';
import { createJob } from '../runtime/job.service';

const RETRY_MS = 10 * SECOND_MS;

export type BaseMap = ReturnType<typeof createBaseMap>;

/** The server's region, and how the rider is looking at it. */
export function createBaseMap({ runtime, net, phoneStorage }: Basics) {
  const store = createMapStore();
  const storedRegion = phoneStorage.document<RegionInfo>('region', { medium: 'key' });
  const storedLayer = phoneStorage.document<MapLayer>('layer', { medium: 'key' });

  async function refreshRegion(signal?: AbortSignal): Promise<RegionInfo> {
    const region = await net.api(statusApi.region, undefined, { signal });
    if (region.version !== store.getState().region?.version) {
      store.setState({ region });
      await storedRegion.save(region).catch(runtime.reportError);
    }
    return region;
  }

  runtime.add({
    async open() {
      const [region, layer = 'street'] = await Promise.all([
        storedRegion.load(),
        storedLayer.load(),
      ]);
      store.setState({ region, layer });
    },
  });
  // While offline this call is also what notices that the server is back.
  createJob(runtime, refreshRegion, {
    restMs: () => (net.isOnline() ? HOUR_MS : RETRY_MS),
    longestRetryMs: RETRY_MS,
  });

  return {
    store,
    refreshRegion,
    async chooseLayer(layer: MapLayer): Promise<void> {
      store.setState({ layer });
      await storedLayer.save(layer).catch(runtime.reportError);
    },
    focusHomeMap: (focus: SceneCamera) => store.setState({ focus }),
  };
}
