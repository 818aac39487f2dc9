import { exitsOf } from '@dustline/core/routing/arcs';
import type { OsmRelation } from '../sources';
import { listOf, VEHICLE_KEYS } from './access';
import type { RoadNetwork } from './pieces';

// A leg has no time of day, so a restriction that holds only at some hours is always obeyed.
const RESTRICTION_KEYS = [
  ...VEHICLE_KEYS.map((key) => `restriction:${key}`),
  'restriction',
].flatMap((key) => [key, `${key}:conditional`]);
const MAX_VIA_EDGES = 100;

/** A run of arcs that must not be ridden to its end or, if `only`, must be once it is begun. */
export interface Restriction {
  only: boolean;
  arcs: number[];
}

function ruleFor({ tags }: OsmRelation): string | undefined {
  const isExempt = listOf(tags.except).some((vehicle) => VEHICLE_KEYS.includes(vehicle));
  if (isExempt || !RESTRICTION_KEYS.includes(tags.type ?? '')) return undefined;
  const rule = RESTRICTION_KEYS.map((key) => tags[key])
    .find((value) => value && !/^none\s*@/.test(value))
    ?.match(/^(no|only)_\w+/)?.[0];
  // "No right turn on red" only makes a rider wait for green.
  return rule?.endsWith('_on_red') ? undefined : rule;
}

const membersOf = ({ members }: OsmRelation, role: string, type: string): number[] =>
  members.filter((member) => member.role === role && member.type === type).map(({ ref }) => ref);

/** The restrictions that bind motorcycles. One whose members do not join up is left out. */
export function readRestrictions(
  relations: OsmRelation[],
  network: Omit<RoadNetwork, 'pointTerrainM'>,
): Restriction[] {
  const { edgeWayId, arcHeadOsmId } = network;
  const wayOf = (arc: number): number => edgeWayId[arc >> 1];
  const fromWays = relations.flatMap((relation) => membersOf(relation, 'from', 'way'));
  const arcsByWay = new Map(fromWays.map((way): [number, number[]] => [way, []]));
  edgeWayId.forEach((wayId, edge) => arcsByWay.get(wayId)?.push(2 * edge, 2 * edge + 1));

  return relations.flatMap((relation) => {
    const rule = ruleFor(relation);
    if (!rule) return [];
    const toWays = membersOf(relation, 'to', 'way');
    const viaWays = membersOf(relation, 'via', 'way');
    const [viaNode] = membersOf(relation, 'via', 'node');

    const completions = (run: number[]): number[][] => {
      const last = run[run.length - 1];
      const isPastVia = viaWays.length
        ? viaWays.every((way) => run.some((arc) => wayOf(arc) === way))
        : arcHeadOsmId[last] === viaNode;
      return exitsOf(network, network.arcHead[last]).flatMap((exit) => {
        if (isPastVia && toWays.includes(wayOf(exit))) {
          // From a way onto itself means turning back or going on; only the rule's name tells which.
          const isMeant =
            wayOf(exit) !== wayOf(last) || (exit === (last ^ 1)) === !rule.includes('straight');
          return isMeant ? [[...run, exit]] : [];
        }
        const goesOn = viaWays.includes(wayOf(exit)) && run.every((arc) => arc >> 1 !== exit >> 1);
        return goesOn && run.length <= MAX_VIA_EDGES ? completions([...run, exit]) : [];
      });
    };

    return membersOf(relation, 'from', 'way')
      .flatMap((way) => arcsByWay.get(way) ?? [])
      .flatMap((arc) => completions([arc]))
      .map((arcs) => ({ only: rule.startsWith('only'), arcs }));
  });
}
