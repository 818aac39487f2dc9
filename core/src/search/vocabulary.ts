import { placeSchema, type PlaceKind } from '../schemas/place';

const wordsOf = (text: string): string[] => text.trim().split(/\s+/);

/**
 * `asking` words want the nearest places of a kind. `naming` words say the same inside a name, and
 * riders swap them freely: "Envalira pass" and "Col d'Envalira" are both the Port d'Envalira.
 */
const KIND_WORDS: Record<PlaceKind, { asking: string; naming: string }> = {
  fuel: {
    asking: 'fuel petrol gas gasoline filling station stations',
    naming: 'benzinera gasolinera gasolina essence tankstelle benzin benzina distributore',
  },
  food: {
    asking: 'food eat lunch dinner restaurants',
    naming: 'restaurant restaurante ristorante cafe coffee bar pub',
  },
  camp: {
    asking: 'camp camps campsite campsites campground camping site tent',
    naming: 'campeggio campingplatz kamp',
  },
  lodging: {
    asking: 'lodging accommodation sleep bed room rooms hotel hotels motel hostel guesthouse hut',
    naming: 'hostal pension albergo albergue gite refuge refugi refugio rifugio',
  },
  water: { asking: 'water drinking tap fountain', naming: 'font fuente fontaine fontana brunnen' },
  repair: {
    asking: 'repair repairs mechanic workshop garage tyre tyres tire tires motorcycle motorbike',
    naming: 'taller moto motos pneu pneumatics neumaticos reifen werkstatt officina',
  },
  shop: {
    asking: 'shop shops store supermarket groceries grocery bakery',
    naming: 'supermercat supermercado supermercato supermarche supermarkt',
  },
  hospital: {
    asking: 'hospital hospitals emergency',
    naming: 'hopital ospedale krankenhaus klinikum bolnica',
  },
  pass: {
    asking: 'pass passes mountain saddle',
    naming: 'col coll collada collado colle port puerto passo paso pasul joch sattel prelaz sedlo',
  },
  peak: {
    asking: 'peak peaks mountain summit',
    naming: 'mount mont monte mt pic pico puig piz cima spitze vrh',
  },
  city: { asking: 'city town', naming: 'ciudad ciutat' },
  town: { asking: 'town village', naming: 'pueblo poble' },
  village: { asking: 'town village', naming: 'pueblo poble' },
  hamlet: { asking: 'hamlet village', naming: 'pueblo poble' },
};

function kindsByWord(...uses: ('asking' | 'naming')[]): (word: string) => PlaceKind[] {
  const kinds = new Map<string, PlaceKind[]>();
  for (const kind of placeSchema.shape.kind.options) {
    for (const word of uses.flatMap((use) => wordsOf(KIND_WORDS[kind][use]))) {
      kinds.set(word, [...(kinds.get(word) ?? []), kind]);
    }
  }
  return (word) => kinds.get(word) ?? [];
}

export const kindsAskedBy = kindsByWord('asking');
export const kindsNamedBy = kindsByWord('asking', 'naming');

/** Articles and links, which riders leave out or put in another language. */
const SMALL_WORDS = new Set(
  wordsOf(`a al am an at d da das de dei del dell della dels dem den der des di die do dos du el els
    en i il im in l la las le les lo los of the van von y and et und
    near nearby nearest closest me`),
);

export const isSmallWord = (word: string): boolean => SMALL_WORDS.has(word);

const SAME_WORDS = [
  'st ste sta sto sv saint sainte san sant santa santo sankt sao sveti sveta',
  'mt mount mont monte',
  'ft fort',
].map(wordsOf);

/** A word's abbreviations, long forms and translations. */
export const otherForms = (word: string): string[] =>
  SAME_WORDS.find((forms) => forms.includes(word)) ?? [];
