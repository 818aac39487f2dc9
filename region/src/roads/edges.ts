import { zOrder } from '../osm/zOrder';
import { NODE_MARK, type OsmData } from '../sources';
import { datedPassage, type Dated } from './closures';
import { wayTraits, type WayTraits } from './wayTraits';

/** Sorting by place puts neighbours on the ground together in memory, where a search reads them. */
const Z_ORDER_BITS = 18;

/** The part of a way between two nodes of the graph. */
export interface Edge {
  wayId: number;
  traits: Dated<WayTraits>;
  tailId: number;
  headId: number;
  /** Latitude and longitude of each point in turn. */
  coordinates: Float64Array;
}

/** Cuts the roads, tracks and paths of a map at each junction, barrier and ford. */
export function splitWays(osm: Pick<OsmData, 'ways' | 'marksOf'>): Edge[] {
  const ways = osm.ways.flatMap((way) => {
    const [lat, lon] = way.coordinates;
    const traits = datedPassage(way.tags, { lat, lon }, wayTraits);
    const order = zOrder(lat, lon, Z_ORDER_BITS);
    return traits ? { way, traits, order } : [];
  });
  ways.sort((a, b) => a.order - b.order);

  const edges: Edge[] = [];
  for (const { way, traits } of ways) {
    const { nodeIds } = way;
    for (let first = 0, last = 1; last < nodeIds.length; last++) {
      if (last < nodeIds.length - 1 && !(osm.marksOf(nodeIds[last]) & NODE_MARK.endsEdge)) continue;
      const isRepeatedNode = last === first + 1 && nodeIds[last] === nodeIds[first];
      if (!isRepeatedNode) {
        edges.push({
          wayId: way.id,
          traits,
          tailId: nodeIds[first],
          headId: nodeIds[last],
          coordinates: way.coordinates.subarray(2 * first, 2 * last + 2),
        });
      }
      first = last;
    }
  }
  return edges;
}
