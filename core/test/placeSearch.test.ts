import { nameWords } from '../src/search/nameWords';
import { searchIndex } from '../src/search/placeSearch';
import { indexWords, meetsTerms } from '../src/search/terms';
import { at } from './support/lines';

const entries = [
  ['town', 'Ordino', 0],
  ['fuel', 'Total', 1],
  ['food', 'Passeig Ordino', 1],
  ['pass', "Coll d'Ordino", 4],
  ['food', 'Bar Canilos', 5],
  ['town', 'Canillo', 8],
  ['fuel', 'Repsol', 9],
  ['town', 'La Massana', 10],
  ['town', 'Sant Julià de Lòria', 20],
  ['fuel', 'Repsol Sud', 21],
  ['food', "McDonald's", 22],
  ['peak', "Pic d'Envalira", 29],
  ['pass', "Port d'Envalira", 30],
  ['village', 'Fuelen', 90],
].map(([kind, name, km]: any) => ({
  id: name,
  kind,
  name,
  ...at(0, km * 1000),
  words: indexWords([name]),
}));

const index = async (terms) => entries.filter((entry) => meetsTerms(entry, terms));
const search = async (text) => (await searchIndex(index, text, at(0, 0))).map(({ name }) => name);

it('spells names as a plain keyboard would', () => {
  expect(nameWords('Þórsmörk, Großglockner-Straße (Łódź)').join(' ')).toBe(
    'thorsmork grossglockner strasse lodz',
  );
});

it.each(
  Object.entries({
    "Port d'Envalira": ['Envalira pass', "Col d'Envalira", 'Puerto de Envalira', 'Envalria pass'],
    "Pic d'Envalira": ['Mt Envalira', 'Envalira summit'],
    "Coll d'Ordino": ['Coll de Ordino', 'coll dordino', 'the Ordino pass', 'mountain pass'],
    'Sant Julià de Lòria': ['St Julia', 'St. Julià', 'Saint Julia', 'San Julián de Loria'],
    Canillo: ['Canilo', 'Cannillo', 'Kanillo', 'Canlilo'],
    'La Massana': ['Massana', 'Lamassana', 'la m', 'La Masana'],
    Ordino: ['ordino', 'Ordino, Andorra', 'Ordino La Massana'],
    "McDonald's": ['mcdonalds', 'Mc Donalds'],
    Repsol: ['repsol', 'fuel near Canillo', 'Canillo petrol station'],
    'Repsol Sud': ['Repsol St Julia', 'fuel in Sant Julia de Loria'],
  }),
)('puts %s first for %j', async (name, texts) => {
  for (const text of texts) expect([text, (await search(text))[0]]).toEqual([text, name]);
});

it.each(['fuel', 'Petrol station', 'gas near me', 'gasolinera', 'feul'])(
  'lists the nearest stations for "%s"',
  async (text) =>
    expect((await search(text)).slice(0, 3)).toEqual(['Total', 'Repsol', 'Repsol Sud']),
);

it.each(['Toulouse', 'Toulouse pass', 'fuel Toulouse', 'Ordino Fuelen', '?!'])(
  'does not guess at "%s"',
  async (text) => expect(await search(text)).toEqual([]),
);
