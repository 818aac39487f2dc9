import { CLASS_SPEED_KMH, SURFACE_SPEED_KMH } from '@dustline/core/routing/profiles';
import { FLAG, type WayClass, type WaySurface } from '@dustline/core/routing/ways';
import type { Tags } from '../sources';
import {
  CLOSED,
  expresslyAllowsMotorcycles,
  isSet,
  isVehicleFerry,
  listOf,
  wayPassage,
  type Passage,
} from './access';

const KMH_PER_MPH = 1.609;

export interface WayTraits extends Passage {
  wayClass: WayClass;
  surface: WaySurface;
  speedKmh: number;
  /** Its bends are worth riding, unlike those of a street or a slip road. */
  isCountryRoad: boolean;
  name: string;
  ref: string;
}

/** Turns lists of tag values into a look-up of what each value means. */
const meanings = <Meaning extends string>(
  lists: Partial<Record<Meaning, string>>,
): Map<string | undefined, Meaning> =>
  new Map(
    (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, values]) =>
      values.split(/\s+/).map((value) => [value, meaning] as const),
    ),
  );

const HIGHWAYS = meanings<WayClass>({
  motorway: 'motorway motorway_link',
  trunk: 'trunk trunk_link',
  primary: 'primary primary_link',
  secondary: 'secondary secondary_link',
  tertiary: 'tertiary tertiary_link',
  lane: 'unclassified road ford',
  street: 'residential living_street',
  service: 'service',
  track: 'track',
  path: 'path bridleway cycleway footway pedestrian steps',
});

const SURFACES = meanings<WaySurface | 'earth'>({
  paved: `paved asphalt chipseal concrete concrete:lanes concrete:plates paving_stones sett
    cobblestone unhewn_cobblestone bricks metal wood`,
  gravel: 'gravel fine_gravel compacted pebblestone unpaved',
  earth: 'dirt earth ground soil',
  rough: 'rock rocks rocky stone scree sand mud clay grass snow ice',
});
const TRACK_TYPES = meanings<WaySurface>({
  paved: 'grade1',
  gravel: 'grade2 grade3',
  rough: 'grade4 grade5',
});
const ROUGH_SMOOTHNESS = ['very_bad', 'horrible', 'very_horrible', 'impassable'];
const OFTEN_UNPAVED: WayClass[] = ['lane', 'service', 'track'];

function surfaceOf(tags: Tags, wayClass: WayClass, isClosed: boolean): WaySurface {
  const material = SURFACES.get(listOf(tags.surface)[0]);
  const isPavement = isClosed && (material === 'paved' || tags.highway === 'pedestrian');
  if (wayClass === 'path') return isPavement ? 'paved' : 'trail';
  const firmness = TRACK_TYPES.get(tags.tracktype);
  if (material === 'paved') return material;
  if (firmness === 'rough' || ROUGH_SMOOTHNESS.includes(tags.smoothness ?? '')) return 'rough';
  // Bare earth carries a big bike where it is a kept road, or a track graded as firm.
  if (material === 'earth') return firmness || wayClass !== 'track' ? 'gravel' : 'rough';
  return material ?? firmness ?? (OFTEN_UNPAVED.includes(wayClass) ? 'unknown' : 'paved');
}

function speedLimitKmh({ maxspeed = '' }: Tags): number {
  const limit = parseFloat(maxspeed) * (maxspeed.includes('mph') ? KMH_PER_MPH : 1);
  return limit >= 5 ? limit : Infinity;
}

const COUNTRY_CLASSES: WayClass[] = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'lane',
  'track',
  'path',
];
const SIDEWALKS = ['both', 'left', 'right', 'yes', 'separate'];
const TOWN_KMH = 50;

/** A low limit alone says little, since mountain roads have them too. */
const isInTown = (tags: Tags): boolean =>
  SIDEWALKS.includes(tags.sidewalk ?? '') ||
  (isSet(tags.lit) && speedLimitKmh(tags) <= TOWN_KMH) ||
  !!(tags['maxspeed:type'] ?? tags['source:maxspeed'] ?? tags.maxspeed)?.endsWith(':urban');

/** A crossing counts as a service road, which is as slow and which no profile seeks. */
function ferryTraits(tags: Tags): WayTraits {
  const { flags, note } = wayPassage(tags, false);
  return {
    wayClass: 'service',
    surface: 'unknown',
    speedKmh: CLASS_SPEED_KMH.service,
    isCountryRoad: false,
    flags: flags | FLAG.ferry | FLAG.offGround,
    name: tags.name ?? '',
    ref: '',
    note,
  };
}

/** What a way is to a rider. Closed ways have traits too, so that a line on one can be told so. */
export function wayTraits(tags: Tags): WayTraits | undefined {
  if (isVehicleFerry(tags)) return ferryTraits(tags);
  const mapped = HIGHWAYS.get(tags.highway);
  if (!mapped || tags.area === 'yes') return undefined;
  const needsLeave = mapped === 'path' || tags.service === 'emergency_access';
  const isForMotors = !needsLeave || (tags.highway !== 'steps' && expresslyAllowsMotorcycles(tags));
  const wayClass = isForMotors && tags.highway === 'pedestrian' ? 'service' : mapped;
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const { flags, note } =
    isForMotors && tags.smoothness !== 'impassable' && tags.impassable !== 'yes'
      ? wayPassage(tags, isRoundabout || wayClass === 'motorway')
      : CLOSED;
  const surface = surfaceOf(tags, wayClass, flags === FLAG.closed);
  const isSlipRoad = !!tags.highway?.endsWith('_link');
  return {
    wayClass,
    surface,
    speedKmh: Math.min(CLASS_SPEED_KMH[wayClass], SURFACE_SPEED_KMH[surface], speedLimitKmh(tags)),
    isCountryRoad:
      COUNTRY_CLASSES.includes(wayClass) && !isRoundabout && !isSlipRoad && !isInTown(tags),
    flags:
      flags |
      (isRoundabout ? FLAG.roundabout : 0) |
      (isSlipRoad ? FLAG.slipRoad : 0) |
      (isSet(tags.tunnel) || isSet(tags.bridge) ? FLAG.offGround : 0),
    name: tags.name ?? '',
    ref: listOf(tags.ref)[0],
    note,
  };
}
