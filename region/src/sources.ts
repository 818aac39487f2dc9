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

export interface OsmElements {
  /** Only the nodes that have tags. */
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** What the whole map says of a node, one bit each. */
export const NODE_MARK = {
  onRoad: 1 << 0,
  /** A junction, a barrier or a ford. */
  endsEdge: 1 << 1,
  /** On a road or track where an obstacle is worth drawing. */
  ridden: 1 << 2,
} as const;

/** The ways among a relation's members, as far as the extracts hold them. */
export type MemberWays = (members: OsmRelation['members']) => OsmWay[];

/** A part of the map that fits in memory, and what may be asked about the rest. */
export interface OsmData extends OsmElements {
  memberWays: MemberWays;
  marksOf(nodeId: number): number;
}

/** The files of a sources folder. */
export interface RegionSources extends Pick<RegionInfo, 'name' | 'credits'> {
  mapFiles: string[];
  elevationFiles: string[];
  imageryFiles: string[];
}

export type { HeightAt } from '@dustline/core/routing/lineHeights';

export interface RegionOptions {
  /** Node flags for worker threads; running from source needs a TypeScript loader. */
  workerExecArgv?: string[];
  /** Lowers the priority of worker threads, so that on a busy machine the main one runs first. */
  workersGiveWay?: boolean;
}
