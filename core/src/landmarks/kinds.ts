import { memoize } from '../memoize';
import type { Landmark } from '../schemas/route';
import { mapInSteps, type Steps } from '../steps';

/** Each kind's name on screen, and the symbol by which GPS units know it. */
export const LANDMARK_KINDS = {
  hazard: { label: 'Hazard', symbol: 'Danger Area' },
  fuel: { label: 'Fuel', symbol: 'Gas Station' },
  camp: { label: 'Camp', symbol: 'Campground' },
  lodging: { label: 'Lodging', symbol: 'Lodging' },
  food: { label: 'Food', symbol: 'Restaurant' },
  water: { label: 'Water', symbol: 'Drinking Water' },
  repair: { label: 'Repair', symbol: 'Car Repair' },
  shop: { label: 'Shop', symbol: 'Shopping Center' },
  hospital: { label: 'Hospital', symbol: 'Medical Facility' },
  ferry: { label: 'Ferry', symbol: 'Ferry' },
  view: { label: 'View', symbol: 'Scenic Area' },
  information: { label: 'Information', symbol: 'Information' },
  other: { label: 'Marked place', symbol: 'Flag, Blue' },
} as const;

export type LandmarkKind = keyof typeof LANDMARK_KINDS;

type Wording = Pick<Landmark, 'name' | 'note' | 'symbol' | 'type'>;

const words = (choices: string): RegExp => new RegExp(`\\b(?:${choices})s?\\b`);

/** Its author means to warn, whatever else the place is. */
const WARNING = words(
  'danger(?:ous|eux)?|hazard|warning|caution|beware|careful|skull|achtung|vorsicht|gefahr|attention|attenzione|atencion|peligro(?:so)?|perill|pericolo|perigo|cuidado|gevaar|pozor|uwaga',
);
/** A hazard, unless the place is something else: there are hotels by fords. */
const OBSTACLE = words(
  'wash ?out|washed (?:out|away)|land ?slide|landslip|rock ?(?:fall|slide)|bridge (?:out|down|gone)|(?:broken|collapsed) bridge|(?:water|river) crossing|ford|deep (?:sand|mud|rut|water)|(?:road|track|trail) closed|blocked|impassable|locked gate|fallen tree|very steep|steep (?:descent|climb|drop)|slippery|mine ?field|flooded',
);
const REASSURANCE = /\b(?:no|not|without) (?:danger(?:ous)?|hazards?)\b/g;

const KIND_WORDS = Object.entries({
  fuel: 'fuel|refuel|petrol|gas(?! (?:pipe|line|plant|well|field|bottle|gas))|gasoline|gasolinera|benzinera|benzina?|tankstelle|tankstation|carburant|station service|filling station',
  camp: 'camp(?:ing|ground|site|ingplatz|eggio)?|bivouac|rv park',
  lodging:
    'lodge|lodging|hotel|motel|host[ae]l|guest ?house|b&b|accommodation|refug(?:e|i|io)|rifugio|hut|albergue|gite|pension',
  food: 'restaurante?|ristorante|food|dining|cafe|coffee|lunch|bar|pub|pizza|pizzeria',
  water: 'water|fountain',
  repair: 'repair|mechanic|workshop|tyre|tire|dealer|atv',
  shop: 'shop|shopping|store|supermarket|grocery|convenience',
  hospital: 'hospital|medical|first aid|clinic',
  ferry: 'ferry',
  view: 'scenic|view|viewpoint|overlook|panorama|mirador|summit|camera',
  information: 'info|information',
}).map(([kind, choices]) => ({ kind: kind as LandmarkKind, pattern: words(choices) }));

/** Counting on a pump that is not there strands a rider. */
const NO_PUMP = words(
  '(?:permanently|now) closed|closed (?:permanently|down|for good)|abandoned|disused|out of (?:business|service)|(?:diesel|lpg) only|only (?:diesel|lpg)',
);
const NO_FUEL = /\b(?:no|without) (?:more )?(?:fuel|petrol|gas|gasoline)\b(?: stations?)?(.*)/;
const FURTHER_ON = /^ (?:for|after|until|till|beyond|next|in the next|from here)\b/;
const ENDS_IN_CLOSED = /^closed\b(?! (?:on|at|in|from|after|\w+days?)\b)|\bclosed$/;

/** Lower-case words with no accents, one space apart. */
const plain = (text = ''): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^a-z&]+/g, ' ')
    .trim();

const kindIn = (text: string): LandmarkKind | undefined =>
  KIND_WORDS.find(({ pattern }) => pattern.test(text))?.kind;

const warns = (text: string): boolean => WARNING.test(text.replace(REASSURANCE, ''));

function hasPump(name: string, note: string, bySymbol: boolean): boolean {
  if (NO_PUMP.test(`${name} ${note}`) || ENDS_IN_CLOSED.test(name) || note === 'closed')
    return false;
  // At a station, "no fuel for 200 km" speaks of the way on. Anywhere else it is all that is said.
  const isStation = bySymbol || kindIn(name.replace(NO_FUEL, '')) === 'fuel';
  const denies = (text: string): boolean => {
    const rest = NO_FUEL.exec(text)?.[1];
    return rest !== undefined && !FURTHER_ON.test(rest);
  };
  return isStation && !denies(name) && !denies(note);
}

/** Files choose their symbols freely, so the kind goes by words: symbol, then type, then name. */
export const landmarkKind = memoize((landmark: Wording): LandmarkKind => {
  const [symbol, type, name, note] = [
    plain(landmark.symbol),
    plain(landmark.type),
    plain(landmark.name),
    plain(landmark.note),
  ];
  const marked = kindIn(symbol) ?? kindIn(type);
  const kind = marked ?? kindIn(name);
  const isWarning = warns(`${symbol} ${type} ${name}`);
  if (kind === 'fuel' && (marked || !isWarning))
    return hasPump(name, note, !!marked) ? 'fuel' : 'information';
  if (isWarning || OBSTACLE.test(`${symbol} ${type}`)) return 'hazard';
  if (marked && marked !== 'information') return marked;
  const named = kindIn(name.replace(OBSTACLE, ''));
  if (named === 'fuel') return hasPump(name, note, false) ? 'fuel' : 'information';
  if (named === 'lodging' || named === 'food' || named === 'repair') return named;
  if (OBSTACLE.test(name) || (!named && (OBSTACLE.test(note) || warns(note)))) return 'hazard';
  return named ?? marked ?? 'other';
});

export const kindsOf = (landmarks: readonly Wording[]): Steps<LandmarkKind[]> =>
  mapInSteps(landmarks, landmarkKind, 100);

/** Whether a rider must hear of a place ahead of it. A camp or a view may carry a warning too. */
export const isHazard = (landmark: Wording): boolean =>
  landmarkKind(landmark) === 'hazard' || warns(`${plain(landmark.name)} ${plain(landmark.note)}`);
