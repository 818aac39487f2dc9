import type { Place, PlaceKind } from '../schemas/place';
import { nameWords } from './nameWords';
import { isSmallWord, kindsAskedBy, kindsNamedBy, otherForms } from './vocabulary';

/** A slip in a shorter word could mean anything. */
const RESPELLED_LENGTH = { min: 4, max: 24 };
const WHOLE_NAME_LETTERS = 100;
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіјљњћђџє',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** A place as an index holds it. */
export interface SearchEntry extends Place {
  /** From `indexWords`. */
  words: string[];
}

/** One typed word. An entry meets it in any one of three ways. */
export interface Term {
  /** How one of its words begins. */
  start?: string;
  /** Whole words, of which it has one. */
  words: string[];
  kinds: PlaceKind[];
}

/** A name as one word, so that it is found however it is spaced. The stop marks it as whole. */
export const wholeName = (words: string[]): string =>
  `${[...words.join('')].slice(0, WHOLE_NAME_LETTERS).join('')}.`;

/** The words by which a place with these names is found. */
export const indexWords = (names: string[]): string[] => [
  ...new Set(
    names.filter(Boolean).flatMap((name) => {
      const words = nameWords(name);
      // Riders type both "d'Ordino" and "dOrdino", "McDonald's" and "mcdonalds".
      return [...words, ...nameWords(name.replace(/\p{P}/gu, '')), wholeName(words)];
    }),
  ),
];

/** The words that carry a name, or all of them if it has only small ones. */
export function mainWords(words: string[]): string[] {
  const main = words.filter((word) => !isSmallWord(word));
  return main.length > 0 ? main : words;
}

export const termOf = (word: string): Term => ({
  start: word,
  words: otherForms(word),
  kinds: kindsNamedBy(word),
});

/** Every word that is one missing, spare, wrong or swapped letter away. */
function respellings(word: string): string[] {
  const letters = [...(ALPHABETS.find((alphabet) => alphabet.includes(word[0])) ?? word)];
  return Array.from({ length: word.length + 1 }, (_, i) => {
    const [head, tail] = [word.slice(0, i), word.slice(i)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...letters.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

/** The term of a word that may be mistyped. Its spellings are listed, so any index of words serves. */
export function looseTermOf(word: string): Term {
  const term = termOf(word);
  const { min, max } = RESPELLED_LENGTH;
  if (word.length < min || word.length > max || term.kinds.length > 0) return term;
  const words = [...new Set([...term.words, ...respellings(word)])];
  return { ...term, words, kinds: words.flatMap(kindsAskedBy) };
}

export const hasWordFor = ({ words }: Pick<SearchEntry, 'words'>, term: Term): boolean =>
  words.some((word) => (term.start && word.startsWith(term.start)) || term.words.includes(word));

export const meetsTerms = (entry: SearchEntry, terms: Term[]): boolean =>
  terms.every((term) => term.kinds.includes(entry.kind) || hasWordFor(entry, term));
