import type { Bounds } from '@dustline/core/geo/bounds';
import type { RegionInfo } from '@dustline/core/schemas/region';

export type Tags = Record<string, string | undefined>;

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
  tags: Tags;
}

/** A way of two or more nodes. One clipped at the border comes as several with the same id. */
export interface OsmWay {
  id: number;
  tags: Tags;
  nodeIds: Float64Array;
  /** Latitude and longitude of each node in turn. */
  coordinates: Float64Array;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
}

export interface OsmData {
  /** Only the nodes that have tags. */
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
  bounds: Bounds;
  /** The box in the file's header. One that was cut along a border does not fill it. */
  declaredBox?: Bounds;
}

/** A sources folder, with its map read and its rasters listed. */
export interface RegionSources extends Pick<RegionInfo, 'name' | 'credits'> {
  osm: OsmData;
  elevationFiles: string[];
  imageryFiles: string[];
}

/** The height of the ground in metres, or undefined where the region has no terrain. */
export type HeightAt = (lat: number, lon: number) => number | undefined;

export interface RegionOptions {
  /** Node flags for worker threads; running from source needs a TypeScript loader. */
  workerExecArgv?: string[];
  /** Lowers the priority of worker threads, so that on a busy machine the main one runs first. */
  workersGiveWay?: boolean;
}
