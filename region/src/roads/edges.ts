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

/** Sorting finds them in a fraction of the memory that counting each id would take. */
function repeatedIds(lists: Float64Array[]): Set<number> {
  const ids = new Float64Array(lists.reduce((count, list) => count + list.length, 0));
  let filled = 0;
  for (const list of lists) {
    ids.set(list, filled);
    filled += list.length;
  }
  return new Set(ids.sort().filter((id, i) => id === ids[i + 1]));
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
  const cuts = repeatedIds(ways.map(({ way }) => way.nodeIds));
  const passageByOsmId = new Map<number, Passage>();
  for (const { id, tags } of osm.nodes) {
    const passage = nodePassage(tags);
    if (!passage.flags) continue;
    passageByOsmId.set(id, passage);
    cuts.add(id);
  }

  const split: SplitWays = { edges: [], passages: [], nodeByOsmId: new Map() };
  const nodeOf = (osmId: number): number => {
    const node = split.nodeByOsmId.get(osmId) ?? split.passages.push(passageByOsmId.get(osmId)) - 1;
    split.nodeByOsmId.set(osmId, node);
    return node;
  };
  for (const { way, traits } of ways) {
    const { nodeIds } = way;
    for (let first = 0, last = 1; last < nodeIds.length; last++) {
      if (last < nodeIds.length - 1 && !cuts.has(nodeIds[last])) continue;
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
