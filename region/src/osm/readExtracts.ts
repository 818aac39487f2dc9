import type { Span } from '../building/scratch';
import { batches, type Builder } from '../building/task';
import { readNamed } from '../readSources';
import { listBlocks, type BlockBatch, type ExtractFile } from './fileBlocks';
import { rowCountOf, tableOf, type Run } from './idTable';
import { indexBlocks, type BatchIndex } from './indexBlocks';
import { boundsOfAll } from './mappedArea';
import { emptyMemberTable } from './members';
import { sortRelations, sortWays, type CellPart, type MapIndex } from './sortElements';
import type { Cell, Extract, SortedMap } from './sortedMap';
import { THEME_NAMES, type ElementType } from './themes';

const BATCH_BYTES = 2 ** 19;

/** Oldest first, so that a block with a higher number holds the newer copy of an element. */
async function listExtracts(paths: string[]): Promise<ExtractFile[]> {
  const files: ExtractFile[] = [];
  for (const path of paths) files.push(await readNamed(path, listBlocks));
  files.sort((a, b) => a.cutAt - b.cutAt);
  files.flatMap(({ blocks }) => blocks).forEach((block, i) => (block.number = i));
  return files;
}

async function indexOf(builder: Builder, found: BatchIndex[]): Promise<MapIndex> {
  const runsOf = (type: ElementType): Run[] => found.flatMap(({ runs }) => runs[type]);
  const [node, way, relation] = await Promise.all([
    tableOf(builder, 'mergeNodes', runsOf('node')),
    tableOf(builder, 'mergeWays', runsOf('way')),
    tableOf(builder, 'mergeRelations', runsOf('relation')),
  ]);
  const members = emptyMemberTable(found.map(({ memberWayIds }) => memberWayIds));
  const nodeMarks = new Uint8Array(new SharedArrayBuffer(rowCountOf(node)));
  return { node, way, relation, members, nodeMarks };
}

function gatherCells(parts: CellPart[]): SortedMap['cells'] {
  const cells = Object.fromEntries(THEME_NAMES.map((theme) => [theme, [] as Cell[]]));
  for (const [theme, number, records] of parts.sort((a, b) => a[1] - b[1])) {
    const last = cells[theme].at(-1);
    if (last?.number === number) last.records.push(records);
    else cells[theme].push({ number, records: [records] });
  }
  return cells as SortedMap['cells'];
}

/** Reads any number of extracts as one map, and leaves it in the scratch file, sorted by place. */
export async function readExtracts(builder: Builder, paths: string[]): Promise<SortedMap> {
  const files = await listExtracts(paths);
  const blockBatches = files.flatMap(({ path, blocks: all }) =>
    batches(all, ({ bytes }) => bytes, BATCH_BYTES).map((blocks): BlockBatch => ({ path, blocks })),
  );
  const found = await builder.run('index', indexBlocks, blockBatches);
  const index = await indexOf(builder, found);
  const sorted = await builder.run(
    'sortWays',
    sortWays,
    found.map(({ nodes, wayBlocks }) => ({ index, batch: { nodes, wayBlocks } })),
  );
  const relationsIn = (some: BatchIndex[]): Span[] =>
    some.filter(({ memberWayIds }) => memberWayIds.length > 0).map(({ relations }) => relations);

  const extracts = files.map(({ path, declaredBox }): Extract => {
    const isOwn = (_: unknown, i: number): boolean => blockBatches[i].path === path;
    const areas = sorted.filter(isOwn).map(({ area }) => area);
    if (!areas.some(({ hasRoads }) => hasRoads))
      throw new Error(`Cannot read ${path}: it holds no roads, or not their nodes`);
    const spots = areas.map((area) => area.spots);
    const relations = relationsIn(found.filter(isOwn));
    return { declaredBox, bounds: boundsOfAll(areas), spots, relations };
  });
  const relationParts = await builder.run(
    'sortRelations',
    sortRelations,
    relationsIn(found).map((relations) => ({ index, relations })),
  );
  const cells = gatherCells(sorted.flatMap(({ parts }) => parts).concat(relationParts.flat()));
  return { index, cells, extracts, bounds: boundsOfAll(extracts) };
}
