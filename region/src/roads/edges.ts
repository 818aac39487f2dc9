import type { OsmData } from '../sources';
import { nodePassage, type Passage } from './access';
import { wayTraits, type WayTraits } from './wayTraits';

const Z_ORDER_BITS = 18;

/** The part of a way between two nodes of the graph. */
export interface Edge {
  wayId: number;
  traits: WayTraits;
  tail: number;
  head: number;
  /** Latitude and longitude of each point in turn. */
  coordinates: Float64Array;
}

export interface SplitWays {
  edges: Edge[];
  /** What stands at each node of the graph, if anything does. */
  passages: (Passage | undefined)[];
  nodeByOsmId: Map<number, number>;
}

/** Counting by an id's low bits first spares most of the millions of ids a look-up in a set. */
function repeatedIds(lists: Float64Array[]): (id: number) => boolean {
  const idCount = lists.reduce((count, list) => count + list.length, 0);
  const mask = 2 ** Math.ceil(Math.log2(4 * idCount + 1)) - 1;
  const counts = new Uint8ClampedArray(mask + 1);
  for (const list of lists) for (let i = 0; i < list.length; i++) counts[list[i] & mask]++;
  const suspects: number[] = [];
  for (const list of lists)
    for (let i = 0; i < list.length; i++) if (counts[list[i] & mask] > 1) suspects.push(list[i]);
  const sorted = new Float64Array(suspects).sort();
  const repeated = new Set(sorted.filter((id, i) => id === sorted[i + 1]));
  return (id) => counts[id & mask] > 1 && repeated.has(id);
}

/** Sorting by this puts neighbours on the ground together in memory, where a search reads them. */
function zOrder(lat: number, lon: number): number {
  const row = ((lat + 90) / 360) * 2 ** Z_ORDER_BITS;
  const column = ((lon + 180) / 360) * 2 ** Z_ORDER_BITS;
  let order = 0;
  for (let bit = Z_ORDER_BITS - 1; bit >= 0; bit--) {
    order = 4 * order + 2 * ((row >> bit) & 1) + ((column >> bit) & 1);
  }
  return order;
}

/** Cuts the roads, tracks and paths of a map at each junction, barrier and ford. */
export function splitWays(osm: OsmData): SplitWays {
  const ways = osm.ways.flatMap((way) => {
    const traits = wayTraits(way.tags);
    return traits ? { way, traits, order: zOrder(way.coordinates[0], way.coordinates[1]) } : [];
  });
  ways.sort((a, b) => a.order - b.order);
  const passageByOsmId = new Map<number, Passage>();
  for (const { id, tags } of osm.nodes) {
    const passage = nodePassage(tags);
    if (passage.flags) passageByOsmId.set(id, passage);
  }
  const isCut = repeatedIds(
    ways.map(({ way }) => way.nodeIds).concat([Float64Array.from(passageByOsmId.keys())]),
  );

  const split: SplitWays = { edges: [], passages: [], nodeByOsmId: new Map() };
  const nodeOf = (osmId: number): number => {
    const known = split.nodeByOsmId.get(osmId);
    if (known !== undefined) return known;
    split.nodeByOsmId.set(osmId, split.passages.length);
    return split.passages.push(passageByOsmId.get(osmId)) - 1;
  };
  for (const { way, traits } of ways) {
    const { nodeIds } = way;
    for (let first = 0, last = 1; last < nodeIds.length; last++) {
      if (last < nodeIds.length - 1 && !isCut(nodeIds[last])) continue;
      const isRepeatedNode = last === first + 1 && nodeIds[last] === nodeIds[first];
      if (!isRepeatedNode) {
        split.edges.push({
          wayId: way.id,
          traits,
          tail: nodeOf(nodeIds[first]),
          head: nodeOf(nodeIds[last]),
          coordinates: way.coordinates.subarray(2 * first, 2 * last + 2),
        });
      }
      first = last;
    }
  }
  return split;
}
