import { spillValue, type Span } from '../building/scratch';
import type { Workplace } from '../building/task';
import type { OsmNode, OsmRelation } from '../sources';
import { eachBlock, type BlockBatch } from './fileBlocks';
import { IdRows, spillRun, type Run } from './idTable';
import { readPrimitives, STEPS_PER_DEGREE } from './primitives';
import { themesOf, type ElementType } from './themes';

const MAX_VERSION = 1023;
const BLOCK_NUMBER_BITS = 21;

/** Of two copies of an element, the later version counts, or else the one in the later extract. */
export const precedenceOf = (version: number, blockNumber: number): number =>
  (Math.max(0, Math.min(MAX_VERSION, version)) << BLOCK_NUMBER_BITS) | blockNumber;

export type Copy<Element> = [element: Element, precedence: number];

export interface BatchIndex {
  runs: Record<ElementType, Run[]>;
  /** The copies of the nodes and relations that some theme uses. */
  nodes: Span;
  relations: Span;
  memberWayIds: Float64Array;
  /** Ways are read again once every node's position is known. */
  wayBlocks: BlockBatch;
}

/** The first pass over an extract. */
export async function indexBlocks({ scratch }: Workplace, batch: BlockBatch): Promise<BatchIndex> {
  const rows = { node: new IdRows(), way: new IdRows(), relation: new IdRows() };
  const nodes: Copy<OsmNode>[] = [];
  const relations: Copy<OsmRelation>[] = [];
  const wayBlocks: BlockBatch = { path: batch.path, blocks: [] };

  await eachBlock(batch, (content, block) => {
    const waysBefore = rows.way.ids.length;
    readPrimitives(content, {
      node(id, version, latSteps, lonSteps, tags) {
        const precedence = precedenceOf(version, block.number);
        rows.node.add(id, precedence, latSteps, lonSteps);
        if (!tags || themesOf('node', tags).length === 0) return;
        const [lat, lon] = [latSteps / STEPS_PER_DEGREE, lonSteps / STEPS_PER_DEGREE];
        nodes.push([{ id, lat, lon, tags }, precedence]);
      },
      way: (id, version) => rows.way.add(id, precedenceOf(version, block.number)),
      relation(relation, version) {
        const precedence = precedenceOf(version, block.number);
        rows.relation.add(relation.id, precedence);
        if (themesOf('relation', relation.tags).length > 0) relations.push([relation, precedence]);
      },
    });
    if (rows.way.ids.length > waysBefore) wayBlocks.blocks.push(block);
  });

  const members = relations.flatMap(([relation]) => relation.members);
  return {
    runs: {
      node: spillRun(scratch, rows.node),
      way: spillRun(scratch, rows.way),
      relation: spillRun(scratch, rows.relation),
    },
    nodes: spillValue(scratch, nodes),
    relations: spillValue(scratch, relations),
    memberWayIds: new Float64Array(members.flatMap(({ type, ref }) => (type === 'way' ? ref : []))),
    wayBlocks,
  };
}
