import { LANDMARK_KINDS, landmarkKind } from '../landmarks/kinds';
import { isRoadside } from '../route/fuelRange';
import type { Cue } from '../schemas/guide';
import type { Units } from '../schemas/user';
import { shorten } from '../text/shorten';
import { formatDistance, METRES_PER_FOOT, METRES_PER_MILE } from '../text/units';
import type { Call } from './calls';
import type { Sign } from './course';
import { BESIDE_M } from './landmarkSigns';

// Closer than this, a distance is out of date before it has been said.
export const HERE_M = 30;
// About twelve seconds of speech.
const LONGEST_SPOKEN_NOTE = 180;

const TURNS: Record<Cue['turn'], string> = {
  straight: 'Go straight on',
  'slight-left': 'Bear left',
  left: 'Turn left',
  'sharp-left': 'Turn sharp left',
  'slight-right': 'Bear right',
  right: 'Turn right',
  'sharp-right': 'Turn sharp right',
  'keep-left': 'Keep left',
  'keep-right': 'Keep right',
  'u-turn': 'Turn around',
  roundabout: 'Roundabout',
};

const SURFACES: Record<Sign<'surface'>['surface'], string> = {
  paved: 'Tarmac',
  gravel: 'Gravel',
  rough: 'Rough track',
  trail: 'Trail',
  'off-map': 'Unmapped ground',
};

const CAUTIONS: Record<Sign<'caution'>['caution'], string> = {
  gate: 'Gate',
  ford: 'Ford',
  ferry: 'Ferry',
  toll: 'Toll',
  permit: 'Permit needed',
  seasonal: 'Seasonal closure',
  closed: 'Closed to motorcycles',
};

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

export const compassPoint = (bearingDeg: number): string =>
  COMPASS[Math.round(bearingDeg / 45) % 8];

/** A distance in round figures and whole words. */
export function spokenDistance(metres: number, units: Units): string {
  const short = units === 'km' ? metres : metres / METRES_PER_FOOT;
  const step = short < 100 ? 10 : short < 500 ? 50 : 100;
  const roundShort = Math.round(short / step) * step;
  if (units === 'km' && roundShort < 1000) return `${roundShort} metres`;
  if (units === 'mi' && roundShort <= 1000) return `${roundShort} feet`;
  const long = metres / (units === 'km' ? 1000 : METRES_PER_MILE);
  const roundLong = Number(long.toFixed(long < 10 ? 1 : 0));
  return `${roundLong} ${units === 'km' ? 'kilometre' : 'mile'}${roundLong === 1 ? '' : 's'}`;
}

export function signTitle(sign: Sign): string {
  switch (sign.kind) {
    case 'turn':
      return sign.exit ? `${TURNS[sign.turn]}, exit ${sign.exit}` : TURNS[sign.turn];
    case 'steep':
      return sign.gradePct > 0 ? 'Steep climb' : 'Steep descent';
    case 'surface':
      return SURFACES[sign.surface];
    case 'caution':
      return CAUTIONS[sign.caution];
    case 'fuel':
      if (sign.atStart) return 'Fuel is out of range';
      return sign.dryM ? 'Last fuel' : 'Fuel';
    case 'hazard':
      return LANDMARK_KINDS.hazard.label;
    case 'landmark':
      return LANDMARK_KINDS[landmarkKind(sign.landmark)].label;
    case 'waypoint':
      return `Waypoint ${sign.number}`;
  }
}

function factsOf(sign: Sign, distance: (metres: number) => string, percent: string): string[] {
  const known = (...facts: (string | 0 | undefined)[]): string[] =>
    facts.filter((fact): fact is string => !!fact);
  switch (sign.kind) {
    case 'turn':
      return known(sign.road);
    case 'steep':
      return [`${Math.round(Math.abs(sign.gradePct))}${percent} for ${distance(sign.lengthM)}`];
    case 'surface':
      return [];
    case 'caution':
      return known(sign.lengthM && `For ${distance(sign.lengthM)}`, sign.note);
    case 'fuel':
      return known(
        sign.name,
        isRoadside(sign) ? undefined : `Off the route by ${distance(sign.thereM)}`,
        sign.roadsideDryM &&
          `Then none${sign.uncertain ? ' known' : ''} on the route for ${distance(sign.roadsideDryM)}`,
        sign.dryM &&
          `${sign.atStart ? 'None' : 'Then none'}${sign.uncertain ? ' known' : ''} for ${distance(sign.dryM)}`,
        sign.landmark?.note,
      );
    case 'hazard':
    case 'landmark':
      return known(
        sign.landmark.name,
        sign.offsetM > BESIDE_M ? `Off the route by ${distance(sign.offsetM)}` : undefined,
        sign.landmark.note,
      );
    case 'waypoint':
      return known(sign.name);
  }
}

/** What there is to read under a sign's title; it may be empty. */
export const signDetail = (sign: Sign, units: Units): string =>
  factsOf(sign, (metres) => formatDistance(metres, units), '%').join(' · ');

/** A file's words, without the addresses and underscores that a voice would spell out. */
const speakable = (text: string): string =>
  shorten(
    text
      .replace(/\b(?:https?:\/\/|www\.)\S+/g, '')
      .replace(/[_*\s]+/g, ' ')
      .trim(),
    LONGEST_SPOKEN_NOTE,
  ).replace(/ \S*…$/, '');

/** Words come before numbers, because a helmet intercom swallows the start of a phrase. */
export function spokenCall(call: Call, units: Units): string {
  const distance = (metres: number): string => spokenDistance(metres, units);
  const isHere = call.imminent || call.inM < HERE_M;
  const lead = signTitle(call) + (isHere ? '' : ` in ${distance(call.inM)}`);
  if (call.kind !== 'turn') {
    // A note is the map's own shorthand, which reads better than it sounds.
    const sign = call.kind === 'caution' ? { ...call, note: undefined } : call;
    return [lead, ...factsOf(sign, distance, ' percent').map(speakable)].join('. ');
  }
  if (call.followedBy) return `${lead}, then ${signTitle(call.followedBy).toLowerCase()}`;
  return call.road ? `${lead}, onto ${call.road}` : lead;
}
