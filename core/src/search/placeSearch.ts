import { distanceM, type LatLon } from '../geo/point';
import type { Place } from '../schemas/place';
import { nameWords } from './nameWords';
import { isNamedInFull, KIND_POINTS, ranked } from './ranking';
import { looseTermOf, mainWords, termOf, wholeName, type SearchEntry, type Term } from './terms';
import { kindsNamedBy } from './vocabulary';

const MAX_RESULTS = 20;
const MAX_TERMS = 8;
const MAX_LOOSE_TERMS = 4;
/** "Repsol Encamp" looks this far round Encamp, whose name may have this many words. */
const LOCALITY = { radiusM: 25_000, maxWords: 3 };

/**
 * Gives the entries that pass `meetsTerms`. Of very many it may give only the nearest, with the
 * nearest of the kinds in `KIND_POINTS`.
 */
type PlaceIndex = (terms: Term[], near?: LatLon) => Promise<SearchEntry[]>;

async function byName(index: PlaceIndex, typed: string[], near?: LatLon): Promise<SearchEntry[]> {
  const words = mainWords(typed).slice(0, MAX_TERMS);
  if (words.length === 0) return [];
  const terms = words.map(termOf);
  const exact = await index([{ words: [wholeName(typed)], kinds: [] }], near);
  const found = [...exact, ...(await index(terms, near))];
  const isSpelledRight = exact.length > 0 || found.some((entry) => isNamedInFull(entry, terms));
  if (isSpelledRight || found.length >= MAX_RESULTS || words.length > MAX_LOOSE_TERMS) {
    return ranked(found, typed, terms, near);
  }
  const loose = words.map(looseTermOf);
  const alike = (await index(loose, near)).filter(
    (entry) => found.length === 0 || isNamedInFull(entry, loose),
  );
  return ranked([...found, ...alike], typed, loose, near);
}

/** Reads the words as a thing and the place where it is: "fuel Ordino", "Soldeu, Andorra". */
async function byLocality(
  index: PlaceIndex,
  typed: string[],
  near?: LatLon,
): Promise<SearchEntry[]> {
  const isService = (word: string): number =>
    Number(kindsNamedBy(word).some((kind) => !KIND_POINTS[kind]));
  const words = [...mainWords(typed)].sort((a, b) => isService(b) - isService(a));
  for (let cut = Math.max(1, words.length - LOCALITY.maxWords); cut < words.length; cut++) {
    const localities = await byName(index, words.slice(cut), near);
    const locality = localities.find(({ kind }) => KIND_POINTS[kind]);
    if (!locality) continue;
    const things = await byName(index, words.slice(0, cut), locality);
    const there = things.filter((thing) => distanceM(locality, thing) <= LOCALITY.radiusM);
    if (there.length === 0) continue;
    if (KIND_POINTS[there[0].kind]) return there;
    // One branch of a chain is as good as another, however its name is written.
    return there.sort((a, b) => distanceM(locality, a) - distanceM(locality, b));
  }
  return [];
}

/** The places that a rider most likely means by some text, best first. */
export async function searchIndex(
  index: PlaceIndex,
  text: string,
  near?: LatLon,
): Promise<Place[]> {
  const typed = nameWords(text);
  // An address goes on to a province and a country, which are not places in the index.
  const firstPart = nameWords(text.split(',')[0]);
  let found = await byName(index, typed, near);
  if (found.length === 0) found = await byLocality(index, typed, near);
  if (found.length === 0 && firstPart.length < typed.length) {
    found = await byName(index, firstPart, near);
  }
  return found.slice(0, MAX_RESULTS).map(({ words: _words, ...place }) => place);
}
