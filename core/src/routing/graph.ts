import Flatbush from 'flatbush';
import { PROFILE_ORDER } from './profiles';

const MAGIC = 0x44_4c_52_47;
const FORMAT_VERSION = 1;

/** Coordinates are stored as whole millionths of a degree. */
export const UNITS_PER_DEGREE = 1e6;
export const REGION_LANDMARKS = 16;

/**
 * An edge runs between two nodes. Its arcs are its two directions: `2 * edge` forward, and
 * `2 * edge + 1` back. A state is an arc with as much of the way there as turn restrictions care
 * about; the first states are the arcs themselves. A turn is a lawful step from state to state.
 * A column named `xFirstY` gives each x its run of y, and has one entry more to end the last run.
 */
const COLUMNS = {
  pointLat: Int32Array,
  pointLon: Int32Array,
  /** Whole decimetres, or NaN where there is no terrain. */
  pointHeightDm: Float32Array,
  /** Distance from the start of the point's edge. */
  pointAtM: Float32Array,
  edgeFirstPoint: Uint32Array,
  edgeClass: Uint8Array,
  edgeSurface: Uint8Array,
  edgeFlags: Uint16Array,
  edgeSpeedKmh: Uint8Array,
  edgeName: Uint32Array,
  edgeRef: Uint32Array,
  edgeNote: Uint32Array,
  /** For each profile, the cost of each edge; Infinity where it is not ridden. */
  edgeCost: Float32Array,
  /** For each profile, the network of each edge: 1 is the longest, and 0 an isolated scrap. */
  edgeNetwork: Uint8Array,
  arcHead: Uint32Array,
  /** The compass bearing on which the arc sets out. */
  arcBearing: Uint16Array,
  nodeFirstExit: Uint32Array,
  exitArc: Uint32Array,
  nodeFlags: Uint16Array,
  nodeNote: Uint32Array,
  /** Shared by the nodes of a dead end, however it branches; 0 on a through way. */
  nodePocket: Uint32Array,
  stateArc: Uint32Array,
  stateFirstTurn: Uint32Array,
  turnState: Uint32Array,
  turnCost: Uint32Array,
  /** For each profile, each row's cost to each landmark. In an extract, each node has a row. */
  landmarkCost: Float32Array,
  /** Names, numbers and notes. Text 0 is empty. */
  textFirstChar: Uint32Array,
  chars: Uint16Array,
  /** A chunk is a few segments of one edge; the tree is a Flatbush of their boxes. */
  chunkEdge: Uint32Array,
  chunkPoint: Uint32Array,
  chunkTree: Uint8Array,
};

type ColumnName = keyof typeof COLUMNS;
export type Columns = { [Name in ColumnName]: (typeof COLUMNS)[Name]['prototype'] };

/** A whole region's graph has more, to save memory and searching. An extract does without. */
export interface RegionColumns extends Columns {
  /** No open way leads from one island to another. */
  nodeIsland: Uint32Array;
  /** The nodes of a pocket share the row of its mouth. */
  nodeLandmarkRow: Uint32Array;
  /** For each profile, each node's cost from the mouth of its pocket. */
  nodeDepthCost: Float32Array;
  /** The same as plain riding times, for the quickest way. */
  landmarkTimeS: Float32Array;
  nodeDepthS: Float32Array;
}

export interface Graph extends RegionColumns {
  chunks: Flatbush;
  landmarkCount: number;
}

export const graphOf = (columns: RegionColumns): Graph => ({
  ...columns,
  chunks: Flatbush.from(columns.chunkTree.buffer, columns.chunkTree.byteOffset),
  landmarkCount: REGION_LANDMARKS,
});

const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];
const HEADER_WORDS = 2 + COLUMN_NAMES.length;

/** Where each column starts, on a multiple of 8 bytes, and last where the buffer ends. */
function columnOffsets(lengths: number[]): number[] {
  const padded = (bytes: number): number => Math.ceil(bytes / 8) * 8;
  const offsets = [padded(HEADER_WORDS * 4)];
  COLUMN_NAMES.forEach((name, i) => {
    offsets.push(offsets[i] + padded(lengths[i] * COLUMNS[name].BYTES_PER_ELEMENT));
  });
  return offsets;
}

/** An extract as a phone stores it. */
export function writeGraph(columns: Columns): ArrayBuffer {
  const lengths = COLUMN_NAMES.map((name) => columns[name].length);
  const offsets = columnOffsets(lengths);
  const buffer = new ArrayBuffer(offsets[lengths.length]);
  new Uint32Array(buffer).set([MAGIC, FORMAT_VERSION, ...lengths]);
  COLUMN_NAMES.forEach((name, i) => {
    new COLUMNS[name](buffer, offsets[i], lengths[i]).set(columns[name]);
  });
  return buffer;
}

/** Views an extract in place, without copying it. */
export function readGraph(buffer: ArrayBufferLike): Graph {
  const header = new Uint32Array(buffer, 0, Math.min(HEADER_WORDS, buffer.byteLength >>> 2));
  const [magic, version, ...lengths] = Array.from(header);
  if (magic === MAGIC && version !== FORMAT_VERSION) {
    throw new Error('This road graph was made by another version of Dustline.');
  }
  const offsets = columnOffsets(lengths);
  if (magic !== MAGIC || offsets[COLUMN_NAMES.length] !== buffer.byteLength) {
    throw new Error('This road graph is damaged or cut off.');
  }
  const columns = Object.fromEntries(
    COLUMN_NAMES.map((name, i) => [
      name,
      new COLUMNS[name](buffer as ArrayBuffer, offsets[i], lengths[i]),
    ]),
  ) as unknown as Columns;
  const nodeCount = columns.nodeFlags.length;
  const nodeDepthCost = new Float32Array(PROFILE_ORDER.length * nodeCount);
  const graph = graphOf({
    ...columns,
    nodeIsland: new Uint32Array(nodeCount),
    nodeLandmarkRow: new Uint32Array(nodeCount).map((_, node) => node),
    nodeDepthCost,
    landmarkTimeS: new Float32Array(),
    nodeDepthS: new Float32Array(),
  });
  return { ...graph, landmarkCount: columns.landmarkCost.length / nodeDepthCost.length };
}
