import {
  classOf,
  exitsOf,
  hasFlag,
  isLawful,
  turnDeg,
  type Links,
} from '@dustline/core/routing/arcs';
import type { Columns } from '@dustline/core/routing/graph';
import { DESTINATION_COST, POCKET_COST } from '@dustline/core/routing/profiles';
import { FLAG } from '@dustline/core/routing/ways';
import type { Restriction } from './restrictions';

// In seconds. They keep a leg from zigzagging through a town, or through every gravel lay-by.
const RIGHT_ANGLE_COST = 6;
const U_TURN_COST = 90;
const GATE_COST = 30;
const BOARDING_COST = 1800;
const FREE_TURN_DEG = 25;

export type Turns = Pick<Columns, 'stateArc' | 'stateFirstTurn' | 'turnState' | 'turnCost'>;
type Network = Links &
  Pick<Columns, 'edgeFlags' | 'edgeClass' | 'nodeFlags' | 'nodePocket' | 'arcBearing'>;

/** What may follow a run of arcs. */
interface Rule {
  banned: number[];
  only: number[];
}

/** A rule for each run that is the beginning of a restriction, keyed by its arcs. */
function rulesByRun(restrictions: Restriction[]): Map<string, Rule> {
  const rules = new Map<string, Rule>();
  for (const { arcs, only } of restrictions) {
    for (let length = 1; length < arcs.length; length++) {
      const key = arcs.slice(0, length).join();
      const rule = rules.get(key) ?? { banned: [], only: [] };
      rules.set(key, rule);
      if (only) rule.only.push(arcs[length]);
      else if (length === arcs.length - 1) rule.banned.push(arcs[length]);
    }
  }
  return rules;
}

function costOfTurn(network: Network, from: number, to: number, isJunction: boolean): number {
  const { arcHead, nodePocket } = network;
  const pocketCost = nodePocket[arcHead[to]] && !nodePocket[arcHead[from]] ? POCKET_COST : 0;
  if (to === (from ^ 1)) return pocketCost + U_TURN_COST;
  const nodeFlags = network.nodeFlags[arcHead[from]];
  const angle = Math.abs(turnDeg(network, from, to));
  const entersDestination =
    !hasFlag(network, from, FLAG.destination) &&
    (hasFlag(network, to, FLAG.destination) || nodeFlags & FLAG.destination);
  const boards = hasFlag(network, to, FLAG.ferry) && !hasFlag(network, from, FLAG.ferry);
  return (
    pocketCost +
    (isJunction && angle > FREE_TURN_DEG ? Math.round((RIGHT_ANGLE_COST * angle) / 90) : 0) +
    (nodeFlags & FLAG.gate ? GATE_COST : 0) +
    (boards ? BOARDING_COST : 0) +
    (entersDestination ? DESTINATION_COST : 0)
  );
}

/**
 * Every lawful step from one arc to the next. An arc partway through a via-way restriction gets a
 * further state, reached only by riding the restriction's beginning, which lacks the banned turn.
 */
export function lawfulTurns(network: Network, restrictions: Restriction[]): Turns {
  const rules = rulesByRun(restrictions);
  const restrictedArcs = new Set(restrictions.flatMap(({ arcs }) => arcs));
  const arcCount = network.arcHead.length;
  const longRuns = [...rules.keys()].filter((key) => key.includes(','));
  const stateByRun = new Map(longRuns.map((key, i) => [key, arcCount + i]));
  const stateArc = new Uint32Array(arcCount + longRuns.length);
  const stateFirstTurn = new Uint32Array(stateArc.length + 1);
  const runOf = (state: number): number[] =>
    state < arcCount ? [state] : longRuns[state - arcCount].split(',').map(Number);
  let mostTurns = 0;
  for (let state = 0; state < stateArc.length; state++) {
    const run = runOf(state);
    stateArc[state] = run[run.length - 1];
    const node = network.arcHead[stateArc[state]];
    mostTurns += network.nodeFirstExit[node + 1] - network.nodeFirstExit[node];
  }
  const turnState = new Uint32Array(mostTurns);
  const turnCost = new Uint32Array(mostTurns);
  let turnCount = 0;
  const isRoad = (arc: number): boolean => classOf(network, arc) !== 'path';

  const addTurnsAfter = (run: number[], arc: number): void => {
    const node = network.arcHead[arc];
    const exits = exitsOf(network, node);
    // Restrictions may overlap, so each ending of the run has its say, the longest first.
    const endings = restrictedArcs.has(arc) ? run.map((_, i) => run.slice(i).join()) : [];
    const binding = endings.map((key) => rules.get(key)).filter((rule) => rule !== undefined);
    const allowed = exits.filter(
      (exit) =>
        isLawful(network, exit) &&
        (exit === (arc ^ 1) || !(network.nodeFlags[node] & FLAG.closed)) &&
        binding.every(
          ({ banned, only }) => !banned.includes(exit) && (!only.length || only.includes(exit)),
        ),
    );
    const isDeadEnd = !allowed.some((exit) => exit !== (arc ^ 1) && isRoad(exit));
    // A roundabout is paid for once, on the way in.
    const isJunction = exits.filter(isRoad).length > 2 && !hasFlag(network, arc, FLAG.roundabout);
    for (const exit of allowed) {
      if (exit === (arc ^ 1) && !isDeadEnd) continue;
      turnState[turnCount] =
        endings.map((key) => stateByRun.get(`${key},${exit}`)).find(Boolean) ?? exit;
      turnCost[turnCount++] = costOfTurn(network, arc, exit, isJunction);
    }
  };

  for (let state = 0; state < stateArc.length; state++) {
    if (isLawful(network, stateArc[state])) addTurnsAfter(runOf(state), stateArc[state]);
    stateFirstTurn[state + 1] = turnCount;
  }
  return {
    stateArc,
    stateFirstTurn,
    turnState: turnState.subarray(0, turnCount),
    turnCost: turnCost.subarray(0, turnCount),
  };
}
