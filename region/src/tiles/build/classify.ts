import { FLAG } from '@dustline/core/routing/ways';
import { isSet } from '../../roads/access';
import { wayTraits } from '../../roads/wayTraits';
import type { Tags } from '../../sources';
import type { AreaKind, LineKind } from '../style/shapeStyles';

/** Finds the first kind, in the table's order, for which a feature has one of the listed tags. */
export function tagMatcher<Kind extends string>(
  table: Partial<Record<Kind, Record<string, string>>>,
): (tags: Tags) => Kind | undefined {
  const rules = (Object.keys(table) as Kind[]).flatMap((kind) =>
    Object.entries<string>(table[kind] ?? {}).map(([key, values]) => ({
      kind,
      key,
      values: new Set<string | undefined>(values.split(' ')),
    })),
  );
  return (tags) => rules.find(({ key, values }) => values.has(tags[key]))?.kind;
}

const coverKindOf = tagMatcher<AreaKind>({
  water: { natural: 'water', landuse: 'reservoir basin', waterway: 'riverbank dock' },
  glacier: { natural: 'glacier' },
  forest: { natural: 'wood', landuse: 'forest' },
  scrub: { natural: 'scrub heath' },
  grass: { natural: 'grassland fell tundra', landuse: 'meadow grass village_green' },
  rock: { natural: 'bare_rock scree shingle lava', landuse: 'quarry' },
  sand: { natural: 'sand beach dune' },
  wetland: { natural: 'wetland mud' },
  farmland: { landuse: 'farmland orchard vineyard allotments' },
  park: {
    leisure: 'park garden golf_course pitch playground',
    landuse: 'cemetery recreation_ground',
    tourism: 'camp_site',
  },
  town: { landuse: 'residential commercial retail farmyard' },
  industry: { landuse: 'industrial railway', aeroway: 'aerodrome' },
  paving: { amenity: 'parking', aeroway: 'apron' },
});

export function areaKindOf(tags: Tags): AreaKind | undefined {
  if (isSet(tags.building)) return 'building';
  return tags.highway && tags.area === 'yes' ? 'paving' : coverKindOf(tags);
}

export interface LineClass {
  kind: LineKind;
  minZoom: number;
}

const from = (minZoom: number, kind: LineKind): LineClass => ({ kind, minZoom });

const HIGHWAYS = new Map<string | undefined, LineClass>(
  Object.entries({
    motorway: from(5, 'motorway'),
    trunk: from(5, 'primary'),
    primary: from(7, 'primary'),
    secondary: from(8, 'secondary'),
    tertiary: from(9, 'tertiary'),
    motorway_link: from(11, 'primary'),
    trunk_link: from(12, 'secondary'),
    primary_link: from(12, 'secondary'),
    secondary_link: from(12, 'secondary'),
    tertiary_link: from(12, 'minor'),
    unclassified: from(10, 'minor'),
    road: from(11, 'minor'),
    residential: from(12, 'minor'),
    living_street: from(13, 'minor'),
    service: from(13, 'service'),
    track: from(11, 'unknown'),
    pedestrian: from(14, 'pedestrian'),
    path: from(13, 'path'),
    bridleway: from(13, 'path'),
    cycleway: from(14, 'path'),
    footway: from(15, 'path'),
    steps: from(15, 'path'),
  }),
);

const OTHER_LINE_ZOOMS = {
  river: 9,
  stream: 12,
  rail: 9,
  lift: 13,
  ferry: 8,
  runway: 10,
  cliff: 13,
};

const otherLineOf = tagMatcher<keyof typeof OTHER_LINE_ZOOMS>({
  river: { waterway: 'river' },
  stream: { waterway: 'stream canal' },
  rail: { railway: 'rail narrow_gauge funicular' },
  lift: { aerialway: 'cable_car gondola chair_lift' },
  ferry: { route: 'ferry' },
  runway: { aeroway: 'runway' },
  cliff: { natural: 'cliff' },
});

const FIRST_TRACK_ZOOM = 11;
/** A track with a number is a through route, like Iceland's mountain roads. */
const FIRST_NUMBERED_TRACK_ZOOM = 8;
const FIRST_CLOSED_ZOOM = 12;

/** Ways are read by the router's own rules, so the map never shows as open what it would refuse. */
function highwayClassOf(tags: Tags): LineClass | undefined {
  const plain = HIGHWAYS.get(tags.highway);
  const traits = wayTraits(tags);
  if (!plain || !traits) return undefined;
  const { wayClass, surface, flags } = traits;
  if (flags & FLAG.closed) {
    if (wayClass === 'path') return tags.footway ? undefined : plain;
    return from(wayClass === 'service' ? 15 : Math.max(plain.minZoom, FIRST_CLOSED_ZOOM), 'closed');
  }
  if (wayClass === 'track' || wayClass === 'path') {
    const minZoom = tags.ref && wayClass === 'track' ? FIRST_NUMBERED_TRACK_ZOOM : FIRST_TRACK_ZOOM;
    return from(minZoom, surface === 'paved' ? 'minor' : surface);
  }
  const minZoom = tags.service ? 15 : plain.minZoom;
  if (surface !== 'gravel' && surface !== 'rough') return from(minZoom, plain.kind);
  return from(minZoom, surface === 'rough' || wayClass === 'service' ? surface : 'unpavedRoad');
}

export function lineClassOf(tags: Tags): LineClass | undefined {
  if (tags.area === 'yes') return undefined;
  if (tags.highway) return highwayClassOf(tags);
  const kind = otherLineOf(tags);
  return kind && from(OTHER_LINE_ZOOMS[kind], kind);
}

const NOT_RIDDEN: unknown[] = ['path', 'pedestrian', 'closed', undefined];

/** Whether a gate, a ford or a pass on this way is worth drawing. */
export const isRiddenWay = (tags: Tags): boolean =>
  !!tags.highway && tags.highway !== 'service' && !NOT_RIDDEN.includes(lineClassOf(tags)?.kind);

export const levelOf = (tags: Tags): number =>
  Number(isSet(tags.bridge)) - Number(isSet(tags.tunnel));
