import { digestFields, type FieldDigests } from '../library/merge';
import type { Collection, FileTrack } from '../schemas/collection';
import type { Route } from '../schemas/route';
import { nameWords } from '../search/nameWords';

const EDITION_MARK =
  /20\d\d([-_. ]?)[01]\d\1[0-3]\d|[0-3]?\d([-_./])[01]?\d\2(?:20)?\d\d|(?:^|[-_ ])(?:v|rev|version) ?\d+(?:\.\d+)*/gi;
/** What a browser adds to a file that is downloaded again. */
const COPY_MARK = / ?\(\d+\)$/;

export const withoutCopyMark = (name: string): string => name.replace(COPY_MARK, '') || name;

export interface FileNames {
  name: string;
  trackNames: string[];
}

/** What stays of a name from one edition to the next. */
const lastingName = (name: string): string => nameWords(name.replace(EDITION_MARK, ' ')).join(' ');

/** For each of a file's tracks, the one that it was in an earlier edition. */
export function pairTracks(
  earlier: readonly FileTrack[],
  trackNames: readonly string[],
): (FileTrack | undefined)[] {
  const paired: (FileTrack | undefined)[] = trackNames.map(() => undefined);
  for (const keyOf of [(name: string) => name, lastingName]) {
    const free = new Map<string, FileTrack[]>();
    for (const track of earlier.filter((one) => !paired.includes(one))) {
      const key = keyOf(track.name);
      if (key) free.set(key, [...(free.get(key) ?? []), track]);
    }
    trackNames.forEach((name, i) => (paired[i] ??= free.get(keyOf(name))?.shift()));
  }
  return paired;
}

/**
 * The collection that came from another edition of this file. Under another file name, only dated
 * track names count, since any two files may both have a "Day 1".
 */
export function earlierEdition<Held extends Pick<Collection, 'edition'>>(
  collections: readonly Held[],
  file: FileNames,
): Held | undefined {
  const fileKey = (name: string): string => lastingName(withoutCopyMark(name));
  return collections.find(({ edition }) => {
    if (!edition) return false;
    const isSameName = fileKey(edition.name) === fileKey(file.name);
    const shared = pairTracks(edition.tracks, file.trackNames).filter(
      (track) => track && (isSameName || track.name.search(EDITION_MARK) >= 0),
    ).length;
    return shared > 0 && 2 * shared >= Math.min(edition.tracks.length, file.trackNames.length);
  });
}

export function isUntouched(route: Route, { digests }: FileTrack): boolean {
  return Object.entries(digestFields(route)).every(([field, digest]) => digests[field] === digest);
}

interface TrackUpdate {
  /** What to save, if anything. */
  route?: Route;
  /** Both changed the line, so the rider's route stays and this one goes beside it. */
  beside?: boolean;
}

/** Brings the rider's route up to a new edition of its track, keeping what they changed. */
export function updateTrack(
  held: Route,
  base: FieldDigests,
  fresh: Route,
  ofFresh: FieldDigests,
): TrackUpdate {
  const ofHeld = digestFields(held);
  const hasChanged = (field: string): boolean =>
    ofFresh[field] !== base[field] && ofFresh[field] !== ofHeld[field];
  const sourceOf = (field: string): Route =>
    hasChanged(field) && ofHeld[field] === base[field] ? fresh : held;
  if (hasChanged('line') && sourceOf('line') === held) return { route: fresh, beside: true };
  if (['line', 'name', 'color'].every((field) => sourceOf(field) === held)) return {};
  const { id, createdAt, landmarks } = held;
  return {
    route: {
      ...sourceOf('line'),
      id,
      createdAt,
      landmarks,
      name: sourceOf('name').name,
      color: sourceOf('color').color,
      updatedAt: fresh.updatedAt,
    },
  };
}

/**
 * The order of a collection after an update. It is the file's, unless the rider has made their own.
 * Either way, a route that the other order adds stays behind the one that it followed there.
 */
export function orderAfterUpdate(
  held: readonly string[],
  earlierFile: readonly string[],
  file: readonly string[],
): string[] {
  const among = (ids: readonly string[], others: readonly string[]): string =>
    ids.filter((id) => others.includes(id)).join();
  const isFileOrder = among(held, earlierFile) === among(earlierFile, held);
  const [order, other] = isFileOrder ? [[...file], held] : [[...held], file];
  other.forEach((id, i) => {
    if (!order.includes(id)) order.splice(order.indexOf(other[i - 1]) + 1, 0, id);
  });
  return order;
}
