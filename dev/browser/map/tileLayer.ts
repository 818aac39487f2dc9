import { tileLayer, type GridLayer } from 'leaflet';
import { MAX_TILE_ZOOM } from '@dustline/core/schemas/region';
import type { SceneTiles } from '@dustline/mobile/src/platform/mapScene';

export const sceneTileLayer = ({ urlTemplate, layer }: SceneTiles): GridLayer =>
  tileLayer(urlTemplate, {
    maxNativeZoom: MAX_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM + 2,
    className: `tiles-${layer}`,
  });
