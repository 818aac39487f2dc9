import { useMemo } from 'react';
import type { SceneTiles } from '../../platform/mapScene';
import { tilePath, tileUrl } from '../../services/offline/tileFiles.service';
import { useMapStore } from '../../stores/mapStore';
import { useOnline } from '../../stores/networkStore';

export function useSceneTiles(): SceneTiles {
  const layer = useMapStore((state) => state.layer);
  const version = useMapStore((state) => state.region?.version);
  const online = useOnline();
  return useMemo(
    () => ({
      layer,
      urlTemplate: tileUrl(`${layer}/{z}/{x}/{y}`, version),
      cacheFolder: tilePath(layer),
      offline: !online,
    }),
    [layer, version, online],
  );
}
