import { statusApi } from '@dustline/core/api/status';
import type { MapLayer, RegionInfo } from '@dustline/core/schemas/region';
import type { Route } from '@dustline/core/schemas/route';
import { HOUR_MS, SECOND_MS } from '@dustline/core/time';
import { phone } from '../platform/phone';
import { useMapStore } from '../stores/mapStore';
import { useNetworkStore } from '../stores/networkStore';
import { api } from './api.service';
import type { Feature } from './pulse.service';
import { riderPath, storedDocument, storedValue, type Stored } from './storage.service';

const RETRY_MS = 10 * SECOND_MS;

const storedRegion = storedValue<RegionInfo>('region');
const storedLayer = storedValue<MapLayer>('layer');
const storedActiveRoute = (): Stored<Route> => storedDocument(riderPath('active-route'));

let regionAskedAt = 0;

export async function chooseLayer(layer: MapLayer): Promise<void> {
  useMapStore.setState({ layer });
  await storedLayer.save(layer).catch(phone().reportError);
}

export async function setActiveRoute(activeRoute: Route | undefined): Promise<void> {
  useMapStore.setState({ activeRoute });
  const stored = storedActiveRoute();
  await (activeRoute ? stored.save(activeRoute) : stored.remove()).catch(phone().reportError);
}

export async function refreshRegion(signal?: AbortSignal): Promise<RegionInfo> {
  const region = await api(statusApi.region, undefined, { signal });
  if (region.version !== useMapStore.getState().region?.version) {
    useMapStore.setState({ region });
    await storedRegion.save(region).catch(phone().reportError);
  }
  return region;
}

export const mapFeature: Feature = {
  async open() {
    regionAskedAt = 0;
    const [region, layer = 'street', activeRoute] = await Promise.all([
      storedRegion.load(),
      storedLayer.load(),
      storedActiveRoute().load(),
    ]);
    useMapStore.setState({ region, layer, activeRoute });
  },
  close: () => useMapStore.setState(useMapStore.getInitialState(), true),
  // While offline this call is also what notices that the server is back.
  async tick(now) {
    const settled = useNetworkStore.getState().online && useMapStore.getState().region;
    if (Math.abs(now - regionAskedAt) < (settled ? HOUR_MS : RETRY_MS)) return;
    regionAskedAt = now;
    await refreshRegion().catch(() => {});
  },
};
