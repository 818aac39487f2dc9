import { distanceM, type LatLon } from '../geo/point';
import type { PlaceKind } from '../schemas/place';
import { nameWords } from './nameWords';
import {
  hasWordFor,
  mainWords,
  meetsTerms,
  termOf,
  wholeName,
  type SearchEntry,
  type Term,
} from './terms';
import { kindsAskedBy, kindsNamedBy } from './vocabulary';

/** Kinds that are not listed count 0. */
export const KIND_POINTS: Partial<Record<PlaceKind, number>> = {
  city: 6,
  town: 5,
  village: 4,
  hamlet: 2,
  pass: 2,
  peak: 2,
};
const POINTS = { askedKind: 20, wholeName: 4, nameStart: 1, wordByKind: -3, mistyped: -4 };

/** Whether each main word of a place's name was typed in full, but for those that give its kind. */
export function isNamedInFull({ name = '', kind }: SearchEntry, terms: Term[]): boolean {
  const words = mainWords(nameWords(name));
  const isTyped = (word: string): boolean =>
    terms.some((term) => term.start === word || term.words.includes(word));
  return (
    words.some(isTyped) && words.every((word) => isTyped(word) || kindsNamedBy(word).includes(kind))
  );
}

/** Best first for the typed words, and of equal matches the nearest. */
export function ranked(
  entries: SearchEntry[],
  typed: string[],
  terms: Term[],
  near?: LatLon,
): SearchEntry[] {
  const main = mainWords(typed);
  const strictTerms = main.map(termOf);
  function pointsOf(entry: SearchEntry): number {
    if (main.every((word) => kindsAskedBy(word).includes(entry.kind))) return POINTS.askedKind;
    const isExact = entry.words.includes(wholeName(typed));
    const startsAlike = nameWords(entry.name ?? '')
      .join('')
      .startsWith(typed.join(''));
    const namePoints = (KIND_POINTS[entry.kind] ?? 0) + (startsAlike ? POINTS.nameStart : 0);
    if (isExact) return namePoints + POINTS.wholeName;
    return (
      namePoints +
      (isNamedInFull(entry, terms) ? POINTS.wholeName : 0) +
      (terms.every((term) => hasWordFor(entry, term)) ? 0 : POINTS.wordByKind) +
      (meetsTerms(entry, strictTerms) ? 0 : POINTS.mistyped)
    );
  }
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()]
    .map((entry) => ({ entry, points: pointsOf(entry), awayM: near ? distanceM(near, entry) : 0 }))
    .sort((a, b) => b.points - a.points || a.awayM - b.awayM || (a.entry.id < b.entry.id ? -1 : 1))
    .map(({ entry }) => entry);
}
