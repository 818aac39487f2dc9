import { hasFlag, type Links } from '@dustline/core/routing/arcs';
import type { Columns } from '@dustline/core/routing/graph';
import { FLAG } from '@dustline/core/routing/ways';

/** A whole valley may have one way in; it is left open so that the pockets inside it are found. */
const MAX_POCKET_NODES = 500;

/**
 * Numbers the cul-de-sacs, yards and estates that hang on the rest by a single edge. In a depth-first
 * walk, those are the branches from which no other edge leads to a node that was visited earlier.
 */
export function findPockets(graph: Links & Pick<Columns, 'edgeFlags'>): Columns['nodePocket'] {
  const { nodeFirstExit, exitArc, arcHead } = graph;
  const nodeCount = nodeFirstExit.length - 1;
  const pockets = new Uint32Array(nodeCount);
  const order = new Uint32Array(nodeCount);
  const earliest = new Uint32Array(nodeCount);
  const wayBack = new Int32Array(nodeCount).fill(-1);
  const nextExit = nodeFirstExit.slice();
  const visited: number[] = [];

  for (let root = 0; root < nodeCount; root++) {
    if (order[root]) continue;
    order[root] = earliest[root] = visited.push(root);
    for (let node = root; node !== root || nextExit[root] < nodeFirstExit[root + 1];) {
      if (nextExit[node] < nodeFirstExit[node + 1]) {
        const arc = exitArc[nextExit[node]++];
        if (arc === wayBack[node] || hasFlag(graph, arc, FLAG.closed)) continue;
        if (order[arcHead[arc]]) {
          earliest[node] = Math.min(earliest[node], order[arcHead[arc]]);
        } else {
          node = arcHead[arc];
          order[node] = earliest[node] = visited.push(node);
          wayBack[node] = arc ^ 1;
        }
        continue;
      }
      if (earliest[node] === order[node] && visited.length - order[node] < MAX_POCKET_NODES) {
        for (const member of visited.slice(order[node] - 1)) pockets[member] = order[node];
      }
      const parent = arcHead[wayBack[node]];
      earliest[parent] = Math.min(earliest[parent], earliest[node]);
      node = parent;
    }
  }
  return pockets;
}
