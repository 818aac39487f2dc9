import { PbfWriter } from 'pbf';
import { readValue, spillEach, type Scratch, type Span } from '../building/scratch';
import type { Workplace } from '../building/task';
import { slabsOf } from '../slab';
import { NODE_MARK, type OsmNode, type OsmRelation, type OsmWay, type Tags } from '../sources';
import { isRiddenWay } from '../tiles/build/classify';
import { writeNode, writeRelation, writeWay } from './elementRecords';
import { eachBlock } from './fileBlocks';
import { IdFinder, type IdTable } from './idTable';
import { precedenceOf, type BatchIndex, type Copy } from './indexBlocks';
import { MappedAreaWriter, type MappedArea } from './mappedArea';
import { memberWayFinder, MemberWriter, type MemberTable } from './members';
import { readPrimitives, STEPS_PER_DEGREE } from './primitives';
import { THEME_NAMES, themesOf, type ElementType, type Theme } from './themes';
import { zOrder } from './zOrder';

/** Cells about 40 km across, so that even a capital's fits in memory as plain objects. */
const CELL_BITS = 10;

const newNumbers = slabsOf(Float64Array);

/** What the first pass learnt, in memory that all threads share. */
export interface MapIndex extends Record<ElementType, IdTable> {
  members: MemberTable;
  /** The NODE_MARK bits of each row of the node table. */
  nodeMarks: Uint8Array;
}

/** Some of the records of one theme in one cell. */
export type CellPart = [theme: Theme, cell: number, records: Span];

/** Files elements by theme, and by the cell of their first point. */
class CellWriter {
  private readonly cells = new Map<number, PbfWriter>();

  at(theme: Theme, lat: number, lon: number): PbfWriter {
    const key = zOrder(lat, lon, CELL_BITS) * THEME_NAMES.length + THEME_NAMES.indexOf(theme);
    if (!this.cells.has(key)) this.cells.set(key, new PbfWriter());
    return this.cells.get(key) as PbfWriter;
  }

  spillTo(scratch: Scratch): CellPart[] {
    const parts = Array.from(this.cells.values(), (pbf) => pbf.finish());
    const spans = spillEach(scratch, parts);
    return Array.from(this.cells.keys(), (key, i) => [
      THEME_NAMES[key % THEME_NAMES.length],
      Math.floor(key / THEME_NAMES.length),
      spans[i],
    ]);
  }
}

/** Tells the copy of an element that counts, once, even if its block repeats it. */
function keptCopyTest(finder: IdFinder): (id: number, precedence: number) => boolean {
  const met = new Set<number>();
  return (id, precedence) => finder.isKept(id, precedence) && met.size < met.add(id).size;
}

/** Gives a way its coordinates, and breaks it where the border has clipped nodes away. */
function locateWay(id: number, tags: Tags, refs: number[], nodes: IdFinder): OsmWay[] {
  const [nodeIds, coordinates] = [newNumbers(refs.length), newNumbers(2 * refs.length)];
  const pieces: OsmWay[] = [];
  for (let start = 0, end = 0; end <= refs.length; end++) {
    if (end < refs.length && nodes.find(refs[end])) {
      nodeIds[end] = refs[end];
      coordinates[2 * end] = nodes.latSteps / STEPS_PER_DEGREE;
      coordinates[2 * end + 1] = nodes.lonSteps / STEPS_PER_DEGREE;
      continue;
    }
    if (end - start === refs.length && end >= 2) return [{ id, tags, nodeIds, coordinates }];
    if (end - start >= 2) {
      pieces.push({
        id,
        tags,
        nodeIds: nodeIds.subarray(start, end),
        coordinates: coordinates.subarray(2 * start, 2 * end),
      });
    }
    start = end + 1;
  }
  return pieces;
}

function markRoad({ tags, nodeIds }: OsmWay, nodes: IdFinder, marks: Uint8Array): void {
  const mark = NODE_MARK.onRoad | (isRiddenWay(tags) ? NODE_MARK.ridden : 0);
  for (const id of nodeIds) {
    nodes.find(id);
    const wasOnRoad = Atomics.or(marks, nodes.row, mark) & NODE_MARK.onRoad;
    if (wasOnRoad) Atomics.or(marks, nodes.row, NODE_MARK.endsEdge);
  }
}

/** The second pass over an extract, which files its ways and the nodes that were set aside. */
export async function sortWays(
  { scratch }: Workplace,
  { index, batch }: { index: MapIndex; batch: Pick<BatchIndex, 'nodes' | 'wayBlocks'> },
): Promise<{ parts: CellPart[]; area: MappedArea }> {
  const cells = new CellWriter();
  const members = new MemberWriter(index.members);
  const area = new MappedAreaWriter();
  const nodes = new IdFinder(scratch, index.node);

  const isKeptNode = keptCopyTest(nodes);
  for (const [node, precedence] of readValue<Copy<OsmNode>[]>(scratch, batch.nodes)) {
    area.addNode(node);
    if (!isKeptNode(node.id, precedence)) continue;
    const themes = themesOf('node', node.tags);
    for (const theme of themes) writeNode(cells.at(theme, node.lat, node.lon), node);
    if (themes.includes('roads')) Atomics.or(index.nodeMarks, nodes.row, NODE_MARK.endsEdge);
  }

  const isKeptWay = keptCopyTest(new IdFinder(scratch, index.way));
  await eachBlock(batch.wayBlocks, (content, block) =>
    readPrimitives(content, {
      way(id, version, read) {
        const { tags, refs } = read();
        const pieces = locateWay(id, tags, refs, nodes);
        for (const piece of pieces) area.addWay(piece);
        if (!isKeptWay(id, precedenceOf(version, block.number))) return;
        members.offer(id, pieces);
        for (const theme of themesOf('way', tags)) {
          for (const piece of pieces) {
            const { coordinates } = pieces[0];
            writeWay(cells.at(theme, coordinates[0], coordinates[1]), piece);
            if (theme === 'roads') markRoad(piece, nodes, index.nodeMarks);
          }
        }
      },
    }),
  );
  members.spillTo(scratch);
  return { parts: cells.spillTo(scratch), area: area.spillTo(scratch) };
}

/** Files each relation with its first way. One that has none in the extracts is of no use. */
export function sortRelations(
  { scratch }: Workplace,
  { index, relations }: { index: MapIndex; relations: Span },
): CellPart[] {
  const cells = new CellWriter();
  const isKept = keptCopyTest(new IdFinder(scratch, index.relation));
  const memberWays = memberWayFinder(scratch, index.members);
  for (const [relation, precedence] of readValue<Copy<OsmRelation>[]>(scratch, relations)) {
    if (!isKept(relation.id, precedence)) continue;
    for (const member of relation.members) {
      const [way] = memberWays([member]);
      if (!way) continue;
      for (const theme of themesOf('relation', relation.tags))
        writeRelation(cells.at(theme, way.coordinates[0], way.coordinates[1]), relation);
      break;
    }
  }
  return cells.spillTo(scratch);
}
