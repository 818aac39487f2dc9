import Supercluster from 'supercluster';
import { boundsAround } from '@dustline/core/geo/bounds';
import type { LatLon } from '@dustline/core/geo/point';
import { TILE_POINTS } from '@dustline/core/map/mercator';
import { memoize } from '@dustline/core/memoize';
import { metresPerPointIn, type MapViewport, type SceneMarker } from '../../platform/mapScene';

/** Markers that merge where they would crowd each other. Only those near the view are ever made. */
export interface MarkerGroup {
  markersIn(view: MapViewport, zoomTo: (view: MapViewport) => void): SceneMarker[];
}

export type MapMarker = SceneMarker | MarkerGroup;

export type Cluster = Pick<SceneMarker, 'at' | 'onPress'> & { id: number; count: number };

interface Looks<Item> {
  markerOf(item: Item, index: number): SceneMarker;
  clusterOf(cluster: Cluster): SceneMarker;
}

// From zoom 14, where riding happens, each marker stands alone.
const CLUSTERING = { extent: TILE_POINTS, radius: 72, minZoom: 2, maxZoom: 13 };
const REACH_POINTS = 4 * TILE_POINTS;

interface Clustering {
  radius: number;
  maxZoom: number;
  minPoints?: number;
}

const treesBy = memoize((clustering: Clustering) =>
  memoize((items: readonly LatLon[]) =>
    new Supercluster<{ index: number }>({ ...CLUSTERING, ...clustering }).load(
      items.map(({ lat, lon }, index) => ({
        type: 'Feature',
        properties: { index },
        geometry: { type: 'Point', coordinates: [lon, lat] },
      })),
    ),
  ),
);

export function clustered<Item extends LatLon>(
  items: readonly Item[],
  { markerOf, clusterOf }: Looks<Item>,
  clustering: Clustering = CLUSTERING,
): MarkerGroup {
  const tree = treesBy(clustering)(items);
  // A canvas redraws a marker that is a new object, so each map keeps those that it has had.
  const madeFor = memoize<object, Map<number, SceneMarker>>(() => new Map());
  return {
    markersIn(view, zoomTo) {
      const made = madeFor(zoomTo);
      const reachM = REACH_POINTS * metresPerPointIn(view);
      const { west, south, east, north } = boundsAround(view.centre, reachM);
      const found = tree.getClusters([west, south, east, north], view.zoom);
      return found.map(({ properties, geometry }) => {
        const at = { lat: geometry.coordinates[1], lon: geometry.coordinates[0] };
        const id = 'cluster' in properties ? properties.cluster_id : properties.index;
        const onPress = (): void => zoomTo({ centre: at, zoom: tree.getClusterExpansionZoom(id) });
        const marker =
          made.get(id) ??
          ('cluster' in properties
            ? clusterOf({ id, at, count: properties.point_count, onPress })
            : markerOf(items[id], id));
        made.set(id, marker);
        return marker;
      });
    },
  };
}
