import Flatbush from 'flatbush';
import { PROFILE_ORDER } from './profiles';
import { FLAG } from './ways';

const MAGIC = 0x44_4c_52_47;
const FORMAT_VERSION = 2;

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
  /** The text of the days on which a `seasonal` way or gate is open. Format 1 ends before it. */
  edgeCalendar: Uint32Array,
  nodeCalendar: Uint32Array,
  /** How many bends a country road has. Those of streets and motorways are not counted. */
  edgeBends: Uint8Array,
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

export interface Graph extends Omit<RegionColumns, 'chunkTree'> {
  chunks: { search(west: number, south: number, east: number, north: number): number[] };
  landmarkCount: number;
}

/** An extract as it was read, with the bytes of its tree. */
export type Extract = Graph & Columns;

export const readTree = (tree: Columns['chunkTree']): Flatbush =>
  Flatbush.from(tree.buffer, tree.byteOffset);

export const graphOf = (columns: RegionColumns): Graph => ({
  ...columns,
  chunks: readTree(columns.chunkTree),
  landmarkCount: REGION_LANDMARKS,
});

/** Stands in for what only a region's graph has. */
export function asGraph<Own extends Omit<Columns, 'chunkTree'>>(
  columns: Own,
  chunks: Graph['chunks'],
): Graph & Own {
  const nodeCount = columns.nodeFlags.length;
  const nodeDepthCost = new Float32Array(PROFILE_ORDER.length * nodeCount);
  return {
    ...columns,
    chunks,
    nodeIsland: new Uint32Array(nodeCount),
    nodeLandmarkRow: new Uint32Array(nodeCount).map((_, node) => node),
    nodeDepthCost,
    landmarkTimeS: new Float32Array(),
    nodeDepthS: new Float32Array(),
    landmarkCount: columns.landmarkCost.length / nodeDepthCost.length,
  };
}

const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];
const COLUMN_COUNTS: Record<number, number | undefined> = {
  1: COLUMN_NAMES.indexOf('edgeCalendar'),
  [FORMAT_VERSION]: COLUMN_NAMES.length,
};

/** Where each column starts, on a multiple of 8 bytes, and last where the buffer ends. */
function columnOffsets(lengths: number[]): number[] {
  const padded = (bytes: number): number => Math.ceil(bytes / 8) * 8;
  const offsets = [padded((2 + lengths.length) * 4)];
  lengths.forEach((length, i) => {
    offsets.push(offsets[i] + padded(length * COLUMNS[COLUMN_NAMES[i]].BYTES_PER_ELEMENT));
  });
  return offsets;
}

/** Format 1 has no calendars, so whatever needs its season stays shut in it. */
function outOfSeason({ arcHead, edgeCost, edgeFlags, nodeFlags }: Columns): Columns['edgeCost'] {
  return edgeCost.map((cost, i) => {
    const edge = i % edgeFlags.length;
    const flags = edgeFlags[edge] | nodeFlags[arcHead[2 * edge]] | nodeFlags[arcHead[2 * edge + 1]];
    return flags & FLAG.seasonOnly ? Infinity : cost;
  });
}

/** An extract as a phone stores it. */
export function writeGraph(extract: Columns, format: 1 | 2 = FORMAT_VERSION): ArrayBuffer {
  const columns = format === 1 ? { ...extract, edgeCost: outOfSeason(extract) } : extract;
  const names = COLUMN_NAMES.slice(0, COLUMN_COUNTS[format]);
  const lengths = names.map((name) => columns[name].length);
  const offsets = columnOffsets(lengths);
  const buffer = new ArrayBuffer(offsets[lengths.length]);
  new Uint32Array(buffer).set([MAGIC, format, ...lengths]);
  names.forEach((name, i) => {
    new COLUMNS[name](buffer, offsets[i], lengths[i]).set(columns[name]);
  });
  return buffer;
}

/** Views an extract in place, without copying it. */
export function readGraph(buffer: ArrayBufferLike): Extract {
  const words = new Uint32Array(buffer, 0, buffer.byteLength >>> 2);
  const [magic, version] = words;
  const count = COLUMN_COUNTS[version] ?? 0;
  if (magic === MAGIC && !count) {
    throw new Error('This road graph was made by another version of Dustline.');
  }
  const lengths = Array.from(words.subarray(2, 2 + count));
  const offsets = columnOffsets(lengths);
  if (magic !== MAGIC || offsets[count] !== buffer.byteLength) {
    throw new Error('This road graph is damaged or cut off.');
  }
  const columns = Object.fromEntries(
    COLUMN_NAMES.slice(0, count).map((name, i) => [
      name,
      new COLUMNS[name](buffer as ArrayBuffer, offsets[i], lengths[i]),
    ]),
  ) as unknown as Columns;
  columns.edgeCalendar ??= new Uint32Array(columns.edgeFlags.length);
  columns.nodeCalendar ??= new Uint32Array(columns.nodeFlags.length);
  columns.edgeBends ??= new Uint8Array(columns.edgeFlags.length);
  return asGraph(columns, readTree(columns.chunkTree));
}
