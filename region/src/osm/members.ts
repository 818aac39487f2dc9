import type { OsmData, OsmRelation, OsmWay } from '../sources';

/** The ways among a relation's members, as far as the extract holds them. */
export type MemberWays = (members: OsmRelation['members']) => OsmWay[];

const wayIds = (members: OsmRelation['members']): number[] =>
  members.filter(({ type }) => type === 'way').map(({ ref }) => ref);

export function memberWayFinder({ ways, relations }: OsmData): MemberWays {
  const wanted = relations.flatMap(({ members }) => wayIds(members));
  const pieces = new Map(wanted.map((id): [number, OsmWay[]] => [id, []]));
  for (const way of ways) pieces.get(way.id)?.push(way);
  return (members) => wayIds(members).flatMap((id) => pieces.get(id) ?? []);
}
