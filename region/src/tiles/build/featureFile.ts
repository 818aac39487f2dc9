import { open } from 'node:fs/promises';
import Flatbush from 'flatbush';
import { readSpans, spill, type Scratch, type Span } from '../../building/scratch';
import { writeColumns } from '../../columnFile';
import { ChunkWriter } from '../featureChunks';
import { boxOf, unitsPerPoint, type Box, type Feature } from '../featureTable';
import { featurePaths, type ChunkIndex, type TableName } from '../packFiles';
import { appendTo } from './chains';

const STEPS_PER_POINT = 16;
/** Natural Earth is far rougher than this zoom can show. */
const WORLD_DETAIL_ZOOM = 11;

export const detailZoomOf = (table: TableName): number =>
  table === 'world' ? WORLD_DETAIL_ZOOM : Number(table.split('-')[1]);

/** The chunks that one task made, end to end in the scratch file. */
export interface SpilledChunks {
  span: Span;
  chunks: [table: TableName, bytes: number, ...box: Box][];
}

/** An index keeps its items along a Hilbert curve, and gives them back in that order. */
function neighboursTogether(features: Feature<string>[]): Feature<string>[] {
  const tree = new Flatbush(features.length, undefined, Int32Array);
  for (const { parts } of features) tree.add(...boxOf(parts));
  tree.finish();
  return tree.search(tree.minX, tree.minY, tree.maxX, tree.maxY).map((i) => features[i]);
}

export class FeatureWriter {
  private readonly tables = new Map<TableName, Feature<string>[]>();

  add(table: TableName, feature: Feature<string>): void {
    appendTo(this.tables, table, feature);
  }

  /** Spills what was added since the last time. */
  spillTo(scratch: Scratch): SpilledChunks {
    const chunks: SpilledChunks['chunks'] = [];
    const contents: Uint8Array[] = [];
    for (const [table, features] of this.tables) {
      const shift = Math.log2(unitsPerPoint(detailZoomOf(table)) / STEPS_PER_POINT);
      for (const waiting = neighboursTogether(features); waiting.length > 0;) {
        const chunk = new ChunkWriter(shift);
        for (let next; !chunk.isFull && (next = waiting.pop());) chunk.add(next);
        const content = chunk.finish();
        contents.push(content);
        chunks.push([table, content.length, ...chunk.box]);
      }
    }
    this.tables.clear();
    return { span: spill(scratch, Buffer.concat(contents)), chunks };
  }
}

/** Copies the tasks' chunks into the pack in the order given, which makes each build the same. */
export async function writeFeatureFile(
  scratch: Scratch,
  spilled: SpilledChunks[],
  packDir: string,
): Promise<void> {
  const counts = new Map<TableName, number>();
  for (const { chunks } of spilled)
    for (const [table] of chunks) counts.set(table, (counts.get(table) ?? 0) + 1);
  const index: ChunkIndex = {};
  const trees: Record<string, Flatbush> = {};
  for (const [table, count] of counts) {
    trees[table] = new Flatbush(count, undefined, Int32Array);
    index[`${table}.tree`] = new Uint8Array(trees[table].data);
    index[`${table}.spans`] = new Float64Array(2 * count);
  }

  const paths = featurePaths(packDir);
  const file = await open(paths.chunks, 'w');
  let end = 0;
  try {
    for (const { span, chunks } of spilled) {
      await file.appendFile(readSpans(scratch, [span]));
      for (const [table, bytes, ...box] of chunks)
        index[`${table}.spans`].set([end, (end += bytes)], 2 * trees[table].add(...box));
    }
  } finally {
    await file.close();
  }
  for (const tree of Object.values(trees)) tree.finish();
  await writeColumns(paths.index, index);
}
