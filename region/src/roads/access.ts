import { FLAG } from '@dustline/core/routing/ways';
import type { Tags } from '../sources';

/** The keys that speak of motorcycles, from the most specific to the most general. */
export const VEHICLE_KEYS = ['motorcycle', 'motor_vehicle', 'vehicle'];
export const ACCESS_KEYS = [...VEHICLE_KEYS, 'access'];
const MOTOR_KEYS = ['motorcycle', 'motor_vehicle'];
const FERRY_KEYS = [...MOTOR_KEYS, 'motorcar', 'vehicle'];

// From the most open down, since a list such as "forestry;destination" admits each of its users.
const ACCESS_VALUES: [flags: number, values: string[]][] = [
  [0, ['yes', 'designated', 'permissive', 'official', 'public', 'discouraged']],
  [FLAG.seasonal, ['seasonal']],
  [FLAG.permit, ['permit', 'license', 'licence']],
  [FLAG.destination, ['destination', 'customers', 'customer', 'visitors']],
];

const OPEN_BARRIERS = new Set(
  'no cattle_grid toll_booth border_control entrance height_restrictor sally_port arch kerb'.split(
    ' ',
  ),
);
const SOLID_BARRIERS = new Set(
  `bollard block jersey_barrier chain rope log fallen_tree debris rock rocks stone stones boulder
  planter tyres wall retaining_wall city_wall fence hedge ditch ravine berm embankment guard_rail
  cable_barrier handrail stile horse_stile turnstile full-height_turnstile kissing_gate wicket_gate
  cycle_barrier motorcycle_barrier bus_trap sump_buster tank_trap`.split(/\s+/),
);

/** What a way or a node means for a rider, and the words that go with a seasonal caution. */
export interface Passage {
  flags: number;
  note: string;
}

const OPEN: Passage = { flags: 0, note: '' };
export const CLOSED: Passage = { flags: FLAG.closed, note: '' };

export const listOf = (value: string = ''): string[] => value.split(';').map((item) => item.trim());
export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

export function accessOf(value: string | undefined): number {
  const given = listOf(value);
  const admitted = ACCESS_VALUES.find(([, values]) => given.some((item) => values.includes(item)));
  return admitted?.[0] ?? FLAG.closed;
}

/** The flags that the most specific of some keys gives, or undefined if none of them speaks. */
function accessBy(tags: Tags, keys: string[]): number | undefined {
  const key = keys.find((name) => tags[name] && tags[name] !== 'unknown');
  return key ? accessOf(tags[key]) : undefined;
}

const directedKeys = (direction: string): string[] =>
  ACCESS_KEYS.flatMap((key) => [`${key}:${direction}`, key]);
const FORWARD_KEYS = directedKeys('forward');
const BACKWARD_KEYS = directedKeys('backward');
const CONDITIONAL_KEYS = ACCESS_KEYS.map((key) => `${key}:conditional`);
const PASSAGE_KEYS = new Set(['barrier', 'ford', 'highway', ...ACCESS_KEYS, ...CONDITIONAL_KEYS]);
const TOLL_KEYS = [...VEHICLE_KEYS.map((key) => `toll:${key}`), 'toll'];
const ONEWAY_KEYS = [...VEHICLE_KEYS.map((key) => `oneway:${key}`), 'oneway'];

/** `access=yes` on a footpath invites walkers; only a motor key opens it to motorcycles. */
export const expresslyAllowsMotorcycles = (tags: Tags): boolean =>
  (accessBy(tags, MOTOR_KEYS) ?? FLAG.closed) !== FLAG.closed;

/** Most ferries that say nothing of vehicles carry only people. */
export const isVehicleFerry = (tags: Tags): boolean =>
  tags.route === 'ferry' && (accessBy(tags, FERRY_KEYS) ?? FLAG.closed) !== FLAG.closed;

function takesToll(tags: Tags): boolean {
  const said = TOLL_KEYS.map((key) => tags[key]).find(Boolean);
  return said ? isSet(said) : tags.barrier === 'toll_booth' || tags.highway === 'toll_gantry';
}

/** What they say is slow to work out, and is left to `datedPassage`. */
export const hasConditions = (tags: Tags): boolean => CONDITIONAL_KEYS.some((key) => tags[key]);

function withCautions(tags: Tags, flags: number): Passage {
  const season = isSet(tags.seasonal) && tags.seasonal !== 'yes' ? `Open in ${tags.seasonal}` : '';
  const isFord = isSet(tags.ford) || tags.highway === 'ford';
  const seasonal = hasConditions(tags) || isSet(tags.seasonal) || tags.winter_service === 'no';
  return {
    flags:
      flags |
      (seasonal ? FLAG.seasonal : 0) |
      (isFord ? FLAG.ford : 0) |
      (takesToll(tags) ? FLAG.toll : 0),
    note: season.replace(/_/g, ' '),
  };
}

function onewayFlags(tags: Tags, impliesOneway: boolean): number {
  const oneway =
    ONEWAY_KEYS.map((key) => tags[key]).find(Boolean) ?? (impliesOneway ? 'yes' : 'no');
  if (['yes', 'true', '1'].includes(oneway)) return FLAG.noBackward;
  if (['-1', 'reverse'].includes(oneway)) return FLAG.noForward;
  // Its direction changes by the hour, so neither can be relied on.
  return oneway === 'reversible' ? FLAG.noForward | FLAG.noBackward : 0;
}

export function wayPassage(tags: Tags, impliesOneway: boolean): Passage {
  const forward = accessBy(tags, FORWARD_KEYS) ?? 0;
  const backward = accessBy(tags, BACKWARD_KEYS) ?? 0;
  const flags =
    onewayFlags(tags, impliesOneway) |
    (forward === FLAG.closed ? FLAG.noForward : forward) |
    (backward === FLAG.closed ? FLAG.noBackward : backward);
  return flags & FLAG.noForward && flags & FLAG.noBackward ? CLOSED : withCautions(tags, flags);
}

/** A private car park or a footpath's crossing may share a node with a road that it does not close. */
const isWayside = (tags: Tags): boolean =>
  !!(tags.amenity ?? tags.shop ?? tags.tourism ?? tags.leisure) || tags.highway === 'crossing';

export function nodePassage(tags: Tags): Passage {
  if (!Object.keys(tags).some((key) => PASSAGE_KEYS.has(key))) return OPEN;
  if (!tags.barrier && !tags.ford && isWayside(tags)) return OPEN;
  const barriers = listOf(tags.barrier ?? 'no').filter((barrier) => !OPEN_BARRIERS.has(barrier));
  const isSolid = barriers.some((barrier) => SOLID_BARRIERS.has(barrier));
  const access = accessBy(tags, ACCESS_KEYS) ?? (isSolid ? FLAG.closed : 0);
  if (access === FLAG.closed || tags.locked === 'yes') return CLOSED;
  return withCautions(tags, access | (barriers.length > 0 && !isSolid ? FLAG.gate : 0));
}
