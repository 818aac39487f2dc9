import hash from '@emotion/hash';
import { withoutAddedPoints } from '../route/ownHeights';
import type { LibraryItem } from '../schemas/library';
import type { Route } from '../schemas/route';

/** What a rider can change apart from the line. Every other field goes with the line. */
const LOOSE_FIELDS = ['name', 'color', 'landmarks'] as const;
/** Two different edits to one of these are both worth keeping. */
const LABORIOUS_FIELDS = ['line', 'landmarks'] as const;

type LooseField = (typeof LOOSE_FIELDS)[number];
type LooseFields = Partial<Record<LooseField, unknown>>;
type Field = LooseField | 'line';

/** Enough of an item to tell later which of its fields have changed. */
export type FieldDigests = Record<Field, string>;

/** Leaves out what filling in heights changes: the heights, and the points along a drawn leg. */
const chosenLine = ({ profile, waypoints, geometry }: Route): unknown => [
  profile,
  waypoints.map(({ lat, lon, name, legMode, bends, exact, index }, i) => [
    [lat, lon, name, legMode, bends],
    (exact || legMode === 'smart') &&
      geometry.slice(waypoints[i - 1]?.index, index).map(([lat, lon]) => [lat, lon]),
  ]),
];

export function digestFields(item: LibraryItem): FieldDigests {
  const line =
    'points' in item ? item.points.map(({ t }) => t) : chosenLine(withoutAddedPoints(item));
  const fields = LOOSE_FIELDS.map((field) => [field, (item as LooseFields)[field]]);
  return Object.fromEntries(
    [['line', line], ...fields].map(([field, value]) => [field, hash(JSON.stringify([value]))]),
  );
}

/**
 * One item from two edits of it, or nothing if both changed its line. A name or colour that both
 * changed is the later edit's. With no `base`, each field that differs counts as changed by both.
 */
export function mergeEdits<Item extends LibraryItem>(
  one: Item,
  other: Item,
  base: FieldDigests | undefined,
): Item | undefined {
  const [earlier, later]: Item[] = one.updatedAt > other.updatedAt ? [other, one] : [one, other];
  const [ofEarlier, ofLater] = [earlier, later].map(digestFields);
  const changedByBoth = (field: Field): boolean =>
    new Set([base?.[field], ofEarlier[field], ofLater[field]]).size === 3;
  if (LABORIOUS_FIELDS.some(changedByBoth)) return undefined;

  const sourceOf = (field: Field): Item => (ofLater[field] === base?.[field] ? earlier : later);
  const loose = LOOSE_FIELDS.map((field) => [field, (sourceOf(field) as LooseFields)[field]]);
  // A time of its own, so that work begun on either edit sees that it was overtaken.
  const updatedAt = new Date(Date.parse(later.updatedAt) + 1).toISOString();
  return { ...sourceOf('line'), ...Object.fromEntries(loose), updatedAt };
}
