/** The place of the last id that is no greater than `id`, or `start - 1`. */
export function lastAtMost(ids: Float64Array, id: number, start = 0, end = ids.length): number {
  let low = start;
  for (let high = end; low < high;) {
    const middle = (low + high) >>> 1;
    if (ids[middle] <= id) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The place of an id, or -1. */
export function placeOf(ids: Float64Array, id: number): number {
  const place = lastAtMost(ids, id);
  return place >= 0 && ids[place] === id ? place : -1;
}

/** The ids of some lists in ascending order, each once. Unlike a Set, it holds any number of them. */
export function sortedIds(lists: ArrayLike<number>[]): Float64Array {
  const ids = new Float64Array(lists.reduce((sum, { length }) => sum + length, 0));
  let filled = 0;
  for (const list of lists) {
    ids.set(list, filled);
    filled += list.length;
  }
  let inOrder = 1;
  while (inOrder < ids.length && ids[inOrder - 1] < ids[inOrder]) inOrder++;
  if (inOrder >= ids.length) return ids;
  ids.sort();
  let count = 1;
  for (let i = 1; i < ids.length; i++) if (ids[i] !== ids[count - 1]) ids[count++] = ids[i];
  return ids.slice(0, count);
}
