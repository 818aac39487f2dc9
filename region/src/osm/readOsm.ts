import type { OsmData, OsmWay } from '../sources';
import { fileBlocks, readFileHeader } from './fileBlocks';
import { mappedBounds } from './mappedArea';
import { NodePositions } from './nodePositions';
import { readPrimitives, type Primitives, type WayBatch } from './primitives';

/** Gives ways their coordinates, and breaks them where the border has clipped nodes away. */
function locateWays({ ways, refs }: WayBatch, positions: NodePositions): OsmWay[] {
  const coordinates = positions.coordinatesOf(refs);
  const located: OsmWay[] = [];
  let start = 0;
  for (const { id, tags, refsEnd } of ways) {
    for (let end = start; end <= refsEnd; end++) {
      if (end < refsEnd && !Number.isNaN(coordinates[2 * end])) continue;
      if (end - start >= 2) {
        located.push({
          id,
          tags,
          nodeIds: refs.subarray(start, end),
          coordinates: coordinates.subarray(2 * start, 2 * end),
        });
      }
      start = end + 1;
    }
    start = refsEnd;
  }
  return located;
}

export function readOsm(path: string): OsmData {
  const positions = new NodePositions();
  const found: Primitives = { positions, taggedNodes: [], wayBatches: [], relations: [] };
  let declaredBox: OsmData['declaredBox'];
  for (const [type, content] of fileBlocks(path)) {
    if (type === 'OSMHeader') declaredBox = readFileHeader(content);
    if (type === 'OSMData') readPrimitives(content, found);
  }

  const { taggedNodes: nodes, relations } = found;
  const ways = found.wayBatches.flatMap((batch) => locateWays(batch, positions));
  if (!ways.some((way) => way.tags.highway))
    throw new Error('it holds no roads, or not their nodes');
  return { nodes, ways, relations, declaredBox, bounds: mappedBounds({ nodes, ways }) };
}
