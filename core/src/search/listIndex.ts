import { distanceM, type LatLon } from '../geo/point';
import { memoize } from '../memoize';
import { mapInSteps, type Steps } from '../steps';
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

/** The nearest of some entries, and after those the nearest that are notable. */
function nearestOf(entries: SearchEntry[], near?: LatLon): SearchEntry[] {
  const sorted = entries
    .map((entry) => ({ entry, awayM: near ? distanceM(near, entry) : 0 }))
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ entry }) => entry);
  const notable = sorted.slice(NEAREST_KEPT).filter(({ kind }) => KIND_POINTS[kind]);
  return [...sorted.slice(0, NEAREST_KEPT), ...notable.slice(0, NEAREST_KEPT)];
}

/** What a `PlaceIndex` gives, from lists in memory. */
export function* findInLists(
  lists: SearchEntry[][],
  terms: Term[],
  near?: LatLon,
): Steps<SearchEntry[]> {
  function findIn(list: SearchEntry[]): SearchEntry[] {
    const [first, ...others] = terms.map((term) => meeting(list, term));
    const found = [...first].filter((entry) => others.every((entries) => entries.has(entry)));
    return nearestOf(found, near);
  }
  return nearestOf((yield* mapInSteps(lists, findIn, 1)).flat(), near);
}
