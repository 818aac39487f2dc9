import { useMemo } from 'react';
import { distinctLandmarks } from '@dustline/core/collection/landmarks';
import type { LatLon } from '@dustline/core/geo/point';
import type { Landmark, Route } from '@dustline/core/schemas/route';
import { useSession } from '../../hooks/useSession';
import type { MapMarker } from '../map/clusters';
import type { MapLine } from '../map/sceneLines';
import { useLandmarkMarkers } from '../map/useLandmarkMarkers';
import { collectionLines, tappedTrack } from './collectionScene';

export interface CollectionScene {
  lines: MapLine[];
  markers: MapMarker[];
  onPress: (at: LatLon) => void;
}

/** Every track of a collection and its places. A tap on a track opens it. */
export function useCollectionScene(
  routes: readonly Route[] | undefined,
  landmarks: readonly Landmark[] | undefined,
  onOpen: (routeId: string) => void,
): CollectionScene {
  const { map } = useSession();
  const places = useLandmarkMarkers(
    useMemo(() => {
      const own = (routes ?? []).flatMap((route) => route.landmarks);
      // Thousands are slow to cluster, and the same list is clustered only once.
      return own.length > 0 || !landmarks
        ? distinctLandmarks([...(landmarks ?? []), ...own])
        : landmarks;
    }, [routes, landmarks]),
  );
  return {
    lines: useMemo(() => collectionLines(routes ?? []), [routes]),
    markers: useMemo(() => [places], [places]),
    onPress(at) {
      const track = tappedTrack(routes ?? [], at, map.store.getState().viewport);
      if (track) onOpen(track.id);
    },
  };
}
