import { lengthM } from '@dustline/core/geo/line';
import { distanceM, toLatLon, type LinePoint } from '@dustline/core/geo/point';
import type { OsmData, OsmWay, Tags } from '../../sources';
import { appendTo, joinWays, ringAreaM2 } from './chains';

/** A ring that the extract's border has cut is closed up, unless that would invent much of it. */
const MAX_GAP_SHARE = 0.4;

export interface Area {
  tags: Tags;
  /** Outer rings run anticlockwise and holes clockwise. */
  rings: LinePoint[][];
  areaM2: number;
}

export function closesWithin(chain: LinePoint[], gapShare: number): boolean {
  const gapM = distanceM(toLatLon(chain[0]), toLatLon(chain[chain.length - 1]));
  return chain.length > 2 && (gapM === 0 || gapM <= gapShare * lengthM(chain));
}

export const wound = (ring: LinePoint[], outer: boolean): LinePoint[] =>
  ringAreaM2(ring) > 0 === outer ? ring : ring.reverse();

const ringsOf = (ways: OsmWay[], outer: boolean): LinePoint[][] =>
  ways.length === 0
    ? []
    : [...joinWays(ways)]
        .filter((chain) => closesWithin(chain, MAX_GAP_SHARE))
        .map((ring) => wound(ring, outer));

function* assemble(tags: Tags, outerWays: OsmWay[], innerWays: OsmWay[]): Generator<Area> {
  const rings = [...ringsOf(outerWays, true), ...ringsOf(innerWays, false)];
  const areaM2 = rings.reduce((sum, ring) => sum + ringAreaM2(ring), 0);
  if (areaM2 > 0) yield { tags, rings, areaM2 };
}

/** The closed ways and multipolygons that have wanted tags. */
export function* areasOf(osm: OsmData, isWanted: (tags: Tags) => boolean): Generator<Area> {
  const piecesOfWays = new Map<number, OsmWay[]>();
  for (const way of osm.ways) if (isWanted(way.tags)) appendTo(piecesOfWays, way.id, way);
  for (const pieces of piecesOfWays.values()) yield* assemble(pieces[0].tags, pieces, []);
  for (const { tags, members } of osm.relations) {
    if (tags.type !== 'multipolygon' || !isWanted(tags)) continue;
    yield* assemble(
      tags,
      osm.memberWays(members.filter(({ role }) => role !== 'inner')),
      osm.memberWays(members.filter(({ role }) => role === 'inner')),
    );
  }
}
