import type { Cue } from '../schemas/guide';
import { classOf, edgeLengthM, exitsOf, hasFlag, isLawful, isWrongWay, turnDeg } from './arcs';
import type { Graph } from './graph';
import { toTenths, type Path } from './path';
import { readText } from './texts';
import { FLAG, WAY_CLASSES, type WayClass } from './ways';

const STRAIGHT_DEG = 20;
const SLIGHT_DEG = 45;
const SHARP_DEG = 130;
const U_TURN_DEG = 160;
/** Two ways that part by less than this look like a fork. */
const FORK_DEG = 45;
/** A way that is this much straighter than the others needs no call, even without the name. */
const PLAINLY_DEG = 30;
const MAX_EXIT = 50;
const ON_RING_M = 2;
/** Nodes closer than this are one junction to a rider, as at a staggered crossing. */
const ONE_JUNCTION_M = 12;
/** A turn onto a nameless slip road is called by the road that it joins within this distance. */
const NAME_AHEAD_M = 150;

/** How much like the main way each class looks from the saddle. */
const ROAD_RANK: Record<WayClass, number> = {
  motorway: 6,
  trunk: 5,
  primary: 5,
  secondary: 4,
  tertiary: 3,
  lane: 2,
  street: 2,
  service: 1,
  track: 1,
  path: 0,
};

const RANK_BY_CLASS = WAY_CLASSES.map((wayClass) => ROAD_RANK[wayClass]);

const rankOf = (graph: Graph, arc: number): number =>
  RANK_BY_CLASS[graph.edgeClass[arc >> 1]] - (hasFlag(graph, arc, FLAG.slipRoad) ? 0.5 : 0);

const shareText = (texts: Uint32Array, a: number, b: number): boolean =>
  texts[a >> 1] > 0 && texts[a >> 1] === texts[b >> 1];

const isSameRoad = ({ edgeName, edgeRef }: Graph, a: number, b: number): boolean =>
  shareText(edgeRef, a, b) || shareText(edgeName, a, b);

/** Signs show a road's number, but a bare "1" would be heard as part of a distance. */
function roadLabel(graph: Graph, arc: number): Pick<Cue, 'road'> {
  const ref = readText(graph, graph.edgeRef[arc >> 1]);
  const road = /\D/.test(ref) ? ref : readText(graph, graph.edgeName[arc >> 1]) || ref;
  return road ? { road } : {};
}

function turnByAngle(angle: number): Cue['turn'] {
  const side = angle < 0 ? 'left' : 'right';
  if (Math.abs(angle) < STRAIGHT_DEG) return 'straight';
  if (Math.abs(angle) < SLIGHT_DEG) return `slight-${side}`;
  return Math.abs(angle) < SHARP_DEG ? side : `sharp-${side}`;
}

/** The other ways on that could be taken for the right one. A closed way looks no different. */
function rivalsOf(graph: Graph, from: number, to: number): number[] {
  const rank = Math.min(rankOf(graph, from), rankOf(graph, to));
  const node = graph.arcHead[from];
  const rivals: number[] = [];
  for (let exit = graph.nodeFirstExit[node]; exit < graph.nodeFirstExit[node + 1]; exit++) {
    const arc = graph.exitArc[exit];
    if (arc === to || arc === (from ^ 1)) continue;
    const takesName =
      isSameRoad(graph, from, arc) &&
      !isSameRoad(graph, from, to) &&
      classOf(graph, arc) !== 'path';
    if ((takesName || rankOf(graph, arc) >= rank) && !isWrongWay(graph, arc)) rivals.push(arc);
  }
  return rivals;
}

/** The arc that shows the rider's heading at step `i`: past a stub within a junction, the next. */
function headingArc(graph: Graph, path: Path, i: number, onward: 1 | -1): number {
  const isStub = edgeLengthM(graph, path[i].arc >> 1) < ONE_JUNCTION_M;
  return (isStub ? (path[i + onward] ?? path[i]) : path[i]).arc;
}

/** What to call before step `i`, or nothing where a rider would go the right way untold. */
function junctionTurn(graph: Graph, path: Path, i: number): Cue['turn'] | undefined {
  const from = path[i - 1].arc;
  const to = path[i].arc;
  if (to === (from ^ 1)) return 'u-turn';
  const rivals = rivalsOf(graph, from, to);
  if (rivals.length === 0) return undefined;

  const approach = headingArc(graph, path, i - 1, -1);
  const departure = headingArc(graph, path, i, 1);
  const angle = turnDeg(graph, approach, departure);
  if (departure !== to && Math.abs(angle) > U_TURN_DEG) return 'u-turn';

  const rank = rankOf(graph, to);
  const keepsName = isSameRoad(graph, from, to);
  const rivalAngles = rivals.map((arc) => turnDeg(graph, approach, arc));
  const straighterByDeg = Math.min(...rivalAngles.map(Math.abs)) - Math.abs(angle);
  const rivalKeepsName = rivals.some((arc) => isSameRoad(graph, from, arc));
  const leavesRoad =
    (rivalKeepsName && !keepsName) ||
    (rank < rankOf(graph, from) && rivals.some((arc) => rankOf(graph, arc) > rank));
  if (Math.abs(angle) >= SLIGHT_DEG) {
    return !leavesRoad && keepsName && straighterByDeg > FORK_DEG ? undefined : turnByAngle(angle);
  }

  const isPlainlyAhead =
    straighterByDeg > (keepsName && !rivalKeepsName ? STRAIGHT_DEG : PLAINLY_DEG);
  if (isPlainlyAhead && !leavesRoad) return undefined;
  const forks = rivalAngles.filter((rival) => Math.abs(rival - angle) < FORK_DEG);
  if (forks.length === 0) return turnByAngle(angle);
  if (forks.every((rival) => rival > angle)) return 'keep-left';
  return forks.every((rival) => rival < angle) ? 'keep-right' : 'straight';
}

const passesExit = (graph: Graph, arc: number): boolean =>
  exitsOf(graph, graph.arcHead[arc]).some(
    (exit) =>
      isLawful(graph, exit) &&
      !hasFlag(graph, exit, FLAG.roundabout) &&
      classOf(graph, exit) !== 'path',
  );

/** A path that ends on a roundabout leaves its count of exits for the next leg to go on with. */
function unfinishedRoundabout(
  graph: Graph,
  { arc, fromM, toM }: Path[number],
  { atM, exit }: { atM: number; exit: number },
  riddenM: number,
): Cue[] {
  const aroundM = toTenths(riddenM + toM - fromM - atM);
  if (!hasFlag(graph, arc, FLAG.roundabout) || aroundM < ON_RING_M) return [];
  const isAtExit = toM >= edgeLengthM(graph, arc >> 1) && passesExit(graph, arc);
  const count = isAtExit ? { exit, exitsPassed: exit } : { exitsPassed: exit - 1 };
  return [{ atM, turn: 'roundabout', aroundM, ...count }];
}

export function cuesAlong(graph: Graph, path: Path): Cue[] {
  const cues: Cue[] = [];
  let roundabout = { atM: 0, exit: 1 };
  let riddenM = 0;
  for (let i = 1; i < path.length; i++) {
    const from = path[i - 1].arc;
    const to = path[i].arc;
    riddenM += path[i - 1].toM - path[i - 1].fromM;
    const wasCircling = hasFlag(graph, from, FLAG.roundabout);
    if (hasFlag(graph, to, FLAG.roundabout)) {
      if (!wasCircling) roundabout = { atM: toTenths(riddenM), exit: 1 };
      else if (passesExit(graph, from) && roundabout.exit < MAX_EXIT) roundabout.exit++;
    } else if (wasCircling) {
      const aroundM = toTenths(Math.max(0, riddenM - roundabout.atM));
      cues.push({ ...roundabout, turn: 'roundabout', aroundM, ...roadLabel(graph, to) });
    } else {
      const last = cues.at(-1);
      const sinceM = riddenM - (last?.atM ?? -Infinity);
      const turn = sinceM < ONE_JUNCTION_M ? undefined : junctionTurn(graph, path, i);
      if (turn) cues.push({ atM: toTenths(riddenM), turn, ...roadLabel(graph, to) });
      else if (last && !last.road && sinceM < NAME_AHEAD_M) {
        Object.assign(last, roadLabel(graph, to));
      }
    }
  }
  const last = path[path.length - 1];
  return [...cues, ...unfinishedRoundabout(graph, last, roundabout, riddenM)];
}
