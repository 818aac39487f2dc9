import { distanceM } from '../geo/point';
import { memoize } from '../memoize';
import type { PlaceIndex } from './placeSearch';
import { KIND_POINTS } from './ranking';
import type { SearchEntry, Term } from './terms';

const NEAREST_KEPT = 100;

const entriesByWord = memoize((list: SearchEntry[]) => {
  const byWord = new Map<string, SearchEntry[]>();
  for (const entry of list) {
    for (const word of entry.words) if (!byWord.get(word)?.push(entry)) byWord.set(word, [entry]);
  }
  return byWord;
});

function meeting(list: SearchEntry[], { start, words, kinds }: Term): Set<SearchEntry> {
  const byWord = entriesByWord(list);
  const begun = start ? [...byWord.keys()].filter((word) => word.startsWith(start)) : [];
  return new Set([
    ...[...words, ...begun].flatMap((word) => byWord.get(word) ?? []),
    ...(kinds.length > 0 ? list.filter(({ kind }) => kinds.includes(kind)) : []),
  ]);
}

/** Lists in memory as a `PlaceIndex`. */
export const listIndex =
  (lists: SearchEntry[][]): PlaceIndex =>
  async (terms, near) => {
    const found = lists
      .flatMap((list) => {
        const [first, ...others] = terms.map((term) => meeting(list, term));
        return [...first].filter((entry) => others.every((entries) => entries.has(entry)));
      })
      .map((entry) => ({ entry, awayM: near ? distanceM(near, entry) : 0 }))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ entry }) => entry);
    const notable = found.slice(NEAREST_KEPT).filter(({ kind }) => KIND_POINTS[kind]);
    return [...found.slice(0, NEAREST_KEPT), ...notable.slice(0, NEAREST_KEPT)];
  };
