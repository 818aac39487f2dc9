import { edgeLengthM, joinedNodes, type Links } from '@dustline/core/routing/arcs';
import type { Columns } from '@dustline/core/routing/graph';
import { FLAG, WAY_SURFACES } from '@dustline/core/routing/ways';
import type { Shapes } from './shapes';
import type { Turns } from './turns';

/** Ways that add up to less than this, counting each direction, are a scrap and not a network. */
const MIN_NETWORK_M = 10_000;
const MAX_NETWORKS = 255;
const MIN_TARMAC_M = 2000;

type Network = Turns & Pick<Columns, 'arcHead' | 'edgeFlags' | 'nodeFlags'>;

/** Labels alike the states that can all be reached from each other (Tarjan's algorithm). */
function stronglyConnected(network: Network, edgeCost: Float32Array): Int32Array {
  const { stateArc, stateFirstTurn, turnState, arcHead, edgeFlags, nodeFlags } = network;
  const labels = new Int32Array(stateArc.length).fill(-1);
  const order = new Uint32Array(stateArc.length);
  const lowest = new Uint32Array(stateArc.length);
  const nextTurn = stateFirstTurn.slice();
  const unlabelled: number[] = [];
  const walk: number[] = [];
  let visited = 0;
  // A network holds together on any day, so a way that needs its season joins nothing.
  const isRidden = (state: number): boolean => {
    const arc = stateArc[state];
    const flags = edgeFlags[arc >> 1] | nodeFlags[arcHead[arc]];
    return edgeCost[arc >> 1] < Infinity && !(flags & FLAG.seasonOnly);
  };
  const visit = (state: number): void => {
    order[state] = lowest[state] = ++visited;
    unlabelled.push(state);
    walk.push(state);
  };

  for (let root = 0; root < stateArc.length; root++) {
    if (!order[root] && isRidden(root)) visit(root);
    while (walk.length > 0) {
      const state = walk[walk.length - 1];
      if (nextTurn[state] < stateFirstTurn[state + 1]) {
        const next = turnState[nextTurn[state]];
        if (isRidden(next) && !order[next]) {
          visit(next);
          continue;
        }
        if (isRidden(next) && labels[next] < 0)
          lowest[state] = Math.min(lowest[state], lowest[next]);
        nextTurn[state]++;
        continue;
      }
      walk.pop();
      if (lowest[state] < order[state]) continue;
      for (const member of unlabelled.splice(unlabelled.lastIndexOf(state))) labels[member] = state;
    }
  }
  return labels;
}

/** The network of each edge, numbered from the longest down; 0 for a scrap or an unridden edge. */
export function edgeNetworks(graph: Network & Shapes, edgeCost: Float32Array): Uint8Array {
  const labels = stronglyConnected(graph, edgeCost);
  const lengthsM = new Map<number, number>();
  labels.forEach((label, state) => {
    // Leaving out the state that names a group leaves out the groups of one, which lead nowhere.
    if (label < 0 || label === state) return;
    lengthsM.set(
      label,
      (lengthsM.get(label) ?? 0) + edgeLengthM(graph, graph.stateArc[state] >> 1),
    );
  });
  const ranks = new Map(
    [...lengthsM]
      .sort((a, b) => b[1] - a[1])
      .filter(([, lengthM], i) => i === 0 || (lengthM >= MIN_NETWORK_M && i < MAX_NETWORKS))
      .map(([label], i) => [label, i + 1]),
  );
  const networks = new Uint8Array(edgeCost.length);
  labels.forEach((label, state) => {
    const rank = ranks.get(label);
    const edge = graph.stateArc[state] >> 1;
    if (rank) networks[edge] = Math.min(rank, networks[edge] || rank);
  });
  return networks;
}

/** Flags every paved stretch that is long enough to be worth heading for. */
export function flagTarmac(
  graph: Links & Shapes & Pick<Columns, 'edgeSurface' | 'edgeFlags'>,
): void {
  const { arcHead, edgeSurface, edgeFlags } = graph;
  const isPaved = (edge: number): boolean =>
    WAY_SURFACES[edgeSurface[edge]] === 'paved' && !(edgeFlags[edge] & FLAG.closed);
  const stretches = joinedNodes(graph, isPaved);
  const lengthsM = new Float64Array(stretches.length);
  for (let edge = 0; edge < edgeFlags.length; edge++)
    if (isPaved(edge)) lengthsM[stretches[arcHead[2 * edge]]] += edgeLengthM(graph, edge);
  for (let edge = 0; edge < edgeFlags.length; edge++) {
    if (isPaved(edge) && lengthsM[stretches[arcHead[2 * edge]]] >= MIN_TARMAC_M)
      edgeFlags[edge] |= FLAG.tarmac;
  }
}
