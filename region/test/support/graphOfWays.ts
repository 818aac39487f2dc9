import { nodePassage } from '../../src/roads/access';
import { buildGraph } from '../../src/roads/buildGraph';
import { joinPieces, roadPiece, sizeOf } from '../../src/roads/pieces';
import { wayTraits } from '../../src/roads/wayTraits';
import { NODE_MARK, type HeightAt, type OsmElements } from '../../src/sources';

/** The columns of the road graph of a map that is held in memory. */
export function graphOfWays(osm: OsmElements, heightAt: HeightAt = () => undefined) {
  const nodes = osm.nodes.filter(({ tags }) => nodePassage(tags).flags);
  const uses = new Map(nodes.map(({ id }) => [id, 1]));
  for (const { nodeIds } of osm.ways.filter(({ tags }) => wayTraits(tags)))
    for (const id of nodeIds) uses.set(id, (uses.get(id) ?? 0) + 1);
  const marksOf = (id) => (uses.get(id) > 1 ? NODE_MARK.endsEdge : 0);
  const piece = roadPiece([{ ...osm, nodes, marksOf }], heightAt);
  return buildGraph(joinPieces([{ size: sizeOf(piece), read: () => piece }]), osm.relations);
}
