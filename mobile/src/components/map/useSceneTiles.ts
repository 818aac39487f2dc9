import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { toLinePoint, type LatLon } from '@dustline/core/geo/point';
import { cellAt } from '@dustline/core/map/cells';
import { useApp } from '../../hooks/useApp';
import { useFeature, useSession } from '../../hooks/useSession';
import type { SceneTiles } from '../../platform/mapScene';
import { coversLine, packsWith } from '../../services/offline/packList.service';
import { tilePath } from '../../services/offline/tileFiles.service';

/** The chosen layer, from the server or from the phone alone, for a map that looks at a place. */
export function useSceneTiles(covered: boolean): {
  tiles: SceneTiles;
  lookAt(centre: LatLon): void;
} {
  const { tileFiles, tileSignal } = useSession();
  const layer = useFeature('map', (state) => state.layer);
  const version = useFeature('map', (state) => state.region?.version);
  const packs = useFeature('packs', (state) => state.packs);
  const { fetches } = useFeature('tileSignal');
  const inFront = useStore(useApp().store, (state) => state.inFront);
  const [centre, setCentre] = useState<LatLon>();
  const ofLayer = useMemo(() => packsWith(packs, layer), [packs, layer]);
  const inPack = useMemo(
    () => !!centre && coversLine(ofLayer, [toLinePoint(centre)]),
    [ofLayer, centre],
  );
  const showsPack = inPack && inFront && !covered;
  useEffect(() => (showsPack ? tileSignal.watchSignal() : undefined), [showsPack, tileSignal]);

  const offline = fetches === 'nowhere' || (fetches === 'outside-packs' && inPack);
  const tiles = useMemo(
    () => ({
      layer,
      urlTemplate: tileFiles.tileUrl(`${layer}/{z}/{x}/{y}`, version),
      cacheFolder: tilePath(layer),
      offline,
    }),
    [layer, version, offline, tileFiles],
  );
  return {
    tiles,
    lookAt: (next) => setCentre((last) => (last && cellAt(last) === cellAt(next) ? last : next)),
  };
}
