import { useMemo } from 'react';
import type { SceneTiles } from '../../platform/mapScene';
import { phone } from '../../platform/phone';
import { useMapStore } from '../../stores/mapStore';
import { useOnline } from '../../stores/networkStore';

export function useSceneTiles(): SceneTiles {
  const layer = useMapStore((state) => state.layer);
  const online = useOnline();
  return useMemo(
    () => ({
      layer,
      urlTemplate: `${phone().network.serverUrl}/tiles/${layer}/{z}/{x}/{y}`,
      cacheFolder: `tiles/${layer}`,
      offline: !online,
    }),
    [layer, online],
  );
}
