import type { Bounds } from '@dustline/core/geo/bounds';
import { covers } from '@dustline/core/geo/coverage';
import { tileBounds, type TileAddress } from '@dustline/core/map/mercator';
import type { Coverage, MapLayer } from '@dustline/core/schemas/region';
import { HEIGHTS, PIXELS } from '../../raster/cellKinds';
import { readRasters, type Raster } from '../../raster/rasterStore';
import type { Feature } from '../featureTable';
import { findLabels, findShapes } from '../findFeatures';
import { LABEL_REACH } from '../label';
import type { MapData } from '../packFiles';
import type { LabelKind } from '../style/labelStyles';
import { withOpenEdges, type TerrainFile } from './relief';
import { touchesTile } from './resample';
import type { Shape } from './shapes';
import { frameOf, searchBox, type Frame } from './sheet';

/** Half the widest stroke. */
const SHAPE_MARGIN = 26;
/** Before this zoom only the topo layer names peaks. */
const FIRST_PEAK_ZOOM = 12;
const FIRST_GRID_ZOOM = 12;

export interface TileRequest extends TileAddress {
  layer: MapLayer;
}

/** All that a pack gives to one tile. Drawing reads nothing else, so its digest can be trusted. */
export interface TileContent {
  layer: MapLayer;
  frame: Frame;
  shapes: Shape[];
  labels: Feature<LabelKind>[];
  /** Finest first. */
  terrain: TerrainFile[];
  imagery: Raster[];
  /** Plain land beyond the region would look like a map that failed to load, and never seem to move. */
  needsGrid: boolean;
}

const OPPOSITE = { west: 'east', east: 'west', south: 'north', north: 'south' };

const edgeOf = (bounds: Bounds, edge: keyof Bounds): Bounds => ({
  ...bounds,
  [OPPOSITE[edge]]: bounds[edge],
});

function isMapped(coverage: Coverage, address: TileAddress): boolean {
  const { south, west, north, east } = tileBounds(address);
  return [south, north].some((lat) => [west, east].some((lon) => covers(coverage, { lat, lon })));
}

export function contentReader(data: MapData): (request: TileRequest) => TileContent {
  const allTerrain = withOpenEdges(readRasters(data.terrain, HEIGHTS));
  const allImagery = readRasters(data.imagery, PIXELS);
  return ({ layer, ...address }) => {
    const frame = frameOf(address);
    const { zoom } = frame;
    const isNear = ({ bounds }: Raster): boolean => touchesTile(bounds, address);
    // Only the edges that fade into this tile, so that a new file next door changes few digests.
    const terrain = allTerrain.filter(isNear).map((file) => ({
      ...file,
      openEdges: file.openEdges.filter((edge) => touchesTile(edgeOf(file.bounds, edge), address)),
    }));
    return {
      layer,
      frame,
      shapes: findShapes(data, zoom, searchBox(frame, SHAPE_MARGIN)),
      labels: findLabels(data, zoom, searchBox(frame, LABEL_REACH)).filter(
        ({ kind }) => kind !== 'peak' || layer === 'topo' || zoom >= FIRST_PEAK_ZOOM,
      ),
      terrain,
      imagery: layer === 'satellite' ? allImagery.filter(isNear) : [],
      needsGrid:
        zoom >= FIRST_GRID_ZOOM && terrain.length === 0 && !isMapped(data.coverage, address),
    };
  };
}
