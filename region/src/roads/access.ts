import { FLAG } from '@dustline/core/routing/ways';
import type { Tags } from '../sources';

/** The keys that speak of motorcycles, from the most specific to the most general. */
export const VEHICLE_KEYS = ['motorcycle', 'motor_vehicle', 'vehicle'];
const ACCESS_KEYS = [...VEHICLE_KEYS, 'access'];
const MOTOR_KEYS = ['motorcycle', 'motor_vehicle'];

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
  `bollard block jersey_barrier chain rope log debris rock planter wall fence hedge ditch guard_rail
  stile horse_stile turnstile full-height_turnstile kissing_gate cycle_barrier motorcycle_barrier
  bus_trap sump_buster`.split(/\s+/),
);

/** What a way or a node means for a rider, and the words that go with a seasonal caution. */
export interface Passage {
  flags: number;
  note: string;
}

export const CLOSED: Passage = { flags: FLAG.closed, note: '' };

export const listOf = (value: string = ''): string[] => value.split(';').map((item) => item.trim());
export const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';

/** The flags that the most specific of some keys gives, or undefined if none of them speaks. */
function accessBy(tags: Tags, keys: string[]): number | undefined {
  const key = keys.find((name) => tags[name] && tags[name] !== 'unknown');
  if (!key) return undefined;
  const given = listOf(tags[key]);
  const admitted = ACCESS_VALUES.find(([, values]) => given.some((item) => values.includes(item)));
  return admitted?.[0] ?? FLAG.closed;
}

const directedKeys = (direction: string): string[] =>
  ACCESS_KEYS.flatMap((key) => [`${key}:${direction}`, key]);
const FORWARD_KEYS = directedKeys('forward');
const BACKWARD_KEYS = directedKeys('backward');
const CONDITIONAL_KEYS = ACCESS_KEYS.map((key) => `${key}:conditional`);
const ONEWAY_KEYS = [...VEHICLE_KEYS.map((key) => `oneway:${key}`), 'oneway'];

export const firstValue = (tags: Tags, keys: string[]): string | undefined =>
  keys.map((key) => tags[key]).find(Boolean);

/** `access=yes` on a footpath invites walkers; only a motor key opens it to motorcycles. */
export const expresslyAllowsMotorcycles = (tags: Tags): boolean =>
  (accessBy(tags, MOTOR_KEYS) ?? FLAG.closed) !== FLAG.closed;

function withCautions(tags: Tags, flags: number): Passage {
  const condition = firstValue(tags, CONDITIONAL_KEYS);
  const season = isSet(tags.seasonal) && tags.seasonal !== 'yes' ? `Open in ${tags.seasonal}` : '';
  const isFord = isSet(tags.ford) || tags.highway === 'ford';
  const seasonal = condition || isSet(tags.seasonal) || tags.winter_service === 'no';
  return {
    flags: flags | (seasonal ? FLAG.seasonal : 0) | (isFord ? FLAG.ford : 0),
    note:
      condition?.replace(/^no\s*@\s*\(?([^()@]*)\)?$/, 'Closed $1') ?? season.replace(/_/g, ' '),
  };
}

function onewayFlags(tags: Tags, impliesOneway: boolean): number {
  const oneway = firstValue(tags, ONEWAY_KEYS) ?? (impliesOneway ? 'yes' : 'no');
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

export function nodePassage(tags: Tags): Passage {
  const { barrier = 'no' } = tags;
  const isSolid = SOLID_BARRIERS.has(barrier);
  const access = accessBy(tags, ACCESS_KEYS) ?? (isSolid ? FLAG.closed : 0);
  if (access === FLAG.closed || tags.locked === 'yes') return CLOSED;
  return withCautions(tags, access | (isSolid || OPEN_BARRIERS.has(barrier) ? 0 : FLAG.gate));
}
