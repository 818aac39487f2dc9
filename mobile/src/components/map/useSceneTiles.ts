import { useMemo } from 'react';
import { useOnline } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import type { SceneTiles } from '../../platform/mapScene';
import { tilePath } from '../../services/offline/tileFiles.service';

export function useSceneTiles(): SceneTiles {
  const { tileUrl } = useSession().tileFiles;
  const layer = useFeature('map', (state) => state.layer);
  const version = useFeature('map', (state) => state.region?.version);
  const online = useOnline();
  return useMemo(
    () => ({
      layer,
      urlTemplate: tileUrl(`${layer}/{z}/{x}/{y}`, version),
      cacheFolder: tilePath(layer),
      offline: !online,
    }),
    [layer, version, online, tileUrl],
  );
}
